import assert from 'node:assert';

import { and, desc, eq, isNull, lt, lte, or } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { coachExchangeTable } from '../database/tables';

export type Exchange = typeof coachExchangeTable.$inferSelect;
type NewExchange = typeof coachExchangeTable.$inferInsert;

export async function insertExchange(database: Database, values: NewExchange): Promise<Exchange> {
  const [exchange] = await database.insert(coachExchangeTable).values(values).returning();
  assert(exchange);
  return exchange;
}

export async function findExchange(
  database: Database,
  accountId: string,
  column: 'replyId' | 'idempotencyKey',
  value: string,
): Promise<Exchange | undefined> {
  const [exchange] = await database
    .select()
    .from(coachExchangeTable)
    .where(and(eq(coachExchangeTable.accountId, accountId), eq(coachExchangeTable[column], value)));
  return exchange;
}

/** Returns up to `limit` exchanges, newest first. */
export function listExchanges(
  database: Database,
  accountId: string,
  limit: number,
  beforeSequenceNumber = Number.MAX_SAFE_INTEGER,
): Promise<Exchange[]> {
  return database
    .select()
    .from(coachExchangeTable)
    .where(
      and(
        eq(coachExchangeTable.accountId, accountId),
        lt(coachExchangeTable.sequenceNumber, beforeSequenceNumber),
      ),
    )
    .orderBy(desc(coachExchangeTable.sequenceNumber))
    .limit(limit);
}

/** Returns undefined if the exchange has been deleted. */
export async function updateExchange(
  database: Database,
  replyId: string,
  values: Partial<NewExchange>,
): Promise<Exchange | undefined> {
  const [exchange] = await database
    .update(coachExchangeTable)
    .set(values)
    .where(eq(coachExchangeTable.replyId, replyId))
    .returning();
  return exchange;
}

/** Returns false if the plan has been regenerated or another request holds the lock. */
export async function acquireRegenerationLock(
  database: Database,
  replyId: string,
  nowMs: number,
  lockDurationMs: number,
): Promise<boolean> {
  const { isRegenerated, regenerationLockExpiresAt } = coachExchangeTable;
  const update = await database
    .update(coachExchangeTable)
    .set({ regenerationLockExpiresAt: new Date(nowMs + lockDurationMs) })
    .where(
      and(
        eq(coachExchangeTable.replyId, replyId),
        eq(isRegenerated, false),
        or(isNull(regenerationLockExpiresAt), lte(regenerationLockExpiresAt, new Date(nowMs))),
      ),
    );
  return update.rowCount === 1;
}

export async function deleteExchanges(database: Database, accountId: string): Promise<void> {
  await database.delete(coachExchangeTable).where(eq(coachExchangeTable.accountId, accountId));
}
