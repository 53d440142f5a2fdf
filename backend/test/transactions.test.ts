import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createEmptyDatabase } from '../../dev/harness/postgres';
import { createDatabasePool, runInTransaction } from '../src/data/database';
import { migrateDatabase } from '../src/data/migrate';
import { employees } from '../src/models/employees';
import { it } from './support/fixtures';

describe('runInTransaction', () => {
  it('rolls back when a query fails', async ({ api, employee }) => {
    const pendingTransaction = runInTransaction(api.database, async (transaction) => {
      await transaction
        .update(employees)
        .set({ firstName: 'Mia' })
        .where(eq(employees.id, employee.id));
      await transaction.execute(sql`select 1 / 0`);
    });

    await expect(pendingTransaction).rejects.toThrow('select 1 / 0');
    expect(await employee.get('/me')).toMatchObject({ body: { firstName: 'Priya' } });
  });

  it('does not call work when BEGIN fails', async ({ databaseUrl }) => {
    const database = createDatabasePool(databaseUrl);
    onTestFinished(() => database.$client.end());
    // BEGIN fails on a connection whose transaction is aborted.
    const client = await database.$client.connect();
    await client.query('begin; select 1 / 0').catch(() => client.release());
    const work = vi.fn();

    await expect(runInTransaction(database, work)).rejects.toThrow('transaction is aborted');

    expect(work).not.toHaveBeenCalled();
  });
});

describe('migrateDatabase', () => {
  it('rejects connections that share a server session, as behind a transaction pooler', async () => {
    const emptyDatabase = await createEmptyDatabase();
    onTestFinished(emptyDatabase.drop);
    const url = new URL(emptyDatabase.url);
    url.searchParams.set('options', '-c search_path=public,pg_catalog');
    const database = createDatabasePool(url.href);
    onTestFinished(() => database.$client.end());
    // With this search_path, the function shadows PostgreSQL's, so every connection has one pid.
    await database.execute(sql`create function public.pg_backend_pid() returns integer return 1`);

    await expect(migrateDatabase(database)).rejects.toThrow('a pooler in transaction mode');
  });
});
