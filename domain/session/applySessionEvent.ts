import type { SpeedUnit } from '../device';
import type { MachineReading } from '../machine';
import { advanceTime } from './advanceTime';
import { applyReading } from './applyReading';
import { changeSpeedUnit } from './corrections';
import { holdStrapHr } from './metrics';
import {
  applyLinkLoss,
  applyReconnect,
  endRecording,
  pauseRecording,
  resumeRecording,
} from './phases';
import { getEndReason, type RecordingState, type Transition } from './recordingState';
import type { PauseReason, TrackingMode } from './types';

export type SessionEvent =
  | { type: 'tick' }
  | { type: 'reading'; reading: MachineReading }
  | { type: 'strapHr'; hr: number | undefined }
  | { type: 'disconnected' }
  | { type: 'reconnected' }
  | { type: 'pause'; reason: Exclude<PauseReason, 'standstill'> }
  | { type: 'resume' }
  | { type: 'end' }
  | { type: 'discard' }
  | { type: 'setMode'; mode: TrackingMode }
  | { type: 'setQuestResult'; xp: number; rivalsBeaten: number }
  | { type: 'setAutoPauseSuspended'; isSuspended: boolean }
  | { type: 'setSpeedUnit'; speedUnit: SpeedUnit };

/** The session state machine. It advances to `clockTimeMs`, then applies `event`. */
export function applySessionEvent(
  state: RecordingState,
  event: SessionEvent,
  clockTimeMs: number,
): Required<Transition> {
  const advanced = advanceTime(state, clockTimeMs);
  const applied = applyEvent(advanced.state, event);
  return {
    state: applied.state,
    samples: [...(advanced.samples ?? []), ...(applied.samples ?? [])],
    corrections: applied.corrections ?? [],
  };
}

function applyEvent(state: RecordingState, event: SessionEvent): Transition {
  // The quest result of the last sample can arrive after the end.
  const isAllowedAfterEnd = event.type === 'discard' || event.type === 'setQuestResult';
  if (getEndReason(state) !== undefined && !isAllowedAfterEnd) return { state };

  switch (event.type) {
    case 'tick':
      return { state };
    case 'reading':
      return applyReading(state, event.reading);
    case 'strapHr': {
      const heldValues = holdStrapHr(state.heldValues, event.hr, state.timeMs);
      return { state: { ...state, heldValues } };
    }
    case 'disconnected':
      return { state: applyLinkLoss(state) };
    case 'reconnected':
      return { state: applyReconnect(state) };
    case 'pause':
      return { state: pauseRecording(state, event.reason) };
    case 'resume':
      return { state: resumeRecording(state) };
    case 'end':
      return { state: endRecording(state, 'user') };
    case 'discard':
      return { state: { ...state, phase: { name: 'discarded', reason: 'user' } } };
    case 'setMode':
      return { state: setMode(state, event.mode) };
    case 'setQuestResult': {
      const details = { ...state.details, xp: event.xp, rivalsBeaten: event.rivalsBeaten };
      return { state: { ...state, details } };
    }
    case 'setAutoPauseSuspended':
      return { state: setAutoPauseSuspended(state, event.isSuspended) };
    case 'setSpeedUnit':
      return changeSpeedUnit(state, event.speedUnit);
  }
}

function setMode(state: RecordingState, mode: TrackingMode): RecordingState {
  if (mode === state.mode) return state;
  const otherModes = state.details.modesUsed.filter((usedMode) => usedMode !== mode);
  return { ...state, mode, details: { ...state.details, modesUsed: [...otherModes, mode] } };
}

/** After a rest, the user has the full auto-pause delay to start moving. */
function setAutoPauseSuspended(state: RecordingState, isSuspended: boolean): RecordingState {
  if (isSuspended === state.isAutoPauseSuspended) return state;
  const idleSinceMs = state.phase.name === 'active' ? state.timeMs : state.idleSinceMs;
  return { ...state, isAutoPauseSuspended: isSuspended, idleSinceMs };
}
