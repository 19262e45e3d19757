import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getLastMonthStart } from './dates';

export const REMINDER_RECORD_COUNT = 20;
const REMINDER_SNOOZE_DAY_COUNT = 7;

/** `pendingDates` has the `assessedAt` of up to `REMINDER_RECORD_COUNT` records in no backup. */
export function isBackupReminderDue(
  pendingDates: readonly string[],
  dismissedAt: string | null,
  now: Date,
): boolean {
  const isSnoozed =
    dismissedAt !== null &&
    Math.abs(differenceInCalendarDays(now, dismissedAt)) < REMINDER_SNOOZE_DAY_COUNT;
  if (isSnoozed) return false;
  const ageLimit = getLastMonthStart(now).toISOString();
  return (
    pendingDates.length >= REMINDER_RECORD_COUNT || pendingDates.some((date) => date < ageLimit)
  );
}
