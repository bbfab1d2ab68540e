import { markCountersOutdated } from './counters';
import { RECONNECT_TIMEOUT_MS } from './limits';
import { getCurrentMetrics, isMoving } from './metrics';
import type { Phase, RecordingState } from './recordingState';
import type { EndReason, PauseReason } from './types';

/** Some machines send the distance in a packet of its own, seconds after the other fields. */
const DISTANCE_TIMEOUT_MS = 5000;
/** A belt or a flywheel needs this long to stop after a pause. */
const MOVEMENT_ALERT_DELAY_MS = 30_000;

export function activateRecording(state: RecordingState): RecordingState {
  return enterPhase(state, { name: state.lastPacketAtMs === undefined ? 'connecting' : 'active' });
}

export function pauseRecording(state: RecordingState, reason: PauseReason): RecordingState {
  const { phase } = state;
  if (phase.name === 'connecting') return state;
  // A tap on Pause stops the belt, and the console's report of that must not replace the reason.
  if (phase.name === 'paused' && (phase.reason === 'user' || phase.reason === reason)) return state;
  return enterPhase(state, {
    name: 'paused',
    reason,
    sinceMs: state.timeMs,
    hasReachedStandstill: reason === 'standstill',
    hasAlerted: false,
  });
}

export function resumeRecording(state: RecordingState): RecordingState {
  if (state.phase.name !== 'paused') return state;
  return state.isLinkUp ? activateRecording(state) : enterReconnecting(state, RECONNECT_TIMEOUT_MS);
}

export function applyLinkLoss(state: RecordingState): RecordingState {
  if (!state.isLinkUp) return state;
  const nextState = { ...state, isLinkUp: false };
  if (state.phase.name === 'paused') return nextState;
  return enterReconnecting(nextState, RECONNECT_TIMEOUT_MS);
}

/** With a distance counter, the gap lasts until its next value shows whether the user moved. */
export function applyReconnect(state: RecordingState): RecordingState {
  if (state.isLinkUp) return state;
  const nextState = { ...state, isLinkUp: true };
  if (state.phase.name === 'paused') {
    return { ...nextState, counters: markCountersOutdated(state.counters) };
  }
  if (state.counters.latest.distanceM === undefined) return activateRecording(nextState);
  return enterReconnecting(nextState, DISTANCE_TIMEOUT_MS);
}

export function endRecording(state: RecordingState, reason: EndReason): RecordingState {
  const name = state.accumulator.sampleCount > 0 ? 'ended' : 'discarded';
  return enterPhase(state, { name, reason });
}

export function isMovingWhilePaused(state: RecordingState): boolean {
  return (
    state.phase.name === 'paused' &&
    state.timeMs - state.phase.sinceMs >= MOVEMENT_ALERT_DELAY_MS &&
    isMoving(getCurrentMetrics(state))
  );
}

function enterReconnecting(state: RecordingState, timeoutMs: number): RecordingState {
  const sinceMs = state.phase.name === 'reconnecting' ? state.phase.sinceMs : state.timeMs;
  return enterPhase(state, { name: 'reconnecting', sinceMs, deadlineMs: state.timeMs + timeoutMs });
}

function enterPhase(state: RecordingState, phase: Phase): RecordingState {
  return { ...state, phase, idleSinceMs: state.timeMs };
}
