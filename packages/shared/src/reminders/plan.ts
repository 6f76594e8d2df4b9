import {
  getWeekday,
  type LocalDate,
  shiftDate,
  type TimeOfDay,
  toEpochDay,
  type WallTime,
} from '../dates';
import { findPracticeDay } from '../practice';
import type { PracticeData } from '../repository';
import type { Reminder } from './reminder';

export interface PlannedReminder {
  id: string;
  time: TimeOfDay;
  /** Repeating triggers. Empty if the reminder is scheduled by date. */
  weekdays: number[];
  dates: LocalDate[];
}

interface PlanningData extends Pick<PracticeData, 'history' | 'restDays'> {
  /** The date of the active timer, which counts as practised before it is saved. */
  timerDate: LocalDate | undefined;
}

/** iOS keeps only this many pending notifications per app. */
export const MAX_PENDING_NOTIFICATIONS = 64;

function isDue(reminder: Reminder, date: LocalDate, data: PlanningData, now: WallTime): boolean {
  return (
    reminder.weekdays.includes(getWeekday(date)) &&
    !data.restDays.has(toEpochDay(date)) &&
    (date > now.date || reminder.time > now.time) &&
    !(reminder.skipIfPracticed && (date === data.timerDate || findPracticeDay(data.history, date)))
  );
}

/** Returns everything that should be scheduled at `now`. Dated reminders share the free slots. */
export function planReminders(
  reminders: readonly Reminder[],
  data: PlanningData,
  now: WallTime,
): PlannedReminder[] {
  const today = toEpochDay(now.date);
  const hasComingRestDay = [...data.restDays].some((day) => day >= today);
  const entries = reminders
    .filter((reminder) => reminder.enabled)
    .map((reminder) => {
      const weekdays = reminder.skipIfPracticed || hasComingRestDay ? [] : reminder.weekdays;
      const plan: PlannedReminder = { id: reminder.id, time: reminder.time, weekdays, dates: [] };
      return { reminder, plan };
    });
  const datedEntries = entries.filter(({ plan }) => plan.weekdays.length === 0);
  let freeSlotCount =
    MAX_PENDING_NOTIFICATIONS - entries.flatMap(({ plan }) => plan.weekdays).length;

  for (
    let date = now.date;
    freeSlotCount > 0 && datedEntries.length > 0;
    date = shiftDate(date, 1)
  ) {
    for (const { reminder, plan } of datedEntries) {
      if (freeSlotCount > 0 && isDue(reminder, date, data, now)) {
        plan.dates.push(date);
        freeSlotCount -= 1;
      }
    }
  }
  return entries.map(({ plan }) => plan);
}
