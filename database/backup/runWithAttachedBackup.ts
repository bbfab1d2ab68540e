import type { Database, SqlExecutor } from '../Database';

/** Runs `task` while the file at `filePath` is attached as the schema `backup`. */
export function runWithAttachedBackup<T>(
  database: Database,
  filePath: string,
  task: (executor: SqlExecutor) => Promise<T>,
): Promise<T> {
  return database.runExclusive(async (executor) => {
    await executor.runStatement('ATTACH DATABASE ? AS backup', [filePath]);
    try {
      return await task(executor);
    } finally {
      await executor.runScript('DETACH DATABASE backup');
    }
  });
}
