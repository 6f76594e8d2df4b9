import { MAX_SESSION_MINUTES } from '../records';
import { type Candidate, listDurationCandidates } from './column-candidates';
import { areHoursAndMinutes, findHeaderUnit } from './column-names';
import { parseDateCell } from './date-cell';
import { type DurationUnit, parseDurationCell, toSeconds } from './duration-cell';
import type { Question } from './practice-log';
import type { Row } from './rows';
import type { Table } from './table';
import { isBlank } from './text';

const WHOLE_HOURS_PATTERN = /^\s*\d*\s*$/;
const COMPARED_ROW_COUNT = 100;
const MAX_OPTION_COUNT = 10;

/** The error of a duration that is rounded to a tenth of an hour. */
const MAX_DIFFERENCE_SECONDS = 180;

/** Whether the column at `index` holds whole hours, and the next column the remaining minutes. */
export function isSplitDuration({ headers, rows }: Table, index: number): boolean {
  if (!areHoursAndMinutes(headers[index] ?? '', headers[index + 1] ?? '')) {
    return false;
  }
  const pairs = rows
    .slice(0, COMPARED_ROW_COUNT)
    .filter(({ cells }) => cells.some(parseDateCell))
    .map(({ cells }) => ({ hours: cells[index] ?? '', minutes: Number(cells[index + 1]) }))
    .filter(({ minutes }) => minutes > 0);
  // Two columns of the same duration have fractional hours, or 60 minutes and more.
  const isSplit = pairs.every(
    ({ hours, minutes }) => isBlank(hours) || (WHOLE_HOURS_PATTERN.test(hours) && minutes < 60),
  );
  return isSplit && pairs.length > 0;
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
  const likelyUnits: DurationUnit[] =
    duration.amount > MAX_SESSION_MINUTES ? ['seconds'] : ['hours', 'minutes'];
  const units = headerUnit ? [headerUnit] : likelyUnits;
  return units.map((unit) => toSeconds(duration.amount, unit));
}

function hasConflict(row: Row, first: Candidate, second: Candidate): boolean {
  const differences = listPossibleSeconds(row, first).flatMap((firstSeconds) =>
    listPossibleSeconds(row, second).map((seconds) => Math.abs(seconds - firstSeconds)),
  );
  return differences.length > 0 && Math.min(...differences) > MAX_DIFFERENCE_SECONDS;
}

/** Asks for the column if several are named like a duration and differ, as a running total does. */
export function findDurationColumnQuestion(table: Table): Question | undefined {
  const candidates = listDurationCandidates(table).slice(0, MAX_OPTION_COUNT);
  const [preferred, ...others] = candidates;
  const rows = table.rows.slice(0, COMPARED_ROW_COUNT);
  const isAmbiguous =
    preferred && others.some((other) => rows.some((row) => hasConflict(row, preferred, other)));
  return isAmbiguous
    ? {
        kind: 'durationColumn',
        indexes: candidates.map(({ index }) => index).sort((first, second) => first - second),
      }
    : undefined;
}
