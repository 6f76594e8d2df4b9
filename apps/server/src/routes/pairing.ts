import { claimRequestSchema, offerRequestSchema } from '@upbow/shared/protocol';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import { claimOffer, saveOffer } from '../database/pairing';
import { hashSecret } from '../http/authentication';
import { HttpError } from '../http/errors';
import { RateLimit } from '../http/rate-limit';

export function registerPairingRoutes(api: FastifyInstance, context: ServerContext): void {
  const failedClaimLimit = new RateLimit(context, 'RATE_LIMIT_FAILED_CLAIMS');

  api.post('/pair/offer', async (request, reply) => {
    const { lookup, wrappedDataKey } = offerRequestSchema.parse(request.body);
    const offer = { lookupHash: hashSecret(lookup), wrappedDataKey };
    if (!(await saveOffer(context, request.tokenHash, offer))) {
      throw new HttpError(409, 'The lookup is already in use');
    }
    return reply.code(204).send();
  });

  api.post('/pair/claim', async (request) => {
    const { lookup, platform } = claimRequestSchema.parse(request.body);
    // Charged first and refunded on success, so that parallel guesses cannot exceed the limit.
    await failedClaimLimit.consumePoint(request.ip);
    const device = { tokenHash: request.tokenHash, platform };
    const wrappedDataKey = await claimOffer(context, device, hashSecret(lookup));
    if (wrappedDataKey === null) {
      throw new HttpError(404, 'The pairing code is wrong, used or expired');
    }
    await failedClaimLimit.refundPoint(request.ip);
    return { wrappedDataKey };
  });
}
