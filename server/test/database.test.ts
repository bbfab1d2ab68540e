import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTemporaryDatabase, dropTemporaryDatabase } from '../../dev/server/databases';
import { DAY_MS, MINUTE_MS } from '../../utils/durations';
import { deleteExpiredRows } from '../src/database/deleteExpiredRows';
import { openDatabase } from '../src/database/openDatabase';
import { registerCleanup } from './support/cleanup';
import { postMessage } from './support/coachRequests';
import { createSignedInServer, createTestServer } from './support/createTestServer';
import { START_TIME_MS } from './support/fixtures';
import { assertError } from './support/responses';
import { dumpDatabase } from './support/testDatabase';

test('applies each migration once when four instances start together', async () => {
  const databaseUrl = await createTemporaryDatabase();
  registerCleanup(() => dropTemporaryDatabase(databaseUrl));

  const databases = await Promise.all(Array.from({ length: 4 }, () => openDatabase(databaseUrl)));
  for (const database of databases) registerCleanup(() => database.$client.end());

  const { rows } = await databases[0]!.$client.query(
    'SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash',
  );
  assert.deepEqual(rows, [{ count: 1 }]);
});

test('GET /health turns from 200 to 503 when the database is lost', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = await openDatabase(databaseUrl);
  registerCleanup(() => database.$client.end());
  const server = await createTestServer({ database });
  const healthyResponse = await server.send('GET /health');

  await dropTemporaryDatabase(databaseUrl);

  assert.equal(healthyResponse.statusCode, 200);
  assertError(await server.send('GET /health'), 503, 'internalError');
});

async function fillExpiringTables() {
  const { server, user } = await createSignedInServer();
  await postMessage(user);
  await server.requestCode();
  await server.send('POST /auth/nonces');
  return server.database;
}

test('deleteExpiredRows deletes expired credentials and counters', async () => {
  const database = await fillExpiringTables();
  await deleteExpiredRows(database, START_TIME_MS + 90 * DAY_MS);
  assert.deepEqual(Object.keys(await dumpDatabase(database)).sort(), ['account', 'coach_exchange']);
});

test('deleteExpiredRows keeps unexpired rows', async () => {
  const database = await fillExpiringTables();
  const expectedDump = await dumpDatabase(database);
  await deleteExpiredRows(database, START_TIME_MS + 9 * MINUTE_MS);
  assert.deepEqual(await dumpDatabase(database), expectedDump);
});
