export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

/**
 * Schedules local notifications. `time` is `HH:mm`, `weekdays` are ISO (Monday is 1) and `dates`
 * are `YYYY-MM-DD`. Ids come from `getNotificationId`, so the same day and time replaces the first.
 */
export interface ReminderScheduler {
  schedule(time: string, weekdays: readonly number[], text: ReminderText): Promise<string[]>;
  /** A weekly trigger cannot skip one day, so such reminders are scheduled date by date. */
  scheduleOnDates(time: string, dates: readonly string[], text: ReminderText): Promise<string[]>;
  cancel(ids: readonly string[]): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(text: ReminderText): Promise<void>;
  /** Calls `onOpen` when the player taps a reminder. Returns an unsubscribe function. */
  subscribeToOpen(onOpen: () => void): () => void;
}
