import type { PermissionStatus, ReminderScheduler, ReminderText } from '../../src/device';
import { getNotificationId } from '../../src/reminders';

interface PendingNotification {
  time: string;
  day: number | string;
  text: ReminderText;
}

export class FakeReminderScheduler implements ReminderScheduler {
  status: PermissionStatus = 'undetermined';
  promptAnswer: PermissionStatus = 'granted';
  scheduleCallCount = 0;
  openReminder = () => {};
  private readonly pending = new Map<string, PendingNotification>();

  listPending() {
    return [...this.pending.values()];
  }

  async schedule(time: string, days: readonly (number | string)[], text: ReminderText) {
    this.scheduleCallCount += 1;
    return days.map((day) => {
      const id = getNotificationId(time, day);
      this.pending.set(id, { time, day, text });
      return id;
    });
  }

  scheduleOnDates(time: string, dates: readonly string[], text: ReminderText) {
    return this.schedule(time, dates, text);
  }

  async cancel(ids: readonly string[]) {
    ids.forEach((id) => this.pending.delete(id));
  }

  async listScheduledIds() {
    return [...this.pending.keys()];
  }

  async permissionStatus() {
    return this.status;
  }

  async requestPermission() {
    this.status = this.status === 'undetermined' ? this.promptAnswer : this.status;
  }

  subscribeToOpen(onOpen: () => void) {
    this.openReminder = onOpen;
    return () => {
      this.openReminder = () => {};
    };
  }
}
