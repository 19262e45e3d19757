import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GradeField } from '@/components/ui/choiceControls';
import { Toggle } from '@/components/ui/Toggle';
import { SPACING } from '@/constants/layout';
import type { RecordFormValues } from '@/domain/recordForm';
import type { AssessmentInput } from '@/domain/types';

import { NormSummary } from './NormSummary';

export function NormCard({
  record,
  hasGradeField,
}: {
  record: AssessmentInput;
  hasGradeField: boolean;
}): ReactElement {
  const isNormEligible = useController<RecordFormValues, 'isNormEligible'>({
    name: 'isNormEligible',
  }).field;
  const studentGrade = useController<RecordFormValues, 'studentGrade'>({
    name: 'studentGrade',
  }).field;
  return (
    <Card style={styles.card}>
      <Toggle
        label="First reading, grade-level passage"
        value={isNormEligible.value}
        onChange={isNormEligible.onChange}
      />
      <NormSummary record={record} />
      {hasGradeField && isNormEligible.value && (
        <GradeField
          label="Grade on that day"
          value={studentGrade.value}
          onChange={studentGrade.onChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.sm } });
