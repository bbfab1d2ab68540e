import { KMH_PER_M_PER_S } from '../../utils/units';
import { SAMPLE_INTERVAL_MS } from '../session/limits';
import type { Sample, Session } from '../session/types';

/** A console's distance can advance in steps of 100 m, so a smaller difference proves nothing. */
const MIN_SPEED_MISMATCH = { fraction: 0.1, distanceM: 200 };

/** A session with strictly increasing whole-second times, as FIT and TCX need them. */
export interface ExportTimeline {
  startTimeMs: number;
  endTimeMs: number;
  points: ExportPoint[];
}

export interface ExportPoint {
  sample: Sample;
  timeMs: number;
  /** The sample's speed, made consistent with the distance. */
  speedMPerS?: number;
  /** Present on the first point after a pause, which ends one second before `timeMs`. */
  pausedAtMs?: number;
}

export function buildExportTimeline(session: Session, samples: readonly Sample[]): ExportTimeline {
  const startTimeMs = Math.floor(session.startedAtMs / 1000) * 1000;
  const speedFactor = calculateSpeedFactor(samples);
  const points: ExportPoint[] = [];
  let previousTimeMs = startTimeMs;
  for (const sample of samples) {
    const nextTimeMs = previousTimeMs + SAMPLE_INTERVAL_MS;
    const offsetS = Math.round((sample.timestampMs - session.startedAtMs) / 1000);
    // The phone's clock can step backward during a session.
    const timeMs = Math.max(nextTimeMs, startTimeMs + offsetS * 1000);
    points.push({
      sample,
      timeMs,
      speedMPerS:
        sample.speedKmh === undefined
          ? undefined
          : (sample.speedKmh / KMH_PER_M_PER_S) * speedFactor,
      pausedAtMs: timeMs > nextTimeMs ? previousTimeMs : undefined,
    });
    previousTimeMs = timeMs;
  }
  return { startTimeMs, endTimeMs: previousTimeMs, points };
}

/**
 * Some consoles report a speed that contradicts their own distance counter. A service that
 * integrates the exported speed would then show another distance than the app.
 */
function calculateSpeedFactor(samples: readonly Sample[]): number {
  let countedM = 0;
  let integratedM = 0;
  let previousDistanceM = 0;
  for (const { speedKmh, distanceM } of samples) {
    if (distanceM === undefined) continue;
    if (speedKmh !== undefined) {
      countedM += distanceM - previousDistanceM;
      integratedM += speedKmh / KMH_PER_M_PER_S;
    }
    previousDistanceM = distanceM;
  }
  const toleranceM = Math.max(MIN_SPEED_MISMATCH.distanceM, countedM * MIN_SPEED_MISMATCH.fraction);
  const isMismatch =
    countedM > 0 && integratedM > 0 && Math.abs(countedM - integratedM) > toleranceM;
  return isMismatch ? countedM / integratedM : 1;
}
