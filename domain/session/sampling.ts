import { estimateKcalPerSecond } from './calories';
import { getAlternateUnitFactor } from './corrections';
import { SAMPLE_INTERVAL_MS } from './limits';
import { getCurrentMetrics } from './metrics';
import { getSession, type RecordingState, type Transition } from './recordingState';
import { accumulateSample } from './totals';
import type { Sample } from './types';

export function addSample(state: RecordingState, sample: Sample): RecordingState {
  const { machineKind, profileWeightKg } = state.details;
  const speedKmh = (sample.speedKmh ?? 0) * getAlternateUnitFactor(state.speedUnit);
  const kcal = estimateKcalPerSecond({ ...sample, speedKmh }, machineKind, profileWeightKg);
  return {
    ...state,
    accumulator: accumulateSample(state.accumulator, sample, state.details),
    alternateUnitKcal: state.alternateUnitKcal + kcal,
  };
}

/** Records the active second that ends at `state.timeMs`. */
export function recordSecond(state: RecordingState): Transition {
  const { accumulator, counters, heldValues } = state;
  const sample: Sample = {
    t: accumulator.sampleCount,
    timestampMs: state.timeMs,
    ...getCurrentMetrics(state),
  };
  const { estimatedDistanceM, estimatedKcal } = accumulateSample(
    accumulator,
    sample,
    state.details,
  );
  const distanceM = counters.totals.distanceM ?? estimatedDistanceM;
  const hasDistanceSource = (counters.latest.distanceM ?? heldValues.speedKmh) !== undefined;
  if (hasDistanceSource || distanceM > 0) sample.distanceM = distanceM;
  sample.kcal = counters.totals.kcal ?? estimatedKcal;
  return { state: { ...addSample(state, sample), partialSecondMs: 0 }, samples: [sample] };
}

/**
 * Records the seconds since `gapStartMs` without metrics. The totals rise evenly across them,
 * because a jump in one second would count as a best effort.
 */
export function recordLinkGap(state: RecordingState, gapStartMs: number): Transition {
  const { sampleCount, lastSample } = state.accumulator;
  const { distanceM, kcal } = getSession(state);
  const firstSecondStartMs = gapStartMs - state.partialSecondMs;
  const durationMs = state.timeMs - firstSecondStartMs;
  const secondCount = Math.floor(durationMs / SAMPLE_INTERVAL_MS);

  const samples = Array.from({ length: secondCount }, (_, index): Sample => {
    const fraction = (index + 1) / secondCount;
    return {
      t: sampleCount + index,
      timestampMs: firstSecondStartMs + (index + 1) * SAMPLE_INTERVAL_MS,
      distanceM: interpolateValue(lastSample?.distanceM ?? 0, distanceM, fraction),
      kcal: interpolateValue(lastSample?.kcal ?? 0, kcal, fraction),
    };
  });
  const partialSecondMs = durationMs % SAMPLE_INTERVAL_MS;
  return { state: { ...samples.reduce(addSample, state), partialSecondMs }, samples };
}

function interpolateValue(startValue: number, endValue: number, fraction: number): number {
  return endValue - (endValue - startValue) * (1 - fraction);
}
