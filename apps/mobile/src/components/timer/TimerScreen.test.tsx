import { screen } from 'expo-router/testing-library';

import { advanceTime, expectText, fillField, press, renderApp } from '../../../test/render-app';

test('the screen stays awake only while the timer runs', async () => {
  const device = await renderApp();
  await press(/^Scales, 0/);
  expect(device.wakeLockCount).toBe(1);

  await press('Pause');
  expect(device.wakeLockCount).toBe(0);
});

test('an app killed on the review step reopens on it', async () => {
  const device = await renderApp();
  await press(/^Scales, 0/, 'Finish');
  await fillField('Minutes', '12');
  screen.unmount();
  await renderApp({ device });

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('12');
});

test('a save plays the success haptic', async () => {
  const device = await renderApp();
  await press(/^Scales, 0/);
  await advanceTime(60_000);
  await press('Finish', 'Save');

  expect(device.playHaptic).toHaveBeenLastCalledWith('success');
});

test('a failed save keeps the review open', async () => {
  const device = await renderApp();
  await press(/^Scales, 0/);
  await advanceTime(60_000);
  await press('Finish');
  device.storage.remainingWriteCount = 0;
  await press('Save');

  expectText(/^Couldn’t save/);
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
});
