import { calculateSum } from '../../utils/statistics';
import type { ZoneDurationsS } from '../session/types';

export const MAX_STRAIN = 21;

const LOAD_SCALE = 20;
/** The training load at which strain reaches `MAX_STRAIN`: two hours in zone 5. */
const MAX_LOAD = 600;

/** The sum of zone number × minutes in that zone. */
function calculateTrainingLoad(zoneDurationsS: ZoneDurationsS): number {
  return calculateSum(zoneDurationsS.map((durationS, index) => ((index + 1) * durationS) / 60));
}

export function calculateStrain(trainingLoad: number): number {
  const fraction = Math.log1p(trainingLoad / LOAD_SCALE) / Math.log1p(MAX_LOAD / LOAD_SCALE);
  return MAX_STRAIN * Math.min(1, fraction);
}

/** The heart-rate totals of one day's finished sessions. */
export interface DailyZones {
  workoutCount: number;
  hasHeartRate: boolean;
  zoneDurationsS: ZoneDurationsS;
}

export interface DailyStrain {
  state: 'restDay' | 'noHeartRate' | 'measured';
  /** Absent without a heart rate, because 0 would misreport a day with workouts. */
  strain?: number;
  zoneDurationsS: ZoneDurationsS;
}

export function calculateDailyStrain({
  workoutCount,
  hasHeartRate,
  zoneDurationsS,
}: DailyZones): DailyStrain {
  if (workoutCount === 0) return { state: 'restDay', strain: 0, zoneDurationsS };
  if (!hasHeartRate) return { state: 'noHeartRate', zoneDurationsS };
  return {
    state: 'measured',
    strain: calculateStrain(calculateTrainingLoad(zoneDurationsS)),
    zoneDurationsS,
  };
}
