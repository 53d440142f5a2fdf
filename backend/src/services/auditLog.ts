import type { Database } from '../data/database';
import { auditEntries } from '../models/auditEntries';
import type { BusinessContext } from './context';

type AuditEntry = Pick<
  typeof auditEntries.$inferInsert,
  'action' | 'subjectEmployeeId' | 'recordId'
>;

export async function writeAuditEntry(
  transaction: Database,
  context: BusinessContext,
  entry: AuditEntry,
): Promise<void> {
  await transaction.insert(auditEntries).values({
    ...entry,
    businessId: context.business.id,
    actorEmployeeId: context.caller.employeeId,
    createdAt: context.now.toISOString(),
  });
}
