// Bundled into a blank page, where it renders the app's own sound code without a speaker.
import {
  createFirstBeat,
  DEFAULT_SOUND_SETTINGS,
  getNextBeat,
  listClicks,
} from '@upbow/shared/sound';

import { createSynthesizer } from '../../apps/mobile/src/device/audio/synthesizer';

const SAMPLE_RATE = 44_100;

/** Returns the time of each sound that follows 5 ms of silence. */
export async function renderClickOnsets(changes, seconds) {
  const settings = { ...DEFAULT_SOUND_SETTINGS, ...changes };
  const context = new OfflineAudioContext(1, seconds * SAMPLE_RATE, SAMPLE_RATE);
  const synthesizer = createSynthesizer(context);
  let beat = createFirstBeat(0.1, settings);

  function scheduleAhead() {
    for (; beat.time < context.currentTime + 1.5; beat = getNextBeat(beat, settings)) {
      listClicks(beat, settings).forEach(({ time, level }) =>
        synthesizer.scheduleClick(time, level),
      );
    }
  }
  for (let second = 0; second < seconds; second += 1) {
    context
      .suspend(second)
      .then(scheduleAhead)
      .then(() => context.resume());
  }

  const onsets = [];
  let lastSoundIndex = -Infinity;
  (await context.startRendering()).getChannelData(0).forEach((sample, index) => {
    if (Math.abs(sample) > 0.005) {
      if (index - lastSoundIndex > 0.005 * SAMPLE_RATE) {
        onsets.push(index / SAMPLE_RATE);
      }
      lastSoundIndex = index;
    }
  });
  return onsets;
}

/** Renders a tone that is stopped after four seconds. */
export async function renderTone(frequency) {
  const context = new OfflineAudioContext(1, 5 * SAMPLE_RATE, SAMPLE_RATE);
  const stopTone = createSynthesizer(context).startTone([frequency]);
  context
    .suspend(4)
    .then(stopTone)
    .then(() => context.resume());
  const samples = (await context.startRendering()).getChannelData(0);

  const crossings = [];
  for (let index = SAMPLE_RATE; index < 4 * SAMPLE_RATE; index += 1) {
    if (samples[index] < 0 && samples[index + 1] >= 0) {
      crossings.push(index + samples[index] / (samples[index] - samples[index + 1]));
    }
  }
  const edgeLength = 0.005 * SAMPLE_RATE;
  const sound = samples
    .slice(samples.findIndex(Boolean), samples.findLastIndex(Boolean))
    .map(Math.abs);
  const getPeak = (part) => part.reduce((peak, sample) => Math.max(peak, sample));
  return {
    frequency: (SAMPLE_RATE * (crossings.length - 1)) / (crossings.at(-1) - crossings[0]),
    /** The level of the first and last 5 ms, relative to the full level. */
    edgeLevel:
      Math.max(getPeak(sound.slice(0, edgeLength)), getPeak(sound.slice(-edgeLength))) /
      getPeak(sound),
  };
}
