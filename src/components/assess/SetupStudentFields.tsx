import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradeField } from '@/components/ui/choiceControls';
import { ErrorText } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { SameNameNotice } from '@/components/ui/SameNameNotice';
import { Column, Row } from '@/components/ui/Stack';
import { StudentPicker } from '@/components/ui/StudentPicker';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { joinDetails } from '@/domain/formatting';
import type { SetupFormValues } from '@/domain/formSchemas';
import { isActive } from '@/domain/studentList';
import type { Student } from '@/domain/types';

interface SetupStudentFieldsProps {
  students: Student[];
  /** The students who have read the chosen passage today. */
  completedIds: ReadonlySet<string>;
  /** True to list the students in `completedIds` last. */
  isNextStudent: boolean;
}

export function SetupStudentFields({
  students,
  completedIds,
  isNextStudent,
}: SetupStudentFieldsProps): ReactElement {
  const { setValue } = useFormContext<SetupFormValues>();
  const [isNew, name] = useWatch<SetupFormValues, ['student.isNew', 'student.name']>({
    name: ['student.isNew', 'student.name'],
  });
  const studentId = useController<SetupFormValues, 'student.id'>({ name: 'student.id' });
  const grade = useController<SetupFormValues, 'student.grade'>({ name: 'student.grade' }).field;
  const activeStudents = students.filter(isActive);
  const pendingStudents = activeStudents.filter((student) => !completedIds.has(student.id));
  const completedStudents = activeStudents.filter((student) => completedIds.has(student.id));
  const selectedStudent = activeStudents.find((student) => student.id === studentId.field.value);
  const studentError = studentId.fieldState.error?.message;

  return (
    <Column gap="sm">
      <Row isJustified style={styles.heading}>
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.label}>
          {isNew ? 'New student' : `Student${selectedStudent ? `: ${selectedStudent.name}` : ''}`}
        </AppText>
        {activeStudents.length > 0 && (
          <TextButton
            title={isNew ? 'Choose from list' : 'New student'}
            icon={isNew ? undefined : Plus}
            onPress={() => setValue('student.isNew', !isNew)}
          />
        )}
      </Row>
      {isNew ? (
        <Column gap="md">
          <FormInput<SetupFormValues>
            name="student.name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            nextName="passageTitle"
          />
          <SameNameNotice name={name} students={students} />
          <GradeField label="Grade" value={grade.value} onChange={grade.onChange} />
        </Column>
      ) : (
        <>
          <StudentPicker
            students={isNextStudent ? [...pendingStudents, ...completedStudents] : activeStudents}
            selectedId={studentId.field.value}
            completedIds={completedIds}
            onSelect={(student) => studentId.field.onChange(student.id)}
          />
          {isNextStudent && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {joinDetails(
                `${completedStudents.length} of ${activeStudents.length} read it today`,
                completedStudents.map(({ name }) => name).join(', '),
              )}
            </AppText>
          )}
          {studentError !== undefined && <ErrorText message={studentError} />}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 44, marginBottom: -SPACING.sm },
  label: { flexShrink: 1 },
});
