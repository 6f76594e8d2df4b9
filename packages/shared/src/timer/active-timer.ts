import * as z from 'zod';

import { type LocalDate, toTimestamp } from '../dates';
import {
  MAX_SESSION_SECONDS,
  MIN_SESSION_SECONDS,
  recordIdSchema,
  timestampSchema,
} from '../records';

const draftSchema = z.object({
  /** The id of the session that this becomes, which makes saving idempotent. */
  sessionId: recordIdSchema,
  areaId: recordIdSchema,
  pieceId: recordIdSchema.nullable().default(null),
  startedAt: timestampSchema,
  localDate: z.iso.date(),
  notesDraft: z.string(),
  tempoDraft: z.string().default(''),
  /** The text of the review step's minutes field, or `null` before that step. */
  minutesDraft: z.string().nullable(),
});

const stretchSchema = draftSchema.extend({ durationSeconds: z.int().min(0) });

/** The draft fields describe the current stretch, except `startedAt`, which is the timer's start. */
export const activeTimerSchema = draftSchema.extend({
  pausedAt: timestampSchema.nullable(),
  accumulatedPauseSeconds: z.int(),
  state: z.enum(['running', 'paused']),
  /** When the current stretch began, or `null` if the target was never switched. */
  switchedAt: timestampSchema.nullable().default(null),
  earlierStretches: z.array(stretchSchema).default([]),
  /** During the review, the area and piece of a short last stretch that joined the previous one. */
  resumeTarget: draftSchema.pick({ areaId: true, pieceId: true }).nullish(),
});

/** A part of a timer's run that was spent on one area and piece. */
export type Stretch = z.infer<typeof stretchSchema>;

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

/** Returns the date that `timer` will be saved on, unless it is paused with too little time to save. */
export function getPendingPracticeDate(timer: ActiveTimer | null): LocalDate | undefined {
  const isTooShort =
    timer?.pausedAt && getElapsedSeconds(timer, Date.parse(timer.pausedAt)) < MIN_SESSION_SECONDS;
  return isTooShort ? undefined : timer?.localDate;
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
