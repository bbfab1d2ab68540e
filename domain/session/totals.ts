import { getHeartRateZone } from '../heartRateZones';
import { estimateKcalPerSecond } from './calories';
import { hasMovementMetric, isMoving } from './metrics';
import type { Sample, Session, ZoneDurationsS } from './types';

export type TotalsSettings = Pick<Session, 'machineKind' | 'profileMaxHr' | 'profileWeightKg'>;

/** Totals from a console or a file, which replace the estimates. */
type ReportedTotals = Partial<Pick<Session, 'distanceM' | 'kcal'>>;

export type SessionTotals = Pick<
  Session,
  | 'endedAtMs'
  | 'durationS'
  | 'distanceM'
  | 'kcal'
  | 'avgSpeedKmh'
  | 'avgPowerW'
  | 'avgCadence'
  | 'avgHr'
  | 'maxHr'
  | 'zoneDurationsS'
>;

interface RunningMean {
  sum: number;
  count: number;
}

/** Running sums over samples. Its size does not depend on the sample count. */
export interface TotalsAccumulator {
  sampleCount: number;
  lastSample?: Sample;
  movingDurationS: number;
  estimatedDistanceM: number;
  estimatedKcal: number;
  powerW: RunningMean;
  cadence: RunningMean;
  hr: RunningMean;
  maxHr?: number;
  zoneDurationsS: ZoneDurationsS;
}

const EMPTY_MEAN: RunningMean = { sum: 0, count: 0 };

export const EMPTY_ACCUMULATOR: TotalsAccumulator = {
  sampleCount: 0,
  movingDurationS: 0,
  estimatedDistanceM: 0,
  estimatedKcal: 0,
  powerW: EMPTY_MEAN,
  cadence: EMPTY_MEAN,
  hr: EMPTY_MEAN,
  zoneDurationsS: [0, 0, 0, 0, 0],
};

export function accumulateSample(
  accumulator: TotalsAccumulator,
  sample: Sample,
  { machineKind, profileMaxHr, profileWeightKg }: TotalsSettings,
): TotalsAccumulator {
  const { hr } = sample;
  const isMovingSecond = !isStandstill(sample, accumulator.lastSample);
  return {
    sampleCount: accumulator.sampleCount + 1,
    lastSample: sample,
    movingDurationS: accumulator.movingDurationS + (isMovingSecond ? 1 : 0),
    estimatedDistanceM: accumulator.estimatedDistanceM + (sample.speedKmh ?? 0) / 3.6,
    estimatedKcal:
      accumulator.estimatedKcal + estimateKcalPerSecond(sample, machineKind, profileWeightKg),
    powerW: isMovingSecond ? addToMean(accumulator.powerW, sample.powerW) : accumulator.powerW,
    cadence: isMovingSecond ? addToMean(accumulator.cadence, sample.cadence) : accumulator.cadence,
    hr: addToMean(accumulator.hr, hr),
    maxHr: hr === undefined ? accumulator.maxHr : Math.max(hr, accumulator.maxHr ?? hr),
    zoneDurationsS: addZoneSecond(accumulator.zoneDurationsS, hr, profileMaxHr),
  };
}

export function getAccumulatedTotals(
  accumulator: TotalsAccumulator,
  reportedTotals: ReportedTotals,
): SessionTotals {
  const { movingDurationS } = accumulator;
  const distanceM = reportedTotals.distanceM ?? accumulator.estimatedDistanceM;
  const meanHr = getMean(accumulator.hr);
  return {
    endedAtMs: accumulator.lastSample?.timestampMs,
    durationS: accumulator.sampleCount,
    distanceM,
    kcal: reportedTotals.kcal ?? accumulator.estimatedKcal,
    avgSpeedKmh:
      distanceM > 0 && movingDurationS > 0 ? (distanceM * 3.6) / movingDurationS : undefined,
    avgPowerW: getMean(accumulator.powerW),
    avgCadence: getMean(accumulator.cadence),
    avgHr: meanHr === undefined ? undefined : Math.round(meanHr),
    maxHr: accumulator.maxHr,
    zoneDurationsS: accumulator.zoneDurationsS,
  };
}

/**
 * Calculates the totals of 1 Hz `samples`. Distance and energy come from `reportedTotals`, else
 * from the last sample that has them, else from the estimates.
 */
export function calculateSessionTotals(
  samples: readonly Sample[],
  settings: TotalsSettings,
  reportedTotals: ReportedTotals = {},
): SessionTotals {
  let accumulator = EMPTY_ACCUMULATOR;
  for (const sample of samples) accumulator = accumulateSample(accumulator, sample, settings);
  const getTotal = (field: keyof ReportedTotals): number | undefined =>
    reportedTotals[field] ?? samples.findLast((sample) => sample[field] !== undefined)?.[field];
  return getAccumulatedTotals(accumulator, {
    distanceM: getTotal('distanceM'),
    kcal: getTotal('kcal'),
  });
}

/** A second of a link gap has no metrics, and only its distance shows the movement. */
function isStandstill(sample: Sample, previousSample: Sample | undefined): boolean {
  if (hasMovementMetric(sample)) return !isMoving(sample);
  return (sample.distanceM ?? 0) <= (previousSample?.distanceM ?? 0);
}

function addZoneSecond(
  durationsS: ZoneDurationsS,
  hr: number | undefined,
  maxHr: number,
): ZoneDurationsS {
  const zone = hr === undefined ? undefined : getHeartRateZone(hr, maxHr);
  if (zone === undefined) return durationsS;
  const nextDurationsS: [...ZoneDurationsS] = [...durationsS];
  nextDurationsS[zone - 1] = (durationsS[zone - 1] ?? 0) + 1;
  return nextDurationsS;
}

function addToMean(mean: RunningMean, value: number | undefined): RunningMean {
  return value === undefined ? mean : { sum: mean.sum + value, count: mean.count + 1 };
}

function getMean({ sum, count }: RunningMean): number | undefined {
  return count === 0 ? undefined : sum / count;
}
