import { addDays } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/durations';
import { calculateMean, calculateSum } from '../../utils/statistics';
import type { HealthDay } from './healthDays';
import {
  clipIntervals,
  getTrailingRange,
  mergeIntervals,
  type DateRange,
  type TimeInterval,
} from './intervals';

export const DAILY_DATA_TYPES = ['steps', 'distance', 'sleep', 'hrv', 'restingHr'] as const;
export type DailyDataType = (typeof DAILY_DATA_TYPES)[number];

/** The types that add up over time, and that Stillmile both reads and writes. */
export type CumulativeDataType = 'steps' | 'distance';

/** Health Connect allows reads from 30 days before the first permission grant. */
const FIRST_IMPORT_DAY_COUNT = 30;
/** A watch can deliver its data days late. */
export const REREAD_DAY_COUNT = 7;
/** An import commits after each range, so a long one can resume after a rate limit. */
const MAX_RANGE_DAY_COUNT = 30;

/** What was read from Health Connect for one day. */
export interface DailyHealth {
  localDate: string;
  /** Excludes the sessions in which a machine counted the steps. */
  steps?: number;
  walkRunDistanceM?: number;
  sleepMin?: number;
  hrvMs?: number;
  restingHr?: number;
}

export interface DailyValue {
  localDate: string;
  value: number;
}

export interface TimedValue {
  timeMs: number;
  value: number;
}

export interface SleepRecord extends TimeInterval {
  awakeIntervals: TimeInterval[];
}

/** `resumeDate` is the earliest date that must be read again, and absent before the first import. */
export function listImportRanges(today: string, resumeDate: string | undefined): DateRange[] {
  const dayCount = resumeDate === undefined ? FIRST_IMPORT_DAY_COUNT : REREAD_DAY_COUNT;
  let { firstDate } = getTrailingRange(today, dayCount);
  if (resumeDate !== undefined && resumeDate < firstDate) firstDate = resumeDate;

  const ranges: DateRange[] = [];
  while (firstDate <= today) {
    const lastDate = addDays(firstDate, MAX_RANGE_DAY_COUNT - 1);
    ranges.push({ firstDate, lastDate: lastDate < today ? lastDate : today });
    firstDate = addDays(lastDate, 1);
  }
  return ranges;
}

/** A sleep belongs to the day on which it ends. Overlaps count once, and awake stages do not count. */
export function calculateDailySleepMin(
  records: readonly SleepRecord[],
  days: readonly HealthDay[],
): DailyValue[] {
  const awakeIntervals = mergeIntervals(records.flatMap((record) => record.awakeIntervals));
  const asleepDurationsMin = mergeIntervals(records).map((sleep) => {
    const awakeMin = calculateSum(clipIntervals(awakeIntervals, sleep).map(getDurationMin));
    return { timeMs: sleep.endMs, value: getDurationMin(sleep) - awakeMin };
  });
  return aggregateByDay(asleepDurationsMin, days, (values) => Math.round(calculateSum(values)));
}

export function calculateDailyMeans(
  readings: readonly TimedValue[],
  days: readonly HealthDay[],
): DailyValue[] {
  const validReadings = readings.filter(({ value }) => value > 0);
  return aggregateByDay(validReadings, days, calculateMean);
}

function getDurationMin({ startMs, endMs }: TimeInterval): number {
  return (endMs - startMs) / MINUTE_MS;
}

/** Leaves out a day without a value. */
function aggregateByDay(
  timedValues: readonly TimedValue[],
  days: readonly HealthDay[],
  aggregateValues: (values: number[]) => number,
): DailyValue[] {
  return days.flatMap(({ localDate, startMs, endMs }) => {
    const values = timedValues
      .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
      .map(({ value }) => value);
    return values.length === 0 ? [] : { localDate, value: aggregateValues(values) };
  });
}
