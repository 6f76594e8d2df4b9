import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

import type { InputProps } from './input-props';

export function TempoField(props: InputProps<string> & { label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      inputMode="numeric"
      placeholder={t('pieces.optional')}
      selectTextOnFocus
    />
  );
}
