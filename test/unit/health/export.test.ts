import { upsertSession } from '../../../database/sessionRepository';
import {
  createHealthHarness,
  SESSION_RECORD_TYPES,
  type HealthHarness,
} from '../../support/createHealthHarness';

let harness: HealthHarness;

beforeEach(async () => {
  harness = await createHealthHarness();
});

const syncSession: HealthHarness['addSession'] = async (overrides) => {
  const session = await harness.addSession(overrides);
  await harness.healthSync.syncAll();
  return session;
};

async function syncDeletion(sessionId: string) {
  await harness.sessionLibrary.deleteSession(sessionId);
  await harness.healthSync.syncAll();
}

describe('session records', () => {
  test.each([
    ['ExerciseSession', { exerciseType: 9 }],
    ['ActiveCaloriesBurned', { energy: { value: 9, unit: 'kilocalories' } }],
    ['Distance', { distance: { value: 450, unit: 'meters' } }],
    ['Steps', { count: 100 }],
    [
      'HeartRate',
      {
        samples: expect.arrayContaining([
          { time: '2027-03-10T07:00:01.000Z', beatsPerMinute: 140 },
        ]),
      },
    ],
  ] as const)('writes the %s record', async (recordType, fields) => {
    const { id } = await syncSession();

    expect(harness.healthConnect.listRecords(recordType)).toMatchObject([
      {
        ...fields,
        startTime: '2027-03-10T07:00:00.000Z',
        endTime: '2027-03-10T07:01:00.000Z',
        metadata: { clientRecordId: `${id}:${recordType}`, recordingMethod: 1 },
      },
    ]);
  });

  test.each([
    ['treadmill', 57],
    ['rower', 54],
    ['elliptical', 25],
    ['stepClimber', 69],
    ['stairClimber', 69],
  ] as const)('writes a %s session with exerciseType %i', async (machineKind, exerciseType) => {
    await syncSession({ machineKind });

    expect(harness.healthConnect.listRecords('ExerciseSession')).toMatchObject([{ exerciseType }]);
  });

  test('stores the sync state and the id of the exercise record', async () => {
    const { id } = await syncSession();

    const [record] = harness.healthConnect.listRecords('ExerciseSession');
    expect(await harness.sessionLibrary.getSession(id)).toMatchObject({
      hcSyncState: 'synced',
      hcRecordId: record!.metadata!.id,
    });
  });

  test('writes no record for a total of zero', async () => {
    await syncSession({ distanceM: 0, kcal: 0, stepCount: 0 });

    expect(harness.listRecordTypes()).toEqual(['ExerciseSession', 'HeartRate']);
  });

  test('reduces the heart rate of a 4-hour session to 7,200 samples', async () => {
    await syncSession({ startedAtMs: Date.parse('2027-03-09T10:00Z'), durationS: 14_400 });

    expect(harness.healthConnect.listRecords('HeartRate')[0]!.samples).toHaveLength(7200);
  });

  test.each([{ source: 'imported' }, { state: 'paused' }] as const)(
    'does not write a session with %j',
    async (overrides) => {
      await syncSession(overrides);

      expect(harness.listRecordTypes()).toEqual([]);
    },
  );

  test('replaces the records of a session that is saved a second time', async () => {
    const session = await syncSession();
    await upsertSession(harness.database, {
      ...session,
      durationS: 120,
      endedAtMs: session.startedAtMs + 120_000,
      distanceM: 900,
    });
    await harness.healthSync.syncAll();

    expect(harness.healthConnect.listRecords('Distance')).toMatchObject([
      { distance: { value: 900 } },
    ]);
  });

  test('marks a rejected session failed and still syncs the next', async () => {
    const validSession = await harness.addSession({ startedAtMs: Date.parse('2027-03-09T10:00Z') });
    const invalidSession = await syncSession({ distanceM: 2e6 });

    expect(await harness.getSyncState(invalidSession)).toBe('failed');
    expect(await harness.getSyncState(validSession)).toBe('synced');
  });

  test('retries only the record type that failed', async () => {
    await syncSession({ distanceM: 2e6 });
    const insertRecords = jest.spyOn(harness.healthConnect, 'insertRecords');
    await harness.healthSync.syncAll();

    expect(insertRecords.mock.calls.flat(2)).toMatchObject([{ recordType: 'Distance' }]);
  });

  test('marks a session failed when Health Connect cannot be initialised', async () => {
    harness.healthConnect.failCalls('initialize');

    expect(await harness.getSyncState(await syncSession())).toBe('failed');
  });

  test('writes although the reads fail', async () => {
    harness.healthConnect.failCalls('readRecords');

    expect(await harness.getSyncState(await syncSession())).toBe('synced');
  });
});

