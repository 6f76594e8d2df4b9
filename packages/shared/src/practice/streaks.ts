import { type LocalDate, toEpochDay } from '../dates';
import { listMonths, type PracticeHistory } from './history';

export interface Streaks {
  current: number;
  /** The first epoch day of the unbroken run of practised and rest days that reaches today. */
  currentStartDay: number;
  best: number;
}

/** Epoch days that the player marked as rest. */
export type RestDays = ReadonlySet<number>;

/** Returns the latest day before `epochDay` that is not a rest day. */
function findPreviousDueDay(epochDay: number, restDays: RestDays): number {
  let dueDay = epochDay - 1;
  while (restDays.has(dueDay)) {
    dueDay -= 1;
  }
  return dueDay;
}

/**
 * A rest day without practice neither breaks nor lengthens a streak. Dates after `today`, left by
 * westward travel, count towards `best` but not `current`.
 */
export function computeStreaks(
  history: PracticeHistory,
  today: LocalDate,
  restDays: RestDays = new Set(),
): Streaks {
  const todayEpochDay = toEpochDay(today);
  const lastDueDay = findPreviousDueDay(todayEpochDay, restDays);
  const streaks: Streaks = { current: 0, currentStartDay: lastDueDay + 1, best: 0 };
  let runLength = 0;
  let runStartDay = 0;
  let previousDay = -Infinity;

  for (const month of listMonths(history)) {
    for (const { epochDay } of history.get(month) ?? []) {
      if (epochDay > previousDay + 1 && findPreviousDueDay(epochDay, restDays) > previousDay) {
        runLength = 0;
        runStartDay = findPreviousDueDay(epochDay, restDays) + 1;
      }
      runLength += 1;
      previousDay = epochDay;
      streaks.best = Math.max(streaks.best, runLength);
      if (epochDay >= lastDueDay && epochDay <= todayEpochDay) {
        streaks.current = runLength;
        streaks.currentStartDay = runStartDay;
      }
    }
  }
  return streaks;
}
