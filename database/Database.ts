import { TaskQueue } from '../utils/TaskQueue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Repository functions take this, so that they run alone or inside a transaction. */
export interface SqlExecutor {
  /** Runs one or more statements without parameters. */
  runScript(sql: string): Promise<void>;
  /** Resolves to the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/**
 * Serialises all access to one connection. On a shared connection an unrelated statement would
 * otherwise join an open transaction, and a second BEGIN would fail.
 */
export class Database implements SqlExecutor {
  private readonly queue = new TaskQueue();
  private readonly executor: SqlExecutor;

  constructor(private readonly connection: SqlConnection) {
    this.executor = {
      runScript: (sql) => connection.execAsync(sql),
      runStatement: async (sql, parameters = []) =>
        (await connection.runAsync(sql, parameters)).changes,
      getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    };
  }

  runScript(sql: string): Promise<void> {
    return this.runExclusive((executor) => executor.runScript(sql));
  }

  runStatement(sql: string, parameters?: SqlValue[]): Promise<number> {
    return this.runExclusive((executor) => executor.runStatement(sql, parameters));
  }

  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.runExclusive((executor) => executor.getRows<Row>(sql, parameters));
  }

  /** `task` must use its `executor`: a call to this `Database` would wait for `task` itself. */
  runExclusive<T>(task: (executor: SqlExecutor) => Promise<T>): Promise<T> {
    return this.queue.runTask(() => task(this.executor));
  }

  /** Like `runExclusive`, and commits all of `task`'s writes or none. */
  runTransaction<T>(task: (executor: SqlExecutor) => Promise<T>): Promise<T> {
    return this.runExclusive((executor) => runInTransaction(executor, task));
  }

  closeConnection(): Promise<void> {
    return this.queue.runTask(() => this.connection.closeAsync());
  }
}

/** For use inside `runExclusive`, when other statements must surround the transaction. */
export async function runInTransaction<T>(
  executor: SqlExecutor,
  task: (executor: SqlExecutor) => Promise<T>,
): Promise<T> {
  await executor.runScript('BEGIN');
  try {
    const result = await task(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then fails.
    await executor.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