describe('follow-up syncs', () => {
  const RETRY_DELAY_MS = 15 * 60_000;

  test('writes a backlog of more than one batch', async () => {
    for (let index = 0; index < 101; index += 1) await harness.addSession({ durationS: 1 });
    await harness.healthSync.syncAll();
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.healthConnect.listRecords('ExerciseSession')).toHaveLength(101);
  });

  test('retries a failed write after 15 minutes', async () => {
    harness.healthConnect.failCalls('insertRecords');
    const session = await syncSession();
    harness.healthConnect.onCall = undefined;

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS - 1);
    expect(await harness.getSyncState(session)).toBe('failed');
    await jest.advanceTimersByTimeAsync(1);
    expect(await harness.getSyncState(session)).toBe('synced');
  });

  test('retries a failed delete after 15 minutes', async () => {
    const { id } = await syncSession();
    harness.healthConnect.failCalls('deleteRecordsByUuids');
    await syncDeletion(id);
    harness.healthConnect.onCall = undefined;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(harness.listRecordTypes()).toEqual([]);
  });
});

describe('permissions and toggles', () => {
  test('marks a session off without a permission', async () => {
    harness.healthConnect.grantedPermissions = [];

    expect(await harness.getSyncState(await syncSession())).toBe('off');
  });

  test('writes the granted types of a partial permission set', async () => {
    harness.healthConnect.grantPermissions(({ recordType }) => recordType === 'Distance');
    await syncSession();

    expect(harness.listRecordTypes()).toEqual(['Distance']);
  });

  test.each([{ grantedTypes: [] }, { grantedTypes: ['Distance'] }])(
    'completes a session when permissions are added to $grantedTypes',
    async ({ grantedTypes }: { grantedTypes: string[] }) => {
      harness.healthConnect.grantPermissions(({ recordType }) => grantedTypes.includes(recordType));
      const session = await syncSession();
      await harness.healthSync.requestPermissions();
      await jest.advanceTimersByTimeAsync(0);

      expect(harness.listRecordTypes()).toEqual(SESSION_RECORD_TYPES);
      expect(await harness.getSyncState(session)).toBe('synced');
    },
  );

  test('does not write a type that is turned off', async () => {
    await harness.healthSync.setTypeEnabled('heartRate', false);
    await syncSession();

    expect(harness.listRecordTypes()).toEqual([
      'ActiveCaloriesBurned',
      'Distance',
      'ExerciseSession',
      'Steps',
    ]);
  });

  test('writes the missing records when a type is turned on again', async () => {
    await harness.healthSync.setTypeEnabled('heartRate', false);
    await syncSession();
    await harness.healthSync.setTypeEnabled('heartRate', true);
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.listRecordTypes()).toEqual(SESSION_RECORD_TYPES);
  });

  test('does not read the samples of an off session again while the permissions are unchanged', async () => {
    harness.healthConnect.grantPermissions(({ recordType }) => recordType === 'Distance');
    await syncSession();
    harness.connection.onStatement = jest.fn();
    await harness.healthSync.syncAll();

    expect(harness.connection.onStatement).not.toHaveBeenCalledWith(
      expect.stringContaining('FROM sample'),
    );
  });
});

describe('deletes', () => {
  test('keeps the records of other sessions', async () => {
    await harness.addSession();
    await syncDeletion((await syncSession()).id);

    expect(harness.listRecordTypes()).toEqual(SESSION_RECORD_TYPES);
  });

  test('deletes the record of a type that was turned off after the write', async () => {
    const { id } = await syncSession();
    await harness.healthSync.setTypeEnabled('heartRate', false);
    await syncDeletion(id);

    expect(harness.listRecordTypes()).toEqual([]);
  });

  test('uses no attempt while the permission is missing', async () => {
    const { id } = await syncSession();
    harness.healthConnect.grantedPermissions = [];
    for (let index = 0; index < 15; index += 1) await syncDeletion(id);
    harness.healthConnect.grantPermissions();
    await harness.healthSync.syncAll();

    expect(harness.listRecordTypes()).toEqual([]);
  });

  test('stops after 10 attempts for each record that is already absent', async () => {
    const { id } = await syncSession();
    harness.healthConnect.records = [];
    const deleteRecords = jest.spyOn(harness.healthConnect, 'deleteRecordsByUuids');
    for (let index = 0; index < 15; index += 1) await syncDeletion(id);

    expect(deleteRecords).toHaveBeenCalledTimes(5 * 10);
  });
});
