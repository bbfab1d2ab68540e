import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fc from 'fast-check';

import { FIRST_WEEKDAYS } from '../../../domain/preferences';
import {
  getPeriod,
  listBarPeriods,
  PERIOD_UNITS,
  shiftPeriod,
} from '../../../domain/progress/periods';
import { addDays } from '../../../utils/dates';

test.each([
  ['the start of daylight saving', 'week', '2027-03-28', 'monday', '2027-03-22', '2027-03-28', 7],
  ['the start of daylight saving', 'week', '2027-03-28', 'sunday', '2027-03-28', '2027-04-03', 7],
  ['the end of daylight saving', 'week', '2027-10-31', 'monday', '2027-10-25', '2027-10-31', 7],
  ['the end of daylight saving', 'month', '2027-10-31', 'monday', '2027-10-01', '2027-10-31', 31],
  ['a leap day', 'day', '2028-02-29', 'monday', '2028-02-29', '2028-02-29', 7],
  ['a leap day', 'week', '2028-02-29', 'monday', '2028-02-28', '2028-03-05', 7],
  ['a leap day', 'month', '2028-02-10', 'monday', '2028-02-01', '2028-02-29', 29],
  ['the end of a year', 'week', '2027-01-01', 'monday', '2026-12-28', '2027-01-03', 7],
  ['the end of a year', 'week', '2027-01-01', 'sunday', '2026-12-27', '2027-01-02', 7],
  ['the end of a year', 'year', '2027-12-31', 'monday', '2027-01-01', '2027-12-31', 12],
] as const)(
  'at %s, finds the %s of %s with first weekday %s',
  (_name, unit, localDate, firstWeekday, firstDate, lastDate, barCount) => {
    const period = getPeriod(unit, localDate, firstWeekday);

    expect(period).toEqual({ unit, firstDate, lastDate });
    expect(listBarPeriods(period)).toHaveLength(barCount);
  },
);

test('the previous period is the one that contains the day before the first', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PERIOD_UNITS),
      fc.constantFrom(...FIRST_WEEKDAYS),
      fc.nat(1500),
      (unit, firstWeekday, dayOffset) => {
        const period = getPeriod(unit, addDays('2026-01-01', dayOffset), firstWeekday);

        expect(shiftPeriod(period, -1)).toEqual(
          getPeriod(unit, addDays(period.firstDate, -1), firstWeekday),
        );
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

test('a session stays on its day and in its week after a change of time zone', () => {
  // Jest cannot change the time zone of a running test.
  const script = path.join(__dirname, 'reportAcrossTimeZones.ts');
  const output = execFileSync(process.execPath, ['--import=tsx', script], { encoding: 'utf8' });

  expect(JSON.parse(output)).toEqual([
    { today: '2027-03-07', workoutCounts: [0, 0, 0, 0, 0, 0, 1], previousWorkoutCount: 0 },
    { today: '2027-03-08', workoutCounts: [0, 0, 0, 0, 0, 0, 0], previousWorkoutCount: 1 },
  ]);
});
