import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createTestDevice, FakeSpeaker } from '../../test';
import { DEFAULT_SETTINGS } from '../records';
import { SoundPlayer } from './sound-player';

async function createPlayer(settings = {}) {
  const speaker = new FakeSpeaker();
  const getTuning = () => ({ ...DEFAULT_SETTINGS, referenceA4: 442 });
  const player = new SoundPlayer({ ...createTestDevice(), speaker, getTuning });
  await player.changeSettings(settings);
  return { player, speaker };
}

function listTempos({ clicks }) {
  return clicks.slice(1).map(({ time }, index) => Math.round(60 / (time - clicks[index].time)));
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a bar has an accent, beats and subdivisions', async () => {
  const { player, speaker } = await createPlayer({ beatsPerBar: 2, clicksPerBeat: 2 });
  player.startMetronome();
  vi.advanceTimersByTime(2000);

  expect(speaker.clicks.slice(0, 5).map(({ level }) => level)).toEqual([
    'accent',
    'subdivision',
    'beat',
    'subdivision',
    'accent',
  ]);
});

test('the trainer adds its step every few bars and stops at the target', async () => {
  const { player, speaker } = await createPlayer({
    bpm: 60,
    beatsPerBar: 1,
    isTrainerOn: true,
    trainerStepBpm: 10,
    trainerBarCount: 2,
    trainerTargetBpm: 75,
  });
  player.startMetronome();
  vi.advanceTimersByTime(8000);

  expect(listTempos(speaker).slice(0, 8)).toEqual([60, 60, 70, 70, 75, 75, 75, 75]);
});

test('a new tempo applies while the metronome plays', async () => {
  const { player, speaker } = await createPlayer();
  player.startMetronome();
  await player.changeSettings({ bpm: 144 });
  vi.advanceTimersByTime(2000);

  expect(listTempos(speaker).at(-1)).toBe(144);
});

test('a beat that was already scheduled does not bring the old tempo back on screen', async () => {
  const { player } = await createPlayer();
  player.startMetronome();
  await player.changeSettings({ bpm: 144 });
  vi.advanceTimersByTime(200);

  expect(player.state.getState().beat.bpm).toBe(144);
});

test('the drone follows the reference pitch and adds a pure fifth', async () => {
  const { player, speaker } = await createPlayer({ droneNote: 57, droneHasFifth: true });
  player.startDrone();

  expect(speaker.toneFrequencies).toEqual([221, 331.5]);
});

test('a call stops everything and closes the output', async () => {
  const { player, speaker } = await createPlayer();
  player.startMetronome();
  player.startDrone();
  speaker.interrupt();
  vi.advanceTimersByTime(1000);

  expect(player.state.getState()).toEqual({ beat: null, tone: null, isPitchAudible: false });
  expect(speaker.openOutputCount).toBe(0);
});

test('the chime stays audible when the metronome stops', async () => {
  const { player } = await createPlayer();
  player.startMetronome();
  player.playChime();
  player.stopMetronome();
  vi.advanceTimersByTime(1000);

  expect(player.state.getState().isPitchAudible).toBe(true);
});

test('turning the trainer off keeps the tempo that it reached', async () => {
  const { player } = await createPlayer({ bpm: 60, isTrainerOn: true, trainerTargetBpm: 64 });
  player.startMetronome();
  vi.advanceTimersByTime(120_000);
  await player.changeSettings({ isTrainerOn: false });

  expect(player.settings.getValue().bpm).toBe(64);
});
