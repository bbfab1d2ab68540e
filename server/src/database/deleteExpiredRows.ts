import { lte } from 'drizzle-orm';

import type { Database } from './openDatabase';
import {
  accessTokenTable,
  authSessionTable,
  coachReservationTable,
  emailCodeTable,
  nonceTable,
  rateLimitTable,
  refreshTokenTable,
} from './tables';

const EXPIRING_TABLES = [
  accessTokenTable,
  refreshTokenTable,
  authSessionTable,
  emailCodeTable,
  nonceTable,
  rateLimitTable,
  coachReservationTable,
];

/** Reclaims storage only: every read checks `expiresAt` itself. */
export async function deleteExpiredRows(database: Database, nowMs: number): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.delete(table).where(lte(table.expiresAt, new Date(nowMs)));
  }
}
