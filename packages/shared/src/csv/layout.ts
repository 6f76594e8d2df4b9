import Papa from 'papaparse';

import { matchHeader } from './column-names';
import { parseDateCell } from './date-cell';
import { isBlank } from './text';

export interface Layout {
  delimiter: string;
  newline: '\n' | '\r';
  /** Empty strings if the file has no header row. */
  headers: string[];
  /** The number of lines before the first data row. */
  headerLineCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;

/** One known name can be a title or a value, so it does not identify the header row. */
const MIN_KNOWN_FIELD_COUNT = 2;

export function countLines(cells: readonly string[], newline: string): number {
  return cells.join('').split(newline).length;
}

/** Takes the first row with the most known names under any delimiter, or else the widest row. */
export function detectLayout(text: string): Layout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Splitting at LF also reads CRLF, and files that mix the two.
  const newline = /\r*\n|\r/.exec(sample)?.[0] === '\r' ? '\r' : '\n';
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: SAMPLE_ROW_COUNT,
    });
    let lineCount = 0;
    return data.map((cells) => {
      const precedingLineCount = lineCount;
      lineCount += countLines(cells, newline);
      const isData = cells.some((cell) => parseDateCell(cell) !== null);
      const fields = new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
      return {
        delimiter,
        headers: cells.map((cell) => (isData ? '' : cell.trim())),
        headerLineCount: isData ? precedingLineCount : lineCount,
        score: isData || fields.size < MIN_KNOWN_FIELD_COUNT ? 0 : fields.size,
        width: cells.filter((cell) => !isBlank(cell)).length > 1 ? cells.length : 0,
      };
    });
  });
  const { delimiter, headers, headerLineCount } = candidates.reduce((best, candidate) =>
    (candidate.score - best.score || candidate.width - best.width) > 0 ? candidate : best,
  );
  // Without a header row, every line is either read or listed as skipped.
  return {
    delimiter,
    newline,
    headers,
    headerLineCount: headers.some(Boolean) ? headerLineCount : 0,
  };
}
