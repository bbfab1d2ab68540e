import { after } from 'node:test';

import { getTableName } from 'drizzle-orm';

import { createTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/server/databases';
import { openDatabase, type Database } from '../../src/database/openDatabase';
import * as tables from '../../src/database/tables';
import { registerCleanup } from './cleanup';

// The tests of one process run in turn and share this database.
let databaseUrl: Promise<string> | undefined;

after(async () => {
  if (databaseUrl) await dropTemporaryDatabase(await databaseUrl);
});

export function getTestDatabaseUrl() {
  return (databaseUrl ??= createTemporaryDatabase());
}

/** Opens a pool on the test database, which is emptied after the test. */
export async function openTestDatabase() {
  const database = await openDatabase(await getTestDatabaseUrl());
  registerCleanup(async () => {
    for (const table of [tables.accountTable, ...Object.values(tables)]) {
      await database.delete(table);
    }
    await database.$client.end();
  });
  return database;
}

/** Returns the rows of every non-empty table, by table name. */
export async function dumpDatabase(database: Database) {
  const dump: Record<string, Record<string, unknown>[]> = {};
  for (const table of Object.values(tables)) {
    const rows = await database.select().from(table);
    if (rows.length > 0) dump[getTableName(table)] = rows;
  }
  return dump;
}
