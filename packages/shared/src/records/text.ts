/** Counts Unicode code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}
