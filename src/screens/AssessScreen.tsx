import { format } from 'date-fns/format';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ModeButtons } from '@/components/assess/ModeButtons';
import { OverdueRow } from '@/components/assess/OverdueRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { AssessmentRow } from '@/components/ui/AssessmentRow';
import { CardList } from '@/components/ui/Card';
import { SectionHeader, TabHeader } from '@/components/ui/Headers';
import { contentStyles, TabScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { PendingState } from '@/components/ui/StatusViews';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { formatInteger } from '@/domain/formatting';
import { listOverdueStudents } from '@/domain/studentList';
import { useAssessments, useStudents } from '@/hooks/queries';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useOpenSetup } from '@/hooks/useOpenSetup';
import type { TabScreenProps } from '@/navigation/routes';

import { BackupNotice, UnfinishedDraftNotice } from './AssessNotices';

function getGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 17 ? 'Good afternoon' : 'Good evening';
}

export function AssessScreen({ navigation }: TabScreenProps<'Assess'>): ReactElement {
  const now = useNow();
  const { isWide } = useLayout();
  const rowCount = isWide ? 4 : 3;
  const openSetup = useOpenSetup();
  const students = useStudents();
  const recentRecords = useAssessments({ range: 'allTime', limit: rowCount });
  const overdueStudents = useMemo(
    () => listOverdueStudents(students.data ?? [], now),
    [students.data, now],
  );
  const failedQuery = [students, recentRecords].find((query) => query.isError);

  const overdueSection = overdueStudents.length > 0 && (
    <Column gap="md" style={!isWide && styles.section}>
      <SectionHeader title="Due for a check">
        <TextButton
          title={
            overdueStudents.length > rowCount
              ? `See all ${formatInteger(overdueStudents.length)}`
              : 'See all'
          }
          onPress={() => navigation.navigate('Students', { status: 'overdue' })}
        />
      </SectionHeader>
      <CardList>
        {overdueStudents.slice(0, rowCount).map((student) => (
          <OverdueRow
            key={student.id}
            student={student}
            now={now}
            onAssess={() => openSetup({ mode: 'live', studentId: student.id })}
          />
        ))}
      </CardList>
    </Column>
  );

  const recentSection = recentRecords.data?.[0] && (
    <Column gap="md" style={(!isWide || overdueSection) && styles.section}>
      <SectionHeader title="Recent">
        <TextButton
          title="History"
          label="Open History"
          onPress={() => navigation.navigate('History')}
        />
      </SectionHeader>
      <CardList>
        {recentRecords.data.map((record) => (
          <AssessmentRow
            key={record.id}
            assessment={record}
            now={now}
            onPress={(assessmentId) => navigation.navigate('SavedResults', { assessmentId })}
          />
        ))}
      </CardList>
    </Column>
  );

  const links = (
    <CardList>
      {students.data?.length === 0 && (
        <ActionRow
          title="Import a class list"
          subtitle="Paste names or choose a file."
          icon={ListPlus}
          onPress={() => navigation.navigate('RosterImport')}
        />
      )}
      <ActionRow
        title="Scoring guide"
        subtitle="What counts as an error, and a practice pad."
        icon={BookOpenText}
        onPress={() => navigation.navigate('ScoringGuide')}
      />
    </CardList>
  );

  const lists = failedQuery ? (
    <PendingState subject="your class" query={failedQuery} />
  ) : (
    <>
      {overdueSection}
      {recentSection}
    </>
  );
  const hasSecondColumn = isWide && Boolean(failedQuery ?? (overdueSection || recentSection));

  return (
    <TabScreen>
      <ScrollView
        contentContainerStyle={[
          contentStyles.padded,
          contentStyles.spaced,
          hasSecondColumn ? styles.wideContent : contentStyles.bounded,
        ]}
      >
        <TabHeader overline={format(now, 'EEEE, MMMM d')} title={getGreeting(now)} />
        <View style={hasSecondColumn && styles.columns}>
          <Column gap="md" isFlexible={hasSecondColumn}>
            <UnfinishedDraftNotice />
            <ModeButtons onSelect={(mode) => openSetup({ mode })} />
            <BackupNotice now={now} />
            {!hasSecondColumn && lists}
            {links}
          </Column>
          {hasSecondColumn && (
            <Column gap="md" isFlexible>
              {lists}
            </Column>
          )}
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  wideContent: { width: '100%', maxWidth: 1080, alignSelf: 'center' },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
});
