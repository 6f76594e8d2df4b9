import { secondsInDay } from 'date-fns/constants';

import { MAX_SESSION_SECONDS, MIN_SESSION_SECONDS } from '../records';
import { findHeaderUnit } from './column-names';
import { DURATION_UNITS, type DurationUnit, type Notation, toSeconds } from './duration-cell';
import type { ParsedRow } from './parsed-row';
import type { Inference } from './practice-log';

interface Sample {
  row: ParsedRow;
  amount: number;
}

type UnitCounts = Record<DurationUnit, number>;

const ROUNDING_TOLERANCE_SECONDS = 60;

/** As hours, a smaller amount is under ten minutes. As a fraction of a day, it is under four hours. */
const MAX_LIKELY_DAY_FRACTION = 0.16;

const SECONDS_HEADER_PATTERN = /:\s*(ss?|se[ck])\b/i;

/** The usual unit of each notation, and the smaller one that it sometimes has. */
const NOTATION_UNITS = {
  decimal: { usualUnit: 'minutes', rareUnit: 'seconds' },
  sexagesimal: { usualUnit: 'hours', rareUnit: 'minutes' },
} as const;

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

function countPlausibleSamples(samples: readonly Sample[], notation: Notation): UnitCounts {
  const countFor = (unit: DurationUnit): number =>
    samples.filter(({ row, amount }) => isPlausibleDuration(toSeconds(amount, unit), row)).length;
  const hours = countFor('hours');
  const smallAmountCount = samples.filter(({ amount }) => amount < MAX_LIKELY_DAY_FRACTION).length;
  const days =
    notation === 'decimal' && smallAmountCount > samples.length / 2 ? countFor('days') : 0;
  return {
    days: days >= hours ? days : 0,
    hours,
    minutes: countFor('minutes'),
    seconds: notation === 'decimal' ? countFor('seconds') : 0,
  };
}

/** Returns the unit that fits most durations, and any other that does over half as well. */
function listFittingUnits(counts: UnitCounts, notation: Notation): DurationUnit[] {
  const { usualUnit, rareUnit } = NOTATION_UNITS[notation];
  const bestCount = Math.max(...Object.values(counts));
  return (['days', ...DURATION_UNITS] as const).filter(
    (unit) =>
      counts[unit] > bestCount / 2 && (unit !== rareUnit || counts[unit] > counts[usualUnit]),
  );
}

/** A header settles the unit, except that "1:30" minutes can be h:mm and "0.0208" hours a day fraction. */
function listHeaderUnits(
  counts: UnitCounts,
  notation: Notation,
  headerUnit: DurationUnit,
): DurationUnit[] {
  const [largerUnit, smallerUnit] =
    notation === 'decimal' ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
  const isAmbiguous =
    headerUnit === smallerUnit && counts[largerUnit] >= Math.max(counts[smallerUnit], 1);
  return isAmbiguous ? [largerUnit, smallerUnit] : [headerUnit];
}

/** Asks for the unit of the durations in `notation` if several fit. */
export function inferDurationUnit(
  rows: readonly ParsedRow[],
  notation: Notation,
  header: string,
): Inference<DurationUnit> {
  const headerUnit = findHeaderUnit(header);
  if (headerUnit && SECONDS_HEADER_PATTERN.test(header)) {
    return { value: headerUnit };
  }
  const samples = rows.flatMap((row) =>
    row.duration?.notation === notation ? { row, amount: row.duration.amount } : [],
  );
  const counts = countPlausibleSamples(samples, notation);
  const units = headerUnit
    ? listHeaderUnits(counts, notation, headerUnit)
    : listFittingUnits(counts, notation);
  const { usualUnit } = NOTATION_UNITS[notation];
  const value = headerUnit ?? (units.includes(usualUnit) ? usualUnit : (units[0] ?? usualUnit));
  const [example] = samples;
  if (!example || units.length < 2) {
    return { value };
  }
  const options = units.map((unit) => ({ unit, seconds: toSeconds(example.amount, unit) }));
  return { value, question: { kind: 'durationUnit', example: example.row.text.duration, options } };
}
