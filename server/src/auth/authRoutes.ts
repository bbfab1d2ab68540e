import {
  emailCodeRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  SOCIAL_PROVIDERS,
  type SignInReply,
} from '../../../api/schemas/auth';
import { HOUR_MS } from '../../../utils/durations';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { consumeRateLimit, getClientSubject } from '../http/rateLimits';
import type { ServerDependencies } from '../ServerDependencies';
import { deleteAccount } from './accounts';
import { createAuthSession, deleteAuthSession, refreshAuthSession } from './authSessions';
import { sendEmailCode } from './emailCodes';
import { issueNonce } from './nonces';
import { verifyCredentials } from './verifyCredentials';

// A mobile carrier puts many phones behind one address, so this is well above one user's needs.
const DEFAULT_HOURLY_CLIENT_LIMIT = 60;

/** The routes that need no bearer token. */
export function registerSignInRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { identityVerifiers, hourlyClientLimit = DEFAULT_HOURLY_CLIENT_LIMIT } = dependencies;

  function consumeClientLimit(name: string, clientAddress: string): Promise<void> {
    const limit = { name, maxRequestCount: hourlyClientLimit, windowMs: HOUR_MS };
    return consumeRateLimit(dependencies, limit, getClientSubject(clientAddress));
  }

  server.get('/auth/providers', () => ({
    providers: ['email', ...SOCIAL_PROVIDERS.filter((provider) => identityVerifiers[provider])],
  }));

  server.post(
    '/auth/email-codes',
    { schema: { body: emailCodeRequestSchema } },
    async (request, reply) => {
      await consumeClientLimit('emailCodesPerClient', request.ip);
      await sendEmailCode(dependencies, request.body.email, request.body.language ?? 'en');
      return reply.code(204).send();
    },
  );

  server.post('/auth/nonces', async (request) => {
    await consumeClientLimit('noncesPerClient', request.ip);
    return { nonce: await issueNonce(dependencies) };
  });

  server.post(
    '/auth/sign-in',
    { schema: { body: signInRequestSchema } },
    async (request): Promise<SignInReply> => {
      const account = await verifyCredentials(dependencies, request.body);
      return { ...(await createAuthSession(dependencies, account.id)), account };
    },
  );

  server.post('/auth/refresh', { schema: { body: refreshRequestSchema } }, async (request) => {
    const tokens = await refreshAuthSession(dependencies, request.body.refreshToken);
    if (!tokens) throw new ApiError('unauthorized', 'refreshToken is unknown, expired or revoked');
    return tokens;
  });
}

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post('/auth/sign-out', async (request, reply) => {
    await deleteAuthSession(dependencies.database, request.authSessionId);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await deleteAccount(dependencies, request.accountId);
    return reply.code(204).send();
  });
}
