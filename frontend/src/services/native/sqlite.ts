import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../Services';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('shiftlark.db');
  // A committed clock event must survive a power loss. Only fullfsync flushes an iPhone's disk cache.
  await database.execAsync(
    'pragma journal_mode = wal; pragma synchronous = full; pragma fullfsync = on;',
  );

  // Reusing a statement saves two native calls per query. The app has a fixed set of SQL texts.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runStatement<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    return statement.executeAsync<Row>(parameters);
  }

  return {
    execute: (script) => database.execAsync(script),
    query: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await runStatement<Row>(sql, parameters)).getAllAsync(),
    insert: async (sql, parameters) => (await runStatement(sql, parameters)).lastInsertRowId,
  };
}
