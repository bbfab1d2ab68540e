import { KMH_PER_M_PER_S } from '../../utils/units';
import type { SpeedUnit } from '../device';
import { createRecordingState, type RecordingState, type SessionDetails } from './recordingState';
import { addSample } from './sampling';
import type { TotalsAccumulator } from './totals';
import type { Sample, Session } from './types';

/**
 * Rebuilds the state of a saved session so that it can continue. The counters get new baselines,
 * so the interruption adds no time and no distance.
 */
export function restoreRecordingState(
  session: Session,
  samples: readonly Sample[],
  speedUnit: SpeedUnit,
  clockTimeMs: number,
): RecordingState {
  const { strokeCount, strideCount, stepCount, floorCount } = session;
  const distanceM = session.isDistanceEstimated ? undefined : session.distanceM;
  const kcal = session.isKcalEstimated ? undefined : session.kcal;
  const details: SessionDetails = { ...session, hcSyncState: 'pending' };
  const state = samples.reduce(addSample, createRecordingState(details, speedUnit, clockTimeMs));
  return {
    ...state,
    accumulator: applyStoredTotals(state.accumulator, session),
    timeMs: Math.max(clockTimeMs, session.endedAtMs ?? clockTimeMs),
    counters: {
      latest: {},
      totals: { distanceM, kcal, strokeCount, strideCount, stepCount, floorCount },
      initialTotals: { distanceM: session.distanceM, kcal: session.kcal },
    },
  };
}

/** After a unit correction, the samples no longer add up to exactly the stored totals. */
function applyStoredTotals(accumulator: TotalsAccumulator, session: Session): TotalsAccumulator {
  const { distanceM, isDistanceEstimated, avgSpeedKmh } = session;
  return {
    ...accumulator,
    estimatedDistanceM: isDistanceEstimated ? distanceM : accumulator.estimatedDistanceM,
    movingDurationS:
      avgSpeedKmh === undefined
        ? accumulator.movingDurationS
        : Math.round((distanceM * KMH_PER_M_PER_S) / avgSpeedKmh),
  };
}
