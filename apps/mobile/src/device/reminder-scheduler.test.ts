import { FakeClock } from '@upbow/shared/test';
import { Platform } from 'react-native';

const mockSchedule = jest.fn(async (identifier) => identifier);
const mockSetChannel = jest.fn();
const mockGetChannel = jest.fn();
const mockGetPermissions = jest.fn();
const mockSetHandler = jest.fn();

// Only the modules that reach native code are faked, so the library's own trigger validation runs.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: mockSchedule,
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: mockSetChannel,
  getNotificationChannelAsync: mockGetChannel,
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: mockGetPermissions,
}));
jest.mock('expo-notifications/build/NotificationsHandler', () => ({
  setNotificationHandler: mockSetHandler,
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const { createReminderScheduler } = require('./reminder-scheduler');

const TEXT = { title: 'Title', body: 'Body', channelName: 'Reminders' };
const scheduler = createReminderScheduler(new FakeClock('2026-03-02T10:00+01:00'));

function listNativeTriggers() {
  return mockSchedule.mock.calls.map(([, , trigger]) => trigger);
}

beforeEach(() => jest.clearAllMocks());

test('ISO Monday and Sunday become Expo weekdays 2 and 1', async () => {
  await scheduler.schedule('18:05', [1, 7], TEXT);

  expect(listNativeTriggers()).toEqual([
    { type: 'weekly', weekday: 2, hour: 18, minute: 5, channelId: 'reminders' },
    { type: 'weekly', weekday: 1, hour: 18, minute: 5, channelId: 'reminders' },
  ]);
});

test('dated reminders keep their wall time across a daylight saving change', async () => {
  await scheduler.scheduleOnDates('18:00', ['2026-03-28', '2026-03-29'], TEXT);

  expect(listNativeTriggers()).toMatchObject([
    { type: 'date', timestamp: Date.parse('2026-03-28T18:00+01:00') },
    { type: 'date', timestamp: Date.parse('2026-03-29T18:00+02:00') },
  ]);
});

test('the same day and time always has the same identifier', async () => {
  const firstIds = await scheduler.schedule('18:00', [3], TEXT);

  expect(await scheduler.schedule('18:00', [3], TEXT)).toEqual(firstIds);
});

test('a channel is created on Android only', async () => {
  await scheduler.schedule('18:00', [3], TEXT);

  expect(mockSetChannel).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a reminder that is due in the foreground is shown without sound', async () => {
  createReminderScheduler(new FakeClock('2026-03-02T10:00+01:00'));

  const [{ handleNotification }] = mockSetHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  });
});

test('a permission that cannot be requested again is denied', async () => {
  mockGetPermissions.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await scheduler.permissionStatus()).toBe('denied');
});

if (Platform.OS === 'android') {
  test.each([
    { moment: 'before', channel: null, expectedStatus: 'undetermined' },
    { moment: 'after', channel: { id: 'reminders' }, expectedStatus: 'denied' },
  ])(
    '"denied" $moment the first prompt is $expectedStatus',
    async ({ channel, expectedStatus }) => {
      mockGetPermissions.mockResolvedValue({ status: 'denied', canAskAgain: true });
      mockGetChannel.mockResolvedValue(channel);

      expect(await scheduler.permissionStatus()).toBe(expectedStatus);
    },
  );
}
