import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormInput } from '@/components/ui/FormInput';
import { Toggle } from '@/components/ui/Toggle';
import type { RecordFormValues } from '@/domain/recordForm';

export function CountFields(): ReactElement {
  const { setValue, trigger } = useFormContext<RecordFormValues>();
  const [isPartialReading, durationFormat] = useWatch<
    RecordFormValues,
    ['isPartialReading', 'duration.format']
  >({
    name: ['isPartialReading', 'duration.format'],
  });

  function setIsPartialReading(value: boolean): void {
    setValue('isPartialReading', value, { shouldDirty: true });
    if (!value) void trigger(['wordsRead', 'errors']);
  }

  return (
    <>
      <FormInput<RecordFormValues>
        isNumeric
        name="wordCount"
        label="Total words"
        nextName={isPartialReading ? 'wordsRead' : 'errors'}
        dependentNames={['wordsRead', 'errors']}
      />
      <Toggle
        label="Stopped before the end"
        value={isPartialReading}
        onChange={setIsPartialReading}
      />
      {isPartialReading && (
        <FormInput<RecordFormValues>
          isNumeric
          name="wordsRead"
          label="Words read"
          hint="Count up to the last word read. Scores use this number."
          nextName="errors"
          dependentNames={['errors']}
        />
      )}
      <FormInput<RecordFormValues>
        isNumeric
        name="errors"
        label="Errors"
        nextName="selfCorrections"
      />
      <FormInput<RecordFormValues>
        isNumeric
        name="selfCorrections"
        label="Self-corrections"
        nextName={durationFormat === 'minutesSeconds' ? 'duration.minutes' : 'duration.seconds'}
      />
    </>
  );
}
