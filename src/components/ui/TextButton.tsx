import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  title: string;
  onPress(): void;
  /** What VoiceOver reads, if `title` alone is ambiguous. */
  label?: string;
  icon?: IconGlyph;
  color?: TextColor;
}

export function TextButton({
  title,
  onPress,
  label,
  icon,
  color = 'accentText',
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label ?? title} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon glyph={icon} color={color} size={16} />}
      <AppText
        variant="chip"
        weight="600"
        color={color}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
