import { toInstant, toMinuteOfDay } from '@upbow/shared/dates';
import type { Clock, ReminderScheduler, ReminderText } from '@upbow/shared/device';
import { getNotificationId } from '@upbow/shared/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Android freezes a channel's behaviour once it exists. Only its name can change. */
const CHANNEL_ID = 'reminders';

/** Silent, because the tuner would hear the sound. */
const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

async function ensureChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function scheduleDays<Day extends number | string>(
  time: string,
  days: readonly Day[],
  text: ReminderText,
  createTrigger: (day: Day) => Notifications.SchedulableNotificationTriggerInput,
): Promise<string[]> {
  await ensureChannel(text);
  return Promise.all(
    days.map((day) =>
      Notifications.scheduleNotificationAsync({
        identifier: getNotificationId(time, day),
        content: { title: text.title, body: text.body, sound: true },
        trigger: { ...createTrigger(day), channelId: CHANNEL_ID },
      }),
    ),
  );
}

export function createReminderScheduler(clock: Clock): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOUR),
  });

  return {
    schedule: (time, weekdays, text) =>
      scheduleDays(time, weekdays, text, (isoWeekday) => ({
        type: WEEKLY,
        // Expo counts Sunday as 1.
        weekday: (isoWeekday % 7) + 1,
        hour: Math.floor(toMinuteOfDay(time) / 60),
        minute: toMinuteOfDay(time) % 60,
      })),

    scheduleOnDates: (time, dates, text) =>
      scheduleDays(time, dates, text, (date) => ({
        type: DATE,
        date: toInstant({ date, time }, clock.getTimeZone()),
      })),

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },

    async permissionStatus() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 also reports "denied" before the first prompt, which is when the channel is created.
      if (
        Platform.OS === 'android' &&
        status === Notifications.PermissionStatus.DENIED &&
        canAskAgain
      ) {
        const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
        return channel ? 'denied' : 'undetermined';
      }
      return status;
    },

    async requestPermission(text) {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel(text);
      await Notifications.requestPermissionsAsync();
    },

    subscribeToOpen(onOpen) {
      const subscription = Notifications.addNotificationResponseReceivedListener(onOpen);
      return () => subscription.remove();
    },
  };
}
