import { getNoteName } from '@upbow/shared/tuner';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useNoteNames } from '@/hooks/useNoteNames';
import { useFormatters, useStores } from '@/providers';
import { createStylesHook, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

import { BeatLights } from './BeatLights';
import { useSoundSettings } from './useSoundSettings';

export function useIsSoundPlaying(): boolean {
  return useStore(useStores().sound.state, ({ beat, tone }) => beat !== null || tone === 'drone');
}

/** Keeps the metronome and the drone within reach after their sheets have closed. */
export function SoundPill(): ReactNode {
  const { t } = useTranslation();
  const { formatTempo } = useFormatters();
  const styles = useStyles();
  const { sound } = useStores();
  const [{ bpm, droneNote }] = useSoundSettings();
  const droneName = getNoteName(droneNote, useNoteNames());
  const isMetronomeOn = useStore(sound.state, (state) => state.beat !== null);
  const isDroneOn = useStore(sound.state, (state) => state.tone === 'drone');

  return (
    <Row style={styles.pill}>
      {isMetronomeOn && (
        <Touchable
          aria-label={`${t('metronome.title')}: ${formatTempo(bpm)}`}
          onPress={() => router.navigate('/metronome')}
          style={styles.part}
        >
          <Icon name="metronome" size={18} />
          <Text variant="cardTitle">{bpm}</Text>
          <BeatLights size={6} />
        </Touchable>
      )}
      {isDroneOn && (
        <Touchable
          aria-label={`${t('drone.title')}: ${droneName}`}
          onPress={() => router.navigate('/drone')}
          style={styles.part}
        >
          <Icon name="drone" size={18} />
          <Text variant="cardTitle">{droneName}</Text>
        </Touchable>
      )}
      <IconButton icon="close" label={t('sound.stop')} onPress={() => sound.stopAll()} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  pill: {
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: SHADOW.floating,
  },
  part: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.full,
  },
}));
