import type { TimedValue } from '../domain/health/dailyHealth';
import type { HealthDataType } from '../domain/preferences';
import type { HealthSyncState, Session } from '../domain/session/types';
import type { SqlExecutor } from './Database';
import { convertRowToSession, type SessionRow } from './sessionRow';

/** SQLite uses the partial index `session_unsynced` only for a query with these exact terms. */
const IS_UNSYNCED = `state = 'ended' AND source = 'recorded' AND hc_sync_state <> 'synced'`;

/** Pending sessions come before failed ones, so a session that always fails blocks no other. */
export async function listQueuedSessions(executor: SqlExecutor, limit: number): Promise<Session[]> {
  const rows = await executor.getRows<SessionRow>(
    `SELECT * FROM session WHERE ${IS_UNSYNCED} AND hc_sync_state <> 'off'
     ORDER BY hc_sync_state = 'failed', started_at_ms DESC LIMIT ?`,
    [limit],
  );
  return rows.map(convertRowToSession);
}

/** Averages neighbouring samples when `session` has more than `maxCount`. */
export function listHeartRates(
  executor: SqlExecutor,
  session: Session,
  maxCount: number,
): Promise<TimedValue[]> {
  return executor.getRows<TimedValue>(
    `SELECT MIN(timestamp_ms) AS timeMs, ROUND(AVG(hr)) AS value FROM sample
     WHERE session_id = ? AND hr IS NOT NULL GROUP BY t / CAST(? AS INTEGER) ORDER BY timeMs`,
    [session.id, Math.ceil(session.durationS / maxCount)],
  );
}

/** Does nothing when `session` was continued in the meantime. */
export async function updateSessionSyncState(
  executor: SqlExecutor,
  session: Session,
  syncState: HealthSyncState,
): Promise<void> {
  await executor.runStatement(
    `UPDATE session SET hc_sync_state = ? WHERE id = ? AND state = 'ended' AND duration_s = ?`,
    [syncState, session.id, session.durationS],
  );
}

export async function updateSessionRecordId(
  executor: SqlExecutor,
  sessionId: string,
  recordId: string,
): Promise<void> {
  await executor.runStatement('UPDATE session SET hc_record_id = ? WHERE id = ?', [
    recordId,
    sessionId,
  ]);
}

/** Sets the state of every unsynced session and weight entry that is in one of `currentStates`. */
export async function replaceSyncStates(
  executor: SqlExecutor,
  currentStates: readonly HealthSyncState[],
  nextState: HealthSyncState,
): Promise<void> {
  const clauses = 'SET hc_sync_state = ? WHERE hc_sync_state IN (SELECT value FROM json_each(?))';
  const parameters = [nextState, JSON.stringify(currentStates)];
  await executor.runStatement(`UPDATE session ${clauses} AND ${IS_UNSYNCED}`, parameters);
  await executor.runStatement(`UPDATE weight_entry ${clauses}`, parameters);
}

/** Resolves to the number of `dataTypes` that were not stored before. */
export async function replaceWritableTypes(
  executor: SqlExecutor,
  dataTypes: readonly HealthDataType[],
): Promise<number> {
  const parameters = [JSON.stringify(dataTypes)];
  await executor.runStatement(
    'DELETE FROM health_writable_type WHERE data_type NOT IN (SELECT value FROM json_each(?))',
    parameters,
  );
  return executor.runStatement(
    'INSERT OR IGNORE INTO health_writable_type SELECT value FROM json_each(?)',
    parameters,
  );
}
