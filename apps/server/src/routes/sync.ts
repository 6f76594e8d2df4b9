import {
  MAX_RECORD_BODY_LENGTH,
  pullQuerySchema,
  type PullResponse,
  pushRequestSchema,
  type PushResponse,
  registerRequestSchema,
  sealedRecordSchema,
} from '@upbow/shared/protocol';
import { recordIdSchema } from '@upbow/shared/records';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { ServerContext } from '../context';
import { registerDevice } from '../database/devices';
import { pullRecords } from '../database/pull';
import { pushRecords } from '../database/push';
import { deleteStore } from '../database/stores';
import { RateLimit } from '../http/rate-limit';

type Rejection = PushResponse['rejected'][number];

const identifiedEntrySchema = z.object({ id: recordIdSchema });
const oversizedEntrySchema = z.object({ body: z.string().min(MAX_RECORD_BODY_LENGTH + 1) });

function rejectMalformedEntry(entry: unknown, index: number): Rejection {
  return {
    index,
    id: identifiedEntrySchema.safeParse(entry).data?.id ?? null,
    reason: oversizedEntrySchema.safeParse(entry).success ? 'too-large' : 'invalid',
  };
}

export function registerSyncRoutes(api: FastifyInstance, context: ServerContext): void {
  const registrationLimit = new RateLimit(context, 'RATE_LIMIT_REGISTRATIONS');

  api.post('/sync/register', async (request, reply) => {
    const { platform } = registerRequestSchema.parse(request.body ?? {});
    await registrationLimit.consumePoint(request.ip);
    await registerDevice(context, { tokenHash: request.tokenHash, platform });
    return reply.code(204).send();
  });

  api.post('/sync/push', async (request): Promise<PushResponse> => {
    const entries = pushRequestSchema.parse(request.body).records;
    const parsedRecords = entries.map((entry) => sealedRecordSchema.safeParse(entry).data);
    const validRecords = parsedRecords.filter((record) => record !== undefined);
    const overQuotaRecords = await pushRecords(context, request.tokenHash, validRecords);

    const rejected = parsedRecords.flatMap((record, index): Rejection[] => {
      if (!record) {
        return [rejectMalformedEntry(entries[index], index)];
      }
      return overQuotaRecords.has(record) ? [{ index, id: record.id, reason: 'store-full' }] : [];
    });
    return { rejected };
  });

  api.get('/sync/pull', async (request): Promise<PullResponse> => {
    const { since, seen = since } = pullQuerySchema.parse(request.query);
    const cursor = { since: Date.parse(since), seen: Date.parse(seen) };
    return pullRecords(context.pool, request.tokenHash, cursor);
  });

  api.delete('/sync/all', async (request, reply) => {
    await deleteStore(context.pool, request.tokenHash);
    return reply.code(204).send();
  });
}
