import assert from 'node:assert/strict';

import type { LightMyRequestResponse } from 'fastify';

import { errorReplySchema, type ApiErrorCode } from '../../../api/schemas/errors';

export function assertError(
  response: LightMyRequestResponse,
  statusCode: number,
  code: ApiErrorCode,
) {
  assert.equal(response.statusCode, statusCode, response.body);
  const error = errorReplySchema.parse(response.json());
  assert.equal(error.code, code);
  return error;
}

/** Sends `requestCount` requests at once and counts the responses by status code. */
export async function sendInParallel(
  requestCount: number,
  sendRequest: (index: number) => Promise<LightMyRequestResponse>,
) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const statusCounts: Record<number, number> = {};
  for (const { statusCode } of await Promise.all(requests)) {
    statusCounts[statusCode] = (statusCounts[statusCode] ?? 0) + 1;
  }
  return statusCounts;
}
