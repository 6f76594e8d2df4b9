import type { DifferenceFunction } from './difference-function';
import { type Dip, findDipNear, getMaxInterpolationError, interpolateDip } from './dip';

/** A tone must have over twice the power of everything else in the signal. */
const MAX_APERIODICITY = 0.3;
/** Above MAX_APERIODICITY, since a dip's minimum can lie half a sample from the nearest lag. */
const CANDIDATE_LIMIT = 0.4;
/** YIN's usual threshold. Above it, the previous period is too doubtful to skip the search. */
const MAX_TRACKED_APERIODICITY = 0.1;
/** The dips at the multiples of one period differ by up to this ratio through sampling error. */
const SIMILAR_DIP_RATIO = 1.5;
/**
 * How much shallower than the deepest dip a note's own dip may be. It grows with frequency: the
 * violin's body radiates low fundamentals weakly, so there a faint subharmonic is the real note,
 * whereas under a high note it is another string ringing in sympathy.
 */
const MARGIN_PER_HZ = 0.03 / 1000;
/** A subharmonic within 14 dB of the tone exceeds this margin, and is the note at any pitch. */
const MAX_MARGIN = 0.08;
/**
 * A tracked period can still dip when the true one is a whole factor shorter or longer. The range
 * spans a factor of 24, so these primes cover every such factor.
 */
const HARMONIC_RATIOS = [2, 3, 5, 7, 11, 13, 17, 19, 23];
/** The period of the Nyquist frequency. */
const MIN_LAG = 2;
/** The period of the highest note at 16 kHz. */
const MIN_NOTE_LAG = 4;

/** Finds the dip at each frame's fundamental period. */
export class PeriodFinder {
  private readonly maxLag: number;
  private previousDip: Dip | null = null;

  constructor(
    private readonly difference: DifferenceFunction,
    private readonly sampleRate: number,
    minFrequency: number,
  ) {
    this.maxLag = Math.ceil(sampleRate / minFrequency);
  }

  findPeriod(): Dip | null {
    const trackedDip = this.previousDip && this.trackPeriod(this.previousDip.lag);
    this.previousDip = trackedDip ?? this.searchPeriod();
    return this.previousDip;
  }

  /** Follows the previous period at a fraction of a search's cost; null if it no longer holds. */
  private trackPeriod(previousLag: number): Dip | null {
    const dip = this.findDipInRange(previousLag);
    if (!dip || dip.aperiodicity > MAX_TRACKED_APERIODICITY) {
      return null;
    }
    const hasBetterPeriod = HARMONIC_RATIOS.some(
      (ratio) => this.hasShorterPeriod(dip, ratio) || this.hasLongerPeriod(dip, ratio),
    );
    return hasBetterPeriod ? null : dip;
  }

  private hasLongerPeriod(dip: Dip, ratio: number): boolean {
    const lag = dip.lag * ratio;
    if (lag > this.maxLag || this.isNearlyAsDeep(dip, 0)) {
      return false;
    }
    const longerDip = this.findDipInRange(lag);
    return longerDip !== null && !this.isNearlyAsDeep(dip, longerDip.aperiodicity);
  }

  private hasShorterPeriod(dip: Dip, ratio: number): boolean {
    const lag = Math.round(dip.lag / ratio);
    const shorterDip =
      lag >= MIN_NOTE_LAG && this.isCandidate(lag) ? this.findDipInRange(lag) : null;
    return shorterDip !== null && this.isNearlyAsDeep(shorterDip, dip.aperiodicity);
  }

  /** Every multiple of the period dips, so it is the first dip nearly as deep as the deepest. */
  private searchPeriod(): Dip | null {
    const dips = this.listDips();
    const lowestAperiodicity = dips.reduce((lowest, dip) => Math.min(lowest, dip.aperiodicity), 1);
    if (lowestAperiodicity > MAX_APERIODICITY) {
      return null;
    }
    return dips.find((dip) => this.isNearlyAsDeep(dip, lowestAperiodicity)) ?? null;
  }

  private listDips(): Dip[] {
    const { difference, maxLag } = this;
    const dips: Dip[] = [];
    let before = Infinity;
    let centre = Infinity;
    for (let lag = this.findFirstDissimilarLag(); lag <= maxLag; lag++) {
      const after = difference.measureLagUpTo(lag + 1, CANDIDATE_LIMIT);
      if (centre < before && centre <= after) {
        const hasBothNeighbours = before < Infinity && after < Infinity;
        const dip = hasBothNeighbours
          ? interpolateDip(lag, before, centre, after)
          : this.findDipInRange(lag);
        if (dip) {
          dips.push(dip);
          if (this.isNearlyAsDeep(dip, 0)) {
            break; // No longer lag can be clearly deeper.
          }
        }
      }
      before = centre;
      centre = after;
    }
    return dips;
  }

  /** Any smooth signal resembles itself at the shortest lags, without being periodic. */
  private findFirstDissimilarLag(): number {
    let lag = MIN_LAG;
    while (lag < this.maxLag && this.isCandidate(lag)) {
      lag *= 2;
    }
    return lag;
  }

  private isCandidate(lag: number): boolean {
    return this.difference.measureLagUpTo(lag, CANDIDATE_LIMIT) < Infinity;
  }

  private findDipInRange(expectedLag: number): Dip | null {
    const dip = findDipNear(this.difference, expectedLag);
    return dip && dip.lag >= MIN_LAG && dip.lag <= this.maxLag ? dip : null;
  }

  private isNearlyAsDeep(dip: Dip, otherAperiodicity: number): boolean {
    const frequency = this.sampleRate / dip.lag;
    const margin = Math.min(MAX_MARGIN, MARGIN_PER_HZ * frequency) + getMaxInterpolationError(dip);
    return dip.aperiodicity <= otherAperiodicity * SIMILAR_DIP_RATIO + margin;
  }
}
