import path from 'node:path';

import { createStore } from 'zustand/vanilla';

import type { Database } from '../../../database/Database';
import { initializeDatabase } from '../../../database/initializeDatabase';
import { MIGRATIONS } from '../../../database/migrations';
import { deleteSession } from '../../../database/sessionRepository';
import type { Session } from '../../../domain/session/types';
import { PersonalRecords } from '../../../services/records/PersonalRecords';
import { buildSessionWithSamples, storeSession } from '../../support/buildSession';
import { createTestContext, type TestContextOptions } from '../../support/createTestContext';
import { openSqliteConnection } from '../../support/openSqliteConnection';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const BACKLOG_DURATION_MS = 1000;

/** Builds 2 minutes at 10 m/s on `dayOfMonth` in January. */
function buildRide(dayOfMonth: number, powerW: number, overrides: Partial<Session> = {}) {
  return buildSessionWithSamples(
    { startedAtMs: Date.UTC(2027, 0, dayOfMonth, 10), durationS: 120, ...overrides },
    { speedKmh: 36, powerW },
  );
}

async function createHarness(options?: TestContextOptions) {
  const context = {
    ...(await createTestContext(options)),
    refreshLocalQueries: jest.fn(),
    recorder: { store: createStore<{ live?: object }>(() => ({})) },
  };
  const personalRecords = new PersonalRecords(context);

  async function saveRides(...rides: ReturnType<typeof buildRide>[]) {
    for (const { session, samples } of rides) {
      await storeSession(context.database, session, samples);
      context.sessionChanges.emit({ type: 'saved', session });
    }
    await jest.advanceTimersByTimeAsync(BACKLOG_DURATION_MS);
  }

  async function listRecordsOfType(type: 'distance' | 'power' | 'duration') {
    const { records } = await personalRecords.listRecords();
    return records.filter(({ category }) => category.type === type);
  }

  async function getPowerEffort(session: Session) {
    const { efforts } = await personalRecords.getSessionAnalysis(session, 'kilometer');
    return efforts.find(({ category }) => category.type === 'power');
  }

  return { ...context, personalRecords, saveRides, listRecordsOfType, getPowerEffort };
}

describe('records', () => {
  test('are kept per machine kind and include imported sessions', async () => {
    const { saveRides, listRecordsOfType } = await createHarness();
    await saveRides(
      buildRide(1, 150),
      buildRide(2, 210, { source: 'imported' }),
      buildRide(3, 300, { machineKind: 'rower' }),
    );
    expect(await listRecordsOfType('power')).toMatchObject([
      { machineKind: 'bike', value: 210, localDate: '2027-01-02' },
      { machineKind: 'rower', value: 300, localDate: '2027-01-03' },
    ]);
  });

  test('take the lowest time for a distance', async () => {
    const { saveRides, listRecordsOfType } = await createHarness();
    await saveRides(
      buildRide(1, 150),
      buildSessionWithSamples({ durationS: 120 }, { speedKmh: 45 }),
    );
    expect(await listRecordsOfType('distance')).toMatchObject([{ value: 80 }]);
  });

  test('fall back to the next best session after a deletion', async () => {
    const { database, saveRides, listRecordsOfType } = await createHarness();
    const bestRide = buildRide(2, 210);
    await saveRides(buildRide(1, 150), bestRide);
    await deleteSession(database, bestRide.session.id);
    expect(await listRecordsOfType('power')).toMatchObject([{ value: 150 }]);
  });

  test('leave out a session while it is continued', async () => {
    const { database, saveRides, personalRecords } = await createHarness();
    const ride = buildRide(1, 150);
    await saveRides(ride);
    await storeSession(database, { ...ride.session, state: 'active' });
    expect(await personalRecords.listRecords()).toEqual({ records: [], isComplete: true });
  });

  test('are replaced when a session is saved a second time', async () => {
    const { saveRides, listRecordsOfType } = await createHarness();
    const firstPart = buildRide(1, 150);
    await saveRides(firstPart);
    const { session, samples } = buildRide(1, 250, { id: firstPart.session.id, durationS: 180 });
    await saveRides({ session, samples: samples.slice(120) });
    expect(await listRecordsOfType('power')).toMatchObject([{ value: 250 }]);
  });

  test('are read without a table scan or a sort', async () => {
    const { connection, personalRecords } = await createHarness();
    const getAllAsync = jest.spyOn(connection, 'getAllAsync');
    await personalRecords.listRecords();
    const [sql, parameters] = getAllAsync.mock.calls[0]!;
    const plan = await connection.getAllAsync<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /SCAN (best_effort|record|session)|TEMP B-TREE/,
    );
  });
});

