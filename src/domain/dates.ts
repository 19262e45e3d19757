import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

const SCHOOL_YEAR_START_MONTH_INDEX = 7;
const LAST_MONTH_DAY_COUNT = 30;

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

export function formatDaysAgo(date: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 0 && dayCount < 100 ? `${dayCount} days ago` : formatDate(date);
}

/** Returns "Today", or the date without its year if that is the current year. */
export function formatShortDate(date: string, now: Date): string {
  if (differenceInCalendarDays(now, date) === 0) return 'Today';
  return isSameYear(now, date) ? format(date, 'MMM d') : formatDate(date);
}
