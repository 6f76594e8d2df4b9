import { mapInTimeSlices, type OnProgress, scaleProgress } from '../async';
import { type Columns, findColumns } from './columns';
import type { DateOrder } from './date-cell';
import { inferDateOrder } from './date-inference';
import type { DurationUnit, Notation } from './duration-cell';
import { findDurationColumnQuestion } from './duration-columns';
import { type ParsedRow, parseRow } from './parsed-row';
import type {
  Inference,
  LoggedSession,
  PracticeLog,
  Question,
  ReadLogOptions,
} from './practice-log';
import { SessionReader } from './session-reader';
import { joinSplitNotes } from './split-notes';
import type { Table } from './table';
import { inferDurationUnit } from './unit-inference';

function listColumnQuestions(columns: Columns, rows: readonly ParsedRow[]): Question[] {
  const questions: Question[] = [];
  if (columns.date === null) {
    questions.push({ kind: 'column', role: 'date' });
  }
  if (columns.duration === null && !rows.some((row) => row.startTime && row.endTime)) {
    questions.push({ kind: 'column', role: 'duration' });
  }
  return questions;
}

function countLabels(sessions: readonly LoggedSession[]): PracticeLog['labels'] {
  const counts = new Map<string | null, number>();
  for (const { label } of sessions) {
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label, sessionCount]) => ({ label, sessionCount }));
}

/** Every row of `table` becomes a session or a skipped row. Call it again with each answer. */
export async function readLog(
  table: Table,
  options: ReadLogOptions,
  onProgress?: OnProgress,
): Promise<PracticeLog> {
  const columns = findColumns(table, options.columns);
  const { date, startTime, endTime, duration, label, notes } = columns;
  const rows = await mapInTimeSlices(
    table.rows,
    (row) => parseRow(joinSplitNotes(row, columns, table.headers), columns, table.headers),
    scaleProgress(onProgress, 0, 0.3),
  );

  const dateOrder: Inference<DateOrder> = options.dateOrder
    ? { value: options.dateOrder }
    : inferDateOrder(rows);
  const durationHeader = duration === null ? '' : (table.headers[duration] ?? '');
  const resolveUnit = (notation: Notation): Inference<DurationUnit> => {
    const inference = inferDurationUnit(rows, notation, durationHeader);
    return inference.question && options.durationUnit ? { value: options.durationUnit } : inference;
  };
  const decimalUnit = resolveUnit('decimal');
  const sexagesimalUnit = resolveUnit('sexagesimal');

  const reader = new SessionReader({
    timeZone: options.timeZone,
    now: options.now,
    dateOrder: dateOrder.value,
    durationUnits: { decimal: decimalUnit.value, sexagesimal: sexagesimalUnit.value },
  });
  const results = await mapInTimeSlices(
    rows,
    (row) => reader.readRow(row),
    scaleProgress(onProgress, 0.3, 1),
  );
  const sessions = results.filter((result) => 'id' in result);
  const isDurationSettled =
    options.columns?.duration !== undefined || columns.extraMinutes !== null;
  const areaQuestion: Question | undefined = sessions.some((session) => session.label === null)
    ? { kind: 'area' }
    : undefined;

  return {
    headers: table.headers,
    columns: { date, startTime, endTime, duration, label, notes },
    sessions,
    labels: countLabels(sessions),
    skipped: results.filter((result) => 'reason' in result),
    questions: [
      ...listColumnQuestions(columns, rows),
      dateOrder.question,
      isDurationSettled ? undefined : findDurationColumnQuestion(table),
      decimalUnit.question ?? sexagesimalUnit.question,
      areaQuestion,
    ].filter((question) => question !== undefined),
  };
}
