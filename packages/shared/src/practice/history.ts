import {
  getDateInMonth,
  getDayOfMonth,
  getYearMonth,
  type LocalDate,
  toEpochDay,
  type YearMonth,
} from '../dates';
import type { Session } from '../records';

/** A date with at least one session. */
export interface PracticeDay {
  date: LocalDate;
  epochDay: number;
  /** In order of `startedAt`. */
  sessions: Session[];
  totalSeconds: number;
}

/** The practised days of each month, in date order. Unchanged months keep their identity. */
export type PracticeHistory = ReadonlyMap<YearMonth, readonly PracticeDay[]>;

function compareSessions(first: Session, second: Session): number {
  if (first.localDate !== second.localDate) {
    return first.localDate < second.localDate ? -1 : 1;
  }
  if (first.startedAt !== second.startedAt) {
    return first.startedAt < second.startedAt ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}

/** Every session in `sessions` must have a `localDate` in `month`. */
export function groupSessionsByDay(month: YearMonth, sessions: readonly Session[]): PracticeDay[] {
  const epochDayOffset = toEpochDay(getDateInMonth(month, 1)) - 1;
  const days: PracticeDay[] = [];
  let day: PracticeDay | undefined;

  for (const session of [...sessions].sort(compareSessions)) {
    const date = session.localDate;
    if (day?.date !== date) {
      day = { date, epochDay: epochDayOffset + getDayOfMonth(date), sessions: [], totalSeconds: 0 };
      days.push(day);
    }
    day.sessions.push(session);
    day.totalSeconds += session.durationSeconds;
  }
  return days;
}

export function findPracticeDay(
  history: PracticeHistory,
  date: LocalDate,
): PracticeDay | undefined {
  return history.get(getYearMonth(date))?.find((day) => day.date === date);
}

/** Returns the months in ascending order. */
export function listMonths(history: PracticeHistory): YearMonth[] {
  return [...history.keys()].sort();
}

export function findLatestSession(history: PracticeHistory): Session | undefined {
  const latestMonth = listMonths(history).at(-1);
  return latestMonth ? history.get(latestMonth)?.at(-1)?.sessions.at(-1) : undefined;
}
