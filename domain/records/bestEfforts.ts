import { PAUSE_TIMEOUT_MS, SAMPLE_INTERVAL_MS } from '../session/limits';
import type { Session } from '../session/types';
import { listEffortCategories, type BestEffort, type EffortCategory } from './categories';
import {
  buildDistanceCurve,
  DISTANCE_TOLERANCE_M,
  interpolateTimeS,
  type DistanceCurve,
} from './distanceCurve';
import type { EffortSample } from './types';

/** A short dropout does not void a window, and a few strong seconds cannot represent one. */
const MIN_POWER_COVERAGE_PCT = 95;

/** Leaves out each category that the session is too short for, or has no data for. */
export function calculateBestEfforts(
  session: Pick<Session, 'machineKind' | 'durationS'>,
  activeSamples: readonly EffortSample[],
): BestEffort[] {
  const samples = insertPauseSamples(activeSamples);
  const curve = buildDistanceCurve(samples);

  function findBestValue(category: EffortCategory): number | undefined {
    switch (category.type) {
      case 'distance':
        return findFastestTimeS(curve, category.distanceM);
      case 'power':
        return findBestPowerW(samples, category.durationS);
      case 'duration':
        return session.durationS;
    }
  }

  return listEffortCategories(session.machineKind)
    .map((category) => ({ category, value: Math.round(findBestValue(category) ?? 0) }))
    .filter(({ value }) => value > 0);
}

/** Adds a standstill for each paused second, so that intervals do not join into one long effort. */
function insertPauseSamples(activeSamples: readonly EffortSample[]): EffortSample[] {
  const samples: EffortSample[] = [];
  for (const sample of activeSamples) {
    const previousMs = (samples.at(-1) ?? sample).timestampMs;
    // A step of the clock can be of any length.
    const intervalMs = Math.min(sample.timestampMs - previousMs, PAUSE_TIMEOUT_MS);
    for (let pausedS = 1; pausedS < Math.round(intervalMs / SAMPLE_INTERVAL_MS); pausedS += 1) {
      const timestampMs = previousMs + pausedS * SAMPLE_INTERVAL_MS;
      samples.push({ timestampMs, speedKmh: 0, powerW: 0 });
    }
    samples.push(sample);
  }
  return samples;
}

/** Both ends of the window only move forward, so the search takes linear time. */
function findFastestTimeS(curve: DistanceCurve, distanceM: number): number | undefined {
  let fastestTimeS: number | undefined;
  let startS = 0;
  for (let endS = 1; endS < curve.length; endS += 1) {
    const startM = (curve[endS] ?? 0) - distanceM;
    if (startM < -DISTANCE_TOLERANCE_M) continue;
    while ((curve[startS + 1] ?? Infinity) <= startM + DISTANCE_TOLERANCE_M) startS += 1;
    const timeS = endS - interpolateTimeS(curve, startS, startM);
    if (fastestTimeS === undefined || timeS < fastestTimeS) fastestTimeS = timeS;
  }
  return fastestTimeS;
}

/** Returns the highest mean of a sliding window. The mean covers the samples that have power. */
function findBestPowerW(samples: readonly EffortSample[], durationS: number): number | undefined {
  const minReadingCount = (durationS * MIN_POWER_COVERAGE_PCT) / 100;
  let bestPowerW: number | undefined;
  let sumW = 0;
  let readingCount = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const addedW = samples[index]?.powerW;
    if (addedW !== undefined) {
      sumW += addedW;
      readingCount += 1;
    }
    const removedW = index >= durationS ? samples[index - durationS]?.powerW : undefined;
    if (removedW !== undefined) {
      sumW -= removedW;
      readingCount -= 1;
    }
    if (index + 1 >= durationS && readingCount >= minReadingCount) {
      bestPowerW = Math.max(bestPowerW ?? 0, sumW / readingCount);
    }
  }
  return bestPowerW;
}
