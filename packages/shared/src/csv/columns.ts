import { type Candidate, listCandidates } from './column-candidates';
import { COLUMN_ROLES, type Field } from './column-names';
import { expandDateCell, parseDateCell } from './date-cell';
import { findSplitDuration } from './duration-columns';
import type { ReadLogOptions } from './practice-log';
import type { Table } from './table';
import { parseTimeCell } from './time-cell';

/** With `extraMinutes`, the `duration` column holds whole hours. */
export type Columns = Record<Exclude<Field, 'time'> | 'extraMinutes', number | null>;

const SAMPLE_SIZE = 20;

/** Words such as "Morning" and whole numbers such as bar numbers. */
const NON_TIME_PATTERN = /^(\P{N}+|\s*\d+\s*)$/u;

function hasDates({ header, values }: Candidate): boolean {
  const samples = values.slice(0, SAMPLE_SIZE);
  return samples.some((cell) => parseDateCell(expandDateCell(cell, header)) !== null);
}

function hasTimes({ values }: Candidate): boolean {
  const samples = values.slice(0, SAMPLE_SIZE);
  return samples.filter((cell) => parseTimeCell(cell) !== null).length > samples.length / 2;
}

function canHoldTimes({ values }: Candidate): boolean {
  return !values.every((cell) => NON_TIME_PATTERN.test(cell));
}

/** Finds the columns by name. A column in `overrides` is not detected for any other role. */
export function findColumns(table: Table, overrides: ReadLogOptions['columns'] = {}): Columns {
  const assignedIndexes = new Set(Object.values(overrides));
  const listUnassigned = (field: Field): Candidate[] =>
    listCandidates(table, field).filter(({ index }) => !assignedIndexes.has(index));
  const findIndex = (field: Field, fallback?: Candidate): number | null =>
    (listUnassigned(field)[0] ?? fallback)?.index ?? null;

  const timeColumns = listUnassigned('time');
  const dateColumn = [
    ...listUnassigned('date'),
    ...listCandidates(table, 'startTime'),
    ...timeColumns,
  ].find(hasDates);
  const startColumn = listUnassigned('startTime').find(canHoldTimes) ?? timeColumns.find(hasTimes);
  const columns: Columns = {
    date: dateColumn?.index ?? findIndex('date'),
    startTime: startColumn?.index ?? null,
    endDate: findIndex('endDate'),
    endTime: listUnassigned('endTime').find(canHoldTimes)?.index ?? null,
    duration: findIndex(
      'duration',
      timeColumns.find((column) => !hasTimes(column) && !hasDates(column)),
    ),
    extraMinutes: null,
    label: findIndex('label'),
    notes: findIndex('notes'),
    piece: findIndex('piece'),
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
  const splitDuration = overrides.duration === undefined && findSplitDuration(table);
  return splitDuration
    ? { ...columns, duration: splitDuration.hours, extraMinutes: splitDuration.minutes }
    : columns;
}
