import { expect, onTestFinished } from 'vitest';

/** Opens a transaction that holds the locks of `query`, as a concurrent request would. */
export async function holdLocks(api, query, values) {
  const client = await api.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(query, values);
  return client;
}

export function holdEmployeeLock(api, employee) {
  return holdLocks(api, 'select from employees where id = $1 for update', [employee.id]);
}

export function holdBusinessLock(api, business) {
  return holdLocks(api, 'select pg_advisory_xact_lock(hashtextextended($1, 0))', [business.id]);
}

export function waitUntilBlockedBy(client, blockedCount = 1) {
  const listBlockedQueries = () =>
    client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  return expect.poll(listBlockedQueries).toMatchObject({ rowCount: blockedCount });
}
