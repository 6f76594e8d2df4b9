import { type ClockTime, hasMeridiem, parseTimeCell } from './time-cell';

interface TimeRange {
  startTime: ClockTime | null;
  endTime: ClockTime | null;
}

const HOUR_SECONDS = 3600;
const HALF_DAY_SECONDS = 12 * HOUR_SECONDS;

/** As an end time, "24:00" is the following midnight. */
const END_OF_DAY_PATTERN = /^24(?=[:.h]00)/;

function addHalfDay(time: ClockTime): ClockTime {
  return { ...time, secondOfDay: time.secondOfDay + HALF_DAY_SECONDS };
}

function isOnTwelveHourClock({ secondOfDay }: ClockTime, text: string): boolean {
  const hour = Math.floor(secondOfDay / HOUR_SECONDS);
  return hour >= 1 && hour <= 12 && !text.startsWith('0') && !hasMeridiem(text);
}

/** Supplies the PM that is left out of "4:00–4:45 PM", "4:00 PM–4:45" and "12:30–1:15". */
export function parseTimeRange(startText: string, endText: string): TimeRange {
  const startTime = parseTimeCell(startText);
  const endTime = parseTimeCell(endText.replace(END_OF_DAY_PATTERN, '00'));
  if (!startTime || !endTime) {
    return { startTime, endTime };
  }
  const elapsedSeconds = endTime.secondOfDay - startTime.secondOfDay;
  const isStartAmbiguous = isOnTwelveHourClock(startTime, startText);
  if (elapsedSeconds > HALF_DAY_SECONDS && isStartAmbiguous && hasMeridiem(endText)) {
    return { startTime: addHalfDay(startTime), endTime };
  }
  const isEndInAfternoon =
    elapsedSeconds < 0 &&
    elapsedSeconds > -HALF_DAY_SECONDS &&
    isOnTwelveHourClock(endTime, endText) &&
    (isStartAmbiguous || hasMeridiem(startText));
  return { startTime, endTime: isEndInAfternoon ? addHalfDay(endTime) : endTime };
}
