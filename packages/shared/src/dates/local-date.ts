import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

const EPOCH_DATE: LocalDate = '1970-01-01';

/** Returns midnight of `date` in the runtime's zone, for date-fns and Intl. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/** Consecutive dates have consecutive epoch days, regardless of daylight saving time. */
export function toEpochDay(date: LocalDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date: LocalDate): number {
  return getISODay(parseLocalDate(date));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return shiftDate(date, 1 - getWeekday(date));
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(firstDate, index));
}
