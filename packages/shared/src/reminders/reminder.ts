import * as z from 'zod';

import { FIELD_ERRORS } from '../forms';
import { recordIdSchema } from '../records';

/** Eight daily reminders need 56 weekly triggers, which fits iOS's limit. */
export const MAX_REMINDER_COUNT = 8;

export const reminderFormSchema = z.object({
  enabled: z.boolean(),
  time: z.iso.time({ precision: -1 }),
  weekdays: z.array(z.int().min(1).max(7)).min(1, FIELD_ERRORS.weekdayRequired),
  skipIfPracticed: z.boolean(),
});

export const reminderSchema = reminderFormSchema.extend({
  id: recordIdSchema,
  scheduledIds: z.array(z.string()),
});

export type ReminderFields = z.infer<typeof reminderFormSchema>;
export type Reminder = z.infer<typeof reminderSchema>;

export const DEFAULT_REMINDER: ReminderFields = {
  enabled: true,
  time: '18:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  skipIfPracticed: true,
};

/** `day` is an ISO weekday or a date. Equal ids make scheduling idempotent after a crash. */
export function getNotificationId(time: string, day: number | string): string {
  return `reminder-${day}-${time}`;
}
