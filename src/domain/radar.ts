import { sumValues, type NonEmptyArray } from './collections';
import { formatAccuracy, formatSpeedWithUnit } from './formatting';
import { divideAndRound } from './scoring';
import { summarizeTrend, type ScoredRecord } from './trends';
import type { SpeedUnit } from './types';

const MAX_WPM = 200;
const MAX_WORDS_PER_ERROR = 50;
const MAX_STANDARD_DEVIATION = 10;

export interface RadarAxis {
  label: string;
  /** From 0 to 1. */
  scaledValue: number;
  valueText: string;
}

function calculateStandardDeviation(values: number[]): number {
  const mean = sumValues(values) / values.length;
  return Math.sqrt(sumValues(values.map((value) => (value - mean) ** 2)) / values.length);
}

function getSelfCorrectionAxis(errors: number, selfCorrections: number): RadarAxis {
  const label = 'SC ratio';
  const missCount = errors + selfCorrections;
  if (missCount === 0) return { label, scaledValue: 1, valueText: 'Nothing to correct' };
  return {
    label,
    scaledValue: selfCorrections / missCount,
    valueText:
      selfCorrections === 0
        ? 'No self-corrections'
        : `1:${divideAndRound(missCount, selfCorrections)}`,
  };
}

export function buildRadarAxes(
  records: NonEmptyArray<ScoredRecord>,
  primarySpeed: SpeedUnit,
): RadarAxis[] {
  const { meanAccuracy, meanSpeeds } = summarizeTrend(records);
  const totalWords = sumValues(records.map((record) => record.totalWords));
  const errors = sumValues(records.map((record) => record.errors));
  const selfCorrections = sumValues(records.map((record) => record.selfCorrections));
  const standardDeviation = calculateStandardDeviation(records.map((record) => record.accuracy));
  const consistency = Math.max(0, 1 - standardDeviation / MAX_STANDARD_DEVIATION);
  const wpmText = formatSpeedWithUnit(meanSpeeds, 'wpm');
  const speedText =
    primarySpeed === 'wpm' ? wpmText : `${formatSpeedWithUnit(meanSpeeds, 'wps')} (${wpmText})`;

  return [
    {
      label: 'Accuracy',
      scaledValue: meanAccuracy / 100,
      valueText: `${formatAccuracy(meanAccuracy)} mean`,
    },
    {
      label: 'WPM',
      scaledValue: Math.min(meanSpeeds.wpm ?? 0, MAX_WPM) / MAX_WPM,
      valueText: wpmText === null ? 'Not timed' : `${speedText} mean`,
    },
    getSelfCorrectionAxis(errors, selfCorrections),
    {
      label: 'Inverse error rate',
      scaledValue: Math.min(totalWords / errors, MAX_WORDS_PER_ERROR) / MAX_WORDS_PER_ERROR,
      valueText:
        errors === 0 ? 'No errors' : `${divideAndRound(totalWords, errors)} words per error`,
    },
    {
      label: 'Consistency',
      scaledValue: consistency,
      valueText: `${consistency.toFixed(2)} (standard deviation ${standardDeviation.toFixed(1)})`,
    },
  ];
}
