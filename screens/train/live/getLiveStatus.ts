import type { SessionState } from '../../../domain/session/types';
import type { LiveSession } from '../../../services/session/types';

export function getLiveStatus({ session, pauseReason }: LiveSession): SessionState | 'autoPaused' {
  return pauseReason === 'standstill' ? 'autoPaused' : session.state;
}
