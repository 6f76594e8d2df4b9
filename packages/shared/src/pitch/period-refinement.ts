import type { DifferenceFunction } from './difference-function';
import { findDipNear } from './dip';

/** A dip is located to about a tenth of a sample, so it predicts one 8 times further to within 1. */
const MAX_GROWTH_PER_STEP = 8;

/**
 * Measures the dip at the largest multiple of `period` up to `maxLag`, which divides the
 * interpolation error by that multiple. It gets there in steps, so as not to miscount the cycles.
 */
export function refinePeriod(
  difference: DifferenceFunction,
  period: number,
  maxLag: number,
): number {
  const maxMultiple = Math.floor(maxLag / period);
  let refinedPeriod = period;
  let multiple = 1;
  while (multiple < maxMultiple) {
    multiple = Math.min(multiple * MAX_GROWTH_PER_STEP, maxMultiple);
    const dip = findDipNear(difference, refinedPeriod * multiple);
    if (!dip) {
      break;
    }
    refinedPeriod = dip.lag / multiple;
  }
  return refinedPeriod;
}
