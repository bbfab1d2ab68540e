import type { FastifyError, FastifyReply } from 'fastify';
import { DatabaseError } from 'pg';

import { ApiError } from './ApiError';

const FOREIGN_KEY_VIOLATION = '23503';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;

  const [issue] = error.validation ?? [];
  if (issue) {
    const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
    const field = fieldPath === '' ? 'body' : fieldPath;
    return new ApiError('invalidRequest', `${field}: ${issue.message ?? 'is invalid'}`, { field });
  }
  // Fastify's own refusals, such as malformed JSON or a body over the size limit.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message, { statusCode: error.statusCode });
  }
  // Accounts and their auth sessions are the only referenced rows that are ever deleted.
  if (error.cause instanceof DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('unauthorized', 'the account was deleted during the request');
  }
  return new ApiError('internalError', 'internal server error', { cause: error });
}

export function sendError(
  reply: FastifyReply,
  error: (FastifyError | ApiError) & { headers?: Record<string, string> },
  nowMs: number,
): void {
  const apiError = convertToApiError(error);
  const { statusCode, body } = apiError;
  if (statusCode >= 500) reply.log.error({ err: apiError }, apiError.message);
  // The 416 error of @fastify/static carries the file size in Content-Range.
  if (error.headers) reply.headers(error.headers);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  if (body.retryAt) {
    reply.header('retry-after', Math.ceil((Date.parse(body.retryAt) - nowMs) / 1000));
  }
  reply.code(statusCode).type('application/json').send(body);
}
