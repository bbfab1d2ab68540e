import type { Phase } from '../../domain/session/recordingState';
import type { RecorderEvent } from './types';

/** Returns the event that announces the start, the end or the alert of a pause. */
export function getPauseEvent(previousPhase: Phase, phase: Phase): RecorderEvent | undefined {
  if (phase.name === 'paused') {
    if (previousPhase.name !== 'paused' || previousPhase.reason !== phase.reason) {
      return { type: 'paused', reason: phase.reason };
    }
    return phase.hasAlerted && !previousPhase.hasAlerted
      ? { type: 'movingWhilePaused' }
      : undefined;
  }
  const isOpen = phase.name !== 'ended' && phase.name !== 'discarded';
  return previousPhase.name === 'paused' && isOpen ? { type: 'resumed' } : undefined;
}
