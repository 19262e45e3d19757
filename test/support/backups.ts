import { previewRestore, readBackup, restoreBackup } from '@/database/backupStorage';
import type { Storage } from '@/database/storage';
import { parseBackup, serializeBackup } from '@/domain/backupFile';
import { getDefaultTargetId } from '@/domain/restorePlan';

import { ignoreProgress } from './builders';

export async function createBackupFile({ database }: Storage) {
  return serializeBackup(await readBackup(database, ignoreProgress));
}

export async function readBackupFile(bytes: Uint8Array) {
  const { backup, errorMessage } = await parseBackup(bytes, ignoreProgress);
  if (backup === null) throw new Error(errorMessage);
  return backup;
}

/** Restores every student. `answers` maps a backup student's id to the id of the same child. */
export async function restoreBackupFile(
  { database }: Storage,
  bytes: Uint8Array,
  answers: Record<string, string> = {},
) {
  const backup = await readBackupFile(bytes);
  const items = await previewRestore(database, backup);
  const targets = new Map(
    items.map((item) => [item.student.id, answers[item.student.id] ?? getDefaultTargetId(item)!]),
  );
  return restoreBackup(database, backup, targets, ignoreProgress);
}
