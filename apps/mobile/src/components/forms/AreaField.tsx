import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAreasBanner } from '@/components/areas/NoAreasBanner';
import { ChipGroup, Field } from '@/components/ui';
import { useAreaOptions } from '@/hooks/useAreaOptions';
import { usePracticeData } from '@/hooks/usePracticeData';

import type { InputProps } from './input-props';

export function AreaField({ value, onChange, error }: InputProps<string>): ReactNode {
  const { t } = useTranslation();
  const selectedId = usePracticeData((data) => data.areas.byId.get(value)?.id);
  const options = useAreaOptions((archivedArea) => archivedArea.id === selectedId);

  return (
    <Field label={t('session.area')} error={error}>
      {options.length === 0 && <NoAreasBanner />}
      <ChipGroup
        label={t('session.area')}
        options={options}
        value={selectedId}
        onChange={onChange}
      />
    </Field>
  );
}
