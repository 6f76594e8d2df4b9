import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import type { Clock } from '../device';
import { type LocalDate, toLocalDate } from './local-date';

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export interface WallTime {
  date: LocalDate;
  time: TimeOfDay;
}

const MINUTES_PER_DAY = 24 * 60;
const MILLISECONDS_PER_HOUR = 3_600_000;

/** Wraps around midnight in both directions. */
export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  const minutes = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toWallTime(instant: number | string, timeZone: string): WallTime {
  const zonedTime = toZonedTime(new Date(instant), timeZone);
  return {
    date: toLocalDate(zonedTime),
    time: toTimeOfDay(zonedTime.getHours() * 60 + zonedTime.getMinutes()),
  };
}

/**
 * Returns milliseconds since the Unix epoch. A time in the hour that repeats when daylight saving
 * time ends resolves to its first occurrence.
 */
export function toInstant({ date, time }: WallTime, timeZone: string): number {
  const instant = fromZonedTime(`${date}T${time}`, timeZone).getTime();
  const hourEarlier = instant - MILLISECONDS_PER_HOUR;
  return toWallTime(hourEarlier, timeZone).time === time ? hourEarlier : instant;
}

export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

export function getToday(clock: Clock): LocalDate {
  return toWallTime(clock.getTime(), clock.getTimeZone()).date;
}
