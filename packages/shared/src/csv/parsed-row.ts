import type { Columns } from './columns';
import { type DateCell, expandDateCell, parseDateCell } from './date-cell';
import { type DurationCell, parseDurationCell } from './duration-cell';
import { unescapeFormula } from './export-format';
import type { Row } from './rows';
import { isBlank } from './text';
import { type ClockTime, parseTimeCell } from './time-cell';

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

/** As an end time, "24:00" is the following midnight. */
const END_OF_DAY_PATTERN = /^24(?=[:.h]00)/;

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
    duration:
      columns.extraMinutes === null
        ? getValue(columns.duration)
        : `${getValue(columns.duration) || 0} h ${getValue(columns.extraMinutes) || 0} min`,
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
    startTime: parseTimeCell(startText),
    endDate: endDateTime ?? parseDateCell(text.endDate),
    endTime: parseTimeCell(endText.replace(END_OF_DAY_PATTERN, '00')),
    duration: parseDurationCell(text.duration),
  };
}
