import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from '../../../database/Database';
import { listDevices } from '../../../database/deviceRepository';
import { initializeDatabase } from '../../../database/initializeDatabase';
import { listPrograms } from '../../../database/programRepository';
import { listSamples } from '../../../database/sampleRepository';
import { getFinishedSession } from '../../../database/sessionRepository';
import { listWeightEntries } from '../../../database/weightRepository';
import { createTransferHarness } from '../../support/createTransferHarness';
import { openSqliteConnection } from '../../support/openSqliteConnection';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const VERSION_6_SQL = readFileSync(path.join(__dirname, 'formatVersion6.sql'), 'utf8');

const EXPECTED_DATA = {
  session: { machineKind: 'bike', localDate: '2027-03-01', durationS: 3, distanceM: 22.5 },
  samples: [{ distanceM: 7.5, powerW: 150, hr: 140 }, { distanceM: 15 }, { distanceM: 22.5 }],
  devices: [{ name: 'Belt', calibrationState: 'calibrated' }],
  weightEntries: [{ localDate: '2027-03-01', kg: 70 }],
  programs: [{ name: 'Tempo', blocks: [{ segments: [{ powerW: { from: 100, to: 150 } }] }] }],
};

async function readUserData(database: Database) {
  return {
    session: await getFinishedSession(database, 'ride'),
    samples: await listSamples(database, 'ride'),
    devices: await listDevices(database),
    weightEntries: await listWeightEntries(database),
    programs: await listPrograms(database),
  };
}

test('a version 6 database opens with its data', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync(`${VERSION_6_SQL} DROP TABLE backup_info;`);
  expect(await readUserData(await initializeDatabase(connection))).toMatchObject(EXPECTED_DATA);
});

test('a version 6 backup restores with its data', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'backup');
  const connection = openSqliteConnection(filePath);
  await connection.execAsync(VERSION_6_SQL);
  await connection.closeAsync();

  const harness = await createTransferHarness(createTemporaryDirectory());
  await harness.restoreBackup({ name: 'backup', filePath });

  expect(await readUserData(harness.database)).toMatchObject(EXPECTED_DATA);
});
