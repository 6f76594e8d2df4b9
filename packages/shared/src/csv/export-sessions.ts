import Papa from 'papaparse';

import { mapInTimeSlices } from '../async';
import { toTimeOfDay, toWallTime } from '../dates';
import { assertFileSize, FileError, MAX_CSV_BYTES, MAX_CSV_ROWS } from '../files';
import { listMonths, toWholeMinutes } from '../practice';
import type { Area, Language, Session } from '../records';
import type { PracticeData } from '../repository';
import { formatMetadata, FORMULA_PATTERN, METADATA_HEADER } from './export-format';

export interface ExportOptions {
  timeZone: string;
  language: Language;
  getAreaName(area: Area | undefined): string;
}

const HEADERS = [
  'Date',
  'Start time',
  'Area',
  'Duration',
  'Piece',
  'Composer',
  'Tempo',
  'Notes',
  METADATA_HEADER,
];

/** Spreadsheets expect semicolons where the comma is the decimal separator. */
const DELIMITERS: Record<Language, string> = { en: ',', ja: ',', de: ';', es: ';', fr: ';' };

function formatDuration(seconds: number): string {
  return `${toTimeOfDay(toWholeMinutes(seconds))}:${String(seconds % 60).padStart(2, '0')}`;
}

function toCells(session: Session, data: PracticeData, options: ExportOptions): string[] {
  const { time } = toWallTime(session.startedAt, options.timeZone);
  const pieceId = session.pieceId ?? null;
  const piece = pieceId === null ? undefined : data.pieces.get(pieceId);
  return [
    session.localDate,
    time,
    options.getAreaName(data.areas.byId.get(session.areaId)),
    formatDuration(session.durationSeconds),
    piece?.title ?? '',
    piece?.composer ?? '',
    String(session.tempoBpm ?? ''),
    session.notes,
    formatMetadata({ ...session, pieceId, time }),
  ];
}

/** Rejects with a `FileError` instead of writing a file that `readTable` would refuse. */
export async function exportSessionsCsv(
  data: PracticeData,
  options: ExportOptions,
): Promise<string> {
  if (data.partialHistoryStart !== null) {
    throw new Error('Cannot export sessions before the whole history has loaded');
  }
  const sessions = listMonths(data.history)
    .flatMap((month) => data.history.get(month) ?? [])
    .flatMap((day) => day.sessions);
  if (sessions.length > MAX_CSV_ROWS) {
    throw new FileError('tooManyRows');
  }
  const config = {
    delimiter: DELIMITERS[options.language],
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  };
  const formatLine = (cells: string[]): string => `${Papa.unparse([cells], config)}\r\n`;
  const lines = await mapInTimeSlices(sessions, (session) =>
    formatLine(toCells(session, data, options)),
  );
  const text = Papa.BYTE_ORDER_MARK + formatLine(HEADERS) + lines.join('');
  assertFileSize(text, MAX_CSV_BYTES);
  return text;
}
