import type { OnProgress } from '../async';
import { assertFileSize, decodeText, FileError, MAX_CSV_BYTES, readSignature } from '../files';
import { detectLayout, type Layout } from './layout';
import { recoverLines } from './line-recovery';
import { repairQuotes } from './quote-repair';
import { parseRows, type Row } from './rows';

export interface Table {
  headers: string[];
  rows: Row[];
}

/** ZIP, which holds xlsx, ods and numbers files, and the compound file format of xls. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];

function readText(bytes: Uint8Array): string {
  assertFileSize(bytes, MAX_CSV_BYTES);
  const signature = readSignature(bytes, 4);
  if (WORKBOOK_SIGNATURES.includes(signature)) {
    throw new FileError('spreadsheetFormat');
  }
  // NUL is valid UTF-8, but no text file starts with it.
  if (signature.includes('\0')) {
    throw new FileError('notUtf8');
  }
  return decodeText(bytes);
}

function repairRows(rows: Row[], body: string, layout: Layout): Promise<Row[]> {
  const repairedBody = repairQuotes(body, layout);
  return repairedBody === null ? recoverLines(rows, body, layout) : parseRows(repairedBody, layout);
}

/** Splits a CSV file into its header and data rows, or rejects with a `FileError`. */
export async function readTable(bytes: Uint8Array, onProgress?: OnProgress): Promise<Table> {
  const text = readText(bytes).trimEnd();
  if (text === '') {
    throw new FileError('empty');
  }
  const layout = detectLayout(text);
  const headerLines = text.split(layout.newline, layout.headerLineCount);
  const body = text.slice(headerLines.reduce((length, line) => length + line.length + 1, 0));

  const rows = await parseRows(body, layout, onProgress);
  if (rows.length === 0) {
    throw new FileError('empty');
  }
  const table = {
    headers: layout.headers,
    rows: rows.some((row) => row.isMalformed) ? await repairRows(rows, body, layout) : rows,
  };
  onProgress?.(1);
  return table;
}
