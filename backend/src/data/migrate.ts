import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import type { DatabasePool } from './database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies pending migrations. The advisory lock makes concurrently starting processes take turns. */
export async function migrateDatabase(pool: DatabasePool): Promise<void> {
  const client = await pool.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('shiftlark_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
