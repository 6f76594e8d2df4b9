import Papa from 'papaparse';

import { mapInTimeSlices } from '../async';
import type { Layout } from './layout';
import { createRow, type Row } from './rows';

/** Returns `null` if `line` opens a quote without closing it. */
function splitLine(line: string, { delimiter, newline }: Layout): string[] | null {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline });
  if (errors.length === 0) {
    return data[0] ?? [];
  }
  // A hand-typed cell such as `"Spring" sonata` is not a quoted cell.
  const hasPairedQuotes = line.split('"').length % 2 === 1;
  return hasPairedQuotes ? line.split(delimiter) : null;
}

/** Parses each line that a stray quote merged into one cell as a row of its own. */
export function recoverLines(rows: readonly Row[], body: string, layout: Layout): Promise<Row[]> {
  const lines = body.split(layout.newline, rows.at(-1)?.line);

  return mapInTimeSlices(rows, (row) => {
    const isUnsplit = row.isMalformed && row.cells.length === 1;
    const line = lines[row.line - layout.headerLineCount - 1] ?? '';
    const cells = isUnsplit && splitLine(line.trimEnd(), layout);
    return cells ? createRow(cells, row.line, layout) : row;
  });
}
