import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

import { Icon, type IconGlyph } from './Icon';

export function IconTile({
  icon,
  isDestructive,
}: {
  icon: IconGlyph;
  isDestructive?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon glyph={icon} color={isDestructive ? 'error' : 'accentText'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentSurface,
  },
  destructive: { backgroundColor: colors.error.surface },
}));
