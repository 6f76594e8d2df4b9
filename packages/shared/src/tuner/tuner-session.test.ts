import { afterEach, expect, test, vi } from 'vitest';

import { createBowedPair, createHarmonicTone, FakeMicrophone } from '../../test';
import { DEFAULT_SETTINGS } from '../records';
import { OPEN_STRINGS } from './notes';
import { TunerSession } from './tuner-session';

const [, D4, A4, E5] = OPEN_STRINGS;

function startSession(settings = {}, microphone = new FakeMicrophone()) {
  const session = new TunerSession(microphone, { ...DEFAULT_SETTINGS, ...settings });
  session.start();
  return {
    session,
    microphone,
    getState: session.state.getState,
    playTone: (frequency, seconds = 1) =>
      microphone.playSamples(createHarmonicTone(frequency, { seconds })),
    playSilence: (seconds) => microphone.playSamples(new Float32Array(seconds * 44_100)),
  };
}

afterEach(() => vi.useRealTimers());

test('445 Hz reads as A4, 20 cents sharp', () => {
  const { playTone, getState } = startSession();
  playTone(445);

  expect(getState().reading).toMatchObject({
    targetNote: A4,
    verdict: 'sharp',
    cents: expect.closeTo(19.56, 0),
  });
});

test.each([
  [1760, 93],
  [2637, 100],
])('%d Hz is note %d in chromatic mode', (frequency, targetNote) => {
  const { playTone, getState } = startSession({ tunerMode: 'chromatic' });
  playTone(frequency);

  expect(getState().reading).toMatchObject({ targetNote, verdict: 'inTune' });
});

test('a plucked note is held long enough to read', () => {
  const { playTone, playSilence, getState } = startSession();
  playTone(440, 0.2);
  playSilence(0.75);

  expect(getState().reading.targetNote).toBe(A4);
});

test('a second of silence clears the reading', () => {
  const { playTone, playSilence, getState } = startSession();
  playTone(440);
  playSilence(1);

  expect(getState().reading).toBeNull();
});

test.each([0, 1, 2, 3])('silence clears a 40 ms note that starts in frame %d', (frameIndex) => {
  const { microphone, playTone, playSilence, getState } = startSession();
  microphone.playSamples(new Float32Array(4096 + 512 * frameIndex));
  playTone(440, 0.04);
  playSilence(2);

  expect(getState().reading).toBeNull();
});

test('an A string wound up to 545 Hz stays the A string, with a warning', () => {
  const { playTone, getState } = startSession();
  playTone((time) => 440 + 35 * time, 3);

  expect(getState().reading).toMatchObject({ targetNote: A4, verdict: 'overtightened' });
});

test('a fresh stroke picks the nearest string again', () => {
  const { playTone, playSilence, getState } = startSession();
  playTone((time) => 440 + 35 * time, 3);
  playSilence(0.5);
  playTone(545);

  expect(getState().reading.targetNote).toBe(E5);
});

test('a tapped string stays the target', () => {
  const { session, playTone, getState } = startSession();
  session.lockString(D4);
  playTone(220);

  expect(getState().reading).toMatchObject({ targetNote: D4, verdict: 'farFlat' });
});

test('a string that holds in tune gets a tick', () => {
  const { playTone, getState } = startSession();
  playTone(440);

  expect(getState().tunedStrings).toEqual([A4]);
});

test('passing through the target earns no tick', () => {
  const { playTone, getState } = startSession();
  playTone((time) => 430 + 20 * time);

  expect(getState().tunedStrings).toEqual([]);
});

test.each([435, 400])('an A string that slips to %d Hz loses its tick', (frequency) => {
  const { playTone, getState } = startSession();
  playTone(440);
  playTone(frequency);

  expect(getState().tunedStrings).toEqual([]);
});

test('a pure fifth below a tuned A gives the D a tick', () => {
  const { microphone, playTone, getState } = startSession();
  playTone(440);
  microphone.playSamples(createBowedPair(440 / 1.5, 0, { seconds: 2 }));

  expect(getState().tunedStrings).toEqual([A4, D4]);
});

test('a pure fifth between two flat strings gives no tick', () => {
  const { microphone, getState } = startSession();
  microphone.playSamples(createBowedPair(430 / 1.5, 0, { seconds: 2 }));

  expect(getState().tunedStrings).toEqual([]);
});

test('continued silence publishes no updates', () => {
  const { session, playSilence } = startSession();
  playSilence(1);
  const listener = vi.fn();
  session.state.subscribe(listener);
  playSilence(1);

  expect(listener).not.toHaveBeenCalled();
});

test('capture resumes by itself after an interruption', () => {
  vi.useFakeTimers();
  const { microphone, playTone, getState } = startSession();
  microphone.activeRequest.onFault('busy');
  vi.advanceTimersByTime(2000);
  playTone(440);

  expect(getState()).toMatchObject({ fault: null, reading: { targetNote: A4 } });
});

test.each([
  [196, 10, 55, 'flat'],
  [293.33, -10, D4, 'sharp'],
  [440, 10, E5, 'sharp'],
  [440, 0, E5, 'inTune'],
])(
  'a fifth on %d Hz, %d cents from pure, finds string %d %s',
  (frequency, widthCents, targetNote, verdict) => {
    const { microphone, getState } = startSession();
    microphone.playSamples(createBowedPair(frequency, widthCents, { seconds: 1.5 }));

    expect(getState().reading).toMatchObject({
      targetNote,
      verdict,
      fifth: { widthCents: expect.closeTo(widthCents, -0.3) },
    });
  },
);
