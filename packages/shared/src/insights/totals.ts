import { mapInTimeSlices } from '../async';
import { getYearMonth } from '../dates';
import { memoizeByMonth, type PracticeDay, type PracticeHistory } from '../practice';
import { type DateRange, isInRange } from './periods';

export interface Totals {
  seconds: number;
  sessionCount: number;
  dayCount: number;
  secondsByAreaId: Map<string, number>;
}

function createTotals(): Totals {
  return { seconds: 0, sessionCount: 0, dayCount: 0, secondsByAreaId: new Map() };
}

function addSeconds(totals: Totals, areaId: string, seconds: number): void {
  totals.seconds += seconds;
  totals.secondsByAreaId.set(areaId, (totals.secondsByAreaId.get(areaId) ?? 0) + seconds);
}

function sumDays(days: readonly PracticeDay[]): Totals {
  const totals = createTotals();
  totals.dayCount = days.length;
  for (const { sessions } of days) {
    totals.sessionCount += sessions.length;
    for (const session of sessions) {
      addSeconds(totals, session.areaId, session.durationSeconds);
    }
  }
  return totals;
}

/** Returns the practised days in `range`, one array per month, in no particular month order. */
export function listDaysByMonth(
  history: PracticeHistory,
  range: DateRange,
): (readonly PracticeDay[])[] {
  const firstMonth = getYearMonth(range.start);
  const lastMonth = getYearMonth(range.end);
  const months: (readonly PracticeDay[])[] = [];
  history.forEach((days, month) => {
    if (month === firstMonth || month === lastMonth) {
      const daysInRange = days.filter((day) => isInRange(day.date, range));
      // A whole month keeps its identity, and so its cached totals.
      months.push(daysInRange.length === days.length ? days : daysInRange);
    } else if (month > firstMonth && month < lastMonth) {
      months.push(days);
    }
  });
  return months;
}

const getTotals = memoizeByMonth(sumDays);

/** Sums every month ahead of a switch to a long period, without blocking the thread. */
export async function prepareTotals(history: PracticeHistory): Promise<void> {
  await mapInTimeSlices([...history.values()], getTotals);
}

export function sumRange(history: PracticeHistory, range: DateRange): Totals {
  const totals = createTotals();
  for (const days of listDaysByMonth(history, range)) {
    const monthTotals = getTotals(days);
    totals.sessionCount += monthTotals.sessionCount;
    totals.dayCount += monthTotals.dayCount;
    monthTotals.secondsByAreaId.forEach((seconds, areaId) => addSeconds(totals, areaId, seconds));
  }
  return totals;
}
