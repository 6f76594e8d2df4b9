import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  concatenateSignals,
  createBowedPair,
  createHarmonicTone,
  createSilence,
  createWhiteNoise,
  mixSignals,
} from '../../test/signals';
import { PitchDetector } from './pitch-detector';

const FRAME_SECONDS = 512 / 44100;
/** About 350 ms. */
const SETTLING_FRAME_COUNT = 30;

const getStringFrequencies = (a4) => [-14, -7, 0, 7].map((semitones) => a4 * 2 ** (semitones / 12));
const getCentsFromPure = (fifth) =>
  1200 * Math.log2(fifth.upperFrequency / fifth.lowerFrequency / 1.5);
const addBowNoise = (signal) => mixSignals(signal, createWhiteNoise({ amplitude: 0.05 }));

/** Returns `detector.fifth` of each frame. */
function detectFifths(signal, { sampleRate = 44100, a4 = 440 } = {}) {
  const fifths = [];
  const detector = new PitchDetector(sampleRate, () => fifths.push(detector.fifth));
  detector.listenForFifths(getStringFrequencies(a4));
  detector.pushSamples(signal);
  return fifths;
}

describe('two open strings bowed together', () => {
  const results = fc
    .sample(
      fc.record({
        lowerStringIndex: fc.constantFrom(0, 1, 2),
        a4: fc.integer({ min: 405, max: 450 }),
        offsetCents: fc.integer({ min: -30, max: 30 }),
        centsFromPure: fc.integer({ min: -20, max: 20 }),
        upperGainDb: fc.integer({ min: -10, max: 10 }),
        sampleRate: fc.constantFrom(16000, 32000, 44100, 48000, 96000),
      }),
      { seed: 1, numRuns: 40 },
    )
    .map((pair, index) => {
      const target = getStringFrequencies(pair.a4)[pair.lowerStringIndex];
      const signal = createBowedPair(target * 2 ** (pair.offsetCents / 1200), pair.centsFromPure, {
        ...pair,
        seed: index + 1,
        isFundamentalFiltered: pair.lowerStringIndex === 0,
      });
      return { pair, fifths: detectFifths(signal, pair).slice(SETTLING_FRAME_COUNT) };
    });

  it('names the pair in every settled frame', () => {
    for (const { pair, fifths } of results) {
      expect(new Set(fifths.map((fifth) => fifth?.lowerStringIndex))).toEqual(
        new Set([pair.lowerStringIndex]),
      );
    }
  });

  it('measures the width within 1 cent in 95% of frames', () => {
    const errors = results.flatMap(({ pair, fifths }) =>
      fifths.map((fifth) => Math.abs(getCentsFromPure(fifth) - pair.centsFromPure)),
    );

    expect(errors.filter((error) => error <= 1).length / errors.length).toBeGreaterThan(0.95);
  });

  it('follows a turning peg with under 300 ms of lag', () => {
    const getWidth = (time) => 20 * time - 20;

    const lags = detectFifths(createBowedPair(293.66, getWidth, { seconds: 2 }))
      .map((fifth, index) =>
        fifth ? (getWidth(index * FRAME_SECONDS) - getCentsFromPure(fifth)) / 20 : Infinity,
      )
      .slice(SETTLING_FRAME_COUNT);

    expect(Math.max(...lags.map(Math.abs))).toBeLessThan(0.3);
  });

  it('holds the pair over a bow change', () => {
    const stroke = createBowedPair(440, 5);
    const signal = concatenateSignals(stroke, createWhiteNoise({ seconds: 0.1 }), stroke);

    expect(detectFifths(signal).slice(SETTLING_FRAME_COUNT)).not.toContain(null);
  });

  it.each([
    ['silence', createSilence({ seconds: 0.4 })],
    ['one string', createHarmonicTone(440, { seconds: 0.4 })],
  ])('drops the pair after 400 ms of %s', (_name, ending) => {
    expect(detectFifths(concatenateSignals(createBowedPair(440, 5), ending)).at(-1)).toBeNull();
  });
});

describe('other sound', () => {
  it.each([196, 220, 293.66, 392, 440, 659.26])(
    'names no pair for one note at %d Hz',
    (frequency) => {
      expect(detectFifths(addBowNoise(createHarmonicTone(frequency))).filter(Boolean)).toEqual([]);
    },
  );

  it.each([
    ['white noise', createWhiteNoise({ seconds: 2 })],
    ['a stopped fifth a semitone above D and A', createBowedPair(311.13, 0)],
    [
      'an A3 without its fundamental',
      addBowNoise(createHarmonicTone(220, { partials: [0, 1, 0.4, 0.4, 0.2, 0.1, 0.1, 0.1, 0.1] })),
    ],
    [
      'a D with the A string ringing in sympathy',
      addBowNoise(createBowedPair(293.66, 0, { upperGainDb: -25 })),
    ],
  ])('names no pair for %s', (_name, signal) => {
    expect(detectFifths(signal).filter(Boolean)).toEqual([]);
  });
});

describe('listenForFifths', () => {
  it('replaces the targets when called again', () => {
    const detector = new PitchDetector(44100, () => {});
    detector.listenForFifths(getStringFrequencies(440));
    detector.listenForFifths(getStringFrequencies(415));

    detector.pushSamples(createBowedPair(415, 0));

    expect(detector.fifth.lowerStringIndex).toBe(2);
  });

  it.each([[[196, 294, 440]], [[196, 294, NaN, 660]], [[392, 587, 880, 1319]]])(
    'rejects the targets %j',
    (targets) => {
      const detector = new PitchDetector(44100, () => {});

      expect(() => detector.listenForFifths(targets)).toThrow(/stringFrequencies must be/);
    },
  );
});
