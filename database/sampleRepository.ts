import type { Sample, SampleCorrection, Session } from '../domain/session/types';
import type { SqlExecutor, SqlValue } from './Database';
import { formatPlaceholders } from './formatPlaceholders';

export const SAMPLE_VALUE_COLUMNS = {
  speedKmh: 'speed_kmh',
  powerW: 'power_w',
  cadence: 'cadence',
  hr: 'hr',
  inclinePct: 'incline_pct',
  resistance: 'resistance',
  distanceM: 'distance_m',
  kcal: 'kcal',
} as const;

type ValueField = keyof typeof SAMPLE_VALUE_COLUMNS;
type ValueColumn = (typeof SAMPLE_VALUE_COLUMNS)[ValueField];
type SampleRow = { t: number; timestamp_ms: number } & Record<ValueColumn, number | null>;

const VALUE_FIELDS = Object.keys(SAMPLE_VALUE_COLUMNS) as ValueField[];
const COLUMNS = ['t', 'timestamp_ms', ...Object.values(SAMPLE_VALUE_COLUMNS)];
const COLUMN_LIST = COLUMNS.join(', ');

/** 2,750 parameters a statement, of the 32,766 that SQLite allows. */
const INSERT_BATCH_SIZE = 250;

/** Call it inside a transaction: a long list takes several statements. */
export async function insertSamples(
  executor: SqlExecutor,
  sessionId: string,
  samples: readonly Sample[],
): Promise<void> {
  for (let startIndex = 0; startIndex < samples.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = samples.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    const parameters: SqlValue[] = [];
    for (const sample of batch) {
      parameters.push(sessionId, sample.t, sample.timestampMs);
      for (const field of VALUE_FIELDS) parameters.push(sample[field] ?? null);
    }
    await executor.runStatement(
      `INSERT INTO sample (session_id, ${COLUMN_LIST})
       VALUES ${formatPlaceholders({ rowCount: batch.length, columnCount: 1 + COLUMNS.length })}`,
      parameters,
    );
  }
}

/** Oldest first. */
export async function listSamples(executor: SqlExecutor, sessionId: string): Promise<Sample[]> {
  const rows = await executor.getRows<SampleRow>(
    `SELECT ${COLUMN_LIST} FROM sample WHERE session_id = ? ORDER BY t`,
    [sessionId],
  );
  return rows.map(convertRowToSample);
}

export async function correctStoredSamples(
  executor: SqlExecutor,
  sessionId: string,
  { field, factor, maxValue = Number.MAX_SAFE_INTEGER, sampleCount }: SampleCorrection,
): Promise<void> {
  const column = SAMPLE_VALUE_COLUMNS[field];
  await executor.runStatement(
    `UPDATE sample SET ${column} = MIN(${column} * ?, ?) WHERE session_id = ? AND t < ?`,
    [factor, maxValue, sessionId, sampleCount],
  );
}

/** Adds the counter increases that arrived after the last full second to the last sample. */
export async function copyTotalsToLastSample(
  executor: SqlExecutor,
  session: Session,
): Promise<void> {
  await executor.runStatement(
    `UPDATE sample SET distance_m = COALESCE(NULLIF(?, 0), distance_m), kcal = ?
     WHERE session_id = ? AND t = ?`,
    [session.distanceM, session.kcal, session.id, session.durationS - 1],
  );
}

function convertRowToSample(row: SampleRow): Sample {
  const sample: Sample = { t: row.t, timestampMs: row.timestamp_ms };
  for (const field of VALUE_FIELDS) {
    const value = row[SAMPLE_VALUE_COLUMNS[field]];
    if (value !== null) sample[field] = value;
  }
  return sample;
}
