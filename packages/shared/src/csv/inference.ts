import { secondsInDay } from 'date-fns/constants';

import { MAX_SESSION_SECONDS, MIN_SESSION_SECONDS } from '../records';
import type { DateCell, DateOrder } from './date-cell';
import {
  DURATION_UNITS,
  type DurationUnit,
  type Notation,
  ROUNDING_TOLERANCE_SECONDS,
  toSeconds,
} from './duration-cell';
import type { ParsedRow } from './parsed-row';
import type { Inference } from './practice-log';

/** Hours are rarely written with this many decimals. */
const DAY_FRACTION_PATTERN = /[.,]\d{4}/;

/** The usual unit of each notation, and the smaller one that it sometimes has. */
const NOTATION_UNITS = {
  decimal: { usualUnit: 'minutes', rareUnit: 'seconds' },
  sexagesimal: { usualUnit: 'hours', rareUnit: 'minutes' },
} as const;

function countYears(dates: readonly DateCell[], order: DateOrder): number {
  return new Set(dates.map((date) => date[order].slice(0, 4))).size;
}

/** One date such as 14/03 settles the order of the whole file. */
export function inferDateOrder(dates: readonly DateCell[]): Inference<DateOrder> {
  const provenOrders = new Set(dates.flatMap((date) => date.provenOrder ?? []));
  const [value = 'dayFirst'] = provenOrders;
  const ambiguousDate = dates.find((date) => date.dayFirst !== date.monthFirst);
  const example = ambiguousDate ?? dates[0];
  // Read with the year last, 26-03-02 and 26-03-03 would be a year apart.
  if (example && countYears(dates, 'yearFirst') < countYears(dates, value)) {
    const { text, dayFirst, monthFirst, yearFirst } = example;
    return {
      value: 'yearFirst',
      question: { kind: 'dateOrder', example: text, dayFirst, monthFirst, yearFirst },
    };
  }
  if (!ambiguousDate || provenOrders.size === 1) {
    return { value };
  }
  const { text, dayFirst, monthFirst } = ambiguousDate;
  // Dots are the separator of day-first locales only.
  return provenOrders.size === 0 && text.includes('.')
    ? { value }
    : { value, question: { kind: 'dateOrder', example: text, dayFirst, monthFirst } };
}

/** Allows pauses for up to half of the time between the start and the end. */
function isPlausibleDuration(seconds: number, { startTime, endTime }: ParsedRow): boolean {
  if (!startTime || !endTime) {
    return seconds >= MIN_SESSION_SECONDS && seconds <= MAX_SESSION_SECONDS;
  }
  const elapsedSeconds =
    (endTime.secondOfDay - startTime.secondOfDay + secondsInDay) % secondsInDay;
  return (
    seconds >= Math.max(MIN_SESSION_SECONDS, elapsedSeconds / 2) &&
    seconds <= elapsedSeconds + ROUNDING_TOLERANCE_SECONDS
  );
}

/** Takes the unit that makes most durations valid, and asks if another does over half as well. */
export function inferDurationUnit(
  rows: readonly ParsedRow[],
  notation: Notation,
): Inference<DurationUnit> {
  const samples = rows.flatMap((row) =>
    row.duration?.notation === notation ? { row, amount: row.duration.amount } : [],
  );
  const countValid = (unit: DurationUnit): number =>
    samples.filter(({ row, amount }) => isPlausibleDuration(toSeconds(amount, unit), row)).length;

  const { usualUnit, rareUnit } = NOTATION_UNITS[notation];
  const counts = {
    days: samples.some(({ row }) => DAY_FRACTION_PATTERN.test(row.text.duration))
      ? countValid('days')
      : 0,
    hours: countValid('hours'),
    minutes: countValid('minutes'),
    seconds: notation === 'decimal' ? countValid('seconds') : 0,
  };
  const bestCount = Math.max(...Object.values(counts));
  const units = (['days', ...DURATION_UNITS] as const).filter(
    (unit) =>
      counts[unit] > bestCount / 2 && (unit !== rareUnit || counts[unit] > counts[usualUnit]),
  );
  const value = units.includes(usualUnit) ? usualUnit : (units[0] ?? usualUnit);
  const [example] = samples;
  if (!example || units.length < 2) {
    return { value };
  }
  const options = units.map((unit) => ({ unit, seconds: toSeconds(example.amount, unit) }));
  return {
    value,
    question: { kind: 'durationUnit', example: example.row.text.duration, options },
  };
}
