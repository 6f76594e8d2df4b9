import { clampSetting, CLICKS_PER_BEAT, createTapTempo, SOUND_RANGES } from '@upbow/shared/sound';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Columns, SheetScreen } from '@/components/layout';
import { Button, ButtonRow, Field, SegmentedControl, Stepper, SwitchField } from '@/components/ui';
import { useStores } from '@/providers';

import { BeatLights } from './BeatLights';
import { PlayButton } from './PlayButton';
import { useSoundSettings } from './useSoundSettings';

const LARGE_STEP_BPM = 10;

function SettingStepper({
  name,
  stepSize = 1,
}: {
  name: keyof typeof SOUND_RANGES;
  stepSize?: number;
}): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSoundSettings();
  const count = settings[name];
  const label = t(`metronome.labels.${name}`);

  return (
    <Stepper
      textVariant={name === 'bpm' ? 'statistic' : 'cardTitle'}
      value={t(`metronome.values.${name}`, { count })}
      decreaseLabel={t('metronome.decrease', { label })}
      increaseLabel={t('metronome.increase', { label })}
      canDecrease={count > SOUND_RANGES[name].min}
      canIncrease={count < SOUND_RANGES[name].max}
      onStep={(step) => changeSettings({ [name]: clampSetting(name, count + step * stepSize) })}
    />
  );
}

function TempoControls(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useStores().device;
  const [{ bpm }, changeSettings] = useSoundSettings();
  const [registerTap] = useState(createTapTempo);
  const setTempo = (newBpm: number): void => changeSettings({ bpm: clampSetting('bpm', newBpm) });

  return (
    <>
      <BeatLights size={32} />
      <SettingStepper name="bpm" />
      <ButtonRow>
        <Button
          variant="secondary"
          label={`−${LARGE_STEP_BPM}`}
          accessibilityLabel={t('metronome.muchSlower')}
          onPress={() => setTempo(bpm - LARGE_STEP_BPM)}
        />
        <Button
          variant="secondary"
          icon="tap"
          label={t('metronome.tap')}
          onPress={() => setTempo(registerTap(clock.getTime()) ?? bpm)}
        />
        <Button
          variant="secondary"
          label={`+${LARGE_STEP_BPM}`}
          accessibilityLabel={t('metronome.muchFaster')}
          onPress={() => setTempo(bpm + LARGE_STEP_BPM)}
        />
      </ButtonRow>
    </>
  );
}

function PatternControls(): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSoundSettings();

  return (
    <>
      <SettingStepper name="beatsPerBar" />
      <Field label={t('metronome.subdivision')}>
        <SegmentedControl
          label={t('metronome.subdivision')}
          options={CLICKS_PER_BEAT.map((value) => ({ value, label: String(value) }))}
          value={settings.clicksPerBeat}
          onChange={(clicksPerBeat) => changeSettings({ clicksPerBeat })}
        />
      </Field>
      <SwitchField
        label={t('metronome.trainer')}
        description={t('metronome.trainerHint')}
        value={settings.isTrainerOn}
        onChange={(isTrainerOn) => changeSettings({ isTrainerOn })}
      />
      {settings.isTrainerOn && (
        <>
          <SettingStepper name="trainerStepBpm" />
          <SettingStepper name="trainerBarCount" />
          <SettingStepper name="trainerTargetBpm" stepSize={2} />
        </>
      )}
    </>
  );
}

export function MetronomeSheet(): ReactNode {
  const { t } = useTranslation();
  const { sound } = useStores();
  const isPlaying = useStore(sound.state, (state) => state.beat !== null);

  return (
    <SheetScreen
      title={t('metronome.title')}
      isWide
      preferredHeight={620}
      footer={
        <PlayButton
          isPlaying={isPlaying}
          onPlay={() => sound.startMetronome()}
          onStop={() => sound.stopMetronome()}
        />
      }
    >
      <Columns first={<TempoControls />} second={<PatternControls />} />
    </SheetScreen>
  );
}
