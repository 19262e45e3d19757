import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DefinitionList } from '@/components/ui/DefinitionList';
import { SectionHeader } from '@/components/ui/Headers';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/domain/formatting';
import type { SkippedRow } from '@/domain/rosterImport';

const INITIAL_ROW_COUNT = 3;
const ADDITIONAL_ROW_COUNT = 50;
const MAX_TEXT_LENGTH = 80;

export function SkippedRowsCard({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  const entries = rows.slice(0, visibleCount).map(({ rowNumber, text, reason }) => ({
    term: `Row ${rowNumber}: ${text.slice(0, MAX_TEXT_LENGTH)}`,
    description: reason,
  }));
  return (
    <Card>
      <SectionHeader title={`${formatCount(rows.length, 'row')} left out`}>
        {visibleCount < rows.length && (
          <TextButton
            title="Show more"
            onPress={() => setVisibleCount(visibleCount + ADDITIONAL_ROW_COUNT)}
          />
        )}
      </SectionHeader>
      <DefinitionList entries={entries} />
    </Card>
  );
}
