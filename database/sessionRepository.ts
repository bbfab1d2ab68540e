import type { MachineKind } from '../domain/machine';
import type { Session } from '../domain/session/types';
import { DAY_MS } from '../utils/durations';
import type { SqlExecutor, SqlValue } from './Database';
import { formatPlaceholders } from './formatPlaceholders';
import { convertRowToSession, convertSessionToRow, type SessionRow } from './sessionRow';

/** These never change. Assigning them would rewrite their indexes with every recorded second. */
const INSERT_ONLY_COLUMNS = new Set(['id', 'machine_kind', 'started_at_ms', 'local_date']);

/** Bounds the index range of an overlap check. */
export const MAX_SESSION_SPAN_MS = 7 * DAY_MS;

/** The sort key of the last session of a page. */
export type SessionCursor = Pick<Session, 'startedAtMs' | 'id'>;

export interface SessionQuery {
  machineKind?: MachineKind;
  source?: Session['source'];
  cursor?: SessionCursor;
  limit: number;
}

/** Inserts `session`, or updates its row and keeps its samples. */
export async function upsertSession(executor: SqlExecutor, session: Session): Promise<void> {
  const row = convertSessionToRow(session);
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => !INSERT_ONLY_COLUMNS.has(column))
    .map((column) => `${column} = excluded.${column}`);
  await executor.runStatement(
    `INSERT INTO session (${columns.join(', ')})
     VALUES ${formatPlaceholders({ rowCount: 1, columnCount: columns.length })}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row) as SqlValue[],
  );
}

/** Deletes the samples too. */
export async function deleteSession(executor: SqlExecutor, sessionId: string): Promise<void> {
  await executor.runStatement('DELETE FROM session WHERE id = ?', [sessionId]);
}

export async function getFinishedSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session | undefined> {
  const [session] = await selectSessions(executor, `WHERE id = ? AND state = 'ended'`, [sessionId]);
  return session;
}

/** Newest first. */
export function listFinishedSessions(
  executor: SqlExecutor,
  { machineKind, source, cursor, limit }: SessionQuery,
): Promise<Session[]> {
  const conditions = [`state = 'ended'`];
  const parameters: SqlValue[] = [];
  if (machineKind !== undefined) {
    conditions.push('machine_kind = ?');
    parameters.push(machineKind);
  }
  if (source !== undefined) {
    conditions.push('source = ?');
    parameters.push(source);
  }
  if (cursor !== undefined) {
    conditions.push('(started_at_ms, id) < (?, ?)');
    parameters.push(cursor.startedAtMs, cursor.id);
  }
  return selectSessions(
    executor,
    `WHERE ${conditions.join(' AND ')} ORDER BY started_at_ms DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

/** Oldest first. */
export function listUnfinishedSessions(executor: SqlExecutor): Promise<Session[]> {
  return selectSessions(executor, `WHERE state <> 'ended' ORDER BY started_at_ms`);
}

/** Finds a session, finished or not, that shares more than an instant with the interval. */
export async function findOverlappingSession(
  executor: SqlExecutor,
  startedAtMs: number,
  endedAtMs: number,
): Promise<Session | undefined> {
  const [session] = await selectSessions(
    executor,
    'WHERE started_at_ms > ? AND started_at_ms < ? AND ended_at_ms > ? LIMIT 1',
    [startedAtMs - MAX_SESSION_SPAN_MS, endedAtMs, startedAtMs],
  );
  return session;
}

async function selectSessions(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Session[]> {
  const rows = await executor.getRows<SessionRow>(`SELECT * FROM session ${clauses}`, parameters);
  return rows.map(convertRowToSession);
}
