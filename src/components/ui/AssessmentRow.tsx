import { memo, type ReactElement } from 'react';

import { formatShortDate } from '@/domain/dates';
import { formatPassageTitle, formatTextLevel, joinDetails } from '@/domain/formatting';
import type { AssessmentWithStudent } from '@/domain/types';

import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { getScoreLabel, ScoreDetail } from './ScoreDetail';

interface AssessmentRowProps {
  assessment: AssessmentWithStudent;
  now: Date;
  isSelected?: boolean;
  onPress(assessmentId: string): void;
}

/** A record in a list that covers several students. */
export const AssessmentRow = memo(function AssessmentRow({
  assessment,
  now,
  isSelected,
  onPress,
}: AssessmentRowProps): ReactElement {
  const { assessedAt, textLevel, passageTitle, studentName } = assessment;
  return (
    <ListRow
      isTruncated
      title={studentName}
      subtitle={joinDetails(formatShortDate(assessedAt, now), formatPassageTitle(passageTitle))}
      leading={<Avatar name={studentName} />}
      detail={<ScoreDetail score={assessment} textLevel={textLevel} />}
      detailLabel={joinDetails(getScoreLabel(assessment), formatTextLevel(textLevel))}
      isSelected={isSelected}
      onPress={() => onPress(assessment.id)}
    />
  );
});
