import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/servicesContext';
import { LAST_10_RECORD_COUNT, type Repository } from '@/database/repository';
import type { Assessment, AssessmentInput } from '@/domain/types';

type RecordPosition = Pick<AssessmentInput, 'id' | 'studentId' | 'assessedAt'>;

/** Sorts after every real timestamp, because an unsaved record will be the last one created. */
const UNSAVED_CREATED_AT = '9999';

/** Returns the student's 9 records before `record`, newest first. `record` need not be saved. */
async function listPreviousRecords(
  repository: Repository,
  record: RecordPosition,
): Promise<Assessment[]> {
  const { id, studentId, assessedAt } = record;
  const createdAt = (await repository.getAssessment(id))?.createdAt ?? UNSAVED_CREATED_AT;
  const records = await repository.listAssessments(
    { range: 'last10', studentId, olderThan: { id, assessedAt, createdAt } },
    '',
  );
  // The stored version of `record` is among them if an unsaved edit gave it a later date.
  return records.filter((previous) => previous.id !== id).slice(0, LAST_10_RECORD_COUNT - 1);
}

export function usePreviousRecords({
  id,
  studentId,
  assessedAt,
}: RecordPosition): UseQueryResult<Assessment[]> {
  const { repository } = useServices();
  const position = { id, studentId, assessedAt };
  return useQuery({
    queryKey: ['previousRecords', position],
    queryFn: () => listPreviousRecords(repository, position),
  });
}
