import type { Settings } from '../records';
import { findNearestNote, getCents, getNoteFrequency, type Note, type Tuning } from './notes';

export type TunerSettings = Tuning & Pick<Settings, 'tunerMode'>;

export type Verdict = 'inTune' | 'flat' | 'sharp' | 'farFlat' | 'farSharp' | 'overtightened';

export interface TunerReading {
  frequency: number;
  detectedNote: Note;
  /** The string being tuned in preset mode, and `detectedNote` in chromatic mode. */
  targetNote: Note;
  cents: number;
  verdict: Verdict;
}

export const IN_TUNE_CENTS = 5;
export const SCALE_CENTS = 50;

/** About 19% above normal tension, which leaves a margin before a steel E string breaks. */
const OVERTIGHTENED_CENTS = 150;

/** Judges the rounded value, so that the colour always agrees with the figure on screen. */
export function getVerdict(cents: number): Exclude<Verdict, 'overtightened'> {
  const distance = Math.abs(Math.round(cents));
  if (distance <= IN_TUNE_CENTS) {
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
