import type { WeightEntry } from '../domain/progress/weight';
import type { HealthSyncState } from '../domain/session/types';
import type { SqlExecutor, SqlValue } from './Database';

/** A replacement keeps the id of the date's entry, and with it the Health Connect record. */
export async function upsertWeightEntry(
  executor: SqlExecutor,
  { id, localDate, kg, updatedAtMs, hcSyncState }: WeightEntry,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO weight_entry (id, local_date, kg, updated_at_ms, hc_sync_state)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (local_date) DO UPDATE SET
       kg = excluded.kg,
       updated_at_ms = MAX(excluded.updated_at_ms, updated_at_ms + 1),
       hc_sync_state = excluded.hc_sync_state`,
    [id, localDate, kg, updatedAtMs, hcSyncState],
  );
}

export async function deleteWeightEntry(executor: SqlExecutor, localDate: string): Promise<void> {
  await executor.runStatement('DELETE FROM weight_entry WHERE local_date = ?', [localDate]);
}

/** Newest first. */
export function listWeightEntries(executor: SqlExecutor): Promise<WeightEntry[]> {
  return selectEntries(executor, 'ORDER BY local_date DESC');
}

export async function getLatestWeightEntry(
  executor: SqlExecutor,
): Promise<WeightEntry | undefined> {
  const [entry] = await selectEntries(executor, 'ORDER BY local_date DESC LIMIT 1');
  return entry;
}

/** Pending entries come before failed ones, so an entry that always fails blocks no other. */
export function listQueuedWeightEntries(
  executor: SqlExecutor,
  limit: number,
): Promise<WeightEntry[]> {
  return selectEntries(
    executor,
    `WHERE hc_sync_state IN ('pending', 'failed')
     ORDER BY hc_sync_state = 'failed', local_date DESC LIMIT ?`,
    [limit],
  );
}

/** Does nothing when `entry` was replaced in the meantime. */
export async function updateWeightSyncState(
  executor: SqlExecutor,
  entry: WeightEntry,
  syncState: HealthSyncState,
): Promise<void> {
  await executor.runStatement(
    'UPDATE weight_entry SET hc_sync_state = ? WHERE id = ? AND updated_at_ms = ?',
    [syncState, entry.id, entry.updatedAtMs],
  );
}

function selectEntries(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<WeightEntry[]> {
  return executor.getRows<WeightEntry>(
    `SELECT id, local_date AS localDate, kg, updated_at_ms AS updatedAtMs,
       hc_sync_state AS hcSyncState
     FROM weight_entry ${clauses}`,
    parameters,
  );
}
