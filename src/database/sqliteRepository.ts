import { getDraftStudentId } from '@/domain/draft';
import { buildAssessment, buildStudent, getNextTimestamps } from '@/domain/records';
import type { Assessment, AssessmentInput, Student, Timestamps } from '@/domain/types';

import {
  assessmentTable,
  buildFilterClauses,
  selectAccuracyTotals,
  selectAssessmentById,
  selectAssessments,
} from './assessmentTable';
import type { Database, SqlConnection } from './database';
import type { Repository } from './repository';
import {
  deleteDraftRow,
  deleteDraftRowIf,
  selectDraft,
  selectSettings,
  upsertDraft,
  upsertSettings,
} from './settingsTable';
import { selectStudentsById, selectStudentSummaries, studentTable } from './studentTable';

async function writeAssessment(
  connection: SqlConnection,
  input: AssessmentInput,
  timestamps: Timestamps,
): Promise<Assessment> {
  const assessment = buildAssessment(input, timestamps);
  await assessmentTable.upsertRows(connection, [assessment]);
  return assessment;
}

async function regradeAssessments(
  connection: SqlConnection,
  student: Student,
  since: string,
): Promise<void> {
  const clauses = buildFilterClauses({ range: 'allTime', studentId: student.id, since }, '');
  const regradedRecords = (await selectAssessments(connection, clauses))
    .filter((record) => record.studentGrade !== student.grade)
    .map((record) => ({ ...record, ...getNextTimestamps(record), studentGrade: student.grade }));
  await assessmentTable.upsertRows(connection, regradedRecords);
}

export function createSqliteRepository({ runTask, runTransaction }: Database): Repository {
  return {
    listStudents: () => runTask(selectStudentSummaries),

    saveStudent: (input, regradeSince) =>
      runTransaction(async (connection) => {
        const [existing] = await selectStudentsById(connection, [input.id]);
        const student = buildStudent(input, getNextTimestamps(existing ?? null));
        await studentTable.upsertRows(connection, [student]);
        if (regradeSince !== undefined) await regradeAssessments(connection, student, regradeSince);
        return student;
      }),

    deleteStudent: (studentId) =>
      runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM students WHERE id = ?', [studentId]);
        await deleteDraftRowIf(connection, (draft) => getDraftStudentId(draft) === studentId);
      }),

    listAssessments: (filter, query) =>
      runTask((connection) => selectAssessments(connection, buildFilterClauses(filter, query))),

    sumAssessments: (filter, query) =>
      runTask((connection) => selectAccuracyTotals(connection, buildFilterClauses(filter, query))),

    getAssessment: (assessmentId) =>
      runTask((connection) => selectAssessmentById(connection, assessmentId)),

    saveAssessment: (input) =>
      runTransaction(async (connection) => {
        const existing = await selectAssessmentById(connection, input.id);
        await deleteDraftRowIf(connection, (draft) => draft.assessmentId === input.id);
        return writeAssessment(connection, input, getNextTimestamps(existing));
      }),

    updateAssessment: (input) =>
      runTransaction(async (connection) => {
        const existing = await selectAssessmentById(connection, input.id);
        if (existing === null) throw new Error(`Assessment not found: id=${input.id}`);
        return writeAssessment(connection, input, getNextTimestamps(existing));
      }),

    deleteAssessment: (assessmentId) =>
      runTask(async (connection) => {
        await connection.runAsync('DELETE FROM assessments WHERE id = ?', [assessmentId]);
      }),

    reinsertAssessment: (assessment) =>
      runTask(async (connection) => {
        await writeAssessment(connection, assessment, assessment);
      }),

    getSettings: () => runTask(selectSettings),
    updateSettings: (changes) =>
      runTransaction((connection) => upsertSettings(connection, changes)),

    getDraft: () => runTask(selectDraft),
    saveDraft: (draft) => runTask((connection) => upsertDraft(connection, draft)),
    deleteDraft: () => runTask(deleteDraftRow),

    async clearAll() {
      await runTransaction(async (connection) => {
        await connection.execAsync('DELETE FROM assessments');
        await connection.execAsync('DELETE FROM students');
        await connection.execAsync('DELETE FROM settings');
      });
      // secure_delete has already overwritten the data. VACUUM only shrinks the file, and it
      // needs free disk space, so its failure is not a failure to delete.
      await runTask((connection) => connection.execAsync('VACUUM')).catch(() => undefined);
    },
  };
}
