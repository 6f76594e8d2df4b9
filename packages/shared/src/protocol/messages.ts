import * as z from 'zod';

import { EPOCH_TIMESTAMP, metadataSchema, timestampSchema } from '../records';

/** The most records in one push, and in one page of a pull. */
export const MAX_BATCH_SIZE = 500;

/** In base64 characters. The longest notes, with every character JSON-escaped, need about 17,000. */
export const MAX_RECORD_BODY_LENGTH = 32_768;

export const MAX_REQUEST_BYTES = 2 * 1024 * 1024;
export const PAIRING_LIFETIME_MS = 10 * 60_000;
export const TOMBSTONE_RETENTION_DAYS = 90;

export const sealedRecordSchema = metadataSchema.omit({ syncedAt: true }).extend({
  body: z.base64().max(MAX_RECORD_BODY_LENGTH),
});

const stampedRecordSchema = sealedRecordSchema.extend({ syncedAt: timestampSchema });

/** Entries are validated one by one, so that a bad record does not block the others. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export const pushResponseSchema = z.object({
  rejected: z.array(
    z.object({
      index: z.int().min(0),
      id: z.string().nullable(),
      reason: z.enum(['invalid', 'too-large', 'store-full']),
    }),
  ),
});

const cursorSchema = z.iso.datetime({ offset: true });

/** `seen` defaults to `since`. */
export const pullQuerySchema = z.object({
  since: cursorSchema.default(EPOCH_TIMESTAMP),
  seen: cursorSchema.optional(),
});

/** A stamp that does not exist yet, such as the head of an empty store, is the Unix epoch. */
export const pullResponseSchema = z.object({
  records: z.array(stampedRecordSchema),
  hasMore: z.boolean(),
  head: timestampSchema,
  knownThrough: timestampSchema,
  purgedThrough: timestampSchema,
});

export const platformSchema = z.enum(['ios', 'android', 'web', 'other']).catch('other');

const lookupSchema = z.string().regex(/^[\w+/=-]{16,128}$/);
const wrappedDataKeySchema = z.base64().min(1).max(256);

export const registerRequestSchema = z.object({ platform: platformSchema });
export const offerRequestSchema = z.object({
  lookup: lookupSchema,
  wrappedDataKey: wrappedDataKeySchema,
});
export const claimRequestSchema = z.object({ lookup: lookupSchema, platform: platformSchema });
export const claimResponseSchema = z.object({ wrappedDataKey: wrappedDataKeySchema });

export const devicesResponseSchema = z.object({
  devices: z.array(
    z.object({
      id: z.uuid(),
      platform: platformSchema,
      pairedAt: timestampSchema,
      isCurrent: z.boolean(),
    }),
  ),
});

export type SealedRecord = z.infer<typeof sealedRecordSchema>;
export type StampedRecord = z.infer<typeof stampedRecordSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PairedDevice = z.infer<typeof devicesResponseSchema>['devices'][number];
