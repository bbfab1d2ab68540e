import type { SqlExecutor } from '../../database/Database';
import { listUnfinishedSessions } from '../../database/sessionRepository';
import { CONTINUE_TIMEOUT_MS } from '../../domain/session/limits';
import type { Session } from '../../domain/session/types';
import type { CancelTimer } from '../../utils/clock';
import type { AccountContext } from '../AccountContext';
import { applySessionWrite, WRITE_RETRY_DELAY_MS } from './SessionWriter';
import type { SessionNotice } from './types';

type SessionRecoveryOptions = Pick<AccountContext, 'clock' | 'database' | 'sessionChanges'> & {
  getLiveSessionId: () => string | undefined;
  onNotice: (notice: SessionNotice) => void;
};

/** Saves the sessions that a process death left unfinished. */
export class SessionRecovery {
  private cancelRetry?: CancelTimer;
  private isDisposed = false;

  constructor(private readonly options: SessionRecoveryOptions) {}

  /** Never rejects: with full storage the app still starts, and the recovery is retried. */
  async recoverSessions(): Promise<void> {
    const { clock, database, sessionChanges, onNotice } = this.options;
    let sessions: Session[];
    try {
      sessions = await database.runTransaction((executor) => this.closeSessions(executor));
    } catch {
      this.scheduleRetry();
      return;
    }
    for (const session of sessions) {
      const deadlineMs = (session.endedAtMs ?? session.startedAtMs) + CONTINUE_TIMEOUT_MS;
      const continueDeadlineMs = clock.getTimeMs() <= deadlineMs ? deadlineMs : undefined;
      sessionChanges.emit({ type: 'saved', session });
      onNotice({ session, reason: 'processDeath', continueDeadlineMs });
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelRetry?.();
  }

  /** The stored totals are final already, because each sample was committed together with them. */
  private async closeSessions(executor: SqlExecutor): Promise<Session[]> {
    const sessions = (await listUnfinishedSessions(executor))
      .filter(({ id }) => id !== this.options.getLiveSessionId())
      .map((session): Session => ({ ...session, state: 'ended' }));
    for (const session of sessions) {
      await applySessionWrite(executor, { session, samples: [], corrections: [] });
    }
    return sessions;
  }

  private scheduleRetry(): void {
    this.cancelRetry?.();
    if (this.isDisposed) return;
    const retryRecovery = (): void => void this.recoverSessions();
    this.cancelRetry = this.options.clock.setTimeout(retryRecovery, WRITE_RETRY_DELAY_MS);
  }
}
