import { expect, test } from 'vitest';

import { createTapTempo } from './tap-tempo';

test('uneven taps are averaged', () => {
  expect([0, 520, 990, 1500].map(createTapTempo()).at(-1)).toBe(120);
});

test('a long pause starts a new series', () => {
  expect([0, 500, 9000, 10_000].map(createTapTempo())).toEqual([undefined, 120, undefined, 60]);
});

test('an interval of over twice the previous one starts a new series', () => {
  expect([0, 500, 1000, 3500, 4000].map(createTapTempo()).at(-1)).toBe(120);
});
