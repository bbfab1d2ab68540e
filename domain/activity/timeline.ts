import { FILE_LIMITS, validateActivityDuration } from '../fileLimits';
import { FileRejectedError } from '../FileRejectedError';
import { listActiveSeconds } from './activeSeconds';
import type { Activity, ActivityPoint, Timeline, TimelinePoint } from './types';

const MAX_DURATION_MS = FILE_LIMITS.activityDurationH * 3_600_000;

/** Throws `FileRejectedError` when `activity` has no time, no length or an excessive length. */
export function buildTimeline(activity: Activity): Timeline {
  const sortedPoints = sortPoints(activity.points);
  const originMs = chooseOriginMs(activity.startedAtMs, sortedPoints);
  if (originMs === undefined)
    throw new FileRejectedError('noActivity', 'activity has no timestamp');
  validateActivityDuration(activity.durationS ?? 0);

  const points = mergePointsBySecond(sortedPoints, originMs);
  const pauses = activity.pauses.map(({ startTimeMs, endTimeMs }) => ({
    firstSecond: getSecond(startTimeMs, originMs) + 1,
    lastSecond: getSecond(endTimeMs, originMs),
  }));
  const activeSeconds = listActiveSeconds(points, pauses, activity.durationS);
  validateActivityDuration(activeSeconds.length);
  const [firstSecond] = activeSeconds;
  const lastSecond = activeSeconds.at(-1);
  if (firstSecond === undefined || lastSecond === undefined) {
    throw new FileRejectedError('noActivity', 'activity has no active second');
  }
  return {
    originMs,
    startedAtMs: originMs + (firstSecond - 1) * 1000,
    endedAtMs: originMs + lastSecond * 1000,
    points,
    activeSeconds,
  };
}

/** Leaves out the points that a device wrote before its clock was set. */
function sortPoints(points: readonly ActivityPoint[]): ActivityPoint[] {
  const sortedPoints = [...points].sort((first, second) => first.timeMs - second.timeMs);
  const medianTimeMs = getMedianTimeMs(sortedPoints) ?? 0;
  return sortedPoints.filter(({ timeMs }) => Math.abs(timeMs - medianTimeMs) <= MAX_DURATION_MS);
}

/** The stated start, unless the points contradict it. */
function chooseOriginMs(
  startedAtMs: number | undefined,
  sortedPoints: readonly ActivityPoint[],
): number | undefined {
  const medianTimeMs = getMedianTimeMs(sortedPoints);
  if (medianTimeMs === undefined) return startedAtMs;
  const isStartPlausible =
    startedAtMs !== undefined &&
    startedAtMs <= medianTimeMs &&
    medianTimeMs - startedAtMs <= MAX_DURATION_MS;
  return isStartPlausible ? startedAtMs : sortedPoints[0]?.timeMs;
}

function getMedianTimeMs(sortedPoints: readonly ActivityPoint[]): number | undefined {
  return sortedPoints[Math.floor(sortedPoints.length / 2)]?.timeMs;
}

/** Some apps write one point per sensor with the same time. The last value of a field wins. */
function mergePointsBySecond(
  sortedPoints: readonly ActivityPoint[],
  originMs: number,
): TimelinePoint[] {
  const points: TimelinePoint[] = [];
  for (const { timeMs, ...values } of sortedPoints) {
    const second = getSecond(timeMs, originMs);
    const previousPoint = points.at(-1);
    if (previousPoint?.second === second) {
      for (const field of Object.keys(values) as (keyof typeof values)[]) {
        previousPoint[field] = values[field] ?? previousPoint[field];
      }
    } else if (second >= 0) {
      points.push({ ...values, second });
    }
  }
  return points;
}

function getSecond(timeMs: number, originMs: number): number {
  return Math.round((timeMs - originMs) / 1000);
}
