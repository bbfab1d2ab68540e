import { calculateGoalDistance } from '../../../domain/progress/weight';
import { createHealthHarness, TODAY, type HealthHarness } from '../../support/createHealthHarness';

let harness: HealthHarness;

beforeEach(async () => {
  harness = await createHealthHarness();
});

async function saveAndSync(localDate: string, kg: number, previousDate?: string) {
  await harness.weightLog.saveWeight(localDate, kg, previousDate);
  await harness.healthSync.syncAll();
}

describe('WeightLog', () => {
  test.each([20, 400])('accepts %i kg', async (kg) => {
    await saveAndSync(TODAY, kg);

    expect(await harness.weightLog.listEntries()).toMatchObject([{ kg, hcSyncState: 'synced' }]);
  });

  test.each([
    [TODAY, 19.9],
    [TODAY, 400.1],
    [TODAY, Number.NaN],
    ['2027-03-11', 70],
    ['2027-02-30', 70],
  ])('rejects localDate %s with %d kg', async (localDate, kg) => {
    await expect(harness.weightLog.saveWeight(localDate, kg)).rejects.toThrow(RangeError);
  });

  test('copies the entry with the latest date to the profile', async () => {
    await saveAndSync(TODAY, 72);
    await saveAndSync('2027-03-01', 75);

    expect(harness.getProfile().weightKg).toBe(72);
  });

  test('copies the previous entry to the profile when the latest is deleted', async () => {
    await saveAndSync('2027-03-01', 75);
    await saveAndSync(TODAY, 72);
    await harness.weightLog.deleteWeight(TODAY);

    expect(harness.getProfile().weightKg).toBe(75);
  });

  test('keeps the weight of the profile when the only entry is deleted', async () => {
    await saveAndSync(TODAY, 72);
    await harness.weightLog.deleteWeight(TODAY);

    expect(harness.getProfile().weightKg).toBe(72);
  });
});

describe('weight records', () => {
  test.each([
    [TODAY, '2027-03-10T08:00:00.000Z'],
    ['2027-03-01', '2027-03-01T11:00:00.000Z'],
  ])('dates the entry of %s at %s', async (localDate, time) => {
    await saveAndSync(localDate, 72);

    expect(harness.healthConnect.records).toMatchObject([
      { time, weight: { value: 72, unit: 'kilograms' }, metadata: { recordingMethod: 3 } },
    ]);
  });

  test.each([0, -60_000])(
    'replaces the record after the clock moved by %i ms',
    async (offsetMs) => {
      await saveAndSync(TODAY, 72);
      jest.setSystemTime(Date.now() + offsetMs);
      await saveAndSync(TODAY, 71);

      expect(harness.healthConnect.records).toMatchObject([{ weight: { value: 71 } }]);
    },
  );

  test('writes a value that was saved during the write of the previous one', async () => {
    harness.healthConnect.onCall = (method) => {
      if (method !== 'insertRecords') return;
      harness.healthConnect.onCall = undefined;
      void harness.weightLog.saveWeight(TODAY, 71);
    };
    await saveAndSync(TODAY, 72);
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.healthConnect.records).toMatchObject([{ weight: { value: 71 } }]);
  });

  test('moves the record with the date of its entry', async () => {
    await saveAndSync(TODAY, 72);
    await saveAndSync('2027-03-01', 72, TODAY);

    expect(harness.healthConnect.records).toMatchObject([{ time: '2027-03-01T11:00:00.000Z' }]);
  });
});

test.each([
  [72, 'above', 2],
  [68.5, 'below', 1.5],
  [70.04, 'reached', 0],
])('%d kg against a goal of 70 kg is %s', (weightKg, position, distanceKg) => {
  expect(calculateGoalDistance(weightKg, 70)).toEqual({ position, distanceKg });
});
