import { convertTargetToRamp } from './machineTargets';
import { getSegmentEffort } from './targets';
import type { Effort, Ramp, Segment } from './types';

const DEFAULT_THRESHOLD_POWER_W = 190;
const EFFORT_LOADS: Record<Effort, number> = { easy: 0.5, moderate: 0.75, hard: 1.2 };
/** Between the energy cost of one percent of incline for a runner (4.5 %) and a walker (18 %). */
const LOAD_GAIN_PER_INCLINE_PCT = 0.15;

/** Estimates the load at both ends of `segment`, for the preview. A hard effort is about 1. */
export function estimateSegmentLoad(
  segment: Segment,
  thresholdPowerW = DEFAULT_THRESHOLD_POWER_W,
): Ramp {
  if (segment.role === 'rest') return { from: 0, to: 0 };
  const levelLoad = estimateLevelLoad(segment, thresholdPowerW);
  const inclinePct = convertTargetToRamp(segment.inclinePct ?? 0);
  const estimateLoad = (end: keyof Ramp): number =>
    levelLoad[end] * (1 + LOAD_GAIN_PER_INCLINE_PCT * Math.max(0, inclinePct[end]));
  return { from: estimateLoad('from'), to: estimateLoad('to') };
}

function estimateLevelLoad(segment: Segment, thresholdPowerW: number): Ramp {
  const scales = [
    { target: segment.powerW, hardValue: thresholdPowerW },
    { target: segment.thresholdPowerPct, hardValue: 100 },
    { target: segment.resistancePct, hardValue: 60 },
    { target: segment.speedKmh, hardValue: 10 },
  ];
  for (const { target, hardValue } of scales) {
    if (target === undefined) continue;
    const { from, to } = convertTargetToRamp(target);
    return { from: from / hardValue, to: to / hardValue };
  }
  return convertTargetToRamp(EFFORT_LOADS[getSegmentEffort(segment)]);
}
