import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { GradeField } from '@/components/ui/choiceControls';
import { FormInput } from '@/components/ui/FormInput';
import { SameNameNotice } from '@/components/ui/SameNameNotice';
import type { StudentFormValues } from '@/domain/formSchemas';
import { listGroupNames } from '@/domain/studentList';
import type { Student } from '@/domain/types';

export function StudentFields({
  otherStudents,
  isNew,
}: {
  otherStudents: Student[];
  isNew: boolean;
}): ReactElement {
  const name = useWatch<StudentFormValues, 'name'>({ name: 'name' });
  const grade = useController<StudentFormValues, 'grade'>({ name: 'grade' }).field;
  const groupName = useController<StudentFormValues, 'groupName'>({ name: 'groupName' }).field;
  const groupNames = listGroupNames(otherStudents);
  return (
    <Card>
      <FormInput<StudentFormValues>
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
        nextName="groupName"
      />
      <SameNameNotice name={name} students={otherStudents} />
      <GradeField label="Grade" value={grade.value} onChange={grade.onChange} />
      <FormInput<StudentFormValues>
        name="groupName"
        label="Group (optional)"
        placeholder="Class or reading group"
        autoCapitalize="words"
        nextName="notes"
      />
      {groupNames.length > 0 && (
        <ChipRow>
          {groupNames.map((option) => (
            <Chip
              key={option}
              title={option}
              icon={Users}
              isSelected={option === groupName.value}
              onPress={() => groupName.onChange(option === groupName.value ? '' : option)}
            />
          ))}
        </ChipRow>
      )}
      <FormInput<StudentFormValues> multiline name="notes" label="Notes (optional)" />
    </Card>
  );
}
