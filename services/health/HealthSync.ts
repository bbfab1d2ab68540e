import { createStore } from 'zustand/vanilla';

import { replaceSyncStates } from '../../database/healthQueueRepository';
import { listEnabledTypes, restrictAccess, type HealthAccess } from '../../domain/health/access';
import type { HealthDataType } from '../../domain/preferences';
import { getLocalDate } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/durations';
import type { Unsubscribe } from '../../utils/Emitter';
import { TaskQueue } from '../../utils/TaskQueue';
import { Timer } from '../../utils/Timer';
import type { AccountContext } from '../AccountContext';
import type { Calendar } from '../progress/Calendar';
import { HealthExporter, type ExportResult } from './HealthExporter';
import { HealthImporter } from './HealthImporter';
import type { HealthStore } from './HealthStore';

/** The window of Health Connect's rate limit. */
const RETRY_DELAY_MS = 15 * MINUTE_MS;

export interface HealthSyncSnapshot {
  /** What the system grants, whatever the user's toggles say. Absent until the first check. */
  access?: HealthAccess;
  /** True when the latest sync could not reach the health store or could not finish its reads. */
  hasSyncFailed: boolean;
}

interface SyncResult {
  isImportComplete: boolean;
  exportResult: ExportResult;
}

const FAILED_SYNC: SyncResult = { isImportComplete: false, exportResult: 'failed' };

type HealthSyncOptions = Pick<
  AccountContext,
  | 'clock'
  | 'appState'
  | 'database'
  | 'preferences'
  | 'updatePreferences'
  | 'sessionChanges'
  | 'refreshLocalQueries'
> & { healthStore: HealthStore; calendar: Calendar };

/** Decides when to exchange data with the health store, and runs one exchange at a time. */
export class HealthSync {
  readonly store = createStore<HealthSyncSnapshot>(() => ({ hasSyncFailed: false }));
  private readonly queue = new TaskQueue();
  private readonly subscriptions: Unsubscribe[];
  private readonly retryTimer: Timer;
  private waitingSync?: Promise<void>;
  private isDisposed = false;

  constructor(private readonly options: HealthSyncOptions) {
    this.retryTimer = new Timer(options.clock);
    const startSync = (): void => void this.syncAll();
    this.subscriptions = [
      options.sessionChanges.subscribe(startSync),
      options.calendar.store.subscribe(startSync),
      options.preferences.subscribe((current, previous) => {
        if (current.disabledHealthDataTypes !== previous.disabledHealthDataTypes) startSync();
      }),
    ];
  }

  /** Reads, then deletes and writes. Calls made during a sync share the next one. Never rejects. */
  syncAll(): Promise<void> {
    this.waitingSync ??= this.queue.runTask(async () => {
      this.waitingSync = undefined;
      if (this.isDisposed) return;
      const result = await this.exchangeData().catch(() => FAILED_SYNC);
      this.store.setState({ hasSyncFailed: !result.isImportComplete });
      this.options.refreshLocalQueries();
      this.scheduleNextSync(result);
    });
    return this.waitingSync;
  }

  /** Shows the system's dialog, by default for every type that is turned on, then starts a sync. */
  async requestPermissions(dataTypes = listEnabledTypes(this.getDisabledTypes())): Promise<void> {
    const { availability } = await this.refreshAccess();
    if (availability !== 'available') return;
    await this.options.healthStore.requestPermissions(dataTypes);
    void this.syncAll();
  }

  /** Turning a type on also asks for its permissions. */
  async setTypeEnabled(dataType: HealthDataType, isEnabled: boolean): Promise<void> {
    const otherTypes = this.getDisabledTypes().filter((type) => type !== dataType);
    await this.options.updatePreferences({
      disabledHealthDataTypes: isEnabled ? otherTypes : [...otherTypes, dataType],
    });
    if (isEnabled) await this.requestPermissions([dataType]);
  }

  dispose(): void {
    this.isDisposed = true;
    this.retryTimer.dispose();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private scheduleNextSync({ isImportComplete, exportResult }: SyncResult): void {
    this.retryTimer.clearTimeout();
    if (this.isDisposed) return;
    if (exportResult === 'backlog') {
      void this.syncAll();
    } else if (exportResult === 'failed' || !isImportComplete) {
      this.retryTimer.setTimeout(() => void this.syncAll(), RETRY_DELAY_MS);
    }
  }

  private async exchangeData(): Promise<SyncResult> {
    const { appState, clock, database } = this.options;
    const access = await this.refreshAccess().catch(async (error: unknown) => {
      await replaceSyncStates(database, ['pending'], 'failed');
      throw error;
    });
    const { readableTypes, writableTypes } = restrictAccess(access, this.getDisabledTypes());

    let isImportComplete = true;
    // A background read needs a further permission, which the app does not request.
    if (appState.getState().isForeground) {
      const today = getLocalDate(clock.getTimeMs());
      isImportComplete = await new HealthImporter({
        ...this.options,
        readableTypes,
        today,
      }).importAll();
    }
    const deletableTypes = access.writableTypes;
    const exporter = new HealthExporter({ ...this.options, writableTypes, deletableTypes });
    return { isImportComplete, exportResult: await exporter.exportBatch() };
  }

  private async refreshAccess(): Promise<HealthAccess> {
    const access = await this.options.healthStore.getAccess();
    this.store.setState({ access });
    return access;
  }

  private getDisabledTypes(): HealthDataType[] {
    return this.options.preferences.getState().disabledHealthDataTypes;
  }
}
