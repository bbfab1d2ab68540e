import type { MachineKind } from '../domain/machine';
import {
  getCategoryId,
  getEffortScore,
  listEffortCategories,
  type BestEffort,
  type EffortCategory,
} from '../domain/records/categories';
import type { PersonalRecord, RankedEffort, RecordStatus } from '../domain/records/types';
import type { Session } from '../domain/session/types';
import type { SqlExecutor } from './Database';
import { formatPlaceholders } from './formatPlaceholders';

/** The order of the index `best_effort_by_rank`. Of equal efforts, the earliest ranks first. */
const RANK_ORDER = 'score DESC, started_at_ms';

interface EffortRow {
  category_id: string;
  value: number;
}

interface RecordRow extends EffortRow {
  session_id: string;
  local_date: string;
}

interface RankedEffortRow extends EffortRow {
  previous_best_value: number | null;
  record_status: RecordStatus | null;
}

export async function insertBestEfforts(
  executor: SqlExecutor,
  session: Session,
  efforts: readonly BestEffort[],
): Promise<void> {
  if (efforts.length === 0) return;
  await executor.runStatement(
    `INSERT INTO best_effort (session_id, category_id, value, score, machine_kind, started_at_ms)
     VALUES ${formatPlaceholders({ rowCount: efforts.length, columnCount: 6 })}`,
    efforts.flatMap((effort) => [
      session.id,
      getCategoryId(effort.category),
      effort.value,
      getEffortScore(effort),
      session.machineKind,
      session.startedAtMs,
    ]),
  );
}

/** Takes one index lookup per category, whatever the number of sessions. */
export async function listRecords(
  executor: SqlExecutor,
  machineKind: MachineKind,
): Promise<PersonalRecord[]> {
  const categoryIds = listEffortCategories(machineKind).map(getCategoryId);
  // CROSS JOIN fixes the order of the loops, so that the planner scans neither table.
  const rows = await executor.getRows<RecordRow>(
    `WITH category (id) AS (VALUES ${formatPlaceholders({ rowCount: categoryIds.length, columnCount: 1 })})
     SELECT record.category_id, record.value, record.session_id, session.local_date
     FROM category
     CROSS JOIN best_effort AS record ON record.category_id = category.id AND record.session_id = (
       SELECT session_id FROM best_effort WHERE machine_kind = ? AND category_id = category.id
       ORDER BY ${RANK_ORDER} LIMIT 1)
     CROSS JOIN session ON session.id = record.session_id`,
    [...categoryIds, machineKind],
  );
  return attachCategories(rows, machineKind).map((row) => ({
    category: row.category,
    value: row.value,
    machineKind,
    sessionId: row.session_id,
    localDate: row.local_date,
  }));
}

/** Compares each best effort of `session` with those of the other sessions of its kind. */
export async function listRankedEfforts(
  executor: SqlExecutor,
  session: Pick<Session, 'id' | 'machineKind'>,
): Promise<RankedEffort[]> {
  const comparableSessionIds = `SELECT session_id FROM best_effort
    WHERE machine_kind = effort.machine_kind AND category_id = effort.category_id`;
  const rows = await executor.getRows<RankedEffortRow>(
    `SELECT effort.category_id, effort.value, previous.value AS previous_best_value,
       CASE
         WHEN effort.session_id = (${comparableSessionIds} ORDER BY ${RANK_ORDER} LIMIT 1)
           THEN 'current'
         WHEN previous.score IS NULL OR effort.score > previous.score THEN 'former'
       END AS record_status
     FROM best_effort AS effort
     LEFT JOIN best_effort AS previous
       ON previous.category_id = effort.category_id AND previous.session_id = (
         ${comparableSessionIds} AND started_at_ms < effort.started_at_ms
         ORDER BY ${RANK_ORDER} LIMIT 1)
     WHERE effort.session_id = ?`,
    [session.id],
  );
  return attachCategories(rows, session.machineKind).map((row) => ({
    category: row.category,
    value: row.value,
    recordStatus: row.record_status ?? undefined,
    previousBestValue: row.previous_best_value ?? undefined,
  }));
}

/** Returns `rows` in the display order of their categories. */
function attachCategories<Row extends EffortRow>(
  rows: readonly Row[],
  machineKind: MachineKind,
): (Row & { category: EffortCategory })[] {
  return listEffortCategories(machineKind).flatMap((category) =>
    rows
      .filter((row) => row.category_id === getCategoryId(category))
      .map((row) => ({ ...row, category })),
  );
}
