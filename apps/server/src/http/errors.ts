import { STATUS_CODES } from 'node:http';

import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { UnknownTokenError } from '../database/stores';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, number | string> = {},
  ) {
    super(message);
  }
}

type RequestError = Error & { statusCode?: number };

function toHttpError(error: RequestError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, error.message);
  }
  if (error instanceof z.ZodError) {
    return new HttpError(400, z.prettifyError(error));
  }
  if (error instanceof UnknownTokenError) {
    return new HttpError(401, error.message, { 'www-authenticate': 'Bearer' });
  }
  return new HttpError(500, 'The request could not be completed');
}

/** Client errors are not logged, because their messages can quote the request. */
export function sendError(error: RequestError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, headers, message } = toHttpError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  reply.code(statusCode).headers(headers).send({ error: STATUS_CODES[statusCode], message });
}
