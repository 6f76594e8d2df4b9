import * as z from 'zod';

import { getToday, toInstant, toTimestamp, toWallTime, type WallTime } from '../dates';
import type { Clock } from '../device';
import { toWholeMinutes } from '../practice';
import type { SessionFields } from '../records';
import { pickChangedFields } from './changed-fields';
import { FIELD_ERRORS, minutesField, notesField, tempoField } from './fields';

const valuesSchema = z.object({
  areaId: z.string().min(1, FIELD_ERRORS.areaRequired),
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  minutes: minutesField,
  notes: notesField,
  pieceId: z.string().nullable(),
  tempoBpm: tempoField,
});

export type SessionFormValues = z.input<typeof valuesSchema>;

/** Keeps the exact seconds of a duration unless the player changed its minutes. */
export function applyEditedMinutes(originalSeconds: number, minutes: number): number {
  return minutes === toWholeMinutes(originalSeconds) ? originalSeconds : minutes * 60;
}

export function getStartEndingNow(clock: Clock, durationMinutes: number): WallTime {
  return toWallTime(clock.getTime() - durationMinutes * 60_000, clock.getTimeZone());
}

export function toSessionFormValues(session: SessionFields, clock: Clock): SessionFormValues {
  return {
    areaId: session.areaId,
    date: session.localDate,
    time: toWallTime(session.startedAt, clock.getTimeZone()).time,
    minutes: String(toWholeMinutes(session.durationSeconds)),
    notes: session.notes,
    pieceId: session.pieceId ?? null,
    tempoBpm: String(session.tempoBpm ?? ''),
  };
}

/**
 * Returns the start in the current zone, or `null` if the player left it unchanged. A session from
 * another zone can start on a different date here than its `localDate`.
 */
function getEditedStart(
  entered: WallTime,
  original: SessionFields | undefined,
  clock: Clock,
): WallTime | null {
  if (entered.date !== original?.localDate) {
    return entered;
  }
  const originalStart = toWallTime(original.startedAt, clock.getTimeZone());
  if (entered.time === originalStart.time) {
    return null;
  }
  const movedStart = { ...originalStart, time: entered.time };
  return toInstant(movedStart, clock.getTimeZone()) > clock.getTime() ? entered : movedStart;
}

/** Pass `original` when editing: the fields that were not changed keep their exact values. */
export function createSessionFormSchema(
  clock: Clock,
  original?: SessionFields,
): z.ZodType<SessionFields, SessionFormValues> {
  return valuesSchema.transform(({ date, time, minutes, ...fields }, context) => {
    const timeZone = clock.getTimeZone();
    const start = getEditedStart({ date, time }, original, clock);

    if (start && start.date > getToday(clock)) {
      context.addIssue({ code: 'custom', path: ['date'], message: FIELD_ERRORS.futureDate });
    } else if (start && toInstant(start, timeZone) > clock.getTime()) {
      context.addIssue({ code: 'custom', path: ['time'], message: FIELD_ERRORS.futureTime });
    }
    return {
      ...fields,
      localDate: date,
      startedAt:
        original && !start
          ? original.startedAt
          : toTimestamp(toInstant(start ?? { date, time }, timeZone)),
      durationSeconds: applyEditedMinutes(original?.durationSeconds ?? 0, minutes),
    };
  });
}

/** Applies what the player changed since `original` to `current`, which sync may have updated. */
export function applySessionEdit(
  fields: SessionFields,
  { original, current }: Record<'original' | 'current', SessionFields>,
): SessionFields {
  const changes = pickChangedFields(fields, original);
  // `localDate` and `startedAt` must come from the same revision.
  const { localDate } = changes.startedAt ? fields : current;
  return { ...current, localDate, ...changes };
}
