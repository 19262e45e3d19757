import { useServices } from '@/context/servicesContext';
import { getSchoolYearStart } from '@/domain/dates';
import { getDraftStudentId } from '@/domain/draft';
import { formatCount, formatGrade } from '@/domain/formatting';
import type { Student, StudentInput } from '@/domain/types';
import { getDraft, setDraft } from '@/stores/draftStore';
import { cancelUndoToasts } from '@/stores/toastStore';

import { useRefreshQueries } from './queries';
import { useUpdateSettings } from './useUpdateSettings';

export interface StudentActions {
  /** `original` is the stored student, or undefined for a new one. */
  saveStudent(input: StudentInput, original: Student | undefined): Promise<void>;
  confirmAndDeleteStudent(student: Student, onDeleted: () => void): Promise<void>;
}

export function useStudentActions(): StudentActions {
  const { repository, confirm } = useServices();
  const refreshQueries = useRefreshQueries();
  const updateSettings = useUpdateSettings();

  /** Returns the timestamp from which records get the new grade, or undefined to leave them. */
  async function askRegradeSince(input: StudentInput): Promise<string | undefined> {
    const since = getSchoolYearStart(new Date()).toISOString();
    const { recordCount } = await repository.sumAssessments(
      { range: 'allTime', studentId: input.id, since },
      '',
    );
    if (recordCount === 0) return undefined;
    const isConfirmed = await confirm({
      title: 'Was the old grade a mistake?',
      message: `If so, ReadTally can also set this school year's ${formatCount(recordCount, 'assessment')} to ${formatGrade(input.grade)}, which changes their percentiles.`,
      confirmLabel: 'Update Records',
      cancelLabel: 'Leave Records',
      isDestructive: false,
    });
    return isConfirmed ? since : undefined;
  }

  return {
    async saveStudent(input, original) {
      const isGradeChanged = original !== undefined && original.grade !== input.grade;
      await repository.saveStudent(
        input,
        isGradeChanged ? await askRegradeSince(input) : undefined,
      );
      if (!original) updateSettings({ lastUsedGrade: input.grade });
      await refreshQueries();
    },

    async confirmAndDeleteStudent(student, onDeleted) {
      const { recordCount } = await repository.sumAssessments(
        { range: 'allTime', studentId: student.id },
        '',
      );
      const consequence =
        recordCount === 0
          ? 'They have no assessments.'
          : `This also deletes their ${formatCount(recordCount, 'assessment')}.`;
      const isConfirmed = await confirm({
        title: `Delete ${student.name}?`,
        message: `${consequence} You can't undo this.`,
        confirmLabel: 'Delete',
        cancelLabel: 'Cancel',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await repository.deleteStudent(student.id);
      const draft = getDraft();
      if (draft !== null && getDraftStudentId(draft) === student.id) setDraft(null);
      cancelUndoToasts(student.id);
      onDeleted();
      await refreshQueries();
    },
  };
}
