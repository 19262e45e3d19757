import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactElement } from 'react';

import { LevelBreakdown } from '@/components/students/LevelBreakdown';
import { StudentFilters } from '@/components/students/StudentFilters';
import { StudentRow } from '@/components/students/StudentRow';
import { Button } from '@/components/ui/Button';
import { CardCell } from '@/components/ui/Card';
import { ContentList } from '@/components/ui/ContentList';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PinnedHeader, ScrollContent, TabScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { EmptyState, PendingState } from '@/components/ui/StatusViews';
import { isActive } from '@/domain/studentList';
import type { StudentSummary } from '@/domain/types';
import { useStudents } from '@/hooks/queries';
import { useLayout } from '@/hooks/useLayout';
import { EMPTY_STUDENT_FILTER, useStudentList } from '@/hooks/useStudentList';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { TabScreenProps } from '@/navigation/routes';
import { useSettingsStore } from '@/stores/settingsStore';

import { StudentDetailContent } from './StudentDetailContent';

type Props = TabScreenProps<'Students'>;

function StudentBrowser({
  students,
  navigation,
  route,
}: Props & { students: StudentSummary[] }): ReactElement {
  const { isWide } = useLayout();
  const { status = 'active', selection } = route.params ?? {};
  const sort = useSettingsStore((settings) => settings.studentSort);
  const updateSettings = useUpdateSettings();
  const { filter, updateFilter, groupNames, classStudents, visibleStudents, scopeLabel } =
    useStudentList(students, status);
  const selectedStudent =
    students.find(({ id }) => id === selection?.studentId) ?? visibleStudents[0];
  const isClassEmpty = status === 'active' && classStudents.length === 0;

  const openStudent = useCallback(
    (studentId: string) => {
      if (isWide) navigation.setParams({ selection: { studentId } });
      else navigation.navigate('StudentDetail', { studentId });
    },
    [isWide, navigation],
  );

  function clearFilters(): void {
    updateFilter(EMPTY_STUDENT_FILTER);
    navigation.setParams({ status: 'active' });
  }

  const header = (
    <>
      {filter.query === '' && status !== 'archived' && classStudents.length > 0 && (
        <LevelBreakdown
          students={classStudents}
          selectedLevel={filter.level}
          onSelect={(level) => updateFilter({ level })}
        />
      )}
      <StudentFilters
        sort={sort}
        status={status}
        groupName={filter.groupName}
        groupNames={groupNames}
        hasArchivedStudents={!students.every(isActive)}
        onSortChange={(studentSort) => updateSettings({ studentSort })}
        onGroupChange={(groupName) => updateFilter({ groupName })}
        onStatusChange={(nextStatus) => {
          updateFilter({ level: null });
          navigation.setParams({ status: nextStatus });
        }}
      />
    </>
  );

  const emptyState = isClassEmpty ? (
    <EmptyState
      icon={Users}
      title="No current students"
      message="Everyone is archived. Add or import this year's class."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No matching students"
      message="Try a different name, or clear the filters."
    >
      <Button variant="secondary" title="Clear Filters" onPress={clearFilters} />
    </EmptyState>
  );

  const list = (
    <>
      <PinnedHeader>
        <TabHeader title="Students">
          <IconButton
            variant="tinted"
            label="Class reports"
            icon={FileText}
            isDisabled={visibleStudents.length === 0}
            onPress={() =>
              navigation.navigate('ClassReport', {
                studentIds: visibleStudents.map(({ id }) => id),
                scopeLabel,
              })
            }
          />
          <IconButton
            variant="tinted"
            label="Import a class list"
            icon={ListPlus}
            onPress={() => navigation.navigate('RosterImport')}
          />
          <IconButton
            variant="filled"
            label="Add student"
            icon={Plus}
            onPress={() => navigation.navigate('StudentForm', {})}
          />
        </TabHeader>
        <SearchField
          label="Search students"
          value={filter.query}
          onChange={(query) => updateFilter({ query, level: null })}
        />
      </PinnedHeader>
      <ContentList
        header={header}
        data={visibleStudents}
        keyExtractor={(student) => student.id}
        renderItem={({ item, index }) => (
          <CardCell index={index} count={visibleStudents.length}>
            <StudentRow
              student={item}
              isSelected={isWide && item === selectedStudent}
              onPress={openStudent}
            />
          </CardCell>
        )}
        ListEmptyComponent={emptyState}
      />
    </>
  );

  const savedRecord =
    selectedStudent?.id === selection?.studentId ? selection?.savedRecord : undefined;
  const detail = selectedStudent ? (
    <StudentDetailContent
      key={selectedStudent.id}
      student={selectedStudent}
      savedRecord={savedRecord}
      isEmbedded
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No student selected"
      message="A student's charts and assessments appear here."
    />
  );
  return <SplitView list={list} detail={isWide ? detail : null} />;
}

export function StudentsScreen(props: Props): ReactElement {
  const { navigation } = props;
  const query = useStudents();
  if (query.isSuccess && query.data.length > 0) {
    return (
      <TabScreen>
        <StudentBrowser {...props} students={query.data} />
      </TabScreen>
    );
  }
  return (
    <TabScreen>
      <PinnedHeader>
        <TabHeader title="Students" />
      </PinnedHeader>
      <ScrollContent>
        {query.isSuccess ? (
          <EmptyState
            icon={Users}
            title="No students yet — add one"
            message="Their records stay on this device."
          >
            <Button
              title="Add"
              icon={Plus}
              onPress={() => navigation.navigate('StudentForm', {})}
            />
            <Button
              variant="secondary"
              title="Import a class list"
              icon={ListPlus}
              onPress={() => navigation.navigate('RosterImport')}
            />
          </EmptyState>
        ) : (
          <PendingState subject="students" query={query} />
        )}
      </ScrollContent>
    </TabScreen>
  );
}
