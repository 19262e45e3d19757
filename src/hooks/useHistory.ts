import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/servicesContext';
import type { Repository } from '@/database/repository';
import {
  buildHistorySections,
  getHistoryPeriod,
  type HistorySection,
} from '@/domain/historyPeriods';
import type { AssessmentSortKey } from '@/domain/records';
import { sumAccuracy, type AccuracyTotals } from '@/domain/scoring';
import type { AssessmentWithStudent, RangeFilter } from '@/domain/types';

export const HISTORY_PAGE_SIZE = 40;
const EMPTY_TOTALS = sumAccuracy([]);

interface HistoryPage {
  records: AssessmentWithStudent[];
  nextCursor: AssessmentSortKey | undefined;
  /** The totals of the later pages' records that are in this page's last period. */
  unloadedTotals: AccuracyTotals;
}

async function loadPage(
  repository: Repository,
  range: RangeFilter,
  query: string,
  cursor: AssessmentSortKey | undefined,
  now: Date,
): Promise<HistoryPage> {
  const records = await repository.listAssessments(
    { range, olderThan: cursor, limit: HISTORY_PAGE_SIZE },
    query,
  );
  const nextCursor = records[HISTORY_PAGE_SIZE - 1];
  if (!nextCursor) return { records, nextCursor, unloadedTotals: EMPTY_TOTALS };
  const since = getHistoryPeriod(nextCursor.assessedAt, now).start;
  const unloadedTotals = await repository.sumAssessments(
    { range, olderThan: nextCursor, since },
    query,
  );
  return { records, nextCursor, unloadedTotals };
}

export function useHistory(
  range: RangeFilter,
  query: string,
  now: Date,
): UseInfiniteQueryResult<HistorySection[]> {
  const { repository } = useServices();
  const selectSections = useCallback(
    ({ pages }: { pages: HistoryPage[] }) =>
      buildHistorySections(
        pages.flatMap((page) => page.records),
        pages.at(-1)?.unloadedTotals ?? EMPTY_TOTALS,
        now,
      ),
    [now],
  );
  return useInfiniteQuery({
    queryKey: ['history', range, query, now.toDateString()],
    queryFn: ({ pageParam }) => loadPage(repository, range, query, pageParam, now),
    initialPageParam: undefined as AssessmentSortKey | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: selectSections,
  });
}
