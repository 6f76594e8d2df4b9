import type { DifferenceFunction } from './difference-function';
import type { Dip } from './dip';

/** Differencing a second time doubles the noise; the rest allows for sampling error. */
const NOISE_GAIN = 2.5;
/** What linear interpolation leaves uncancelled of the high partials. */
const INTERPOLATION_RESIDUE = 0.01;

/**
 * Whether `dip` is the common period of two strings a fifth apart, rather than a note.
 *
 * Their periods are a half and a third of it, and differencing at both cancels everything but
 * noise. A single note keeps its partials 1, 5, 7, 11 and so on, even with a weak fundamental.
 */
export function isCommonPeriodOfFifth(difference: DifferenceFunction, dip: Dip): boolean {
  const noiseLimit = NOISE_GAIN * dip.aperiodicity + INTERPOLATION_RESIDUE;
  return difference.isCancelledByLags(dip.lag / 2, dip.lag / 3, noiseLimit);
}
