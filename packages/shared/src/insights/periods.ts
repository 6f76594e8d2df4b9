import {
  DAYS_PER_WEEK,
  getDateInMonth,
  getWeekStart,
  getYearMonth,
  type LocalDate,
  shiftDate,
  shiftDateByMonths,
} from '../dates';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Months and years clamp: one month before 31 March is the last day of February. */
export function shiftByUnit(date: LocalDate, unit: CalendarUnit, count: number): LocalDate {
  switch (unit) {
    case 'day':
      return shiftDate(date, count);
    case 'week':
      return shiftDate(date, count * DAYS_PER_WEEK);
    case 'month':
      return shiftDateByMonths(date, count);
    case 'year':
      return shiftDateByMonths(date, count * 12);
  }
}

function getUnitStart(date: LocalDate, unit: CalendarUnit): LocalDate {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return getWeekStart(date);
    case 'month':
      return getDateInMonth(getYearMonth(date), 1);
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}

/** Returns the day, week, month or year that contains `date`. */
export function getUnitRange(date: LocalDate, unit: CalendarUnit): DateRange {
  const start = getUnitStart(date, unit);
  return { start, end: shiftDate(shiftByUnit(start, unit, 1), -1) };
}

/** Returns the whole units that cover `range`. */
export function splitRange(range: DateRange, unit: CalendarUnit): DateRange[] {
  const parts: DateRange[] = [];
  for (
    let date = getUnitStart(range.start, unit);
    date <= range.end;
    date = shiftByUnit(date, unit, 1)
  ) {
    parts.push(getUnitRange(date, unit));
  }
  return parts;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}
