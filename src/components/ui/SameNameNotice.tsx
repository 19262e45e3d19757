import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { formatGradeAndGroup, joinDetails } from '@/domain/formatting';
import { findStudentsByName, isActive } from '@/domain/studentList';
import type { Student } from '@/domain/types';

import { Notice } from './Notice';

export function SameNameNotice({
  name,
  students,
}: {
  name: string;
  students: Student[];
}): ReactElement | null {
  const [namesake] = findStudentsByName(students, name);
  if (!namesake) return null;
  const details = joinDetails(formatGradeAndGroup(namesake), !isActive(namesake) && 'archived');
  return (
    <Notice
      icon={Info}
      tone="warning"
      message={`You already have a student with this name (${details}). Go on if this is a different child.`}
    />
  );
}
