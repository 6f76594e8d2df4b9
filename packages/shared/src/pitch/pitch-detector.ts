import { DifferenceFunction } from './difference-function';
import type { Dip } from './dip';
import { isCommonPeriodOfFifth } from './double-stop';
import { Downsampler } from './downsampler';
import { type Fifth, findFifth, validateStringFrequencies } from './fifth-finder';
import { FifthTracker } from './fifth-tracker';
import { PeriodFinder } from './period-finder';
import { refinePeriod } from './period-refinement';
import { Spectrum, SPECTRUM_HISTORY_SECONDS } from './spectrum';
import { StabilityGate } from './stability-gate';
import { TransientFilter } from './transient-filter';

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
const PERIOD_HISTORY_SECONDS = WINDOW_SECONDS + 2 * REFINEMENT_SECONDS;
const HISTORY_SECONDS = Math.max(PERIOD_HISTORY_SECONDS, SPECTRUM_HISTORY_SECONDS);
/** -80 dBFS, about the self-noise of a phone's microphone. */
const SILENCE_POWER = 1e-8;
/** 81 ms, about the length of the spectrum's window. */
const FRAMES_PER_FIFTH_ESTIMATE = 7;
/** A note that repeats this exactly leaves no room for a second string, so it needs no spectrum. */
const MAX_SOLO_APERIODICITY = 0.01;

/** A streaming YIN pitch detector for the violin. docs/tuner.md describes its stages. */
export class PitchDetector {
  /** Duration of the input between two calls of `onFrame`. */
  readonly frameSeconds: number;
  private readonly frame: Float32Array;
  private readonly downsampler: Downsampler;
  private readonly difference: DifferenceFunction;
  private readonly periodFinder: PeriodFinder;
  private readonly stabilityGate: StabilityGate;
  private readonly transientFilter: TransientFilter;
  private readonly spectrum: Spectrum;
  private readonly fifthTracker = new FifthTracker();
  private stringFrequencies: readonly number[] | null = null;
  private bufferedCount = 0;
  private frameCount = 0;

  /** `onFrame` receives each frame's frequency in Hz, or 0 for no single note. */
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
    this.transientFilter = new TransientFilter(this.frameSeconds);
    this.spectrum = new Spectrum(history, outputRate);
  }

  /** The open strings that sound together in the latest frame. Null until `listenForFifths`. */
  get fifth(): Fifth | null {
    return this.fifthTracker.fifth;
  }

  /** Takes the targets of G, D, A and E in Hz. A later call replaces them. */
  listenForFifths(stringFrequencies: readonly number[]): void {
    validateStringFrequencies(stringFrequencies);
    this.stringFrequencies = stringFrequencies;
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
    const isAudible = this.difference.power > SILENCE_POWER;
    // Two strings have no single period, and a search that fails is the most expensive.
    const dip = isAudible && !this.fifthTracker.isSounding ? this.periodFinder.findPeriod() : null;
    const isSingleNote = dip !== null && !isCommonPeriodOfFifth(this.difference, dip);
    const isSolo = isSingleNote && dip.aperiodicity <= MAX_SOLO_APERIODICITY;
    this.trackFifth(isAudible && !isSolo);
    const reading = this.stabilityGate.filterEstimate(
      isSingleNote ? this.measureFrequency(dip) : 0,
    );
    return this.transientFilter.filterReading(
      reading,
      dip?.aperiodicity ?? 1,
      this.difference.power,
    );
  }

  private trackFifth(isFifthPossible: boolean): void {
    if (!this.stringFrequencies || ++this.frameCount % FRAMES_PER_FIFTH_ESTIMATE !== 0) {
      return;
    }
    if (isFifthPossible) {
      this.spectrum.updatePowers();
      this.fifthTracker.addEstimate(findFifth(this.spectrum, this.stringFrequencies));
    } else {
      this.fifthTracker.addEstimate(null);
    }
  }

  private measureFrequency(dip: Dip): number {
    const { outputRate } = this.downsampler;
    const period = refinePeriod(this.difference, dip, REFINEMENT_SECONDS * outputRate);
    const frequency = outputRate / period;
    return frequency >= MIN_FREQUENCY && frequency <= MAX_FREQUENCY ? frequency : 0;
  }
}
