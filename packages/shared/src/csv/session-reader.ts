import {
  type LocalDate,
  shiftDate,
  toTimeOfDay,
  toTimestamp,
  toWallTime,
  ZoneConverter,
} from '../dates';
import {
  bpmSchema,
  isWithinLength,
  MAX_NOTES_LENGTH,
  MAX_PIECE_TEXT_LENGTH,
  MAX_SESSION_SECONDS,
  MIN_SESSION_SECONDS,
  normalizeName,
} from '../records';
import type { DateOrder } from './date-cell';
import { type DurationUnit, type Notation, toSeconds } from './duration-cell';
import { type ExportMetadata, parseMetadata } from './export-format';
import type { ParsedRow } from './parsed-row';
import type { LoggedSession, SkippedRow, SkipReason } from './practice-log';
import { deriveRecordId, truncateName } from './text';
import type { ClockTime } from './time-cell';

interface SessionReaderOptions {
  timeZone: string;
  now: number;
  dateOrder: DateOrder;
  durationUnits: Record<Notation, DurationUnit>;
}

type SessionStart = Pick<LoggedSession, 'localDate' | 'startedAt'>;

const NOON: ClockTime = { secondOfDay: 12 * 3600, offsetMinutes: null };
const MAX_SKIPPED_VALUE_LENGTH = 80;

function skipRow(row: ParsedRow, reason: SkipReason, value: string): SkippedRow {
  return {
    line: row.source.line,
    reason,
    value: truncateName(value.trim(), MAX_SKIPPED_VALUE_LENGTH),
  };
}

/** A row whose date or time was edited in a spreadsheet is no longer the exported session. */
function readMetadata({ text, startTime }: ParsedRow, date: LocalDate): ExportMetadata | null {
  const metadata = parseMetadata(text.metadata);
  const time = startTime && toTimeOfDay(Math.floor(startTime.secondOfDay / 60));
  return metadata?.localDate === date && metadata.time === time ? metadata : null;
}

function readPiece({ text }: ParsedRow): LoggedSession['piece'] {
  const title = truncateName(text.piece.trim(), MAX_PIECE_TEXT_LENGTH);
  return title ? { title, composer: truncateName(text.composer, MAX_PIECE_TEXT_LENGTH) } : null;
}

/** Accepts one number with any text around it, as in "♩ = 96". */
function readTempo({ text }: ParsedRow): number | null {
  const digits = /^\D*(\d+)\D*$/.exec(text.tempo)?.[1];
  return digits ? (bpmSchema.safeParse(Number(digits)).data ?? null) : null;
}

/**
 * Identifies a row as written, so independently of the device's zone. A start time identifies a
 * session even after its project was renamed. Changing this key makes old files import twice.
 */
function getRowKey(
  { startTime, text }: ParsedRow,
  date: LocalDate,
  durationSeconds: number,
): string {
  const identity =
    startTime?.secondOfDay ?? [text.label, text.piece, text.notes].map(normalizeName);
  return JSON.stringify([date, durationSeconds, identity]);
}

/** Converts the rows of one file to sessions, in order. */
export class SessionReader {
  private readonly occurrenceCounts = new Map<string, number>();
  private readonly zoneConverter: ZoneConverter;

  constructor(private readonly options: SessionReaderOptions) {
    this.zoneConverter = new ZoneConverter(options.timeZone);
  }

  readRow(row: ParsedRow): LoggedSession | SkippedRow {
    const { source, text } = row;
    if (source.isMalformed) {
      return skipRow(row, 'malformedRow', source.cells.join(' '));
    }
    if (!row.date || (row.date.needsYearFirst && this.options.dateOrder !== 'yearFirst')) {
      return skipRow(row, text.date ? 'invalidDate' : 'noDate', text.date);
    }
    if (text.startTime && !row.startTime) {
      return skipRow(row, 'invalidTime', text.startTime);
    }
    if (!text.duration && text.endTime && !row.endTime) {
      return skipRow(row, 'invalidTime', text.endTime);
    }
    const date = row.date[this.options.dateOrder];
    const durationSeconds = text.duration
      ? this.readDuration(row)
      : this.readElapsedSeconds(row, date);
    if (durationSeconds === null) {
      return skipRow(row, text.duration ? 'invalidDuration' : 'noDuration', text.duration);
    }
    if (durationSeconds < MIN_SESSION_SECONDS || durationSeconds > MAX_SESSION_SECONDS) {
      const reason = durationSeconds < MIN_SESSION_SECONDS ? 'tooShort' : 'tooLong';
      return skipRow(row, reason, text.duration || `${text.startTime}–${text.endTime}`);
    }
    if (!isWithinLength(text.notes, MAX_NOTES_LENGTH)) {
      return skipRow(row, 'notesTooLong', text.notes);
    }
    const metadata = readMetadata(row, date);
    const start = metadata ?? this.readStart(date, row.startTime);
    if (!start) {
      return skipRow(row, 'future', text.date);
    }
    return {
      id: this.assignId(getRowKey(row, date, durationSeconds), metadata),
      localDate: start.localDate,
      startedAt: start.startedAt,
      hasStartTime: row.startTime !== null,
      label: text.label.trim() || null,
      durationSeconds,
      notes: text.notes,
      piece: readPiece(row),
      tempoBpm: readTempo(row),
      metadata,
    };
  }

  /** Identical rows are numbered, so each is a session of its own. */
  private assignId(rowKey: string, metadata: ExportMetadata | null): string {
    const key = metadata?.id ?? rowKey;
    const occurrenceIndex = this.occurrenceCounts.get(key) ?? 0;
    this.occurrenceCounts.set(key, occurrenceIndex + 1);
    return metadata && occurrenceIndex === 0
      ? metadata.id
      : deriveRecordId(`session:${key}:${occurrenceIndex}`);
  }

  private readDuration({ duration }: ParsedRow): number | null {
    if (!duration) {
      return null;
    }
    return duration.notation === 'explicit'
      ? duration.seconds
      : toSeconds(duration.amount, this.options.durationUnits[duration.notation]);
  }

  /** Without an end date, an end before the start is on the next day. */
  private readElapsedSeconds(
    { startTime, endDate, endTime }: ParsedRow,
    date: LocalDate,
  ): number | null {
    if (!startTime || !endTime) {
      return null;
    }
    const lastDate =
      endDate?.[this.options.dateOrder] ??
      shiftDate(date, endTime.secondOfDay < startTime.secondOfDay ? 1 : 0);
    return (this.resolveInstant(lastDate, endTime) - this.resolveInstant(date, startTime)) / 1000;
  }

  /** Returns `null` for a start in the future. */
  private readStart(date: LocalDate, time: ClockTime | null): SessionStart | null {
    const { now, timeZone } = this.options;
    const instant = this.resolveInstant(date, time ?? NOON);
    if (instant > now) {
      const isUntimedToday = !time && date === toWallTime(now, timeZone).date;
      return isUntimedToday ? { localDate: date, startedAt: toTimestamp(now) } : null;
    }
    // UTC does not say where the player was. With any other offset, `date` is already local.
    const isUtc = time?.offsetMinutes === 0;
    return {
      localDate: isUtc ? toWallTime(instant, timeZone).date : date,
      startedAt: toTimestamp(instant),
    };
  }

  private resolveInstant(date: LocalDate, { secondOfDay, offsetMinutes }: ClockTime): number {
    if (offsetMinutes !== null) {
      return Date.parse(`${date}T00:00:00Z`) + (secondOfDay - offsetMinutes * 60) * 1000;
    }
    return this.zoneConverter.toInstant(date, secondOfDay);
  }
}
