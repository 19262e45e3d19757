import type { ReactElement } from 'react';

import { formatGrade, RANGE_FILTER_LABELS } from '@/domain/formatting';
import { ONE_MINUTE_MS } from '@/domain/limits';
import { GRADES, RANGE_FILTERS, type Grade, type RangeFilter } from '@/domain/types';

import { Field } from './Field';
import { createSegmentOptions, SegmentedControl } from './SegmentedControl';

interface ChoiceProps<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

const GRADE_OPTIONS = GRADES.map((grade) => ({
  value: grade,
  title: grade,
  label: formatGrade(grade),
}));

export function GradeField({
  label,
  hint,
  ...props
}: ChoiceProps<Grade> & { label: string; hint?: string }): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl label={label} options={GRADE_OPTIONS} {...props} />
    </Field>
  );
}

const RANGE_OPTIONS = createSegmentOptions(RANGE_FILTERS, RANGE_FILTER_LABELS);

export function RangeFilterControl(props: ChoiceProps<RangeFilter>): ReactElement {
  return <SegmentedControl label="Range" options={RANGE_OPTIONS} {...props} />;
}

const TIME_LIMIT_OPTIONS = [
  { value: null, title: 'Whole passage' },
  { value: ONE_MINUTE_MS, title: 'One minute' },
];

export function TimeLimitControl(props: ChoiceProps<number | null>): ReactElement {
  return <SegmentedControl label="Kind of reading" options={TIME_LIMIT_OPTIONS} {...props} />;
}
