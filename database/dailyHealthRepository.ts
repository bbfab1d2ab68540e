import type { DailyDataType, DailyHealth, DailyValue } from '../domain/health/dailyHealth';
import type { DateRange } from '../domain/health/intervals';
import type { SqlExecutor } from './Database';
import { formatPlaceholders } from './formatPlaceholders';

type DailyHealthRow = { localDate: string } & Record<DailyDataType, number | null>;

/** Oldest first. A date without any value is left out. */
export async function listDailyHealth(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<DailyHealth[]> {
  const rows = await executor.getRows<DailyHealthRow>(
    `SELECT local_date AS localDate,
       MAX(value) FILTER (WHERE data_type = 'steps') AS steps,
       MAX(value) FILTER (WHERE data_type = 'distance') AS distance,
       MAX(value) FILTER (WHERE data_type = 'sleep') AS sleep,
       MAX(value) FILTER (WHERE data_type = 'hrv') AS hrv,
       MAX(value) FILTER (WHERE data_type = 'restingHr') AS restingHr
     FROM daily_health WHERE local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [firstDate, lastDate],
  );
  return rows.map((row) => ({
    localDate: row.localDate,
    steps: row.steps ?? undefined,
    walkRunDistanceM: row.distance ?? undefined,
    sleepMin: row.sleep ?? undefined,
    hrvMs: row.hrv ?? undefined,
    restingHr: row.restingHr ?? undefined,
  }));
}

export async function upsertDailyValues(
  executor: SqlExecutor,
  dataType: DailyDataType,
  values: readonly DailyValue[],
): Promise<void> {
  if (values.length === 0) return;
  await executor.runStatement(
    `INSERT OR REPLACE INTO daily_health (local_date, data_type, value)
     VALUES ${formatPlaceholders({ rowCount: values.length, columnCount: 3 })}`,
    values.flatMap(({ localDate, value }) => [localDate, dataType, value]),
  );
}

/** Keeps the values that came from a backup. */
export async function deleteImportedValues(
  executor: SqlExecutor,
  dataType: DailyDataType,
  { firstDate, lastDate }: DateRange,
): Promise<void> {
  await executor.runStatement(
    `DELETE FROM daily_health
     WHERE local_date BETWEEN ? AND ? AND data_type = ? AND is_restored = 0`,
    [firstDate, lastDate, dataType],
  );
}

export async function getImportResumeDate(
  executor: SqlExecutor,
  dataType: DailyDataType,
): Promise<string | undefined> {
  const [row] = await executor.getRows<{ resume_date: string }>(
    'SELECT resume_date FROM health_import WHERE data_type = ?',
    [dataType],
  );
  return row?.resume_date;
}

/** Keeps a resume date that a trigger moved to before `firstDate` during the import. */
export async function markRangeImported(
  executor: SqlExecutor,
  dataType: DailyDataType,
  { firstDate, lastDate }: DateRange,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO health_import (data_type, first_date, resume_date) VALUES (?, ?, ?)
     ON CONFLICT (data_type) DO UPDATE SET resume_date = excluded.resume_date
     WHERE resume_date >= date(excluded.first_date, '-1 day')`,
    [dataType, firstDate, lastDate],
  );
}
