import * as z from 'zod';

import { metadataSchema, recordIdSchema, timestampSchema } from './metadata';
import { bpmSchema } from './piece';
import { isWithinLength } from './text';

export const MIN_SESSION_SECONDS = 60;
export const MAX_SESSION_MINUTES = 600;
export const MAX_SESSION_SECONDS = MAX_SESSION_MINUTES * 60;
export const MAX_NOTES_LENGTH = 2000;

export const sessionSchema = metadataSchema.extend({
  kind: z.literal('session'),
  areaId: recordIdSchema,
  startedAt: timestampSchema,
  /** The date in the device's zone at `startedAt`. A later zone change does not alter it. */
  localDate: z.iso.date(),
  durationSeconds: z.int().min(MIN_SESSION_SECONDS).max(MAX_SESSION_SECONDS),
  notes: z.string().refine((notes) => isWithinLength(notes, MAX_NOTES_LENGTH)),
  pieceId: recordIdSchema.nullish(),
  tempoBpm: bpmSchema.nullish(),
  source: z.enum(['timer', 'manual']),
  createdAt: timestampSchema,
});

export type Session = z.infer<typeof sessionSchema>;

/** The fields that the player can edit. */
export type SessionFields = Pick<
  Session,
  'areaId' | 'startedAt' | 'localDate' | 'durationSeconds' | 'notes' | 'pieceId' | 'tempoBpm'
>;

export type SessionInput = SessionFields & Pick<Session, 'id' | 'source'>;
