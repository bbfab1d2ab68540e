import type { SqlExecutor } from '../../database/Database';
import {
  copyTotalsToLastSample,
  correctStoredSamples,
  insertSamples,
} from '../../database/sampleRepository';
import { deleteSession, upsertSession } from '../../database/sessionRepository';
import type { Sample, SampleCorrection, Session } from '../../domain/session/types';
import { TaskQueue } from '../../utils/TaskQueue';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';

export const WRITE_RETRY_DELAY_MS = 5000;
/** Bounds the cost of a failed attempt, however long the storage has been full. */
const MAX_WRITES_PER_TRANSACTION = 60;

/** New samples, and the session with the totals that include them. */
export interface SessionWrite {
  session: Session;
  samples: readonly Sample[];
  corrections: readonly SampleCorrection[];
}

type SessionWriterOptions = Pick<AccountContext, 'clock' | 'database'> & {
  /** Called when nothing is left to write. `session` is the last one committed. */
  onCommitted: (session: Session) => void;
  onFailed: () => void;
};

/** Commits the writes of one session in order, and keeps them in memory until that succeeds. */
export class SessionWriter {
  private readonly pendingWrites: SessionWrite[] = [];
  private readonly queue = new TaskQueue();
  private readonly retryTimer: Timer;

  constructor(private readonly options: SessionWriterOptions) {
    this.retryTimer = new Timer(options.clock);
  }

  enqueueWrite(write: SessionWrite): void {
    this.pendingWrites.push(write);
    void this.tryFlushWrites();
  }

  /** Rejects when a write fails. That write is retried later. */
  flushWrites(): Promise<void> {
    return this.queue.runTask(() => this.commitPendingWrites());
  }

  async dispose(): Promise<void> {
    await this.tryFlushWrites();
    this.retryTimer.dispose();
  }

  private tryFlushWrites(): Promise<void> {
    // `onFailed` reports the failure.
    return this.flushWrites().catch(() => undefined);
  }

  private async commitPendingWrites(): Promise<void> {
    const { database, onCommitted, onFailed } = this.options;
    this.retryTimer.clearTimeout();
    let committedSession: Session | undefined;
    try {
      while (this.pendingWrites.length > 0) {
        const writes = this.pendingWrites.slice(0, MAX_WRITES_PER_TRANSACTION);
        const write = writes.reduce(mergeWrites);
        await database.runTransaction((executor) => applySessionWrite(executor, write));
        this.pendingWrites.splice(0, writes.length);
        committedSession = write.session;
      }
    } catch (error) {
      this.retryTimer.setTimeout(() => void this.tryFlushWrites(), WRITE_RETRY_DELAY_MS);
      onFailed();
      throw error;
    }
    if (committedSession !== undefined) onCommitted(committedSession);
  }
}

/** Run in one transaction, it keeps the stored totals in agreement with the stored samples. */
export async function applySessionWrite(
  executor: SqlExecutor,
  { session, samples, corrections }: SessionWrite,
): Promise<void> {
  if (session.state === 'discarded') {
    await deleteSession(executor, session.id);
    return;
  }
  await upsertSession(executor, session);
  await insertSamples(executor, session.id, samples);
  for (const correction of corrections)
    await correctStoredSamples(executor, session.id, correction);
  if (session.state === 'ended') await copyTotalsToLastSample(executor, session);
}

function mergeWrites(earlier: SessionWrite, later: SessionWrite): SessionWrite {
  return {
    session: later.session,
    samples: [...earlier.samples, ...later.samples],
    corrections: [...earlier.corrections, ...later.corrections],
  };
}
