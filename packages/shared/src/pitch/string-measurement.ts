import { isWithinCents } from './cents';
import type { Peak, Spectrum } from './spectrum';

/** 65 cents: a string may be a quarter tone off, but a semitone away is a stopped note. */
const SEARCH_RATIO = 2 ** (65 / 1200);
/** A bowed string's partials are exact multiples; this allows for noise in the weak ones. */
const MAX_PARTIAL_ERROR_CENTS = 12;
/** One peak alone could be anything. */
const MIN_PARTIAL_COUNT = 2;

/** The fundamental of a string near `targetFrequency`, and the summed power of its `partials`. */
export function measureString(
  spectrum: Spectrum,
  targetFrequency: number,
  partials: readonly number[],
): Peak | null {
  let strongestPower = 0;
  let roughFrequency = 0;
  for (const partial of partials) {
    const peak = findPartial(spectrum, partial * targetFrequency);
    if (peak && peak.power > strongestPower) {
      strongestPower = peak.power;
      roughFrequency = peak.frequency / partial;
    }
  }
  return roughFrequency > 0 ? combinePartials(spectrum, roughFrequency, partials) : null;
}

function findPartial(spectrum: Spectrum, frequency: number): Peak | null {
  const minFrequency = frequency / SEARCH_RATIO;
  const maxFrequency = frequency * SEARCH_RATIO;
  const peak = spectrum.findPeak(minFrequency, maxFrequency);
  return peak && peak.frequency >= minFrequency && peak.frequency <= maxFrequency ? peak : null;
}

/** Averages the partials that agree with `roughFrequency`, weighted by their inverse variance. */
function combinePartials(
  spectrum: Spectrum,
  roughFrequency: number,
  partials: readonly number[],
): Peak | null {
  let partialCount = 0;
  let power = 0;
  let weightSum = 0;
  let weightedFrequencySum = 0;
  for (const partial of partials) {
    const expectedFrequency = partial * roughFrequency;
    const peak = findPartial(spectrum, expectedFrequency);
    if (peak && isWithinCents(peak.frequency, expectedFrequency, MAX_PARTIAL_ERROR_CENTS)) {
      const weight = peak.power * partial ** 2;
      partialCount++;
      power += peak.power;
      weightSum += weight;
      weightedFrequencySum += (weight * peak.frequency) / partial;
    }
  }
  return partialCount >= MIN_PARTIAL_COUNT
    ? { frequency: weightedFrequencySum / weightSum, power }
    : null;
}
