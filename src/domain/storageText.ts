import { formatDateTime } from './dates';

/** Follows the exclusion flag as read back, because Expo Go cannot exclude the database. */
export function describeStorage(isExcludedFromBackup: boolean): string {
  return isExcludedFromBackup
    ? 'Records are stored only on this device, and ReadTally asks iOS to leave them out of iCloud backups. To move to a new device or recover from a lost one, you need a backup file.'
    : 'Records are stored on this device, and ReadTally never uploads them. This copy of the app can’t keep them out of your device’s iCloud backup. To move to a new device, save a backup file.';
}

export function describeLastBackup(lastBackupAt: string | null): string {
  return lastBackupAt === null ? 'No backup yet' : `Last backup: ${formatDateTime(lastBackupAt)}`;
}
