import { zodResolver } from '@hookform/resolvers/zod';
import { referencePitchFormSchema } from '@upbow/shared/forms';
import { updateSettings } from '@upbow/shared/repository';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormField } from '@/components/forms/useFormField';
import { ChipGroup } from '@/components/ui';
import { useFormatters, useSetting, useStores } from '@/providers';

const COMMON_PITCHES = [440, 441, 442, 443];

export function ReferencePitchSheet(): ReactNode {
  const { t } = useTranslation();
  const { language, formatHertz } = useFormatters();
  const { repository } = useStores();
  const form = useForm({
    defaultValues: { referenceA4: useSetting('referenceA4').toLocaleString(language) },
    resolver: zodResolver(referencePitchFormSchema),
  });
  const pitch = useFormField(form.control, 'referenceA4');

  return (
    <FormSheet
      title={t('settings.referencePitch')}
      preferredHeight={360}
      form={form}
      onSave={(changes) => updateSettings(repository, changes)}
    >
      <FormTextField
        {...pitch}
        label={t('settings.referencePitchField')}
        hint={t('settings.referencePitchHint')}
        inputMode="decimal"
        selectTextOnFocus
      >
        <ChipGroup
          {...pitch}
          label={t('settings.commonPitches')}
          options={COMMON_PITCHES.map((frequency) => ({
            value: String(frequency),
            label: formatHertz(frequency),
          }))}
        />
      </FormTextField>
    </FormSheet>
  );
}
