import * as z from 'zod';

import { applyEditedMinutes, minutesField, notesField } from '../forms';
import type { SessionInput } from '../records';
import { type ActiveTimer, getElapsedSeconds } from './active-timer';

export const reviewSchema = z.object({ minutes: minutesField, notes: notesField });

export type ReviewValues = z.input<typeof reviewSchema>;
export type Review = z.output<typeof reviewSchema>;

export function createReviewedSession(
  timer: ActiveTimer,
  review: Review,
  now: number,
): SessionInput {
  return {
    id: timer.sessionId,
    areaId: timer.areaId,
    startedAt: timer.startedAt,
    localDate: timer.localDate,
    durationSeconds: applyEditedMinutes(getElapsedSeconds(timer, now), review.minutes),
    notes: review.notes,
    source: 'timer',
  };
}
