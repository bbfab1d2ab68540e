import { KMH_PER_M_PER_S } from '../../utils/units';
import type { MachineKind } from '../machine';
import { INSTANT_METRICS, type InstantMetric, type Sample } from '../session/types';
import { getCadencePerCycle } from './cycles';
import { resampleDistance } from './resampleDistance';
import type { Timeline, TimelinePoint } from './types';

/** A second takes the nearest point's metrics. This covers files with one point a minute. */
const MAX_POINT_OFFSET_S = 30;
/** Nobody sustains more. A file above it counts steps where its format asks for strides. */
const MAX_STRIDES_PER_MIN = 125;
/** A speed from distance covers this much time on each side, which evens out a coarse counter. */
const SPEED_WINDOW_RADIUS_S = 5;
/** A setting can be 0 for a whole workout. */
const SETTING_METRICS: readonly InstantMetric[] = ['inclinePct', 'resistance'];

interface ResampleOptions {
  machineKind: MachineKind;
  totalDistanceM?: number;
  isPlausible: (metric: InstantMetric, value: number) => boolean;
}

/** Returns one sample for each active second of `timeline`. */
export function resampleActivity(
  timeline: Timeline,
  { machineKind, totalDistanceM, isPlausible }: ResampleOptions,
): Sample[] {
  const { originMs, points, activeSeconds } = timeline;
  const metrics = listReportedMetrics(points);
  const cadenceFactor = isCadenceInSteps(points) ? 1 : getCadencePerCycle(machineKind);
  const distancesM = resampleDistance(timeline, totalDistanceM);
  const derivesSpeed = !metrics.includes('speedKmh') && distancesM.length > 0;
  const nearestPoints = listNearestPoints(timeline);

  return activeSeconds.map((second, t) => {
    const sample: Sample = { t, timestampMs: originMs + second * 1000 };
    const setMetric = (metric: InstantMetric, value: number): void => {
      if (isPlausible(metric, value)) sample[metric] = value;
    };
    for (const metric of metrics) {
      const value = nearestPoints[t]?.[metric];
      if (value === undefined) continue;
      if (metric === 'cadence') setMetric(metric, value * cadenceFactor);
      else setMetric(metric, metric === 'hr' ? Math.round(value) : value);
    }
    if (derivesSpeed) setMetric('speedKmh', calculateSpeedKmh(distancesM, t));
    if (distancesM.length > 0) sample.distanceM = distancesM[t];
    return sample;
  });
}

/** A device often writes a constant 0 for a sensor that it lacks. */
function listReportedMetrics(points: readonly TimelinePoint[]): InstantMetric[] {
  return INSTANT_METRICS.filter(
    (metric) =>
      SETTING_METRICS.includes(metric) || points.some((point) => (point[metric] ?? 0) > 0),
  );
}

function isCadenceInSteps(points: readonly TimelinePoint[]): boolean {
  const countAbove = (limit: number): number =>
    points.filter(({ cadence = 0 }) => cadence > limit).length;
  return countAbove(MAX_STRIDES_PER_MIN) > countAbove(0) / 2;
}

function listNearestPoints({ points, activeSeconds }: Timeline): (TimelinePoint | undefined)[] {
  let pointIndex = 0;
  return activeSeconds.map((second) => {
    const getOffsetS = (index: number): number =>
      Math.abs((points[index]?.second ?? Infinity) - second);
    while (getOffsetS(pointIndex + 1) < getOffsetS(pointIndex)) pointIndex += 1;
    return getOffsetS(pointIndex) <= MAX_POINT_OFFSET_S ? points[pointIndex] : undefined;
  });
}

function calculateSpeedKmh(distancesM: readonly number[], t: number): number {
  // Index -1 is the start, at distance 0.
  const startIndex = Math.max(-1, t - SPEED_WINDOW_RADIUS_S);
  const endIndex = Math.min(distancesM.length - 1, t + SPEED_WINDOW_RADIUS_S);
  const increaseM = (distancesM[endIndex] ?? 0) - (distancesM[startIndex] ?? 0);
  return (increaseM / (endIndex - startIndex)) * KMH_PER_M_PER_S;
}
