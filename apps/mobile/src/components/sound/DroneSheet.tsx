import { getNoteFrequency, getNoteName, getOctave } from '@upbow/shared/tuner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SheetScreen } from '@/components/layout';
import { Field, OptionGrid, SegmentedControl, SwitchField } from '@/components/ui';
import { useNoteNames } from '@/hooks/useNoteNames';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useFormatters, useStores } from '@/providers';

import { PlayButton } from './PlayButton';
import { useSoundSettings } from './useSoundSettings';

const PITCH_CLASSES = Array.from({ length: 12 }, (_, pitchClass) => pitchClass);
const OCTAVES = [2, 3, 4, 5];

export function DroneSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { sound } = useStores();
  const noteNames = useNoteNames();
  const [{ droneNote, droneHasFifth }, changeSettings] = useSoundSettings();
  const isPlaying = useStore(sound.state, (state) => state.tone === 'drone');
  const frequency = usePracticeData((data) => getNoteFrequency(droneNote, data.settings));
  const transposeDrone = (semitoneCount: number): void =>
    changeSettings({ droneNote: droneNote + semitoneCount });

  return (
    <SheetScreen
      title={t('drone.title')}
      preferredHeight={460}
      footer={
        <PlayButton
          isPlaying={isPlaying}
          onPlay={() => sound.startDrone()}
          onStop={() => sound.stopTone()}
        />
      }
    >
      <OptionGrid
        label={t('drone.note')}
        options={PITCH_CLASSES.map((value) => ({ value, label: getNoteName(value, noteNames) }))}
        value={droneNote % 12}
        onChange={(pitchClass) => transposeDrone(pitchClass - (droneNote % 12))}
      />
      <Field
        label={t('drone.octave')}
        hint={t('units.hertz', { value: formatNumber(frequency, 2) })}
      >
        <SegmentedControl
          label={t('drone.octave')}
          options={OCTAVES.map((value) => ({ value, label: String(value) }))}
          value={getOctave(droneNote)}
          onChange={(octave) => transposeDrone(12 * (octave - getOctave(droneNote)))}
        />
      </Field>
      <SwitchField
        label={t('drone.fifth')}
        value={droneHasFifth}
        onChange={(hasFifth) => changeSettings({ droneHasFifth: hasFifth })}
      />
    </SheetScreen>
  );
}
