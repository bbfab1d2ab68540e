// Imports in Berlin, imports again a day later in each other zone, and prints the stored days.
import { listDailyHealth } from '../../../database/dailyHealthRepository';
import { FakeHealthConnect } from '../../../dev/fakes/FakeHealthConnect';
import type { DailyHealth } from '../../../domain/health/dailyHealth';
import { createHealthStore } from '../../../platform/createHealthStore';
import { HealthImporter } from '../../../services/health/HealthImporter';
import { createTestContext } from '../../support/createTestContext';
import { buildSleep, buildSteps } from '../../support/healthRecords';

const RECORDS = [
  // 100 steps an hour.
  buildSteps('2027-03-01T00:00+01:00', '2027-03-11T10:00+01:00', 25_000),
  buildSleep('2027-03-07T23:00+01:00', '2027-03-08T07:00+01:00'),
];

async function importAfterTravel(timeZone: string): Promise<DailyHealth[]> {
  const { clock, database } = await createTestContext();
  const healthConnect = new FakeHealthConnect(clock);
  healthConnect.grantPermissions();
  healthConnect.addRecords(RECORDS);
  const healthStore = createHealthStore(healthConnect, healthConnect.environment);
  const { readableTypes } = await healthStore.getAccess();
  const options = { database, healthStore, readableTypes };

  process.env.TZ = 'Europe/Berlin';
  await new HealthImporter({ ...options, today: '2027-03-10' }).importAll();
  process.env.TZ = timeZone;
  await new HealthImporter({ ...options, today: '2027-03-11' }).importAll();
  return listDailyHealth(database, { firstDate: '2027-01-01', lastDate: '2027-12-31' });
}

async function printDays(): Promise<void> {
  const daysByTimeZone: Record<string, DailyHealth[]> = {};
  for (const timeZone of process.argv.slice(2)) {
    daysByTimeZone[timeZone] = await importAfterTravel(timeZone);
  }
  console.log(JSON.stringify(daysByTimeZone));
}

void printDays();
