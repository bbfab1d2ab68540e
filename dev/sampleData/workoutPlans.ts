import type { MachineKind } from '../../domain/machine';
import type { MetricValues } from '../../domain/session/types';
import { roundToDigits } from '../../utils/numbers';
import { KMH_PER_M_PER_S } from '../../utils/units';

export interface WorkoutPlan {
  machineKind: MachineKind;
  deviceName: string;
  maxDurationMin: number;
  /** From 0 to 1, one per minute. The list repeats. */
  efforts: readonly number[];
  /** `noise` drifts between -1 and 1. */
  getMetrics: (effort: number, noise: number) => MetricValues;
}

const BIKE: Omit<WorkoutPlan, 'maxDurationMin' | 'efforts'> = {
  machineKind: 'bike',
  deviceName: 'Veloce B5',
  getMetrics: (effort, noise) => ({
    speedKmh: roundToDigits(18 + 17 * effort + noise, 1),
    powerW: Math.round(50 + 190 * effort + 14 * noise),
    cadence: Math.round(70 + 26 * effort + 4 * noise),
    resistance: Math.round(4 + 12 * effort),
  }),
};

const TREADMILL: typeof BIKE = {
  machineKind: 'treadmill',
  deviceName: 'Northpeak T7',
  getMetrics: (effort) => ({
    speedKmh: roundToDigits(5.5 + 7 * effort, 1),
    inclinePct: Math.round(6 * effort) / 2,
  }),
};

const ROWER: typeof BIKE = {
  machineKind: 'rower',
  deviceName: 'Tidewater R2',
  getMetrics: (effort, noise) => {
    const speedKmh = roundToDigits(10.2 + 4 * effort + 0.4 * noise, 2);
    return {
      speedKmh,
      powerW: Math.round(2.8 * (speedKmh / KMH_PER_M_PER_S) ** 3),
      cadence: Math.round(18 + 11 * effort + 2 * noise),
    };
  },
};

const ELLIPTICAL: typeof BIKE = {
  machineKind: 'elliptical',
  deviceName: 'Orbis E4',
  getMetrics: (effort, noise) => ({
    speedKmh: roundToDigits(6 + 5 * effort + 0.5 * noise, 1),
    powerW: Math.round(50 + 130 * effort + 10 * noise),
    cadence: Math.round(105 + 40 * effort + 5 * noise),
    resistance: Math.round(3 + 10 * effort),
  }),
};

/** The sample user takes turns with these. The latest workout uses the first. */
export const WORKOUT_PLANS: readonly WorkoutPlan[] = [
  { ...BIKE, maxDurationMin: 36, efforts: [0.4, 0.4, 0.85, 0.9, 0.9, 0.35] },
  { ...TREADMILL, maxDurationMin: 35, efforts: [0.5, 0.5, 0.55, 0.6, 0.6, 0.7, 0.7, 0.55] },
  { ...ROWER, maxDurationMin: 25, efforts: [0.5, 0.5, 0.6, 0.7, 0.8, 0.4] },
  { ...BIKE, maxDurationMin: 46, efforts: [0.45, 0.5, 0.5, 0.55, 0.6, 0.65, 0.6, 0.5, 0.45] },
  { ...TREADMILL, maxDurationMin: 28, efforts: [0.35, 0.35, 0.9, 0.9] },
  { ...ELLIPTICAL, maxDurationMin: 27, efforts: [0.4, 0.45, 0.5, 0.55, 0.5] },
];
