import { HOUR_MS } from '../../utils/durations';
import { FILE_LIMITS, validateActivityDuration } from '../fileLimits';
import { FileRejectedError } from '../FileRejectedError';
import { listActiveSeconds } from './activeSeconds';
import type { Activity, ActivityPoint, Timeline, TimelinePoint } from './types';

const MAX_DURATION_MS = FILE_LIMITS.activityDurationH * HOUR_MS;
/** With one point a minute, the points can end this long before the timer. */
const MAX_POINT_INTERVAL_MS = 60_000;

/** Throws `FileRejectedError` when `activity` has no time, no length or an excessive length. */
export function buildTimeline(activity: Activity): Timeline {
  const sortedPoints = sortPoints(activity.points);
  const originMs = chooseOriginMs(activity, sortedPoints);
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
  const medianTimeMs = getMedianTimeMs(sortedPoints);
  return sortedPoints.filter(({ timeMs }) => Math.abs(timeMs - medianTimeMs) <= MAX_DURATION_MS);
}

/** The stated start, unless the points contradict it. */
function chooseOriginMs(
  { startedAtMs, durationS = 0 }: Activity,
  sortedPoints: readonly ActivityPoint[],
): number | undefined {
  const firstTimeMs = sortedPoints[0]?.timeMs;
  const lastTimeMs = sortedPoints.at(-1)?.timeMs;
  if (firstTimeMs === undefined || lastTimeMs === undefined) return startedAtMs;
  if (startedAtMs === undefined) return firstTimeMs;

  const medianOffsetMs = getMedianTimeMs(sortedPoints) - startedAtMs;
  const isStartNearPoints = medianOffsetMs >= 0 && medianOffsetMs <= MAX_DURATION_MS;
  // A fenix 2 states a start in the middle of a multisport file's first session.
  const isStartLate =
    startedAtMs - firstTimeMs > MAX_POINT_INTERVAL_MS &&
    startedAtMs + durationS * 1000 - lastTimeMs > MAX_POINT_INTERVAL_MS;
  return isStartNearPoints && !isStartLate ? startedAtMs : firstTimeMs;
}

function getMedianTimeMs(sortedPoints: readonly ActivityPoint[]): number {
  return sortedPoints[Math.floor(sortedPoints.length / 2)]?.timeMs ?? 0;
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
