import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

const SCHOOL_YEAR_START_MONTH_INDEX = 7;
const LAST_MONTH_DAY_COUNT = 30;
const YEARLESS_DATE_DAY_COUNT = 300;

/** Returns the calendar year in which the school year of `date` starts, on August 1. */
export function getSchoolYear(date: Date): number {
  return date.getFullYear() - (date.getMonth() < SCHOOL_YEAR_START_MONTH_INDEX ? 1 : 0);
}

export function getSchoolYearStart(date: Date): Date {
  return new Date(getSchoolYear(date), SCHOOL_YEAR_START_MONTH_INDEX, 1);
}

export function getLastMonthStart(now: Date): Date {
  return subDays(now, LAST_MONTH_DAY_COUNT);
}

export function formatDate(date: string | number | Date): string {
  return format(date, 'MMM d, yyyy');
}

export function formatDateTime(date: string | Date): string {
  return format(date, 'MMM d, yyyy, h:mm a');
}

export function formatFileDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns "Today", or the date, without its year if it is recent enough to be unambiguous. */
export function formatShortDate(date: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  return dayCount > 0 && dayCount < YEARLESS_DATE_DAY_COUNT
    ? format(date, 'MMM d')
    : formatDate(date);
}
