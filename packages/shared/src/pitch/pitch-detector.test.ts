import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  concatenateSignals,
  createHarmonicTone,
  createSilence,
  createWhiteNoise,
  mixSignals,
} from '../../test/signals';
import { PitchDetector } from './pitch-detector';

/** About 140 ms. */
const SETTLING_FRAME_COUNT = 12;

function detectFrequencies(signal, { sampleRate = 44100, chunkSize = 512 } = {}) {
  const frequencies = [];
  const detector = new PitchDetector(sampleRate, (frequency) => frequencies.push(frequency));
  for (let offset = 0; offset < signal.length; offset += chunkSize) {
    detector.pushSamples(signal.subarray(offset, offset + chunkSize));
  }
  return frequencies;
}

const getErrorCents = (frequency, expected) => Math.abs(1200 * Math.log2(frequency / expected));

/** Infinity if any settled frame has no reading. */
function measureMaxErrorCents(signal, expected, options?) {
  const frequencies = detectFrequencies(signal, options).slice(SETTLING_FRAME_COUNT);
  expect(frequencies).not.toHaveLength(0);
  return Math.max(...frequencies.map((frequency) => getErrorCents(frequency, expected)));
}

const detectReadings = (signal, options?) =>
  detectFrequencies(signal, options).filter((frequency) => frequency > 0);

describe('a steady tone', () => {
  it.each([150, 196, 293.66, 440, 445, 659.26, 1760, 2637, 3600])(
    'reads %d Hz within 1 cent',
    (frequency) => {
      expect(measureMaxErrorCents(createHarmonicTone(frequency), frequency)).toBeLessThan(1);
    },
  );

  it('reads any frequency in range, at any common sample rate, within 2 cents', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 150, max: 3600 }),
        fc.constantFrom(16000, 22050, 32000, 44100, 48000, 88200, 96000),
        (frequency, sampleRate) => {
          const tone = createHarmonicTone(frequency, { sampleRate, seconds: 0.2 });
          expect(measureMaxErrorCents(tone, frequency, { sampleRate })).toBeLessThan(2);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  it('reads a G string with a weak fundamental as G3', () => {
    const tone = createHarmonicTone(196, { partials: [0.05, 1, 0.25, 0.4, 0.1] });

    expect(measureMaxErrorCents(tone, 196)).toBeLessThan(1);
  });

  it('reads a sine', () => {
    expect(measureMaxErrorCents(createHarmonicTone(196, { partials: [1] }), 196)).toBeLessThan(1);
  });

  it('reads a tone that peaks below -50 dBFS', () => {
    expect(measureMaxErrorCents(createHarmonicTone(196, { amplitude: 0.003 }), 196)).toBeLessThan(
      1,
    );
  });

  it('reads a tone with a DC offset', () => {
    expect(
      measureMaxErrorCents(
        createHarmonicTone(440).map((sample) => sample + 0.5),
        440,
      ),
    ).toBeLessThan(1);
  });

  it('reads a tone in noise', () => {
    const signal = mixSignals(createHarmonicTone(440), createWhiteNoise({ amplitude: 0.05 }));

    expect(measureMaxErrorCents(signal, 440)).toBeLessThan(2);
  });
});

