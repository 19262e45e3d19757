import { useServices } from '@/context/servicesContext';
import { createDraft } from '@/domain/draft';
import type { SetupFormOutput } from '@/domain/formSchemas';
import { getPassage, isSamePassage } from '@/domain/records';
import type { Passage, Student } from '@/domain/types';
import { useStackReset } from '@/navigation/useStackReset';
import { setDraft } from '@/stores/draftStore';
import type { SetupRequest } from '@/stores/setupStore';

import { useRefreshQueries, useStudents } from './queries';
import { useUpdateSettings } from './useUpdateSettings';

/** Returns the function that creates the draft from the Setup form and opens its first screen. */
export function useStartAssessment(
  { mode, previousRecord }: SetupRequest,
  newStudentId: string,
): (values: SetupFormOutput) => Promise<void> {
  const { openDraft } = useStackReset();
  const { repository, createId } = useServices();
  const students = useStudents().data;
  const refreshQueries = useRefreshQueries();
  const updateSettings = useUpdateSettings();

  async function resolveStudent({
    isNew,
    id,
    name,
    grade,
  }: SetupFormOutput['student']): Promise<Student> {
    if (!isNew) {
      const student = students?.find((candidate) => candidate.id === id);
      if (!student) throw new Error(`Student not found: id=${id}`);
      return student;
    }
    const student = await repository.saveStudent({
      id: newStudentId,
      name,
      grade,
      groupName: null,
      notes: '',
      archivedAt: null,
    });
    updateSettings({ lastUsedGrade: grade });
    await refreshQueries();
    return student;
  }

  /** The switch carries over only for the same passage, the same grade and a first reading. */
  async function isNormEligibilityCarriedOver(
    student: Student,
    passage: Passage,
  ): Promise<boolean> {
    if (!previousRecord?.isNormEligible || previousRecord.studentGrade !== student.grade)
      return false;
    if (!isSamePassage(getPassage(previousRecord), passage)) return false;
    const records = await repository.listAssessments(
      { range: 'allTime', studentId: student.id },
      passage.passageTitle ?? '',
    );
    return !records.some((record) => isSamePassage(getPassage(record), passage));
  }

  return async ({ student: studentValues, ...passage }) => {
    const student = await resolveStudent(studentValues);
    const isNormEligible = await isNormEligibilityCarriedOver(student, passage);
    const draft = createDraft(
      createId(),
      { ...passage, mode, studentId: student.id, isNormEligible },
      student.grade,
    );
    setDraft(draft);
    openDraft(draft);
  };
}
