import { valibotResolver } from '@hookform/resolvers/valibot';
import { startOfDay } from 'date-fns/startOfDay';
import { useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { SetupPassageFields } from '@/components/assess/SetupPassageFields';
import { SetupStudentFields } from '@/components/assess/SetupStudentFields';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetHandle } from '@/components/ui/Sheet';
import { PendingState } from '@/components/ui/StatusViews';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import { MODE_LABELS } from '@/domain/formatting';
import {
  getPassageFormValues,
  passageFormSchema,
  setupFormSchema,
  type SetupFormOutput,
} from '@/domain/formSchemas';
import { getPassage, isSamePassage } from '@/domain/records';
import { isActive } from '@/domain/studentList';
import { useAssessments, useRecentPassages, useStudents } from '@/hooks/queries';
import { DISCARD_CHANGES_CONFIRMATION } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useStartAssessment } from '@/hooks/useStartAssessment';
import { useTask } from '@/hooks/useTask';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSetupStore, type SetupRequest } from '@/stores/setupStore';

export function SetupSheet({ request }: { request: SetupRequest }): ReactElement {
  const { confirm, createId } = useServices();
  const [newStudentId] = useState(createId);
  const sheetRef = useRef<SheetHandle>(null);
  const hasStartedRef = useRef(false);
  const now = useNow();
  const students = useStudents();
  const recentPassages = useRecentPassages().data ?? [];
  const recordsOfToday =
    useAssessments({ range: 'allTime', since: startOfDay(now).toISOString() }).data ?? [];
  const lastUsedGrade = useSettingsStore((settings) => settings.lastUsedGrade);
  const startAssessment = useStartAssessment(request, newStudentId);
  const startTask = useTask("The assessment couldn't be started.");

  const form = useForm({
    resolver: valibotResolver(setupFormSchema),
    defaultValues: {
      ...getPassageFormValues(request.previousRecord ? getPassage(request.previousRecord) : null),
      student: {
        isNew: students.data?.some(isActive) === false,
        id: request.studentId ?? '',
        name: '',
        grade: lastUsedGrade,
      },
    },
  });
  const values = useWatch({ control: form.control });
  const { dirtyFields } = form.formState;
  const hasTypedText = Boolean(
    values.student?.name ||
    dirtyFields.passageTitle ||
    dirtyFields.textLevel ||
    dirtyFields.wordCount,
  );

  const parsedPassage = v.safeParse(passageFormSchema, values);
  const passage = parsedPassage.success ? parsedPassage.output : null;
  const completedIds = new Set(
    recordsOfToday
      .filter((record) => passage !== null && isSamePassage(getPassage(record), passage))
      .map((record) => record.studentId),
  );

  function closeSheet(): void {
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }

  async function requestClose(): Promise<void> {
    if (!hasTypedText || hasStartedRef.current || (await confirm(DISCARD_CHANGES_CONFIRMATION)))
      closeSheet();
  }

  function submit(output: SetupFormOutput): void {
    startTask.run(async () => {
      // Continue stays on screen while the sheet closes.
      if (!hasStartedRef.current) await startAssessment(output);
      hasStartedRef.current = true;
      closeSheet();
    });
  }

  return (
    <FormProvider {...form}>
      <Sheet
        sheetRef={sheetRef}
        title={MODE_LABELS[request.mode]}
        isLocked={hasTypedText}
        onRequestClose={() => void requestClose()}
        onClosed={() => useSetupStore.setState({ request: null })}
        footer={
          <>
            <TaskStatus task={startTask} />
            <Button
              title="Continue"
              isDisabled={!students.data}
              onPress={() => void form.handleSubmit(submit)()}
            />
          </>
        }
      >
        {students.data ? (
          <>
            <SetupStudentFields
              // A student who was just added must not appear as a namesake while the sheet closes.
              students={students.data.filter(({ id }) => id !== newStudentId)}
              completedIds={completedIds}
              isNextStudent={request.previousRecord !== undefined}
            />
            <SetupPassageFields recentPassages={recentPassages} passage={passage} />
          </>
        ) : (
          <PendingState subject="students" query={students} />
        )}
      </Sheet>
    </FormProvider>
  );
}