describe('the input stream', () => {
  it.each([
    { sampleRate: 48000, chunkSize: 128 },
    { sampleRate: 16000, chunkSize: 4800 },
  ])('reads A4 at $sampleRate Hz in chunks of $chunkSize', (options) => {
    expect(measureMaxErrorCents(createHarmonicTone(440, options), 440, options)).toBeLessThan(2);
  });

  it.each([1, 127, 513, 4800, 100000])('gives identical readings in chunks of %d', (chunkSize) => {
    const signal = mixSignals(createHarmonicTone(440), createWhiteNoise({ amplitude: 0.02 }));

    expect(detectFrequencies(signal, { chunkSize })).toEqual(detectFrequencies(signal));
  });

  it.each([16000, 44100, 48000, 96000])('reports 86 frames a second at %d Hz', (sampleRate) => {
    expect(
      detectFrequencies(createSilence({ sampleRate, seconds: 1 }), { sampleRate }),
    ).toHaveLength(86);
    expect(new PitchDetector(sampleRate, () => {}).frameSeconds).toBeCloseTo(512 / 44100, 4);
  });

  it('recovers from a NaN sample', () => {
    const tone = createHarmonicTone(440);
    tone[100] = NaN;

    expect(measureMaxErrorCents(tone, 440)).toBeLessThan(1);
  });

  it.each([0, NaN, Infinity])('rejects the sample rate %d', (sampleRate) => {
    expect(() => new PitchDetector(sampleRate, () => {})).toThrow(/sampleRate must be/);
  });
});

describe('a changing pitch', () => {
  it.each([0.5, 3])('follows a glide from 440 to 545 Hz in %d s without gaps', (seconds) => {
    const getFrequency = (time) => 440 + (105 * time) / seconds;

    const errors = detectFrequencies(createHarmonicTone(getFrequency, { seconds }))
      .map((frequency, index) => getErrorCents(frequency, getFrequency((index * 512) / 44100)))
      .slice(SETTLING_FRAME_COUNT);

    expect(Math.max(...errors)).toBeLessThan(10);
  });

  it.each([220, 293.66, 660, 880, 1320, 1760])('follows a slur from 440 to %d Hz', (frequency) => {
    const signal = concatenateSignals(
      createHarmonicTone(440),
      createHarmonicTone(frequency, { seconds: 0.15 }),
    );

    expect(getErrorCents(detectFrequencies(signal).at(-1), frequency)).toBeLessThan(1);
  });

  it('follows a crossfade to the seventh harmonic, where the old period still repeats', () => {
    const fadingTone = createHarmonicTone(196).map((sample, index) => sample * 0.9997 ** index);
    const signal = mixSignals(fadingTone, createHarmonicTone(1372, { amplitude: 0.05 }));

    expect(getErrorCents(detectFrequencies(signal).at(-1), 1372)).toBeLessThan(1);
  });
});

describe('sound that is not one note', () => {
  it.each([
    ['silence', createSilence()],
    ['white noise', createWhiteNoise({ seconds: 2 })],
    ['mains hum', createHarmonicTone(60, { partials: [1, 0.5, 0.3] })],
    ['a tone below the range', createHarmonicTone(110)],
    ['a tone above the range', createHarmonicTone(4000)],
  ])('gives no reading for %s', (_name, signal) => {
    expect(detectReadings(signal)).toEqual([]);
  });

  it('stops reading within 60 ms of the end of a tone', () => {
    const signal = concatenateSignals(
      createHarmonicTone(440, { seconds: 0.5 }),
      createSilence({ seconds: 1 }),
    );

    const lastIndex = detectFrequencies(signal).findLastIndex((frequency) => frequency > 0);

    expect(Math.abs(((lastIndex + 1) * 512) / 44100 - 0.5)).toBeLessThan(0.06);
  });

  describe.each([16000, 44100, 48000])('two strings bowed together, at %d Hz', (sampleRate) => {
    it.each([
      ['G and D', 196, 294],
      ['D and A', 293.33, 440],
      ['D and A at A4 = 450 Hz', 300, 450],
      ['A and E', 440, 660],
      ['A and an equal-tempered E', 440, 659.26],
      ['A and a flat E', 440, 652],
    ])('never reads %s as a third note', (_name, lower, upper) => {
      const signal = mixSignals(
        createHarmonicTone(lower, { sampleRate }),
        createHarmonicTone(upper, { sampleRate, seed: 2 }),
      );

      const wrongReadings = detectReadings(signal, { sampleRate }).filter(
        (frequency) => getErrorCents(frequency, lower) > 50 && getErrorCents(frequency, upper) > 50,
      );

      expect(wrongReadings).toEqual([]);
    });
  });
});
