import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { createRecordFormSchema, type RecordFormValues } from '@/domain/recordForm';
import type { AssessmentInput } from '@/domain/types';

export type RecordForm = UseFormReturn<RecordFormValues, unknown, AssessmentInput>;

/** Returns the form, and the record as it was when the form's values were last valid. */
export function useRecordForm(
  original: AssessmentInput,
  defaultValues: RecordFormValues,
  onRecordChange?: (record: AssessmentInput) => void,
): { form: RecordForm; record: AssessmentInput } {
  const schema = useMemo(() => createRecordFormSchema(original), [original]);
  const form = useForm({ defaultValues, resolver: valibotResolver(schema), mode: 'all' });
  const [record, setRecord] = useState(original);

  const handleValues = useEffectEvent((values: RecordFormValues) => {
    const result = v.safeParse(schema, values);
    if (!result.success) return;
    setRecord(result.output);
    onRecordChange?.(result.output);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValues(values),
      }),
    [form],
  );

  return { form, record };
}
