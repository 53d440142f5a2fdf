import type { SqlConnection, SqlValue } from '@shiftlark/frontend/src/services/Services';
import initSqlJs from 'sql.js';

/** Real SQLite in memory. Like expo-sqlite, it runs each statement asynchronously. */
export async function createFakeSqlConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    execute: async (script) => {
      await Promise.resolve();
      database.run(script);
    },
    query: async <Row>(statement: string, parameters?: SqlValue[]) => {
      await Promise.resolve();
      const preparedStatement = database.prepare(statement, parameters);
      const rows: Row[] = [];
      while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as Row);
      preparedStatement.free();
      return rows;
    },
    insert: async (statement, parameters) => {
      await Promise.resolve();
      database.run(statement, parameters);
      const [result] = database.exec('select last_insert_rowid()');
      return Number(result?.values[0]?.[0]);
    },
  };
}
