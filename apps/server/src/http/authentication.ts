import { createHash } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { UnknownTokenError } from '../database/stores';

declare module 'fastify' {
  interface FastifyRequest {
    tokenHash: Buffer;
  }
}

const AUTHORIZATION_PATTERN = /^Bearer ([\w+/=-]{32,128})$/i;

/** Tokens and pairing lookups are random, so they need no salt or key stretching. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/**
 * Checks only the token's format. Each query finds its store through `request.tokenHash`, so a
 * device cannot be removed between an authorization check and the access.
 */
export function requireBearerToken(api: FastifyInstance): void {
  api.decorateRequest('tokenHash');
  api.addHook('onRequest', (request, _reply, done) => {
    const token = request.headers.authorization?.match(AUTHORIZATION_PATTERN)?.[1];
    if (!token) {
      done(new UnknownTokenError());
      return;
    }
    request.tokenHash = hashSecret(token);
    done();
  });
}
