import type { HealthConnectRecord } from 'react-native-health-connect';

import { createHealthHarness, type HealthHarness } from '../../support/createHealthHarness';
import {
  buildDistance,
  buildExercise,
  buildHrv,
  buildRestingHr,
  buildSleep,
  buildSteps,
} from '../../support/healthRecords';

const BIKING = 8;
const RUNNING = 56;
const MORNING_WALK = [
  buildSteps('2027-03-10T06:00', '2027-03-10T06:30', 3000),
  buildDistance('2027-03-10T06:00', '2027-03-10T06:30', 2000),
];

let harness: HealthHarness;

beforeEach(async () => {
  harness = await createHealthHarness();
});

function importRecords(...records: HealthConnectRecord[]): Promise<void> {
  harness.healthConnect.addRecords(records);
  return harness.healthSync.syncAll();
}

function buildDailySteps(localDate: string, count: number): HealthConnectRecord {
  return buildSteps(`${localDate}T05:00`, `${localDate}T06:00`, count);
}

async function getYearTotals() {
  return (await harness.getReport('year')).totals;
}

describe('import range', () => {
  test('covers 30 days the first time', async () => {
    await importRecords(buildDailySteps('2027-02-08', 1), buildDailySteps('2027-02-09', 20));

    expect((await getYearTotals()).stepCount).toBe(20);
  });

  test('covers the last 7 days from then on', async () => {
    await importRecords();
    await importRecords(buildDailySteps('2027-03-03', 1), buildDailySteps('2027-03-04', 20));

    expect((await getYearTotals()).stepCount).toBe(20);
  });

  test('covers every day since the previous import', async () => {
    await importRecords();
    jest.setSystemTime(new Date('2027-06-01T09:00'));
    await importRecords(
      buildDailySteps('2027-03-10', 1),
      buildDailySteps('2027-04-09', 20),
      buildDailySteps('2027-06-01', 300),
    );

    expect((await getYearTotals()).stepCount).toBe(321);
  });

  test('covers 30 days for a type that is granted later', async () => {
    harness.healthConnect.grantPermissions(({ recordType }) => recordType !== 'Steps');
    await importRecords(buildDailySteps('2027-02-09', 20));
    harness.healthConnect.grantPermissions();
    await importRecords();

    expect((await getYearTotals()).stepCount).toBe(20);
  });

  test('covers 30 days after a failed first import', async () => {
    harness.healthConnect.failCalls('aggregateRecord');
    await importRecords(buildDailySteps('2027-02-09', 20));
    harness.healthConnect.onCall = undefined;
    await importRecords();

    expect((await getYearTotals()).stepCount).toBe(20);
  });

  test('removes a recent value that was deleted in Health Connect', async () => {
    await importRecords(...MORNING_WALK);
    harness.healthConnect.records = [];
    await importRecords();

    expect(await harness.getDailyHealth()).toBeUndefined();
  });

  test('keeps a restored value that Health Connect does not have', async () => {
    await harness.database.runScript(
      `INSERT INTO daily_health VALUES ('2027-03-10', 'steps', 500, 1)`,
    );
    await importRecords();

    expect(await harness.getDailyHealth()).toMatchObject({ steps: 500 });
  });
});

describe('import conditions', () => {
  test('reads when the date changes', async () => {
    jest.setSystemTime(new Date('2027-03-10T23:58'));
    harness.healthConnect.addRecords(MORNING_WALK);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await harness.getDailyHealth()).toMatchObject({ steps: 3000 });
  });

  test('does not read in the background', async () => {
    harness.appState.setState({ isForeground: false });
    await importRecords(...MORNING_WALK);

    expect(await harness.getDailyHealth()).toBeUndefined();
  });

  test('does not read a type that is turned off', async () => {
    await harness.healthSync.setTypeEnabled('steps', false);
    await importRecords(...MORNING_WALK);

    expect(await harness.getDailyHealth()).toMatchObject({
      steps: undefined,
      walkRunDistanceM: 2000,
    });
  });

  test('imports the other types when one fails', async () => {
    harness.healthConnect.failCalls('aggregateRecord');
    await importRecords(buildRestingHr('2027-03-10T06:00', 55));

    expect(await harness.getDailyHealth()).toMatchObject({ restingHr: 55 });
  });

  test('never writes imported steps back', async () => {
    await importRecords(...MORNING_WALK);

    expect(harness.listRecordTypes()).toEqual(['Distance', 'Steps']);
  });
});

