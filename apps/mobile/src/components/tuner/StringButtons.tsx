import { getNoteName, getOctave, type Note, OPEN_STRINGS } from '@upbow/shared/tuner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useNoteNames } from '@/hooks/useNoteNames';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSetting, useStores } from '@/providers';
import { createStylesHook, RADIUS, SIZE, SPACE, useTheme } from '@/theme';

import type { TunerProps } from './useTunerSession';

function StringButton({ session, note }: TunerProps & { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const isPreset = useSetting('tunerMode') === 'preset';
  const isLocked = useStore(session.state, (state) => isPreset && state.lockedString === note);
  const isSounding = useStore(session.state, (state) => state.reading?.targetNote === note);
  const isTuned = useStore(session.state, (state) => state.tunedStrings.includes(note));
  const name = `${getNoteName(note, useNoteNames())}${getOctave(note)}`;

  function toggleLock(): void {
    session.lockString(isLocked ? null : note);
    if (!isPreset) {
      updateSettings({ tunerMode: 'preset' });
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLocked}
      aria-label={t(isTuned ? 'tuner.tunedString' : 'tuner.string', { name })}
      onPress={toggleLock}
      style={[styles.button, isSounding && styles.sounding, isLocked && styles.locked]}
    >
      <Text variant="headline" maxFontSizeMultiplier={1.2} style={isLocked && styles.lockedText}>
        {name}
      </Text>
      {isTuned && (
        <View style={styles.tick}>
          <Icon name="check" size={14} colour={colours.card} />
        </View>
      )}
    </Touchable>
  );
}

function ReferenceToneButton({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { sound } = useStores();
  const isPlaying = useStore(sound.state, (state) => state.tone === note);
  const name = getNoteName(note, useNoteNames());

  return (
    <Column isCentred>
      <IconButton
        icon={isPlaying ? 'finish' : 'sound'}
        label={isPlaying ? t('sound.stop') : t('tuner.playReference', { name })}
        onPress={() => (isPlaying ? sound.stopTone() : sound.playReferenceTone(note))}
      />
    </Column>
  );
}

export function StringButtons({ session }: TunerProps): ReactNode {
  return (
    <Row gap="sm">
      {OPEN_STRINGS.map((note) => (
        <Column key={note} isFlexible>
          <StringButton session={session} note={note} />
          <ReferenceToneButton note={note} />
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  button: {
    minHeight: SIZE.largeControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colours.border,
  },
  sounding: { borderColor: colours.text },
  locked: { borderColor: colours.accent.fill, backgroundColor: colours.accent.fill },
  lockedText: { color: colours.accent.onFill },
  tick: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colours.success.text,
  },
}));
