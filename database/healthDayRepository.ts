import type { HealthDay } from '../domain/health/healthDays';
import type { SqlExecutor } from './Database';

/** Returns the stored start of each date from `firstDate` on, keyed by date. */
export async function getDayStartsMs(
  executor: SqlExecutor,
  firstDate: string,
): Promise<Map<string, number>> {
  const rows = await executor.getRows<{ local_date: string; start_ms: number }>(
    'SELECT local_date, start_ms FROM health_day WHERE local_date >= ?',
    [firstDate],
  );
  return new Map(rows.map((row) => [row.local_date, row.start_ms]));
}

/** Keeps a start that is already stored. */
export async function insertDayStarts(
  executor: SqlExecutor,
  days: readonly HealthDay[],
): Promise<void> {
  await executor.runStatement(
    `INSERT OR IGNORE INTO health_day (local_date, start_ms)
     SELECT value ->> 'localDate', value ->> 'startMs' FROM json_each(?)`,
    [JSON.stringify(days)],
  );
}
