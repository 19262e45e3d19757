import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What VoiceOver reads. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every tappable element: it has a label, a role and a pressed state. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
