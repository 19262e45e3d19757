import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { CountSummaryCard } from '@/components/record/CountSummaryCard';
import { NextStepCard } from '@/components/record/NextStepCard';
import { NormCard } from '@/components/record/NormCard';
import { RecordEditor } from '@/components/record/RecordEditor';
import { ResultsLayout } from '@/components/record/ResultsLayout';
import { ScoreSummary } from '@/components/record/ScoreSummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { getScoreLabel } from '@/components/ui/ScoreDetail';
import { TaskStatus } from '@/components/ui/TaskStatus';
import type { RecordFormValues } from '@/domain/recordForm';
import { addScores } from '@/domain/records';
import { isActive } from '@/domain/studentList';
import type { AssessmentInput } from '@/domain/types';
import { useStudents } from '@/hooks/queries';
import { usePreviousRecords } from '@/hooks/usePreviousRecords';
import type { RecordForm } from '@/hooks/useRecordForm';
import { useTask } from '@/hooks/useTask';

interface ResultsContentProps {
  form: RecordForm;
  record: AssessmentInput;
  saveTitle: string;
  /** Content after the notes. */
  children?: ReactNode;
  onSave(record: AssessmentInput): Promise<void>;
}

/** The Results screen, for both an unsaved and a saved record. */
export function ResultsContent({
  form,
  record,
  saveTitle,
  children,
  onSave,
}: ResultsContentProps): ReactElement {
  const navigation = useNavigation();
  const students = useStudents().data ?? [];
  const previousRecord = usePreviousRecords(record).data?.[0];
  const saveTask = useTask("The assessment couldn't be saved.");
  const [editorMode, setEditorMode] = useState<'closed' | 'details' | 'wordsRead'>('closed');
  const scoredRecord = addScores(record);

  useEffect(() => {
    if (editorMode === 'wordsRead') form.setFocus('wordsRead');
  }, [editorMode, form]);

  function editWordsRead(): void {
    form.setValue('isPartialReading', true, { shouldDirty: true });
    setEditorMode('wordsRead');
  }

  const actions = (
    <>
      <TaskStatus task={saveTask} />
      {form.formState.isSubmitted && !form.formState.isValid && (
        <ErrorText message="Fix the marked field first." />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          title="Share Report"
          icon={Share}
          onPress={() =>
            void form.handleSubmit((validRecord) =>
              navigation.navigate('RecordReport', { record: validRecord }),
            )()
          }
        />
        <Button
          title={saveTitle}
          onPress={() =>
            void form.handleSubmit((validRecord) => saveTask.run(() => onSave(validRecord)))()
          }
        />
      </ButtonRow>
    </>
  );
  const studentName = students.find((student) => student.id === record.studentId)?.name ?? '';

  return (
    <ResultsLayout studentName={studentName} record={record} actions={actions}>
      <FormProvider {...form}>
        <ScoreSummary record={scoredRecord} />
        {editorMode === 'closed' ? (
          <CountSummaryCard
            record={record}
            onEdit={() => setEditorMode('details')}
            onEditWordsRead={editWordsRead}
          />
        ) : (
          <RecordEditor
            students={students.filter(
              (student) =>
                isActive(student) || student.id === form.formState.defaultValues?.studentId,
            )}
            scoreText={getScoreLabel(scoredRecord)}
          />
        )}
        <NormCard record={record} hasGradeField={editorMode === 'closed'} />
        <NextStepCard record={scoredRecord} previousRecord={previousRecord} />
        <FormInput<RecordFormValues>
          multiline
          name="notes"
          label="Notes"
          placeholder="What you noticed about this reading"
        />
        {children}
      </FormProvider>
    </ResultsLayout>
  );
}
