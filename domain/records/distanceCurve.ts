import { calculateMean, calculateSum } from '../../utils/statistics';
import { KMH_PER_M_PER_S } from '../../utils/units';
import type { EffortSample } from './types';

/** Element n is the distance in metres after n seconds. It starts at 0 and never decreases. */
export type DistanceCurve = readonly number[];

/** A sum of floating-point increases can fall just short of the distance that it equals. */
export const DISTANCE_TOLERANCE_M = 0.001;

/** The largest plausible ratio of counted distance to integrated speed. Speed in mph gives 1.6. */
const MAX_COUNTER_RATIO = 2;
/** Allows for a counter in whole metres and for packets at irregular intervals. */
const JUMP_TOLERANCE_M = 5;

/**
 * Spreads each increase over the seconds since the previous one. Some consoles count in steps of
 * 100 m, and ten such steps would otherwise make a kilometre in the time of nine.
 *
 * An increase far above the integrated speed is a counter jump. It keeps its distance, which is
 * part of the session's total, and takes as long as it would at the session's mean speed.
 */
export function buildDistanceCurve(samples: readonly EffortSample[]): DistanceCurve {
  const speedsMPerS = listSpeedsMPerS(samples);
  const meanSpeedMPerS = calculateMean(speedsMPerS);
  const curve = [0];
  let startIndex = 0;
  for (const [index, { distanceM = 0 }] of samples.entries()) {
    const increaseM = distanceM - (curve.at(-1) ?? 0);
    if (increaseM <= 0) continue;
    let weights = speedsMPerS.slice(startIndex, index + 1);
    if (increaseM > MAX_COUNTER_RATIO * calculateSum(weights) + JUMP_TOLERANCE_M) {
      const durationS = Math.max(weights.length, Math.round(increaseM / meanSpeedMPerS));
      weights = Array<number>(durationS).fill(1);
    }
    appendIncrease(curve, distanceM, weights);
    startIndex = index + 1;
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

/**
 * A sample without speed, as during packet loss, has the previous one. If the speeds cannot
 * account for the session's distance, every sample has the mean speed of the counter.
 */
function listSpeedsMPerS(samples: readonly EffortSample[]): number[] {
  const speedsMPerS: number[] = [];
  let totalM = 0;
  for (const { speedKmh, distanceM = 0 } of samples) {
    speedsMPerS.push(
      speedKmh === undefined ? (speedsMPerS.at(-1) ?? 0) : speedKmh / KMH_PER_M_PER_S,
    );
    totalM = Math.max(totalM, distanceM);
  }
  const isSpeedUsable = totalM <= MAX_COUNTER_RATIO * calculateSum(speedsMPerS);
  return isSpeedUsable ? speedsMPerS : speedsMPerS.fill(totalM / samples.length);
}

/** Appends one second for each of `weights`. If all of them are 0, the shares are equal. */
function appendIncrease(curve: number[], endM: number, weights: readonly number[]): void {
  const startM = curve.at(-1) ?? 0;
  const weightSum = calculateSum(weights);
  let distanceM = startM;
  for (const weight of weights.slice(0, -1)) {
    const share = weightSum > 0 ? weight / weightSum : 1 / weights.length;
    distanceM = Math.min(endM, distanceM + (endM - startM) * share);
    curve.push(distanceM);
  }
  curve.push(endM);
}
