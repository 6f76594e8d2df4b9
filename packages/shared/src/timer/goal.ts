import { findPracticeDay, sumAreaSeconds, sumSeconds } from '../practice';
import type { PracticeData } from '../repository';
import type { ActiveTimer } from './active-timer';

/** Returns the day's seconds in the timer's current area, saved and unsaved together. */
export function getCurrentAreaSeconds(
  { areas, history }: PracticeData,
  timer: ActiveTimer,
  elapsedSeconds: number,
): number {
  const currentSeconds = Math.max(0, elapsedSeconds - sumSeconds(timer.earlierStretches));
  return (
    currentSeconds +
    sumAreaSeconds(areas, timer.areaId, [
      ...(findPracticeDay(history, timer.localDate)?.sessions ?? []),
      ...timer.earlierStretches.filter((stretch) => stretch.localDate === timer.localDate),
    ])
  );
}
