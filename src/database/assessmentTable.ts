import { getLastMonthStart } from '@/domain/dates';
import { BATCH_SIZE, type ProgressListener } from '@/domain/progress';
import type { AccuracyTotals } from '@/domain/scoring';
import { foldText, getSearchTerms } from '@/domain/text';
import type { Assessment, AssessmentWithStudent } from '@/domain/types';

import type { SqlConnection, SqlValue } from './database';
import { LAST_10_RECORD_COUNT, type AssessmentFilter } from './repository';
import { createTableMapping } from './tableMapping';

export const assessmentTable = createTableMapping<Assessment>(
  'assessments',
  [
    'id',
    'studentId',
    'studentGrade',
    'mode',
    'assessedAt',
    'passageTitle',
    'textLevel',
    'totalWords',
    'errors',
    'selfCorrections',
    'durationMs',
    'passageWordCount',
    'timeLimitMs',
    'isNormEligible',
    'accuracy',
    'level',
    'notes',
    'createdAt',
    'updatedAt',
  ],
  (assessment) => foldText(`${assessment.passageTitle ?? ''} ${assessment.notes}`),
);

export const NEWEST_FIRST = 'ORDER BY assessed_at DESC, created_at DESC, id DESC';

/** The clauses that follow `FROM assessments`, with their parameters. */
export interface SqlClauses {
  sql: string;
  params: SqlValue[];
}

export function buildFilterClauses(filter: AssessmentFilter, query: string): SqlClauses {
  const conditions = ['true'];
  const params: SqlValue[] = [];
  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    params.push(...values);
  }

  if (filter.studentId !== undefined) addCondition('student_id = ?', filter.studentId);
  if (filter.since !== undefined) addCondition('assessed_at >= ?', filter.since);
  if (filter.range === 'lastMonth') {
    addCondition('assessed_at >= ?', getLastMonthStart(new Date()).toISOString());
  }
  if (filter.olderThan !== undefined) {
    const { assessedAt, createdAt, id } = filter.olderThan;
    addCondition('(assessed_at, created_at, id) < (?, ?, ?)', assessedAt, createdAt, id);
  }
  for (const term of getSearchTerms(query)) {
    // instr has no wildcard characters, unlike LIKE.
    addCondition(
      '(instr(search_text, ?) OR student_id IN (SELECT id FROM students WHERE instr(search_text, ?)))',
      term,
      term,
    );
  }

  const limit = Math.min(
    filter.limit ?? Number.MAX_SAFE_INTEGER,
    filter.range === 'last10' ? LAST_10_RECORD_COUNT : Number.MAX_SAFE_INTEGER,
  );
  return { sql: `WHERE ${conditions.join(' AND ')} ${NEWEST_FIRST} LIMIT ${limit}`, params };
}

type AssessmentRow = Omit<AssessmentWithStudent, 'isNormEligible'> & { isNormEligible: number };

export async function selectAssessments(
  connection: SqlConnection,
  clauses: SqlClauses,
): Promise<AssessmentWithStudent[]> {
  const rows = await connection.getAllAsync<AssessmentRow>(
    `SELECT ${assessmentTable.selectList},
       (SELECT name FROM students WHERE students.id = student_id) AS studentName
     FROM assessments ${clauses.sql}`,
    clauses.params,
  );
  return rows.map((row) => ({ ...row, isNormEligible: row.isNormEligible === 1 }));
}

export async function selectAssessmentById(
  connection: SqlConnection,
  assessmentId: string,
): Promise<AssessmentWithStudent | null> {
  const clauses = { sql: 'WHERE id = ?', params: [assessmentId] };
  const [assessment] = await selectAssessments(connection, clauses);
  return assessment ?? null;
}

export async function selectAccuracyTotals(
  connection: SqlConnection,
  clauses: SqlClauses,
): Promise<AccuracyTotals> {
  const [totals] = await connection.getAllAsync<AccuracyTotals>(
    `SELECT count(*) AS recordCount, total(round(accuracy * 10)) AS accuracyTenthsSum
     FROM (SELECT accuracy FROM assessments ${clauses.sql})`,
    clauses.params,
  );
  return totals ?? { recordCount: 0, accuracyTenthsSum: 0 };
}

/** Returns every matching record, read in batches so that progress can be reported. */
export async function selectAssessmentsInBatches(
  connection: SqlConnection,
  filter: AssessmentFilter,
  query: string,
  onProgress: ProgressListener,
): Promise<AssessmentWithStudent[]> {
  const { recordCount } = await selectAccuracyTotals(connection, buildFilterClauses(filter, query));
  const records: AssessmentWithStudent[] = [];
  while (records.length < recordCount) {
    const batchFilter = { ...filter, olderThan: records.at(-1), limit: BATCH_SIZE };
    const batch = await selectAssessments(connection, buildFilterClauses(batchFilter, query));
    // The Last Month boundary moves with the clock, so a counted record can drop out.
    if (batch.length === 0) break;
    records.push(...batch);
    onProgress(records.length / recordCount);
  }
  return records;
}
