import { buildStudent, getNextTimestamps } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { StudentInput } from '@/domain/types';

import type { Database } from './database';
import { upsertSettings } from './settingsTable';
import { selectStudentsById, studentTable } from './studentTable';

/** Inserts or updates `inputs` in one transaction, for a class list import or a promotion. */
export function saveStudentBatch(
  database: Database,
  inputs: readonly StudentInput[],
  settingsChanges: Partial<Settings> = {},
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const existingStudents = await selectStudentsById(
      connection,
      inputs.map((input) => input.id),
    );
    const existingById = new Map(existingStudents.map((student) => [student.id, student]));
    const students = inputs.map((input) =>
      buildStudent(input, getNextTimestamps(existingById.get(input.id) ?? null)),
    );
    await studentTable.upsertRows(connection, students);
    await upsertSettings(connection, settingsChanges);
  });
}
