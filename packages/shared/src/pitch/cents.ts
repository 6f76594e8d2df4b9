export function getCents(frequency: number, reference: number): number {
  return 1200 * Math.log2(frequency / reference);
}

export function isWithinCents(frequency: number, reference: number, maxCents: number): boolean {
  return reference > 0 && Math.abs(getCents(frequency, reference)) <= maxCents;
}
