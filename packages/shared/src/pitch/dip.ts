import type { DifferenceFunction } from './difference-function';

/** A local minimum of the difference function. */
export interface Dip {
  /** In samples, with a fraction. */
  lag: number;
  /** The difference at `lag`: the share of the signal's power that does not repeat. */
  aperiodicity: number;
}

/** Half a period of the highest note; a minimum further away could belong to another cycle. */
const MAX_DESCENT_STEPS = 3;

/** The vertex of the parabola through the differences at `lag - 1`, `lag` and `lag + 1`. */
export function interpolateDip(lag: number, before: number, centre: number, after: number): Dip {
  const curvature = before - 2 * centre + after;
  const offset = curvature > 0 ? (before - after) / (2 * curvature) : 0;
  return { lag: lag + offset, aperiodicity: Math.max(0, centre - ((before - after) * offset) / 4) };
}

/** How far the parabola overestimates a sine's dip that lies midway between two lags. */
export function getMaxInterpolationError(dip: Dip): number {
  const radiansPerSample = (2 * Math.PI) / dip.lag;
  return (3 / 128) * radiansPerSample ** 4;
}

/** Descends from `expectedLag` to the nearest minimum, if there is one within a few samples. */
export function findDipNear(difference: DifferenceFunction, expectedLag: number): Dip | null {
  let lag = Math.round(expectedLag);
  let before = difference.measureLag(lag - 1);
  let centre = difference.measureLag(lag);
  let after = difference.measureLag(lag + 1);

  for (let step = 0; before < centre || after < centre; step++) {
    if (step === MAX_DESCENT_STEPS) {
      return null;
    }
    if (before < after) {
      lag--;
      after = centre;
      centre = before;
      before = difference.measureLag(lag - 1);
    } else {
      lag++;
      before = centre;
      centre = after;
      after = difference.measureLag(lag + 1);
    }
  }
  return interpolateDip(lag, before, centre, after);
}
