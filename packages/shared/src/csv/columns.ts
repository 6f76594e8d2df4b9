import {
  type Candidate,
  hasDates,
  hasTimes,
  listCandidates,
  listDurationCandidates,
} from './column-candidates';
import { COLUMN_ROLES, type Field, findHeaderUnit } from './column-names';
import { parseDurationCell } from './duration-cell';
import { isSplitDuration } from './duration-columns';
import type { ReadLogOptions } from './practice-log';
import type { Table } from './table';

/** With `extraMinutes`, the `duration` column holds whole hours. */
export type Columns = Record<Exclude<Field, 'time'> | 'extraMinutes', number | null>;

/** A "Time of day" column can hold words such as "Morning". */
function hasDigits({ values }: Candidate): boolean {
  return values.some((cell) => /\p{N}/u.test(cell));
}

/** A sheet with one column per area can have a "Piece (min)" column. */
function hasMinutes({ header, values }: Candidate): boolean {
  return findHeaderUnit(header) !== undefined && values.every((cell) => parseDurationCell(cell));
}

/** Finds the columns by name. A column in `overrides` is not detected for any other role. */
export function findColumns(table: Table, overrides: ReadLogOptions['columns'] = {}): Columns {
  const assignedIndexes = new Set(Object.values(overrides));
  const isUnassigned = ({ index }: Candidate): boolean => !assignedIndexes.has(index);
  const listUnassigned = (field: Field): Candidate[] =>
    listCandidates(table, field).filter(isUnassigned);
  const findIndex = (field: Field): number | null => listUnassigned(field)[0]?.index ?? null;

  const timeColumns = listUnassigned('time');
  const dateColumn = [
    ...listUnassigned('date'),
    ...listCandidates(table, 'startTime'),
    ...timeColumns,
  ].find(hasDates);
  const startColumn = listUnassigned('startTime').find(hasDigits) ?? timeColumns.find(hasTimes);
  const columns: Columns = {
    date: dateColumn?.index ?? findIndex('date'),
    startTime: startColumn?.index ?? null,
    endDate: findIndex('endDate'),
    endTime: listUnassigned('endTime').find(hasDigits)?.index ?? null,
    duration: listDurationCandidates(table).find(isUnassigned)?.index ?? null,
    extraMinutes: null,
    label: findIndex('label'),
    notes: findIndex('notes'),
    piece: listUnassigned('piece').find((column) => !hasMinutes(column))?.index ?? null,
    composer: findIndex('composer'),
    tempo: findIndex('tempo'),
    metadata: findIndex('metadata'),
  };
  for (const role of COLUMN_ROLES) {
    const index = overrides[role];
    if (index !== undefined) {
      columns[role] = index;
    }
  }
  if (overrides.duration !== undefined || columns.duration === null) {
    return columns;
  }
  const hoursIndex = [columns.duration, columns.duration - 1].find((index) =>
    isSplitDuration(table, index),
  );
  return hoursIndex === undefined
    ? columns
    : { ...columns, duration: hoursIndex, extraMinutes: hoursIndex + 1 };
}
