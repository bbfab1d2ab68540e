import { calculateSum } from '../../utils/statistics';
import { AUTO_PAUSE_DELAY_MS } from '../session/limits';
import { hasMovementMetric, isMoving } from '../session/metrics';
import type { TimelinePoint } from './types';

/** Rounding alone makes the points span this much more than the timer time. */
const ROUNDING_TOLERANCE_S = 2;
/** A flywheel or belt runs on for a few metres after the timer stops. */
const MIN_MOVING_SPEED_M_PER_S = 0.5;

/** Both bounds are inclusive. */
interface SecondRange {
  firstSecond: number;
  lastSecond: number;
}

interface Gap extends SecondRange {
  isMoving: boolean;
}

/**
 * Chooses exactly `timerDurationS` seconds of the activity's span. The surplus is paused time, and
 * is taken from the ranges that are most likely to be pauses.
 */
export function listActiveSeconds(
  points: readonly TimelinePoint[],
  markedPauses: readonly SecondRange[],
  timerDurationS: number | undefined,
): number[] {
  const lastPointSecond = points.at(-1)?.second ?? 0;
  const pauses = clipRanges(markedPauses, lastPointSecond);
  const gaps = listGaps(points);
  const stationaryGaps = gaps.filter((gap) => !gap.isMoving);
  if (timerDurationS === undefined) {
    const unmarkedPauses = selectLongGaps(stationaryGaps, lastPointSecond / points.length);
    return removeSeconds(lastPointSecond, [...pauses, ...unmarkedPauses], Infinity);
  }

  const durationS = Math.round(timerDurationS);
  const spanS = Math.max(lastPointSecond, durationS);
  const unmarkedSurplusS = spanS - durationS - calculateSum(pauses.map(getLength));
  const unmarkedPauses =
    unmarkedSurplusS > ROUNDING_TOLERANCE_S
      ? [
          ...sortLongestFirst([...stationaryGaps, ...listStandstills(points)]),
          ...sortLongestFirst(gaps),
        ]
      : [];
  return removeSeconds(spanS, [...pauses, ...unmarkedPauses], spanS - durationS).slice(
    0,
    durationS,
  );
}

/** Returns seconds 1 to `spanS` without the first `maxRemovedCount` seconds of `ranges`. */
function removeSeconds(
  spanS: number,
  ranges: readonly SecondRange[],
  maxRemovedCount: number,
): number[] {
  const removedSeconds = new Set<number>();
  for (const { firstSecond, lastSecond } of ranges) {
    for (
      let second = firstSecond;
      second <= lastSecond && removedSeconds.size < maxRemovedCount;
      second += 1
    ) {
      removedSeconds.add(second);
    }
  }
  const seconds = Array.from({ length: spanS }, (_, index) => index + 1);
  return seconds.filter((second) => !removedSeconds.has(second));
}

/** Returns disjoint ranges within seconds 1 to `maxSecond`. */
function clipRanges(ranges: readonly SecondRange[], maxSecond: number): SecondRange[] {
  const clippedRanges: SecondRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.firstSecond - b.firstSecond)) {
    const firstSecond = Math.max(range.firstSecond, (clippedRanges.at(-1)?.lastSecond ?? 0) + 1);
    const lastSecond = Math.min(range.lastSecond, maxSecond);
    if (firstSecond <= lastSecond) clippedRanges.push({ firstSecond, lastSecond });
  }
  return clippedRanges;
}

function listGaps(points: readonly TimelinePoint[]): Gap[] {
  const gaps: Gap[] = [];
  let previous: TimelinePoint = { second: 0, distanceM: 0 };
  for (const point of points) {
    const lengthS = point.second - previous.second;
    if (lengthS > 1) {
      const increaseM =
        point.distanceM === undefined || previous.distanceM === undefined
          ? 0
          : point.distanceM - previous.distanceM;
      gaps.push({
        firstSecond: previous.second + 1,
        lastSecond: point.second,
        isMoving: increaseM / lengthS >= MIN_MOVING_SPEED_M_PER_S,
      });
    }
    previous = point;
  }
  return gaps;
}

/** Some apps keep recording during a pause, and state the moving time as the timer time. */
function listStandstills(points: readonly TimelinePoint[]): SecondRange[] {
  const standstills: SecondRange[] = [];
  let standstill: SecondRange | undefined;
  for (const point of points) {
    if (point.second === 0 || isMoving(point) || !hasMovementMetric(point)) {
      standstill = undefined;
    } else if (standstill === undefined) {
      standstill = { firstSecond: point.second, lastSecond: point.second };
      standstills.push(standstill);
    } else {
      standstill.lastSecond = point.second;
    }
  }
  return standstills;
}

/** A gap that is about as long as the file's mean interval is its sampling rate, not a pause. */
function selectLongGaps(gaps: readonly Gap[], meanIntervalS: number): Gap[] {
  const maxActiveGapS = Math.max(AUTO_PAUSE_DELAY_MS / 1000, 3 * meanIntervalS);
  return gaps.filter((gap) => getLength(gap) > maxActiveGapS);
}

function sortLongestFirst(ranges: readonly SecondRange[]): SecondRange[] {
  return [...ranges].sort((a, b) => getLength(b) - getLength(a));
}

function getLength({ firstSecond, lastSecond }: SecondRange): number {
  return lastSecond - firstSecond + 1;
}
