import { eq, sql } from 'drizzle-orm';

import { accessTokenTable, authSessionTable } from '../database/tables';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { calculateHash } from '../secrets';
import type { ServerDependencies } from '../ServerDependencies';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set from the bearer token, on the routes that require one. */
    accountId: string;
    authSessionId: string;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Guards every route of `scope`, before the body is read. Each request looks its token up, so
 * sign-out and account deletion take effect at once on every instance.
 */
export function requireBearerToken(
  scope: ApiServer,
  { database, clock, tokenSecret }: ServerDependencies,
): void {
  const tokenQuery = database
    .select({
      accountId: authSessionTable.accountId,
      authSessionId: authSessionTable.id,
      expiresAt: accessTokenTable.expiresAt,
    })
    .from(accessTokenTable)
    .innerJoin(authSessionTable, eq(authSessionTable.id, accessTokenTable.authSessionId))
    .where(eq(accessTokenTable.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_access_token');

  scope.decorateRequest('accountId', '');
  scope.decorateRequest('authSessionId', '');
  scope.addHook('preParsing', async (request) => {
    const accessToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (accessToken === undefined) {
      throw new ApiError('unauthorized', 'the Authorization header must hold a bearer token');
    }
    const tokenHash = calculateHash(tokenSecret, 'token', accessToken);
    const [token] = await tokenQuery.execute({ tokenHash });
    if (!token || token.expiresAt.getTime() <= clock.getTimeMs()) {
      throw new ApiError('unauthorized', 'the access token is unknown, expired or revoked');
    }
    request.accountId = token.accountId;
    request.authSessionId = token.authSessionId;
  });
}
