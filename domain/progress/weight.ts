import moment from 'moment';

import { LOCAL_DATE_FORMAT } from '../../utils/dates';
import { PROFILE_LIMITS } from '../profile';
import type { HealthSyncState } from '../session/types';

/** Weights are shown with one decimal, so a smaller difference would read as 0.0 kg. */
const GOAL_TOLERANCE_KG = 0.05;

/** There is at most one entry per date. */
export interface WeightEntry {
  id: string;
  localDate: string;
  kg: number;
  /** Increases with each replacement, even if the clock was set back. */
  updatedAtMs: number;
  hcSyncState: HealthSyncState;
}

export interface GoalDistance {
  position: 'above' | 'below' | 'reached';
  distanceKg: number;
}

export function calculateGoalDistance(weightKg: number, goalWeightKg: number): GoalDistance {
  const distanceKg = Math.abs(weightKg - goalWeightKg);
  if (distanceKg < GOAL_TOLERANCE_KG) return { position: 'reached', distanceKg: 0 };
  return { position: weightKg > goalWeightKg ? 'above' : 'below', distanceKg };
}

export function assertValidWeight(localDate: string, kg: number, maxDate: string): void {
  const { min, max } = PROFILE_LIMITS.weightKg;
  if (Number.isNaN(kg) || kg < min || kg > max) {
    throw new RangeError(`kg must be between ${min} and ${max}, received ${kg}`);
  }
  if (!moment.utc(localDate, LOCAL_DATE_FORMAT, true).isValid() || localDate > maxDate) {
    throw new RangeError(`localDate must be a date up to ${maxDate}, received ${localDate}`);
  }
}
