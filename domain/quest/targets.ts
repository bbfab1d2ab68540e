import { roundToDigits } from '../../utils/numbers';
import { floorToRange, snapToRange } from '../control/valueRange';
import type { ValueRange } from '../machine';
import type { Baselines, QuestMetric } from './baselines';

export const TOLERANCE_PCT = 5;

const INCREASE_PER_LEVEL_PCT = 5;
const MAX_HR_TARGET_PCT = 85;
const HR_WARNING_PCT = 95;
/** Removes floating-point error, which would put a value on a bound outside the band. */
const DEVIATION_DIGIT_COUNT = 6;

export interface BeltLimits {
  speedLimitKmh: number;
  /** Absent when the treadmill reports no range. */
  speedRangeKmh?: ValueRange;
}

export interface TargetSettings {
  baselines: Baselines;
  maxHr: number;
  /** Absent on a machine without a belt. */
  beltLimits?: BeltLimits;
}

/** `hold` means on target. */
export type Guidance = 'push' | 'hold' | 'easeOff';

export function calculateTarget(
  metric: QuestMetric,
  level: number,
  { baselines, maxHr, beltLimits }: TargetSettings,
): number {
  const target = (baselines[metric] * (100 + INCREASE_PER_LEVEL_PCT * (level - 1))) / 100;
  if (metric === 'hr') return Math.min(target, Math.floor((maxHr * MAX_HR_TARGET_PCT) / 100));
  if (metric === 'speedKmh' && beltLimits)
    return limitBeltTarget(target, baselines.speedKmh, beltLimits);
  return target;
}

/** Negative below `target`. */
export function calculateDeviationPct(value: number, target: number): number {
  return roundToDigits((100 * (value - target)) / target, DEVIATION_DIGIT_COUNT);
}

export function getGuidance(value: number, target: number): Guidance {
  const deviationPct = calculateDeviationPct(value, target);
  if (deviationPct < -TOLERANCE_PCT) return 'push';
  return deviationPct > TOLERANCE_PCT ? 'easeOff' : 'hold';
}

export function isHrNearMax(hr: number | undefined, maxHr: number): boolean {
  return hr !== undefined && hr * 100 >= maxHr * HR_WARNING_PCT;
}

function limitBeltTarget(
  targetKmh: number,
  baselineKmh: number,
  { speedLimitKmh, speedRangeKmh }: BeltLimits,
): number {
  const maxTargetKmh = Math.max(baselineKmh, speedLimitKmh);
  if (speedRangeKmh === undefined) return Math.min(targetKmh, maxTargetKmh);
  // `floorToRange` exceeds `maxTargetKmh` when the machine's minimum does.
  return Math.min(
    snapToRange(targetKmh, speedRangeKmh),
    floorToRange(maxTargetKmh, speedRangeKmh),
    maxTargetKmh,
  );
}
