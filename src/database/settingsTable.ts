import * as v from 'valibot';

import { draftSchema, getDraftStudentId, type Draft } from '@/domain/draft';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import type { SqlConnection } from './database';

const DRAFT_KEY = 'draft';
const ON_KEY_CONFLICT = 'ON CONFLICT (key) DO UPDATE SET value = excluded.value';

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM settings WHERE key <> ?',
    [DRAFT_KEY],
  );
  const stored = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
  return v.parse(settingsSchema, { ...DEFAULT_SETTINGS, ...stored });
}

export async function upsertSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  const validChanges = v.parse(v.partial(settingsSchema), changes);
  for (const [key, value] of Object.entries(validChanges)) {
    await connection.runAsync(`INSERT INTO settings VALUES (?, ?) ${ON_KEY_CONFLICT}`, [
      key,
      JSON.stringify(value),
    ]);
  }
}

export async function selectDraft(connection: SqlConnection): Promise<Draft | null> {
  const [row] = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [DRAFT_KEY],
  );
  return row === undefined ? null : v.parse(draftSchema, JSON.parse(row.value));
}

export async function upsertDraft(connection: SqlConnection, draft: Draft): Promise<void> {
  // The conditions stop a write that was queued behind a save or a delete from restoring the draft.
  await connection.runAsync(
    `INSERT INTO settings SELECT ?, ?
     WHERE NOT EXISTS (SELECT 1 FROM assessments WHERE id = ?)
       AND EXISTS (SELECT 1 FROM students WHERE id = ?)
     ${ON_KEY_CONFLICT}`,
    [DRAFT_KEY, JSON.stringify(draft), draft.assessmentId, getDraftStudentId(draft)],
  );
}

export async function deleteDraftRow(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM settings WHERE key = ?', [DRAFT_KEY]);
}

/** Deletes the draft if it is stored and satisfies `predicate`. */
export async function deleteDraftRowIf(
  connection: SqlConnection,
  predicate: (draft: Draft) => boolean,
): Promise<void> {
  const draft = await selectDraft(connection);
  if (draft !== null && predicate(draft)) await deleteDraftRow(connection);
}
