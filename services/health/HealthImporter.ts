import {
  deleteImportedValues,
  getImportResumeDate,
  markRangeImported,
  upsertDailyValues,
} from '../../database/dailyHealthRepository';
import { listSessionIntervals } from '../../database/dailyTrainingRepository';
import { getDayStartsMs, insertDayStarts } from '../../database/healthDayRepository';
import {
  calculateDailyMeans,
  calculateDailySleepMin,
  DAILY_DATA_TYPES,
  listImportRanges,
  REREAD_DAY_COUNT,
  type CumulativeDataType,
  type DailyDataType,
  type DailyValue,
} from '../../domain/health/dailyHealth';
import { listHealthDays, type HealthDay } from '../../domain/health/healthDays';
import {
  clipIntervals,
  convertRangeToInterval,
  getTrailingRange,
  mergeIntervals,
  type DateRange,
  type TimeInterval,
} from '../../domain/health/intervals';
import type { HealthDataType } from '../../domain/preferences';
import { addDays } from '../../utils/dates';
import type { AccountContext } from '../AccountContext';
import type { HealthStore } from './HealthStore';

/**
 * Records are found by their start time. One that began the day before can reach into a range, and
 * the days of the range can be from a time zone a day away.
 */
const SEARCH_MARGIN_DAYS = { before: 2, after: 1 };

type HealthImporterOptions = Pick<AccountContext, 'database'> & {
  healthStore: HealthStore;
  /** Granted and turned on. */
  readableTypes: readonly HealthDataType[];
  today: string;
};

/** One run that copies daily values from the health store to SQLite. */
export class HealthImporter {
  constructor(private readonly options: HealthImporterOptions) {}

  /** Resolves to false when a type failed. The other types are still imported. */
  async importAll(): Promise<boolean> {
    const dataTypes = DAILY_DATA_TYPES.filter((type) => this.options.readableTypes.includes(type));
    const results = await Promise.allSettled(dataTypes.map((type) => this.importType(type)));
    return results.every(({ status }) => status === 'fulfilled');
  }

  private async importType(dataType: DailyDataType): Promise<void> {
    const { database, today } = this.options;
    // An empty result means "deleted" only for recent days. Older days may be out of reach.
    const recentDate = getTrailingRange(today, REREAD_DAY_COUNT).firstDate;

    for (const range of listImportRanges(today, await getImportResumeDate(database, dataType))) {
      const days = listHealthDays(range, await getDayStartsMs(database, range.firstDate));
      const values = await this.readDailyValues(dataType, range, days);
      const recentRange =
        range.firstDate < recentDate ? { ...range, firstDate: recentDate } : range;
      await database.runTransaction(async (executor) => {
        await insertDayStarts(executor, days);
        await deleteImportedValues(executor, dataType, recentRange);
        await upsertDailyValues(executor, dataType, values);
        await markRangeImported(executor, dataType, range);
      });
    }
  }

  private async readDailyValues(
    dataType: DailyDataType,
    range: DateRange,
    days: readonly HealthDay[],
  ): Promise<DailyValue[]> {
    const { healthStore } = this.options;
    const interval = getSearchInterval(range);
    switch (dataType) {
      case 'steps':
      case 'distance':
        return this.readDailyTotals(dataType, days, await this.listExclusions(dataType, range));
      case 'sleep':
        return calculateDailySleepMin(await healthStore.listSleepRecords(interval), days);
      case 'hrv':
        return calculateDailyMeans(await healthStore.listHrvReadings(interval), days);
      case 'restingHr':
        return calculateDailyMeans(await healthStore.listRestingHrReadings(interval), days);
    }
  }

  /** Returns the disjoint intervals whose steps or distance must not be imported. */
  private async listExclusions(
    dataType: CumulativeDataType,
    range: DateRange,
  ): Promise<TimeInterval[]> {
    const { healthStore } = this.options;
    const exclusions =
      dataType === 'steps'
        ? await this.listStepExclusions(range)
        : await this.listDistanceExclusions(range);
    // Own records can exist without a session: after a delete, a reinstall or a change of account.
    const ownIntervals = await healthStore.listOwnIntervals(dataType, getSearchInterval(range));
    return mergeIntervals([...exclusions, ...ownIntervals]);
  }

  /** Where a machine counted the steps, its count replaces that of the phone or watch. */
  private async listStepExclusions(range: DateRange): Promise<TimeInterval[]> {
    const sessions = await listSessionIntervals(this.options.database, range);
    return sessions.filter(({ stepCount }) => stepCount > 0);
  }

  /** Health Connect has one distance type for every sport. */
  private async listDistanceExclusions(range: DateRange): Promise<TimeInterval[]> {
    const { database, healthStore, readableTypes } = this.options;
    const sessions = await listSessionIntervals(database, range);
    if (!readableTypes.includes('workouts')) return sessions;
    const exercises = await healthStore.listExercises(getSearchInterval(range));
    return [...sessions, ...exercises.filter(({ isOnFoot }) => !isOnFoot)];
  }

  private async readDailyTotals(
    dataType: CumulativeDataType,
    days: readonly HealthDay[],
    exclusions: readonly TimeInterval[],
  ): Promise<DailyValue[]> {
    const { healthStore } = this.options;
    const values: DailyValue[] = [];
    for (const day of days) {
      let total = await healthStore.readTotal(dataType, day);
      if (total === 0) continue;
      for (const interval of clipIntervals(exclusions, day)) {
        total -= await healthStore.readTotal(dataType, interval);
      }
      values.push({ localDate: day.localDate, value: Math.max(0, Math.round(total)) });
    }
    return values;
  }
}

function getSearchInterval({ firstDate, lastDate }: DateRange): TimeInterval {
  return convertRangeToInterval({
    firstDate: addDays(firstDate, -SEARCH_MARGIN_DAYS.before),
    lastDate: addDays(lastDate, SEARCH_MARGIN_DAYS.after),
  });
}
