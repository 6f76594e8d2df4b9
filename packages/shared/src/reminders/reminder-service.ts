import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { TaskQueue } from '../async';
import { type LocalDate, toWallTime } from '../dates';
import type { PermissionStatus, ReminderScheduler, ReminderText } from '../device';
import type { Repository } from '../repository';
import { type DocumentDependencies, DocumentStore } from '../storage';
import { type PlannedReminder, planReminders } from './plan';
import { type Reminder, type ReminderFields, reminderSchema } from './reminder';

interface ReminderDependencies extends DocumentDependencies {
  scheduler: ReminderScheduler;
  /** Returns the text in the player's current language. */
  getText(): ReminderText;
  getTimerDate(): LocalDate | undefined;
}

/** Stores this device's reminders and keeps the scheduler in step with `planReminders`. */
export class ReminderService {
  readonly state: StoreApi<{ value: Reminder[] }>;
  readonly permission = createStore<{ status: PermissionStatus }>(() => ({
    status: 'undetermined',
  }));
  private readonly document: DocumentStore<Reminder[]>;
  private readonly queue = new TaskQueue();
  private appliedSignature = '';

  constructor(
    private readonly repository: Repository,
    private readonly dependencies: ReminderDependencies,
  ) {
    this.document = new DocumentStore(
      { key: 'reminders', schema: z.array(reminderSchema), defaultValue: [] },
      dependencies,
    );
    this.state = this.document.state;
  }

  load(): Promise<void> {
    return this.document.load();
  }

  /** Creates or replaces the reminder `id`, and asks for permission if it is enabled. */
  async saveReminder(id: string, fields: ReminderFields): Promise<void> {
    await this.document.update((reminders) => {
      const scheduledIds = reminders.find((reminder) => reminder.id === id)?.scheduledIds ?? [];
      return [
        ...reminders.filter((reminder) => reminder.id !== id),
        reminderSchema.parse({ ...fields, id, scheduledIds }),
      ].sort((first, second) => (first.time + first.id < second.time + second.id ? -1 : 1));
    });
    // The save does not wait for the permission prompt, which a browser can leave open forever.
    void (fields.enabled ? this.requestPermission() : this.updateSchedule());
  }

  async deleteReminder(id: string): Promise<void> {
    await this.document.update((reminders) => reminders.filter((reminder) => reminder.id !== id));
    await this.updateSchedule();
  }

  async requestPermission(): Promise<void> {
    const { scheduler } = this.dependencies;
    await scheduler.requestPermission(this.dependencies.getText()).catch(() => undefined);
    await this.updateSchedule();
  }

  /** Never rejects: a failed attempt is repeated at the next launch, foreground or save. */
  updateSchedule(): Promise<void> {
    return this.queue.enqueue(() => this.applyPlan()).catch(() => undefined);
  }

  private async applyPlan(): Promise<void> {
    const status = await this.dependencies.scheduler.permissionStatus();
    this.permission.setState({ status });

    const { clock } = this.repository;
    const timeZone = clock.getTimeZone();
    const reminders = status === 'granted' ? this.document.getValue() : [];
    const plans = planReminders(
      reminders,
      { ...this.repository.getData(), timerDate: this.dependencies.getTimerDate() },
      toWallTime(clock.getTime(), timeZone),
    );
    const signature = JSON.stringify([
      plans,
      timeZone,
      this.repository.getData().settings.language,
    ]);
    if (signature === this.appliedSignature) {
      return;
    }

    await this.cancelScheduled();
    const idsByReminder = new Map<string, string[]>();
    for (const plan of plans) {
      idsByReminder.set(plan.id, await this.schedulePlan(plan));
    }
    this.appliedSignature = signature;
    if (this.document.getValue().length > 0) {
      await this.document.update((current) =>
        current.map((reminder) => ({
          ...reminder,
          scheduledIds: idsByReminder.get(reminder.id) ?? [],
        })),
      );
    }
  }

  private schedulePlan({ time, weekdays, dates }: PlannedReminder): Promise<string[]> {
    const { scheduler } = this.dependencies;
    const text = this.dependencies.getText();
    return weekdays.length > 0
      ? scheduler.schedule(time, weekdays, text)
      : scheduler.scheduleOnDates(time, dates, text);
  }

  /** Asks the scheduler, because stored ids are incomplete after a crash or a failed write. */
  private async cancelScheduled(): Promise<void> {
    const { scheduler } = this.dependencies;
    this.appliedSignature = '';
    await scheduler.cancel(await scheduler.listScheduledIds());
  }
}
