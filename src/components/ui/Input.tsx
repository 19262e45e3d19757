import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { getFontStyle, TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/context/theme';

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export type NativeInput = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet replaces the native input with its own, through which it tracks the keyboard. */
export const NativeInputContext = createContext<{ component: NativeInput }>({
  component: TextInput,
});

export function Input({
  label,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const nativeInput = use(NativeInputContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <nativeInput.component
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accentText}
      returnKeyType={props.multiline ? 'default' : 'done'}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        getFontStyle('400', props.value ?? ''),
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 220, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error.text },
}));
