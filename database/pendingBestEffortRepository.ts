import type { EffortSample } from '../domain/records/types';
import type { Session } from '../domain/session/types';
import type { SqlExecutor } from './Database';
import { convertRowToSession, type SessionRow } from './sessionRow';

/** A live session's writes and the screens' reads can run between two pages. */
const SAMPLE_PAGE_SIZE = 1800;

interface EffortSampleRow {
  timestamp_ms: number;
  distance_m: number | null;
  speed_kmh: number | null;
  power_w: number | null;
}

export async function findPendingSessionId(executor: SqlExecutor): Promise<string | undefined> {
  const [row] = await executor.getRows<{ session_id: string }>(
    'SELECT session_id FROM pending_best_effort LIMIT 1',
  );
  return row?.session_id;
}

/** Resolves to `undefined` unless the session is finished and lacks its best efforts. */
export async function getPendingSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | undefined> {
  const [row] = await executor.getRows<SessionRow>(
    'SELECT session.* FROM pending_best_effort JOIN session ON id = session_id WHERE id = ?',
    [sessionId],
  );
  return row && convertRowToSession(row);
}

export async function dequeueSession(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.runStatement('DELETE FROM pending_best_effort WHERE session_id = ?', [sessionId]);
}

/** Oldest first. */
export async function listEffortSamples(
  executor: SqlExecutor,
  sessionId: string,
): Promise<EffortSample[]> {
  const samples: EffortSample[] = [];
  // A page that is not full is the last one.
  for (let startS = 0; samples.length === startS; startS += SAMPLE_PAGE_SIZE) {
    const rows = await executor.getRows<EffortSampleRow>(
      `SELECT timestamp_ms, distance_m, speed_kmh, power_w FROM sample
       WHERE session_id = ? AND t >= ? AND t < ? ORDER BY t`,
      [sessionId, startS, startS + SAMPLE_PAGE_SIZE],
    );
    for (const row of rows) {
      samples.push({
        timestampMs: row.timestamp_ms,
        distanceM: row.distance_m ?? undefined,
        speedKmh: row.speed_kmh ?? undefined,
        powerW: row.power_w ?? undefined,
      });
    }
  }
  return samples;
}
