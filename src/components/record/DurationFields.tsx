import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { TimeLimitControl } from '@/components/ui/choiceControls';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Field } from '@/components/ui/Field';
import { FormInput } from '@/components/ui/FormInput';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { convertDurationInput, type DurationFormat } from '@/domain/durationInput';
import type { RecordFormValues } from '@/domain/recordForm';

const FORMAT_OPTIONS: SegmentOption<DurationFormat>[] = [
  { value: 'minutesSeconds', title: 'Minutes + seconds' },
  { value: 'secondsOnly', title: 'Seconds only' },
];

export function DurationFields({
  hasTimeLimitField,
}: {
  hasTimeLimitField: boolean;
}): ReactElement {
  const { getValues, setValue, trigger } = useFormContext<RecordFormValues>();
  const format = useWatch<RecordFormValues, 'duration.format'>({ name: 'duration.format' });
  const timeLimit = useController<RecordFormValues, 'timeLimitMs'>({ name: 'timeLimitMs' });

  function changeFormat(nextFormat: DurationFormat): void {
    setValue('duration', convertDurationInput(getValues('duration'), nextFormat), {
      shouldDirty: true,
    });
    void trigger(['duration', 'timeLimitMs']);
  }

  return (
    <>
      <SegmentedControl
        label="Time format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={changeFormat}
      />
      <EqualColumns>
        {format === 'minutesSeconds' && (
          <FormInput<RecordFormValues>
            isNumeric
            name="duration.minutes"
            label="Minutes"
            nextName="duration.seconds"
            dependentNames={['duration.seconds', 'timeLimitMs']}
          />
        )}
        <FormInput<RecordFormValues>
          isNumeric
          name="duration.seconds"
          label="Seconds"
          dependentNames={['timeLimitMs']}
        />
      </EqualColumns>
      {hasTimeLimitField && (
        <Field label="Kind of reading" errorMessage={timeLimit.fieldState.error?.message}>
          <TimeLimitControl value={timeLimit.field.value} onChange={timeLimit.field.onChange} />
        </Field>
      )}
    </>
  );
}
