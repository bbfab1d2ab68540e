import type { SpeedUnit } from '../device';
import { createRecordingState, type RecordingState } from './recordingState';
import { addSample } from './sampling';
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
  const state = createRecordingState(
    { ...session, hcSyncState: 'pending' },
    speedUnit,
    clockTimeMs,
  );
  return {
    ...samples.reduce(addSample, state),
    timeMs: Math.max(clockTimeMs, session.endedAtMs ?? clockTimeMs),
    counters: {
      latest: {},
      totals: { distanceM, kcal, strokeCount, strideCount, stepCount, floorCount },
      initialTotals: { distanceM: session.distanceM, kcal: session.kcal },
    },
  };
}
