import type { Split, SplitUnit } from '../domain/records/splits';
import type { SqlExecutor } from './Database';
import { formatPlaceholders } from './formatPlaceholders';

export async function insertSplits(
  executor: SqlExecutor,
  sessionId: string,
  unit: SplitUnit,
  splits: readonly Split[],
): Promise<void> {
  if (splits.length === 0) return;
  await executor.runStatement(
    `INSERT INTO split (session_id, unit, end_distance_m, distance_m, duration_s)
     VALUES ${formatPlaceholders({ rowCount: splits.length, columnCount: 5 })}`,
    splits.flatMap((split) => [
      sessionId,
      unit,
      split.endDistanceM,
      split.distanceM,
      split.durationS,
    ]),
  );
}

export function listSplits(
  executor: SqlExecutor,
  sessionId: string,
  unit: SplitUnit,
): Promise<Split[]> {
  return executor.getRows<Split>(
    `SELECT end_distance_m AS endDistanceM, distance_m AS distanceM, duration_s AS durationS
     FROM split WHERE session_id = ? AND unit = ? ORDER BY end_distance_m`,
    [sessionId, unit],
  );
}
