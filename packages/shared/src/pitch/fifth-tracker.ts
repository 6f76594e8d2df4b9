import { isWithinCents } from './cents';
import type { Fifth } from './fifth-finder';

/** A quarter of a second, which outlasts the overlap of two notes at a string crossing. */
const MIN_AGREEMENT_COUNT = 3;
/** A bow change or a click invalidates up to this many estimates in a row. */
const MAX_MISS_COUNT = 3;
/** Largest step of a string between estimates, faster than a peg turns in fine tuning. */
const MAX_STEP_CENTS = 25;
/** The least weight of a new estimate: it averages out the bow's jitter, and lags by 150 ms. */
const SMOOTHING_WEIGHT = 0.35;

function continuesFifth(estimate: Fifth, average: Fifth): boolean {
  return (
    isWithinCents(estimate.lowerFrequency, average.lowerFrequency, MAX_STEP_CENTS) &&
    isWithinCents(estimate.upperFrequency, average.upperFrequency, MAX_STEP_CENTS)
  );
}

function blendFifths(average: Fifth, estimate: Fifth, weight: number): Fifth {
  return {
    lowerStringIndex: estimate.lowerStringIndex,
    lowerFrequency: (1 - weight) * average.lowerFrequency + weight * estimate.lowerFrequency,
    upperFrequency: (1 - weight) * average.upperFrequency + weight * estimate.upperFrequency,
  };
}

/** Passes a fifth once several estimates agree on it, smooths it, and holds it over brief gaps. */
export class FifthTracker {
  private average: Fifth | null = null;
  private agreementCount = 0;
  private missCount = 0;

  get fifth(): Fifth | null {
    return this.agreementCount >= MIN_AGREEMENT_COUNT ? this.average : null;
  }

  /** Whether the latest estimate confirmed `fifth`, as opposed to its being held. */
  get isSounding(): boolean {
    return this.fifth !== null && this.missCount === 0;
  }

  addEstimate(estimate: Fifth | null): void {
    if (estimate && this.average && continuesFifth(estimate, this.average)) {
      this.agreementCount++;
      this.missCount = 0;
      const weight = Math.max(SMOOTHING_WEIGHT, 1 / this.agreementCount);
      this.average = blendFifths(this.average, estimate, weight);
    } else if (this.fifth && this.missCount < MAX_MISS_COUNT) {
      this.missCount++;
    } else {
      this.restartFrom(estimate);
    }
  }

  private restartFrom(estimate: Fifth | null): void {
    this.average = estimate;
    this.agreementCount = estimate ? 1 : 0;
    this.missCount = 0;
  }
}
