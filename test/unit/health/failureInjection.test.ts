import { deleteSession } from '../../../database/sessionRepository';
import { deleteWeightEntry, upsertWeightEntry } from '../../../database/weightRepository';
import {
  createHealthHarness,
  SESSION_RECORD_TYPES,
  TODAY,
  type HealthHarness,
} from '../../support/createHealthHarness';

const SESSION_ID = 'session';

/** A step is an SQL statement, or the moment before or after a Health Connect call takes effect. */
function observeSteps(harness: HealthHarness, onStep: (() => void) | undefined): void {
  harness.healthConnect.onCall = onStep;
  harness.connection.onStatement = (sql) => {
    // SQLite rolls an open transaction back after a process death too.
    if (sql !== 'ROLLBACK') onStep?.();
  };
}

/** Runs one sync per step on a new harness, and passes each step's offset from that one to `onStep`. */
async function syncAtEachStep(
  createHarness: () => Promise<HealthHarness>,
  onStep: (stepOffset: number, harness: HealthHarness) => void,
): Promise<HealthHarness[]> {
  const harnesses: HealthHarness[] = [];
  for (let targetIndex = 0; ; targetIndex += 1) {
    const harness = await createHarness();
    let stepIndex = -1;
    observeSteps(harness, () => {
      stepIndex += 1;
      onStep(stepIndex - targetIndex, harness);
    });
    await harness.healthSync.syncAll();
    observeSteps(harness, undefined);
    if (stepIndex < targetIndex) break;
    harnesses.push(harness);
  }
  expect(harnesses.length).toBeGreaterThan(30);
  return harnesses;
}

async function createUnsyncedHarness(): Promise<HealthHarness> {
  const harness = await createHealthHarness();
  // One readable type covers the import's steps without 30 daily reads for each of the others.
  harness.healthConnect.grantPermissions(
    ({ accessType, recordType }) => accessType === 'write' || recordType === 'SleepSession',
  );
  await harness.addSession({ id: SESSION_ID, durationS: 2 });
  await upsertWeightEntry(harness.database, {
    id: 'weight',
    localDate: TODAY,
    kg: 70,
    updatedAtMs: Date.now(),
    hcSyncState: 'pending',
  });
  return harness;
}

/** Emits no event, like a process that dies right after the commit. */
function deleteRows({ database }: HealthHarness): Promise<void> {
  return database.runExclusive(async (executor) => {
    await deleteSession(executor, SESSION_ID);
    await deleteWeightEntry(executor, TODAY);
  });
}

async function createDeletedHarness(): Promise<HealthHarness> {
  const harness = await createUnsyncedHarness();
  await harness.healthSync.syncAll();
  await deleteRows(harness);
  return harness;
}

describe.each([
  ['one failure', (stepOffset: number) => stepOffset === 0],
  ['a process death', (stepOffset: number) => stepOffset >= 0],
])('with %s at each step', (_name, shouldFail) => {
  function injectFailure(stepOffset: number): void {
    if (shouldFail(stepOffset)) throw new Error('injected failure');
  }

  test('a retried sync leaves exactly one of each record', async () => {
    for (const harness of await syncAtEachStep(createUnsyncedHarness, injectFailure)) {
      await harness.healthSync.syncAll();

      expect(harness.listRecordTypes()).toEqual([...SESSION_RECORD_TYPES, 'Weight']);
      expect(await harness.sessionLibrary.getSession(SESSION_ID)).toMatchObject({
        hcSyncState: 'synced',
        hcRecordId: expect.any(String),
      });
    }
  });

  test('a retried delete leaves no record', async () => {
    for (const harness of await syncAtEachStep(createDeletedHarness, injectFailure)) {
      await harness.healthSync.syncAll();

      expect(harness.listRecordTypes()).toEqual([]);
    }
  });

  test('a delete after an incomplete sync leaves no record', async () => {
    for (const harness of await syncAtEachStep(createUnsyncedHarness, injectFailure)) {
      await deleteRows(harness);
      await harness.healthSync.syncAll();

      expect(harness.listRecordTypes()).toEqual([]);
    }
  });
});

test('a delete during each step of a sync leaves no record', async () => {
  const harnesses = await syncAtEachStep(createUnsyncedHarness, (stepOffset, harness) => {
    if (stepOffset === 0) void deleteRows(harness);
  });
  for (const harness of harnesses) {
    await harness.healthSync.syncAll();

    expect(harness.listRecordTypes()).toEqual([]);
  }
});
