import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LevelBadge } from '@/components/ui/LevelBadge';
import { Column } from '@/components/ui/Stack';
import { StatisticGrid } from '@/components/ui/StatisticGrid';
import { SPACING } from '@/constants/layout';
import { formatAccuracy } from '@/domain/formatting';
import { listRecordStatistics } from '@/domain/statistics';
import type { ScoredRecord } from '@/domain/trends';
import { useSettingsStore } from '@/stores/settingsStore';

import { AccuracyScale } from './AccuracyScale';

export function ScoreSummary({ record }: { record: ScoredRecord }): ReactElement {
  const primarySpeed = useSettingsStore((settings) => settings.primarySpeed);
  return (
    <>
      <Card style={styles.card}>
        <Column accessible style={styles.score}>
          <AppText variant="label" color="textSecondary">
            Accuracy
          </AppText>
          <AppText variant="score" color={record.level} style={styles.accuracy}>
            {formatAccuracy(record.accuracy)}
          </AppText>
          <LevelBadge level={record.level} isLarge />
        </Column>
        <AccuracyScale accuracy={record.accuracy} />
      </Card>
      <StatisticGrid statistics={listRecordStatistics(record, primarySpeed)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  score: { alignItems: 'center' },
  accuracy: { marginVertical: -SPACING.xs },
});
