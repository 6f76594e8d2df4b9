import { getWeekday, toInstant, toWallTime } from '@upbow/shared/dates';
import type {
  Clock,
  PermissionStatus,
  ReminderScheduler,
  ReminderText,
} from '@upbow/shared/device';
import { getNotificationId } from '@upbow/shared/reminders';

interface PendingReminder {
  time: string;
  day: number | string;
  text: ReminderText;
}

/** One timeout per reminder would overflow after 24 days, and would stall while the computer sleeps. */
const CHECK_INTERVAL_MS = 20_000;

function getPermissionStatus(): PermissionStatus {
  // Safari on iPhone has no Notification API in a tab.
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

/** A browser cannot schedule a notification, so this reminds only while Upbow is open. */
export function createReminderScheduler(clock: Clock): ReminderScheduler {
  const pending = new Map<string, PendingReminder>();
  const openListeners = new Set<() => void>();
  let interval: ReturnType<typeof setInterval> | undefined;
  let lastCheckTime = 0;

  const notifyOpened = (): void => openListeners.forEach((onOpen) => onOpen());

  async function showNotification(id: string, { title, body }: ReminderText): Promise<void> {
    const options = { body, tag: id, icon: '/icon-192.png' };
    // Chrome on Android shows notifications only through a service worker. Development has none.
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) {
      navigator.serviceWorker.onmessage = notifyOpened;
      await registration.showNotification(title, options);
    } else {
      new Notification(title, options).onclick = notifyOpened;
    }
  }

  function showDueReminders(): void {
    const [previousTime, now] = [lastCheckTime, clock.getTime()];
    lastCheckTime = now;
    const timeZone = clock.getTimeZone();
    const { date } = toWallTime(now, timeZone);
    pending.forEach(({ time, day, text }, id) => {
      const isToday = day === date || day === getWeekday(date);
      const dueTime = isToday ? toInstant({ date, time }, timeZone) : Infinity;
      if (dueTime > previousTime && dueTime <= now) {
        void showNotification(id, text);
      }
    });
  }

  function restartChecks(): void {
    clearInterval(interval);
    lastCheckTime = clock.getTime();
    interval = pending.size > 0 ? setInterval(showDueReminders, CHECK_INTERVAL_MS) : undefined;
  }

  function scheduleDays(
    time: string,
    days: readonly (number | string)[],
    text: ReminderText,
  ): Promise<string[]> {
    days.forEach((day) => pending.set(getNotificationId(time, day), { time, day, text }));
    restartChecks();
    return Promise.resolve(days.map((day) => getNotificationId(time, day)));
  }

  return {
    schedule: scheduleDays,
    scheduleOnDates: scheduleDays,
    listScheduledIds: () => Promise.resolve([...pending.keys()]),
    cancel(ids) {
      // A reminder may have fallen due since the last check.
      showDueReminders();
      ids.forEach((id) => pending.delete(id));
      restartChecks();
      return Promise.resolve();
    },
    permissionStatus: () => Promise.resolve(getPermissionStatus()),
    async requestPermission() {
      if (getPermissionStatus() === 'undetermined') {
        await Notification.requestPermission();
      }
    },
    subscribeToOpen(onOpen) {
      openListeners.add(onOpen);
      return () => openListeners.delete(onOpen);
    },
  };
}
