import { listDailyHealth } from '../../database/dailyHealthRepository';
import { getDailyZones, listDailyTraining } from '../../database/dailyTrainingRepository';
import { getTrailingRange, listDates } from '../../domain/health/intervals';
import {
  buildPeriodReport,
  getReportRange,
  type PeriodReport,
} from '../../domain/progress/activity';
import type { Period } from '../../domain/progress/periods';
import { BASELINE_DAY_COUNT } from '../../domain/recovery/baselines';
import { calculateRecoveryDay, type RecoveryDay } from '../../domain/recovery/recoveryDay';
import { calculateDailyStrain, type DailyStrain } from '../../domain/recovery/strain';
import type { AccountContext } from '../AccountContext';

const TREND_DAY_COUNT = 30;

/** Calculates the figures of Home, Recovery and Progress from stored totals, never from samples. */
export class ProgressReports {
  constructor(private readonly options: Pick<AccountContext, 'database'>) {}

  async getPeriodReport(period: Period): Promise<PeriodReport> {
    const range = getReportRange(period);
    const trainingDays = await listDailyTraining(this.options.database, range);
    const healthDays = await listDailyHealth(this.options.database, range);
    return buildPeriodReport(period, trainingDays, healthDays);
  }

  async getRecoveryDay(localDate: string, profileRestingHr?: number): Promise<RecoveryDay> {
    const range = getTrailingRange(localDate, BASELINE_DAY_COUNT + 1);
    const healthDays = await listDailyHealth(this.options.database, range);
    return calculateRecoveryDay(localDate, healthDays, profileRestingHr);
  }

  /** Returns the 30 days up to `lastDate`, oldest first. */
  async getRecoveryTrend(lastDate: string, profileRestingHr?: number): Promise<RecoveryDay[]> {
    const range = getTrailingRange(lastDate, BASELINE_DAY_COUNT + TREND_DAY_COUNT);
    const healthDays = await listDailyHealth(this.options.database, range);
    const dates = listDates(getTrailingRange(lastDate, TREND_DAY_COUNT));
    return dates.map((date) => calculateRecoveryDay(date, healthDays, profileRestingHr));
  }

  async getDailyStrain(localDate: string): Promise<DailyStrain> {
    return calculateDailyStrain(await getDailyZones(this.options.database, localDate));
  }
}
