import { FileRejectedError } from '../../domain/FileRejectedError';
import { preferencesSchema } from '../../domain/preferences';
import { parseJson } from '../../utils/parseJson';
import { Database, type SqlConnection } from '../Database';
import { APPLICATION_ID, applyMigrations } from '../initializeDatabase';
import { MIGRATIONS } from '../migrations';
import { SESSION_RULE, TABLE_RULES } from './tableRules';
import { BACKUP_INFO_TABLE, type BackupInfo } from './writeBackup';

const SQLITE_HEADER = {
  sizeBytes: 100,
  signature: 'SQLite format 3\0',
  userVersionOffset: 60,
  applicationIdOffset: 68,
};
/** SQLite's messages for SQLITE_CORRUPT, SQLITE_NOTADB and an unknown schema format. */
const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format/;

interface BackupSource {
  readHeader(byteCount: number): Promise<Uint8Array>;
  openDatabase(): Promise<SqlConnection>;
}

export interface PreparedBackup extends BackupInfo {
  filePath: string;
}

/**
 * Validates a temporary copy of a backup on a connection of its own, and migrates it to the current
 * schema. Rejects with `FileRejectedError` when the file is at fault.
 */
export async function prepareBackup(
  source: BackupSource,
  openEmptyDatabase: () => Promise<SqlConnection>,
): Promise<PreparedBackup> {
  const version = parseSchemaVersion(await source.readHeader(SQLITE_HEADER.sizeBytes));
  const expectedSchema = await runAndClose(await openEmptyDatabase(), async (database) => {
    await applyMigrations(database, MIGRATIONS.slice(0, version));
    await database.runScript(`CREATE TABLE ${BACKUP_INFO_TABLE}`);
    return describeSchema(database);
  });

  try {
    return await runAndClose(await source.openDatabase(), async (backup) => {
      await validateStructure(backup, expectedSchema);
      await applyMigrations(backup, MIGRATIONS);
      await validateRows(backup);
      return readBackupInfo(backup);
    });
  } catch (error) {
    throw CORRUPTION_PATTERN.test(String(error))
      ? new FileRejectedError('damaged', String(error))
      : error;
  }
}

function parseSchemaVersion(header: Uint8Array): number {
  const { sizeBytes, signature, userVersionOffset, applicationIdOffset } = SQLITE_HEADER;
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const isSqlite =
    header.length === sizeBytes && String.fromCharCode(...header).startsWith(signature);
  if (!isSqlite || view.getUint32(applicationIdOffset) !== APPLICATION_ID) {
    throw new FileRejectedError(
      'notBackup',
      'header lacks the SQLite signature or the application_id',
    );
  }
  const version = view.getUint32(userVersionOffset);
  if (version > MIGRATIONS.length) {
    throw new FileRejectedError(
      'newerVersion',
      `user_version ${version} exceeds ${MIGRATIONS.length}`,
    );
  }
  return version;
}

/** The schema is compared before any table is read, so that a view cannot replace a table. */
async function validateStructure(backup: Database, expectedSchema: string): Promise<void> {
  await backup.runScript(
    'PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON; PRAGMA foreign_keys = ON;',
  );
  if ((await describeSchema(backup)) !== expectedSchema) {
    throw new FileRejectedError('damaged', 'schema differs from that of its user_version');
  }
  const [row] = await backup.getRows<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new FileRejectedError(
      'damaged',
      `integrity_check returned ${String(row?.integrity_check)}`,
    );
  }
}

async function validateRows(backup: Database): Promise<void> {
  for (const { table, validRowCondition } of [SESSION_RULE, ...TABLE_RULES]) {
    if (validRowCondition === undefined) continue;
    const invalidRows = await backup.getRows(
      `SELECT 1 FROM ${table} WHERE (${validRowCondition}) IS NOT TRUE LIMIT 1`,
    );
    if (invalidRows.length > 0)
      throw new FileRejectedError('damaged', `table ${table} has an invalid row`);
  }
}

async function readBackupInfo(backup: Database): Promise<PreparedBackup> {
  const [row] = await backup.getRows<{ created_at_ms: number; preferences: string; file: string }>(
    `SELECT created_at_ms, preferences, file FROM backup_info, pragma_database_list
     WHERE name = 'main' AND datetime(created_at_ms / 1000, 'unixepoch') IS NOT NULL`,
  );
  const preferences = preferencesSchema.partial().safeParse(parseJson(row?.preferences ?? ''));
  if (row === undefined || !preferences.success) {
    throw new FileRejectedError('damaged', 'backup_info has no valid row');
  }
  return {
    filePath: row.file,
    createdAtMs: row.created_at_ms,
    preferenceOverrides: preferences.data,
  };
}

/**
 * Lists each schema object and the columns of each table. It leaves out the SQL text, which depends
 * on comments, spacing and the SQLite version, and the tables that database tools add.
 */
async function describeSchema(database: Database): Promise<string> {
  const rows = await database.getRows(
    `SELECT object.type AS object_type, object.name AS object_name, table_list.strict,
       column_info.name, column_info.type, column_info."notnull", column_info.pk, column_info.hidden
     FROM sqlite_schema AS object
     LEFT JOIN pragma_table_list AS table_list
       ON table_list.name = object.name AND table_list.type = 'table'
     LEFT JOIN pragma_table_xinfo(table_list.name) AS column_info
     WHERE object.name NOT GLOB 'sqlite_stat*' AND object.name <> 'android_metadata'
     ORDER BY object.type, object.name, column_info.cid`,
  );
  return JSON.stringify(rows);
}

function runAndClose<T>(
  connection: SqlConnection,
  task: (database: Database) => Promise<T>,
): Promise<T> {
  const database = new Database(connection);
  return task(database).finally(() => database.closeConnection());
}
