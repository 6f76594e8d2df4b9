import { sumSeconds, toWholeMinutes } from '../practice';
import { MIN_SESSION_SECONDS } from '../records';
import {
  type ActiveTimer,
  getElapsedSeconds,
  isInReview,
  pauseTimer,
  type Stretch,
} from './active-timer';

export type PracticeTarget = Pick<Stretch, 'areaId' | 'pieceId'>;

/** Negative if the clock was set back to before the stretch began. */
function getCurrentSeconds(timer: ActiveTimer, now: number): number {
  return getElapsedSeconds(timer, now) - sumSeconds(timer.earlierStretches);
}

function getCurrentStretch(timer: ActiveTimer, now: number): Stretch {
  const { sessionId, areaId, pieceId, localDate, notesDraft, minutesDraft, tempoDraft } = timer;
  return {
    sessionId,
    areaId,
    pieceId,
    localDate,
    notesDraft,
    minutesDraft,
    tempoDraft,
    startedAt: timer.switchedAt ?? timer.startedAt,
    durationSeconds: Math.max(0, getCurrentSeconds(timer, now)),
  };
}

/** Returns every stretch in order. The last one is the current one. */
export function listStretches(timer: ActiveTimer, now: number): Stretch[] {
  return [...timer.earlierStretches, getCurrentStretch(timer, now)];
}

/** Makes the previous stretch current again. It absorbs the current one's time and notes. */
function reopenPreviousStretch(timer: ActiveTimer, now: number): ActiveTimer {
  const previous = timer.earlierStretches.at(-1);
  if (!previous || getCurrentSeconds(timer, now) < 0) {
    return timer;
  }
  const { startedAt, durationSeconds, minutesDraft, ...fields } = previous;
  return {
    ...timer,
    ...fields,
    switchedAt: startedAt,
    notesDraft: [previous.notesDraft, timer.notesDraft].filter(Boolean).join('\n'),
    earlierStretches: timer.earlierStretches.slice(0, -1),
  };
}

/** A stretch under a minute is not closed: its time joins the stretch that follows. */
export function switchTarget(
  timer: ActiveTimer,
  changes: Partial<PracticeTarget>,
  next: Pick<Stretch, 'sessionId' | 'startedAt' | 'localDate'>,
): ActiveTimer {
  const now = Date.parse(next.startedAt);
  const current = getCurrentStretch(timer, now);
  const isShort = current.durationSeconds < MIN_SESSION_SECONDS;
  const areaId = changes.areaId ?? timer.areaId;
  // Moving on to another area leaves the piece behind, unless it was picked a moment ago.
  const target = {
    areaId,
    pieceId: isShort || areaId === timer.areaId ? timer.pieceId : null,
    ...changes,
  };
  const isTarget = (stretch: PracticeTarget | undefined): boolean =>
    stretch?.areaId === target.areaId && stretch.pieceId === target.pieceId;
  if (isTarget(timer) || isInReview(timer)) {
    return timer;
  }
  const retargeted = { ...timer, ...target, tempoDraft: '' };
  if (isShort) {
    return isTarget(timer.earlierStretches.at(-1))
      ? reopenPreviousStretch(retargeted, now)
      : retargeted;
  }
  return {
    ...retargeted,
    sessionId: next.sessionId,
    localDate: next.localDate,
    switchedAt: next.startedAt,
    notesDraft: '',
    earlierStretches: [...timer.earlierStretches, current],
  };
}

/** Moves to the review step. A last stretch under a minute joins the one before it. */
export function finishTimer(timer: ActiveTimer, now: number): ActiveTimer {
  if (isInReview(timer)) {
    return timer;
  }
  const paused = pauseTimer(timer, now);
  const merged =
    getCurrentSeconds(paused, now) < MIN_SESSION_SECONDS
      ? reopenPreviousStretch(paused, now)
      : paused;
  const formatMinutes = (stretch: Stretch): string =>
    String(toWholeMinutes(stretch.durationSeconds));
  return {
    ...merged,
    minutesDraft: formatMinutes(getCurrentStretch(merged, now)),
    earlierStretches: merged.earlierStretches.map((stretch) => ({
      ...stretch,
      minutesDraft: stretch.minutesDraft ?? formatMinutes(stretch),
    })),
  };
}
