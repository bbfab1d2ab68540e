import * as z from 'zod';

export type ApiErrorCode =
  | 'invalidRequest'
  | 'unauthorized'
  /** The email code is wrong, expired, used or out of attempts. */
  | 'invalidCode'
  | 'invalidIdToken'
  /** The identity provider does not vouch for the address, so an email code is required. */
  | 'emailNotVerified'
  | 'providerNotConfigured'
  /** The identity provider's signing keys could not be fetched. */
  | 'providerUnavailable'
  | 'mailFailed'
  | 'rateLimited'
  | 'notFound'
  | 'conflict'
  | 'coachUnavailable'
  | 'coachFailed'
  | 'internalError';

/** The body of every 4xx and 5xx reply. */
export const errorReplySchema = z.object({
  /** An `ApiErrorCode`, or a code that a later server adds. */
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** With status 429: when the limit resets. */
  retryAt: z.iso.datetime().optional(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
