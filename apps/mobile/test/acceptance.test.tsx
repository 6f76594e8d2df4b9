import { DEFAULT_ACCENT } from '@upbow/shared/records';
import { createHarmonicTone, logDays, logMinutes } from '@upbow/shared/test';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { createColours } from '@/theme';

import { createFakeDevice } from './fake-device';
import {
  advanceTime,
  createOnboardedDevice,
  expectStreak,
  expectText,
  fillField,
  getButton,
  pressButtons,
  renderApp,
} from './render-app';

test('acceptance check 1: empty start', async () => {
  await renderApp({ device: createFakeDevice() });
  await pressButtons('Get started');

  expectStreak('0 days');
  expect(screen.getAllByText('0/15 min')).toHaveLength(4);
  await pressButtons('Calendar');
  expectText(/Nothing this month/);
});

test('acceptance check 2: timer save', async () => {
  await renderApp({ device: createFakeDevice() });
  await pressButtons('Get started', /^Scales, 0/);
  await advanceTime(120_000);
  await pressButtons('Finish', 'Save');

  expect(getButton(/^Scales, 2\/15 min/)).toBeOnTheScreen();
  expectStreak('1 day');
  await pressButtons('Calendar');
  expect(getButton(/11 March 2026, Today, practised 2 min/)).toBeOnTheScreen();
});

test('acceptance check 3: short session', async () => {
  await renderApp();
  await pressButtons(/^Scales, 0/);
  await advanceTime(30_000);
  await pressButtons('Finish');

  expect(getButton('Save')).toBeDisabled();
  expect(getButton('Discard')).toBeEnabled();
});

test('acceptance check 4: manual future date', async () => {
  const { storage } = await renderApp({ path: '/log' });
  const writeCount = storage.writes.length;
  await pressButtons(/^Date:/, / 12 March 2026/, 'Save');

  expectText('The date can’t be in the future.');
  expect(storage.writes).toHaveLength(writeCount);
});

test('acceptance check 5: streak and milestone', async () => {
  await renderApp({ seed: ({ repository }) => logDays(repository, '2026-03-05', 6) });
  await pressButtons('Log a session', 'Save');

  expectText('7-day streak!');
  await pressButtons('Keep going', 'Log a session', 'Save');
  expectStreak('7 days');
  expect(screen.queryByText('7-day streak!')).toBeNull();
});

test('acceptance check 6: grace period', async () => {
  await renderApp({ seed: ({ repository }) => logDays(repository, '2026-03-09', 2) });

  expectStreak('2 days');
  expectText('No practice yet today');
});

test('acceptance check 7: delete recompute', async () => {
  await renderApp({ seed: ({ repository }) => logDays(repository, '2026-03-11') });
  expectStreak('1 day');
  await pressButtons('Calendar', 'Scales', 'Delete', 'Delete');

  expect(getButton(/11 March 2026, Today$/)).toBeOnTheScreen();
  await pressButtons('Today');
  expectStreak('0 days');
});

test('acceptance check 8: insights trend', async () => {
  await renderApp({
    seed: ({ repository }) => logMinutes(repository, { '2026-03-03': 60, '2026-03-10': 90 }),
  });
  await pressButtons('Insights');

  expectText('1 h 30 min');
  expectText('Up 50%');
});

test('acceptance check 9: tuner', async () => {
  const { microphone } = await renderApp();
  await pressButtons('Tune');
  act(() => microphone.playSamples(createHarmonicTone(445, { seconds: 1 })));

  const red = createColours('light', DEFAULT_ACCENT).danger.text;
  expect(screen.getAllByText('A4')[0]).toHaveStyle({ color: red });
  expectText('445.0 Hz · +20 cents');
});

test('acceptance check 10: permission denied', async () => {
  const device = await createOnboardedDevice();
  device.microphone.fault = 'denied';
  await renderApp({ device });
  await pressButtons('Tune', 'Open Settings');

  expectText(/It listens to your violin/);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('acceptance check 11: custom area', async () => {
  await renderApp({ path: '/settings' });
  await pressButtons('Areas and goals', 'Add area');
  await fillField('Name', 'Vibrato');
  await pressButtons('10 min', 'Save', 'Add area');
  await fillField('Name', 'vibrato');
  await pressButtons('Save');

  expectText('You already have an area with this name.');
  await pressButtons('Close', 'Discard', 'Back', 'Today');
  expect(getButton(/^Vibrato, 0\/10 min/)).toBeOnTheScreen();
});

test('acceptance check 12: language', async () => {
  const { reminderScheduler } = await renderApp({ path: '/settings' });
  await pressButtons('Reminders', 'Add reminder', 'Save', 'Back', '日本語');

  expectText('練習項目と目標');
  const titles = new Set(reminderScheduler.listPending().map(({ text }) => text.title));
  expect(titles).toEqual(new Set(['練習の時間です']));
});
