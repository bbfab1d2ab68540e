import { listDailyHealth } from '../../database/dailyHealthRepository';
import { FakeHealthConnect } from '../../dev/fakes/FakeHealthConnect';
import { getPeriod, type PeriodUnit } from '../../domain/progress/periods';
import type { Session } from '../../domain/session/types';
import { createHealthStore } from '../../platform/createHealthStore';
import { HealthSync } from '../../services/health/HealthSync';
import { Calendar } from '../../services/progress/Calendar';
import { ProgressReports } from '../../services/progress/ProgressReports';
import { WeightLog } from '../../services/progress/WeightLog';
import { SessionLibrary } from '../../services/session/SessionLibrary';
import { buildSessionWithSamples, storeSession } from './buildSession';
import { createTestContext } from './createTestContext';

/** The date on which each test starts. */
export const TODAY = '2027-03-10';

/** Builds the health services over real SQLite and a fake client that has every permission. */
export async function createHealthHarness() {
  const context = await createTestContext();
  const healthConnect = new FakeHealthConnect(context.clock);
  healthConnect.grantPermissions();
  const healthStore = createHealthStore(healthConnect, healthConnect.environment);
  const calendar = new Calendar(context);
  const healthSync = new HealthSync({ ...context, healthStore, calendar });
  const sessionLibrary = new SessionLibrary(context);
  const progressReports = new ProgressReports(context);

  return {
    ...context,
    healthConnect,
    calendar,
    healthSync,
    sessionLibrary,
    progressReports,
    weightLog: new WeightLog({ ...context, healthSync }),
    /** Stores a one-minute session that has a value for each of the five record types. */
    async addSession(overrides: Partial<Session> = {}) {
      const { session, samples } = buildSessionWithSamples({
        durationS: 60,
        distanceM: 450,
        kcal: 9,
        stepCount: 100,
        ...overrides,
      });
      await storeSession(context.database, session, samples);
      return session;
    },
    async getSyncState({ id }: Session) {
      return (await sessionLibrary.getSession(id))?.hcSyncState;
    },
    async getDailyHealth(localDate = TODAY) {
      const [day] = await listDailyHealth(context.database, {
        firstDate: localDate,
        lastDate: localDate,
      });
      return day;
    },
    getReport(unit: PeriodUnit, localDate = TODAY) {
      return progressReports.getPeriodReport(getPeriod(unit, localDate, 'monday'));
    },
    listRecordTypes: () => healthConnect.records.map(({ recordType }) => recordType).sort(),
  };
}

export type HealthHarness = Awaited<ReturnType<typeof createHealthHarness>>;

export const SESSION_RECORD_TYPES = [
  'ActiveCaloriesBurned',
  'Distance',
  'ExerciseSession',
  'HeartRate',
  'Steps',
];
