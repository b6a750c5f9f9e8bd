import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { unwrapQueryError } from '../database/database-errors';
import { ApiError, createApiError, type ErrorCode } from '../errors';

const MAX_DETAILS_LENGTH = 500;

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    const source = error instanceof DrizzleQueryError ? 'Database query' : 'Request';
    return createApiError('internal_error', `${source} failed; see the server log`);
  }
  const code = ERROR_CODES_BY_STATUS[statusCode] ?? 'invalid_request';
  return createApiError(code, error.message.slice(0, MAX_DETAILS_LENGTH));
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: unwrapQueryError(error) }, 'Request failed');
  void reply.status(statusCode).send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw createApiError('not_found', `No route for ${request.method} ${request.url}`);
}
