import { randomUUID } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import type { TokenPair } from '../../../api/schemas/auth';
import { DAY_MS, MINUTE_MS } from '../../../utils/durations';
import type { Database } from '../database/openDatabase';
import { accessTokenTable, authSessionTable, refreshTokenTable } from '../database/tables';
import { calculateHash, createRandomToken } from '../secrets';
import type { ServerDependencies } from '../ServerDependencies';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

/** Saves `refreshToken` as the session's newest and pairs it with a new access token. */
async function issueTokens(
  { database, clock, tokenSecret }: Dependencies,
  { id, accountId, generation }: { id: string; accountId: string; generation: number },
  refreshToken: string,
): Promise<TokenPair> {
  const nowMs = clock.getTimeMs();
  const expiresAt = new Date(nowMs + REFRESH_TOKEN_LIFETIME_MS);
  const accessToken = createRandomToken();

  await database
    .insert(authSessionTable)
    .values({ id, accountId, generation, expiresAt })
    .onConflictDoUpdate({ target: authSessionTable.id, set: { generation, expiresAt } });
  await database
    .insert(refreshTokenTable)
    .values({
      tokenHash: calculateHash(tokenSecret, 'token', refreshToken),
      authSessionId: id,
      generation,
      expiresAt,
    })
    .onConflictDoUpdate({ target: refreshTokenTable.tokenHash, set: { expiresAt } });
  await database.insert(accessTokenTable).values({
    tokenHash: calculateHash(tokenSecret, 'token', accessToken),
    authSessionId: id,
    expiresAt: new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS),
  });
  return { accessToken, refreshToken };
}

export function createAuthSession(
  dependencies: Dependencies,
  accountId: string,
): Promise<TokenPair> {
  const session = { id: randomUUID(), accountId, generation: 0 };
  return dependencies.database.transaction((transaction) =>
    issueTokens({ ...dependencies, database: transaction }, session, createRandomToken()),
  );
}

export async function deleteAuthSession(database: Database, authSessionId: string): Promise<void> {
  await database.delete(authSessionTable).where(eq(authSessionTable.id, authSessionId));
}

/**
 * Rotates `refreshToken`, or returns undefined if it is not valid.
 *
 * The successor is derived from the token, so a retry after a lost reply gets the same successor.
 * Once that successor has been used, the token can only be a copy, and it ends the session.
 */
export function refreshAuthSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair | undefined> {
  const { database, clock, tokenSecret } = dependencies;
  return database.transaction(async (transaction) => {
    const [match] = await transaction
      .select({ session: authSessionTable, tokenGeneration: refreshTokenTable.generation })
      .from(refreshTokenTable)
      .innerJoin(authSessionTable, eq(authSessionTable.id, refreshTokenTable.authSessionId))
      .where(
        and(
          eq(refreshTokenTable.tokenHash, calculateHash(tokenSecret, 'token', refreshToken)),
          gt(refreshTokenTable.expiresAt, new Date(clock.getTimeMs())),
        ),
      )
      .for('update', { of: authSessionTable });
    if (!match) return undefined;

    const nextGeneration = match.tokenGeneration + 1;
    if (nextGeneration < match.session.generation) {
      await deleteAuthSession(transaction, match.session.id);
      return undefined;
    }
    return issueTokens(
      { ...dependencies, database: transaction },
      { ...match.session, generation: nextGeneration },
      calculateHash(tokenSecret, 'nextRefreshToken', refreshToken),
    );
  });
}
