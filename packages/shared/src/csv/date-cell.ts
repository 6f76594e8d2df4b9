import { secondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import { type LocalDate, toLocalDate, toTimestamp } from '../dates';
import { normalizeCell } from './text';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The dates of the three orders differ only if the cell is ambiguous. */
export interface DateCell extends Record<DateOrder, LocalDate> {
  text: string;
  /** Set if the cell is a valid date with only one of its day and its month first. */
  provenOrder: DateOrder | null;
  /** Set for "26/3/2", which is a mistyped date unless the file has its years first. */
  needsYearFirst: boolean;
  /** The text after the date. */
  timeText: string;
}

const MAX_CELL_LENGTH = 80;
const MIN_YEAR = 1970;
const UNIX_EPOCH_SERIAL = 25_569;
const SERIAL_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?$/;

/** Folded month names and abbreviations in English, German, French and Spanish. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pvb]r/,
  /^ma[iy]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|aou|ago)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const YEAR_FIRST_PATTERN = /^(\d{4}) ?[-/.年 ] ?(\d{1,2}|[a-z]+) ?[-/.月 ] ?(\d{1,2})(?!\d)日?/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST_PATTERN = /^(\d{1,2}|[a-z]+)[-/., ]+(\d{1,2}|[a-z]+)[-/., ]+(\d{4}|\d\d?)(?![\d:])/;
const SHORT_DATE_PATTERN = /^\d\d([-/.])\d\d?\1\d\d?$/;

const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th|er)\b/;
/** A preposition, or a weekday in parentheses or in Japanese. */
const FILLER_PATTERN = / (?:del?|of)(?= )|\(\D+\)|.曜日/g;
const WEEKDAY_PREFIX_PATTERN = /^[a-z]+[., ]+/;
const TIME_PREFIX_PATTERN = /^[., ]*(?:t|at |um |a las? |a |- )?/;

function parseMonth(text: string): number {
  return Number(text) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
}

function parseYear(text: string): number {
  const year = Number(text);
  return text.length === 2 ? year + (1900 + year < MIN_YEAR ? 2000 : 1900) : year;
}

function createDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = parseYear(yearText);
  const monthIndex = parseMonth(monthText) - 1;
  const day = Number(dayText);
  return year >= MIN_YEAR && isExists(year, monthIndex, day)
    ? toLocalDate(new Date(year, monthIndex, day))
    : null;
}

function matchDate(text: string): DateCell | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  const match = yearFirstMatch ?? YEAR_LAST_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [dateText, first = '', second = '', third = ''] = match;
  const dayFirst = yearFirstMatch
    ? createDate(first, second, third)
    : createDate(third, second, first);
  const monthFirst = yearFirstMatch ? dayFirst : createDate(third, first, second);
  const yearFirst = SHORT_DATE_PATTERN.test(dateText) ? createDate(first, second, third) : null;
  const validDate = dayFirst ?? monthFirst ?? yearFirst;
  if (!validDate) {
    return null;
  }
  const provesOrder = (dayFirst === null) !== (monthFirst === null) && !/[a-z]/.test(dateText);
  const validOrder = dayFirst ? 'dayFirst' : 'monthFirst';
  return {
    text: dateText,
    dayFirst: validDate,
    monthFirst: monthFirst ?? validDate,
    yearFirst: yearFirst ?? validDate,
    provenOrder: provesOrder ? validOrder : null,
    needsYearFirst: !dayFirst && !monthFirst,
    timeText: text.slice(dateText.length).replace(TIME_PREFIX_PATTERN, ''),
  };
}

/**
 * Rewrites the forms that are dates only in a date column: a spreadsheet's serial number, and the
 * two-digit year that comes first under a Japanese header.
 */
export function expandDateCell(cell: string, header: string): string {
  if (SERIAL_PATTERN.test(cell)) {
    const dayCount = Number(cell.replace(',', '.')) - UNIX_EPOCH_SERIAL;
    const timestamp = toTimestamp(Math.round(dayCount * secondsInDay) * 1000);
    return timestamp.replace(Number.isInteger(dayCount) ? /T.*/ : /Z/, '');
  }
  return /[日開終]/.test(header)
    ? cell.replace(/^\d\d[-/.年]\d\d?[-/.月]\d\d?(?!\d)/, '20$&')
    : cell;
}

/** Reads a date with a year, in digits or with a month name, after an optional weekday. */
export function parseDateCell(cell: string): DateCell | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = normalizeCell(cell).replace(ORDINAL_PATTERN, '$1').replace(FILLER_PATTERN, '');
  return matchDate(text.replace(WEEKDAY_PREFIX_PATTERN, '')) ?? matchDate(text);
}
