import ChartLine from 'lucide-react-native/icons/chart-line';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatisticGrid } from '@/components/ui/StatisticGrid';
import { SPACING } from '@/constants/layout';
import { buildAccuracySeries, buildWcpmSeries } from '@/domain/chartSeries';
import { isNonEmpty } from '@/domain/collections';
import { buildRadarAxes } from '@/domain/radar';
import { listTrendStatistics } from '@/domain/statistics';
import {
  describeChange,
  summarizeTrend,
  TOO_FEW_RECORDS_MESSAGE,
  type ScoredRecord,
} from '@/domain/trends';
import type { SpeedUnit } from '@/domain/types';

import { LineChart } from './LineChart';
import { RadarChart } from './RadarChart';

interface TrendOverviewProps {
  /** Newest first. */
  records: ScoredRecord[];
  primarySpeed: SpeedUnit;
}

export const TrendOverview = memo(function TrendOverview({
  records,
  primarySpeed,
}: TrendOverviewProps): ReactElement {
  const tooFewRecordsNotice = <Notice icon={ChartLine} message={TOO_FEW_RECORDS_MESSAGE} />;
  if (!isNonEmpty(records)) return tooFewRecordsNotice;

  const trend = summarizeTrend(records);
  const accuracySeries = buildAccuracySeries(records);
  const wcpmSeries = buildWcpmSeries(records);
  const { change } = trend;
  return (
    <>
      <StatisticGrid statistics={listTrendStatistics(trend, primarySpeed)} />
      {change?.textLevelChange && (
        <Notice
          icon={change.textLevelChange.direction === 'up' ? TrendingUp : ChartLine}
          message={describeChange(change)}
        />
      )}
      {accuracySeries === null ? (
        tooFewRecordsNotice
      ) : (
        <View style={styles.charts}>
          <Card style={styles.chart}>
            <LineChart series={accuracySeries} />
          </Card>
          <Card style={styles.chart}>
            <RadarChart axes={buildRadarAxes(records, primarySpeed)} />
          </Card>
          {wcpmSeries && (
            <Card style={styles.chart}>
              <LineChart series={wcpmSeries} />
            </Card>
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 330 },
});
