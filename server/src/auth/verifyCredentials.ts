import type { Account, SignInRequest } from '../../../api/schemas/auth';
import { ApiError } from '../http/ApiError';
import type { ServerDependencies } from '../ServerDependencies';
import { findOrCreateAccount, findOrCreateSocialAccount } from './accounts';
import { consumeEmailCode } from './emailCodes';
import { consumeNonce } from './nonces';

async function verifyEmailCredentials(
  dependencies: ServerDependencies,
  { email, code }: Extract<SignInRequest, { provider: 'email' }>,
): Promise<Account> {
  if (!(await consumeEmailCode(dependencies, email, code))) {
    throw new ApiError('invalidCode', 'code is wrong, expired, used or out of attempts', {
      field: 'code',
    });
  }
  return findOrCreateAccount(dependencies.database, email);
}

async function verifySocialCredentials(
  dependencies: ServerDependencies,
  { provider, idToken, nonce }: Exclude<SignInRequest, { provider: 'email' }>,
): Promise<Account> {
  const verifier = dependencies.identityVerifiers[provider];
  if (!verifier) {
    throw new ApiError('providerNotConfigured', `provider ${provider} is not configured`, {
      field: 'provider',
    });
  }
  const identity = await verifier.verifyIdToken(idToken, dependencies.clock.getTimeMs());
  if (identity.nonce !== nonce || !(await consumeNonce(dependencies, nonce))) {
    throw new ApiError('invalidIdToken', 'nonce is wrong, expired or used', { field: 'nonce' });
  }
  return findOrCreateSocialAccount(dependencies.database, identity);
}

/** Returns the account that the credentials prove. The first sign-in creates it. */
export function verifyCredentials(
  dependencies: ServerDependencies,
  credentials: SignInRequest,
): Promise<Account> {
  return credentials.provider === 'email'
    ? verifyEmailCredentials(dependencies, credentials)
    : verifySocialCredentials(dependencies, credentials);
}
