import { parseDateCell } from './date-cell';
import type { Layout } from './layout';

function escapeLastCell(row: string): string {
  const contentStart = row.indexOf('"') + 1;
  const content = row.slice(contentStart, -1);
  const isEscaped = !content.replace(/""/g, '').includes('"');
  return isEscaped ? row : `${row.slice(0, contentStart)}${content.replace(/"/g, '""')}"`;
}

/**
 * Andante wraps its last column in quotes without escaping the quotes inside. Returns `body` with
 * those escaped, or `null` unless every row consists of unquoted cells and one quoted last cell.
 */
export function repairQuotes(body: string, { delimiter, newline, headers }: Layout): string | null {
  const linesByRow: string[][] = [[]];
  for (const line of body.split(newline)) {
    const cells = line.split(delimiter, headers.length);
    const leadingCells = cells.slice(0, -1);
    const startsRow =
      cells.length === headers.length &&
      leadingCells.some((cell) => parseDateCell(cell.replace(/"/g, '')) !== null);
    if (!startsRow) {
      linesByRow.at(-1)?.push(line);
    } else if (cells.at(-1)?.startsWith('"') && !leadingCells.join('').includes('"')) {
      linesByRow.push([line]);
    } else {
      return null;
    }
  }

  const [leadingLines = [], ...rowLines] = linesByRow;
  const rows = rowLines.map((lines) => lines.join(newline));
  const isClosed = (row: string): boolean =>
    row.trimEnd().endsWith('"') && row.indexOf('"') < row.lastIndexOf('"');
  if (!rows.every(isClosed)) {
    return null;
  }
  // Trailing empty lines stay, so that line numbers do not shift.
  const escapedRows = rows.map(
    (row) => escapeLastCell(row.trimEnd()) + row.slice(row.trimEnd().length),
  );
  return [...leadingLines, ...escapedRows].join(newline);
}
