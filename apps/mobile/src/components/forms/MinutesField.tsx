import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, TextField } from '@/components/ui';

import type { InputProps } from './input-props';

interface MinutesFieldProps extends InputProps<string> {
  label: string;
  hint?: string;
  /** Values offered as chips, to save typing. */
  presets?: readonly number[];
}

export function MinutesField({
  label,
  hint,
  presets,
  value,
  onChange,
  error,
}: MinutesFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      hint={hint}
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      onChange={onChange}
      error={error}
    >
      {presets && (
        <ChipGroup
          label={t('session.presets')}
          options={presets.map((minutes) => ({
            value: String(minutes),
            label: String(minutes),
            accessibilityLabel: t('units.minutes', { minutes }),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </TextField>
  );
}
