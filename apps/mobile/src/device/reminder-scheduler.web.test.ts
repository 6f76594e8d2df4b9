import { createReminderScheduler } from './reminder-scheduler.web';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Reminders' };
const showNotification = jest.fn();

/** It is Monday, five seconds before 18:00. */
async function scheduleReminder(weekday) {
  jest.useFakeTimers({ now: new Date('2026-03-02T17:59:55+01:00') });
  const scheduler = createReminderScheduler({
    getTime: () => Date.now(),
    getTimeZone: () => 'Europe/Berlin',
  });
  return { scheduler, ids: await scheduler.schedule('18:00', [weekday], TEXT) };
}

beforeEach(() => {
  showNotification.mockClear();
  globalThis.navigator = {
    serviceWorker: { getRegistration: async () => ({ active: true, showNotification }) },
  };
});

test.each([
  [1, 1],
  [2, 0],
])('a reminder for weekday %d shows %d notifications on Monday', async (weekday, expectedCount) => {
  await scheduleReminder(weekday);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(showNotification).toHaveBeenCalledTimes(expectedCount);
});

test('rescheduling just after the due time does not lose the reminder', async () => {
  const { scheduler, ids } = await scheduleReminder(1);
  await jest.advanceTimersByTimeAsync(10_000);
  await scheduler.cancel(ids);
  await jest.advanceTimersByTimeAsync(0);

  expect(showNotification).toHaveBeenCalledTimes(1);
});
