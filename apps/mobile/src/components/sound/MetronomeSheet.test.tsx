import { savePiece, saveSessions } from '@upbow/shared/repository';
import { createSessionInput } from '@upbow/shared/test';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  expectText,
  getButton,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

async function startTimerWithMetronome() {
  const device = await renderApp();
  await pressButtons(/^Scales, 0/, 'Metronome', '10 BPM faster', 'Play');
  act(() => router.back());
  await advanceTime(2000);
  return device;
}

test('the metronome keeps running with a control after its sheet closes', async () => {
  await startTimerWithMetronome();

  expect(getButton('Metronome: 90 BPM')).toBeOnTheScreen();
});

test('finishing stops the metronome', async () => {
  const { speaker } = await startTimerWithMetronome();
  await pressButtons('Finish');
  await advanceTime(1000);

  expect(speaker.openOutputCount).toBe(0);
});

test('the review offers the metronome’s tempo', async () => {
  await startTimerWithMetronome();
  await pressButtons('Finish');

  expect(screen.getByLabelText('Tempo reached (BPM)')).toHaveDisplayValue('90');
});

test('picking a piece recalls its last tempo', async () => {
  async function seedHistory({ repository }) {
    await savePiece(repository, 'giga', {
      title: 'Giga',
      composer: '',
      status: 'learning',
      targetBpm: 72,
    });
    await saveSessions(repository, [
      createSessionInput('2026-03-10', { pieceId: 'giga', tempoBpm: 58 }),
    ]);
  }
  await renderApp({ seed: seedHistory, path: '/timer' });
  await pressButtons('Giga', 'Metronome');

  expectText('58 BPM');
});

test('reaching an area’s goal plays one cue', async () => {
  const { speaker } = await renderApp();
  await pressButtons(/^Scales, 0/);
  await advanceTime(14 * 60_000);
  expect(speaker.chimeCount).toBe(0);

  await advanceTime(3 * 60_000);
  expect(speaker.chimeCount).toBe(1);
});

test('the metronome keeps the screen awake without a timer', async () => {
  const device = await renderApp({ path: '/metronome' });
  await pressButtons('Play');

  expect(device.wakeLockCount).toBe(1);
});
