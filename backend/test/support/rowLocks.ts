import { expect, onTestFinished } from 'vitest';

/** Opens a transaction that holds the row lock of `employee`, as a concurrent request would. */
export async function holdEmployeeLock(api, employee) {
  const client = await api.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query('select from employees where id = $1 for update', [employee.id]);
  return client;
}

export function waitUntilBlockedBy(client) {
  const listBlockedQueries = () =>
    client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  return expect.poll(listBlockedQueries).toMatchObject({ rowCount: 1 });
}
