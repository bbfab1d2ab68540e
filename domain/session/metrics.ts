import type { MachineKind, MachineReading } from '../machine';
import type { Counters } from './counters';
import { INSTANT_METRICS, type InstantMetric, type MetricValues } from './types';

export const HOLD_DURATION_MS = 5000;
const STALE_POWER_DELAY_MS = 5000;
/** Strokes at 15 per minute are 4 s apart. */
const STALE_ROWER_DELAY_MS = 6000;
const MOVEMENT_METRICS = ['speedKmh', 'cadence', 'powerW'] as const;

interface HeldValue {
  value: number;
  receivedAtMs: number;
  changedAtMs: number;
}

/** The last value of each source, whatever its age. */
export type HeldValues = Partial<Record<InstantMetric | 'strapHr', HeldValue>>;

interface MetricSources {
  heldValues: HeldValues;
  counters: Counters;
  details: { machineKind: MachineKind };
  timeMs: number;
}

export function isMoving(metrics: MetricValues): boolean {
  return MOVEMENT_METRICS.some((metric) => (metrics[metric] ?? 0) > 0);
}

export function hasMovementMetric(metrics: MetricValues): boolean {
  return MOVEMENT_METRICS.some((metric) => metrics[metric] !== undefined);
}

export function holdReading(held: HeldValues, reading: MachineReading, timeMs: number): HeldValues {
  const heldValues = { ...held };
  for (const metric of INSTANT_METRICS) {
    const value = reading[metric];
    if (value === undefined) continue;
    // A console without a power meter sends a constant 0 W.
    if (metric === 'powerW' && value <= 0 && held.powerW === undefined) continue;
    heldValues[metric] = holdValue(held[metric], value, timeMs);
  }
  return heldValues;
}

export function holdStrapHr(held: HeldValues, hr: number | undefined, timeMs: number): HeldValues {
  return { ...held, strapHr: hr === undefined ? undefined : holdValue(held.strapHr, hr, timeMs) };
}

/** Returns the metrics at `timeMs`, after the hold, strap precedence and stale-value rules. */
export function getCurrentMetrics(sources: MetricSources): MetricValues {
  const metrics: MetricValues = {};
  for (const metric of INSTANT_METRICS) {
    const value = getUnexpiredValue(sources.heldValues[metric], sources.timeMs);
    if (value !== undefined) metrics[metric] = value;
  }
  const strapHr = getUnexpiredValue(sources.heldValues.strapHr, sources.timeMs);
  if (strapHr !== undefined) metrics.hr = strapHr;
  for (const metric of listStaleMetrics(sources)) {
    if (metrics[metric] !== undefined) metrics[metric] = 0;
  }
  return metrics;
}

/** Consoles repeat their last values at rest. */
function listStaleMetrics(sources: MetricSources): readonly InstantMetric[] {
  if (sources.details.machineKind === 'rower') {
    return isRowerAtRest(sources) ? MOVEMENT_METRICS : [];
  }
  return isPowerStale(sources) ? ['powerW'] : [];
}

function isRowerAtRest({ counters: { latest }, timeMs }: MetricSources): boolean {
  const counters = [latest.strokeCount, latest.distanceM].filter((entry) => entry !== undefined);
  return (
    counters.length > 0 &&
    counters.every(({ changedAtMs }) => timeMs - changedAtMs >= STALE_ROWER_DELAY_MS)
  );
}

function isPowerStale({
  heldValues: { powerW, speedKmh, cadence },
  timeMs,
}: MetricSources): boolean {
  const rates = [speedKmh, cadence].filter((held) => isUnexpired(held, timeMs));
  return (
    powerW !== undefined &&
    rates.length > 0 &&
    rates.every(({ value }) => value === 0) &&
    [powerW, ...rates].every(({ changedAtMs }) => timeMs - changedAtMs >= STALE_POWER_DELAY_MS)
  );
}

function holdValue(previous: HeldValue | undefined, value: number, timeMs: number): HeldValue {
  const changedAtMs = previous?.value === value ? previous.changedAtMs : timeMs;
  return { value, receivedAtMs: timeMs, changedAtMs };
}

function isUnexpired(held: HeldValue | undefined, timeMs: number): held is HeldValue {
  return held !== undefined && timeMs - held.receivedAtMs <= HOLD_DURATION_MS;
}

function getUnexpiredValue(held: HeldValue | undefined, timeMs: number): number | undefined {
  return isUnexpired(held, timeMs) ? held.value : undefined;
}
