import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { sumAccuracy, type AccuracyTotals } from './scoring';
import type { AssessmentWithStudent } from './types';

export interface HistoryPeriod {
  title: string;
  /** The earliest timestamp in the period. */
  start: string;
}

export interface HistorySection extends HistoryPeriod {
  records: AssessmentWithStudent[];
  totals: AccuracyTotals;
}

/** Returns this week, last week, or for an earlier date the rest of its month. */
export function getHistoryPeriod(assessedAt: string, now: Date): HistoryPeriod {
  const thisWeekStart = startOfWeek(now);
  const recentPeriods = [
    // A record is in a later week only if the device clock was wrong.
    { title: 'Later dates', start: addWeeks(thisWeekStart, 1).toISOString() },
    { title: 'This week', start: thisWeekStart.toISOString() },
    { title: 'Last week', start: addWeeks(thisWeekStart, -1).toISOString() },
  ];
  return (
    recentPeriods.find((period) => assessedAt >= period.start) ?? {
      title: format(assessedAt, isSameYear(assessedAt, now) ? 'MMMM' : 'MMMM yyyy'),
      start: startOfMonth(assessedAt).toISOString(),
    }
  );
}

/**
 * Groups `records`, newest first. `unloadedTotals` covers the records of the last period that are
 * not loaded yet, so that its count and mean are complete.
 */
export function buildHistorySections(
  records: readonly AssessmentWithStudent[],
  unloadedTotals: AccuracyTotals,
  now: Date,
): HistorySection[] {
  const groups: Omit<HistorySection, 'totals'>[] = [];
  for (const record of records) {
    const group = groups.at(-1);
    if (group && record.assessedAt >= group.start) group.records.push(record);
    else groups.push({ ...getHistoryPeriod(record.assessedAt, now), records: [record] });
  }
  return groups.map((group, index) => {
    const totals = sumAccuracy(group.records);
    if (index === groups.length - 1) {
      totals.recordCount += unloadedTotals.recordCount;
      totals.accuracyTenthsSum += unloadedTotals.accuracyTenthsSum;
    }
    return { ...group, totals };
  });
}