describe('a session analysis', () => {
  test.each([
    { earlierW: 150, laterW: 180, recordStatus: 'current' },
    { earlierW: 150, laterW: 200, recordStatus: 'current' },
    { earlierW: 150, laterW: 201, recordStatus: 'former' },
    { earlierW: 200, laterW: 180, recordStatus: undefined },
    { earlierW: 250, laterW: 180, recordStatus: undefined },
  ])(
    'ranks 200 W between $earlierW W and $laterW W as $recordStatus',
    async ({ earlierW, laterW, recordStatus }) => {
      const { saveRides, getPowerEffort } = await createHarness();
      const ride = buildRide(2, 200);
      await saveRides(buildRide(3, laterW), ride, buildRide(1, earlierW));
      expect(await getPowerEffort(ride.session)).toMatchObject({
        recordStatus,
        previousBestValue: earlierW,
      });
    },
  );

  test('marks no record while another session is pending', async () => {
    const { database, getPowerEffort } = await createHarness();
    const ride = buildRide(2, 200);
    for (const { session, samples } of [buildRide(1, 250), ride])
      await storeSession(database, session, samples);
    expect(await getPowerEffort(ride.session)).toEqual({
      category: { type: 'power', durationS: 60 },
      value: 200,
    });
  });

  test.each([3600, 3650])('covers every page of the samples of a %i s ride', async (durationS) => {
    const { saveRides, personalRecords } = await createHarness();
    const ride = buildRide(1, 200, { durationS });
    await saveRides(ride);
    const { splits } = await personalRecords.getSessionAnalysis(ride.session, 'kilometer');
    expect(splits.at(-1)?.endDistanceM).toBe(durationS * 10);
  });

  test('reads no samples once it is stored', async () => {
    const { connection, saveRides, getPowerEffort } = await createHarness();
    const ride = buildRide(1, 200);
    await saveRides(ride);
    connection.onStatement = jest.fn();
    await getPowerEffort(ride.session);
    expect(connection.onStatement).not.toHaveBeenCalledWith(expect.stringContaining('FROM sample'));
  });
});

