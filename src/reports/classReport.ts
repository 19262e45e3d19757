import { formatDate } from '@/domain/dates';
import { compareWithNorms, formatPercentileRange } from '@/domain/fluencyNorms';
import {
  formatAccuracy,
  formatCount,
  formatGradeAndGroup,
  formatLevelAtText,
  formatOptionalInteger,
  formatSpeed,
  joinDetails,
  LATEST_LEVEL_LABELS,
  MISSING_VALUE,
  RANGE_FILTER_LABELS,
  SPEED_UNIT_LABELS,
} from '@/domain/formatting';
import { calculateScores } from '@/domain/scoring';
import { countLatestLevels } from '@/domain/studentList';
import { LATEST_LEVELS, type Assessment, type StudentSummary } from '@/domain/types';

import { buildKeyBlock } from './reportKey';
import type { Report, ReportOptions, ReportSection, ReportTableRow } from './reportModel';
import { buildTableBlocks } from './reportTables';
import { buildStudentSection, formatReportLabel } from './studentReport';

const SUMMARY_HEADER_HEIGHT = 110;

export interface StudentRecords {
  student: StudentSummary;
  /** Newest first. */
  records: Assessment[];
}

function buildSummaryRow(
  { student, records: [latest] }: StudentRecords,
  options: ReportOptions,
): ReportTableRow {
  const row = { title: student.name, subtitle: '', note: null };
  const gradeAndGroup = formatGradeAndGroup(student);
  if (!latest) {
    return {
      ...row,
      cells: [gradeAndGroup, 'Not assessed', ...Array<string>(5).fill(MISSING_VALUE)],
    };
  }
  const scores = calculateScores(latest);
  const { band } = compareWithNorms(latest);
  return {
    ...row,
    cells: [
      gradeAndGroup,
      formatDate(latest.assessedAt),
      formatAccuracy(latest.accuracy),
      formatLevelAtText(latest.level, latest.textLevel),
      formatSpeed(scores, options.primarySpeed),
      formatOptionalInteger(scores.wcpm),
      band ? formatPercentileRange(band) : MISSING_VALUE,
    ],
  };
}

export function buildClassSummaryReport(
  entries: StudentRecords[],
  scopeLabel: string,
  options: ReportOptions,
): Report {
  const title = 'Class summary';
  const levelCounts = countLatestLevels(entries.map((entry) => entry.student));
  const columns = [
    'Student',
    'Grade',
    'Date',
    'Accuracy',
    'Level',
    SPEED_UNIT_LABELS[options.primarySpeed],
    'WCPM',
    'Percentile',
  ];
  const statistics = LATEST_LEVELS.map((level) => ({
    label: LATEST_LEVEL_LABELS[level],
    value: String(levelCounts[level]),
  }));
  const section: ReportSection = {
    label: formatReportLabel(options.now),
    title,
    subtitle: joinDetails(scopeLabel, formatCount(entries.length, 'student')),
    blocks: [
      { kind: 'statistics', statistics },
      ...buildTableBlocks(
        'Latest reading',
        columns,
        entries.map((entry) => buildSummaryRow(entry, options)),
        SUMMARY_HEADER_HEIGHT,
      ),
      buildKeyBlock(
        entries.flatMap((entry) => entry.records.slice(0, 1)),
        'staff',
      ),
    ],
  };
  return { fileNameParts: [title], sectionBuilders: [() => section] };
}

/**
 * One section for each student, so that no page has another student's data. Without notes a
 * section has no table, so that it is one page to hand to a family.
 */
export function buildBatchReport(entries: StudentRecords[], options: ReportOptions): Report {
  return {
    fileNameParts: ['Conference pack'],
    sectionBuilders: entries.map(
      ({ student, records }) =>
        () =>
          buildStudentSection(
            student,
            records,
            RANGE_FILTER_LABELS.last10,
            options,
            options.includesNotes,
          ),
    ),
  };
}
