import type { LocalDate } from '../dates';
import type { Piece } from '../records';
import type { ColumnRole } from './column-names';
import type { DateOrder } from './date-cell';
import type { DurationUnit } from './duration-cell';
import type { ExportMetadata } from './export-format';

export interface ReadLogOptions {
  timeZone: string;
  now: number;
  /** Column indexes that override the detected ones. `null` leaves a role without a column. */
  columns?: Partial<Record<ColumnRole, number | null>>;
  dateOrder?: DateOrder;
  durationUnit?: DurationUnit;
}

export interface LoggedSession {
  /** The same in every read of the same row, and unique within a log. */
  id: string;
  localDate: LocalDate;
  startedAt: string;
  /** If `false`, the row has only a date, and the time in `startedAt` is a default. */
  hasStartTime: boolean;
  label: string | null;
  durationSeconds: number;
  notes: string;
  piece: Pick<Piece, 'title' | 'composer'> | null;
  tempoBpm: number | null;
  /** Present in rows of Upbow's own export. */
  metadata: ExportMetadata | null;
}

export type SkipReason =
  | 'noDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'noDuration'
  | 'invalidDuration'
  | 'tooShort'
  | 'tooLong'
  | 'future'
  | 'notesTooLong'
  | 'malformedRow';

export interface SkippedRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  reason: SkipReason;
  value: string;
}

export type Question =
  | {
      kind: 'dateOrder';
      example: string;
      dayFirst: LocalDate;
      monthFirst: LocalDate;
      yearFirst?: LocalDate;
    }
  | { kind: 'durationColumn'; indexes: number[] }
  | { kind: 'durationUnit'; example: string; options: { unit: DurationUnit; seconds: number }[] }
  | { kind: 'column'; role: ColumnRole }
  | { kind: 'area' };

/** With a `question`, `value` is provisional and serves only the preview. */
export interface Inference<Value> {
  value: Value;
  question?: Question;
}

export interface PracticeLog {
  headers: string[];
  columns: Record<ColumnRole, number | null>;
  sessions: LoggedSession[];
  labels: { label: string | null; sessionCount: number }[];
  skipped: SkippedRow[];
  /** Only the questions that the options leave unanswered. */
  questions: Question[];
}

export interface ImportOptions {
  /** Returning `null` creates an area named `label`, so a `null` label needs an id. */
  getAreaId(label: string | null): string | null;
  /** `index` is the number of areas that precede the new one. */
  getAreaColour(index: number): string;
}
