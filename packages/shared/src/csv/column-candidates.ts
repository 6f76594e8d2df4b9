import { type Field, matchHeader } from './column-names';
import type { Table } from './table';
import { isBlank } from './text';

export interface Candidate {
  index: number;
  header: string;
  /** The column's cells that are not blank. */
  values: string[];
}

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
