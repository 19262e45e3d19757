import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { formatShortDate } from '@/domain/dates';
import { formatLevelAtText, joinDetails, NOT_ASSESSED_TEXT } from '@/domain/formatting';
import type { StudentSummary } from '@/domain/types';

interface OverdueRowProps {
  student: StudentSummary;
  now: Date;
  onAssess(): void;
}

export function OverdueRow({ student, now, onAssess }: OverdueRowProps): ReactElement {
  const latest = student.latestAssessment;
  return (
    <ListRow
      title={student.name}
      subtitle={
        latest
          ? joinDetails(
              formatLevelAtText(latest.level, latest.textLevel),
              formatShortDate(latest.assessedAt, now),
            )
          : NOT_ASSESSED_TEXT
      }
      leading={<Avatar name={student.name} />}
      detail={
        <Button
          isCompact
          variant="secondary"
          title="Assess"
          label={`Assess ${student.name}`}
          onPress={onAssess}
        />
      }
    />
  );
}
