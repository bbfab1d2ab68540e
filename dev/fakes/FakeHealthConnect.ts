import type {
  AggregateRequest,
  AggregateResult,
  AggregateResultRecordType,
  HealthConnectRecord,
  Permission,
  ReadRecordsOptions,
  ReadRecordsResult,
  RecordType,
} from 'react-native-health-connect';

import type { HealthConnectClient, HealthStoreEnvironment } from '../../platform/createHealthStore';
import type { KeyValueStorage } from '../../services/account/AccountStorage';
import type { Clock } from '../../utils/clock';
import {
  aggregateRecords,
  assertInRange,
  assertValidRecord,
  createNativeError,
  DECLARED_PERMISSIONS,
  getRecordInterval,
  parseTimeRangeFilter,
} from './healthConnectRules';

const PACKAGE_NAME = 'app.stillmile';
const STORAGE_KEY = 'fakeHealthConnect';
const SDK_AVAILABLE = 3;

type RecordOfType<Type extends RecordType> = Extract<HealthConnectRecord, { recordType: Type }>;

/** Stands in for react-native-health-connect, and rejects what Health Connect rejects. */
export class FakeHealthConnect implements HealthConnectClient {
  /** 1 is unsupported, 2 needs an install or update, and 3 is available. */
  sdkStatus = SDK_AVAILABLE;
  grantedPermissions: Permission[] = [];
  records: HealthConnectRecord[] = [];
  /** The user's answer in the permission dialog. */
  allowsPermission: (permission: Permission) => boolean = () => true;
  /** Runs before and after each call takes effect. Throw from it to inject a failure. */
  onCall?: (method: keyof HealthConnectClient, phase: 'before' | 'after') => void;
  /** `settings`, or a URL. */
  readonly openedPages: string[] = [];
  readonly environment: HealthStoreEnvironment = {
    androidApiLevel: 33,
    packageName: PACKAGE_NAME,
    openUrl: async (url) => this.openedPages.push(url),
  };

  private isInitialized = false;
  private storage?: KeyValueStorage;
  private stateLoad?: Promise<void>;

  constructor(private readonly clock: Clock) {}

  /** Keeps permissions and records across a reload of the app. */
  attachStorage(storage: KeyValueStorage): void {
    this.storage = storage;
    this.stateLoad = storage.getItem(STORAGE_KEY).then((text) => {
      if (text !== null) Object.assign(this, JSON.parse(text));
    });
  }

  grantPermissions(isIncluded: (permission: Permission) => boolean = () => true): void {
    this.grantedPermissions = DECLARED_PERMISSIONS.filter(isIncluded);
    this.saveState();
  }

  /** Makes every call of `failingMethod` fail until `onCall` is cleared. */
  failCalls(failingMethod: keyof HealthConnectClient): void {
    this.onCall = (method) => {
      if (method === failingMethod) throw createNativeError('IO_EXCEPTION', `${method} failed`);
    };
  }

  /** Adds records as another app would. */
  addRecords(records: readonly HealthConnectRecord[], dataOrigin = 'com.example.watch'): void {
    this.records.push(...records.map((record) => ({ ...record, metadata: { dataOrigin } })));
    this.saveState();
  }

  listRecords<Type extends RecordType>(recordType: Type): RecordOfType<Type>[] {
    return this.records.filter(
      (record): record is RecordOfType<Type> => record.recordType === recordType,
    );
  }

  getSdkStatus(): Promise<number> {
    return this.runCall('getSdkStatus', () => this.sdkStatus);
  }

  initialize(): Promise<boolean> {
    return this.runCall('initialize', () => {
      if (this.sdkStatus !== SDK_AVAILABLE) {
        throw createNativeError('SERVICE_UNAVAILABLE', `sdkStatus is ${this.sdkStatus}`);
      }
      this.isInitialized = true;
      return true;
    });
  }

  getGrantedPermissions(): Promise<Permission[]> {
    return this.runCall('getGrantedPermissions', () => {
      this.assertInitialized();
      return this.grantedPermissions;
    });
  }

  requestPermission(
    requests: Parameters<HealthConnectClient['requestPermission']>[0],
  ): Promise<Permission[]> {
    return this.runCall('requestPermission', () => {
      this.assertInitialized();
      assertInRange('permissions.length', requests.length, 1, Infinity);
      this.grantPermissions(
        (permission) =>
          includesPermission(this.grantedPermissions, permission) ||
          (includesPermission(requests, permission) && this.allowsPermission(permission)),
      );
      return this.grantedPermissions;
    });
  }

  openHealthConnectSettings(): void {
    this.openedPages.push('settings');
  }

  insertRecords(records: HealthConnectRecord[]): Promise<string[]> {
    const recordType = records[0]?.recordType;
    if (!recordType || records.some((record) => record.recordType !== recordType)) {
      throw new Error('insertRecords requires one or more records of a single recordType');
    }
    return this.runCall('insertRecords', () => {
      this.assertPermission({ accessType: 'write', recordType });
      for (const record of records) assertValidRecord(record, this.clock.getTimeMs());
      const recordIds = records.map((record) => this.upsertRecord(record));
      this.saveState();
      return recordIds;
    });
  }

