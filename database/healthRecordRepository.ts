import type { HealthRecord, HealthRecordKey } from '../domain/health/records';
import type { HealthDataType } from '../domain/preferences';
import type { SqlExecutor } from './Database';

export interface PendingDelete extends HealthRecordKey {
  failedDeleteCount: number;
}

export async function isRecordWritten(
  executor: SqlExecutor,
  { entityId, dataType, version }: HealthRecord,
): Promise<boolean> {
  const rows = await executor.getRows(
    `SELECT 1 FROM health_record
     WHERE entity_id = ? AND data_type = ? AND written_version = ? AND is_delete_pending = 0`,
    [entityId, dataType, version],
  );
  return rows.length > 0;
}

/**
 * Must commit before the write starts, so that a later delete covers an unconfirmed record too.
 * Resolves to false when the session or weight entry no longer exists.
 */
export async function beginRecordWrite(
  executor: SqlExecutor,
  { entityId, dataType }: HealthRecordKey,
): Promise<boolean> {
  const changedRowCount = await executor.runStatement(
    `INSERT OR REPLACE INTO health_record (entity_id, data_type)
     SELECT id, ? FROM ${dataType === 'weight' ? 'weight_entry' : 'session'} WHERE id = ?`,
    [dataType, entityId],
  );
  return changedRowCount > 0;
}

export async function confirmRecordWrite(
  executor: SqlExecutor,
  { entityId, dataType, version }: HealthRecord,
): Promise<void> {
  await executor.runStatement(
    'UPDATE health_record SET written_version = ? WHERE entity_id = ? AND data_type = ?',
    [version, entityId, dataType],
  );
}

export function listPendingDeletes(
  executor: SqlExecutor,
  dataTypes: readonly HealthDataType[],
  limit: number,
): Promise<PendingDelete[]> {
  return executor.getRows<PendingDelete>(
    `SELECT entity_id AS entityId, data_type AS dataType, failed_delete_count AS failedDeleteCount
     FROM health_record
     WHERE is_delete_pending = 1 AND data_type IN (SELECT value FROM json_each(?))
     ORDER BY failed_delete_count LIMIT ?`,
    [JSON.stringify(dataTypes), limit],
  );
}

export async function incrementFailedDeleteCount(
  executor: SqlExecutor,
  { entityId, dataType }: HealthRecordKey,
): Promise<void> {
  await executor.runStatement(
    `UPDATE health_record SET failed_delete_count = failed_delete_count + 1
     WHERE entity_id = ? AND data_type = ?`,
    [entityId, dataType],
  );
}

export async function removePendingDelete(
  executor: SqlExecutor,
  { entityId, dataType }: HealthRecordKey,
): Promise<void> {
  await executor.runStatement('DELETE FROM health_record WHERE entity_id = ? AND data_type = ?', [
    entityId,
    dataType,
  ]);
}