describe('the background analysis', () => {
  test('refreshes the screens once, after the last pending session', async () => {
    const { saveRides, refreshLocalQueries } = await createHarness();
    await saveRides(buildRide(1, 150), buildRide(2, 160), buildRide(3, 170));
    expect(refreshLocalQueries).toHaveBeenCalledTimes(1);
  });

  test('retries 30 s after a failed write', async () => {
    const { connection, saveRides, listRecordsOfType } = await createHarness();
    connection.onStatement = (sql) => {
      if (sql.includes('INSERT INTO split')) throw new Error('database or disk is full');
    };
    await saveRides(buildRide(1, 150));
    connection.onStatement = undefined;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await listRecordsOfType('power')).toMatchObject([{ value: 150 }]);
  });

  test('goes on after a session is deleted during the read of its samples', async () => {
    const { connection, database, saveRides, listRecordsOfType } = await createHarness();
    const deletedRide = buildRide(1, 250);
    connection.onStatement = (sql) => {
      if (sql.includes('FROM sample')) void deleteSession(database, deletedRide.session.id);
    };
    await saveRides(deletedRide, buildRide(2, 150));
    expect(await listRecordsOfType('power')).toMatchObject([{ value: 150 }]);
  });

  test('does not run during a live session', async () => {
    const { recorder, personalRecords, saveRides } = await createHarness();
    recorder.store.setState({ live: {} });
    await saveRides(buildRide(1, 150));
    expect(await personalRecords.listRecords()).toEqual({ records: [], isComplete: false });
  });

  test('resumes after a live session is discarded without a session change', async () => {
    const { recorder, personalRecords, saveRides } = await createHarness();
    recorder.store.setState({ live: {} });
    await saveRides(buildRide(1, 150));
    recorder.store.setState({ live: undefined });
    await jest.advanceTimersByTimeAsync(30_000);
    expect((await personalRecords.listRecords()).isComplete).toBe(true);
  });

  test('waits 2 s after a step of 500 ms', async () => {
    const { connection, personalRecords, saveRides } = await createHarness();
    connection.onStatement = (sql) => {
      if (sql.includes('FROM sample')) jest.setSystemTime(Date.now() + 500);
    };
    await saveRides(buildRide(1, 150), buildRide(2, 160));
    await jest.advanceTimersByTimeAsync(1999 - BACKLOG_DURATION_MS);
    expect((await personalRecords.listRecords()).isComplete).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect((await personalRecords.listRecords()).isComplete).toBe(true);
  });

  test('stops at dispose', async () => {
    const { personalRecords, saveRides } = await createHarness();
    personalRecords.dispose();
    await saveRides(buildRide(1, 150));
    expect(await personalRecords.listRecords()).toEqual({ records: [], isComplete: false });
  });
});

describe('a database written by migrations 1 to 4', () => {
  const TABLES = ['session', 'sample', 'device', 'baseline', 'weight_entry', 'daily_health'];

  function readTables(database: Database) {
    return Promise.all(TABLES.map((table) => database.getRows(`SELECT * FROM ${table}`)));
  }

  async function upgradeDatabase() {
    const databasePath = path.join(createTemporaryDirectory(), 'account.db');
    const oldDatabase = await initializeDatabase(
      openSqliteConnection(databasePath),
      MIGRATIONS.slice(0, 4),
    );
    for (const { session, samples } of [buildRide(1, 210), buildRide(2, 150, { durationS: 240 })]) {
      await storeSession(oldDatabase, session, samples);
    }
    await oldDatabase.runScript(`
      INSERT INTO device VALUES ('d1', 'Studio Bike', NULL, 'bike', 1, 'ftms', 1, 'int16Tenths',
        'kmh', 'kmh', 'kmh', 0, 'uncalibrated', 0, 1);
      INSERT INTO baseline VALUES ('bike', 'powerW', 210, 1);
      INSERT INTO weight_entry VALUES ('w1', '2027-01-01', 70.5, 1, 'synced');
      INSERT INTO daily_health VALUES ('2027-01-01', 'steps', 8000, 0);`);
    const oldTables = await readTables(oldDatabase);
    await oldDatabase.closeConnection();

    const harness = await createHarness({ databasePath });
    await jest.advanceTimersByTimeAsync(BACKLOG_DURATION_MS);
    return { ...harness, oldTables };
  }

  test('opens with all its data', async () => {
    const { database, oldTables } = await upgradeDatabase();
    expect(await readTables(database)).toEqual(oldTables);
  });

  test('gains its records', async () => {
    const { personalRecords } = await upgradeDatabase();
    expect((await personalRecords.listRecords()).records).toMatchObject([
      { category: { type: 'distance', distanceM: 1000 }, value: 100, localDate: '2027-01-01' },
      { category: { type: 'power', durationS: 60 }, value: 210, localDate: '2027-01-01' },
      { category: { type: 'duration' }, value: 240, localDate: '2027-01-02' },
    ]);
  });
});
