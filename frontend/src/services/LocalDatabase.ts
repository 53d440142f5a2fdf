import { Mutex } from 'async-mutex';

import { LOCAL_MIGRATIONS } from './localMigrations';
import type { SqlConnection, SqlValue } from './Services';

type Work<Result> = (connection: SqlConnection) => Promise<Result>;

async function wrapInTransaction<Result>(
  connection: SqlConnection,
  work: Work<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await work(connection);
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and a second rollback throws.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('pragma user_version');
  const pendingScripts = LOCAL_MIGRATIONS.slice(row?.user_version);
  if (pendingScripts.length === 0) return;
  for (const script of pendingScripts) await connection.execute(script);
  await connection.execute(`pragma user_version = ${LOCAL_MIGRATIONS.length}`);
}

/**
 * The phone's SQLite database, opened and migrated on first use. A mutex serializes access:
 * a statement on the shared connection would otherwise join another caller's transaction.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | undefined;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Opens ahead of the first use. After a failure, that use tries again and gets the error. */
  openInBackground(): void {
    this.runExclusively(() => Promise.resolve()).catch(() => undefined);
  }

  query<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.runExclusively((connection) => connection.query<Row>(statement, parameters));
  }

  runInTransaction<Result>(work: Work<Result>): Promise<Result> {
    return this.runExclusively((connection) => wrapInTransaction(connection, work));
  }

  private runExclusively<Result>(work: Work<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await this.openMigratedConnection();
      return work(this.connection);
    });
  }

  private async openMigratedConnection(): Promise<SqlConnection> {
    const connection = await this.openConnection();
    await wrapInTransaction(connection, applyMigrations);
    return connection;
  }
}
