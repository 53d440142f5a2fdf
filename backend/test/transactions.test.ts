import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { runInTransaction } from '../src/data/database';
import { employees } from '../src/models/employees';
import { it } from './support/fixtures';

it('rolls back when the query that an early commit follows fails', async ({ api, employee }) => {
  const pendingTransaction = runInTransaction(api.database, async (transaction, commit) => {
    await transaction
      .update(employees)
      .set({ firstName: 'Mia' })
      .where(eq(employees.id, employee.id));
    await Promise.all([transaction.execute(sql`select 1 / 0`).execute(), commit()]);
  });

  await expect(pendingTransaction).rejects.toThrow('select 1 / 0');
  expect(await employee.get('/me')).toMatchObject({ body: { firstName: 'Priya' } });
});
