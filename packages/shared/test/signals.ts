import { SeededRandom } from './fakes/seeded-random';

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

export interface BowedPairOptions extends Omit<SignalOptions, 'amplitude'> {
  /** The level of the upper string relative to the lower. */
  upperGainDb?: number;
  /** Removes the lower string's fundamental, as a phone's microphone does to the G. */
  isFundamentalFiltered?: boolean;
}

/** Three slow sines of this depth move a bowed string's pitch by up to 1.5 cents. */
const JITTER_DEPTH_CENTS = 0.5;

/** Returns a string's seeded pitch deviation in cents, as a function of time in seconds. */
function createJitter(random: SeededRandom) {
  const waves = [4, 9, 17].map((minRate) => ({
    rate: minRate * (1 + random.createFraction()),
    phase: random.createFraction(),
  }));
  return (time: number) =>
    waves.reduce(
      (sum, { rate, phase }) =>
        sum + JITTER_DEPTH_CENTS * Math.sin(2 * Math.PI * (rate * time + phase)),
      0,
    );
}

/**
 * Two strings a fifth apart, with independent jitter and bow noise about 27 dB down.
 * `centsFromPure` is positive for a wide fifth, and may be a function of time in seconds.
 */
export function createBowedPair(
  lowerFrequency: number,
  centsFromPure: number | ((time: number) => number),
  { upperGainDb = 0, isFundamentalFiltered = false, seed = 1, ...format }: BowedPairOptions = {},
) {
  const random = new SeededRandom(seed);
  const getLowerJitter = createJitter(random);
  const getUpperJitter = createJitter(random);
  const getWidth = typeof centsFromPure === 'number' ? () => centsFromPure : centsFromPure;
  const upperGain = 10 ** (upperGainDb / 20);
  const amplitude = 0.7 / (1 + upperGain);
  const lower = createHarmonicTone((time) => lowerFrequency * 2 ** (getLowerJitter(time) / 1200), {
    ...format,
    seed,
    amplitude,
    partials: isFundamentalFiltered ? [0, ...SAWTOOTH_PARTIALS.slice(1)] : SAWTOOTH_PARTIALS,
  });
  const upper = createHarmonicTone(
    (time) => 1.5 * lowerFrequency * 2 ** ((getWidth(time) + getUpperJitter(time)) / 1200),
    { ...format, seed: seed + 1, amplitude: amplitude * upperGain },
  );
  const bowNoise = createWhiteNoise({ ...format, seed, amplitude: 0.011 });
  return mixSignals(mixSignals(lower, upper), bowNoise);
}

/** Adds 200 seeded echoes that decay by 60 dB in 0.5 s, in total 3 dB below the direct sound. */
export function addReverb(
  signal: Float32Array,
  { sampleRate = 44100, seed = 1 }: SignalOptions = {},
) {
  const random = new SeededRandom(seed);
  const echoes = Array.from({ length: 200 }, (_, index) => {
    const seconds = 0.005 + 0.002 * (index + random.createFraction());
    const sign = random.createFraction() < 0.5 ? -1 : 1;
    return { delay: Math.round(seconds * sampleRate), level: sign * 10 ** (-6 * seconds) };
  });
  const gain = Math.SQRT1_2 / Math.hypot(...echoes.map(({ level }) => level));
  const output = signal.slice();
  for (const { delay, level } of echoes) {
    for (let index = delay; index < signal.length; index++) {
      output[index]! += gain * level * signal[index - delay]!;
    }
  }
  return output;
}
