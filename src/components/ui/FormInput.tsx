import type { ReactElement } from 'react';
import { useController, useFormContext, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface FormInputProps<Values extends FieldValues> extends Omit<InputProps, 'ref'> {
  name: FieldPath<Values>;
  hint?: string;
  isNumeric?: boolean;
  /** The field that the keyboard's Next key moves to. Without it, the key is Done. */
  nextName?: FieldPath<Values>;
  /** The fields whose validity depends on this one. */
  dependentNames?: FieldPath<Values>[];
}

/** A text field of the enclosing `FormProvider`. */
export function FormInput<Values extends FieldValues>({
  name,
  hint,
  isNumeric,
  nextName,
  dependentNames,
  ...props
}: FormInputProps<Values>): ReactElement {
  const { setFocus } = useFormContext<Values>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Values>({ name, rules: { deps: dependentNames } });
  // On a number pad, returnKeyType makes React Native add a toolbar with the Next or Done key.
  const nextKeyProps: Partial<InputProps> = nextName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : {};
  const numericProps: Partial<InputProps> = isNumeric
    ? { keyboardType: 'number-pad', selectTextOnFocus: true }
    : {};
  return (
    <Field label={props.label} hint={hint} errorMessage={error?.message}>
      <Input
        {...numericProps}
        {...nextKeyProps}
        {...props}
        ref={ref}
        value={value ?? ''}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}
