import fc from 'fast-check';

import type { DailyHealth } from '../../../domain/health/dailyHealth';
import { calculateRecoveryDay } from '../../../domain/recovery/recoveryDay';
import { getRecoveryBand } from '../../../domain/recovery/recoveryScore';
import { calculateStrain } from '../../../domain/recovery/strain';
import { createHealthHarness, TODAY } from '../../support/createHealthHarness';

/** HRV has a geometric mean of 50 ms and an sd of ln of 0.2. Resting heart rate is 60 with sd 3. */
const BASELINE_DAYS: DailyHealth[] = [
  { localDate: '2027-02-08', hrvMs: 50 * Math.exp(-0.2), restingHr: 57 },
  { localDate: '2027-03-01', hrvMs: 50, restingHr: 60 },
  { localDate: '2027-03-09', hrvMs: 50 * Math.exp(0.2), restingHr: 63 },
];

function calculateToday(
  values: Partial<DailyHealth>,
  baselineDays = BASELINE_DAYS,
  profileRestingHr?: number,
) {
  return calculateRecoveryDay(
    TODAY,
    [...baselineDays, { localDate: TODAY, ...values }],
    profileRestingHr,
  );
}

describe('Recovery Score and stress', () => {
  test.each([
    [50, 60, 480, 70, 30],
    [60, 57, 450, 80, 6],
    [40, 65, 330, 36, 65],
    [undefined, 63, 420, 50, 55],
    [55, 58, undefined, 81, 16],
    [undefined, 63, undefined, undefined, 55],
    [undefined, undefined, 480, undefined, undefined],
  ])(
    'hrvMs %s, restingHr %s and sleepMin %s give score %s and stress %s',
    (hrvMs, restingHr, sleepMin, score, stress) => {
      expect(calculateToday({ hrvMs, restingHr, sleepMin })).toMatchObject({ score, stress });
    },
  );

  test('lists the baseline and the signed contribution of each input', () => {
    expect(calculateToday({ hrvMs: 60, restingHr: 57, sleepMin: 450 }).drivers).toMatchObject([
      { input: 'hrv', baseline: expect.closeTo(50), contribution: expect.closeTo(7.29) },
      { input: 'restingHr', baseline: 60, contribution: expect.closeTo(6) },
      { input: 'sleep', baseline: 480, contribution: expect.closeTo(-3) },
    ]);
  });

  test('needs three earlier readings for a baseline', () => {
    const { drivers } = calculateToday({ hrvMs: 50 }, BASELINE_DAYS.slice(1));

    expect(drivers[0]).toEqual({
      input: 'hrv',
      state: 'noBaseline',
      value: 50,
      missingDayCount: 1,
    });
  });

  test.each(['2027-02-07', '2027-03-11'])('leaves %s out of the baseline', (localDate) => {
    expect(
      calculateToday({ restingHr: 60 }, [...BASELINE_DAYS, { localDate, restingHr: 100 }]).stress,
    ).toBe(30);
  });

  test('uses the restingHr of the profile, with sd 2, until a baseline exists', () => {
    expect(calculateToday({ restingHr: 52 }, BASELINE_DAYS.slice(1), 50).stress).toBe(55);
  });

  test('ignores the restingHr of the profile once a baseline exists', () => {
    expect(calculateToday({ restingHr: 60 }, BASELINE_DAYS, 50).stress).toBe(30);
  });

  test('applies the minimum standard deviations to a constant history', () => {
    const constantDays = BASELINE_DAYS.map((day) => ({ ...day, hrvMs: 50, restingHr: 60 }));

    expect(calculateToday({ hrvMs: 50 * Math.exp(0.1), restingHr: 58 }, constantDays).score).toBe(
      90,
    );
  });

  test('clamps each z-score of stress to 3', () => {
    // The z-scores are +1 and -10, so the clamped mean is -1.
    expect(calculateToday({ hrvMs: 50 * Math.exp(0.2), restingHr: 90 }).stress).toBe(55);
  });

  test('stays within 0 and 100 for any readings', () => {
    const readings = fc.record({
      hrvMs: fc.integer({ min: 1, max: 200 }),
      restingHr: fc.integer({ min: 1, max: 300 }),
      sleepMin: fc.nat(1440),
    });
    fc.assert(
      fc.property(readings, (values) => {
        const { score, stress } = calculateToday(values);
        return [score!, stress!].every((value) => value >= 0 && value <= 100);
      }),
      { seed: 6, numRuns: 200 },
    );
  });

  test.each([
    [33, 'low'],
    [34, 'moderate'],
    [66, 'moderate'],
    [67, 'high'],
  ])('puts score %i in band %s', (score, band) => {
    expect(getRecoveryBand(score)).toBe(band);
  });
});

describe('strain', () => {
  test.each([
    [0, 0],
    [30, 5.6],
    [90, 10.4],
    [180, 14.1],
    [360, 18],
    [5000, 21],
  ])('of trainingLoad %i is %d', (trainingLoad, strain) => {
    expect(calculateStrain(trainingLoad)).toBeCloseTo(strain, 1);
  });

  test('sums the weighted zone minutes of the sessions of one day', async () => {
    const { addSession, progressReports } = await createHealthHarness();
    await addSession({ zoneDurationsS: [600, 600, 0, 0, 0] });
    await addSession({ zoneDurationsS: [0, 0, 300, 300, 300] });
    await addSession({ zoneDurationsS: [0, 0, 0, 0, 900], localDate: '2027-03-09' });

    expect((await progressReports.getDailyStrain(TODAY)).strain).toBeCloseTo(10.4, 1);
  });

  test('is 0 on a day without a session', async () => {
    const { progressReports } = await createHealthHarness();

    expect(await progressReports.getDailyStrain(TODAY)).toMatchObject({
      state: 'restDay',
      strain: 0,
    });
  });

  test('is absent when no session of the day has a heart rate', async () => {
    const { addSession, progressReports } = await createHealthHarness();
    await addSession({ avgHr: undefined, zoneDurationsS: [0, 0, 0, 0, 0] });

    expect(await progressReports.getDailyStrain(TODAY)).toEqual({
      state: 'noHeartRate',
      zoneDurationsS: [0, 0, 0, 0, 0],
    });
  });
});
