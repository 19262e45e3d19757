import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useCallback, useState, type ReactElement } from 'react';

import { PROMOTION_OPTIONS, PromotionRow } from '@/components/students/PromotionRow';
import { Button } from '@/components/ui/Button';
import { CardCell } from '@/components/ui/Card';
import { ContentList } from '@/components/ui/ContentList';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ActionHint, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EmptyState } from '@/components/ui/StatusViews';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import { saveStudentBatch } from '@/database/studentBatch';
import { joinDetails } from '@/domain/formatting';
import {
  applyPromotionAction,
  getDefaultPromotionAction,
  getPromotionSchoolYear,
  type PromotionAction,
} from '@/domain/promotion';
import { isActive } from '@/domain/studentList';
import type { StudentSummary } from '@/domain/types';
import { useRefreshQueries, useStudents } from '@/hooks/queries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

const TITLE = 'New School Year';
const ALL_STUDENTS_OPTIONS = PROMOTION_OPTIONS.map((option) => ({
  ...option,
  label: `${option.title}: everyone`,
}));

function PromotionForm({ students }: { students: StudentSummary[] }): ReactElement {
  const { database } = useServices();
  const now = useNow();
  const settings = useSettingsStore();
  const refreshQueries = useRefreshQueries();
  const task = useTask('Nobody was changed.');
  const [chosenActions, setChosenActions] = useState<ReadonlyMap<string, PromotionAction>>(
    new Map(),
  );
  const leaveScreen = useLeaveGuard(chosenActions.size > 0);

  const entries = students.map((student) => ({
    student,
    action: chosenActions.get(student.id) ?? getDefaultPromotionAction(student, settings, now),
  }));
  const countAction = (action: PromotionAction): number =>
    entries.filter((entry) => entry.action === action).length;
  const changedEntries = entries.filter(({ action }) => action !== 'keep');
  const commonAction = PROMOTION_OPTIONS.find(
    ({ value }) => countAction(value) === entries.length,
  )?.value;

  const chooseAction = useCallback(
    (studentId: string, action: PromotionAction) =>
      setChosenActions((current) => new Map(current).set(studentId, action)),
    [],
  );

  async function applyChanges(): Promise<void> {
    const settingsChanges =
      countAction('promote') > 0 ? { promotedSchoolYear: getPromotionSchoolYear(now) } : {};
    await saveStudentBatch(
      database,
      changedEntries.map(({ student, action }) =>
        applyPromotionAction(student, action, new Date()),
      ),
      settingsChanges,
    );
    useSettingsStore.setState(settingsChanges);
    showToast({
      message: `${countAction('promote')} moved up, ${countAction('archive')} archived`,
    });
    leaveScreen();
    await refreshQueries();
  }

  const header = (
    <>
      <Notice
        icon={GraduationCap}
        message="Past records keep the grade and norms they had. Archived students leave your class lists and stay in History."
      />
      <Field label="Everyone">
        <SegmentedControl
          label="Everyone"
          options={ALL_STUDENTS_OPTIONS}
          value={commonAction}
          onChange={(action) => setChosenActions(new Map(students.map(({ id }) => [id, action])))}
        />
      </Field>
    </>
  );
  const actions = (
    <>
      <TaskStatus task={task} />
      <ActionHint
        text={joinDetails(
          `${countAction('promote')} to move up`,
          `${countAction('keep')} to keep`,
          `${countAction('archive')} to archive`,
        )}
      />
      <Button
        title="Apply Changes"
        isBusy={task.isRunning}
        isDisabled={changedEntries.length === 0}
        onPress={() => task.run(applyChanges)}
      />
    </>
  );
  return (
    <StackScreen header={<StackHeader title={TITLE} />} actions={actions}>
      <ContentList
        header={header}
        data={entries}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item, index }) => (
          <CardCell index={index} count={entries.length}>
            <PromotionRow {...item} onChange={chooseAction} />
          </CardCell>
        )}
      />
    </StackScreen>
  );
}

export function PromotionScreen(): ReactElement {
  const query = useStudents();
  if (!query.data) return <PendingScreen title={TITLE} subject="students" query={query} />;
  const students = query.data.filter(isActive);
  if (students.length > 0) return <PromotionForm students={students} />;
  return (
    <StackScreen header={<StackHeader title={TITLE} />}>
      <ScrollContent>
        <EmptyState
          icon={GraduationCap}
          title="No students to move up"
          message="Come back at the end of the year to move your class up a grade or archive it."
        />
      </ScrollContent>
    </StackScreen>
  );
}
