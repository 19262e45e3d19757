import { REMINDER_RECORD_COUNT } from '@/domain/backupReminder';
import type { AssessmentWithStudent, Passage } from '@/domain/types';

import { NEWEST_FIRST, selectAssessments } from './assessmentTable';
import type { Database } from './database';

const RECENT_PASSAGE_COUNT = 8;
const RECENT_PASSAGE_SCAN_COUNT = 200;

/** Returns the distinct passages of the most recently saved records, with their last options. */
export function listRecentPassages(database: Database): Promise<Passage[]> {
  return database.runTask(async (connection) => {
    // With max(), SQLite takes the other columns from the row that has the maximum.
    const rows = await connection.getAllAsync<Passage & { lastUsedAt: string }>(
      `SELECT passage_title AS passageTitle, text_level AS textLevel, time_limit_ms AS timeLimitMs,
         coalesce(passage_word_count, total_words) AS wordCount, max(created_at) AS lastUsedAt
       FROM (SELECT * FROM assessments ORDER BY created_at DESC LIMIT ${RECENT_PASSAGE_SCAN_COUNT})
       GROUP BY lower(passage_title), lower(text_level), wordCount
       ORDER BY lastUsedAt DESC LIMIT ${RECENT_PASSAGE_COUNT}`,
      [],
    );
    return rows.map(({ lastUsedAt, ...passage }) => passage);
  });
}

/** Returns up to `countPerStudent` latest records of each student, newest first. */
export function listLatestAssessments(
  database: Database,
  studentIds: readonly string[],
  countPerStudent: number,
): Promise<AssessmentWithStudent[]> {
  return database.runTask((connection) =>
    selectAssessments(connection, {
      sql: `WHERE rowid IN (
          SELECT latest.rowid FROM json_each(?) AS requested JOIN assessments AS latest
          ON latest.rowid IN (
            SELECT rowid FROM assessments WHERE student_id = requested.value ${NEWEST_FIRST} LIMIT ?
          )
        ) ${NEWEST_FIRST}`,
      params: [JSON.stringify(studentIds), countPerStudent],
    }),
  );
}

/** Returns the `assessedAt` of the first records that were created after `lastBackupAt`. */
export function listDatesPendingBackup(
  database: Database,
  lastBackupAt: string | null,
): Promise<string[]> {
  // A backup time in the future comes from a wrong clock, and would hide every later record.
  const isBackupTimeValid = lastBackupAt !== null && Date.parse(lastBackupAt) <= Date.now();
  return database.runTask(async (connection) => {
    const rows = await connection.getAllAsync<{ assessedAt: string }>(
      `SELECT assessed_at AS assessedAt FROM assessments WHERE created_at > ? LIMIT ${REMINDER_RECORD_COUNT}`,
      [isBackupTimeValid ? lastBackupAt : ''],
    );
    return rows.map((row) => row.assessedAt);
  });
}
