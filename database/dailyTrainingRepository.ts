import type { DateRange, TimeInterval } from '../domain/health/intervals';
import type { DailyTraining } from '../domain/progress/activity';
import type { DailyZones } from '../domain/recovery/strain';
import { addDays } from '../utils/dates';
import type { SqlExecutor } from './Database';

/** A session can pass midnight, and its date can be from a time zone a day away. */
const SESSION_DATE_MARGIN_DAYS = 2;

type ZonesRow = Record<'workoutCount' | 'heartRateCount' | `zone${1 | 2 | 3 | 4 | 5}S`, number>;

/** A date without a finished session is left out. */
export function listDailyTraining(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<DailyTraining[]> {
  return executor.getRows<DailyTraining>(
    `SELECT local_date AS localDate, COUNT(*) AS workoutCount, SUM(duration_s) AS durationS,
       MAX(duration_s) AS longestDurationS, SUM(distance_m) AS distanceM,
       TOTAL(step_count) AS stepCount
     FROM session WHERE local_date BETWEEN ? AND ? AND state = 'ended' GROUP BY local_date`,
    [firstDate, lastDate],
  );
}

export async function getDailyZones(executor: SqlExecutor, localDate: string): Promise<DailyZones> {
  const [row] = await executor.getRows<ZonesRow>(
    `SELECT COUNT(*) AS workoutCount, COUNT(avg_hr) AS heartRateCount, SUM(zone1_s) AS zone1S,
       SUM(zone2_s) AS zone2S, SUM(zone3_s) AS zone3S, SUM(zone4_s) AS zone4S,
       SUM(zone5_s) AS zone5S
     FROM session WHERE local_date = ? AND state = 'ended' GROUP BY local_date`,
    [localDate],
  );
  if (!row) return { workoutCount: 0, hasHeartRate: false, zoneDurationsS: [0, 0, 0, 0, 0] };
  return {
    workoutCount: row.workoutCount,
    hasHeartRate: row.heartRateCount > 0,
    zoneDurationsS: [row.zone1S, row.zone2S, row.zone3S, row.zone4S, row.zone5S],
  };
}

/** Lists every session that can overlap `range`, including one that is being recorded. */
export function listSessionIntervals(
  executor: SqlExecutor,
  range: DateRange,
): Promise<(TimeInterval & { stepCount: number })[]> {
  return executor.getRows(
    `SELECT started_at_ms AS startMs, ended_at_ms AS endMs, COALESCE(step_count, 0) AS stepCount
     FROM session WHERE local_date BETWEEN ? AND ? AND ended_at_ms IS NOT NULL`,
    [
      addDays(range.firstDate, -SESSION_DATE_MARGIN_DAYS),
      addDays(range.lastDate, SESSION_DATE_MARGIN_DAYS),
    ],
  );
}
