import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';

import { hasErrorCode } from '../src/core/CodedError';

/** Sends an error that no cache stores and that repeats nothing from the request. */
export function sendErrorStatus(reply: FastifyReply, statusCode: number): FastifyReply {
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ error: STATUS_CODES[statusCode] });
}

function getStatusCode(error: FastifyError): number {
  if (hasErrorCode(error, 'DATABASE_FAILED')) return 503;
  if (hasErrorCode(error, 'UPSTREAM_FAILED')) return 429;
  return ValidationError.isError(error) ? 400 : (error.statusCode ?? 500);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = getStatusCode(error);
  if (statusCode >= 500) {
    // The route pattern and selected fields only: the URL and the error's cause may name a player.
    const stack = statusCode === 500 ? error.stack : undefined;
    request.log.error({ route: request.routeOptions.url, statusCode, stack }, error.message);
  }
  return sendErrorStatus(reply, statusCode);
}
