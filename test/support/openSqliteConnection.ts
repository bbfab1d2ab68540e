import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../database/Database';

export interface TestConnection extends SqlConnection {
  statementCount: number;
  /** Runs before each statement. Throw from it to inject a failure. */
  onStatement?: (sql: string) => void;
}

/** Opens real SQLite in Node behind the interface of expo-sqlite. */
export function openSqliteConnection(filePath = ':memory:'): TestConnection {
  const sqlite = new BetterSqlite(filePath);
  // expo-sqlite opens with foreign keys off.
  sqlite.pragma('foreign_keys = OFF');

  function runOperation<T>(sql: string, operation: () => T): Promise<T> {
    connection.statementCount += 1;
    try {
      connection.onStatement?.(sql);
      return Promise.resolve(operation());
    } catch (cause) {
      // Jest does not recognise the native module's error class from its second suite on.
      return Promise.reject(new Error(String(cause), { cause }));
    }
  }

  const connection: TestConnection = {
    statementCount: 0,
    execAsync: (sql) => runOperation(sql, () => void sqlite.exec(sql)),
    runAsync: (sql, parameters) => runOperation(sql, () => sqlite.prepare(sql).run(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runOperation(sql, () => sqlite.prepare(sql).all(parameters) as Row[]),
    closeAsync: () => Promise.resolve(void sqlite.close()),
  };
  return connection;
}
