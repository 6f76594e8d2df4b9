import type { DifferenceFunction } from './difference-function';
import { type Dip, findDipNear, interpolateDip } from './dip';

/** A tone must be about 6 dB above everything else in the signal. */
const MAX_APERIODICITY = 0.2;
/** Above MAX_APERIODICITY, since a dip's minimum can lie half a sample from the nearest lag. */
const CANDIDATE_LIMIT = 0.3;
/** The dips at the multiples of one period differ by up to this ratio through sampling error... */
const SIMILAR_DIP_RATIO = 1.5;
/** ...and by up to this amount through interpolation error. */
const SIMILAR_DIP_MARGIN = 0.04;
/** After a leap up by one of these ratios, or a multiple of one, the old period still repeats. */
const LEAP_RATIOS = [2, 3, 5];

function listDips(difference: DifferenceFunction, maxLag: number): Dip[] {
  const dips: Dip[] = [];
  let lag = 1;
  // Any smooth signal resembles itself at the shortest lags, without being periodic.
  while (lag < maxLag && difference.measureLagUpTo(lag, CANDIDATE_LIMIT) < Infinity) {
    lag *= 2;
  }
  let before = Infinity;
  let centre = Infinity;
  for (; lag <= maxLag; lag++) {
    const after = difference.measureLagUpTo(lag + 1, CANDIDATE_LIMIT);
    if (centre < before && centre <= after) {
      const hasBothNeighbours = before < Infinity && after < Infinity;
      const dip = hasBothNeighbours
        ? interpolateDip(lag, before, centre, after)
        : findDipNear(difference, lag);
      if (dip) {
        dips.push(dip);
      }
      if (dip && dip.aperiodicity <= SIMILAR_DIP_MARGIN) {
        break; // No longer lag can be clearly deeper.
      }
    }
    before = centre;
    centre = after;
  }
  return dips;
}

function getSimilarDipLimit(aperiodicity: number): number {
  return aperiodicity * SIMILAR_DIP_RATIO + SIMILAR_DIP_MARGIN;
}

/** Every multiple of a period dips, so the period is the first dip nearly as deep as the deepest. */
export function searchPeriod(difference: DifferenceFunction, maxLag: number): Dip | null {
  const dips = listDips(difference, maxLag);
  const lowestAperiodicity = dips.reduce((lowest, dip) => Math.min(lowest, dip.aperiodicity), 1);
  if (lowestAperiodicity > MAX_APERIODICITY) {
    return null;
  }
  const limit = getSimilarDipLimit(lowestAperiodicity);
  return dips.find((dip) => dip.aperiodicity <= limit) ?? null;
}

const MAX_TRACKED_APERIODICITY = 0.08;

/** Follows the previous frame's period at a fraction of a search's cost. Null asks for a search. */
export function trackPeriod(difference: DifferenceFunction, previousLag: number): Dip | null {
  const dip = findDipNear(difference, previousLag);
  if (!dip || dip.aperiodicity > MAX_TRACKED_APERIODICITY) {
    return null;
  }
  const hasShorterCandidate = LEAP_RATIOS.some(
    (ratio) =>
      dip.lag / ratio > 4 &&
      difference.measureLagUpTo(Math.round(dip.lag / ratio), CANDIDATE_LIMIT) < Infinity,
  );
  return hasShorterCandidate ? null : dip;
}
