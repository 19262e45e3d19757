import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import {
  compareWithNorms,
  formatPercentileRange,
  NORMS_SHORT_CITATION,
} from '@/domain/fluencyNorms';
import { LEVEL_LABELS, orderSpeedUnits, SPEED_UNIT_LABELS } from '@/domain/formatting';
import { processInBatches, type ProgressListener } from '@/domain/progress';
import { getPassage } from '@/domain/records';
import { calculateScores } from '@/domain/scoring';
import type { ScoredRecord } from '@/domain/trends';

import type { StudentRecords } from './classReport';
import type { ReportOptions } from './reportModel';

type CsvCell = string | number | null | undefined;
type CsvOptions = Pick<ReportOptions, 'includesNotes' | 'primarySpeed'>;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

function formatRows(rows: CsvCell[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_ENDING }) + LINE_ENDING;
}

function encodeCsv(text: string): Uint8Array {
  return new TextEncoder().encode(BYTE_ORDER_MARK + text);
}

function listRecordHeaders(options: CsvOptions): string[] {
  return [
    'Date',
    'Mode',
    'Passage',
    'Text level',
    'Passage words',
    'Words read',
    'Errors',
    'Self-corrections',
    'Accuracy (%)',
    'Level',
    'Error rate (1:n)',
    'SC rate (1:n)',
    'Duration (s)',
    ...orderSpeedUnits(options.primarySpeed).map((unit) => SPEED_UNIT_LABELS[unit]),
    'WCPM',
    'One-minute check',
    'First reading at grade level',
    `Percentile band, ${NORMS_SHORT_CITATION}`,
    'Median WCPM',
    ...(options.includesNotes ? ['Notes'] : []),
  ];
}

function listRecordCells(record: ScoredRecord, options: CsvOptions): CsvCell[] {
  const scores = calculateScores(record);
  const speeds = { wpm: scores.wpm, wps: scores.wps?.toFixed(2) };
  const { band } = compareWithNorms(record);
  return [
    lightFormat(record.assessedAt, 'yyyy-MM-dd HH:mm'),
    record.mode === 'live' ? 'Live' : 'Manual',
    record.passageTitle,
    record.textLevel,
    getPassage(record).wordCount,
    record.totalWords,
    record.errors,
    record.selfCorrections,
    record.accuracy.toFixed(1),
    LEVEL_LABELS[record.level],
    scores.errorRatio,
    scores.selfCorrectionRatio,
    record.durationMs === null ? null : record.durationMs / 1000,
    ...orderSpeedUnits(options.primarySpeed).map((unit) => speeds[unit]),
    scores.wcpm,
    record.timeLimitMs === null ? 'No' : 'Yes',
    record.isNormEligible ? 'Yes' : 'No',
    band && formatPercentileRange(band),
    band?.medianWcpm,
    ...(options.includesNotes ? [record.notes] : []),
  ];
}

/** One header row, then one row for each record. */
export async function buildAssessmentsCsv(
  records: readonly (ScoredRecord & { studentName: string })[],
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  let text = formatRows([['Student', 'Grade', ...listRecordHeaders(options)]]);
  await processInBatches(
    records,
    (batch) => {
      text += formatRows(
        batch.map((record) => [
          record.studentName,
          record.studentGrade,
          ...listRecordCells(record, options),
        ]),
      );
    },
    onProgress,
  );
  return encodeCsv(text);
}

/** One header row, then one row for each student, with the latest record if there is one. */
export function buildClassSummaryCsv(
  entries: readonly StudentRecords[],
  options: CsvOptions,
): Uint8Array {
  const recordHeaders = listRecordHeaders(options);
  const rows = entries.map(({ student, records: [latest] }) => [
    student.name,
    student.grade,
    student.groupName,
    ...(latest ? listRecordCells(latest, options) : recordHeaders.map(() => null)),
  ]);
  return encodeCsv(formatRows([['Student', 'Grade', 'Group', ...recordHeaders], ...rows]));
}
