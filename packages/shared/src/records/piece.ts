import * as z from 'zod';

import { metadataSchema, timestampSchema } from './metadata';
import { isWithinLength } from './text';

export const PIECE_STATUSES = ['learning', 'polishing', 'ready', 'shelved'] as const;
export const MAX_PIECE_TEXT_LENGTH = 120;
export const MIN_BPM = 20;
export const MAX_BPM = 300;

export const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);

const textSchema = z.string().refine((text) => isWithinLength(text, MAX_PIECE_TEXT_LENGTH));

export const pieceSchema = metadataSchema.extend({
  kind: z.literal('piece'),
  title: textSchema.min(1),
  composer: textSchema,
  status: z.enum(PIECE_STATUSES),
  targetBpm: bpmSchema.nullable(),
  createdAt: timestampSchema,
});

export type Piece = z.infer<typeof pieceSchema>;

export type PieceFields = Pick<Piece, 'title' | 'composer' | 'status' | 'targetBpm'>;
