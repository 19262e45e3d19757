import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from './services';

/** Has no `maximumDate`, because the picker clamps without reporting it. The form validates. */
export function NativeDateTimePicker({
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
