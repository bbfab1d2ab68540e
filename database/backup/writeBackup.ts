import type { Preferences } from '../../domain/preferences';
import type { Database } from '../Database';
import { runWithAttachedBackup } from './runWithAttachedBackup';

/** The one table that a backup has beyond the app's. Its columns are the same in every version. */
export const BACKUP_INFO_TABLE =
  'backup_info (created_at_ms INTEGER NOT NULL, preferences TEXT NOT NULL) STRICT';

export interface BackupInfo {
  createdAtMs: number;
  /** The settings that the user changed. The others follow each phone's locale. */
  preferenceOverrides: Partial<Preferences>;
}

/** SQLite copies the pages itself, with `application_id` and `user_version`. */
export async function writeBackup(
  database: Database,
  filePath: string,
  info: BackupInfo,
): Promise<void> {
  // Unlike a plain copy, VACUUM leaves out the content of deleted rows.
  await database.runStatement('VACUUM INTO ?', [filePath]);
  await runWithAttachedBackup(database, filePath, async (executor) => {
    await executor.runScript(`CREATE TABLE backup.${BACKUP_INFO_TABLE}`);
    await executor.runStatement('INSERT INTO backup.backup_info VALUES (?, ?)', [
      info.createdAtMs,
      JSON.stringify(info.preferenceOverrides),
    ]);
  });
}
