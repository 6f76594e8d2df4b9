import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { Field, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  onChange: (text: string) => void;
  /** Shortcuts shown between the label and the input. */
  children?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  style,
  children,
  onChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colours, scheme } = useTheme();
  const styles = useFieldStyles();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // A sheet rises above the keyboard only for its own input, which needs native focus APIs.
  const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      {children}
      <Input
        aria-label={label}
        onChangeText={onChange}
        aria-invalid={Boolean(error)}
        // React Native has no `aria-invalid`, so VoiceOver and TalkBack read the error as a hint.
        accessibilityHint={error ?? hint}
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
