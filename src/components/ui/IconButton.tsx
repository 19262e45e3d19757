import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

import type { TextColor } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'onHero' | 'tinted' | 'filled';

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  plain: 'textSecondary',
  onHero: 'onAccent',
  tinted: 'accentText',
  filled: 'onAccent',
};

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress(): void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} color={ICON_COLORS[variant]} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  plain: {},
  onHero: {},
  tinted: { backgroundColor: colors.accentSurface },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
