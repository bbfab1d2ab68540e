import type { Database } from '../../database/Database';
import { listUnfinishedSessions } from '../../database/sessionRepository';
import { CONTINUE_TIMEOUT_MS } from '../../domain/session/limits';
import type { Session } from '../../domain/session/types';
import { applySessionWrite } from './SessionWriter';
import type { SessionNotice } from './types';

/**
 * Ends each unfinished session but the live one, and returns them oldest first. Their totals are
 * final already, because each sample was committed together with them.
 */
export function closeUnfinishedSessions(
  database: Database,
  liveSessionId: string | undefined,
): Promise<Session[]> {
  return database.runTransaction(async (executor) => {
    const sessions = (await listUnfinishedSessions(executor))
      .filter(({ id }) => id !== liveSessionId)
      .map((session): Session => ({ ...session, state: 'ended' }));
    for (const session of sessions) {
      await applySessionWrite(executor, { session, samples: [], corrections: [] });
    }
    return sessions;
  });
}

export function createRecoveryNotice(session: Session, timeMs: number): SessionNotice {
  const deadlineMs = (session.endedAtMs ?? session.startedAtMs) + CONTINUE_TIMEOUT_MS;
  const continueDeadlineMs = timeMs <= deadlineMs ? deadlineMs : undefined;
  return { session, reason: 'processDeath', continueDeadlineMs };
}
