import { expect, test } from 'vitest';

import { SeededRandom } from '../../test';
import { getCents } from '../pitch';
import { PitchTracker } from './pitch-tracker';

const FRAME_SECONDS = 512 / 44_100;

/** Returns the tracked offset from 440 Hz, in cents, after each of 100 frames. */
function trackFrames(getFrameCents) {
  const tracker = new PitchTracker();
  return Array.from({ length: 100 }, (_, index) => {
    tracker.addFrame(440 * 2 ** (getFrameCents(index) / 1200), FRAME_SECONDS);
    return getCents(tracker.getPitch().frequency, 440);
  });
}

test('jitter and one octave-wrong frame stay within the in-tune band', () => {
  const random = new SeededRandom(1);
  const offsets = trackFrames((index) => (index === 40 ? 1200 : random.createFraction() * 6 - 3));

  expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(3);
});

test.each([5, 6, 7.5])('a vibrato of 25 cents at %d Hz moves the pitch under 3 cents', (rate) => {
  const offsets = trackFrames((index) => 25 * Math.sin(2 * Math.PI * rate * index * FRAME_SECONDS));

  expect(Math.max(...offsets.slice(20).map(Math.abs))).toBeLessThan(3);
});

test('a turning peg is followed with under 120 ms of lag', () => {
  const centsPerSecond = 50;
  const offsets = trackFrames((index) => centsPerSecond * index * FRAME_SECONDS);

  expect(99 * FRAME_SECONDS - offsets[99] / centsPerSecond).toBeLessThan(0.12);
});

test('a new note is reported on its second frame', () => {
  const offsets = trackFrames((index) => (index < 50 ? 0 : 200));

  expect(offsets[51]).toBeCloseTo(200);
});
