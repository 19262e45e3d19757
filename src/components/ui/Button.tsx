import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { BUTTON_GRADIENT } from '@/constants/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/theme';

import { AppText, getTextColor, type TextColor } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'destructiveSecondary' | 'onHero';

const TEXT_COLORS: Record<ButtonVariant | 'disabled', TextColor> = {
  primary: 'onAccent',
  secondary: 'accentText',
  destructive: 'onAccent',
  destructiveSecondary: 'error',
  onHero: 'accentOnLight',
  disabled: 'textMuted',
};

interface ButtonProps {
  title: string;
  onPress(): void;
  /** What VoiceOver reads, if `title` alone is ambiguous. */
  label?: string;
  icon?: IconGlyph;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  title,
  onPress,
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isBusy,
  style,
  ref,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = TEXT_COLORS[appearance];
  return (
    <Touchable
      ref={ref}
      label={label ?? title}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[appearance], style]}
    >
      {appearance === 'primary' && (
        <LinearGradient
          colors={BUTTON_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getTextColor(colors, color)} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={isCompact ? 17 : 19} />
      )}
      <AppText
        variant={isCompact ? 'chip' : 'button'}
        weight="600"
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    gap: 6,
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSurface },
  destructive: { backgroundColor: colors.destructiveSurface },
  destructiveSecondary: { backgroundColor: colors.error.surface },
  onHero: { backgroundColor: colors.onAccent },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
