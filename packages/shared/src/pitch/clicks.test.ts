import { describe, expect, it } from 'vitest';

import {
  addReverb,
  createBowedPair,
  createHarmonicTone,
  createSilence,
  mixSignals,
} from '../../test/signals';
import { createClickSamples } from '../sound/click-samples';
import { PitchDetector } from './pitch-detector';

const SAMPLE_RATE = 44100;
const DURATION = { seconds: 1.5 };
const FIRST_CLICK_SECONDS = 0.3;
const FIRST_CLICK_FRAME_INDEX = Math.floor((FIRST_CLICK_SECONDS * SAMPLE_RATE) / 512);

function createClickTrack(bpm, clicksPerBeat) {
  const track = createSilence(DURATION);
  const intervalSeconds = 60 / bpm / clicksPerBeat;
  for (let index = 0; index * intervalSeconds <= 1; index++) {
    const beatLevel = index === 0 ? 'accent' : 'beat';
    const level = index % clicksPerBeat === 0 ? beatLevel : 'subdivision';
    const offset = Math.round((FIRST_CLICK_SECONDS + index * intervalSeconds) * SAMPLE_RATE);
    track.set(createClickSamples(level, SAMPLE_RATE), offset);
  }
  return track;
}

/** Returns the frames from the first click on. */
function detectFrames(signal) {
  const frames = [];
  const detector = new PitchDetector(SAMPLE_RATE, (frequency) =>
    frames.push({ frequency, fifth: detector.fifth }),
  );
  detector.listenForFifths([196, 293.66, 440, 659.26]);
  detector.pushSamples(signal);
  return frames.slice(FIRST_CLICK_FRAME_INDEX);
}

describe.each([
  [20, 1],
  [120, 2],
  [208, 3],
  [300, 4],
])('a metronome at %d BPM with %d clicks a beat', (bpm, clicksPerBeat) => {
  const clicks = createClickTrack(bpm, clicksPerBeat);

  it.each([
    ['dry', clicks],
    ['with reverb', addReverb(clicks)],
  ])('gives no reading alone, %s', (_name, signal) => {
    expect(detectFrames(signal).filter(({ frequency, fifth }) => frequency || fifth)).toEqual([]);
  });

  it.each([196, 293.66, 440, 659.26])(
    'leaves %d Hz read within 5 cents in 95% of frames',
    (expected) => {
      const errors = detectFrames(mixSignals(createHarmonicTone(expected, DURATION), clicks)).map(
        ({ frequency }) => Math.abs(1200 * Math.log2(frequency / expected)),
      );

      expect(errors.filter((error) => error <= 5).length / errors.length).toBeGreaterThan(0.95);
    },
  );

  it('leaves a bowed fifth named in every frame', () => {
    const frames = detectFrames(mixSignals(createBowedPair(440, 5, DURATION), clicks));

    expect(new Set(frames.map(({ fifth }) => fifth?.lowerStringIndex))).toEqual(new Set([2]));
  });
});
