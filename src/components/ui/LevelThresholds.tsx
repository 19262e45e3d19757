import type { ReactElement } from 'react';

import { LEVEL_RANGE_LABELS } from '@/domain/formatting';
import { LEVELS } from '@/domain/types';

import { AppText } from './AppText';
import { LevelBadge } from './LevelBadge';
import { Column, Row } from './Stack';

export function LevelThresholds(): ReactElement {
  return (
    <Column gap="sm">
      {LEVELS.map((level) => (
        <Row key={level} accessible isWrapping isJustified>
          <LevelBadge level={level} />
          <AppText>{LEVEL_RANGE_LABELS[level]}</AppText>
        </Row>
      ))}
    </Column>
  );
}
