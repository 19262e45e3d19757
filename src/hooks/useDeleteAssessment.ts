import { useCallback } from 'react';

import { useServices } from '@/context/servicesContext';
import { formatPassageTitle } from '@/domain/formatting';
import type { Assessment } from '@/domain/types';
import { getErrorMessage } from '@/domain/userFacingError';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { useRefreshQueries } from './queries';

/** The returned function deletes at once, offers Undo, and resolves to whether it succeeded. */
export function useDeleteAssessment(): (assessment: Assessment) => Promise<boolean> {
  const { repository } = useServices();
  const refreshQueries = useRefreshQueries();

  return useCallback(
    async (assessment) => {
      const undo = { studentId: assessment.studentId, run: () => void undoDeletion() };

      async function undoDeletion(): Promise<void> {
        try {
          await repository.reinsertAssessment(assessment);
          await refreshQueries();
        } catch (error) {
          // The record exists only in this closure now, so Undo is offered again.
          const message = getErrorMessage(error, "The assessment couldn't be brought back.");
          showToast({ message, isError: true, undo });
        }
      }

      try {
        await repository.deleteAssessment(assessment.id);
      } catch (error) {
        showErrorToast(getErrorMessage(error, "The assessment couldn't be deleted."));
        return false;
      }
      showToast({ message: `Deleted “${formatPassageTitle(assessment.passageTitle)}”`, undo });
      void refreshQueries();
      return true;
    },
    [repository, refreshQueries],
  );
}
