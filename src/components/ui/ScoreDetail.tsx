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

interface ScoreDetailProps {
  score: Score;
  /** For a row whose subtitle does not name the text level. */
  textLevel?: string | null;
}

/** The accuracy and the level, as the `detail` of a list row. */
export function ScoreDetail({ score, textLevel }: ScoreDetailProps): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View style={isStacked ? styles.inline : styles.column}>
      <View style={styles.accuracy}>
        <AppText variant="bodyStrong">{formatAccuracy(score.accuracy)}</AppText>
        {textLevel ? (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={isStacked ? undefined : 1}
            style={isStacked ? styles.wrappingTextLevel : styles.textLevel}
          >{`at ${textLevel}`}</AppText>
        ) : null}
      </View>
      <LevelBadge level={score.level} />
    </View>
  );
}

const styles = StyleSheet.create({
  accuracy: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  textLevel: { maxWidth: 58 },
  wrappingTextLevel: { flexShrink: 1 },
  column: { alignItems: 'flex-end' },
  inline: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
