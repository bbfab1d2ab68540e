import type * as HealthConnect from 'react-native-health-connect';

import {
  READ_DATA_TYPES,
  WRITTEN_DATA_TYPES,
  type HealthAvailability,
} from '../domain/health/access';
import type { TimeInterval } from '../domain/health/intervals';
import type { HealthDataType } from '../domain/preferences';
import type { HealthStore } from '../services/health/HealthStore';
import {
  convertRecord,
  formatInterval,
  getClientRecordId,
  isAwakeStage,
  isExerciseOnFoot,
  parseInterval,
  RECORD_TYPES,
} from './healthConnectRecords';

const SDK_STATUS = { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 } satisfies Partial<
  typeof HealthConnect.SdkAvailabilityStatus
>;
/** Health Connect is part of the system from Android 14, and a separate app before. */
const BUILT_IN_API_LEVEL = 34;
const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const DATA_TYPES_BY_ACCESS = { read: READ_DATA_TYPES, write: WRITTEN_DATA_TYPES };
type AccessType = keyof typeof DATA_TYPES_BY_ACCESS;

export type HealthConnectClient = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'getGrantedPermissions'
  | 'requestPermission'
  | 'openHealthConnectSettings'
  | 'insertRecords'
  | 'deleteRecordsByUuids'
  | 'readRecords'
  | 'aggregateRecord'
>;

export interface HealthStoreEnvironment {
  /** Absent on iOS, where the store is unsupported and every call to the client would throw. */
  androidApiLevel?: number;
  /** Health Connect stores it as the origin of each record that this app writes. */
  packageName: string;
  openUrl: (url: string) => Promise<unknown>;
}

export function createHealthStore(
  client: HealthConnectClient,
  { androidApiLevel, packageName, openUrl }: HealthStoreEnvironment,
): HealthStore {
  async function getAvailability(): Promise<HealthAvailability> {
    if (androidApiLevel === undefined) return 'unsupported';
    const status = await client.getSdkStatus();
    if (status === SDK_STATUS.SDK_AVAILABLE) return 'available';
    if (status === SDK_STATUS.SDK_UNAVAILABLE) return 'unsupported';
    // The remaining status stands for both "not installed" and "needs an update".
    return androidApiLevel >= BUILT_IN_API_LEVEL ? 'outdated' : 'missing';
  }

  async function readAllPages<Type extends HealthConnect.RecordType>(
    recordType: Type,
    interval: TimeInterval,
    dataOriginFilter: string[] = [],
  ): Promise<HealthConnect.RecordResult<Type>[]> {
    const options = { timeRangeFilter: createTimeRangeFilter(interval), dataOriginFilter };
    let page = await client.readRecords(recordType, options);
    const records = [...page.records];
    // Up to Android 13, the last page can have an empty token.
    while (page.pageToken) {
      page = await client.readRecords(recordType, { ...options, pageToken: page.pageToken });
      records.push(...page.records);
    }
    return records;
  }

  return {
    async getAccess() {
      const availability = await getAvailability();
      if (availability !== 'available')
        return { availability, readableTypes: [], writableTypes: [] };
      await client.initialize();
      const permissions = await client.getGrantedPermissions();
      const listGrantedTypes = (accessType: AccessType): HealthDataType[] =>
        DATA_TYPES_BY_ACCESS[accessType].filter((dataType) =>
          permissions.some(
            (permission) =>
              permission.accessType === accessType &&
              permission.recordType === RECORD_TYPES[dataType],
          ),
        );
      return {
        availability,
        readableTypes: listGrantedTypes('read'),
        writableTypes: listGrantedTypes('write'),
      };
    },

    async requestPermissions(dataTypes) {
      const permissions = [
        ...listPermissions('read', dataTypes),
        ...listPermissions('write', dataTypes),
      ];
      // The native side does not catch the exception for an empty list, so the app would crash.
      if (permissions.length > 0) await client.requestPermission(permissions);
    },

    openSettings: () => client.openHealthConnectSettings(),

    async openInstallPage() {
      await openUrl(INSTALL_URL);
    },

    async writeRecord(record) {
      const [recordId] = await client.insertRecords([convertRecord(record)]);
      return recordId;
    },

    deleteRecord: (key) =>
      client.deleteRecordsByUuids(RECORD_TYPES[key.dataType], [], [getClientRecordId(key)]),

    async readTotal(dataType, interval) {
      const timeRangeFilter = createTimeRangeFilter(interval);
      if (dataType === 'steps') {
        return (await client.aggregateRecord({ recordType: 'Steps', timeRangeFilter })).COUNT_TOTAL;
      }
      const result = await client.aggregateRecord({ recordType: 'Distance', timeRangeFilter });
      return result.DISTANCE.inMeters;
    },

    async listOwnIntervals(dataType, interval) {
      const records = await readAllPages(RECORD_TYPES[dataType], interval, [packageName]);
      return records.map(parseInterval);
    },

    async listExercises(interval) {
      const records = await readAllPages('ExerciseSession', interval);
      return records.map((record) => ({
        ...parseInterval(record),
        isOnFoot: isExerciseOnFoot(record.exerciseType),
      }));
    },

    async listSleepRecords(interval) {
      const records = await readAllPages('SleepSession', interval);
      return records.map((record) => ({
        ...parseInterval(record),
        awakeIntervals: (record.stages ?? []).filter(isAwakeStage).map(parseInterval),
      }));
    },

    async listHrvReadings(interval) {
      const records = await readAllPages('HeartRateVariabilityRmssd', interval);
      return records.map((record) => ({
        timeMs: Date.parse(record.time),
        value: record.heartRateVariabilityMillis,
      }));
    },

    async listRestingHrReadings(interval) {
      const records = await readAllPages('RestingHeartRate', interval);
      return records.map((record) => ({
        timeMs: Date.parse(record.time),
        value: record.beatsPerMinute,
      }));
    },
  };
}

function listPermissions(
  accessType: AccessType,
  dataTypes: readonly HealthDataType[],
): HealthConnect.Permission[] {
  return DATA_TYPES_BY_ACCESS[accessType]
    .filter((dataType) => dataTypes.includes(dataType))
    .map((dataType) => ({ accessType, recordType: RECORD_TYPES[dataType] }));
}

function createTimeRangeFilter(
  interval: TimeInterval,
): HealthConnect.ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', ...formatInterval(interval) };
}
