import type { MachineKind } from '../domain/machine';
import {
  BASELINE_PERCENTILE,
  BASELINE_SESSION_COUNT,
  QUEST_METRICS,
  type Baselines,
  type QuestMetric,
} from '../domain/quest/baselines';
import type { SqlExecutor } from './Database';
import { SAMPLE_VALUE_COLUMNS } from './sampleRepository';

/** A metric that has no sample above zero is left out. */
export async function calculateBaselines(
  executor: SqlExecutor,
  machineKind: MachineKind,
  excludedSessionId?: string,
): Promise<Partial<Baselines>> {
  const baselines: Partial<Baselines> = {};
  for (const metric of QUEST_METRICS) {
    const column = SAMPLE_VALUE_COLUMNS[metric];
    // Of n values, floor(n × (100 − p) / 100) follow the one at the nearest rank, ceil(n × p / 100).
    const [row] = await executor.getRows<{ value: number }>(
      `WITH recent_session AS (
         SELECT id FROM session
         WHERE machine_kind = ? AND state = 'ended' AND source = 'recorded' AND id IS NOT ?
         ORDER BY started_at_ms DESC, id DESC LIMIT ${BASELINE_SESSION_COUNT}
       ), reading AS (
         SELECT ${column} AS value FROM sample WHERE session_id IN recent_session AND ${column} > 0
       )
       SELECT value FROM reading ORDER BY value DESC
       LIMIT 1 OFFSET (SELECT COUNT(*) * ${100 - BASELINE_PERCENTILE} / 100 FROM reading)`,
      [machineKind, excludedSessionId ?? null],
    );
    if (row !== undefined) baselines[metric] = row.value;
  }
  return baselines;
}

/** Resolves to `undefined` when none are stored, or when a session change has invalidated them. */
export async function getStoredBaselines(
  executor: SqlExecutor,
  machineKind: MachineKind,
): Promise<Partial<Baselines> | undefined> {
  const rows = await executor.getRows<{ metric: QuestMetric; value: number }>(
    'SELECT metric, value FROM baseline WHERE machine_kind = ?',
    [machineKind],
  );
  if (rows.length === 0) return undefined;
  return Object.fromEntries(rows.map(({ metric, value }) => [metric, value]));
}

export async function insertBaselines(
  executor: SqlExecutor,
  machineKind: MachineKind,
  baselines: Partial<Baselines>,
  updatedAtMs: number,
): Promise<void> {
  for (const [metric, value] of Object.entries(baselines)) {
    await executor.runStatement(
      'INSERT INTO baseline (machine_kind, metric, value, updated_at_ms) VALUES (?, ?, ?, ?)',
      [machineKind, metric, value, updatedAtMs],
    );
  }
}
