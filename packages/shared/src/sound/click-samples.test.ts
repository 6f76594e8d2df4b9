import { expect, test } from 'vitest';

import { createClickSamples } from './click-samples';

const LEVELS = ['accent', 'beat', 'subdivision'];

const getPeak = (samples) => Math.max(...samples.map(Math.abs));

test('each level is quieter than the one above it', () => {
  const [accent, beat, subdivision] = LEVELS.map((level) =>
    getPeak(createClickSamples(level, 48000)),
  );

  expect(beat).toBeLessThan(accent);
  expect(subdivision).toBeLessThan(beat);
});

test.each(LEVELS)('the %s click peaks within its first millisecond', (level) => {
  const samples = createClickSamples(level, 48000);

  expect(getPeak(samples.subarray(0, 48))).toBe(getPeak(samples));
});

test.each(LEVELS)('the %s click ends below -60 dBFS', (level) => {
  expect(getPeak(createClickSamples(level, 48000).subarray(-48))).toBeLessThan(0.001);
});
