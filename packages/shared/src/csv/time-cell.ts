import { normalizeCell } from './text';

export interface ClockTime {
  secondOfDay: number;
  /** The offset from UTC, or `null` if the time is in the device's zone. */
  offsetMinutes: number | null;
}

const MAX_CELL_LENGTH = 40;
const MERIDIEM_PATTERN = /([ap])\.? ?m\.?|午([前後])/;
const ZONE_PATTERN = /(?:z|utc|gmt)$|(?:utc|gmt)?([+-])(0\d|1[0-4])(?::?([0-5]\d))?$/;
const CLOCK_PATTERN =
  /^(\d{1,2})(?: ?[:.h時] ?(?:([0-5]\d|\d(?=[:分]))分?(?:[:.]?([0-5]?\d)(?:[.,]\d+)?秒?)?)?)?(?: ?(?:uhr|h))?$/;

/** A bare number is not a time, and "09:00-10:00" is a range rather than a time with an offset. */
const NON_TIME_PATTERN = /^\d+$|^\d{1,2}(?:[:.h]\d\d)? ?-/;

function toOffsetMinutes([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function hasMeridiem(cell: string): boolean {
  return MERIDIEM_PATTERN.test(normalizeCell(cell));
}

/** Reads "17:05", "5:05:30 PM", "17h05", "17.05 Uhr", "午後5時5分" or "17:05:30+01:00". */
export function parseTimeCell(cell: string): ClockTime | null {
  const text = normalizeCell(cell);
  if (text.length > MAX_CELL_LENGTH || NON_TIME_PATTERN.test(text)) {
    return null;
  }
  const clock = CLOCK_PATTERN.exec(
    text.replace(ZONE_PATTERN, '').replace(MERIDIEM_PATTERN, '').trim(),
  );
  if (!clock) {
    return null;
  }
  const [, hours, minutes = '0', seconds = '0'] = clock;
  const meridiem = MERIDIEM_PATTERN.exec(text);
  if (Number(hours) > (meridiem ? 12 : 23)) {
    return null;
  }
  const isAfternoon = meridiem?.[1] === 'p' || meridiem?.[2] === '後';
  const hour = meridiem ? (Number(hours) % 12) + (isAfternoon ? 12 : 0) : Number(hours);
  const zone = ZONE_PATTERN.exec(text);
  return {
    secondOfDay: hour * 3600 + Number(minutes) * 60 + Number(seconds),
    offsetMinutes: zone && toOffsetMinutes(zone),
  };
}
