import {
  formatAccuracy,
  formatDuration,
  formatErrorRatio,
  formatOptionalInteger,
  formatSelfCorrectionRatio,
  formatSignedNumber,
  formatSpeed,
  MISSING_VALUE,
  orderSpeedUnits,
  SPEED_UNIT_LABELS,
} from './formatting';
import { calculateScores } from './scoring';
import type { RecordChange, TrendSummary } from './trends';
import type { ReadingCounts, SpeedUnit } from './types';

/** A formatted figure, as screens and reports show it. */
export interface Statistic {
  label: string;
  value: string;
  tone?: RecordChange['tone'];
}

export function listRecordStatistics(counts: ReadingCounts, primarySpeed: SpeedUnit): Statistic[] {
  const scores = calculateScores(counts);
  return [
    ...orderSpeedUnits(primarySpeed).map((unit) => ({
      label: SPEED_UNIT_LABELS[unit],
      value: formatSpeed(scores, unit),
    })),
    { label: 'Duration', value: formatDuration(counts.durationMs) },
    { label: 'Error rate', value: formatErrorRatio(scores.errorRatio) },
    { label: 'SC rate', value: formatSelfCorrectionRatio(scores.selfCorrectionRatio) },
    { label: 'WCPM', value: formatOptionalInteger(scores.wcpm) },
  ];
}

export function listTrendStatistics(trend: TrendSummary, primarySpeed: SpeedUnit): Statistic[] {
  const { change } = trend;
  const textLevelChange = change?.textLevelChange;
  return [
    { label: 'Mean accuracy', value: formatAccuracy(trend.meanAccuracy) },
    {
      label: textLevelChange?.direction
        ? `Level ${textLevelChange.from} to ${textLevelChange.to}`
        : 'Change',
      value: change ? `${formatSignedNumber(change.accuracyChange, 1)} pts` : MISSING_VALUE,
      tone: change?.tone,
    },
    {
      label: `Mean ${SPEED_UNIT_LABELS[primarySpeed]}`,
      value: formatSpeed(trend.meanSpeeds, primarySpeed),
    },
  ];
}
