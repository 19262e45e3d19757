import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CountFields } from '@/components/record/CountFields';
import { DateField } from '@/components/record/DateField';
import { DurationFields } from '@/components/record/DurationFields';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, CardList } from '@/components/ui/Card';
import { SectionHeader, StackHeader } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { getDraftRecord, type Draft } from '@/domain/draft';
import { formatPassageTitle, formatTextLevel, joinDetails } from '@/domain/formatting';
import { getRecordFormValues } from '@/domain/recordForm';
import type { AssessmentInput } from '@/domain/types';
import { useStudent } from '@/hooks/queries';
import { useDraftStep } from '@/hooks/useDraftStep';
import { DISCARD_ASSESSMENT_CONFIRMATION, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RootScreenProps } from '@/navigation/routes';
import { setDraft, updateDraft } from '@/stores/draftStore';

function ManualEntryForm({
  draft,
  onComplete,
}: {
  draft: Draft;
  onComplete(): void;
}): ReactElement {
  const [original] = useState(() => getDraftRecord(draft, new Date()));
  const studentName = useStudent(original.studentId)?.name ?? '';
  const hasTimeLimit = original.timeLimitMs !== null;
  const values = getRecordFormValues(original);
  // A new one-minute check has to be told how many words were read.
  const { form } = useRecordForm(
    original,
    draft.result === null && hasTimeLimit ? { ...values, isPartialReading: true } : values,
  );
  const { isValid, isDirty } = form.formState;
  useLeaveGuard(isDirty || draft.result !== null, DISCARD_ASSESSMENT_CONFIRMATION, () =>
    setDraft(null),
  );

  function complete(result: AssessmentInput): void {
    Keyboard.dismiss();
    updateDraft((current) => ({ ...current, step: 'results', result }));
    onComplete();
  }

  return (
    <StackScreen
      header={<StackHeader title="Manual Entry" />}
      actions={
        <Button
          title="Save"
          isDisabled={!isValid}
          onPress={() => void form.handleSubmit(complete)()}
        />
      }
    >
      <ScrollContent>
        <FormProvider {...form}>
          <CardList>
            <ListRow
              title={studentName}
              subtitle={joinDetails(
                formatPassageTitle(original.passageTitle),
                formatTextLevel(original.textLevel),
              )}
              leading={<Avatar name={studentName} />}
            />
          </CardList>
          <Card>
            <SectionHeader title="Counts" />
            <CountFields />
          </Card>
          <Card>
            <SectionHeader title="Reading time" caption="Optional" />
            <DurationFields hasTimeLimitField={hasTimeLimit} />
          </Card>
          <Card>
            <DateField />
          </Card>
        </FormProvider>
      </ScrollContent>
    </StackScreen>
  );
}

export function ManualEntryScreen({
  navigation,
}: RootScreenProps<'ManualEntry'>): ReactElement | null {
  const draft = useDraftStep('entry');
  const isFocused = useIsFocused();
  // Results can change the result, so the form starts again from it when focus returns here.
  const [shownResult, setShownResult] = useState(draft?.result);
  if (isFocused && draft?.step === 'entry' && draft.result !== shownResult)
    setShownResult(draft.result);
  return (
    draft && (
      <ManualEntryForm
        key={JSON.stringify(shownResult)}
        draft={draft}
        onComplete={() => navigation.navigate('DraftResults')}
      />
    )
  );
}
