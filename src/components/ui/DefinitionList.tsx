import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

export interface Definition {
  term: string;
  description: string;
}

export function DefinitionList({ entries }: { entries: readonly Definition[] }): ReactElement {
  return (
    <Column gap="sm">
      {entries.map(({ term, description }) => (
        <Column key={term} accessible>
          <AppText variant="chip" weight="600">
            {term}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </Column>
      ))}
    </Column>
  );
}
