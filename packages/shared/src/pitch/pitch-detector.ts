import { DifferenceFunction } from './difference-function';
import type { Dip } from './dip';
import { isCommonPeriodOfFifth } from './double-stop';
import { Downsampler } from './downsampler';
import { PeriodFinder } from './period-finder';
import { refinePeriod } from './period-refinement';
import { StabilityGate } from './stability-gate';

/** 150 to 3,600 Hz, widened so that a tone at either end is read in every frame. */
const MIN_FREQUENCY = 149.5;
const MAX_FREQUENCY = 3610;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 384000;
const TARGET_FRAME_SECONDS = 512 / 44100;
/** Three periods of the open G string. */
const WINDOW_SECONDS = 3 / 196;
/** A seventh of a vibrato cycle, over which the pitch barely moves. */
const REFINEMENT_SECONDS = 0.024;
/** The window and the longest lag, with room for the descent to a dip. */
const HISTORY_SECONDS = WINDOW_SECONDS + 2 * REFINEMENT_SECONDS;
/** -80 dBFS, about the self-noise of a phone's microphone. */
const SILENCE_POWER = 1e-8;

/** A streaming YIN pitch detector for the violin. docs/tuner.md describes its stages. */
export class PitchDetector {
  /** Duration of the input between two calls of `onFrame`. */
  readonly frameSeconds: number;
  private readonly frame: Float32Array;
  private readonly downsampler: Downsampler;
  private readonly difference: DifferenceFunction;
  private readonly periodFinder: PeriodFinder;
  private readonly stabilityGate: StabilityGate;
  private bufferedCount = 0;

  /** `onFrame` receives each frame's frequency in Hz, or 0 for no reading. */
  constructor(
    sampleRate: number,
    private readonly onFrame: (frequency: number) => void,
  ) {
    if (!(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
      throw new RangeError(
        `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, received ${sampleRate}`,
      );
    }
    this.downsampler = new Downsampler(sampleRate, HISTORY_SECONDS);
    const { factor, history, outputRate } = this.downsampler;
    this.frame = new Float32Array(factor * Math.round(TARGET_FRAME_SECONDS * outputRate));
    this.frameSeconds = this.frame.length / sampleRate;
    this.difference = new DifferenceFunction(history, Math.round(WINDOW_SECONDS * outputRate));
    this.periodFinder = new PeriodFinder(this.difference, outputRate, MIN_FREQUENCY);
    this.stabilityGate = new StabilityGate(this.frameSeconds);
  }

  /** Takes a chunk of any size, in -1..1, and calls `onFrame` for each frame that it completes. */
  pushSamples(samples: Float32Array): void {
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + this.frame.length - this.bufferedCount);
      this.frame.set(part, this.bufferedCount);
      this.bufferedCount += part.length;
      offset += part.length;
      if (this.bufferedCount === this.frame.length) {
        this.bufferedCount = 0;
        this.onFrame(this.analyseFrame());
      }
    }
  }

  private analyseFrame(): number {
    this.downsampler.pushFrame(this.frame);
    this.difference.updateEnergy();
    const dip = this.difference.power > SILENCE_POWER ? this.periodFinder.findPeriod() : null;
    const isSingleNote = dip !== null && !isCommonPeriodOfFifth(this.difference, dip);
    return this.stabilityGate.filterEstimate(isSingleNote ? this.measureFrequency(dip) : 0);
  }

  private measureFrequency(dip: Dip): number {
    const { outputRate } = this.downsampler;
    const period = refinePeriod(this.difference, dip.lag, REFINEMENT_SECONDS * outputRate);
    const frequency = outputRate / period;
    return frequency >= MIN_FREQUENCY && frequency <= MAX_FREQUENCY ? frequency : 0;
  }
}
