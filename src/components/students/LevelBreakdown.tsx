import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/Headers';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/theme';
import { formatCount, LATEST_LEVEL_LABELS } from '@/domain/formatting';
import { countLatestLevels } from '@/domain/studentList';
import { LATEST_LEVELS, type LatestLevel, type StudentSummary } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

interface LevelBreakdownProps {
  students: StudentSummary[];
  selectedLevel: LatestLevel | null;
  onSelect(level: LatestLevel | null): void;
}

export function LevelBreakdown({
  students,
  selectedLevel,
  onSelect,
}: LevelBreakdownProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isStacked } = useLayout();
  const counts = countLatestLevels(students);
  return (
    <Card style={styles.card}>
      <SectionHeader title="Latest reading" caption={formatCount(students.length, 'student')} />
      <View style={styles.bar}>
        {LATEST_LEVELS.filter((level) => counts[level] > 0).map((level) => (
          <View
            key={level}
            style={[
              styles.segment,
              {
                flex: counts[level],
                backgroundColor: level === 'notAssessed' ? colors.neutralFill : colors[level].fill,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.levels}>
        {LATEST_LEVELS.map((level) => {
          const isSelected = level === selectedLevel;
          return (
            <Touchable
              key={level}
              role="checkbox"
              label={`${LATEST_LEVEL_LABELS[level]}, ${formatCount(counts[level], 'student')}`}
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? null : level)}
              style={[styles.level, isStacked && styles.halfWidth, isSelected && styles.selected]}
            >
              <AppText variant="section" color={level === 'notAssessed' ? 'textSecondary' : level}>
                {counts[level]}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {LATEST_LEVEL_LABELS[level]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, borderRadius: RADIUS.pill },
  levels: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  level: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  halfWidth: { minWidth: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
