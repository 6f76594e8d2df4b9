import type { FieldErrorCode } from '@upbow/shared/forms';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type FormField<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  ControllerRenderProps<Values, Name>,
  'value' | 'onChange' | 'ref'
> & { error: string | undefined };

/** Returns the props for one field of a form, with its error translated. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FormField<Values, Name> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as FieldErrorCode | undefined;
  const { value, onChange, ref } = field;
  return { value, onChange, ref, error: errorCode && t(`fieldErrors.${errorCode}`) };
}
