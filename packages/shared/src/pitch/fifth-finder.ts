import type { Peak, Spectrum } from './spectrum';
import { measureString } from './string-measurement';

/** Two neighbouring open strings that sound together. */
export interface Fifth {
  /** 0 for G and D, 1 for D and A, 2 for A and E. */
  lowerStringIndex: 0 | 1 | 2;
  lowerFrequency: number;
  upperFrequency: number;
}

const STRING_COUNT = 4;
/** A violin's strings with a margin. Above it, the measured partials would leave the spectrum. */
const MIN_STRING_FREQUENCY = 150;
const MAX_STRING_FREQUENCY = 750;
const LOWER_STRING_INDICES = [0, 1, 2] as const;
/** The partials that each string has to itself. */
const LOWER_PARTIALS = [1, 2, 4, 5];
const UPPER_PARTIALS = [1, 3];
/** The lower string's partial 3 beats with the upper string's partial 2, so neither is measured. */
const SHARED_PARTIAL = 3;
/** Multiples of the lower string that a fifth lacks, but a note at the common period (A3) has. */
const GAP_MULTIPLES = [0.5, 2.5, 3.5];
/** Just above the highest measured partial, as a multiple of the lower string. */
const BAND_MULTIPLE = 5.25;
/** -20 dB. A string that only rings in sympathy is weaker. */
const MIN_STRING_SHARE = 0.01;
/** The rest of the band's power may be bow noise and the room. */
const MIN_PAIR_SHARE = 0.8;
/** The gaps must be 6 dB below the weaker string. */
const MAX_GAP_RATIO = 0.25;

export function validateStringFrequencies(stringFrequencies: readonly number[]): void {
  const isInRange = stringFrequencies.every(
    (frequency) => frequency >= MIN_STRING_FREQUENCY && frequency <= MAX_STRING_FREQUENCY,
  );
  if (stringFrequencies.length !== STRING_COUNT || !isInRange) {
    throw new RangeError(
      `stringFrequencies must be ${STRING_COUNT} values from ${MIN_STRING_FREQUENCY} to ${MAX_STRING_FREQUENCY} Hz, received [${stringFrequencies.join(', ')}]`,
    );
  }
}

/** The pair of `stringFrequencies` (G, D, A, E) that accounts for `spectrum`, if any. */
export function findFifth(spectrum: Spectrum, stringFrequencies: readonly number[]): Fifth | null {
  for (const lowerStringIndex of LOWER_STRING_INDICES) {
    const lower = measureString(spectrum, stringFrequencies[lowerStringIndex]!, LOWER_PARTIALS);
    const upper =
      lower && measureString(spectrum, stringFrequencies[lowerStringIndex + 1]!, UPPER_PARTIALS);
    if (lower && upper && isBowedPair(spectrum, lower, upper)) {
      return { lowerStringIndex, lowerFrequency: lower.frequency, upperFrequency: upper.frequency };
    }
  }
  return null;
}

function isBowedPair(spectrum: Spectrum, lower: Peak, upper: Peak): boolean {
  const bandPower = spectrum.getPowerBelow(BAND_MULTIPLE * lower.frequency);
  const sharedPower = spectrum.getPowerAt(SHARED_PARTIAL * lower.frequency);
  const weakerPower = Math.min(lower.power, upper.power);
  const gapPower = GAP_MULTIPLES.reduce(
    (sum, multiple) => sum + spectrum.getPowerAt(multiple * lower.frequency),
    0,
  );
  return (
    weakerPower >= MIN_STRING_SHARE * bandPower &&
    lower.power + upper.power + sharedPower >= MIN_PAIR_SHARE * bandPower &&
    gapPower <= MAX_GAP_RATIO * weakerPower
  );
}
