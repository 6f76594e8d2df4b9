import type { Columns } from './columns';
import { type DateCell, expandDateCell, parseDateCell } from './date-cell';
import { type DurationCell, parseDurationCell } from './duration-cell';
import { unescapeFormula } from './export-format';
import type { Row } from './rows';
import { isBlank } from './text';
import { type ClockTime } from './time-cell';
import { parseTimeRange } from './time-range';

/** A row before the file's date order and duration unit are applied. Invalid values are `null`. */
export interface ParsedRow {
  source: Row;
  text: Record<Exclude<keyof Columns, 'extraMinutes'>, string>;
  date: DateCell | null;
  startTime: ClockTime | null;
  endDate: DateCell | null;
  endTime: ClockTime | null;
  duration: DurationCell | null;
}

/** Under such a header, "1.30" is an hour and a half. */
const DOTTED_CLOCK_HEADER_PATTERN = /h[.,]mm/i;

export function parseRow(source: Row, columns: Columns, headers: readonly string[]): ParsedRow {
  const getCell = (index: number | null): string =>
    index === null ? '' : (source.cells[index] ?? '');
  const getValue = (index: number | null): string =>
    isBlank(getCell(index)) ? '' : getCell(index).trim();
  const getDateText = (index: number | null): string =>
    index === null ? '' : expandDateCell(getValue(index), headers[index] ?? '');
  // Upbow's own export keeps the player's text exactly, whitespace included.
  const getFreeText = (index: number | null): string =>
    columns.metadata === null
      ? getValue(index).replace(/\r\n?/g, '\n')
      : unescapeFormula(getCell(index));

  function getDurationText(): string {
    const duration = getValue(columns.duration);
    const extraMinutes = getValue(columns.extraMinutes);
    if (columns.extraMinutes !== null) {
      return [duration && `${duration} h`, extraMinutes && `${extraMinutes} min`].join(' ').trim();
    }
    const isDottedClock = DOTTED_CLOCK_HEADER_PATTERN.test(headers[columns.duration ?? -1] ?? '');
    return isDottedClock
      ? duration.replace(/[.,](\d\d?)$/, (_match, minutes: string) => `:${minutes.padEnd(2, '0')}`)
      : duration;
  }

  // A date column can hold a time too, and a time column a date.
  const date = parseDateCell(getDateText(columns.date));
  const startCell = getDateText(columns.startTime);
  const startText = (parseDateCell(startCell)?.timeText ?? startCell) || (date?.timeText ?? '');
  const endCell = getDateText(columns.endTime) || getDateText(columns.endDate);
  const endDateTime = parseDateCell(endCell);
  const endText = endDateTime?.timeText ?? endCell;

  const text = {
    date: getValue(columns.date),
    startTime: startText,
    endDate: getDateText(columns.endDate),
    endTime: endText,
    duration: getDurationText(),
    label: getFreeText(columns.label),
    notes: getFreeText(columns.notes),
    piece: getFreeText(columns.piece),
    composer: getFreeText(columns.composer),
    tempo: getValue(columns.tempo),
    metadata: getValue(columns.metadata),
  };
  return {
    source,
    text,
    date,
    ...parseTimeRange(startText, endText),
    endDate: endDateTime ?? parseDateCell(text.endDate),
    duration: parseDurationCell(text.duration),
  };
}
