import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { once } from 'es-toolkit';
import pg from 'pg';

import { CoalescingSocket } from './CoalescingSocket';

const CONNECTION_TIMEOUT_MS = 5000;
// With pg's default of 10, a busy process idles while every connection waits for its commit.
const MAX_CONNECTION_COUNT = 20;
const UNNAMED_STATEMENT = '';
// Named, because pg corks its socket only for prepared statements.
const BEGIN_STATEMENT = { name: 'begin', text: 'begin' };
const COMMIT_STATEMENT = { name: 'commit', text: 'commit' };

/** Runs queries: either the pool, or the one connection of a transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'>;
export type DatabasePool = Database & { $client: pg.Pool };

export function createDatabasePool(connectionString: string): DatabasePool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    // Queries that a transaction starts together share one round trip.
    pipeline: true,
    stream: () => new CoalescingSocket(),
  });
  // A lost connection fails its own query and leaves the pool. Its 'error' event needs a listener
  // only so that it does not end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, { casing: 'snake_case' });
}

function memoizeWeakly<Key extends object, Value>(
  create: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

const getConnection = memoizeWeakly((client: pg.PoolClient) =>
  drizzle(client, { casing: 'snake_case' }),
);

/** Builds a hot-path query once per connection, instead of once per request. */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  return memoizeWeakly(prepare);
}

/** Prepares the first page of a hot-path list as `name`. Later pages are rare, and built per request. */
export function definePagedQuery<Query>(
  name: string,
  buildQuery: (database: Database, cursor?: string) => { prepare: (name: string) => Query },
): (database: Database, cursor?: string) => Query {
  const getFirstPageQuery = definePreparedQuery((database) => buildQuery(database).prepare(name));
  return (database, cursor) =>
    cursor === undefined
      ? getFirstPageQuery(database)
      : buildQuery(database, cursor).prepare(UNNAMED_STATEMENT);
}

/**
 * Commits when `work` resolves and rolls back when it rejects. Unlike Drizzle's transaction object,
 * the one that `work` receives lives as long as its connection, so prepared queries are reused.
 * To save a round trip, `work` may call `commit` as soon as it has started its last query. PostgreSQL
 * rolls back instead if that query fails.
 */
export async function runInTransaction<Result>(
  pool: DatabasePool,
  work: (transaction: Database, commit: () => Promise<unknown>) => Promise<Result>,
): Promise<Result> {
  const client = await pool.$client.connect();
  const commit = once(() => client.query(COMMIT_STATEMENT));
  try {
    // A connection runs its queries in call order, so `work` need not wait for `begin`.
    const [, result] = await Promise.all([
      client.query(BEGIN_STATEMENT),
      work(getConnection(client), commit),
    ]);
    await commit();
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
