import { randomUUID } from 'node:crypto';

import { and, eq, gt, type SQL } from 'drizzle-orm';

import { COACH_TIMEOUT_MS, DAILY_MESSAGE_LIMIT, type CoachQuota } from '../../../api/schemas/coach';
import { DAY_MS } from '../../../utils/durations';
import type { Database } from '../database/openDatabase';
import { accountTable, coachReservationTable } from '../database/tables';
import { ApiError } from '../http/ApiError';
import { findExchange, type Exchange } from './exchangeRepository';

export type ReservationResult =
  | { status: 'reserved'; reservationId: string }
  /** A request with the same idempotency key is waiting for the model. */
  | { status: 'pending' }
  | { status: 'answered'; exchange: Exchange };

/** A model call that is unfinished after this long has been lost with its instance. */
export const PENDING_CALL_TIMEOUT_MS = COACH_TIMEOUT_MS + 30_000;

function getNextUtcMidnight(nowMs: number): Date {
  return new Date((Math.floor(nowMs / DAY_MS) + 1) * DAY_MS);
}

/** Counts the account's unexpired reservations that match `condition`. */
async function countReservations(
  database: Database,
  accountId: string,
  nowMs: number,
  condition: SQL,
): Promise<number> {
  return await database.$count(
    coachReservationTable,
    and(
      eq(coachReservationTable.accountId, accountId),
      gt(coachReservationTable.expiresAt, new Date(nowMs)),
      condition,
    ),
  );
}

export async function getQuota(
  database: Database,
  accountId: string,
  nowMs: number,
): Promise<CoachQuota> {
  const resetsAt = getNextUtcMidnight(nowMs);
  const matchesDay = eq(coachReservationTable.resetsAt, resetsAt);
  const usedCount = await countReservations(database, accountId, nowMs, matchesDay);
  return {
    remainingMessageCount: Math.max(0, DAILY_MESSAGE_LIMIT - usedCount),
    resetsAt: resetsAt.toISOString(),
  };
}

/** Takes one unit of the daily limit for a new `idempotencyKey`, or throws `rateLimited`. */
export function reserveMessage(
  database: Database,
  accountId: string,
  idempotencyKey: string,
  nowMs: number,
): Promise<ReservationResult> {
  return database.transaction(async (transaction) => {
    // The row lock serialises one account's reservations across instances.
    await transaction
      .select({ id: accountTable.id })
      .from(accountTable)
      .where(eq(accountTable.id, accountId))
      .for('no key update');

    // A pending call becomes an exchange atomically, so reading in this order cannot miss both.
    const matchesKey = eq(coachReservationTable.pendingIdempotencyKey, idempotencyKey);
    const pendingCount = await countReservations(transaction, accountId, nowMs, matchesKey);
    if (pendingCount > 0) return { status: 'pending' };
    const exchange = await findExchange(transaction, accountId, 'idempotencyKey', idempotencyKey);
    if (exchange) return { status: 'answered', exchange };

    const quota = await getQuota(transaction, accountId, nowMs);
    const resetsAt = new Date(quota.resetsAt);
    if (quota.remainingMessageCount === 0) {
      throw new ApiError(
        'rateLimited',
        `the limit of ${DAILY_MESSAGE_LIMIT} messages a day resets at ${quota.resetsAt}`,
        { retryAt: resetsAt },
      );
    }
    const reservationId = randomUUID();
    await transaction.insert(coachReservationTable).values({
      id: reservationId,
      accountId,
      pendingIdempotencyKey: idempotencyKey,
      resetsAt,
      expiresAt: new Date(nowMs + PENDING_CALL_TIMEOUT_MS),
    });
    return { status: 'reserved', reservationId };
  });
}

/** Makes the reservation count until the limit resets. */
export async function confirmReservation(database: Database, reservationId: string): Promise<void> {
  await database
    .update(coachReservationTable)
    .set({ pendingIdempotencyKey: null, expiresAt: coachReservationTable.resetsAt })
    .where(eq(coachReservationTable.id, reservationId));
}

export async function releaseReservation(database: Database, reservationId: string): Promise<void> {
  await database.delete(coachReservationTable).where(eq(coachReservationTable.id, reservationId));
}
