import type { FastifyLoggerOptions } from 'fastify';

/** Allowlists. The defaults log the URL, the client's address and a database error's row values. */
export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
} satisfies FastifyLoggerOptions['serializers'];
