import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createSegmentOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { formatGrade } from '@/domain/formatting';
import { getNextGrade, PROMOTION_ACTIONS, type PromotionAction } from '@/domain/promotion';
import type { Student } from '@/domain/types';

export const PROMOTION_OPTIONS = createSegmentOptions(PROMOTION_ACTIONS, {
  promote: 'Move up',
  keep: 'Keep',
  archive: 'Archive',
});

interface PromotionRowProps {
  student: Student;
  action: PromotionAction;
  onChange(studentId: string, action: PromotionAction): void;
}

export const PromotionRow = memo(function PromotionRow({
  student,
  action,
  onChange,
}: PromotionRowProps): ReactElement {
  const grade = formatGrade(student.grade);
  const outcomes: Record<PromotionAction, string> = {
    promote: `${grade} to ${formatGrade(getNextGrade(student.grade))}`,
    keep: `Stays in ${grade}`,
    archive: `${grade}, will be archived`,
  };
  return (
    <Column gap="sm" style={styles.row}>
      <Row isWrapping isJustified style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.name}>
          {student.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {outcomes[action]}
        </AppText>
      </Row>
      <SegmentedControl
        label={student.name}
        options={PROMOTION_OPTIONS.map((option) => ({
          ...option,
          label: `${option.title}: ${student.name}`,
        }))}
        value={action}
        onChange={(value) => onChange(student.id, value)}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { rowGap: 0 },
  name: { flexShrink: 1 },
});
