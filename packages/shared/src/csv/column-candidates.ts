import { type Field, matchHeader } from './column-names';
import { expandDateCell, parseDateCell } from './date-cell';
import type { Table } from './table';
import { isBlank } from './text';
import { parseTimeCell } from './time-cell';

export interface Candidate {
  index: number;
  header: string;
  /** The column's cells that are not blank. */
  values: string[];
}

const SAMPLE_SIZE = 20;

/** Returns the columns named after `field`: those with values first, and then by rank. */
export function listCandidates({ headers, rows }: Table, field: Field): Candidate[] {
  return headers
    .flatMap((header, index) => {
      const match = matchHeader(header);
      if (match?.field !== field) {
        return [];
      }
      const values = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell));
      return { index, header, rank: match.rank, values };
    })
    .sort(
      (first, second) =>
        Math.sign(second.values.length) - Math.sign(first.values.length) ||
        first.rank - second.rank,
    );
}

export function hasDates({ header, values }: Candidate): boolean {
  const samples = values.slice(0, SAMPLE_SIZE);
  return samples.some((cell) => parseDateCell(expandDateCell(cell, header)) !== null);
}

export function hasTimes({ values }: Candidate): boolean {
  const samples = values.slice(0, SAMPLE_SIZE);
  return samples.filter((cell) => parseTimeCell(cell) !== null).length > samples.length / 2;
}

/** A column named "Time" holds durations unless its values are clock times or dates. */
export function listDurationCandidates(table: Table): Candidate[] {
  return [
    ...listCandidates(table, 'duration'),
    ...listCandidates(table, 'time').filter((column) => !hasTimes(column) && !hasDates(column)),
  ];
}
