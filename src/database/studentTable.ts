import { foldText } from '@/domain/text';
import type { LatestAssessment, Student, StudentSummary } from '@/domain/types';

import type { SqlConnection } from './database';
import { createTableMapping } from './tableMapping';

export const studentTable = createTableMapping<Student>(
  'students',
  ['id', 'name', 'grade', 'groupName', 'notes', 'archivedAt', 'createdAt', 'updatedAt'],
  (student) => foldText(student.name),
);

/** A subquery for the rowid of the latest assessment of the current `students` row. */
const LATEST_ASSESSMENT_ROWID = `(
  SELECT rowid FROM assessments WHERE student_id = students.id
  ORDER BY assessed_at DESC, created_at DESC, id DESC LIMIT 1
)`;

type SummaryRow = Student & (LatestAssessment | Record<keyof LatestAssessment, null>);

export async function selectStudentSummaries(connection: SqlConnection): Promise<StudentSummary[]> {
  const rows = await connection.getAllAsync<SummaryRow>(
    `SELECT ${studentTable.selectList}, latest.assessed_at AS assessedAt, latest.accuracy,
       latest.level, latest.text_level AS textLevel, latest.student_grade AS studentGrade
     FROM students LEFT JOIN assessments AS latest ON latest.rowid = ${LATEST_ASSESSMENT_ROWID}
     ORDER BY students.search_text, students.id`,
    [],
  );
  return rows.map(({ assessedAt, accuracy, level, textLevel, studentGrade, ...student }) => ({
    ...student,
    latestAssessment:
      assessedAt === null ? null : { assessedAt, accuracy, level, textLevel, studentGrade },
  }));
}

export function selectStudentsById(
  connection: SqlConnection,
  studentIds: readonly string[],
): Promise<Student[]> {
  return connection.getAllAsync<Student>(
    `SELECT ${studentTable.selectList} FROM students WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(studentIds)],
  );
}

export function selectAllStudents(connection: SqlConnection): Promise<Student[]> {
  return connection.getAllAsync<Student>(
    `SELECT ${studentTable.selectList} FROM students ORDER BY id`,
    [],
  );
}
