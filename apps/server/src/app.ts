import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import { MAX_REQUEST_BYTES } from '@upbow/shared/protocol';
import Fastify, { type FastifyInstance } from 'fastify';

import type { ServerContext } from './context';
import { requireBearerToken } from './http/authentication';
import { sendError } from './http/errors';
import { LOG_SERIALIZERS } from './http/logging';
import { RateLimit } from './http/rate-limit';
import { registerSecurityHeaders } from './http/security-headers';
import { registerDeviceRoutes } from './routes/devices';
import { registerPairingRoutes } from './routes/pairing';
import { registerSyncRoutes } from './routes/sync';
import { registerWebApp } from './routes/web-app';

const REQUEST_TIMEOUT_MS = 120_000;

/** Covers a typical page of a pull, which compresses faster in one call than as a stream. */
const SYNCHRONOUS_COMPRESSION_BYTES = 512 * 1024;

async function registerApi(api: FastifyInstance, context: ServerContext): Promise<void> {
  const requestLimit = new RateLimit(context, 'RATE_LIMIT_REQUESTS');

  // Replies are mostly ciphertext, which higher compression levels barely shrink.
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 0 } },
    zlibOptions: { level: 1 },
    syncThreshold: SYNCHRONOUS_COMPRESSION_BYTES,
    globalDecompression: false,
  });
  api.removeContentTypeParser('text/plain');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await requestLimit.consumePoint(request.ip);
  });
  requireBearerToken(api);

  registerSyncRoutes(api, context);
  registerPairingRoutes(api, context);
  registerDeviceRoutes(api, context);
}

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const { config, pool } = context;
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  pool.on('error', (error) => app.log.warn({ err: error }, 'Idle database connection failed'));
  app.setErrorHandler(sendError);
  // Closing ends only the idle connections. A busy one would otherwise stay open after its reply.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  await registerSecurityHeaders(app);
  app.get('/health', { logLevel: 'warn' }, async () => {
    await pool.query('SELECT 1');
    return { status: 'ok' };
  });
  await app.register(registerApi, context);
  await registerWebApp(app, config.WEB_DIRECTORY);
  return app;
}
