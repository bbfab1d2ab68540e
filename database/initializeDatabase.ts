import { Database, type SqlConnection } from './Database';
import { MIGRATIONS } from './migrations';

/** "Stil" in ASCII. It marks a file as a Stillmile database in the SQLite header. */
export const APPLICATION_ID = 0x5374696c;

/** Configures `connection` and applies the missing migrations. It closes it on failure. */
export async function initializeDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = new Database(connection);
  try {
    // synchronous = FULL keeps each committed sample through a power loss too.
    await database.runScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
    );
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}

export async function applyMigrations(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} exceeds supported version ${migrations.length}`);
  }
  if (storedVersion === migrations.length) return;

  await database.runTransaction(async (executor) => {
    for (const sql of migrations.slice(storedVersion)) await executor.runScript(sql);
    await executor.runScript(
      `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length};`,
    );
  });
}
