import { createContext, type ReactNode, use } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui';

import type { InputProps } from './input-props';

/** Provides the function that submits the surrounding form. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);

/** In a browser, Enter submits the form. On a phone, the return key only closes the keyboard. */
export function FormTextField(props: TextFieldProps & InputProps<string>): ReactNode {
  const submitForm = use(FormSubmitContext);
  const enterKeyProps = Platform.select({
    web: { onSubmitEditing: submitForm, blurOnSubmit: false },
  });

  return <TextField {...enterKeyProps} {...props} />;
}