describe('steps and distance', () => {
  test('counts own records once after they were written', async () => {
    await harness.addSession({ distanceM: 450, stepCount: 100 });
    await importRecords();
    await importRecords(...MORNING_WALK);

    expect(await getYearTotals()).toMatchObject({
      machineDistanceM: 450,
      walkRunDistanceM: 2000,
      distanceM: 2450,
      stepCount: 3100,
    });
  });

  test('leaves out what a watch recorded during a session', async () => {
    await harness.addSession({ distanceM: 450, stepCount: 100 });
    await importRecords(
      buildDistance('2027-03-10T07:59', '2027-03-10T08:02', 300),
      buildSteps('2027-03-10T07:59', '2027-03-10T08:02', 330),
    );

    expect(await getYearTotals()).toMatchObject({ distanceM: 450 + 200, stepCount: 100 + 220 });
  });

  test('keeps the steps of a watch when the machine counted none', async () => {
    await harness.addSession({ stepCount: undefined });
    await importRecords(buildSteps('2027-03-10T08:00', '2027-03-10T08:01', 110));

    expect((await getYearTotals()).stepCount).toBe(110);
  });

  test('leaves out own records whose delete is still queued', async () => {
    const { id } = await harness.addSession();
    await importRecords(...MORNING_WALK);
    harness.healthConnect.failCalls('deleteRecordsByUuids');
    await harness.sessionLibrary.deleteSession(id);
    await importRecords();

    expect(await getYearTotals()).toMatchObject({ distanceM: 2000, stepCount: 3000 });
  });

  test('rereads an old date when a session is imported for it', async () => {
    await importRecords(buildDistance('2027-02-20T10:00', '2027-02-20T10:01', 440));
    await harness.addSession({
      source: 'imported',
      startedAtMs: Date.parse('2027-02-20T10:00'),
      distanceM: 450,
    });
    await importRecords();

    expect((await getYearTotals()).distanceM).toBe(450);
  });

  test.each([
    [BIKING, 2000],
    [RUNNING, 7000],
  ])('with exerciseType %i in another app, imports %i m', async (exerciseType, expectedM) => {
    await importRecords(
      ...MORNING_WALK,
      buildExercise('2027-03-10T07:00', '2027-03-10T07:30', exerciseType),
      buildDistance('2027-03-10T07:00', '2027-03-10T07:30', 5000),
    );

    expect((await getYearTotals()).walkRunDistanceM).toBe(expectedM);
  });

  test('subtracts a ride that two apps recorded across midnight once', async () => {
    await importRecords(
      ...MORNING_WALK,
      buildExercise('2027-03-09T23:30', '2027-03-10T00:30', BIKING),
      buildExercise('2027-03-09T23:40', '2027-03-10T00:20', BIKING),
      buildDistance('2027-03-09T23:30', '2027-03-10T00:30', 20_000),
    );

    expect((await getYearTotals()).walkRunDistanceM).toBe(2000);
  });

  test.each([
    ['2027-03-27T12:00', '2027-03-29T13:00', '2027-03-28', 2300],
    ['2027-10-30T12:00', '2027-11-01T11:00', '2027-10-31', 2500],
  ])(
    'at 100 steps an hour from %s to %s, %s has %i steps',
    async (start, end, localDate, steps) => {
      jest.setSystemTime(new Date(end));
      await importRecords(buildSteps(start, end, 4800));

      expect(await harness.getDailyHealth(localDate)).toMatchObject({ steps });
    },
  );
});

describe('sleep', () => {
  const NIGHT = ['2027-03-09T23:00', '2027-03-10T07:00'] as const;

  test('belongs to the day on which it ends', async () => {
    await importRecords(buildSleep(...NIGHT));

    expect(await harness.getDailyHealth()).toMatchObject({ sleepMin: 480 });
    expect(await harness.getDailyHealth('2027-03-09')).toBeUndefined();
  });

  test('includes a night that starts before the import range', async () => {
    await importRecords(buildSleep('2027-02-08T23:00', '2027-02-09T06:00'));

    expect(await harness.getDailyHealth('2027-02-09')).toMatchObject({ sleepMin: 420 });
  });

  test('counts overlapping records once', async () => {
    await importRecords(buildSleep(...NIGHT), buildSleep('2027-03-10T00:00', '2027-03-10T07:30'));

    expect(await harness.getDailyHealth()).toMatchObject({ sleepMin: 510 });
  });

  test('adds a separate nap', async () => {
    await importRecords(buildSleep(...NIGHT), buildSleep('2027-03-10T08:00', '2027-03-10T08:20'));

    expect(await harness.getDailyHealth()).toMatchObject({ sleepMin: 500 });
  });

  test.each([
    [1, 450],
    [3, 450],
    [7, 450],
    [2, 480],
    [4, 480],
    [5, 480],
    [6, 480],
  ])('with 30 minutes of stage %i, lasts %i minutes', async (stage, sleepMin) => {
    await importRecords(buildSleep(...NIGHT, [['2027-03-10T03:00', '2027-03-10T03:30', stage]]));

    expect(await harness.getDailyHealth()).toMatchObject({ sleepMin });
  });
});

test('averages the HRV readings of every page', async () => {
  const readings = Array.from({ length: 2500 }, (_, index) =>
    buildHrv('2027-03-10T05:00', index < 2000 ? 40 : 90),
  );
  await importRecords(...readings);

  expect(await harness.getDailyHealth()).toMatchObject({ hrvMs: 50 });
});
