import { valibotResolver } from '@hookform/resolvers/valibot';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { StudentFields } from '@/components/students/StudentFields';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Headers';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import { studentFormSchema } from '@/domain/formSchemas';
import { isActive } from '@/domain/studentList';
import { useStudents } from '@/hooks/queries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStudentActions } from '@/hooks/useStudentActions';
import { useTask } from '@/hooks/useTask';
import type { RootScreenProps } from '@/navigation/routes';
import { useStackReset } from '@/navigation/useStackReset';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

export function StudentFormScreen({ route }: RootScreenProps<'StudentForm'>): ReactElement {
  const { returnToTabs } = useStackReset();
  const { createId } = useServices();
  const students = useStudents().data ?? [];
  const lastUsedGrade = useSettingsStore((settings) => settings.lastUsedGrade);
  const [original] = useState(() =>
    students.find((student) => student.id === route.params.studentId),
  );
  const [id] = useState(() => original?.id ?? createId());
  const { saveStudent, confirmAndDeleteStudent } = useStudentActions();
  const task = useTask("The change couldn't be saved.");

  const form = useForm({
    resolver: valibotResolver(studentFormSchema),
    defaultValues: {
      name: original?.name ?? '',
      grade: original?.grade ?? lastUsedGrade,
      groupName: original?.groupName ?? '',
      notes: original?.notes ?? '',
    },
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  function submit(archivedAt: string | null, toastMessage?: string): void {
    void form.handleSubmit((values) =>
      task.run(async () => {
        await saveStudent({ ...values, id, archivedAt }, original);
        if (toastMessage !== undefined) showToast({ message: toastMessage });
        leaveScreen();
      }),
    )();
  }

  const actions = (
    <>
      <TaskStatus task={task} />
      <Button
        title="Save"
        label="Save student"
        onPress={() => submit(original?.archivedAt ?? null)}
      />
    </>
  );

  return (
    <StackScreen
      header={<StackHeader title={original ? 'Edit Student' : 'Add Student'} />}
      actions={actions}
    >
      <ScrollContent>
        <FormProvider {...form}>
          <StudentFields
            otherStudents={students.filter((student) => student.id !== id)}
            isNew={!original}
          />
        </FormProvider>
        {original && (
          <CardList>
            {isActive(original) ? (
              <ActionRow
                title="Archive student"
                subtitle="Their records stay in History."
                icon={Archive}
                onPress={() =>
                  submit(
                    new Date().toISOString(),
                    'Archived. Find them under Archived in Students.',
                  )
                }
              />
            ) : (
              <ActionRow
                title="Unarchive student"
                subtitle="Returns to your class."
                icon={ArchiveRestore}
                onPress={() => submit(null, 'Back in your class')}
              />
            )}
            <ActionRow
              isDestructive
              title="Delete student"
              icon={Trash2}
              onPress={() => task.run(() => confirmAndDeleteStudent(original, returnToTabs))}
            />
          </CardList>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
