import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatAccuracy, LEVEL_LABELS } from '@/domain/formatting';
import type { Assessment } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { LevelBadge } from './LevelBadge';

type Score = Pick<Assessment, 'accuracy' | 'level'>;

export function getScoreLabel(score: Score): string {
  return `${formatAccuracy(score.accuracy)}, ${LEVEL_LABELS[score.level]}`;
}

/** The accuracy and the level, as the `detail` of a list row. */
export function ScoreDetail({ score }: { score: Score }): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View style={isStacked ? styles.inline : styles.column}>
      <AppText variant="bodyStrong">{formatAccuracy(score.accuracy)}</AppText>
      <LevelBadge level={score.level} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  inline: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
