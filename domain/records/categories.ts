import { M_PER_MILE } from '../../utils/units';
import type { MachineKind } from '../machine';

export const HALF_MARATHON_M = 21_097.5;
export const MARATHON_M = 42_195;

/** A best effort's value is in watts for `power`, and in seconds for the other types. */
export type EffortCategory =
  | { type: 'distance'; distanceM: number }
  | { type: 'power'; durationS: number }
  | { type: 'duration' };

export interface BestEffort {
  category: EffortCategory;
  /** A whole number, so that a difference which the screen does not show is no record. */
  value: number;
}

const STANDARD_DISTANCES_M: Record<MachineKind, readonly number[]> = {
  treadmill: [1000, M_PER_MILE, 5000, 10_000, HALF_MARATHON_M, MARATHON_M],
  bike: [1000, 5000, 10_000, 20_000, 40_000, 100_000],
  rower: [500, 1000, 2000, 5000, 10_000, HALF_MARATHON_M],
  elliptical: [1000, M_PER_MILE, 5000, 10_000],
  stepClimber: [],
  stairClimber: [],
};

const POWER_DURATIONS_S = [60, 300, 1200];

/** In display order. */
export function listEffortCategories(machineKind: MachineKind): EffortCategory[] {
  return [
    ...STANDARD_DISTANCES_M[machineKind].map((distanceM) => ({
      type: 'distance' as const,
      distanceM,
    })),
    ...POWER_DURATIONS_S.map((durationS) => ({ type: 'power' as const, durationS })),
    { type: 'duration' },
  ];
}

/** The database stores this id, so a change to it needs a migration. */
export function getCategoryId(category: EffortCategory): string {
  switch (category.type) {
    case 'distance':
      return `distance:${category.distanceM}`;
    case 'power':
      return `power:${category.durationS}`;
    case 'duration':
      return 'duration';
  }
}

/** In every category, the better effort has the higher score. */
export function getEffortScore({ category, value }: BestEffort): number {
  return category.type === 'distance' ? -value : value;
}
