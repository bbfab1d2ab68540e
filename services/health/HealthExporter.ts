import {
  listHeartRates,
  listQueuedSessions,
  replaceSyncStates,
  replaceWritableTypes,
  updateSessionRecordId,
  updateSessionSyncState,
} from '../../database/healthQueueRepository';
import {
  beginRecordWrite,
  confirmRecordWrite,
  incrementFailedDeleteCount,
  isRecordWritten,
  listPendingDeletes,
  removePendingDelete,
  type PendingDelete,
} from '../../database/healthRecordRepository';
import { listQueuedWeightEntries, updateWeightSyncState } from '../../database/weightRepository';
import {
  buildSessionRecords,
  buildWeightRecord,
  MAX_HEART_RATE_SAMPLE_COUNT,
  type HealthRecord,
} from '../../domain/health/records';
import type { HealthDataType } from '../../domain/preferences';
import type { HealthSyncState, Session } from '../../domain/session/types';
import type { AccountContext } from '../AccountContext';
import type { HealthStore } from './HealthStore';

/** Deleting an absent record fails, and the error does not tell that case from others. */
const MAX_DELETE_ATTEMPT_COUNT = 10;

/** Deletes, sessions and weight entries per run, so that a backlog does not delay a new session. */
const BATCH_SIZE = 100;

/** `backlog` means that nothing failed and that the queue may hold more than this run's batch. */
export type ExportResult = 'complete' | 'backlog' | 'failed';

type HealthExporterOptions = Pick<AccountContext, 'clock' | 'database'> & {
  healthStore: HealthStore;
  /** Granted. A delete also applies to a type that the user has turned off since the write. */
  deletableTypes: readonly HealthDataType[];
  /** Granted and turned on. */
  writableTypes: readonly HealthDataType[];
};

/** One run that sends the queued deletes and writes to the health store. */
export class HealthExporter {
  constructor(private readonly options: HealthExporterOptions) {}

  /** A failure of the health store is recorded in the queue. Only a failure of SQLite rejects. */
  async exportBatch(): Promise<ExportResult> {
    const { clock, database, deletableTypes } = this.options;
    await this.applyWritableTypes();
    const syncStates: HealthSyncState[] = [];

    const pendingDeletes = await listPendingDeletes(database, deletableTypes, BATCH_SIZE);
    for (const pendingDelete of pendingDeletes) {
      syncStates.push(await this.deleteRecord(pendingDelete));
    }
    const sessions = await listQueuedSessions(database, BATCH_SIZE);
    for (const session of sessions) {
      const syncState = await this.writeSession(session);
      await updateSessionSyncState(database, session, syncState);
      syncStates.push(syncState);
    }
    const entries = await listQueuedWeightEntries(database, BATCH_SIZE);
    for (const entry of entries) {
      const syncState = await this.writeRecord(buildWeightRecord(entry, clock.getTimeMs()));
      await updateWeightSyncState(database, entry, syncState);
      syncStates.push(syncState);
    }

    if (syncStates.includes('failed')) return 'failed';
    const isBatchFull =
      Math.max(pendingDeletes.length, sessions.length, entries.length) === BATCH_SIZE;
    return isBatchFull ? 'backlog' : 'complete';
  }

  private applyWritableTypes(): Promise<void> {
    const { database, writableTypes } = this.options;
    return database.runTransaction(async (executor) => {
      const addedTypeCount = await replaceWritableTypes(executor, writableTypes);
      if (addedTypeCount > 0) await replaceSyncStates(executor, ['off'], 'pending');
      if (writableTypes.length === 0)
        await replaceSyncStates(executor, ['pending', 'failed'], 'off');
    });
  }

  private async deleteRecord(pendingDelete: PendingDelete): Promise<HealthSyncState> {
    const { database, healthStore } = this.options;
    try {
      await healthStore.deleteRecord(pendingDelete);
    } catch {
      if (pendingDelete.failedDeleteCount + 1 < MAX_DELETE_ATTEMPT_COUNT) {
        await incrementFailedDeleteCount(database, pendingDelete);
        return 'failed';
      }
    }
    await removePendingDelete(database, pendingDelete);
    return 'synced';
  }

  private async writeSession(session: Session): Promise<HealthSyncState> {
    const heartRates = await listHeartRates(
      this.options.database,
      session,
      MAX_HEART_RATE_SAMPLE_COUNT,
    );
    const syncStates: HealthSyncState[] = [];
    for (const record of buildSessionRecords(session, heartRates)) {
      syncStates.push(await this.writeRecord(record));
    }
    if (syncStates.includes('failed')) return 'failed';
    return syncStates.includes('off') ? 'off' : 'synced';
  }

  private async writeRecord(record: HealthRecord): Promise<HealthSyncState> {
    const { database, healthStore, writableTypes } = this.options;
    if (await isRecordWritten(database, record)) return 'synced';
    if (!writableTypes.includes(record.dataType)) return 'off';
    const doesEntityExist = await beginRecordWrite(database, record);
    if (!doesEntityExist) return 'off';

    let recordId: string | undefined;
    try {
      recordId = await healthStore.writeRecord(record);
    } catch {
      return 'failed';
    }
    if (record.dataType === 'workouts' && recordId !== undefined) {
      await updateSessionRecordId(database, record.entityId, recordId);
    }
    await confirmRecordWrite(database, record);
    return 'synced';
  }
}
