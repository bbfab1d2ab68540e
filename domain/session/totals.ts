import { clampNumber, roundToDigits } from '../../utils/numbers';
import { KMH_PER_M_PER_S } from '../../utils/units';
import { getHeartRateZone } from '../heartRateZones';
import { estimateKcalPerSecond } from './calories';
import { hasMovementMetric, HOLD_DURATION_MS, isMoving } from './metrics';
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
  /** The length of the current run of samples that report neither movement nor a standstill. */
  silentDurationS: number;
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
  silentDurationS: 0,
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
  const { hr, speedKmh } = sample;
  // A second of a link gap has no metrics, and only its distance shows the movement.
  const distanceIncreaseM = getDistanceIncreaseM(accumulator.lastSample, sample);
  const isMovingSecond = hasMovementMetric(sample) ? isMoving(sample) : distanceIncreaseM > 0;
  const movingS = isMovingSecond ? 1 + countSilentMovingSeconds(accumulator, sample) : 0;
  const isSilent = !isMovingSecond && !hasMovementMetric(sample);
  const speedMPerS = speedKmh === undefined ? distanceIncreaseM : speedKmh / KMH_PER_M_PER_S;
  return {
    sampleCount: accumulator.sampleCount + 1,
    lastSample: sample,
    movingDurationS: accumulator.movingDurationS + movingS,
    silentDurationS: isSilent ? accumulator.silentDurationS + 1 : 0,
    estimatedDistanceM: accumulator.estimatedDistanceM + speedMPerS,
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
      distanceM > 0 && movingDurationS > 0
        ? (distanceM * KMH_PER_M_PER_S) / movingDurationS
        : undefined,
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

/** Rounded, so that the floating-point error of a unit correction does not count as movement. */
function getDistanceIncreaseM(previousSample: Sample | undefined, sample: Sample): number {
  return Math.max(0, roundToDigits((sample.distanceM ?? 0) - (previousSample?.distanceM ?? 0), 6));
}

/** Silence is a rest or lost packets. The distance across it shows how long the user moved. */
function countSilentMovingSeconds(accumulator: TotalsAccumulator, nextSample: Sample): number {
  const { silentDurationS, movingDurationS, estimatedDistanceM, lastSample } = accumulator;
  if (silentDurationS === 0 || estimatedDistanceM === 0) return 0;
  const speedMPerS = Math.max(
    estimatedDistanceM / movingDurationS,
    (nextSample.speedKmh ?? 0) / KMH_PER_M_PER_S,
  );
  const durationS = Math.round(getDistanceIncreaseM(lastSample, nextSample) / speedMPerS);
  // The first seconds of the silence had held values, and are counted already.
  return clampNumber(durationS - HOLD_DURATION_MS / 1000, 0, silentDurationS);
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
