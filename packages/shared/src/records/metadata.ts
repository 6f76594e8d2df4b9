import * as z from 'zod';

/** The `updatedAt` of onboarding values, so that any real edit on any device supersedes them. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const recordIdSchema = z.string().regex(/^[\w:-]{1,64}$/);

export const hexColourSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const metadataSchema = z.object({
  id: recordIdSchema,
  kind: z.string().regex(/^[a-z-]{1,32}$/),
  updatedAt: timestampSchema,
  /** Random per edit. It breaks ties between edits with equal `updatedAt`. */
  rev: recordIdSchema,
  deleted: z.boolean(),
  /** The server's stamp for this revision, or `null` until a pull has confirmed it. */
  syncedAt: timestampSchema.nullable(),
});

export type RecordMetadata = z.infer<typeof metadataSchema>;

export type Revision = Pick<RecordMetadata, 'updatedAt' | 'rev'>;

export const INITIAL_METADATA = {
  updatedAt: EPOCH_TIMESTAMP,
  rev: '0',
  deleted: false,
  syncedAt: null,
} as const;

/** Whether `record` waits to be pushed. Onboarding values are not pushed until they are edited. */
export function isQueued(record: RecordMetadata): boolean {
  return record.syncedAt === null && record.updatedAt !== EPOCH_TIMESTAMP;
}

/** The conflict rule: the greater `(updatedAt, rev)` wins. */
export function isNewerRevision(candidate: Revision, current: Revision): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.rev > current.rev
    : candidate.updatedAt > current.updatedAt;
}

/** Always exceeds `previous.updatedAt`, even if that came from a device with a fast clock. */
export function getNextUpdatedAt(previous: Revision | undefined, now: number): string {
  const previousTime = Date.parse(previous?.updatedAt ?? EPOCH_TIMESTAMP);
  return new Date(Math.max(now, previousTime + 1)).toISOString();
}
