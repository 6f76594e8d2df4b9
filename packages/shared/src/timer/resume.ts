import { applyEditedMinutes, minutesField } from '../forms';
import { MIN_SESSION_SECONDS } from '../records';
import { type ActiveTimer, resumeTimer } from './active-timer';
import { getCurrentStretch, startNextStretch, type StretchStart, switchTarget } from './stretches';

/** A shorter pause across midnight is a break within one evening's session. */
const MIN_OVERNIGHT_PAUSE_MS = 3 * 3_600_000;

function wasPausedOvernight({ pausedAt, localDate }: ActiveTimer, next: StretchStart): boolean {
  const pauseMs = Date.parse(next.startedAt) - Date.parse(pausedAt ?? next.startedAt);
  return localDate !== next.localDate && pauseMs >= MIN_OVERNIGHT_PAUSE_MS;
}

/** Makes the minutes that the player entered in the review the current stretch's elapsed time. */
function applyMinutesDraft(timer: ActiveTimer, now: number): ActiveTimer {
  const minutes = minutesField.safeParse(timer.minutesDraft).data;
  if (minutes === undefined) {
    return timer;
  }
  const { durationSeconds } = getCurrentStretch(timer, now);
  const removedSeconds = durationSeconds - applyEditedMinutes(durationSeconds, minutes);
  return { ...timer, accumulatedPauseSeconds: timer.accumulatedPauseSeconds + removedSeconds };
}

/** Continues after a pause or the review. After a night's pause, the new time counts for today. */
export function resumePractice(timer: ActiveTimer, next: StretchStart): ActiveTimer {
  const now = Date.parse(next.startedAt);
  let resumed: ActiveTimer = {
    ...resumeTimer(applyMinutesDraft(timer, now), now),
    resumeTarget: null,
  };
  if (wasPausedOvernight(timer, next)) {
    const isShort = getCurrentStretch(resumed, now).durationSeconds < MIN_SESSION_SECONDS;
    resumed = isShort
      ? { ...resumed, localDate: next.localDate, switchedAt: next.startedAt }
      : startNextStretch(resumed, next);
  }
  return timer.resumeTarget ? switchTarget(resumed, timer.resumeTarget, next) : resumed;
}
