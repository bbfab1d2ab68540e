import type { EffortSample } from './types';

/** Element n is the distance in metres after n active seconds. It starts at 0 and never decreases. */
export type DistanceCurve = readonly number[];

/** A sum of floating-point increases can fall just short of the distance that it equals. */
export const DISTANCE_TOLERANCE_M = 0.001;

/**
 * Spreads each increase over the seconds since the previous one. Some consoles count in steps of
 * 100 m, and ten such steps would otherwise make a kilometre in the time of nine.
 */
export function buildDistanceCurve(samples: readonly EffortSample[]): DistanceCurve {
  const curve = [0];
  let previousDistanceM = 0;
  let speedsKmh: number[] = [];
  for (const { distanceM = 0, speedKmh = 0 } of samples) {
    speedsKmh.push(speedKmh);
    if (distanceM <= previousDistanceM) continue;
    appendIncrease(curve, previousDistanceM, distanceM, speedsKmh);
    previousDistanceM = distanceM;
    speedsKmh = [];
  }
  return curve;
}

/** Returns the time at which `curve` passes `distanceM`, within the second after `startS`. */
export function interpolateTimeS(curve: DistanceCurve, startS: number, distanceM: number): number {
  const startM = curve[startS] ?? 0;
  const endM = curve[startS + 1] ?? startM;
  if (distanceM <= startM) return startS;
  return distanceM >= endM ? startS + 1 : startS + (distanceM - startM) / (endM - startM);
}

/** Each second's share follows its speed. Without any speed, the shares are equal. */
function appendIncrease(
  curve: number[],
  startM: number,
  endM: number,
  speedsKmh: readonly number[],
): void {
  const speedSumKmh = speedsKmh.reduce((sum, speedKmh) => sum + speedKmh, 0);
  let distanceM = startM;
  for (const speedKmh of speedsKmh.slice(0, -1)) {
    const share = speedSumKmh > 0 ? speedKmh / speedSumKmh : 1 / speedsKmh.length;
    distanceM = Math.min(endM, distanceM + (endM - startM) * share);
    curve.push(distanceM);
  }
  curve.push(endM);
}
