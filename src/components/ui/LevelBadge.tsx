import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/theme';
import { LEVEL_LABELS } from '@/domain/formatting';
import type { Level } from '@/domain/types';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

const LEVEL_ICONS: Record<Level, IconGlyph> = {
  independent: CircleCheck,
  instructional: Target,
  frustrational: TriangleAlert,
};

export const LevelBadge = memo(function LevelBadge({
  level,
  isLarge,
}: {
  level: Level;
  isLarge?: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[level].surface }]}
    >
      <Icon glyph={LEVEL_ICONS[level]} color={level} size={isLarge ? 15 : 13} />
      <AppText variant={isLarge ? 'chip' : 'badge'} weight="600" color={level}>
        {LEVEL_LABELS[level]}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
