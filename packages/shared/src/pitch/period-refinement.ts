import type { DifferenceFunction } from './difference-function';
import { type Dip, findDipNear } from './dip';

/** A dip is located to about a tenth of a sample, so it predicts one 8 times further to within 1. */
const MAX_GROWTH_PER_STEP = 8;
/** Steady noise scales a later dip's aperiodicity by less than this; vibrato adds the margin. */
const APERIODICITY_RATIO = 2;
const APERIODICITY_MARGIN = 0.1;

/** Whether the earlier window that `dip` compares with holds a transient, such as a click. */
function spansTransient(dip: Dip, firstDip: Dip): boolean {
  return dip.aperiodicity > APERIODICITY_RATIO * firstDip.aperiodicity + APERIODICITY_MARGIN;
}

/**
 * Measures the dip at the largest multiple of `firstDip` up to `maxLag`, which divides the
 * interpolation error by that multiple. It gets there in steps, so as not to miscount the cycles.
 */
export function refinePeriod(
  difference: DifferenceFunction,
  firstDip: Dip,
  maxLag: number,
): number {
  const maxMultiple = Math.floor(maxLag / firstDip.lag);
  let refinedPeriod = firstDip.lag;
  let multiple = 1;
  while (multiple < maxMultiple) {
    multiple = Math.min(multiple * MAX_GROWTH_PER_STEP, maxMultiple);
    const dip = findDipNear(difference, refinedPeriod * multiple);
    if (!dip || spansTransient(dip, firstDip)) {
      break;
    }
    refinedPeriod = dip.lag / multiple;
  }
  return refinedPeriod;
}
