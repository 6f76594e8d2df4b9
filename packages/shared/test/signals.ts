import { SeededRandom } from './seeded-random';

export interface SignalOptions {
  seconds?: number;
  sampleRate?: number;
  /** Upper bound of the peak, in 0..1. */
  amplitude?: number;
  seed?: number;
}

export interface ToneOptions extends SignalOptions {
  /** Relative amplitudes, from the fundamental up. */
  partials?: readonly number[];
}

/** A bowed string moves as a sawtooth, whose partial k has the amplitude 1/k. */
const SAWTOOTH_PARTIALS = Array.from({ length: 12 }, (_, index) => 1 / (index + 1));

/** A harmonic tone with seeded phases. `frequency` is in Hz, or a function of time in seconds. */
export function createHarmonicTone(
  frequency: number | ((time: number) => number),
  {
    seconds = 0.5,
    sampleRate = 44100,
    amplitude = 0.4,
    seed = 1,
    partials = SAWTOOTH_PARTIALS,
  }: ToneOptions = {},
) {
  const random = new SeededRandom(seed);
  const gain = amplitude / partials.reduce((sum, level) => sum + level, 0);
  const harmonics = partials.map((level, index) => ({
    multiple: index + 1,
    level: gain * level,
    startPhase: 2 * Math.PI * random.createFraction(),
  }));
  let phase = 0;
  return createSilence({ seconds, sampleRate }).map((_, index) => {
    const fundamental = typeof frequency === 'number' ? frequency : frequency(index / sampleRate);
    phase += (2 * Math.PI * fundamental) / sampleRate;
    let sample = 0;
    for (const { multiple, level, startPhase } of harmonics) {
      if (multiple * fundamental < sampleRate / 2) {
        sample += level * Math.sin(multiple * phase + startPhase);
      }
    }
    return sample;
  });
}

export function createWhiteNoise({
  seconds = 0.5,
  sampleRate = 44100,
  amplitude = 0.4,
  seed = 1,
}: SignalOptions = {}) {
  const random = new SeededRandom(seed);
  return createSilence({ seconds, sampleRate }).map(
    () => amplitude * (2 * random.createFraction() - 1),
  );
}

export function createSilence({ seconds = 0.5, sampleRate = 44100 }: SignalOptions = {}) {
  return new Float32Array(Math.round(seconds * sampleRate));
}

/** The sum of both signals, with the length of the first. */
export function mixSignals(first: Float32Array, second: Float32Array) {
  return first.map((sample, index) => sample + (second[index] ?? 0));
}

export function concatenateSignals(...signals: Float32Array[]) {
  return Float32Array.from(signals.flatMap((signal) => [...signal]));
}
