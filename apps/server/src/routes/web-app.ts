import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from '../http/errors';

/** Metro puts an MD5 of the content in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_PATTERN.test(path.basename(filePath))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

function isNavigation(request: FastifyRequest): boolean {
  return request.headers.accept?.includes('text/html') ?? false;
}

export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(webDirectory),
    preCompressed: true,
    // One route for each file, so that every other path reaches the fallback below.
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, filePath) => {
      reply.header('cache-control', getCacheControl(filePath));
    },
  });

  // A missing script must fail with a 404, or a cache would keep index.html under its name.
  app.get('/*', (request, reply) => {
    if (isNavigation(request)) {
      reply.sendFile('index.html');
    } else {
      reply.callNotFound();
    }
  });

  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'No such route or file');
  });
}
