import { and, eq, gt } from 'drizzle-orm';

import { MINUTE_MS } from '../../../utils/durations';
import { nonceTable } from '../database/tables';
import { calculateHash, createRandomToken } from '../secrets';
import type { ServerDependencies } from '../ServerDependencies';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret'>;

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export async function issueNonce({ database, clock, tokenSecret }: Dependencies): Promise<string> {
  const nonce = createRandomToken();
  await database.insert(nonceTable).values({
    nonceHash: calculateHash(tokenSecret, 'token', nonce),
    expiresAt: new Date(clock.getTimeMs() + NONCE_LIFETIME_MS),
  });
  return nonce;
}

/** Returns whether `nonce` was issued here and is unused and unexpired. A valid one is deleted. */
export async function consumeNonce(
  { database, clock, tokenSecret }: Dependencies,
  nonce: string,
): Promise<boolean> {
  const deletion = await database
    .delete(nonceTable)
    .where(
      and(
        eq(nonceTable.nonceHash, calculateHash(tokenSecret, 'token', nonce)),
        gt(nonceTable.expiresAt, new Date(clock.getTimeMs())),
      ),
    );
  return deletion.rowCount === 1;
}
