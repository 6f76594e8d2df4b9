import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Shortcuts shown between the label and the input. */
  children?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  style,
  children,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colours, scheme } = useTheme();
  const styles = useFieldStyles();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      {children}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.secondaryText}
        keyboardAppearance={scheme}
        {...inputProps}
        style={[
          styles.box,
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}
