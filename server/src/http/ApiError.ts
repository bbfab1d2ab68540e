import type { ApiErrorCode, ErrorReply } from '../../../api/schemas/errors';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  providerNotConfigured: 400,
  unauthorized: 401,
  invalidCode: 401,
  invalidIdToken: 401,
  emailNotVerified: 403,
  notFound: 404,
  conflict: 409,
  rateLimited: 429,
  internalError: 500,
  mailFailed: 502,
  providerUnavailable: 502,
  coachFailed: 502,
  coachUnavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  /** Overrides the usual status of the error code. */
  statusCode?: number;
  field?: string;
  retryAt?: Date;
}

/** An error whose message is safe to send and to log. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly body: ErrorReply;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.statusCode = options.statusCode ?? STATUS_CODES[code];
    this.body = { code, message, field: options.field, retryAt: options.retryAt?.toISOString() };
  }
}
