import { KM_PER_MILE } from '../../utils/units';
import type { SpeedUnit } from '../device';
import { dropDistanceCounter } from './counters';
import { getSession, type RecordingState, type Transition } from './recordingState';
import type { Sample, SampleCorrection } from './types';

const CUMULATIVE_FIELDS = ['distanceM', 'kcal'] as const;

/** Returns the factor by which speeds change if the machine's unit is not `speedUnit`. */
export function getAlternateUnitFactor(speedUnit: SpeedUnit): number {
  return speedUnit === 'kmh' ? KM_PER_MILE : 1 / KM_PER_MILE;
}

/**
 * Corrects the speeds that were recorded in the wrong unit, and the estimates that use them. The
 * distance becomes an estimate, because the counter's unit is unknown on a machine that sends mph.
 */
export function changeSpeedUnit(state: RecordingState, speedUnit: SpeedUnit): Transition {
  if (speedUnit === state.speedUnit) return { state };
  const { accumulator, heldValues } = state;
  const { sampleCount, lastSample } = accumulator;
  const { distanceM, kcal, isKcalEstimated } = getSession(state);
  const factor = getAlternateUnitFactor(state.speedUnit);
  const estimatedDistanceM = accumulator.estimatedDistanceM * factor;

  const corrections: SampleCorrection[] = [{ field: 'speedKmh', factor, sampleCount }];
  if (distanceM > 0) {
    corrections.push({ field: 'distanceM', factor: estimatedDistanceM / distanceM, sampleCount });
  }
  if (isKcalEstimated && kcal > 0) {
    corrections.push({ field: 'kcal', factor: state.alternateUnitKcal / kcal, sampleCount });
  }

  const heldSpeed = heldValues.speedKmh;
  const nextState: RecordingState = {
    ...state,
    speedUnit,
    heldValues: {
      ...heldValues,
      speedKmh: heldSpeed && { ...heldSpeed, value: heldSpeed.value * factor },
    },
    counters: dropDistanceCounter(state.counters, estimatedDistanceM),
    accumulator: {
      ...accumulator,
      lastSample: lastSample && correctSample(lastSample, corrections),
      estimatedDistanceM,
      estimatedKcal: state.alternateUnitKcal,
    },
    alternateUnitKcal: accumulator.estimatedKcal,
  };
  return { state: nextState, corrections };
}

/**
 * A counter's first increase replaces the estimate and can be lower. The earlier samples are then
 * capped at it, because a total that decreases is invalid in FIT and TCX files.
 */
export function capReplacedEstimates(state: RecordingState): Transition {
  const { sampleCount, lastSample } = state.accumulator;
  if (lastSample === undefined) return { state };
  const corrections: SampleCorrection[] = [];
  for (const field of CUMULATIVE_FIELDS) {
    const total = state.counters.totals[field];
    if (total !== undefined && total < (lastSample[field] ?? 0)) {
      corrections.push({ field, factor: 1, maxValue: total, sampleCount });
    }
  }
  if (corrections.length === 0) return { state };
  const accumulator = { ...state.accumulator, lastSample: correctSample(lastSample, corrections) };
  return { state: { ...state, accumulator }, corrections };
}

export function correctSample(sample: Sample, corrections: readonly SampleCorrection[]): Sample {
  let result = sample;
  for (const { field, factor, maxValue = Infinity, sampleCount } of corrections) {
    const value = result[field];
    if (value === undefined || sample.t >= sampleCount) continue;
    result = { ...result, [field]: Math.min(value * factor, maxValue) };
  }
  return result;
}
