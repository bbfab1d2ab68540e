import path from 'node:path';

import { initializeDatabase } from '../../../database/initializeDatabase';
import { openSqliteConnection } from '../../support/openSqliteConnection';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

const CREATE_TABLE_SQL = 'CREATE TABLE item (value INTEGER)';

async function createDatabaseFile() {
  const filePath = path.join(createTemporaryDirectory(), 'test.db');
  const database = await initializeDatabase(openSqliteConnection(filePath), [CREATE_TABLE_SQL]);
  await database.runStatement('INSERT INTO item VALUES (1)');
  await database.closeConnection();
  return filePath;
}

test('a rollback does not include a statement issued during the transaction', async () => {
  const database = await initializeDatabase(openSqliteConnection(), [CREATE_TABLE_SQL]);
  await Promise.allSettled([
    database.runTransaction(async (executor) => {
      await executor.runStatement('INSERT INTO item VALUES (1)');
      throw new Error('injected failure');
    }),
    database.runStatement('INSERT INTO item VALUES (2)'),
  ]);
  expect(await database.getRows('SELECT value FROM item')).toEqual([{ value: 2 }]);
});

test('applies only the migrations after the stored user_version', async () => {
  const connection = openSqliteConnection(await createDatabaseFile());
  const database = await initializeDatabase(connection, [
    CREATE_TABLE_SQL,
    'UPDATE item SET value = 5',
  ]);
  expect(await database.getRows('SELECT value FROM item')).toEqual([{ value: 5 }]);
});

test('a failed migration leaves the file unchanged', async () => {
  const filePath = await createDatabaseFile();
  const migrations = [CREATE_TABLE_SQL, 'DELETE FROM item', 'INVALID'];
  await expect(initializeDatabase(openSqliteConnection(filePath), migrations)).rejects.toThrow();
  const database = await initializeDatabase(openSqliteConnection(filePath), [CREATE_TABLE_SQL]);
  expect(await database.getRows('SELECT value FROM item')).toEqual([{ value: 1 }]);
});
