import { buildAccuracySeries, buildWcpmSeries } from '@/domain/chartSeries';
import { getLastItem, isNonEmpty, type NonEmptyArray } from '@/domain/collections';
import { formatDate, formatDateTime } from '@/domain/dates';
import {
  compareWithNorms,
  formatPercentileBand,
  formatPercentileRange,
} from '@/domain/fluencyNorms';
import {
  formatAccuracy,
  formatCount,
  formatGrade,
  formatInteger,
  formatLevelAtText,
  formatOptionalInteger,
  formatPassageTitle,
  formatSpeed,
  formatTextLevel,
  joinDetails,
  MISSING_VALUE,
  SPEED_UNIT_LABELS,
} from '@/domain/formatting';
import { formatCounts } from '@/domain/recordText';
import { calculateScores } from '@/domain/scoring';
import { listRecordStatistics, listTrendStatistics } from '@/domain/statistics';
import {
  describeChange,
  NEXT_STEP_BY_LEVEL,
  summarizeTrend,
  TOO_FEW_RECORDS_MESSAGE,
  type ScoredRecord,
} from '@/domain/trends';
import type { Student } from '@/domain/types';

import { buildKeyBlock } from './reportKey';
import type {
  Report,
  ReportBlock,
  ReportOptions,
  ReportSection,
  ReportTableRow,
} from './reportModel';
import { buildTableBlocks } from './reportTables';

const REPORT_LABEL = 'Reading report';

export function formatReportLabel(now: Date): string {
  return joinDetails(REPORT_LABEL, formatDate(now));
}

function buildRecordBlocks(
  record: ScoredRecord,
  options: ReportOptions,
  heading?: string,
): ReportBlock[] {
  const norms = compareWithNorms(record);
  const blocks: ReportBlock[] = [
    {
      kind: 'score',
      heading,
      accuracyText: formatAccuracy(record.accuracy),
      level: record.level,
      title: joinDetails(
        formatPassageTitle(record.passageTitle),
        formatTextLevel(record.textLevel),
      ),
      lines: [
        joinDetails(
          formatDateTime(record.assessedAt),
          record.timeLimitMs !== null && 'One-minute check',
        ),
        formatCounts(record),
        NEXT_STEP_BY_LEVEL[record.level],
      ],
    },
    {
      kind: 'statistics',
      statistics: listRecordStatistics(record, options.primarySpeed),
      summary: norms.band
        ? `${formatPercentileBand(norms.band)}. ${norms.medianText}. ${norms.advice ?? ''}`.trim()
        : `No percentile. ${norms.reason}`,
    },
  ];
  if (options.includesNotes && record.notes !== '') {
    blocks.push({ kind: 'paragraph', heading: 'Notes', text: record.notes });
  }
  return blocks;
}

function buildTrendBlocks(
  records: NonEmptyArray<ScoredRecord>,
  caption: string,
  options: ReportOptions,
): ReportBlock[] {
  const trend = summarizeTrend(records);
  const charts = [buildAccuracySeries(records), buildWcpmSeries(records)].filter(
    (chart) => chart !== null,
  );
  const summaryBlock: ReportBlock = {
    kind: 'statistics',
    heading: 'Trend',
    caption,
    statistics: listTrendStatistics(trend, options.primarySpeed),
    summary: trend.change ? describeChange(trend.change) : TOO_FEW_RECORDS_MESSAGE,
  };
  return charts.length === 0 ? [summaryBlock] : [summaryBlock, { kind: 'charts', charts }];
}

function formatCountWithRatio(count: number, ratio: number | null): string {
  return ratio === null ? formatInteger(count) : `${formatInteger(count)} (1:${ratio})`;
}

function buildRecordRow(record: ScoredRecord, options: ReportOptions): ReportTableRow {
  const scores = calculateScores(record);
  const { band } = compareWithNorms(record);
  return {
    title: formatDate(record.assessedAt),
    subtitle: formatPassageTitle(record.passageTitle),
    cells: [
      formatAccuracy(record.accuracy),
      formatLevelAtText(record.level, record.textLevel),
      formatInteger(record.totalWords),
      formatCountWithRatio(record.errors, scores.errorRatio),
      formatCountWithRatio(record.selfCorrections, scores.selfCorrectionRatio),
      formatSpeed(scores, options.primarySpeed),
      formatOptionalInteger(scores.wcpm),
      band ? formatPercentileRange(band) : MISSING_VALUE,
    ],
    note: options.includesNotes && record.notes !== '' ? record.notes : null,
  };
}

function formatDateRange(records: NonEmptyArray<ScoredRecord>): string {
  const dates = new Set(
    [getLastItem(records), records[0]].map((record) => formatDate(record.assessedAt)),
  );
  return [...dates].join(' – ');
}

function buildSection(
  student: Student,
  records: ScoredRecord[],
  blocks: ReportBlock[],
  options: ReportOptions,
): ReportSection {
  return {
    label: formatReportLabel(options.now),
    title: student.name,
    // The grade of the newest record, so that a promotion does not change an old report.
    subtitle: formatGrade(records[0]?.studentGrade ?? student.grade),
    blocks,
  };
}

/** Covers `records`, newest first. `rangeLabel` names the filter that selected them. */
export function buildStudentSection(
  student: Student,
  records: ScoredRecord[],
  rangeLabel: string,
  options: ReportOptions,
  hasTable = true,
): ReportSection {
  if (!isNonEmpty(records)) {
    return buildSection(
      student,
      records,
      [{ kind: 'paragraph', text: 'No assessments yet.' }],
      options,
    );
  }
  const caption = joinDetails(
    rangeLabel,
    formatCount(records.length, 'assessment'),
    formatDateRange(records),
  );
  const columns = [
    'Date and passage',
    'Accuracy',
    'Level',
    'Words',
    'Errors (rate)',
    'SC (rate)',
    SPEED_UNIT_LABELS[options.primarySpeed],
    'WCPM',
    'Percentile',
  ];
  const rows = records.map((record) => buildRecordRow(record, options));
  const blocks = [
    ...buildRecordBlocks(records[0], options, 'Latest assessment'),
    ...buildTrendBlocks(records, caption, options),
    buildKeyBlock(records),
    ...(hasTable && records.length > 1
      ? buildTableBlocks(`Assessments of ${student.name}`, columns, rows)
      : []),
  ];
  return buildSection(student, records, blocks, options);
}

export function buildStudentReport(
  student: Student,
  records: ScoredRecord[],
  rangeLabel: string,
  options: ReportOptions,
): Report {
  return {
    fileNameParts: [student.name, REPORT_LABEL],
    sectionBuilders: [() => buildStudentSection(student, records, rangeLabel, options)],
  };
}

/** Covers `record`. Its trend also includes `previousRecords`, newest first. */
export function buildRecordReport(
  student: Student,
  record: ScoredRecord,
  previousRecords: ScoredRecord[],
  options: ReportOptions,
): Report {
  const records: NonEmptyArray<ScoredRecord> = [record, ...previousRecords];
  const caption =
    records.length === 1
      ? 'This is the first assessment'
      : `The ${records.length} latest assessments, up to and including this one`;
  const blocks = [
    ...buildRecordBlocks(record, options),
    ...buildTrendBlocks(records, caption, options),
    buildKeyBlock(records),
  ];
  return {
    fileNameParts: [student.name, REPORT_LABEL],
    sectionBuilders: [() => buildSection(student, records, blocks, options)],
  };
}
