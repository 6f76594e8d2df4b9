import * as z from 'zod';

import { applyEditedMinutes, minutesField, notesField, tempoField } from '../forms';
import type { SessionInput } from '../records';
import type { Stretch } from './active-timer';

const stretchReviewSchema = z.object({
  minutes: minutesField,
  notes: notesField,
  tempoBpm: tempoField,
});

export const reviewSchema = z.object({ stretches: z.array(stretchReviewSchema) });

export type ReviewValues = z.input<typeof reviewSchema>;
export type Review = z.output<typeof reviewSchema>;
export type StretchReview = z.output<typeof stretchReviewSchema>;

export function toReviewValues(stretches: readonly Stretch[]): ReviewValues {
  return {
    stretches: stretches.map((stretch) => ({
      minutes: stretch.minutesDraft ?? '',
      notes: stretch.notesDraft,
      tempoBpm: stretch.tempoDraft,
    })),
  };
}

export function createReviewedSession(
  stretch: Stretch,
  { minutes, notes, tempoBpm }: StretchReview,
): SessionInput {
  const { sessionId, areaId, pieceId, startedAt, localDate } = stretch;
  return {
    id: sessionId,
    areaId,
    pieceId,
    startedAt,
    localDate,
    durationSeconds: applyEditedMinutes(stretch.durationSeconds, minutes),
    notes,
    tempoBpm,
    source: 'timer',
  };
}
