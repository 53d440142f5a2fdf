import { type Database, runInTransaction } from '../../data/database';
import type { BusinessContext } from '../context';
import { lockBusiness } from '../publishing';

/** Runs a business's roster writes one at a time, so the rows that `work` reads stay current. */
export function runInRosterTransaction<Result>(
  { database, business }: BusinessContext,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    await lockBusiness(transaction, business.id);
    return work(transaction);
  });
}
