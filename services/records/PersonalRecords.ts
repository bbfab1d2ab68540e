import { listRankedEfforts, listRecords } from '../../database/bestEffortRepository';
import {
  findPendingSessionId,
  getPendingSession,
} from '../../database/pendingBestEffortRepository';
import { listSplits } from '../../database/splitRepository';
import { MACHINE_KINDS } from '../../domain/machine';
import type { Split, SplitUnit } from '../../domain/records/splits';
import type { PersonalRecord, RankedEffort } from '../../domain/records/types';
import type { Session } from '../../domain/session/types';
import type { Unsubscribe } from '../../utils/Emitter';
import { clampNumber } from '../../utils/numbers';
import type { ReadableStore } from '../../utils/store';
import { TaskQueue } from '../../utils/TaskQueue';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';
import { analyzeSession } from './analyzeSession';

/** The delay after a step, as a multiple of its duration. A backlog leaves SQLite 80 % idle. */
const STEP_DELAY_RATIO = 4;
const MIN_STEP_DELAY_MS = 100;
/** A step can span a suspension of the app. */
const MAX_STEP_DELAY_MS = 5000;
const RETRY_DELAY_MS = 30_000;

type PersonalRecordsOptions = Pick<
  AccountContext,
  'clock' | 'database' | 'sessionChanges' | 'refreshLocalQueries'
> & { recorder: { store: Pick<ReadableStore<{ live?: object }>, 'getState'> } };

export interface RecordList {
  records: PersonalRecord[];
  /** False while a session that may hold a record has not been analyzed. */
  isComplete: boolean;
}

export interface SessionAnalysis {
  efforts: RankedEffort[];
  splits: Split[];
}

/** Reads records and splits, and analyzes in the background each session that lacks them. */
export class PersonalRecords {
  private readonly analysisQueue = new TaskQueue();
  private readonly unsubscribe: Unsubscribe;
  private readonly stepTimer: Timer;

  constructor(private readonly options: PersonalRecordsOptions) {
    this.stepTimer = new Timer(options.clock);
    this.unsubscribe = options.sessionChanges.subscribe(() => this.scheduleStep(0));
    this.scheduleStep(0);
  }

  /** Ordered by machine kind, then by category. */
  listRecords(): Promise<RecordList> {
    return this.options.database.runExclusive(async (executor) => {
      const records: PersonalRecord[] = [];
      for (const kind of MACHINE_KINDS) records.push(...(await listRecords(executor, kind)));
      return { records, isComplete: (await findPendingSessionId(executor)) === undefined };
    });
  }

  /** Marks no record while other sessions are pending, because one of them may be better. */
  async getSessionAnalysis(
    session: Pick<Session, 'id' | 'machineKind'>,
    splitUnit: SplitUnit,
  ): Promise<SessionAnalysis> {
    await this.analyzeIfPending(session.id);
    return this.options.database.runExclusive(async (executor) => {
      const efforts = await listRankedEfforts(executor, session);
      const isRankFinal = (await findPendingSessionId(executor)) === undefined;
      return {
        efforts: isRankFinal
          ? efforts
          : efforts.map(({ category, value }) => ({ category, value })),
        splits: await listSplits(executor, session.id, splitUnit),
      };
    });
  }

  dispose(): void {
    this.unsubscribe();
    this.stepTimer.dispose();
  }

  private scheduleStep(delayMs: number): void {
    this.stepTimer.setTimeout(() => {
      this.analyzeNextSession().catch(() => this.scheduleStep(RETRY_DELAY_MS));
    }, delayMs);
  }

  private async analyzeNextSession(): Promise<void> {
    const { clock, database, recorder } = this.options;
    // A step would delay the writes and the rendering of a live session.
    if (recorder.store.getState().live) {
      this.scheduleStep(RETRY_DELAY_MS);
      return;
    }
    const startedAtMs = clock.getTimeMs();
    const sessionId = await findPendingSessionId(database);
    if (sessionId === undefined) return;
    await this.analyzeIfPending(sessionId);
    const delayMs = STEP_DELAY_RATIO * (clock.getTimeMs() - startedAtMs);
    this.scheduleStep(clampNumber(delayMs, MIN_STEP_DELAY_MS, MAX_STEP_DELAY_MS));
  }

  /** The queue keeps a screen and the background from reading the same samples twice. */
  private analyzeIfPending(sessionId: string): Promise<void> {
    const { database, refreshLocalQueries } = this.options;
    return this.analysisQueue.runTask(async () => {
      const session = await getPendingSession(database, sessionId);
      if (session === undefined) return;
      await analyzeSession(database, session);
      if ((await findPendingSessionId(database)) === undefined) refreshLocalQueries();
    });
  }
}
