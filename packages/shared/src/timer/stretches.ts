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

export type StretchStart = Pick<Stretch, 'sessionId' | 'startedAt' | 'localDate'>;

/** Negative if the clock was set back to before the stretch began. */
function getCurrentSeconds(timer: ActiveTimer, now: number): number {
  return getElapsedSeconds(timer, now) - sumSeconds(timer.earlierStretches);
}

export function getCurrentStretch(timer: ActiveTimer, now: number): Stretch {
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

/** Closes the current stretch, and opens another with the same area and piece. */
export function startNextStretch(timer: ActiveTimer, next: StretchStart): ActiveTimer {
  const current = getCurrentStretch(timer, Date.parse(next.startedAt));
  return {
    ...timer,
    sessionId: next.sessionId,
    localDate: next.localDate,
    switchedAt: next.startedAt,
    notesDraft: '',
    tempoDraft: '',
    earlierStretches: [...timer.earlierStretches, current],
  };
}

/** A change of area clears the piece, unless it corrects a choice of less than a minute ago. */
function getImpliedPieceId(timer: ActiveTimer, areaId: string, isShort: boolean): string | null {
  if (!isShort) {
    return areaId === timer.areaId ? timer.pieceId : null;
  }
  const previous = timer.earlierStretches.at(-1);
  const isReturning = areaId !== timer.areaId && areaId === previous?.areaId;
  return timer.pieceId ?? (isReturning ? previous.pieceId : null);
}

/** A stretch under a minute is not closed: its time joins the stretch that follows. */
export function switchTarget(
  timer: ActiveTimer,
  changes: Partial<PracticeTarget>,
  next: StretchStart,
): ActiveTimer {
  const now = Date.parse(next.startedAt);
  const isShort = getCurrentSeconds(timer, now) < MIN_SESSION_SECONDS;
  const areaId = changes.areaId ?? timer.areaId;
  const target = { areaId, pieceId: getImpliedPieceId(timer, areaId, isShort), ...changes };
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
  return { ...startNextStretch(timer, next), ...target };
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
    resumeTarget: merged === paused ? null : { areaId: timer.areaId, pieceId: timer.pieceId },
    minutesDraft: formatMinutes(getCurrentStretch(merged, now)),
    earlierStretches: merged.earlierStretches.map((stretch) => ({
      ...stretch,
      minutesDraft: stretch.minutesDraft ?? formatMinutes(stretch),
    })),
  };
}
