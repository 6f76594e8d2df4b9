import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  expectText,
  fillField,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

test('the screen stays awake only while the timer runs', async () => {
  const device = await renderApp();
  await pressButtons(/^Scales, 0/);
  expect(device.wakeLockCount).toBe(1);

  await pressButtons('Pause');
  expect(device.wakeLockCount).toBe(0);
});

test('an app killed on the review step reopens on it', async () => {
  const device = await renderApp();
  await pressButtons(/^Scales, 0/, 'Finish');
  await fillField('Minutes', '12');
  screen.unmount();
  await renderApp({ device });

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('12');
});

test('a save plays the success haptic', async () => {
  const device = await renderApp();
  await pressButtons(/^Scales, 0/);
  await advanceTime(60_000);
  await pressButtons('Finish', 'Save');

  expect(device.playHaptic).toHaveBeenLastCalledWith('success');
});

test('a failed save keeps the review open', async () => {
  const device = await renderApp();
  await pressButtons(/^Scales, 0/);
  await advanceTime(60_000);
  await pressButtons('Finish');
  device.storage.remainingWriteCount = 0;
  await pressButtons('Save');

  expectText(/^Couldn’t save/);
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
});

test('discarding asks about an earlier stretch after the clock is set back', async () => {
  await renderApp();
  await pressButtons(/^Scales, 0/);
  await advanceTime(120_000);
  await pressButtons('Technique');
  jest.setSystemTime(Date.now() - 3_600_000);
  await pressButtons('Discard');

  expectText('Discard this session?');
});

test('the review of a session past midnight names the day that it counts for', async () => {
  await renderApp({ now: '2026-03-11T23:58:00+01:00' });
  await pressButtons(/^Scales, 0/);
  await advanceTime(3 * 60_000);
  await pressButtons('Finish');

  expectText(/counts for the day it began: Wednesday/);
});

test('the review does not name the previous day for a stretch that began after midnight', async () => {
  await renderApp({ now: '2026-03-11T23:58:00+01:00' });
  await pressButtons(/^Scales, 0/);
  await advanceTime(3 * 60_000);
  await pressButtons('Technique');
  await advanceTime(60_000);
  await pressButtons('Finish');

  expect(screen.getByLabelText('Scales')).toHaveTextContent(/Wednesday/);
  expect(screen.getByLabelText('Technique')).not.toHaveTextContent(/Wednesday/);
});

test('the dial does not say "Today" for a session that began before midnight', async () => {
  await renderApp({ now: '2026-03-11T23:58:00+01:00' });
  await pressButtons(/^Scales, 0/);
  await advanceTime(3 * 60_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Practising, 3 minutes, 3/15 min');
});
