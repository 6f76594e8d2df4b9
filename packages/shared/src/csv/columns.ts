import { COLUMN_ROLES, type Field, matchHeader } from './column-names';
import { expandDateCell, parseDateCell } from './date-cell';
import type { ReadLogOptions } from './practice-log';
import type { Table } from './table';
import { isBlank } from './text';
import { parseTimeCell } from './time-cell';

export type Columns = Record<Exclude<Field, 'time'>, number | null>;

const SAMPLE_SIZE = 20;

interface Candidate {
  index: number;
  header: string;
  samples: string[];
}

/** Returns the columns named after `field`: those with values first, and then by rank. */
function listCandidates({ headers, rows }: Table, field: Field): Candidate[] {
  return headers
    .flatMap((header, index) => {
      const match = matchHeader(header);
      if (match?.field !== field) {
        return [];
      }
      const values = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell));
      return { index, header, rank: match.rank, samples: values.slice(0, SAMPLE_SIZE) };
    })
    .sort(
      (first, second) =>
        Math.sign(second.samples.length) - Math.sign(first.samples.length) ||
        first.rank - second.rank,
    );
}

function hasDates({ header, samples }: Candidate): boolean {
  return samples.some((cell) => parseDateCell(expandDateCell(cell, header)) !== null);
}

function hasTimes({ samples }: Candidate): boolean {
  return samples.filter((cell) => parseTimeCell(cell) !== null).length > samples.length / 2;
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
  const columns: Columns = {
    date: dateColumn?.index ?? findIndex('date'),
    startTime: findIndex('startTime', timeColumns.find(hasTimes)),
    endDate: findIndex('endDate'),
    endTime: findIndex('endTime'),
    duration: findIndex(
      'duration',
      timeColumns.find((column) => !hasTimes(column) && !hasDates(column)),
    ),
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
  return columns;
}
