import { and, eq, gt, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import { rateLimitTable } from '../database/tables';
import { calculateHash } from '../secrets';
import type { ServerDependencies } from '../ServerDependencies';
import { ApiError } from './ApiError';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tokenSecret'>;

/** A fixed window that starts with the subject's first request. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/** Identifies an IPv6 client by its /64 prefix, because one subscriber has the whole range. */
export function getClientSubject(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return 'unknown';
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts one request by `subject`, and throws `rateLimited` if it is over the limit. */
export async function consumeRateLimit(
  { database, clock, tokenSecret }: Dependencies,
  { name, maxRequestCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const isExpired = lte(rateLimitTable.expiresAt, new Date(nowMs));
  const [counter] = await database
    .insert(rateLimitTable)
    .values({
      subjectHash: calculateHash(tokenSecret, 'rateLimit', subject),
      name,
      requestCount: 1,
      expiresAt: new Date(nowMs + windowMs),
    })
    .onConflictDoUpdate({
      target: [rateLimitTable.subjectHash, rateLimitTable.name],
      set: {
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${rateLimitTable.requestCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${rateLimitTable.expiresAt} END`,
      },
    })
    .returning();

  if (counter && counter.requestCount > maxRequestCount) {
    throw new ApiError('rateLimited', `${name} is limited to ${maxRequestCount} requests`, {
      retryAt: counter.expiresAt,
    });
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(
  { database, tokenSecret }: Dependencies,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimitTable)
    .set({ requestCount: sql`${rateLimitTable.requestCount} - 1` })
    .where(
      and(
        eq(rateLimitTable.subjectHash, calculateHash(tokenSecret, 'rateLimit', subject)),
        eq(rateLimitTable.name, name),
        gt(rateLimitTable.requestCount, 0),
      ),
    );
}

export async function deleteRateLimits(
  { database, tokenSecret }: Dependencies,
  subject: string,
): Promise<void> {
  await database
    .delete(rateLimitTable)
    .where(eq(rateLimitTable.subjectHash, calculateHash(tokenSecret, 'rateLimit', subject)));
}
