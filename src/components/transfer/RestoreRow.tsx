import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { formatCount, formatGrade, formatGradeAndGroup, joinDetails } from '@/domain/formatting';
import type { RestoreItem } from '@/domain/restorePlan';
import type { Student } from '@/domain/types';

function describeCandidate(candidate: Student): string {
  return `${candidate.name} (${formatGradeAndGroup(candidate)})`;
}

interface RestoreRowProps {
  item: RestoreItem;
  isSelected: boolean;
  /** Null while the same-child question has no answer. */
  targetId: string | null;
  onSelectedChange(isSelected: boolean): void;
  onTargetChange(targetId: string): void;
}

export function RestoreRow({
  item,
  isSelected,
  targetId,
  onSelectedChange,
  onTargetChange,
}: RestoreRowProps): ReactElement {
  const { student, studentChange, addedAssessments, updatedAssessments, matchCandidates } = item;
  const changes = joinDetails(
    formatGrade(student.grade),
    studentChange === 'add' && targetId === student.id && 'new student',
    studentChange === 'update' && 'newer details',
    addedAssessments.length > 0 && `${formatCount(addedAssessments.length, 'record')} to add`,
    updatedAssessments.length > 0 &&
      `${formatCount(updatedAssessments.length, 'record')} to update`,
  );
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="xs">
        <Checkbox
          label={`Restore ${student.name}`}
          isChecked={isSelected}
          onChange={onSelectedChange}
        />
        <Column accessible isFlexible>
          <AppText variant="bodyStrong">{student.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {changes}
          </AppText>
        </Column>
      </Row>
      {isSelected && matchCandidates.length > 0 && (
        <Column gap="sm" style={styles.question}>
          <AppText variant="label" color={targetId === null ? 'instructional' : 'textSecondary'}>
            {`Also on this device: ${matchCandidates.map(describeCandidate).join(' and ')}`}
          </AppText>
          <Row isWrapping>
            {matchCandidates.map((candidate) => (
              <Chip
                key={candidate.id}
                title="Same child"
                detail={matchCandidates.length > 1 ? describeCandidate(candidate) : undefined}
                label={`Same child as ${describeCandidate(candidate)}`}
                isSelected={targetId === candidate.id}
                onPress={() => onTargetChange(candidate.id)}
              />
            ))}
            <Chip
              title="Different child"
              label={`${student.name} is a different child`}
              isSelected={targetId === student.id}
              onPress={() => onTargetChange(student.id)}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  question: { paddingLeft: MIN_TARGET_SIZE + SPACING.xs },
});
