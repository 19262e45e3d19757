import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/servicesContext';
import { listDatesPendingBackup, listRecentPassages } from '@/database/classQueries';
import type { AssessmentFilter, Repository } from '@/database/repository';
import { yieldToEventLoop } from '@/domain/progress';
import type { AssessmentWithStudent, Passage, StudentSummary } from '@/domain/types';
import { useSettingsStore } from '@/stores/settingsStore';

export function getStudentsQuery(repository: Repository): UseQueryOptions<StudentSummary[]> {
  return { queryKey: ['students'], queryFn: () => repository.listStudents() };
}

export function useStudents(): UseQueryResult<StudentSummary[]> {
  return useQuery(getStudentsQuery(useServices().repository));
}

/** Returns undefined while the students load, and for an id that is not stored. */
export function useStudent(studentId: string | undefined): StudentSummary | undefined {
  return useStudents().data?.find((student) => student.id === studentId);
}

/** Keeps the previous records while those of a changed `filter` load. */
export function useAssessments(filter: AssessmentFilter): UseQueryResult<AssessmentWithStudent[]> {
  const { repository } = useServices();
  return useQuery({
    queryKey: ['assessments', filter],
    queryFn: () => repository.listAssessments(filter, ''),
    placeholderData: keepPreviousData,
  });
}

export function useAssessment(assessmentId: string): UseQueryResult<AssessmentWithStudent | null> {
  const { repository } = useServices();
  return useQuery({
    queryKey: ['assessment', assessmentId],
    queryFn: () => repository.getAssessment(assessmentId),
  });
}

export function useRecentPassages(): UseQueryResult<Passage[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['recentPassages'], queryFn: () => listRecentPassages(database) });
}

export function useDatesPendingBackup(): UseQueryResult<string[]> {
  const { database } = useServices();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  return useQuery({
    queryKey: ['datesPendingBackup', lastBackupAt],
    queryFn: () => listDatesPendingBackup(database, lastBackupAt),
  });
}

/** Returns the function to call after a write. It resolves when the visible queries are current. */
export function useRefreshQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // An inactive query would show its outdated result for a moment when its screen opens again.
    queryClient.removeQueries({ type: 'inactive' });
    // A screen that opens after the write queues its read before those of the hidden tabs.
    await yieldToEventLoop();
    await queryClient.invalidateQueries();
  }, [queryClient]);
}
