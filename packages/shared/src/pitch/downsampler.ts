/** Leaves six samples in a period of the highest note. */
const TARGET_RATE = 22050;
/** A gentle slope: attenuates hum and voices, but low violin notes keep their strong partials. */
const HIGH_PASS_HZ = 500;
/** Just above the highest note: attenuates bow noise, and partials that make dips too narrow. */
const LOW_PASS_HZ = 4000;

function getOnePoleCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}

/** Band-passes and decimates each frame once, and keeps the latest output. */
export class Downsampler {
  /** Input samples per output sample. */
  readonly factor: number;
  readonly outputRate: number;
  /** Output samples, oldest first. */
  readonly history: Float32Array;
  private previousSample = 0;
  private lowPassState = 0;
  private highPassState = 0;

  constructor(inputRate: number, historySeconds: number) {
    this.factor = Math.max(1, Math.round(inputRate / TARGET_RATE));
    this.outputRate = inputRate / this.factor;
    this.history = new Float32Array(Math.ceil(historySeconds * this.outputRate));
  }

  /** The length of `frame` must be a multiple of `factor`. */
  pushFrame(frame: Float32Array): void {
    const { factor, history } = this;
    const lowPass = getOnePoleCoefficient(LOW_PASS_HZ, this.outputRate);
    const highPass = getOnePoleCoefficient(HIGH_PASS_HZ, this.outputRate);
    // Averaging two samples half an output step apart cancels what would alias to low frequencies.
    const halfStep = Math.floor(factor / 2);
    const inputCount = frame.length;
    const outputCount = inputCount / factor;
    let { previousSample, lowPassState, highPassState } = this;
    let outputIndex = history.length - outputCount;

    history.copyWithin(0, outputCount);
    for (let index = 0; index < inputCount; index += factor) {
      const sample = (frame[index]! + frame[index + halfStep]!) / 2;
      // The second average removes the partials near the Nyquist frequency, where one pole is weak.
      lowPassState += lowPass * ((sample + previousSample) / 2 - lowPassState);
      previousSample = sample;
      const output = lowPassState - highPassState;
      highPassState += highPass * output;
      history[outputIndex++] = output;
    }
    this.previousSample = previousSample;
    // A NaN sample would otherwise stay in the filters' feedback indefinitely.
    this.lowPassState = lowPassState || 0;
    this.highPassState = highPassState || 0;
  }
}
