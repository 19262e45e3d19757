import type { ProgressListener } from '@/domain/progress';
import type { AssessmentWithStudent, RangeFilter } from '@/domain/types';

import { selectAssessmentsInBatches } from './assessmentTable';
import type { Database } from './database';

export function listAssessmentsForExport(
  database: Database,
  range: RangeFilter,
  query: string,
  onProgress: ProgressListener,
): Promise<AssessmentWithStudent[]> {
  return database.runTask((connection) =>
    selectAssessmentsInBatches(connection, { range }, query, onProgress),
  );
}
