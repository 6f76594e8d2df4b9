import { LANGUAGES, MAX_REFERENCE_A4, MIN_REFERENCE_A4, TUNER_MODES } from '@upbow/shared/records';
import { getNoteName } from '@upbow/shared/tuner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, SegmentedControl, Stepper, SwitchField } from '@/components/ui';
import { useNoteNames } from '@/hooks/useNoteNames';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useFormatters, useSetting } from '@/providers';

/** B, C and D are enough to tell the five naming systems apart. */
const SAMPLE_NOTES = [71, 72, 74];

export function TunerModePicker(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('tuner.mode')}
      options={TUNER_MODES.map((value) => ({ value, label: t(`tuner.modes.${value}`) }))}
      value={useSetting('tunerMode')}
      onChange={(tunerMode) => updateSettings({ tunerMode })}
    />
  );
}

export function ReferencePitchStepper(): ReactNode {
  const { t } = useTranslation();
  const { formatHertz } = useFormatters();
  const updateSettings = useUpdateSettings();
  const referenceA4 = useSetting('referenceA4');
  return (
    <Stepper
      textVariant="cardTitle"
      value={t('tuner.reference', { frequency: formatHertz(referenceA4) })}
      decreaseLabel={t('tuner.lowerReference')}
      increaseLabel={t('tuner.raiseReference')}
      canDecrease={referenceA4 > MIN_REFERENCE_A4}
      canIncrease={referenceA4 < MAX_REFERENCE_A4}
      onStep={(step) =>
        updateSettings({ referenceA4: (step > 0 ? Math.floor : Math.ceil)(referenceA4) + step })
      }
    />
  );
}

export function NoteNamesPicker(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Field label={t('tuner.noteNames')}>
      <ChipGroup
        label={t('tuner.noteNames')}
        options={LANGUAGES.map((system) => ({
          value: system,
          label: SAMPLE_NOTES.map((note) => getNoteName(note, system)).join(' '),
        }))}
        value={useNoteNames()}
        onChange={(noteNames) => updateSettings({ noteNames })}
      />
    </Field>
  );
}

export function TuningSwitches(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SwitchField
        label={t('tuner.pureFifths')}
        description={t('tuner.pureFifthsHint')}
        value={useSetting('pureFifths')}
        onChange={(pureFifths) => updateSettings({ pureFifths })}
      />
      <SwitchField
        label={t('tuner.baroque')}
        description={t('tuner.baroqueHint')}
        value={useSetting('baroquePitch')}
        onChange={(baroquePitch) => updateSettings({ baroquePitch })}
      />
    </>
  );
}
