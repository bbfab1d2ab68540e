import type { MachineKind } from '../machine';
import { isMoving } from './metrics';
import type { MetricValues } from './types';

const JOULES_PER_KCAL = 4184;
/** The share of metabolic energy that becomes mechanical work. */
const GROSS_EFFICIENCY = 0.24;
const RESTING_VO2_ML_PER_KG_MIN = 3.5;
const MIN_RUNNING_SPEED_KMH = 7;

const FIXED_METS: Record<Exclude<MachineKind, 'treadmill'>, number> = {
  bike: 7,
  rower: 4.8,
  elliptical: 5,
  stepClimber: 9,
  stairClimber: 9,
};

/** Estimates from power when `metrics` has it, else from MET and weight. */
export function estimateKcalPerSecond(
  metrics: MetricValues,
  machineKind: MachineKind,
  weightKg: number,
): number {
  if (!isMoving(metrics)) return 0;
  if (metrics.powerW !== undefined) {
    return Math.max(0, metrics.powerW) / JOULES_PER_KCAL / GROSS_EFFICIENCY;
  }
  const met =
    machineKind === 'treadmill' ? calculateTreadmillMet(metrics) : FIXED_METS[machineKind];
  return (met * weightKg) / 3600;
}

/** The ACSM walking and running equations, which do not cover a negative grade. */
function calculateTreadmillMet({ speedKmh = 0, inclinePct = 0 }: MetricValues): number {
  const speedMPerMin = (speedKmh * 1000) / 60;
  const grade = Math.max(0, inclinePct) / 100;
  const exerciseVo2 =
    speedKmh < MIN_RUNNING_SPEED_KMH
      ? 0.1 * speedMPerMin + 1.8 * speedMPerMin * grade
      : 0.2 * speedMPerMin + 0.9 * speedMPerMin * grade;
  return (RESTING_VO2_ML_PER_KG_MIN + exerciseVo2) / RESTING_VO2_ML_PER_KG_MIN;
}
