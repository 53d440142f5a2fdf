import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createDatabasePool, runInTransaction } from '../src/data/database';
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
