import { upsertDailyValues } from '../../database/dailyHealthRepository';
import { upsertWeightEntry } from '../../database/weightRepository';
import { DAILY_DATA_TYPES } from '../../domain/health/dailyHealth';
import { getTrailingRange, listDates } from '../../domain/health/intervals';
import { getLocalDate } from '../../utils/dates';
import type { DevTools } from '../devTools';
import { insertSampleWorkouts } from './insertSampleWorkouts';
import { buildSampleDays, buildSampleWeights, buildWatchRecords } from './sampleHealth';

const DAY_COUNT = 365;
const WATCH_DAY_COUNT = 30;
const WATCH_PACKAGE_NAME = 'com.example.samplewatch';

/**
 * Gives the signed-in account a year of workouts, health data and weights, and grants the Health
 * Connect permissions. A second load replaces the first.
 */
export async function loadSampleData({
  services,
  standIns,
}: Pick<DevTools, 'services' | 'standIns'>): Promise<void> {
  const accountServices = services.accountManager.getAccountServices();
  if (!accountServices) throw new Error('loadSampleData requires a signed-in account');
  const { database, profileSync, sessionChanges, healthSync } = accountServices;
  const { healthConnect } = standIns.libraries;
  const profile = profileSync.getProfile();
  const nowMs = services.clock.getTimeMs();
  const dates = listDates(getTrailingRange(getLocalDate(nowMs), DAY_COUNT));
  const days = buildSampleDays(dates);

  await database.runTransaction(async (executor) => {
    // Today has no workout, because the workouts start in the evening.
    await insertSampleWorkouts(executor, profile, dates.slice(0, -1));
    for (const dataType of DAILY_DATA_TYPES) {
      await upsertDailyValues(
        executor,
        dataType,
        days.map((day) => ({ localDate: day.localDate, value: day[dataType] })),
      );
    }
    for (const { localDate, value } of buildSampleWeights(dates, profile.weightKg)) {
      await upsertWeightEntry(executor, {
        id: services.createId(),
        localDate,
        kg: value,
        updatedAtMs: nowMs,
        hcSyncState: 'synced',
      });
    }
  });

  healthConnect.records = healthConnect.records.filter(
    ({ metadata }) => metadata?.dataOrigin !== WATCH_PACKAGE_NAME,
  );
  healthConnect.addRecords(
    days.slice(-WATCH_DAY_COUNT).flatMap((day) => buildWatchRecords(day, nowMs)),
    WATCH_PACKAGE_NAME,
  );
  healthConnect.grantPermissions();

  await profileSync.updateProfile({
    goalWeightKg: profile.goalWeightKg ?? Math.round(profile.weightKg - 2),
  });
  sessionChanges.emit({ type: 'reloaded' });
  await healthSync.syncAll();
}
