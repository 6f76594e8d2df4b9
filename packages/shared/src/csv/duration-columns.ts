import { type Candidate, listCandidates } from './column-candidates';
import { findHeaderUnit } from './column-names';
import {
  DURATION_UNITS,
  parseDurationCell,
  ROUNDING_TOLERANCE_SECONDS,
  toSeconds,
} from './duration-cell';
import type { Question } from './practice-log';
import type { Row } from './rows';
import type { Table } from './table';

const WHOLE_HOURS_PATTERN = /^\s*\d+\s*$/;
const MINUTES_OF_HOUR_PATTERN = /^\s*[0-5]?\d\s*$/;
const COMPARED_ROW_COUNT = 100;
const MAX_OPTION_COUNT = 10;

/** Finds a duration that is split into a column of whole hours and a column of minutes. */
export function findSplitDuration(table: Table): { hours: number; minutes: number } | null {
  const candidates = listCandidates(table, 'duration');
  const hours = candidates.find(({ header }) => findHeaderUnit(header) === 'hours');
  const minutes = candidates.find(({ header }) => findHeaderUnit(header) === 'minutes');
  if (!hours?.values.length || !minutes) {
    return null;
  }
  // Minutes that only repeated whole hours would be multiples of 60.
  const isSplit =
    hours.values.every((cell) => WHOLE_HOURS_PATTERN.test(cell) || !parseDurationCell(cell)) &&
    minutes.values.some((cell) => MINUTES_OF_HOUR_PATTERN.test(cell) && Number(cell) > 0);
  return isSplit ? { hours: hours.index, minutes: minutes.index } : null;
}

/** Returns one value for each unit that the cell can have, and none if it is not a duration. */
function listPossibleSeconds({ cells }: Row, { index, header }: Candidate): number[] {
  const duration = parseDurationCell(cells[index] ?? '');
  if (!duration) {
    return [];
  }
  if (duration.notation === 'explicit') {
    return [duration.seconds];
  }
  const headerUnit = findHeaderUnit(header);
  const units = headerUnit ? [headerUnit] : DURATION_UNITS;
  return units.map((unit) => toSeconds(duration.amount, unit));
}

function hasConflict(row: Row, first: Candidate, second: Candidate): boolean {
  const differences = listPossibleSeconds(row, first).flatMap((firstSeconds) =>
    listPossibleSeconds(row, second).map((seconds) => Math.abs(seconds - firstSeconds)),
  );
  return differences.length > 0 && Math.min(...differences) > ROUNDING_TOLERANCE_SECONDS;
}

/** Asks for the column if several are named like a duration and differ, as a running total does. */
export function findDurationColumnQuestion(table: Table): Question | undefined {
  const candidates = listCandidates(table, 'duration').slice(0, MAX_OPTION_COUNT);
  const [preferred, ...others] = candidates;
  const rows = table.rows.slice(0, COMPARED_ROW_COUNT);
  const isAmbiguous =
    preferred && others.some((other) => rows.some((row) => hasConflict(row, preferred, other)));
  return isAmbiguous
    ? { kind: 'durationColumn', indexes: candidates.map(({ index }) => index) }
    : undefined;
}
