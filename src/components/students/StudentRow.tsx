import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { getScoreLabel, ScoreDetail } from '@/components/ui/ScoreDetail';
import { formatGrade, formatTextLevel, joinDetails, NOT_ASSESSED_TEXT } from '@/domain/formatting';
import type { StudentSummary } from '@/domain/types';

interface StudentRowProps {
  student: StudentSummary;
  isSelected: boolean;
  onPress(studentId: string): void;
}

export const StudentRow = memo(function StudentRow({
  student,
  isSelected,
  onPress,
}: StudentRowProps): ReactElement {
  const latest = student.latestAssessment;
  return (
    <ListRow
      isTruncated
      title={student.name}
      subtitle={joinDetails(
        formatGrade(student.grade),
        latest && formatTextLevel(latest.textLevel),
      )}
      leading={<Avatar name={student.name} />}
      detail={
        latest ? (
          <ScoreDetail score={latest} />
        ) : (
          <AppText variant="caption" color="textMuted">
            {NOT_ASSESSED_TEXT}
          </AppText>
        )
      }
      detailLabel={latest ? getScoreLabel(latest) : NOT_ASSESSED_TEXT}
      isSelected={isSelected}
      onPress={() => onPress(student.id)}
    />
  );
});
