import { getCents } from '../pitch';
import type { Settings } from '../records';

/** A MIDI note number. A4 is 69. */
export type Note = number;

export type Tuning = Pick<Settings, 'referenceA4' | 'pureFifths' | 'baroquePitch'>;

export const PURE_FIFTH_RATIO = 3 / 2;

export const A4: Note = 69;

/** G3, D4, A4 and E5. */
export const OPEN_STRINGS: readonly Note[] = [55, 62, A4, 76];

/** Pure fifths move G, D and E in every octave, so that they stay in tune with the open strings. */
export function getNoteFrequency(note: Note, tuning: Tuning): number {
  const openString = OPEN_STRINGS.find((candidate) => (note - candidate) % 12 === 0) ?? A4;
  const pureFifthCount = tuning.pureFifths ? (openString - A4) / 7 : 0;
  const semitoneCount = note - A4 - 7 * pureFifthCount - (tuning.baroquePitch ? 1 : 0);
  return tuning.referenceA4 * 2 ** (semitoneCount / 12) * PURE_FIFTH_RATIO ** pureFifthCount;
}

export function findNearestNote(frequency: number, tuning: Tuning): Note {
  return Math.round(getCents(frequency, getNoteFrequency(A4, tuning)) / 100 + A4);
}

export function findNearestString(frequency: number, tuning: Tuning): Note {
  const getDistance = (note: Note): number =>
    Math.abs(getCents(frequency, getNoteFrequency(note, tuning)));
  return OPEN_STRINGS.reduce((nearest, note) =>
    getDistance(note) < getDistance(nearest) ? note : nearest,
  );
}

/** Scientific pitch notation: the octave changes at C, and middle C is in octave 4. */
export function getOctave(note: Note): number {
  return Math.floor(note / 12) - 1;
}
