import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TrendOverview } from '@/components/charts/TrendOverview';
import { StudentHeader } from '@/components/students/StudentHeader';
import { SwipeableRecordRow } from '@/components/students/SwipeableRecordRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, CardCell } from '@/components/ui/Card';
import { RangeFilterControl } from '@/components/ui/choiceControls';
import { ContentList } from '@/components/ui/ContentList';
import { DefinitionList } from '@/components/ui/DefinitionList';
import { SectionHeader } from '@/components/ui/Headers';
import { Icon } from '@/components/ui/Icon';
import { ActionBar } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { EmptyState, PendingState } from '@/components/ui/StatusViews';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { isActive } from '@/domain/studentList';
import { TOO_FEW_RECORDS_MESSAGE } from '@/domain/trends';
import type {
  Assessment,
  AssessmentInput,
  AssessmentMode,
  RangeFilter,
  StudentSummary,
} from '@/domain/types';
import { useAssessments } from '@/hooks/queries';
import { useDeleteAssessment } from '@/hooks/useDeleteAssessment';
import { useNow } from '@/hooks/useNow';
import { useOpenSetup } from '@/hooks/useOpenSetup';
import { useSettingsStore } from '@/stores/settingsStore';

const NO_RECORDS: Assessment[] = [];

interface StudentDetailContentProps {
  student: StudentSummary;
  savedRecord: AssessmentInput | undefined;
  isEmbedded: boolean;
}

/** Student Detail, as a screen of its own or as the detail pane of Students. */
export function StudentDetailContent({
  student,
  savedRecord,
  isEmbedded,
}: StudentDetailContentProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const openSetup = useOpenSetup();
  const deleteAssessment = useDeleteAssessment();
  const primarySpeed = useSettingsStore((settings) => settings.primarySpeed);
  const [range, setRange] = useState<RangeFilter>('last10');
  const studentId = student.id;
  const query = useAssessments({ range, studentId });
  const records = (!query.isError && query.data) || NO_RECORDS;
  // The rows are under the charts, so they render after the top of the screen has shown.
  const rows = useDeferredValue(records);
  const hasRecords = student.latestAssessment !== null || records.length > 0;
  const openRecord = useCallback(
    (assessmentId: string) => navigation.navigate('SavedResults', { assessmentId }),
    [navigation],
  );

  function assess(mode: AssessmentMode): void {
    openSetup({ mode, studentId });
  }

  function renderEmptyState(): ReactElement {
    if (query.isError || query.isPending)
      return <PendingState subject="assessments" query={query} />;
    if (hasRecords) {
      return (
        <EmptyState
          icon={BookOpenCheck}
          title="Nothing in the last month"
          message="This student's assessments are more than 30 days old."
        >
          <Button variant="secondary" title="Show All Time" onPress={() => setRange('allTime')} />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon={BookOpenCheck} title="No assessments yet" message={TOO_FEW_RECORDS_MESSAGE}>
        {isActive(student) && <Button title="Live Assessment" onPress={() => assess('live')} />}
        {isActive(student) && (
          <Button variant="secondary" title="Manual Entry" onPress={() => assess('manual')} />
        )}
      </EmptyState>
    );
  }

  const header = (
    <>
      {hasRecords && <RangeFilterControl value={range} onChange={setRange} />}
      {records.length > 0 && <TrendOverview records={records} primarySpeed={primarySpeed} />}
      {student.notes !== '' && (
        <Card>
          <DefinitionList entries={[{ term: 'Notes', description: student.notes }]} />
        </Card>
      )}
      {records.length > 0 && (
        <Column style={styles.listHeader}>
          <SectionHeader title="Assessments">
            <TextButton
              title="Export Report"
              onPress={() => navigation.navigate('StudentReport', { studentId, range })}
            />
          </SectionHeader>
        </Column>
      )}
    </>
  );

  return (
    <Column isFlexible>
      <StudentHeader
        student={student}
        isEmbedded={isEmbedded}
        onEdit={() => navigation.navigate('StudentForm', { studentId })}
        onAssess={() => assess('live')}
      />
      <ContentList
        isFullWidth
        header={header}
        data={rows}
        keyExtractor={(record) => record.id}
        renderItem={({ item, index }) => (
          <CardCell index={index} count={rows.length}>
            <SwipeableRecordRow
              record={item}
              primarySpeed={primarySpeed}
              now={now}
              onPress={openRecord}
              onDelete={deleteAssessment}
            />
          </CardCell>
        )}

        ListEmptyComponent={records.length === 0 ? renderEmptyState() : null}
      />
      {savedRecord && (
        <ActionBar hasBottomInset={!isEmbedded}>
          <Row isWrapping isJustified gap="xxl">
            <Row>
              <Icon glyph={CircleCheck} color="independent" />
              <AppText variant="bodyStrong">Saved</AppText>
            </Row>
            <Button
              title="Next student"
              icon={ArrowRight}
              onPress={() => openSetup({ mode: savedRecord.mode, previousRecord: savedRecord })}
              style={styles.nextButton}
            />
          </Row>
        </ActionBar>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginTop: SPACING.sm },

  nextButton: { flexGrow: 1, maxWidth: 400 },
});
