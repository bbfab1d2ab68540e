import { getLocalDate, getUtcOffsetMin } from '../../utils/dates';
import type { SpeedUnit } from '../device';
import type { Counters } from './counters';
import type { HeldValues } from './metrics';
import {
  EMPTY_ACCUMULATOR,
  getAccumulatedTotals,
  type SessionTotals,
  type TotalsAccumulator,
} from './totals';
import type {
  EndReason,
  PauseReason,
  Sample,
  SampleCorrection,
  Session,
  TrackingMode,
} from './types';

export interface PausedPhase {
  name: 'paused';
  reason: PauseReason;
  sinceMs: number;
  hasReachedStandstill: boolean;
  hasAlerted: boolean;
}

export interface ReconnectingPhase {
  name: 'reconnecting';
  sinceMs: number;
  /** The end of the wait for the link or, once the link is up, for its distance counter. */
  deadlineMs: number;
}

export type Phase =
  | { name: 'connecting' }
  | { name: 'active' }
  | PausedPhase
  | ReconnectingPhase
  | { name: 'ended' | 'discarded'; reason: EndReason };

/** The fields of a session that are not derived from its measurements. */
export type SessionDetails = Omit<Session, keyof SessionTotals | 'state'>;

export interface RecordingState {
  details: SessionDetails;
  mode: TrackingMode;
  phase: Phase;
  /** The clock's value at the last event. */
  clockTimeMs: number;
  /** The session time, which follows the clock but never steps back. All other times use it. */
  timeMs: number;
  /** The active time since the last sample. */
  partialSecondMs: number;
  lastPacketAtMs?: number;
  /** The last movement or phase change. The auto-pause and the pause timeout count from it. */
  idleSinceMs: number;
  isAutoPauseSuspended: boolean;
  isLinkUp: boolean;
  heldValues: HeldValues;
  counters: Counters;
  accumulator: TotalsAccumulator;
  speedUnit: SpeedUnit;
  /** The energy estimate under the other `speedUnit`. It is not proportional to the speed. */
  alternateUnitKcal: number;
}

export interface Transition {
  state: RecordingState;
  samples?: readonly Sample[];
  corrections?: readonly SampleCorrection[];
}

export function createRecordingState(
  details: SessionDetails,
  speedUnit: SpeedUnit,
  clockTimeMs: number,
): RecordingState {
  return {
    details,
    mode: details.modesUsed.at(-1) ?? 'dashboard',
    phase: { name: 'connecting' },
    clockTimeMs,
    timeMs: clockTimeMs,
    partialSecondMs: 0,
    idleSinceMs: clockTimeMs,
    isAutoPauseSuspended: false,
    isLinkUp: true,
    heldValues: {},
    counters: { latest: {}, totals: {}, initialTotals: {} },
    accumulator: EMPTY_ACCUMULATOR,
    speedUnit,
    alternateUnitKcal: 0,
  };
}

export function getStartFields(
  startedAtMs: number,
): Pick<Session, 'startedAtMs' | 'localDate' | 'utcOffsetMin'> {
  return {
    startedAtMs,
    localDate: getLocalDate(startedAtMs),
    utcOffsetMin: getUtcOffsetMin(startedAtMs),
  };
}

export function getSession({ details, phase, accumulator, counters }: RecordingState): Session {
  return {
    ...details,
    state: phase.name,
    ...counters.totals,
    ...getAccumulatedTotals(accumulator, counters.totals),
    isDistanceEstimated: counters.totals.distanceM === undefined,
    isKcalEstimated: counters.totals.kcal === undefined,
  };
}

/** Returns `undefined` while the session is open. */
export function getEndReason({ phase }: RecordingState): EndReason | undefined {
  return phase.name === 'ended' || phase.name === 'discarded' ? phase.reason : undefined;
}