  deleteRecordsByUuids(
    recordType: RecordType,
    _recordIds: string[],
    clientRecordIds: string[],
  ): Promise<void> {
    return this.runCall('deleteRecordsByUuids', () => {
      this.assertPermission({ accessType: 'write', recordType });
      const deletedRecords = clientRecordIds.map((id) => this.findOwnRecord(recordType, id));
      if (deletedRecords.includes(undefined)) {
        throw createNativeError('UNDERLYING_ERROR', `no record for ${clientRecordIds.join(', ')}`);
      }
      this.records = this.records.filter((record) => !deletedRecords.includes(record));
      this.saveState();
    });
  }

  /** Returns records in their written shape. The app reads no field that has a unit. */
  readRecords<Type extends RecordType>(
    recordType: Type,
    {
      timeRangeFilter,
      dataOriginFilter = [],
      pageSize = 1000,
      pageToken = '0',
    }: ReadRecordsOptions,
  ): Promise<ReadRecordsResult<Type>> {
    return this.runCall('readRecords', () => {
      this.assertPermission({ accessType: 'read', recordType });
      assertInRange('pageSize', pageSize, 1, 5000);
      const range = parseTimeRangeFilter(timeRangeFilter);
      const matches = this.listRecords<RecordType>(recordType).filter((record) => {
        const { startMs } = getRecordInterval(record);
        const isOriginIncluded =
          dataOriginFilter.length === 0 ||
          dataOriginFilter.includes(record.metadata?.dataOrigin ?? '');
        return isOriginIncluded && startMs >= range.startMs && startMs < range.endMs;
      });
      const endIndex = Number(pageToken) + pageSize;
      return {
        records: matches.slice(Number(pageToken), endIndex),
        pageToken: endIndex < matches.length ? String(endIndex) : '',
      } as unknown as ReadRecordsResult<Type>;
    });
  }

  aggregateRecord<Type extends AggregateResultRecordType>({
    recordType,
    timeRangeFilter,
  }: AggregateRequest<Type>): Promise<AggregateResult<Type>> {
    return this.runCall('aggregateRecord', () => {
      this.assertPermission({ accessType: 'read', recordType });
      const total = aggregateRecords(
        this.listRecords(recordType),
        parseTimeRangeFilter(timeRangeFilter),
      );
      const result =
        recordType === 'Steps'
          ? { COUNT_TOTAL: Math.round(total) }
          : { DISTANCE: { inMeters: total } };
      return result as unknown as AggregateResult<Type>;
    });
  }

  private async runCall<Result>(
    method: keyof HealthConnectClient,
    applyCall: () => Result,
  ): Promise<Result> {
    await this.stateLoad;
    this.onCall?.(method, 'before');
    const result = applyCall();
    this.onCall?.(method, 'after');
    return result;
  }

  private assertInitialized(): void {
    if (!this.isInitialized)
      throw createNativeError('CLIENT_NOT_INITIALIZED', 'initialize was not called');
  }

  private assertPermission(permission: Permission): void {
    this.assertInitialized();
    if (!includesPermission(this.grantedPermissions, permission)) {
      throw createNativeError(
        'PERMISSION_ERROR',
        `no ${permission.accessType} permission for ${permission.recordType}`,
      );
    }
  }

  private findOwnRecord(
    recordType: RecordType,
    clientRecordId: string | undefined,
  ): HealthConnectRecord | undefined {
    if (clientRecordId === undefined) return undefined;
    return this.listRecords(recordType).find(
      ({ metadata }) => metadata?.clientRecordId === clientRecordId,
    );
  }

  /** Only a higher `clientRecordVersion` replaces a stored record. */
  private upsertRecord(record: HealthConnectRecord): string {
    const stored = this.findOwnRecord(record.recordType, record.metadata?.clientRecordId);
    const id = stored?.metadata?.id ?? `record-${this.clock.getTimeMs()}-${this.records.length}`;
    if (!stored || getVersion(record) > getVersion(stored)) {
      this.records = this.records.filter((candidate) => candidate !== stored);
      this.records.push({
        ...record,
        metadata: { ...record.metadata, id, dataOrigin: PACKAGE_NAME },
      });
    }
    return id;
  }

  private saveState(): void {
    // Heart-rate series would soon exceed a browser's storage quota.
    const records = this.records.filter(({ recordType }) => recordType !== 'HeartRate');
    void this.storage?.setItem(
      STORAGE_KEY,
      JSON.stringify({ grantedPermissions: this.grantedPermissions, records }),
    );
  }
}

function includesPermission(
  permissions: readonly { accessType: string; recordType: string }[],
  { accessType, recordType }: Permission,
): boolean {
  return permissions.some(
    (candidate) => candidate.accessType === accessType && candidate.recordType === recordType,
  );
}

function getVersion({ metadata }: HealthConnectRecord): number {
  return metadata?.clientRecordVersion ?? 0;
}
