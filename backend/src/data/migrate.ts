import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { DATABASE_TIMEOUTS, type DatabasePool } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

async function getBackendPid(client: pg.PoolClient): Promise<number | undefined> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return rows[0]?.pid;
}

/** Prepared statements, timeouts and the migration lock need one server session per connection. */
async function assertDedicatedSessions(pool: pg.Pool, client: pg.PoolClient): Promise<void> {
  const otherClient = await pool.connect();
  try {
    const pid = await getBackendPid(client);
    if (pid === (await getBackendPid(client)) && pid !== (await getBackendPid(otherClient))) return;
  } finally {
    otherClient.release();
  }
  throw new Error(
    'DATABASE_URL points to a pooler in transaction mode, which is not supported. ' +
      'Connect to PostgreSQL directly, or set the pooler to session mode.',
  );
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase({ $client: { options } }: DatabasePool): Promise<void> {
  // A separate pool, without the timeouts of a request: a migration can rewrite a large table.
  const { connectionString, connectionTimeoutMillis } = options;
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis });
  const client = await pool.connect();
  try {
    await assertDedicatedSessions(pool, client);
    await client.query(
      `set idle_in_transaction_session_timeout = ${DATABASE_TIMEOUTS.idleTransactionMs}`,
    );
    await client.query("select pg_advisory_lock(hashtext('shiftlark_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    client.release();
    // Closing the connection releases the lock.
    await pool.end();
  }
}
