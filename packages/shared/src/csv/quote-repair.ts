import { parseDateCell } from './date-cell';
import type { Layout } from './layout';

/** Returns `null` unless only separators and empty rows follow the closing quote. */
function escapeLastCell(row: string, delimiter: string): string | null {
  const contentStart = row.indexOf('"') + 1;
  const contentEnd = row.lastIndexOf('"');
  if (
    contentEnd < contentStart ||
    row
      .slice(contentEnd + 1)
      .replaceAll(delimiter, '')
      .trim()
  ) {
    return null;
  }
  const content = row.slice(contentStart, contentEnd);
  const isEscaped = !content.replaceAll('""', '').includes('"');
  return isEscaped
    ? row
    : row.slice(0, contentStart) + content.replaceAll('"', '""') + row.slice(contentEnd);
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
  const rows = rowLines.map((lines) => escapeLastCell(lines.join(newline), delimiter));
  return rows.includes(null) ? null : [...leadingLines, ...rows].join(newline);
}
