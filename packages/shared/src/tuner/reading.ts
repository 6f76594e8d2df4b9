import { getCents, type PitchDetector } from '../pitch';
import type { Settings } from '../records';
import {
  A4,
  findNearestNote,
  getNoteFrequency,
  type Note,
  OPEN_STRINGS,
  PURE_FIFTH_RATIO,
  type Tuning,
} from './notes';

export type TunerSettings = Tuning & Pick<Settings, 'tunerMode'>;

export type Verdict = 'inTune' | 'flat' | 'sharp' | 'farFlat' | 'farSharp' | 'overtightened';

export interface TunerReading {
  frequency: number;
  detectedNote: Note;
  /** The string being tuned in preset mode, and `detectedNote` in chromatic mode. */
  targetNote: Note;
  cents: number;
  verdict: Verdict;
  /** Set while two open strings sound. `targetNote` is then the one to move. */
  fifth?: { lowerNote: Note; upperNote: Note; widthCents: number };
}

export const IN_TUNE_CENTS = 5;
export const SCALE_CENTS = 50;

/** Admits the equal-tempered fifth, which is 2 cents narrow. */
const FIFTH_IN_TUNE_CENTS = 2;

/** About 19% above normal tension, which leaves a margin before a steel E string breaks. */
const OVERTIGHTENED_CENTS = 150;

/** Judges the rounded value, so that the colour always agrees with the figure on screen. */
export function getVerdict(
  cents: number,
  toleranceCents = IN_TUNE_CENTS,
): Exclude<Verdict, 'overtightened'> {
  const distance = Math.abs(Math.round(cents));
  if (distance <= toleranceCents) {
    return 'inTune';
  }
  if (distance <= SCALE_CENTS) {
    return cents < 0 ? 'flat' : 'sharp';
  }
  return cents < 0 ? 'farFlat' : 'farSharp';
}

export function createReading(
  frequency: number,
  openString: Note,
  settings: TunerSettings,
): TunerReading {
  const isPreset = settings.tunerMode === 'preset';
  const detectedNote = findNearestNote(frequency, settings);
  const targetNote = isPreset ? openString : detectedNote;
  const cents = getCents(frequency, getNoteFrequency(targetNote, settings));
  const verdict = isPreset && cents >= OVERTIGHTENED_CENTS ? 'overtightened' : getVerdict(cents);
  return { frequency, detectedNote, targetNote, cents, verdict };
}

/** Violinists tune outwards from the A, so the string to move is the one farther from it. */
export function createFifthReading({
  lowerStringIndex,
  lowerFrequency,
  upperFrequency,
}: NonNullable<PitchDetector['fifth']>): TunerReading {
  const lowerNote = OPEN_STRINGS[lowerStringIndex] ?? A4;
  const upperNote = OPEN_STRINGS[lowerStringIndex + 1] ?? A4;
  const widthCents = getCents(upperFrequency, lowerFrequency * PURE_FIFTH_RATIO);
  const { note, frequency, cents } =
    lowerNote === A4
      ? { note: upperNote, frequency: upperFrequency, cents: widthCents }
      : { note: lowerNote, frequency: lowerFrequency, cents: -widthCents };

  return {
    frequency,
    detectedNote: note,
    targetNote: note,
    cents,
    verdict: getVerdict(cents, FIFTH_IN_TUNE_CENTS),
    fifth: { lowerNote, upperNote, widthCents },
  };
}
