import { calculateMean, calculateStandardDeviation } from '../../utils/statistics';
import type { DailyHealth } from '../health/dailyHealth';
import type { InputDeviation, RecoveryInput } from './recoveryScore';

export const BASELINE_DAY_COUNT = 30;
export const MIN_BASELINE_READING_COUNT = 3;

const SLEEP_TARGET_MIN = 480;
const SLEEP_SD_MIN = 60;
// The floors keep a very steady history from turning a small change into a large z-score.
const MIN_LN_HRV_SD = 0.1;
const MIN_RESTING_HR_SD = 2;

const INPUT_FIELDS = { hrv: 'hrvMs', restingHr: 'restingHr', sleep: 'sleepMin' } as const;

interface Distribution {
  mean: number;
  sd: number;
}

export function listInputValues(days: readonly DailyHealth[], input: RecoveryInput): number[] {
  return days.flatMap((day) => day[INPUT_FIELDS[input]] ?? []);
}

/** Leaves out each input that has no value on `day`, or no baseline in `baselineDays`. */
export function listDeviations(
  { hrvMs, restingHr, sleepMin }: DailyHealth,
  baselineDays: readonly DailyHealth[],
  profileRestingHr: number | undefined,
): InputDeviation[] {
  const deviations: InputDeviation[] = [];

  const lnHrv = calculateDistribution(listInputValues(baselineDays, 'hrv').map(Math.log));
  if (hrvMs !== undefined && lnHrv) {
    const zScore = (Math.log(hrvMs) - lnHrv.mean) / Math.max(lnHrv.sd, MIN_LN_HRV_SD);
    deviations.push({ input: 'hrv', value: hrvMs, baseline: Math.exp(lnHrv.mean), zScore });
  }

  const restingHrs = calculateDistribution(listInputValues(baselineDays, 'restingHr'));
  const meanRestingHr = restingHrs?.mean ?? profileRestingHr;
  if (restingHr !== undefined && meanRestingHr !== undefined) {
    const zScore = (meanRestingHr - restingHr) / Math.max(restingHrs?.sd ?? 0, MIN_RESTING_HR_SD);
    deviations.push({ input: 'restingHr', value: restingHr, baseline: meanRestingHr, zScore });
  }

  if (sleepMin !== undefined) {
    const zScore = (sleepMin - SLEEP_TARGET_MIN) / SLEEP_SD_MIN;
    deviations.push({ input: 'sleep', value: sleepMin, baseline: SLEEP_TARGET_MIN, zScore });
  }
  return deviations;
}

function calculateDistribution(values: readonly number[]): Distribution | undefined {
  if (values.length < MIN_BASELINE_READING_COUNT) return undefined;
  return { mean: calculateMean(values), sd: calculateStandardDeviation(values) };
}
