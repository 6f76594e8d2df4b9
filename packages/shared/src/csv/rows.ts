import Papa from 'papaparse';

import { type OnProgress, yieldToEventLoop } from '../async';
import { FileError, MAX_CSV_ROWS } from '../files';
import { countLines, type Layout } from './layout';
import { isBlank } from './text';

export interface Row {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
  /** Its quotes do not balance, or it has values beyond the last header. */
  isMalformed: boolean;
}

const MIN_CHUNK_LENGTH = 250_000;

/** An unclosed quote is parsed again with each chunk, so a bounded count keeps parsing linear. */
const MAX_CHUNK_COUNT = 40;

export function createRow(cells: string[], line: number, { headers }: Layout): Row {
  return { line, cells, isMalformed: !cells.slice(headers.length).every(isBlank) };
}

/** A stray quote can join several rows into one, so each of its lines is reported. */
function splitMalformedRow(cells: string[], line: number, { delimiter, newline }: Layout): Row[] {
  return cells
    .join(delimiter)
    .split(newline, MAX_CSV_ROWS + 1)
    .map((text, index) => ({ line: line + index, cells: [text], isMalformed: true }));
}

/** Two ditto marks at the ends of lines parse as one quoted cell, with the second row inside it. */
function hasDittoMarks(cells: string[], { delimiter }: Layout): boolean {
  const lastCell = cells.at(-1) ?? '';
  return /^[\r\n]/.test(lastCell) && lastCell.endsWith(delimiter);
}

/** Parses the text after the header row, and drops empty rows. */
export function parseRows(body: string, layout: Layout, onProgress?: OnProgress): Promise<Row[]> {
  const { delimiter, newline } = layout;
  const rows: Row[] = [];
  let line = layout.headerLineCount + 1;

  const appendRows = ({ data, errors }: Papa.ParseResult<string[]>): void => {
    const errorIndexes = new Set(errors.map((error) => error.row));
    data.forEach((cells, index) => {
      const newRows =
        errorIndexes.has(index) || hasDittoMarks(cells, layout)
          ? splitMalformedRow(cells, line, layout)
          : [createRow(cells, line, layout)];
      newRows.filter((row) => !row.cells.every(isBlank)).forEach((row) => rows.push(row));
      line += countLines(cells, newline);
    });
  };

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline,
      chunkSize: Math.max(MIN_CHUNK_LENGTH, Math.ceil(body.length / MAX_CHUNK_COUNT)),
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
        appendRows(result);
        if (rows.length > MAX_CSV_ROWS) {
          reject(new FileError('tooManyRows'));
          parser.abort();
        } else if (body.length > MIN_CHUNK_LENGTH) {
          onProgress?.(result.meta.cursor / body.length);
          parser.pause();
          yieldToEventLoop()
            .then(() => parser.resume())
            .catch(reject);
        }
      },
      complete: (): void => resolve(rows),
    };
    Papa.parse<string[]>(body, config);
  });
}
