import type { ApiErrorCode, ErrorReply } from './schemas/errors';

/** The server did not answer in time, or could not be reached. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A 4xx or 5xx reply. `reply` is absent when a proxy answered in place of the server. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly reply?: ErrorReply,
  ) {
    super(`HTTP ${status}: ${reply?.message ?? 'no error body'}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.reply?.code === code;
}
