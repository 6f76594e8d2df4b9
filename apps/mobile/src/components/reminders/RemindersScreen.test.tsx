import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeDevice } from '../../../test/fake-device';
import {
  advanceTime,
  expectText,
  fillField,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

async function renderWithReminder(promptAnswer = 'granted') {
  const device = await renderApp({ path: '/settings' });
  device.reminderScheduler.promptAnswer = promptAnswer;
  await pressButtons('Reminders', 'Add reminder', 'Save');
  return device;
}

test('onboarding schedules its optional reminder', async () => {
  const { reminderScheduler } = await renderApp({ device: createFakeDevice() });
  fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);
  await pressButtons('Get started');

  expect(reminderScheduler.listPending()[0]).toMatchObject({ day: '2026-03-11', time: '18:00' });
});

test('saving a session cancels today’s reminder', async () => {
  const { reminderScheduler } = await renderWithReminder();
  await pressButtons('Back', 'Today', 'Log a session', 'Save');

  expect(reminderScheduler.listPending()[0].day).toBe('2026-03-12');
});

test('the permission banner goes once permission is granted', async () => {
  const { reminderScheduler, lifecycle } = await renderWithReminder('denied');
  expectText(/Notifications are off/);
  reminderScheduler.status = 'granted';
  act(() => lifecycle.setForeground(true));
  await advanceTime();

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test.each(['/settings', '/about'])('a tap on a reminder opens Today from %s', async (path) => {
  const { reminderScheduler } = await renderApp({ path });
  act(() => reminderScheduler.openReminder());
  await advanceTime();

  expectText('No practice yet today');
});

test('deleting all data cancels the notifications and empties storage', async () => {
  const { reminderScheduler, storage } = await renderWithReminder();
  await pressButtons('Back', 'Delete all data');
  await fillField('Type DELETE to confirm', 'delete');
  await pressButtons('Delete');

  expect([reminderScheduler.listPending(), [...storage.values.keys()]]).toEqual([[], []]);
});

test('deleting all data works on a full disk', async () => {
  const { storage } = await renderWithReminder();
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await pressButtons('Back', 'Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButtons('Delete');

  expect(storage.values.size).toBe(0);
});
