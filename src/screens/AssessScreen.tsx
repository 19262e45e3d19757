import { format } from 'date-fns/format';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FirstStepsCard } from '@/components/assess/FirstStepsCard';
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

const MIN_ROW_COUNT = 3;
// Estimates, from which a wide window gets as many rows as fit.
const ROW_HEIGHT = 66;
const FIXED_CONTENT_HEIGHT = 500;

function getGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 17 ? 'Good afternoon' : 'Good evening';
}

export function AssessScreen({ navigation }: TabScreenProps<'Assess'>): ReactElement {
  const now = useNow();
  const { isWide } = useLayout();
  const { height } = useWindowDimensions();
  const rowCount = isWide
    ? Math.max(MIN_ROW_COUNT, Math.floor((height - FIXED_CONTENT_HEIGHT) / ROW_HEIGHT))
    : MIN_ROW_COUNT;
  const openSetup = useOpenSetup();
  const students = useStudents();
  const recentRecords = useAssessments({ range: 'allTime', limit: rowCount });
  const overdueStudents = useMemo(
    () => listOverdueStudents(students.data ?? [], now),
    [students.data, now],
  );
  const failedQuery = [students, recentRecords].find((query) => query.isError);

  const overdueSection = overdueStudents.length > 0 && (
    <Column gap="md" isFlexible={isWide}>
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
    <Column gap="md" isFlexible={isWide}>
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
        subtitle="Rules, formulas and a practice pad."
        icon={BookOpenText}
        onPress={() => navigation.navigate('ScoringGuide')}
      />
    </CardList>
  );

  const hasLists = Boolean(overdueSection || recentSection);
  const hasColumns = isWide && hasLists;

  return (
    <TabScreen>
      <ScrollView
        contentContainerStyle={[
          contentStyles.padded,
          contentStyles.spaced,
          contentStyles.bounded,
          hasColumns && styles.wideContent,
        ]}
      >
        <TabHeader overline={format(now, 'EEEE, MMMM d')} title={getGreeting(now)} />
        <UnfinishedDraftNotice />
        <ModeButtons isSideBySide={hasColumns} onSelect={(mode) => openSetup({ mode })} />
        <BackupNotice now={now} />
        {failedQuery && <PendingState subject="your class" query={failedQuery} />}
        {!failedQuery && hasLists && (
          <View style={[styles.lists, isWide && styles.columns]}>
            {overdueSection}
            {recentSection}
          </View>
        )}
        {recentRecords.data?.length === 0 && <FirstStepsCard />}
        {links}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: 1080 },
  lists: { gap: SPACING.xl, marginTop: SPACING.sm },
  columns: { flexDirection: 'row' },
});
