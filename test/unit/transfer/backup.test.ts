import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeBackup } from '../../../database/backup/writeBackup';
import { initializeDatabase } from '../../../database/initializeDatabase';
import { MIGRATIONS } from '../../../database/migrations';
import type { Preferences } from '../../../domain/preferences';
import { buildSession, storeSession } from '../../support/buildSession';
import { createTransferHarness, type TransferHarness } from '../../support/createTransferHarness';
import type { SelectedFile } from '../../support/FakeFileExchange';
import { openSqliteConnection } from '../../support/openSqliteConnection';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { dumpTables, RIDE, RUN, seedDatabase } from './backupFixtures';

let source: TransferHarness;
let target: TransferHarness;

beforeEach(async () => {
  source = await createTransferHarness(createTemporaryDirectory());
  target = await createTransferHarness(createTemporaryDirectory());
  await seedDatabase(source.database);
});

const restoreSource = async () => target.restoreBackup(await source.createBackup());
const listTargetRows = async () => Object.values(await dumpTables(target.database)).flat();

async function createEditedBackup(sql: string) {
  const backup = await source.createBackup();
  const connection = openSqliteConnection(backup.filePath);
  await connection.execAsync(sql);
  await connection.closeAsync();
  return backup;
}

/** Backs up a database that `migrations` created and that contains `RUN`. */
async function createBackupFromMigrations(migrations: string[]) {
  const database = await initializeDatabase(openSqliteConnection(), migrations);
  await storeSession(database, RUN.session, RUN.samples);
  const filePath = path.join(createTemporaryDirectory(), 'backup');
  await writeBackup(database, filePath, { createdAtMs: 0, preferenceOverrides: {} });
  return { name: 'backup', filePath };
}

