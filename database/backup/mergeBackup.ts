import type { RestorePreview } from '../../domain/backup';
import { runInTransaction, type Database, type SqlExecutor } from '../Database';
import { runWithAttachedBackup } from './runWithAttachedBackup';
import {
  buildNewRowQuery,
  SESSION_CHILD_TABLES,
  SESSION_RULE,
  TABLE_RULES,
  type TableRule,
} from './tableRules';

type MergeCounts = Pick<RestorePreview, 'addedCounts' | 'skippedSessionCount'>;

/** Counts what `mergeBackup` would add. `filePath` must have passed `prepareBackup`. */
export function previewMerge(database: Database, filePath: string): Promise<MergeCounts> {
  return runWithAttachedBackup(database, filePath, async (executor) => {
    const addedCounts: MergeCounts['addedCounts'] = {};
    for (const rule of [SESSION_RULE, ...TABLE_RULES]) {
      if (rule.item)
        addedCounts[rule.item] = await countRows(executor, buildNewRowQuery(rule, '1'));
    }
    const sessionCount = await countRows(
      executor,
      `SELECT 1 FROM backup.session WHERE state = 'ended'`,
    );
    return { addedCounts, skippedSessionCount: sessionCount - (addedCounts.sessions ?? 0) };
  });
}

/**
 * Adds the backup's new rows in one transaction. SQLite copies them, so none enters JavaScript.
 * An error thrown by `onProgress` rolls the transaction back.
 */
export function mergeBackup(
  database: Database,
  filePath: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return runWithAttachedBackup(database, filePath, async (executor) => {
    // The write-ahead log would hold a second copy of each added page, and each read would search
    // all of it. A rollback journal holds only the existing pages that change.
    await executor.runScript('PRAGMA main.journal_mode = DELETE');
    try {
      await runInTransaction(executor, async () => {
        for (const rule of TABLE_RULES) {
          const query = buildNewRowQuery(rule, await buildSelectList(executor, rule));
          await executor.runStatement(`INSERT INTO main.${rule.table} ${query}`);
        }
        await copySessions(executor, onProgress);
      });
    } finally {
      // A failure here does not change the outcome, and the next launch sets the mode again.
      await executor.runScript('PRAGMA main.journal_mode = WAL').catch(() => undefined);
    }
  });
}

async function copySessions(
  executor: SqlExecutor,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const selectList = await buildSelectList(executor, SESSION_RULE);
  const sessions = await executor.getRows<{ id: string }>(
    `${buildNewRowQuery(SESSION_RULE, 'id')} ORDER BY id`,
  );
  for (const [index, { id }] of sessions.entries()) {
    await executor.runStatement(
      `INSERT INTO main.session SELECT ${selectList} FROM backup.session WHERE id = ?`,
      [id],
    );
    for (const table of SESSION_CHILD_TABLES) {
      await executor.runStatement(
        `INSERT INTO main.${table} SELECT * FROM backup.${table} WHERE session_id = ?`,
        [id],
      );
    }
    onProgress((index + 1) / sessions.length);
  }
}

async function buildSelectList(
  executor: SqlExecutor,
  { table, replacedColumns }: TableRule,
): Promise<string> {
  const columns = await executor.getRows<{ name: string }>(`PRAGMA main.table_info(${table})`);
  return columns.map(({ name }) => replacedColumns?.[name] ?? name).join(', ');
}

async function countRows(executor: SqlExecutor, query: string): Promise<number> {
  const [row] = await executor.getRows<{ row_count: number }>(
    `SELECT COUNT(*) AS row_count FROM (${query})`,
  );
  return row?.row_count ?? 0;
}
