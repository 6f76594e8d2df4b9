import * as z from 'zod';

import { toTimestamp } from '../dates';
import { toWholeMinutes } from '../practice';
import { MAX_SESSION_SECONDS, recordIdSchema, timestampSchema } from '../records';

export const activeTimerSchema = z.object({
  /** The id of the session that this timer becomes, which makes saving idempotent. */
  sessionId: recordIdSchema,
  areaId: recordIdSchema,
  startedAt: timestampSchema,
  localDate: z.iso.date(),
  pausedAt: timestampSchema.nullable(),
  accumulatedPauseSeconds: z.int(),
  notesDraft: z.string(),
  state: z.enum(['running', 'paused']),
  /** The text of the review step's minutes field, or `null` before that step. */
  minutesDraft: z.string().nullable(),
});

export type ActiveTimer = z.infer<typeof activeTimerSchema>;

/** Returns the instant at which the elapsed time would be 0 had there been no pauses. */
function getEffectiveStart(timer: ActiveTimer): number {
  return Date.parse(timer.startedAt) + timer.accumulatedPauseSeconds * 1000;
}

export function getElapsedMilliseconds(timer: ActiveTimer, now: number): number {
  const end = timer.pausedAt === null ? now : Date.parse(timer.pausedAt);
  return Math.min(Math.max(0, end - getEffectiveStart(timer)), MAX_SESSION_SECONDS * 1000);
}

export function getElapsedSeconds(timer: ActiveTimer, now: number): number {
  return Math.floor(getElapsedMilliseconds(timer, now) / 1000);
}

export function hasReachedLimit(timer: ActiveTimer, now: number): boolean {
  return getElapsedSeconds(timer, now) === MAX_SESSION_SECONDS;
}

export function isInReview(timer: ActiveTimer): boolean {
  return timer.minutesDraft !== null;
}

export function pauseTimer(timer: ActiveTimer, now: number): ActiveTimer {
  return timer.state === 'paused'
    ? timer
    : { ...timer, state: 'paused', pausedAt: toTimestamp(now) };
}

/** Continues from the displayed time, even if the clock was changed during the pause. */
export function resumeTimer(timer: ActiveTimer, now: number): ActiveTimer {
  if (timer.state === 'running') {
    return timer;
  }
  const pauseMilliseconds = now - Date.parse(timer.startedAt) - getElapsedMilliseconds(timer, now);
  return {
    ...timer,
    state: 'running',
    pausedAt: null,
    accumulatedPauseSeconds: Math.floor(pauseMilliseconds / 1000),
    minutesDraft: null,
  };
}

export function finishTimer(timer: ActiveTimer, now: number): ActiveTimer {
  if (isInReview(timer)) {
    return timer;
  }
  const minutes = toWholeMinutes(getElapsedSeconds(timer, now));
  return { ...pauseTimer(timer, now), minutesDraft: String(minutes) };
}
