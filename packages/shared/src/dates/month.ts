import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getWeekday, type LocalDate, parseLocalDate, toLocalDate } from './local-date';

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

export const DAYS_PER_WEEK = 7;

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getDateInMonth(month: YearMonth, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Clamps to the last day of a shorter month. */
export function shiftDateByMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Returns the rows of a Monday-first month grid. Cells outside `month` are `null`. */
export function listMonthWeeks(month: YearMonth): (LocalDate | null)[][] {
  const firstDate = getDateInMonth(month, 1);
  const leadingCellCount = getWeekday(firstDate) - 1;
  const dayCount = getDaysInMonth(parseLocalDate(firstDate));
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayOfMonth = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount + 1;
      return dayOfMonth >= 1 && dayOfMonth <= dayCount ? getDateInMonth(month, dayOfMonth) : null;
    }),
  );
}
