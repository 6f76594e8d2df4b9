import { type LocalDate, toEpochDay } from '../dates';
import { listMonths, type PracticeHistory } from './history';

export interface Streaks {
  current: number;
  /** The epoch day on which the current streak began. Today, if `current` is 0. */
  currentStartDay: number;
  best: number;
}

/** Dates after `today`, left by westward travel, count towards `best` but not `current`. */
export function computeStreaks(history: PracticeHistory, today: LocalDate): Streaks {
  const todayEpochDay = toEpochDay(today);
  const streaks: Streaks = { current: 0, currentStartDay: todayEpochDay, best: 0 };
  let runLength = 0;
  let runStartDay = 0;
  let previousDay = -Infinity;

  for (const month of listMonths(history)) {
    for (const { epochDay } of history.get(month) ?? []) {
      if (epochDay !== previousDay + 1) {
        runLength = 0;
        runStartDay = epochDay;
      }
      runLength += 1;
      previousDay = epochDay;
      streaks.best = Math.max(streaks.best, runLength);
      if (epochDay === todayEpochDay || epochDay === todayEpochDay - 1) {
        streaks.current = runLength;
        streaks.currentStartDay = runStartDay;
      }
    }
  }
  return streaks;
}
