import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../Services';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('shiftlark.db');
  // With synchronous = full, a committed press survives a power loss.
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full;');

  // Reusing a statement saves two native calls per query. The app has a fixed set of SQL texts.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runQuery<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    const result = await statement.executeAsync<Row>(parameters);
    return result.getAllAsync();
  }

  return { execute: (script) => database.execAsync(script), query: runQuery };
}
