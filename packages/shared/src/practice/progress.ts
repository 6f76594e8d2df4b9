import type { Area, Session } from '../records';
import type { AreaCatalog } from './area-catalog';

export interface AreaProgress {
  area: Area;
  seconds: number;
  /** From 0 to 1. */
  goalFraction: number;
}

/** Sum seconds first and convert last, so that every screen shows the same figure. */
export function toWholeMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

type TimedEntry = Pick<Session, 'areaId' | 'durationSeconds'>;

export function sumSeconds(sessions: readonly TimedEntry[]): number {
  return sessions.reduce((total, session) => total + session.durationSeconds, 0);
}

export function sumGoalMinutes(areas: readonly Area[]): number {
  return areas.reduce((total, area) => total + area.dailyGoalMinutes, 0);
}

/** Capped at 1. With `goalMinutes` of 0, any practice gives 1. */
export function getGoalFraction(seconds: number, goalMinutes: number): number {
  if (goalMinutes === 0) {
    return seconds > 0 ? 1 : 0;
  }
  return Math.min(1, toWholeMinutes(seconds) / goalMinutes);
}

export function sumAreaSeconds(
  areas: AreaCatalog,
  areaId: string,
  sessions: readonly TimedEntry[],
): number {
  const area = areas.byId.get(areaId);
  return sumSeconds(sessions.filter((session) => areas.byId.get(session.areaId) === area));
}

export function getAreaProgress(areas: AreaCatalog, sessions: readonly Session[]): AreaProgress[] {
  return areas.active.map((area) => {
    const seconds = sumAreaSeconds(areas, area.id, sessions);
    return { area, seconds, goalFraction: getGoalFraction(seconds, area.dailyGoalMinutes) };
  });
}
