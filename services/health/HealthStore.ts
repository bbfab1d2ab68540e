import type { HealthAccess } from '../../domain/health/access';
import type { CumulativeDataType, SleepRecord, TimedValue } from '../../domain/health/dailyHealth';
import type { TimeInterval } from '../../domain/health/intervals';
import type { HealthRecord, HealthRecordKey } from '../../domain/health/records';
import type { HealthDataType } from '../../domain/preferences';

/** The phone's health database. Every other method requires that `getAccess` found it available. */
export interface HealthStore {
  getAccess(): Promise<HealthAccess>;
  requestPermissions(dataTypes: readonly HealthDataType[]): Promise<void>;
  openSettings(): void;
  openInstallPage(): Promise<void>;

  /** Inserts or replaces `record`, and resolves to the id that the store assigned. */
  writeRecord(record: HealthRecord): Promise<string | undefined>;
  /** Can reject when the record does not exist. */
  deleteRecord(key: HealthRecordKey): Promise<void>;

  /** Steps or metres from all apps, including this one, with overlapping sources counted once. */
  readTotal(dataType: CumulativeDataType, interval: TimeInterval): Promise<number>;
  /** The intervals of the records that this app wrote. */
  listOwnIntervals(dataType: CumulativeDataType, interval: TimeInterval): Promise<TimeInterval[]>;
  listExercises(interval: TimeInterval): Promise<(TimeInterval & { isOnFoot: boolean })[]>;
  listSleepRecords(interval: TimeInterval): Promise<SleepRecord[]>;
  listHrvReadings(interval: TimeInterval): Promise<TimedValue[]>;
  listRestingHrReadings(interval: TimeInterval): Promise<TimedValue[]>;
}
