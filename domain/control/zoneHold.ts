import { calculateMean } from '../../utils/statistics';
import type { HeartRateZoneBounds } from '../heartRateZones';
import type { ValueRange } from '../machine';
import { isMoving } from '../session/metrics';
import type { MetricValues } from '../session/types';
import { getAutomaticRestriction, type MachineDescription } from './availability';
import { offsetValue } from './valueRange';

export const HOLDABLE_ZONES = [1, 2, 3, 4] as const;
export type HoldableZone = (typeof HOLDABLE_ZONES)[number];

/** In order of preference. Belt speed is never one of them. */
const LOAD_SETTINGS = ['powerW', 'resistance', 'inclinePct'] as const;
export type LoadSetting = (typeof LOAD_SETTINGS)[number];

export const ADJUSTMENT_INTERVAL_S = 20;
const AVERAGED_SAMPLE_COUNT = 5;
/** The heart rate lags the load by 20 to 60 s, so each decision uses its projected value. */
const PROJECTION_DURATION_S = 30;
/** Distances from the centre of the zone, as fractions of the zone's width. */
const DEADBAND_FRACTION = 0.3;
const DOUBLE_STEP_FRACTION = 1;
/** Below this fraction of a power target, the user is not keeping up with it. */
const MIN_POWER_FRACTION = 0.8;

const POWER_STEP_W = 5;
const INCLINE_STEP_PCT = 0.5;
const RESISTANCE_STEP_FRACTION = 0.03;

interface LoadInput {
  setting: LoadSetting;
  value: number;
  range: ValueRange;
  zone: HeartRateZoneBounds;
  /** The last `ADJUSTMENT_INTERVAL_S` samples, oldest first. */
  samples: readonly MetricValues[];
}

/** Returns the setting that holds a zone on `machine`. It can still need a calibration. */
export function selectLoadSetting(machine: MachineDescription): LoadSetting | undefined {
  return LOAD_SETTINGS.find(
    (setting) => getAutomaticRestriction(machine, setting) !== 'unsupported',
  );
}

/** Returns the next value of the load setting, or `undefined` to keep the current one. */
export function calculateNextLoad(input: LoadInput): number | undefined {
  const { setting, value, range } = input;
  const stepCount = calculateStepCount(input);
  if (stepCount === 0 || (stepCount > 0 && !canRaiseLoad(input))) return undefined;
  return offsetValue(value, stepCount * getLoadStep(setting, range), range);
}

/** Returns a signed number of steps, from -2 to 2. */
function calculateStepCount({ setting, zone, samples }: LoadInput): number {
  const hr = calculateMeanHr(samples.slice(-AVERAGED_SAMPLE_COUNT));
  if (hr === undefined) return 0;
  // One resistance level can move the heart rate by a whole zone, so it is not centred.
  if (setting === 'resistance' && hr >= zone.minBpm && hr <= zone.maxBpm) return 0;

  const earlierHr = calculateMeanHr(samples.slice(0, AVERAGED_SAMPLE_COUNT)) ?? hr;
  const slopeBpmPerS = (hr - earlierHr) / (ADJUSTMENT_INTERVAL_S - AVERAGED_SAMPLE_COUNT);
  const projectedHr = hr + slopeBpmPerS * PROJECTION_DURATION_S;

  const centerBpm = (zone.minBpm + zone.maxBpm) / 2;
  const errorFraction = (centerBpm - projectedHr) / (zone.maxBpm - zone.minBpm);
  const exceededThresholds = [DEADBAND_FRACTION, DOUBLE_STEP_FRACTION].filter(
    (threshold) => Math.abs(errorFraction) > threshold,
  );
  const stepCount = Math.sign(errorFraction) * exceededThresholds.length;
  return hr > zone.maxBpm ? Math.min(-1, stepCount) : stepCount;
}

function canRaiseLoad({ setting, value, samples }: LoadInput): boolean {
  const { hr, powerW = value } = samples.at(-1) ?? {};
  const isBelowPowerTarget = setting === 'powerW' && powerW < value * MIN_POWER_FRACTION;
  return hr !== undefined && samples.every(isMoving) && !isBelowPowerTarget;
}

function getLoadStep(setting: LoadSetting, { min, max }: ValueRange): number {
  if (setting === 'resistance') return (max - min) * RESISTANCE_STEP_FRACTION;
  return setting === 'powerW' ? POWER_STEP_W : INCLINE_STEP_PCT;
}

function calculateMeanHr(samples: readonly MetricValues[]): number | undefined {
  const heartRates = samples.flatMap(({ hr }) => hr ?? []);
  return heartRates.length === 0 ? undefined : calculateMean(heartRates);
}
