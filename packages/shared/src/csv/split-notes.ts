import type { Columns } from './columns';
import type { Row } from './rows';
import { isBlank } from './text';

/**
 * A spreadsheet splits an unquoted note at its commas, and saves the extra cells under blank headers.
 * They are joined again if the notes are the last named column. Otherwise they may have shifted the
 * columns after the notes, so the row is malformed.
 */
export function joinSplitNotes(row: Row, columns: Columns, headers: readonly string[]): Row {
  if (row.isMalformed || columns.notes === null || !headers[columns.notes]) {
    return row;
  }
  const lastNamedIndex = headers.map(Boolean).lastIndexOf(true);
  const isExtraCell = (index: number): boolean =>
    !isBlank(row.cells[index] ?? '') && !Object.values(columns).includes(index);
  let endIndex = lastNamedIndex + 1;
  while (isExtraCell(endIndex)) {
    endIndex += 1;
  }
  if (endIndex === lastNamedIndex + 1 || isBlank(row.cells[columns.notes] ?? '')) {
    return row;
  }
  if (columns.notes !== lastNamedIndex) {
    return { ...row, isMalformed: true };
  }
  const cells = [...row.cells];
  cells[columns.notes] = cells
    .slice(columns.notes, endIndex)
    .map((cell) => cell.trim())
    .join(', ');
  return { ...row, cells };
}
