import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { DailyHealth } from '../../../domain/health/dailyHealth';
import { calculateSum } from '../../../utils/statistics';

const TIME_ZONES = ['America/Los_Angeles', 'Pacific/Auckland'];

let daysByTimeZone: Record<string, DailyHealth[]>;

beforeAll(() => {
  // Jest cannot change the time zone of a running test.
  const script = path.join(__dirname, 'importAcrossTimeZones.ts');
  daysByTimeZone = JSON.parse(
    execFileSync(process.execPath, ['--import=tsx', script, ...TIME_ZONES], { encoding: 'utf8' }),
  ) as typeof daysByTimeZone;
});

describe.each(TIME_ZONES)('after travel from Berlin to %s', (timeZone) => {
  test('each step counts once', () => {
    const stepCounts = daysByTimeZone[timeZone]!.map(({ steps = 0 }) => steps);

    expect(calculateSum(stepCounts)).toBe(25_000);
  });

  test('a past sleep keeps its date', () => {
    const sleepDays = daysByTimeZone[timeZone]!.filter(({ sleepMin }) => sleepMin !== undefined);

    expect(sleepDays).toMatchObject([{ localDate: '2027-03-08', sleepMin: 480 }]);
  });
});
