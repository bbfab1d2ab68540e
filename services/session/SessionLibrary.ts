import { getChartSeries } from '../../database/chartSeriesRepository';
import { listSamples } from '../../database/sampleRepository';
import {
  deleteSession,
  getFinishedSession,
  listFinishedSessions,
  type SessionCursor,
} from '../../database/sessionRepository';
import type { MachineKind } from '../../domain/machine';
import type { ChartSeries, Sample, Session } from '../../domain/session/types';
import type { AccountContext } from '../AccountContext';

export type { SessionCursor };

const PAGE_SIZE = 30;

export interface SessionPage {
  /** Newest first. */
  sessions: Session[];
  /** Absent on the last page. */
  nextCursor?: SessionCursor;
}

/** Reads and deletes finished sessions. A session that is being recorded is not visible here. */
export class SessionLibrary {
  constructor(private readonly options: Pick<AccountContext, 'database' | 'sessionChanges'>) {}

  async listSessions(
    query: { machineKind?: MachineKind; cursor?: SessionCursor } = {},
  ): Promise<SessionPage> {
    const rows = await listFinishedSessions(this.options.database, {
      ...query,
      limit: PAGE_SIZE + 1,
    });
    const sessions = rows.slice(0, PAGE_SIZE);
    const lastSession = sessions.at(-1);
    if (rows.length <= PAGE_SIZE || lastSession === undefined) return { sessions };
    return { sessions, nextCursor: { startedAtMs: lastSession.startedAtMs, id: lastSession.id } };
  }

  getSession(sessionId: string): Promise<Session | undefined> {
    return getFinishedSession(this.options.database, sessionId);
  }

  async getLatestSession(): Promise<Session | undefined> {
    const [session] = await listFinishedSessions(this.options.database, { limit: 1 });
    return session;
  }

  async listSamples(sessionId: string): Promise<Sample[]> {
    const session = await this.getSession(sessionId);
    return session === undefined ? [] : listSamples(this.options.database, sessionId);
  }

  /** Returns at most 400 points per metric, with the extremes and gaps of the samples. */
  async getChartSeries(sessionId: string): Promise<ChartSeries> {
    const session = await this.getSession(sessionId);
    return session === undefined ? {} : getChartSeries(this.options.database, session);
  }

  /** Does nothing when no finished session has `sessionId`. */
  async deleteSession(sessionId: string): Promise<void> {
    const session = await this.options.database.runExclusive(async (executor) => {
      const storedSession = await getFinishedSession(executor, sessionId);
      if (storedSession !== undefined) await deleteSession(executor, sessionId);
      return storedSession;
    });
    if (session !== undefined) this.options.sessionChanges.emit({ type: 'deleted', session });
  }
}
