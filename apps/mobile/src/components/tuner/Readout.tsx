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
import { type TunerProps, useIsTunerPaused } from './useTunerSession';
import { getVerdictTone, VERDICT_ICONS } from './verdict-style';

/** A verdict can flicker at a boundary, and each announcement interrupts the previous one. */
const ANNOUNCEMENT_DELAY_MS = 400;

export function NoteDisplay({ session }: TunerProps): ReactNode {
  const noteNames = useNoteNames();
  const note = useStore(session.state, (state) => state.reading?.targetNote);
  const tone = useStore(session.state, (state) => getVerdictTone(state.reading?.verdict));

  const pairName = useStore(
    session.state,
    ({ reading }) =>
      reading?.fifth &&
      [reading.fifth.lowerNote, reading.fifth.upperNote]
        .map((string) => getNoteName(string, noteNames))
        .join('–'),
  );

  if (pairName) {
    return (
      <Row isCentred style={styles.noteRow}>
        <Text variant="statistic" tone={tone} allowFontScaling={false} style={styles.pair}>
          {pairName}
        </Text>
      </Row>
    );
  }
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
  const isFifth = useStore(session.state, (state) => Boolean(state.reading?.fifth));
  const noteNames = useNoteNames();
  const noteName = useStore(session.state, ({ reading }) =>
    reading ? getNoteName(reading.targetNote, noteNames) : '',
  );
  const isPaused = useIsTunerPaused();

  function getText(): string {
    if (!verdict) {
      return t(isPaused ? 'tuner.paused' : 'tuner.prompt');
    }
    if (isFifth && verdict !== 'inTune') {
      const direction = verdict === 'flat' || verdict === 'farFlat' ? 'tighten' : 'loosen';
      return t(`tuner.fifth.${direction}`, { name: noteName });
    }
    // A stopped note is corrected with a finger, so "tighten" and "loosen" do not apply.
    if (isChromatic && (verdict === 'flat' || verdict === 'sharp')) {
      return t(`tuner.chromaticVerdicts.${verdict}`);
    }
    return t(`tuner.verdicts.${verdict}`);
  }

  const text = getText();
  useAnnouncement(
    verdict && (isFifth ? text : `${noteName}, ${text}`),
    verdict === 'overtightened' ? 0 : ANNOUNCEMENT_DELAY_MS,
  );

  return (
    <Row gap="sm" isCentred>
      {verdict && <Icon name={VERDICT_ICONS[verdict]} size={24} tone={tone} />}
      <Text aria-live="polite" variant="headline" tone={tone} maxFontSizeMultiplier={1.3} isCentred>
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
  const isPaused = useIsTunerPaused();

  function getText(): string {
    if (!reading) {
      return t(isPaused ? 'tuner.pausedReason' : 'tuner.fifth.hint');
    }
    if (reading.fifth) {
      const widthCents = Math.round(reading.fifth.widthCents);
      return widthCents === 0
        ? t('tuner.fifth.pure')
        : t(widthCents > 0 ? 'tuner.fifth.wide' : 'tuner.fifth.narrow', {
            count: Math.abs(widthCents),
          });
    }
    const parts = [
      reading.detectedNote !== reading.targetNote &&
        `${getNoteName(reading.detectedNote, noteNames)}${getOctave(reading.detectedNote)}`,
      t('units.hertz', { value: formatNumber(reading.frequency, 1) }),
      t('units.cents', {
        value: formatCents(reading.cents),
        count: Math.abs(Math.round(reading.cents)),
      }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <Text
      variant="cardTitle"
      tone="secondary"
      maxFontSizeMultiplier={1.3}
      isCentred
      style={styles.figures}
    >
      {getText()}
    </Text>
  );
}

const NOTE_LINE_HEIGHT = 100;

const styles = StyleSheet.create({
  noteRow: { height: NOTE_LINE_HEIGHT, marginTop: SPACE.xs },
  note: { fontSize: 84, lineHeight: NOTE_LINE_HEIGHT },
  pair: { fontSize: 52, lineHeight: NOTE_LINE_HEIGHT },
  octave: { lineHeight: undefined },
  figures: { fontVariant: ['tabular-nums'] },
});
