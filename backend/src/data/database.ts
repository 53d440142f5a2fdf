import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { isDatabaseUnavailable } from './databaseErrors';

// With pg's default of 10, a busy process idles while every connection waits for its commit.
export const MAX_CONNECTION_COUNT = 20;
const UNNAMED_STATEMENT = '';

export const DATABASE_TIMEOUTS = {
  /** To open a connection, or to wait for a free one. */
  connectionMs: 5000,
  lockMs: 10_000,
  /** Releases the locks of a process that is paused or disconnected in a transaction. */
  idleTransactionMs: 15_000,
  statementMs: 20_000,
  /** Enforced by this process, for a database that does not respond at all. */
  responseMs: 21_000,
};

/** Runs queries: either the pool, or the one connection of a transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'>;
export type DatabasePool = Database & { $client: pg.Pool };

export function createDatabasePool(
  connectionString: string,
  timeouts = DATABASE_TIMEOUTS,
): DatabasePool {
  const pool = new pg.Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    keepAlive: true,
    connectionTimeoutMillis: timeouts.connectionMs,
    query_timeout: timeouts.responseMs,
    // pg's options of the same names are startup parameters, which PgBouncer rejects.
    // JIT compilation takes several times as long as the largest queries here take to run.
    // The default random_page_cost, 4, is for spinning disks: it picks bitmap scans to read a few rows.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits onConnect
    onConnect: (client) =>
      client.query(`
        set lock_timeout = ${timeouts.lockMs};
        set idle_in_transaction_session_timeout = ${timeouts.idleTransactionMs};
        set statement_timeout = ${timeouts.statementMs};
        set jit = off;
        set random_page_cost = 1.1`),
  });
  // A lost connection fails its own query and leaves the pool. An 'error' event without a listener
  // would also end the process.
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
 * `transaction` lives as long as its connection, so prepared queries are reused.
 */
export async function runInTransaction<Result>(
  pool: DatabasePool,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.$client.connect();
  let isTransactionOpen = true;
  try {
    await client.query('begin');
    const result = await work(getConnection(client));
    await client.query('commit');
    isTransactionOpen = false;
    return result;
  } catch (error) {
    // A rollback on an unresponsive connection would wait for a second timeout.
    if (isDatabaseUnavailable(error)) throw error;
    await client.query('rollback');
    isTransactionOpen = false;
    throw error;
  } finally {
    // `release(true)` closes the connection, which rolls its transaction back.
    client.release(isTransactionOpen);
  }
}
