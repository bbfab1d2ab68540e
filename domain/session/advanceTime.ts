import { AUTO_PAUSE_DELAY_MS, PAUSE_TIMEOUT_MS, SAMPLE_INTERVAL_MS } from './limits';
import { activateRecording, endRecording, pauseRecording } from './phases';
import type { RecordingState, Transition } from './recordingState';
import { recordSecond } from './sampling';
import type { Sample } from './types';

/** Returns the time until the next sample or timeout, or `Infinity` if there is none. */
export function getDeadlineDelayMs(state: RecordingState): number {
  const { phase, timeMs } = state;
  switch (phase.name) {
    case 'active':
      return Math.min(SAMPLE_INTERVAL_MS - state.partialSecondMs, getAutoPauseAtMs(state) - timeMs);
    case 'paused':
      return state.idleSinceMs + PAUSE_TIMEOUT_MS - timeMs;
    case 'reconnecting':
      return phase.deadlineMs - timeMs;
    default:
      return Infinity;
  }
}

/**
 * Records each second and applies each timeout that is due by `clockTimeMs`. It steps from deadline
 * to deadline, so hours of silence cost no more than the seconds until the auto-pause.
 */
export function advanceTime(initialState: RecordingState, clockTimeMs: number): Transition {
  if (initialState.phase.name === 'connecting' && initialState.accumulator.sampleCount === 0) {
    // Nothing is recorded yet, so the session time can still follow a backward step.
    return { state: { ...initialState, clockTimeMs, timeMs: clockTimeMs } };
  }
  const samples: Sample[] = [];
  let state = initialState;
  let remainingMs = Math.max(0, clockTimeMs - state.clockTimeMs);
  let delayMs = getDeadlineDelayMs(state);
  while (delayMs <= remainingMs) {
    const transition = applyDeadline(addElapsedTime(state, delayMs));
    state = transition.state;
    samples.push(...(transition.samples ?? []));
    remainingMs -= delayMs;
    delayMs = getDeadlineDelayMs(state);
  }
  return { state: { ...addElapsedTime(state, remainingMs), clockTimeMs }, samples };
}

/** A suspension has a limit too, so that an abandoned session always ends. */
function getAutoPauseAtMs({ idleSinceMs, isAutoPauseSuspended }: RecordingState): number {
  return idleSinceMs + (isAutoPauseSuspended ? PAUSE_TIMEOUT_MS : AUTO_PAUSE_DELAY_MS);
}

function addElapsedTime(state: RecordingState, elapsedMs: number): RecordingState {
  const activeMs = state.phase.name === 'active' ? elapsedMs : 0;
  return {
    ...state,
    timeMs: state.timeMs + elapsedMs,
    partialSecondMs: state.partialSecondMs + activeMs,
  };
}

function applyDeadline(state: RecordingState): Transition {
  if (state.phase.name === 'paused') return { state: endRecording(state, 'pauseTimeout') };
  if (state.phase.name === 'reconnecting') {
    return { state: state.isLinkUp ? activateRecording(state) : endRecording(state, 'linkLoss') };
  }
  if (state.partialSecondMs >= SAMPLE_INTERVAL_MS) return recordSecond(state);
  return { state: pauseRecording(state, 'standstill') };
}
