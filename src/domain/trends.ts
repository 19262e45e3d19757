import { getLastItem, sumValues, type NonEmptyArray } from './collections';
import { formatSignedNumber } from './formatting';
import {
  calculateMeanAccuracy,
  calculateScores,
  divideAndRound,
  sumAccuracy,
  type Scores,
} from './scoring';
import type { Assessment, Level, ReadingCounts } from './types';

export const MIN_TREND_RECORD_COUNT = 2;
export const TOO_FEW_RECORDS_MESSAGE = 'Add more assessments to see trends.';

/** An assessment with its scores, saved or not. */
export type ScoredRecord = Omit<Assessment, 'createdAt' | 'updatedAt'>;

export const NEXT_STEP_BY_LEVEL: Record<Level, string> = {
  independent: 'Good for reading alone. Try a harder text next.',
  instructional: 'A good fit for teaching. Keep working at this text level.',
  frustrational: 'Too hard for now. Try an easier text next.',
};

export interface TextLevelChange {
  from: string;
  to: string;
  /** Null unless both levels are single letters or both are integers. */
  direction: 'up' | 'down' | null;
}

export interface RecordChange {
  /** In percentage points. */
  accuracyChange: number;
  textLevelChange: TextLevelChange | null;
  /** Neutral when the text level differs, because accuracy falls on a harder text. */
  tone: 'positive' | 'negative' | 'neutral';
}

function getTextLevelDirection(from: string, to: string): TextLevelChange['direction'] {
  const levels = [from, to];
  if (levels.every((level) => /^[a-z]$/i.test(level))) {
    return to.toUpperCase() > from.toUpperCase() ? 'up' : 'down';
  }
  if (levels.every((level) => /^\d+$/.test(level)) && Number(from) !== Number(to)) {
    return Number(to) > Number(from) ? 'up' : 'down';
  }
  return null;
}

type ComparedRecord = Pick<Assessment, 'accuracy' | 'textLevel'>;

export function compareRecords(earlier: ComparedRecord, later: ComparedRecord): RecordChange {
  const accuracyChange = Math.round((later.accuracy - earlier.accuracy) * 10) / 10;
  const { textLevel: from } = earlier;
  const { textLevel: to } = later;
  const isSameTextLevel = from?.toUpperCase() === to?.toUpperCase();
  const textLevelChange =
    isSameTextLevel || from === null || to === null
      ? null
      : { from, to, direction: getTextLevelDirection(from, to) };
  const signTone = accuracyChange > 0 ? 'positive' : 'negative';
  return {
    accuracyChange,
    textLevelChange,
    tone: isSameTextLevel && accuracyChange !== 0 ? signTone : 'neutral',
  };
}

/** Returns the change as a sentence that leads with the text level if that changed. */
export function describeChange({ accuracyChange, textLevelChange }: RecordChange): string {
  const accuracyText =
    accuracyChange === 0
      ? 'Accuracy held steady'
      : `Accuracy ${formatSignedNumber(accuracyChange, 1)} points`;
  if (textLevelChange === null) return `${accuracyText}.`;
  const { from, to, direction } = textLevelChange;
  if (direction === null) return `Text level changed from “${from}” to “${to}”. ${accuracyText}.`;
  const difficulty = direction === 'up' ? 'harder' : 'easier';
  return `Moved ${direction} from level ${from} to ${to}. ${accuracyText} on the ${difficulty} text.`;
}

export type MeanSpeeds = Pick<Scores, 'wpm' | 'wps' | 'wcpm'>;

/** Averages the timed records. Every value is null if there are none. */
export function calculateMeanSpeeds(records: readonly ReadingCounts[]): MeanSpeeds {
  const scores = records.filter((record) => record.durationMs !== null).map(calculateScores);
  if (scores.length === 0) return { wpm: null, wps: null, wcpm: null };
  function calculateMean(key: keyof MeanSpeeds, scale: number): number {
    const scaledSum = sumValues(scores.map((score) => Math.round((score[key] ?? 0) * scale)));
    return divideAndRound(scaledSum, scores.length) / scale;
  }
  return {
    wpm: calculateMean('wpm', 1),
    wps: calculateMean('wps', 100),
    wcpm: calculateMean('wcpm', 1),
  };
}

export interface TrendSummary {
  meanAccuracy: number;
  meanSpeeds: MeanSpeeds;
  /** From the oldest record to the newest, or null for a single record. */
  change: RecordChange | null;
}

/** Requires `records` newest first. */
export function summarizeTrend(records: NonEmptyArray<ScoredRecord>): TrendSummary {
  return {
    meanAccuracy: calculateMeanAccuracy(sumAccuracy(records)),
    meanSpeeds: calculateMeanSpeeds(records),
    change:
      records.length < MIN_TREND_RECORD_COUNT
        ? null
        : compareRecords(getLastItem(records), records[0]),
  };
}
