import type { MachineReading } from '../machine';
import { capReplacedEstimates } from './corrections';
import { updateCounters } from './counters';
import { getCurrentMetrics, holdReading, isMoving } from './metrics';
import { activateRecording, applyReconnect, isMovingWhilePaused } from './phases';
import {
  getStartFields,
  type PausedPhase,
  type RecordingState,
  type Transition,
} from './recordingState';
import { recordLinkGap } from './sampling';

export function applyReading(initialState: RecordingState, reading: MachineReading): Transition {
  // The first packet of a new link can arrive before the event that announces the link.
  const previousState = applyReconnect(initialState);
  const { phase } = previousState;
  let nextState = storeReading(previousState, reading);
  if (phase.name === 'connecting') nextState = activateRecording(nextState);
  if (phase.name === 'paused') nextState = updatePause(previousState, nextState, phase);

  const { state, corrections } = capReplacedEstimates(nextState);
  if (phase.name !== 'reconnecting' || reading.distanceM === undefined) {
    return { state, corrections };
  }
  const activeState = activateRecording(state);
  const didDistanceRise =
    state.counters.totals.distanceM !== previousState.counters.totals.distanceM;
  if (!didDistanceRise) return { state: activeState, corrections };
  return { ...recordLinkGap(activeState, phase.sinceMs), corrections };
}

function storeReading(state: RecordingState, reading: MachineReading): RecordingState {
  const { details, timeMs } = state;
  const isSessionStart = state.lastPacketAtMs === undefined && state.accumulator.sampleCount === 0;
  const nextState = {
    ...state,
    details: isSessionStart ? { ...details, ...getStartFields(timeMs) } : details,
    lastPacketAtMs: timeMs,
    heldValues: holdReading(state.heldValues, reading, timeMs),
    counters: updateCounters(state.counters, reading, details.machineKind, timeMs),
  };
  // A standstill begins at the first packet without movement, not at the last one with it.
  const hasMovement = isUserMoving(nextState) || isUserMoving(state);
  return hasMovement ? { ...nextState, idleSinceMs: timeMs } : nextState;
}

function updatePause(
  previousState: RecordingState,
  state: RecordingState,
  phase: PausedPhase,
): RecordingState {
  const hasReachedStandstill = phase.hasReachedStandstill || !isUserMoving(previousState);
  if (phase.reason !== 'user' && hasReachedStandstill && isUserMoving(state)) {
    return activateRecording(state);
  }
  const hasAlerted = phase.hasAlerted || isMovingWhilePaused(state);
  return {
    ...state,
    phase: { ...phase, hasReachedStandstill, hasAlerted },
    // During a pause the baselines follow the console, and the totals stay.
    counters: { ...state.counters, totals: previousState.counters.totals },
  };
}

function isUserMoving(state: RecordingState): boolean {
  return isMoving(getCurrentMetrics(state));
}
