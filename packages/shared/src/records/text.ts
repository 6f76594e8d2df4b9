const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', '’': "'" };

/** The ways to write "minutes" after a number, in the five languages. */
export const MINUTES_UNIT = /mm?|mn|mins?|minute[ns]?|minutos?|分[間数]?|['′’]/;

/** Counts Unicode code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so most texts need no counting.
  return (
    text.length <= maxLength || (text.length <= 2 * maxLength && countCharacters(text) <= maxLength)
  );
}

/** Two names are the same if they differ only in case, character width or spacing. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Removes case, accents and character width. Japanese voicing marks are kept. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ßœæ’]/g, (character) => LIGATURES[character] ?? character);
}
