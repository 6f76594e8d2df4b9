export function isWithinCents(frequency: number, reference: number, maxCents: number): boolean {
  return reference > 0 && Math.abs(1200 * Math.log2(frequency / reference)) <= maxCents;
}
