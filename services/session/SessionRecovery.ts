import type { SqlExecutor } from '../../database/Database';
import { listUnfinishedSessions } from '../../database/sessionRepository';
import { CONTINUE_TIMEOUT_MS } from '../../domain/session/limits';
import type { Session } from '../../domain/session/types';
import type { Unsubscribe } from '../../utils/Emitter';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';
import { applySessionWrite, WRITE_RETRY_DELAY_MS } from './SessionWriter';
import type { SessionNotice } from './types';

type SessionRecoveryOptions = Pick<
  AccountContext,
  'appState' | 'clock' | 'database' | 'sessionChanges'
> & {
  getLiveSessionId: () => string | undefined;
  /** Called when a start in the background finds a session that can still be continued. */
  onInterrupted: () => void;
  onNotice: (notice: SessionNotice) => void;
};

/** Saves the sessions that a process death left unfinished. */
export class SessionRecovery {
  private readonly unsubscribeFromAppState: Unsubscribe;
  private readonly retryTimer: Timer;
  private isWaitingForForeground = false;

  constructor(private readonly options: SessionRecoveryOptions) {
    this.retryTimer = new Timer(options.clock);
    this.unsubscribeFromAppState = options.appState.subscribe(({ isForeground }) => {
      if (isForeground && this.isWaitingForForeground) void this.recoverSessions();
    });
  }

  /** Never rejects: with full storage the app still starts, and the recovery is retried. */
  async recoverSessions(): Promise<void> {
    // Android restarts a killed foreground service, and both platforms run the background task,
    // in a process without a screen. A notice published there would be lost when that process exits.
    this.isWaitingForForeground = !this.options.appState.getState().isForeground;
    try {
      if (this.isWaitingForForeground) await this.reportInterruption();
      else await this.saveSessions();
    } catch {
      this.retryTimer.setTimeout(() => void this.recoverSessions(), WRITE_RETRY_DELAY_MS);
    }
  }

  dispose(): void {
    this.unsubscribeFromAppState();
    this.retryTimer.dispose();
  }

  private async reportInterruption(): Promise<void> {
    const { database, onInterrupted } = this.options;
    const sessions = await listUnfinishedSessions(database);
    const canContinue = sessions.some(
      (session) => this.getContinueDeadlineMs(session) !== undefined,
    );
    if (canContinue) onInterrupted();
  }

  private async saveSessions(): Promise<void> {
    const { database, sessionChanges, onNotice } = this.options;
    const sessions = await database.runTransaction((executor) => this.closeSessions(executor));
    for (const session of sessions) {
      const continueDeadlineMs = this.getContinueDeadlineMs(session);
      sessionChanges.emit({ type: 'saved', session });
      onNotice({ session, reason: 'processDeath', continueDeadlineMs });
    }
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

  /** Returns `undefined` once the deadline has passed. */
  private getContinueDeadlineMs({ startedAtMs, endedAtMs }: Session): number | undefined {
    const deadlineMs = (endedAtMs ?? startedAtMs) + CONTINUE_TIMEOUT_MS;
    return this.options.clock.getTimeMs() <= deadlineMs ? deadlineMs : undefined;
  }
}
