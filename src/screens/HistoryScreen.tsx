import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AssessmentRow } from '@/components/ui/AssessmentRow';
import { Button } from '@/components/ui/Button';
import { CardCell } from '@/components/ui/Card';
import { RangeFilterControl } from '@/components/ui/choiceControls';
import { ContentList } from '@/components/ui/ContentList';
import { SectionHeader, TabHeader } from '@/components/ui/Headers';
import { PinnedHeader, ScrollContent, TabScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { Column } from '@/components/ui/Stack';
import { EmptyState, PendingState } from '@/components/ui/StatusViews';
import { SPACING } from '@/constants/layout';
import { formatAccuracy, formatCount, joinDetails } from '@/domain/formatting';
import type { HistorySection } from '@/domain/historyPeriods';
import { calculateMeanAccuracy } from '@/domain/scoring';
import type { AssessmentWithStudent, RangeFilter } from '@/domain/types';
import { useStudents } from '@/hooks/queries';
import { useHistory } from '@/hooks/useHistory';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import type { TabScreenProps } from '@/navigation/routes';

import { HistoryDetailPane } from './HistoryDetailPane';
import { HistoryExportButton } from './HistoryExportButton';

interface HistoryItem {
  record: AssessmentWithStudent;
  section: HistorySection;
  indexInSection: number;
}

function PeriodHeader({
  section: { title, totals },
  isFirst,
}: {
  section: HistorySection;
  isFirst: boolean;
}): ReactElement {
  const caption = joinDetails(
    formatCount(totals.recordCount, 'record'),
    `mean ${formatAccuracy(calculateMeanAccuracy(totals))}`,
  );
  return (
    <Column style={[styles.periodHeader, !isFirst && styles.laterPeriodHeader]}>
      <SectionHeader title={title} caption={caption} />
    </Column>
  );
}

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const now = useNow();
  const { isWide } = useLayout();
  const [range, setRange] = useState<RangeFilter>('allTime');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const history = useHistory(range, useDeferredValue(query), now);
  const hasNoRecords = useStudents().data?.every((student) => student.latestAssessment === null);
  const sections = history.isError ? undefined : history.data;
  const items = useMemo<HistoryItem[]>(
    () =>
      (sections ?? []).flatMap((section) =>
        section.records.map((record, indexInSection) => ({ record, section, indexInSection })),
      ),
    [sections],
  );
  const selectedRecord = (items.find(({ record }) => record.id === selectedId) ?? items[0])?.record;

  const openRecord = useCallback(
    (assessmentId: string) => {
      if (isWide) setSelectedId(assessmentId);
      else navigation.navigate('SavedResults', { assessmentId });
    },
    [isWide, navigation],
  );

  function clearFilters(): void {
    setQuery('');
    setRange('allTime');
  }

  if (hasNoRecords && !history.isError) {
    return (
      <TabScreen>
        <PinnedHeader>
          <TabHeader title="History" />
        </PinnedHeader>
        <ScrollContent>
          <EmptyState
            icon={History}
            title="No assessments yet."
            message="Every record you save appears here."
          >
            <Button title="Start an Assessment" onPress={() => navigation.navigate('Assess')} />
          </EmptyState>
        </ScrollContent>
      </TabScreen>
    );
  }

  const list = (
    <>
      <PinnedHeader>
        <TabHeader title="History">
          <HistoryExportButton range={range} query={query} isDisabled={items.length === 0} />
        </TabHeader>
        <SearchField
          label="Search history"
          placeholder="Student, passage or notes"
          value={query}
          onChange={setQuery}
        />
        <RangeFilterControl value={range} onChange={setRange} />
      </PinnedHeader>
      <ContentList
        data={items}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item: { record, section, indexInSection }, index }) => (
          <>
            {indexInSection === 0 && <PeriodHeader section={section} isFirst={index === 0} />}
            <CardCell index={indexInSection} count={section.records.length}>
              <AssessmentRow
                assessment={record}
                now={now}
                isSelected={isWide && record === selectedRecord}
                onPress={openRecord}
              />
            </CardCell>
          </>
        )}
        onEndReachedThreshold={1}
        onEndReached={() => {
          if (history.hasNextPage && !history.isFetching && !history.isError)
            void history.fetchNextPage();
        }}
        ListFooterComponent={
          history.isFetchingNextPage ? (
            <ActivityIndicator
              accessible
              accessibilityLabel="Loading more"
              style={styles.laterPeriodHeader}
            />
          ) : null
        }
        ListEmptyComponent={
          sections ? (
            <EmptyState
              icon={SearchX}
              title="No matching assessments"
              message="Try fewer words or a longer range."
            >
              <Button variant="secondary" title="Clear Filters" onPress={clearFilters} />
            </EmptyState>
          ) : (
            <PendingState subject="assessments" query={history} />
          )
        }
      />
    </>
  );

  const detail = selectedRecord ? (
    <HistoryDetailPane record={selectedRecord} />
  ) : (
    <EmptyState
      icon={History}
      title="No assessment selected"
      message="An assessment's results appear here."
    />
  );
  return (
    <TabScreen>
      <SplitView list={list} detail={isWide ? detail : null} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  periodHeader: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  laterPeriodHeader: { marginTop: SPACING.xl },
});
