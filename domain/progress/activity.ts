import { calculateSum } from '../../utils/statistics';
import type { DailyHealth } from '../health/dailyHealth';
import { isDateInRange, type DateRange } from '../health/intervals';
import { listBarPeriods, shiftPeriod, type Period } from './periods';

export const PROGRESS_METRICS = [
  'workoutCount',
  'stepCount',
  'distanceM',
  'activeDayCount',
] as const;
export type ProgressMetric = (typeof PROGRESS_METRICS)[number];

export const ACTIVE_DAY_MIN_DURATION_S = 600;
export const ACTIVE_DAY_MIN_STEP_COUNT = 7000;

/** The totals of the finished sessions that started on one date. */
export interface DailyTraining {
  localDate: string;
  workoutCount: number;
  durationS: number;
  longestDurationS: number;
  distanceM: number;
  stepCount: number;
}

export interface ActivityTotals {
  workoutCount: number;
  durationS: number;
  stepCount: number;
  /** The sum of `machineDistanceM` and `walkRunDistanceM`. */
  distanceM: number;
  machineDistanceM: number;
  walkRunDistanceM: number;
  activeDayCount: number;
}

export interface PeriodTotals {
  period: Period;
  totals: ActivityTotals;
}

export interface PeriodReport extends PeriodTotals {
  previousTotals: ActivityTotals;
  bars: PeriodTotals[];
}

type DailyActivity = ActivityTotals & { localDate: string };

/** Returns the dates that `buildPeriodReport` needs. */
export function getReportRange(period: Period): DateRange {
  const [firstBar = period] = listBarPeriods(period);
  const { firstDate } = period.unit === 'day' ? firstBar : shiftPeriod(period, -1);
  return { firstDate, lastDate: period.lastDate };
}

export function buildPeriodReport(
  period: Period,
  trainingDays: readonly DailyTraining[],
  healthDays: readonly DailyHealth[],
): PeriodReport {
  const trainingByDate = new Map(trainingDays.map((day) => [day.localDate, day]));
  const healthByDate = new Map(healthDays.map((day) => [day.localDate, day]));
  const dates = new Set([...trainingByDate.keys(), ...healthByDate.keys()]);
  const days = [...dates].map((date) =>
    combineDay(date, trainingByDate.get(date), healthByDate.get(date)),
  );
  return {
    period,
    totals: sumActivity(days, period),
    previousTotals: sumActivity(days, shiftPeriod(period, -1)),
    bars: listBarPeriods(period).map((bar) => ({ period: bar, totals: sumActivity(days, bar) })),
  };
}

/** Returns `undefined` when `previous` is 0. */
export function calculateDeltaPct(current: number, previous: number): number | undefined {
  return previous === 0 ? undefined : (100 * (current - previous)) / previous;
}

function combineDay(
  localDate: string,
  training?: DailyTraining,
  health?: DailyHealth,
): DailyActivity {
  const stepCount = (training?.stepCount ?? 0) + (health?.steps ?? 0);
  const machineDistanceM = training?.distanceM ?? 0;
  const walkRunDistanceM = health?.walkRunDistanceM ?? 0;
  const isActive =
    (training?.longestDurationS ?? 0) >= ACTIVE_DAY_MIN_DURATION_S ||
    stepCount >= ACTIVE_DAY_MIN_STEP_COUNT;
  return {
    localDate,
    workoutCount: training?.workoutCount ?? 0,
    durationS: training?.durationS ?? 0,
    stepCount,
    distanceM: machineDistanceM + walkRunDistanceM,
    machineDistanceM,
    walkRunDistanceM,
    activeDayCount: isActive ? 1 : 0,
  };
}

function sumActivity(days: readonly DailyActivity[], range: DateRange): ActivityTotals {
  const includedDays = days.filter(({ localDate }) => isDateInRange(localDate, range));
  const sumField = (field: keyof ActivityTotals): number =>
    calculateSum(includedDays.map((day) => day[field]));
  return {
    workoutCount: sumField('workoutCount'),
    durationS: sumField('durationS'),
    stepCount: sumField('stepCount'),
    distanceM: sumField('distanceM'),
    machineDistanceM: sumField('machineDistanceM'),
    walkRunDistanceM: sumField('walkRunDistanceM'),
    activeDayCount: sumField('activeDayCount'),
  };
}
