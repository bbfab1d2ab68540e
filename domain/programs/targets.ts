import { roundToDigits } from '../../utils/numbers';
import { MACHINE_SETTINGS, type SettingRanges, type SettingValues } from '../control/settings';
import { snapToRange } from '../control/valueRange';
import type { ValueRange } from '../machine';
import type { Effort, Segment, SegmentTarget } from './types';

/** A ramp advances in steps, so that a slow machine can finish one command before the next. */
const RAMP_STEP_DURATION_S = 5;

/** The lowest value of each target that counts as moderate and as hard. */
const EFFORT_THRESHOLDS = [
  { field: 'thresholdPowerPct', moderate: 70, hard: 95 },
  { field: 'powerW', moderate: 110, hard: 180 },
  { field: 'resistancePct', moderate: 35, hard: 60 },
  { field: 'inclinePct', moderate: 3, hard: 7 },
  { field: 'speedKmh', moderate: 6.5, hard: 10 },
] as const;

const EFFORT_RESISTANCE_PCT: Record<Effort, number> = { easy: 15, moderate: 30, hard: 50 };

export interface TargetContext {
  ranges: SettingRanges;
  thresholdPowerW?: number;
}

/** A setting is absent if the segment has no target for it, or no range or threshold resolves it. */
export interface ResolvedTargets extends SettingValues {
  effort: Effort;
}

export function getSegmentEffort(segment: Segment): Effort {
  if (segment.effort !== undefined) return segment.effort;
  if (segment.role !== 'work') return 'easy';

  const efforts = EFFORT_THRESHOLDS.flatMap(({ field, moderate, hard }): Effort[] => {
    const meanValue = interpolateTarget(segment[field], 0.5);
    if (meanValue === undefined) return [];
    if (meanValue >= hard) return ['hard'];
    return [meanValue >= moderate ? 'moderate' : 'easy'];
  });
  if (efforts.includes('hard')) return 'hard';
  return efforts.includes('moderate') || efforts.length === 0 ? 'moderate' : 'easy';
}

/** Returns the targets `elapsedS` into `segment`, on the steps of the machine's ranges. */
export function resolveTargets(
  segment: Segment,
  elapsedS: number,
  { ranges, thresholdPowerW }: TargetContext,
): ResolvedTargets {
  const fraction = getRampFraction(segment.durationS, elapsedS);
  const resistancePct = interpolateTarget(segment.resistancePct, fraction);
  const thresholdPowerPct = interpolateTarget(segment.thresholdPowerPct, fraction);
  const values: SettingValues = {
    speedKmh: interpolateTarget(segment.speedKmh, fraction),
    inclinePct: interpolateTarget(segment.inclinePct, fraction),
    powerW: interpolateTarget(segment.powerW, fraction),
  };
  if (resistancePct !== undefined && ranges.resistance !== undefined) {
    values.resistance = convertPercentageToLevel(resistancePct, ranges.resistance);
  }
  if (thresholdPowerPct !== undefined && thresholdPowerW !== undefined) {
    values.powerW ??= (thresholdPowerW * thresholdPowerPct) / 100;
  }
  // Most ellipticals have no incline, so beside a load it applies only if the machine has its range.
  const hasLoad = (resistancePct ?? thresholdPowerPct ?? values.powerW) !== undefined;
  if (hasLoad && ranges.inclinePct === undefined) values.inclinePct = undefined;

  const targets: ResolvedTargets = { effort: getSegmentEffort(segment) };
  for (const setting of MACHINE_SETTINGS) {
    const value = values[setting];
    if (value === undefined) continue;
    const range = ranges[setting];
    targets[setting] = range ? snapToRange(value, range) : roundToDigits(value, 1);
  }
  return targets;
}

/** The resistance that ends constant-power mode in a segment with no load target of its own. */
export function getEffortResistance(effort: Effort, range: ValueRange): number {
  return snapToRange(convertPercentageToLevel(EFFORT_RESISTANCE_PCT[effort], range), range);
}

function convertPercentageToLevel(resistancePct: number, { min, max }: ValueRange): number {
  return min + ((max - min) * resistancePct) / 100;
}

/** The first step of a ramp has its `from` value and the last step its `to` value. */
function getRampFraction(durationS: number, elapsedS: number): number {
  const lastStepIndex = Math.ceil(durationS / RAMP_STEP_DURATION_S) - 1;
  return lastStepIndex === 0 ? 1 : Math.floor(elapsedS / RAMP_STEP_DURATION_S) / lastStepIndex;
}

function interpolateTarget(
  target: SegmentTarget | undefined,
  fraction: number,
): number | undefined {
  return typeof target === 'object' ? target.from + (target.to - target.from) * fraction : target;
}
