import moment from 'moment';
import type { HealthConnectRecord } from 'react-native-health-connect';

import type { DailyDataType, DailyValue } from '../../domain/health/dailyHealth';
import { formatInterval } from '../../platform/healthConnectRecords';
import { MINUTE_MS } from '../../utils/durations';
import { roundToDigits } from '../../utils/numbers';
import { createRandom } from './createRandom';

const STEP_LENGTH_M = 0.72;
const YEARLY_WEIGHT_LOSS_KG = 6;

export type SampleDay = { localDate: string } & Record<DailyDataType, number>;

/** `dates` are oldest first. The last of them is a well-rested day. */
export function buildSampleDays(dates: readonly string[]): SampleDay[] {
  const getRandom = createRandom(19_970_311);
  return dates.map((localDate, index) => {
    const ageDays = dates.length - 1 - index;
    const restedness = 0.6 * Math.cos(ageDays / 1.7) + (ageDays === 0 ? 0 : getRandom(-0.6, 0.6));
    const steps = Math.round(getRandom(3000, 7500) + getRandom(0, 4500));
    return {
      localDate,
      steps,
      distance: Math.round(steps * STEP_LENGTH_M),
      sleep: Math.round(440 + 40 * restedness + getRandom(-15, 15)),
      hrv: Math.round(52 + 8 * restedness + getRandom(-2, 2)),
      restingHr: Math.round(58 - 3 * restedness + getRandom(-1, 1)),
    };
  });
}

/** Builds the records that a watch would have written for `day` by `nowMs`. */
export function buildWatchRecords(day: SampleDay, nowMs: number): HealthConnectRecord[] {
  const wakeTimeMs = Math.min(moment(day.localDate).hour(7).valueOf(), nowMs - 1);
  const time = new Date(wakeTimeMs).toISOString();
  const night = formatInterval({ startMs: wakeTimeMs - day.sleep * MINUTE_MS, endMs: wakeTimeMs });
  const daytime = formatInterval({
    startMs: wakeTimeMs,
    endMs: Math.min(moment(day.localDate).hour(18).valueOf(), nowMs),
  });
  return [
    { recordType: 'SleepSession', ...night },
    { recordType: 'HeartRateVariabilityRmssd', time, heartRateVariabilityMillis: day.hrv },
    { recordType: 'RestingHeartRate', time, beatsPerMinute: day.restingHr },
    { recordType: 'Steps', ...daytime, count: day.steps },
    { recordType: 'Distance', ...daytime, distance: { value: day.distance, unit: 'meters' } },
  ];
}

/** Builds a weight for every fourth of `dates`, falling to `latestKg` on the last. */
export function buildSampleWeights(dates: readonly string[], latestKg: number): DailyValue[] {
  const getRandom = createRandom(7_020_172);
  return [...dates].reverse().flatMap((localDate, ageDays) => {
    if (ageDays % 4 !== 0) return [];
    const trendKg = latestKg + (YEARLY_WEIGHT_LOSS_KG * ageDays) / dates.length;
    return {
      localDate,
      value: ageDays === 0 ? latestKg : roundToDigits(trendKg + getRandom(-0.3, 0.3), 1),
    };
  });
}
