import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';
import type { InputProps } from './input-props';

export function TempoField(props: InputProps<string> & { label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      inputMode="numeric"
      placeholder={t('pieces.optional')}
      selectTextOnFocus
    />
  );
}
