import { upsertDailyValues } from '../../../database/dailyHealthRepository';
import { calculateDeltaPct } from '../../../domain/progress/activity';
import type { Session } from '../../../domain/session/types';
import { buildSession, storeSession } from '../../support/buildSession';
import { createHealthHarness, TODAY, type HealthHarness } from '../../support/createHealthHarness';

let harness: HealthHarness;

beforeEach(async () => {
  harness = await createHealthHarness();
});

function addSession(localTime: string, overrides: Partial<Session> = {}): Promise<void> {
  return storeSession(
    harness.database,
    buildSession({ startedAtMs: Date.parse(localTime), ...overrides }),
  );
}

test.each([
  [6, 3, 100],
  [1, 4, -75],
  [0, 2, -100],
  [2, 2, 0],
  [5, 0, undefined],
])('the delta of %i against %i is %s', (current, previous, deltaPct) => {
  expect(calculateDeltaPct(current, previous)).toBe(deltaPct);
});

test.each([
  { durationsS: [600], steps: 0, activeDayCount: 1 },
  { durationsS: [599, 599], steps: 6999, activeDayCount: 0 },
  { durationsS: [], steps: 7000, activeDayCount: 1 },
  { durationsS: [600, 600], steps: 7000, activeDayCount: 1 },
])(
  'durationsS $durationsS and $steps steps give activeDayCount $activeDayCount',
  async ({ durationsS, steps, activeDayCount }) => {
    for (const durationS of durationsS) await addSession(`${TODAY}T06:00`, { durationS });
    await upsertDailyValues(harness.database, 'steps', [{ localDate: TODAY, value: steps }]);

    expect((await harness.getReport('week')).totals).toMatchObject({ activeDayCount });
  },
);

test.each([
  ['day', '2028-02-29T23:50', '2028-03-01'],
  ['week', '2027-03-28T23:50', '2027-03-29'],
  ['month', '2027-10-31T23:50', '2027-11-01'],
  ['year', '2026-12-31T23:50', '2027-01-01'],
] as const)(
  'counts a session that passes midnight in the %s of its start at %s',
  async (unit, localTime, nextDate) => {
    await addSession(localTime);

    expect(await harness.getReport(unit, nextDate)).toMatchObject({
      totals: { workoutCount: 0 },
      previousTotals: { workoutCount: 1 },
    });
  },
);

test('leaves out a session that is being recorded', async () => {
  await addSession(`${TODAY}T08:00`, { state: 'active' });

  expect((await harness.getReport('day')).totals.workoutCount).toBe(0);
});

test('sums a year by month', async () => {
  for (const date of ['2027-01-01', '2027-01-31', '2027-03-01']) await addSession(`${date}T12:00`);
  const { bars } = await harness.getReport('year');

  expect(bars.map(({ totals }) => totals.workoutCount)).toEqual([
    2, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

test('shows the six days before a day as bars only', async () => {
  await addSession('2027-03-04T12:00');
  const { bars, totals } = await harness.getReport('day');

  expect(bars.map((bar) => bar.totals.workoutCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  expect(totals.workoutCount).toBe(0);
});

test('gives the first day of the recovery trend its own 30-day baseline', async () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-12', '2027-02-09'];
  await upsertDailyValues(
    harness.database,
    'restingHr',
    dates.map((localDate) => ({ localDate, value: 60 })),
  );
  const [firstDay] = await harness.progressReports.getRecoveryTrend(TODAY);

  expect(firstDay).toMatchObject({ localDate: '2027-02-09', stress: 30 });
});

describe('Calendar', () => {
  test('changes the date exactly at midnight', async () => {
    jest.setSystemTime(new Date('2027-03-10T23:58:30'));
    await jest.advanceTimersByTimeAsync(90_000);

    expect(harness.calendar.store.getState().today).toBe('2027-03-11');
  });

  test('checks the date on return to the foreground', () => {
    jest.setSystemTime(new Date('2027-03-14T10:00'));
    harness.appState.setState({ isForeground: true });

    expect(harness.calendar.store.getState().today).toBe('2027-03-14');
  });
});
