import { formatDateTime } from './dates';
import { formatCount, formatInteger, formatTextLevel, joinDetails } from './formatting';
import type { AssessmentInput } from './types';

/** Returns, for example, "60 of 200 words · 9 errors · 1 self-correction". */
export function formatCounts(record: AssessmentInput): string {
  const wordsText =
    record.passageWordCount === null
      ? formatCount(record.totalWords, 'word')
      : `${formatInteger(record.totalWords)} of ${formatCount(record.passageWordCount, 'word')}`;
  return joinDetails(
    wordsText,
    formatCount(record.errors, 'error'),
    formatCount(record.selfCorrections, 'self-correction'),
  );
}

/** Returns, for example, "Jan 12, 2027, 9:41 AM · Level J · The Lost Kite". */
export function formatRecordContext(record: AssessmentInput): string {
  return joinDetails(
    formatDateTime(record.assessedAt),
    formatTextLevel(record.textLevel),
    record.passageTitle,
  );
}
