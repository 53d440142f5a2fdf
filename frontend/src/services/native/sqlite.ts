import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../Services';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('shiftlark.db');
  // With synchronous = full, a committed press survives a power loss.
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full;');
  return {
    execute: (script) => database.execAsync(script),
    query: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}
