import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { SectionHeader } from '@/components/ui/Headers';
import { StudentPicker } from '@/components/ui/StudentPicker';
import { GradeField } from '@/components/ui/choiceControls';
import type { RecordFormValues } from '@/domain/recordForm';
import type { Student } from '@/domain/types';

import { CountFields } from './CountFields';
import { DateField } from './DateField';
import { DurationFields } from './DurationFields';

interface RecordEditorProps {
  students: Student[];
  /** The current score, because the score card is out of view while the fields are edited. */
  scoreText: string;
}

/** The fields for correcting a record, except its notes and norm switch. */
export function RecordEditor({ students, scoreText }: RecordEditorProps): ReactElement {
  const studentId = useController<RecordFormValues, 'studentId'>({ name: 'studentId' }).field;
  const studentGrade = useController<RecordFormValues, 'studentGrade'>({
    name: 'studentGrade',
  }).field;

  function selectStudent(student: Student): void {
    if (student.id === studentId.value) return;
    studentId.onChange(student.id);
    studentGrade.onChange(student.grade);
  }

  return (
    <>
      <Card>
        <SectionHeader title="Counts" caption={scoreText} />
        <CountFields />
      </Card>
      <Card>
        <SectionHeader title="Reading time" caption="Optional" />
        <DurationFields hasTimeLimitField />
      </Card>
      <Card>
        <SectionHeader title="Details" />
        <FormInput<RecordFormValues>
          name="passageTitle"
          label="Passage title"
          autoCapitalize="words"
          nextName="textLevel"
        />
        <FormInput<RecordFormValues>
          name="textLevel"
          label="Text level"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField />
        <Field label="Student">
          <StudentPicker
            students={students}
            selectedId={studentId.value}
            onSelect={selectStudent}
          />
        </Field>
        <GradeField
          label="Grade on that day"
          value={studentGrade.value}
          onChange={studentGrade.onChange}
        />
      </Card>
    </>
  );
}
