import { KMH_PER_M_PER_S } from '../../utils/units';
import type { Timeline } from './types';

/** The largest possible increase of a distance counter: a coarse step, plus 120 km/h. */
const MAX_INCREASE = { baseM: 200, speedMPerS: 120 / KMH_PER_M_PER_S };
/** Points that stop further than this from either end do not cover the whole distance. */
const MAX_UNCOVERED_DURATION_S = 60;

interface DistanceAnchor {
  activeDurationS: number;
  distanceM: number;
}

/**
 * Returns the distance at the end of each active second, or nothing when the activity has no
 * distance. The values never decrease and end at `totalDistanceM`.
 */
export function resampleDistance(timeline: Timeline, totalDistanceM: number | undefined): number[] {
  const durationS = timeline.activeSeconds.length;
  const anchors = listAnchors(timeline);
  const countedM = anchors.at(-1)?.distanceM ?? 0;
  const finalM = totalDistanceM ?? countedM;
  if (finalM === 0) return [];

  const innerAnchors = countedM === 0 ? [] : fitAnchorsToTotal(anchors, durationS, finalM);
  return interpolateAnchors([
    ...innerAnchors.filter(({ activeDurationS }) => activeDurationS < durationS),
    { activeDurationS: durationS, distanceM: finalM },
  ]);
}

/** Sums the counter's increases. A decrease or an impossible increase adds nothing. */
function listAnchors({ points, activeSeconds }: Timeline): DistanceAnchor[] {
  const anchors: DistanceAnchor[] = [];
  let previous = { second: 0, counterM: 0 };
  let activeDurationS = 0;
  let distanceM = 0;
  for (const { second, distanceM: counterM } of points) {
    // Some apps write 0 in a point that has no distance reading.
    if (counterM === undefined || (counterM <= 0 && previous.counterM > 0)) continue;
    const increaseM = counterM - previous.counterM;
    const maxIncreaseM = MAX_INCREASE.baseM + MAX_INCREASE.speedMPerS * (second - previous.second);
    if (increaseM > 0 && increaseM <= maxIncreaseM) distanceM += increaseM;
    while ((activeSeconds[activeDurationS] ?? Infinity) <= second) activeDurationS += 1;
    anchors.push({ activeDurationS, distanceM });
    previous = { second, counterM };
  }
  return anchors;
}

/**
 * Distance that the points lack belongs to the time that they do not cover. If they cover all of
 * it, the total was corrected afterwards, as by a watch's treadmill calibration.
 */
function fitAnchorsToTotal(
  anchors: readonly DistanceAnchor[],
  durationS: number,
  totalM: number,
): DistanceAnchor[] {
  const countedM = anchors.at(-1)?.distanceM ?? 0;
  const leadingS = anchors[0]?.activeDurationS ?? 0;
  const trailingS = durationS - (anchors.at(-1)?.activeDurationS ?? 0);
  if (totalM > countedM && Math.max(leadingS, trailingS) > MAX_UNCOVERED_DURATION_S) {
    const leadingM = ((totalM - countedM) * leadingS) / (leadingS + trailingS);
    return anchors.map((anchor) => ({ ...anchor, distanceM: anchor.distanceM + leadingM }));
  }
  return anchors.map((anchor) => ({
    ...anchor,
    distanceM: (anchor.distanceM / countedM) * totalM,
  }));
}

function interpolateAnchors(anchors: readonly DistanceAnchor[]): number[] {
  const distancesM: number[] = [];
  for (const { activeDurationS, distanceM } of anchors) {
    const stepCount = activeDurationS - distancesM.length;
    const stepM = (distanceM - (distancesM.at(-1) ?? 0)) / stepCount;
    for (let remainingCount = stepCount - 1; remainingCount >= 0; remainingCount -= 1) {
      distancesM.push(distanceM - stepM * remainingCount);
    }
  }
  return distancesM;
}
