import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SheetScreen } from '@/components/layout';
import { Button } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';

import { FormExit } from './FormExit';
import { FormSubmitContext } from './FormTextField';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  preferredHeight: number;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<void>;
  /** Buttons under the fields. `closeAfterWrite` closes the sheet once their write has succeeded. */
  renderActions?: (closeAfterWrite: (write: Promise<void>) => void) => ReactNode;
  children: ReactNode;
}

/** A sheet with a Save button, which closes on success and asks before it discards changes. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
): ReactNode {
  const { title, preferredHeight, form, onSave, renderActions, children } = props;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const closeAfterWrite = (write: Promise<void>): void =>
    void runWrite(write, () => setIsSaved(true));
  const submitForm = (): void =>
    void form.handleSubmit((output) => closeAfterWrite(onSave(output)))();

  return (
    <SheetScreen
      title={title}
      preferredHeight={preferredHeight}
      hasUnsavedChanges={isDirty}
      footer={<Button icon="check" label={t('actions.save')} onPress={submitForm} />}
    >
      <FormSubmitContext value={submitForm}>{children}</FormSubmitContext>
      {renderActions?.(closeAfterWrite)}
      <FormExit hasUnsavedChanges={isDirty} isSaved={isSaved} />
    </SheetScreen>
  );
}
