/** An error whose `message` is written for teachers and is shown unchanged. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

// The first pattern is SQLite's SQLITE_FULL message; the others are Foundation's and POSIX's.
const DISK_FULL_MESSAGE = /disk is full|out of space|enough space|no space left/i;

/** Returns the text to show for `error`. `summary` says what failed, as a full sentence. */
export function getErrorMessage(error: unknown, summary: string): string {
  if (error instanceof UserFacingError) return error.message;
  return DISK_FULL_MESSAGE.test(String(error))
    ? `${summary} This device is out of storage. Free up some space and try again.`
    : `${summary} Please try again.`;
}
