import type { ReactElement } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { useStudent, useStudents } from '@/hooks/queries';
import type { RootScreenProps } from '@/navigation/routes';

import { StudentDetailContent } from './StudentDetailContent';

export function StudentDetailScreen({ route }: RootScreenProps<'StudentDetail'>): ReactElement {
  const students = useStudents();
  const student = useStudent(route.params.studentId);
  if (!student) return <PendingScreen title="Student" subject="this student" query={students} />;
  return (
    <StudentDetailContent
      student={student}
      savedRecord={route.params.savedRecord}
      isEmbedded={false}
    />
  );
}
