import { LANGUAGES, type Settings, THEME_PREFERENCES } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourPicker } from '@/components/forms/ColourPicker';
import { ChipGroup, Field, SegmentedControl } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/i18n';
import { useFormatters, useSetting } from '@/providers';
import { ACCENTS } from '@/theme';

interface SettingPickerProps {
  onChange: (changes: Partial<Settings>) => void;
}

export function LanguagePicker({ onChange }: SettingPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('settings.language')}>
      <ChipGroup
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={useFormatters().language}
        onChange={(language) => onChange({ language })}
      />
    </Field>
  );
}

export function ThemePicker({ onChange }: SettingPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={useSetting('theme')}
        onChange={(theme) => onChange({ theme })}
      />
    </Field>
  );
}

export function AccentPicker({ onChange }: SettingPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ColourPicker
      label={t('settings.accent')}
      swatches={ACCENTS}
      value={useSetting('accent')}
      onChange={(accent) => onChange({ accent })}
    />
  );
}
