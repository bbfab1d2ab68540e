import type { Database } from '../../../database/Database';
import { saveDevice } from '../../../database/deviceRepository';
import { DEFAULT_DEVICE_SETTINGS } from '../../../domain/device';
import { buildSessionWithSamples, storeSession } from '../../support/buildSession';

export const RIDE = buildSessionWithSamples({
  id: 'ride',
  deviceId: 'belt',
  durationS: 300,
  startedAtMs: Date.parse('2027-03-01T07:00:00Z'),
});
export const RUN = buildSessionWithSamples({
  id: 'run',
  machineKind: 'treadmill',
  durationS: 60,
  startedAtMs: Date.parse('2027-03-02T07:00:00Z'),
});

/** The tables that a restore leaves out, each with its reason. */
const EXCLUDED_TABLES = {
  baseline: 'calculated from the restored samples',
  best_effort: 'calculated from the restored samples',
  split: 'calculated from the restored samples',
  pending_best_effort: 'filled by a trigger on session',
  health_day: "the day boundaries of the other phone's Health Connect reads",
  health_import: "the read position in the other phone's Health Connect",
  health_writable_type: "the other phone's permissions",
};

/** Puts at least one row into each table that a restore merges. */
export async function seedDatabase(database: Database) {
  for (const { session, samples } of [RIDE, RUN]) await storeSession(database, session, samples);
  await saveDevice(database, {
    ...DEFAULT_DEVICE_SETTINGS,
    id: 'belt',
    name: 'Belt',
    kind: 'treadmill',
    protocol: 'ftms',
    supportsControl: true,
    calibrationState: 'calibrated',
    lastConnectedAtMs: 1,
  });
  await database.runScript(`
    INSERT INTO program VALUES ('hills', 'Hills', '["bike"]', '[]', 0, 1);
    INSERT INTO weight_entry VALUES ('weight', '2027-03-01', 70, 1, 'pending');
    INSERT INTO daily_health VALUES ('2027-03-01', 'steps', 8000, 1);
    INSERT INTO health_record (entity_id, data_type) VALUES ('ride', 'workouts'), ('weight', 'weight');
  `);
}

/** Returns the rows of each table that is not in `EXCLUDED_TABLES`. */
export async function dumpTables(database: Database) {
  const tables = await database.getRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    if (!(name in EXCLUDED_TABLES))
      rowsByTable[name] = await database.getRows(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}