describe('restore into an empty install', () => {
  // A new table needs a rule in tableRules.ts and a row in seedDatabase, or an exclusion.
  test('covers every table', async () => {
    await restoreSource();
    const emptyTables = Object.entries(await dumpTables(target.database)).filter(
      ([, rows]) => rows.length === 0,
    );
    expect(emptyTables).toEqual([]);
  });

  test('gives identical rows', async () => {
    await restoreSource();
    expect(await dumpTables(target.database)).toEqual(await dumpTables(source.database));
  });

  test('previews the additions without a write', async () => {
    const state = await target.previewBackup(await source.createBackup());
    expect(state).toMatchObject({
      preview: {
        createdAtMs: Date.now(),
        addedCounts: { sessions: 2, weightEntries: 1, healthReadings: 1, devices: 1 },
      },
    });
    expect(await listTargetRows()).toEqual([]);
  });

  test('emits one reloaded event', async () => {
    const listener = jest.fn();
    target.sessionChanges.subscribe(listener);
    await restoreSource();
    expect(listener.mock.calls).toEqual([[{ type: 'reloaded' }]]);
  });

  test.each(MIGRATIONS.map((_, index) => index + 1))(
    'restores a backup of version %i',
    async (version) => {
      await target.restoreBackup(await createBackupFromMigrations(MIGRATIONS.slice(0, version)));
      expect((await dumpTables(target.database)).sample).toHaveLength(60);
    },
  );

  test('restores a backup whose schema text has other comments and spacing', async () => {
    const migrations = MIGRATIONS.map((sql) => sql.replace(/--.*/g, '').replace(/\s+/g, ' '));
    const state = await target.restoreBackup(await createBackupFromMigrations(migrations));
    expect(state).toMatchObject({ phase: 'finished' });
  });

  test.each(['ANALYZE', 'CREATE TABLE android_metadata (locale TEXT)'])(
    'restores a backup after a database tool ran "%s"',
    async (sql) => {
      const state = await target.restoreBackup(await createEditedBackup(sql));
      expect(state).toMatchObject({ phase: 'finished' });
    },
  );

  test('returns the database to WAL mode', async () => {
    const directory = createTemporaryDirectory();
    target = await createTransferHarness(directory, { databasePath: path.join(directory, 'db') });
    await restoreSource();
    expect(await target.database.getRows('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  });

  test('queues synced rows for the Health Connect of this phone', async () => {
    await source.database.runScript(
      `UPDATE session SET hc_sync_state = 'synced'; UPDATE weight_entry SET hc_sync_state = 'synced'; UPDATE health_record SET written_version = 1`,
    );
    await restoreSource();
    expect(await dumpTables(target.database)).toMatchObject({
      session: [{ hc_sync_state: 'pending' }, { hc_sync_state: 'pending' }],
      weight_entry: [{ hc_sync_state: 'pending' }],
      health_record: [{ written_version: null }, { written_version: null }],
    });
  });

  test("leaves out the other phone's pending deletes", async () => {
    await source.database.runScript('UPDATE health_record SET is_delete_pending = 1');
    await restoreSource();
    expect((await dumpTables(target.database)).health_record).toEqual([]);
  });
});

describe('conflicts', () => {
  test('keeps each local row that has the same key', async () => {
    await seedDatabase(target.database);
    await target.database.runScript(`
      UPDATE session SET kcal = 1; UPDATE sample SET hr = 99; UPDATE daily_health SET value = 1;
      UPDATE device SET calibration_state = 'revoked'; UPDATE weight_entry SET id = 'other', kg = 80;`);
    const expectedRows = await dumpTables(target.database);
    expect(await restoreSource()).toMatchObject({ phase: 'finished' });
    expect(await dumpTables(target.database)).toEqual(expectedRows);
  });

  test('skips a session that overlaps a local one with another id', async () => {
    await storeSession(
      target.database,
      buildSession({ id: 'local', startedAtMs: RIDE.session.startedAtMs + 10_000 }),
    );
    await restoreSource();
    expect((await dumpTables(target.database)).session).toMatchObject([
      { id: 'local' },
      { id: 'run' },
    ]);
  });

  test('adds a session that overlaps a local one by only a second', async () => {
    await storeSession(
      target.database,
      buildSession({ id: 'local', startedAtMs: RIDE.session.startedAtMs + 299_000 }),
    );
    await restoreSource();
    expect((await dumpTables(target.database)).session).toHaveLength(3);
  });

  test('does not restore the calibration of a device that was forgotten on this phone', async () => {
    await storeSession(target.database, buildSession({ deviceId: 'belt' }));
    await restoreSource();
    expect((await dumpTables(target.database)).device).toEqual([]);
  });

  test.each<[string, Partial<Preferences>, Partial<Preferences>, Partial<Preferences>]>([
    ['restores an unchanged setting', { appearance: 'dark' }, {}, { appearance: 'dark' }],
    ['keeps a setting chosen here', { language: 'de' }, { language: 'es' }, { language: 'es' }],
    ['restores a lower speed limit', { speedLimitKmh: 6 }, {}, { speedLimitKmh: 6 }],
    ['does not raise the speed limit', { speedLimitKmh: 20 }, {}, { speedLimitKmh: 12 }],
  ])('%s', async (_, backupOverrides, localOverrides, expectedPreferences) => {
    await source.updatePreferences(backupOverrides);
    await target.updatePreferences(localOverrides);
    await restoreSource();
    expect(target.preferences.getState()).toMatchObject(expectedPreferences);
  });
});

describe('interruption', () => {
  test('changes no row or setting when a write fails halfway', async () => {
    await source.updatePreferences({ appearance: 'dark' });
    let copyCount = 0;
    target.connection.onStatement = (sql) => {
      if (sql.startsWith('INSERT INTO main.sample') && ++copyCount === 2)
        throw new Error('database or disk is full');
    };
    expect(await restoreSource()).toEqual({ phase: 'failed', failure: { reason: 'storage' } });
    expect([await listTargetRows(), target.getPreferenceOverrides()]).toEqual([[], {}]);
  });

  test('rolls back when the user cancels halfway', async () => {
    target.backupRestorer.store.subscribe((state) => {
      if (state.phase === 'merging' && state.fraction === 0.5)
        void target.backupRestorer.closeRestore();
    });
    expect(await restoreSource()).toEqual({ phase: 'idle' });
    expect(await listTargetRows()).toEqual([]);
  });

  test('succeeds on a retry after a failed commit', async () => {
    target.connection.onStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('disk I/O error');
    };
    await restoreSource();
    target.connection.onStatement = undefined;
    expect(await restoreSource()).toMatchObject({ phase: 'finished' });
  });

  test('deletes the copy after a restore, a rejection and a cancelled preview', async () => {
    await restoreSource();
    await target.previewBackup({ name: 'notes.txt', content: 'text' });
    await target.previewBackup(await source.createBackup());
    await target.backupRestorer.closeRestore();
    expect(target.fileExchange.listCopies()).toEqual([]);
  });
});

describe('validation', () => {
  async function expectRejection(file: SelectedFile, reason: string) {
    expect(await target.restoreBackup(file)).toMatchObject({
      phase: 'failed',
      failure: { reason },
    });
    expect(await listTargetRows()).toEqual([]);
  }

  test.each([
    ['PRAGMA application_id = 1', 'notBackup'],
    [`PRAGMA user_version = ${MIGRATIONS.length + 1}`, 'newerVersion'],
    ['PRAGMA user_version = 1', 'damaged'],
    ['CREATE TRIGGER wipe AFTER UPDATE ON session BEGIN DELETE FROM sample; END', 'damaged'],
    ['DROP TABLE device; CREATE VIEW device AS SELECT 1 AS id', 'damaged'],
    ['CREATE VIEW broken AS SELECT id FROM missing', 'damaged'],
    ['ALTER TABLE session ADD COLUMN extra TEXT', 'damaged'],
    [`UPDATE session SET machine_kind = 'sled'`, 'damaged'],
    [`UPDATE session SET modes_used = '['`, 'damaged'],
    [`UPDATE weight_entry SET local_date = 'yesterday'`, 'damaged'],
    [`UPDATE backup_info SET preferences = '{"speedLimitKmh":99}'`, 'damaged'],
  ])('rejects a backup after "%s" as %s', async (sql, reason) => {
    await expectRejection(await createEditedBackup(sql), reason);
  });

  test.each<[string, string, (bytes: Uint8Array) => Uint8Array]>([
    ['an empty file', 'empty', () => new Uint8Array()],
    ['another file type', 'notBackup', (bytes) => bytes.fill(0x50, 0, 4)],
    ['a truncated file', 'damaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
    [
      'overwritten pages',
      'damaged',
      (bytes) => bytes.fill(0xab, bytes.length / 2, bytes.length / 2 + 8192),
    ],
  ])('rejects %s as %s', async (_, reason, corruptBytes) => {
    const { name, filePath } = await source.createBackup();
    await expectRejection({ name, content: corruptBytes(readFileSync(filePath)) }, reason);
  });

  test('rejects a file over the size limit before reading it', async () => {
    await expectRejection(
      { name: 'backup', content: 'not read', sizeBytes: 4_000_000_001 },
      'tooLarge',
    );
  });
});
