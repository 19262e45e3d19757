import * as v from 'valibot';

import { BYTES_PER_MEGABYTE } from './limits';
import { processInBatches, type ProgressListener } from './progress';
import { addScores } from './records';
import { studentSchema, timestampSchema, unscoredAssessmentSchema } from './recordSchemas';
import { preferencesSchema, type Preferences } from './settings';
import type { Assessment, Student } from './types';
import { UserFacingError } from './userFacingError';

const BACKUP_FORMAT = 'readtally-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 64 * BYTES_PER_MEGABYTE;

export const BACKUP_TOO_LARGE_MESSAGE =
  'This file is larger than 64 MB, the limit for a ReadTally backup. Choose a different file.';
const FOREIGN_FILE_MESSAGE =
  "This file isn't a ReadTally backup. Choose a file whose name starts with “ReadTally backup”.";
const TRUNCATED_FILE_MESSAGE =
  'This backup is incomplete or damaged. It may not have finished copying. Copy it again, or choose an earlier backup.';
const NEWER_VERSION_MESSAGE =
  'This backup was made by a newer version of ReadTally. Update the app and try again.';

export interface Backup {
  createdAt: string;
  preferences: Preferences;
  students: Student[];
  assessments: Assessment[];
}

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.unknown() });

const contentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  students: v.array(v.unknown()),
  assessments: v.array(v.unknown()),
});

/** Throws a `UserFacingError` if the file would exceed `MAX_BACKUP_BYTES`. */
export function serializeBackup(backup: Backup): Uint8Array {
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      'There are too many records for one backup file, which holds up to 64 MB. Export History as CSV, delete students you no longer need, and try again.',
    );
  }
  return bytes;
}

function createDamageError(cause: string): UserFacingError {
  return new UserFacingError(`This backup is damaged: ${cause}. Choose an earlier backup.`);
}

function parsePart<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  partName: string,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]);
  throw createDamageError(
    fieldPath === null
      ? `${partName} can't be read`
      : `${partName} has a missing or invalid “${fieldPath}”`,
  );
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const fileStart = new TextDecoder().decode(bytes.subarray(0, 100));
    const isBackupStart =
      fileStart.includes(BACKUP_FORMAT) || `{"format":"${BACKUP_FORMAT}`.startsWith(fileStart);
    throw new UserFacingError(isBackupStart ? TRUNCATED_FILE_MESSAGE : FOREIGN_FILE_MESSAGE);
  }
}

function collectUniqueIds(records: readonly { id: string }[], pluralNoun: string): Set<string> {
  const ids = new Set(records.map((record) => record.id));
  if (ids.size < records.length) throw createDamageError(`two ${pluralNoun} have the same id`);
  return ids;
}

async function parseContent(bytes: Uint8Array, onProgress: ProgressListener): Promise<Backup> {
  const json = parseJson(bytes);
  if (!v.is(headerSchema, json)) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new UserFacingError(NEWER_VERSION_MESSAGE);
  }
  const content = parsePart(contentSchema, json, 'the file');
  const students = content.students.map((input, index) =>
    parsePart(studentSchema, input, `student ${index + 1}`),
  );
  const studentIds = collectUniqueIds(students, 'students');

  const assessments: Assessment[] = [];
  function addAssessment(input: unknown): void {
    const partName = `assessment ${assessments.length + 1}`;
    const record = parsePart(unscoredAssessmentSchema, input, partName);
    if (!studentIds.has(record.studentId)) {
      throw createDamageError(`${partName} belongs to a student who isn't in the file`);
    }
    assessments.push(addScores(record));
  }
  await processInBatches(content.assessments, (batch) => batch.forEach(addAssessment), onProgress);
  collectUniqueIds(assessments, 'assessments');
  return { createdAt: content.createdAt, preferences: content.preferences, students, assessments };
}

export type BackupParseResult =
  { backup: Backup; errorMessage: null } | { backup: null; errorMessage: string };

/** Validates and rescores every record. Invalid content gives a message that names the cause. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<BackupParseResult> {
  try {
    return { backup: await parseContent(bytes, onProgress), errorMessage: null };
  } catch (error) {
    if (error instanceof UserFacingError) return { backup: null, errorMessage: error.message };
    throw error;
  }
}
