import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { useServices } from '@/context/servicesContext';
import type { RecordFormValues } from '@/domain/recordForm';

const LABEL = 'Date and time';

export function DateField(): ReactElement {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController<RecordFormValues, 'assessedAt'>({
    name: 'assessedAt',
  });
  return (
    <Field label={LABEL} errorMessage={fieldState.error?.message}>
      <Row>
        <DateTimePicker
          label={LABEL}
          value={new Date(field.value)}
          // The picker shows no seconds, and kept seconds could put the current minute in the future.
          onChange={(date) => field.onChange(startOfMinute(date).toISOString())}
        />
      </Row>
    </Field>
  );
}
