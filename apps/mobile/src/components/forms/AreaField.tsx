import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAreasBanner } from '@/components/areas/NoAreasBanner';
import { ChipGroup, Field } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useFormatters } from '@/providers';

import type { InputProps } from './input-props';

export function AreaField({ value, onChange, error }: InputProps<string>): ReactNode {
  const { t } = useTranslation();
  const { formatAreaName } = useFormatters();
  const areas = usePracticeData((data) => data.areas);
  const selectedArea = areas.byId.get(value);
  // An archived area stays visible for as long as it is the current value.
  const choices = selectedArea?.archived ? [...areas.active, selectedArea] : areas.active;

  return (
    <Field label={t('session.area')} error={error}>
      {choices.length === 0 && <NoAreasBanner />}
      <ChipGroup
        label={t('session.area')}
        options={choices.map((area) => ({
          value: area.id,
          label: formatAreaName(area),
          colour: area.colour,
        }))}
        value={selectedArea?.id}
        onChange={onChange}
      />
    </Field>
  );
}
