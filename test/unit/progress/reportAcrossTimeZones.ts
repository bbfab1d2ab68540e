// Stores a session late on a Sunday in Berlin, then prints the current week in two other zones.
import { getPeriod } from '../../../domain/progress/periods';
import { ProgressReports } from '../../../services/progress/ProgressReports';
import { getLocalDate } from '../../../utils/dates';
import { buildSession, storeSession } from '../../support/buildSession';
import { createTestContext } from '../../support/createTestContext';

const START_TIME_MS = Date.parse('2027-03-07T23:00+01:00');

async function printReports(): Promise<void> {
  process.env.TZ = 'Europe/Berlin';
  const context = await createTestContext();
  await storeSession(context.database, buildSession({ startedAtMs: START_TIME_MS }));

  const results = [];
  for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    process.env.TZ = timeZone;
    const today = getLocalDate(START_TIME_MS);
    const report = await new ProgressReports(context).getPeriodReport(
      getPeriod('week', today, 'monday'),
    );
    results.push({
      today,
      workoutCounts: report.bars.map(({ totals }) => totals.workoutCount),
      previousWorkoutCount: report.previousTotals.workoutCount,
    });
  }
  console.log(JSON.stringify(results));
}

void printReports();
