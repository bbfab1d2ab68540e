import type { TFunction } from 'i18next';

import { ApiError, hasErrorCode, NetworkError } from '../../api/errors';
import { MINUTE_MS } from '../../utils/durations';

const EXPLAINED_CODES = [
  'invalidCode',
  'invalidIdToken',
  'emailNotVerified',
  'mailFailed',
] as const;

/** Returns the reason for a failed account request, in the user's words. */
export function describeRequestError(t: TFunction, error: Error, nowMs: number): string {
  if (error instanceof NetworkError) return t('account.errors.network');
  if (error instanceof ApiError && error.reply?.retryAt !== undefined) {
    const waitMin = Math.ceil((Date.parse(error.reply.retryAt) - nowMs) / MINUTE_MS);
    return waitMin > 60
      ? t('account.errors.rateLimitedHours', { count: Math.ceil(waitMin / 60) })
      : t('account.errors.rateLimited', { count: Math.max(1, waitMin) });
  }
  const code = EXPLAINED_CODES.find((candidate) => hasErrorCode(error, candidate));
  return t(`account.errors.${code ?? 'unknown'}`);
}
