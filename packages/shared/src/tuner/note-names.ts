import type { Language } from '../records';
import type { Note } from './notes';

/** A player can pick any of these systems, whatever the language of the interface. */
const NOTE_NAMES: Record<Language, string[]> = {
  en: 'C C♯ D E♭ E F F♯ G G♯ A B♭ B'.split(' '),
  fr: 'Do Do♯ Ré Mi♭ Mi Fa Fa♯ Sol Sol♯ La Si♭ Si'.split(' '),
  es: 'Do Do♯ Re Mi♭ Mi Fa Fa♯ Sol Sol♯ La Si♭ Si'.split(' '),
  de: 'C Cis D Es E F Fis G Gis A B H'.split(' '),
  ja: 'ド ド♯ レ ミ♭ ミ ファ ファ♯ ソ ソ♯ ラ シ♭ シ'.split(' '),
};

export function getNoteName(note: Note, system: Language): string {
  return NOTE_NAMES[system][note % 12] ?? '';
}
