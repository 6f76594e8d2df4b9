/** Neighbouring samples are nearly redundant, so a few scattered ones represent the window. */
const POINT_COUNT = 64;
/** Head start of the early exit's allowance, in points, so that one outlier cannot end a sum. */
const EARLY_EXIT_SLACK = 5;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** One index in each equal slice of the window, at irregular offsets that no pitch can match. */
function scatterIndices(windowStart: number, windowLength: number): number[] {
  return Array.from({ length: POINT_COUNT }, (_, point) => {
    // A stride coprime to POINT_COUNT spreads the first few points over the whole window.
    const slice = (point * 25) % POINT_COUNT;
    const offset = (point * point * GOLDEN_RATIO) % 1;
    return windowStart + Math.floor(((slice + offset) * windowLength) / POINT_COUNT);
  });
}

/**
 * YIN's squared difference between the latest window and the signal `lag` samples earlier:
 * 0 where the signal repeats exactly, about 1 where it is unrelated.
 *
 * YIN divides by the mean over all shorter lags. That mean tends to twice the window's energy,
 * which is the divisor here, so that any lag can be measured alone.
 */
export class DifferenceFunction {
  private readonly indices: number[];
  private divisor = 0;

  constructor(
    private readonly history: Float32Array,
    windowLength: number,
  ) {
    this.indices = scatterIndices(history.length - windowLength, windowLength);
  }

  /** Mean square of the window. */
  get power(): number {
    return this.divisor / (2 * POINT_COUNT);
  }

  /** Must be called after `history` changes. */
  updateEnergy(): void {
    const { history, indices } = this;
    let energy = 0;
    for (let point = 0; point < POINT_COUNT; point++) {
      const sample = history[indices[point]!]!;
      energy += sample * sample;
    }
    this.divisor = 2 * energy;
  }

  measureLag(lag: number): number {
    const { history, indices } = this;
    let sum = 0;
    for (let point = 0; point < POINT_COUNT; point++) {
      const index = indices[point]!;
      const delta = history[index]! - history[index - lag]!;
      sum += delta * delta;
    }
    return sum / this.divisor;
  }

  /** Like `measureLag`, but returns Infinity as soon as the result is heading above `limit`. */
  measureLagUpTo(lag: number, limit: number): number {
    const { history, indices, divisor } = this;
    const allowancePerPoint = (limit * divisor) / POINT_COUNT;
    let sum = 0;
    for (let point = 0; point < POINT_COUNT; point++) {
      const index = indices[point]!;
      const delta = history[index]! - history[index - lag]!;
      sum += delta * delta;
      if (sum > allowancePerPoint * (point + EARLY_EXIT_SLACK)) {
        return Infinity;
      }
    }
    return sum / divisor;
  }

  /** Whether at most `limit` remains after differencing at both fractional lags in turn. */
  isCancelledByLags(firstLag: number, secondLag: number, limit: number): boolean {
    const maxSum = limit * this.divisor;
    let sum = 0;
    for (let point = 0; point < POINT_COUNT && sum <= maxSum; point++) {
      const index = this.indices[point]!;
      const delta = this.history[index]! - this.interpolateSample(index - firstLag);
      const earlierDelta =
        this.interpolateSample(index - secondLag) -
        this.interpolateSample(index - secondLag - firstLag);
      sum += (delta - earlierDelta) ** 2;
    }
    return sum <= maxSum;
  }

  private interpolateSample(position: number): number {
    const index = Math.floor(position);
    const sample = this.history[index]!;
    return sample + (position - index) * (this.history[index + 1]! - sample);
  }
}
