import * as v from 'valibot';

import type { Backup } from '@/domain/backupFile';
import { processInBatches, type ProgressListener } from '@/domain/progress';
import {
  getRestoreWrites,
  planRestore,
  type AssessmentVersion,
  type LocalRecords,
  type RestoreItem,
  type RestoreTargets,
} from '@/domain/restorePlan';
import { preferencesSchema, type Settings } from '@/domain/settings';

import { assessmentTable, selectAssessmentsInBatches } from './assessmentTable';
import type { Database, SqlConnection } from './database';
import { selectSettings, upsertSettings } from './settingsTable';
import { selectAllStudents, studentTable } from './studentTable';

/** Reads everything in one task, so that no write comes between two of its queries. */
export function readBackup(database: Database, onProgress: ProgressListener): Promise<Backup> {
  return database.runTask(async (connection) => {
    const createdAt = new Date().toISOString();
    const records = await selectAssessmentsInBatches(
      connection,
      { range: 'allTime' },
      '',
      onProgress,
    );
    return {
      createdAt,
      preferences: v.parse(preferencesSchema, await selectSettings(connection)),
      students: await selectAllStudents(connection),
      assessments: records.map(({ studentName, ...assessment }) => assessment),
    };
  });
}

async function selectLocalRecords(connection: SqlConnection): Promise<LocalRecords> {
  return {
    students: await selectAllStudents(connection),
    assessments: await connection.getAllAsync<AssessmentVersion>(
      'SELECT id, student_id AS studentId, updated_at AS updatedAt FROM assessments',
      [],
    ),
  };
}

export async function previewRestore(database: Database, backup: Backup): Promise<RestoreItem[]> {
  return planRestore(backup, await database.runTask(selectLocalRecords));
}

export interface RestoreResult {
  studentCount: number;
  assessmentCount: number;
  /** The settings after the restore. */
  settings: Settings;
}

/** Merges in one transaction. Preferences are restored only into a database without students. */
export function restoreBackup(
  database: Database,
  backup: Backup,
  targets: RestoreTargets,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  return database.runTransaction(async (connection) => {
    const local = await selectLocalRecords(connection);
    const { students, assessments } = getRestoreWrites(planRestore(backup, local), targets);
    if (local.students.length === 0) await upsertSettings(connection, backup.preferences);
    await studentTable.upsertRows(connection, students);
    await processInBatches(
      assessments,
      (batch) => assessmentTable.upsertRows(connection, batch),
      onProgress,
    );
    return {
      studentCount: students.length,
      assessmentCount: assessments.length,
      settings: await selectSettings(connection),
    };
  });
}
