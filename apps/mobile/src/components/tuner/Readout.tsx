import { getNoteName, getOctave } from '@upbow/shared/tuner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNoteNames } from '@/hooks/useNoteNames';
import { useFormatters, useSetting } from '@/providers';
import { SPACE } from '@/theme';

import { formatCents } from './cents';
import type { TunerProps } from './useTunerSession';
import { getVerdictTone, VERDICT_ICONS } from './verdict-style';

export function NoteDisplay({ session }: TunerProps): ReactNode {
  const noteNames = useNoteNames();
  const note = useStore(session.state, (state) => state.reading?.targetNote);
  const tone = useStore(session.state, (state) => getVerdictTone(state.reading?.verdict));

  return (
    <Row isCentred style={styles.noteRow}>
      {note === undefined ? (
        <Icon name="music" size={44} tone="secondary" />
      ) : (
        <Text variant="statistic" tone={tone} allowFontScaling={false} style={styles.note}>
          {getNoteName(note, noteNames)}
          <Text variant="statistic" tone={tone} allowFontScaling={false} style={styles.octave}>
            {getOctave(note)}
          </Text>
        </Text>
      )}
    </Row>
  );
}

export function VerdictLine({ session }: TunerProps): ReactNode {
  const { t } = useTranslation();
  const isChromatic = useSetting('tunerMode') === 'chromatic';
  const verdict = useStore(session.state, (state) => state.reading?.verdict);
  const tone = getVerdictTone(verdict);
  // A stopped note is corrected with a finger, so "tighten" and "loosen" do not apply.
  const text =
    isChromatic && (verdict === 'flat' || verdict === 'sharp')
      ? t(`tuner.chromaticVerdicts.${verdict}`)
      : t(verdict ? `tuner.verdicts.${verdict}` : 'tuner.prompt');
  useAnnouncement(verdict && text);

  return (
    <Row gap="sm" isCentred>
      {verdict && <Icon name={VERDICT_ICONS[verdict]} size={24} tone={tone} />}
      <Text aria-live="polite" variant="headline" tone={tone} isCentred>
        {text}
      </Text>
    </Row>
  );
}

export function Figures({ session }: TunerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const noteNames = useNoteNames();
  const reading = useStore(session.state, (state) => state.reading);
  const parts = reading && [
    reading.detectedNote !== reading.targetNote &&
      `${getNoteName(reading.detectedNote, noteNames)}${getOctave(reading.detectedNote)}`,
    t('units.hertz', { value: formatNumber(reading.frequency, 1) }),
    t('units.cents', {
      value: formatCents(reading.cents),
      count: Math.abs(Math.round(reading.cents)),
    }),
  ];

  return (
    <Text variant="cardTitle" tone="secondary" isCentred style={styles.figures}>
      {parts?.filter(Boolean).join(' · ') ?? ' '}
    </Text>
  );
}

const NOTE_LINE_HEIGHT = 100;

const styles = StyleSheet.create({
  noteRow: { height: NOTE_LINE_HEIGHT, marginTop: SPACE.xs },
  note: { fontSize: 84, lineHeight: NOTE_LINE_HEIGHT },
  octave: { lineHeight: undefined },
  figures: { fontVariant: ['tabular-nums'] },
});
