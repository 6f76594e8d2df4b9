import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';

import { FormTextField } from './FormTextField';
import type { InputProps } from './input-props';

interface MinutesFieldProps extends InputProps<string> {
  label: string;
  hint?: string;
  /** Values offered as chips, to save typing. */
  presets?: readonly number[];
}

export function MinutesField({ presets, ...props }: MinutesFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField {...props} inputMode="numeric" selectTextOnFocus>
      {presets && (
        <ChipGroup
          label={t('session.presets')}
          options={presets.map((minutes) => ({
            value: String(minutes),
            label: String(minutes),
            accessibilityLabel: t('units.minutes', { minutes }),
          }))}
          value={props.value}
          onChange={props.onChange}
        />
      )}
    </FormTextField>
  );
}
