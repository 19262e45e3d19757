import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DefinitionList } from '@/components/ui/DefinitionList';
import { formatDate } from '@/domain/dates';
import {
  compareRecords,
  describeChange,
  NEXT_STEP_BY_LEVEL,
  type ScoredRecord,
} from '@/domain/trends';

interface NextStepCardProps {
  record: ScoredRecord;
  previousRecord: ScoredRecord | undefined;
}

export function NextStepCard({ record, previousRecord }: NextStepCardProps): ReactElement {
  const entries = [{ term: 'Next step', description: NEXT_STEP_BY_LEVEL[record.level] }];
  if (previousRecord) {
    entries.push({
      term: `Since ${formatDate(previousRecord.assessedAt)}`,
      description: describeChange(compareRecords(previousRecord, record)),
    });
  }
  return (
    <Card>
      <DefinitionList entries={entries} />
    </Card>
  );
}
