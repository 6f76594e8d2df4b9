import FFT from 'fft.js';

/** Keeps the A string's fifth partial, the highest one measured, well below the Nyquist frequency. */
const TARGET_RATE = 7350;
/** About 70 ms, which puts seven bins between neighbouring partials of G and D. */
const WINDOW_LENGTH = 512;
const BIN_COUNT = WINDOW_LENGTH / 2;
/** Covers the window at the lowest rate that a whole decimation factor can give. */
export const SPECTRUM_HISTORY_SECONDS = 0.095;

export interface Peak {
  frequency: number;
  power: number;
}

/** The power spectrum of the latest samples of `history`. */
export class Spectrum {
  private readonly factor: number;
  private readonly binHz: number;
  /** A triangular low-pass filter, against aliasing. */
  private readonly taps: number[];
  private readonly fft = new FFT(WINDOW_LENGTH);
  private readonly hannWindow = Float32Array.from(
    { length: WINDOW_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
  );
  private readonly samples = new Float32Array(WINDOW_LENGTH);
  private readonly complexBins = new Float32Array(2 * WINDOW_LENGTH);
  private readonly powers = new Float32Array(BIN_COUNT);

  constructor(
    private readonly history: Float32Array,
    sampleRate: number,
  ) {
    const factor = Math.round(sampleRate / TARGET_RATE);
    this.factor = factor;
    this.binHz = sampleRate / factor / WINDOW_LENGTH;
    this.taps = Array.from(
      { length: 2 * factor - 1 },
      (_, tap) => factor - Math.abs(tap + 1 - factor),
    );
  }

  /** Must be called after `history` changes. */
  updatePowers(): void {
    const { complexBins, powers } = this;
    this.decimateAndWindow();
    this.fft.realTransform(complexBins, this.samples);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = complexBins[2 * bin]!;
      const imaginary = complexBins[2 * bin + 1]!;
      powers[bin] = real * real + imaginary * imaginary;
    }
  }

  /** The power of a partial at `frequency`: the three bins of the window's main lobe. */
  getPowerAt(frequency: number): number {
    const bin = this.getBin(frequency);
    return this.sumBins(bin - 1, bin + 1);
  }

  getPowerBelow(frequency: number): number {
    return this.sumBins(0, this.getBin(frequency));
  }

  /** The strongest local maximum between two frequencies. */
  findPeak(minFrequency: number, maxFrequency: number): Peak | null {
    const { powers } = this;
    const lastBin = this.getBin(maxFrequency);
    let peakBin = 0;
    let peakPower = 0;
    for (let bin = this.getBin(minFrequency); bin <= lastBin; bin++) {
      const power = powers[bin]!;
      if (power > peakPower && power > powers[bin - 1]! && power >= powers[bin + 1]!) {
        peakBin = bin;
        peakPower = power;
      }
    }
    return peakPower > 0 ? this.interpolatePeak(peakBin) : null;
  }

  /** This ratio of three magnitudes is exact for a steady sine under a Hann window. */
  private interpolatePeak(bin: number): Peak {
    const before = Math.sqrt(this.powers[bin - 1]!);
    const centre = Math.sqrt(this.powers[bin]!);
    const after = Math.sqrt(this.powers[bin + 1]!);
    const offset = (2 * (after - before)) / (before + 2 * centre + after);
    return { frequency: (bin + offset) * this.binHz, power: this.sumBins(bin - 1, bin + 1) };
  }

  private decimateAndWindow(): void {
    const { factor, hannWindow, history, samples, taps } = this;
    const tapCount = taps.length;
    let start = history.length - tapCount - (WINDOW_LENGTH - 1) * factor;
    for (let index = 0; index < WINDOW_LENGTH; index++, start += factor) {
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) {
        sum += taps[tap]! * history[start + tap]!;
      }
      samples[index] = sum * hannWindow[index]!;
    }
  }

  private getBin(frequency: number): number {
    return Math.round(frequency / this.binHz);
  }

  private sumBins(firstBin: number, lastBin: number): number {
    const { powers } = this;
    let sum = 0;
    for (let bin = firstBin; bin <= lastBin; bin++) {
      sum += powers[bin]!;
    }
    return sum;
  }
}
