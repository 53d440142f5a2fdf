import type { Database } from '../data/database';
import { auditEntries } from '../models/auditEntries';
import type { BusinessContext, EmployeeContext } from './context';

type AuditEntry = Pick<
  typeof auditEntries.$inferInsert,
  'action' | 'subjectEmployeeId' | 'recordId'
>;

export async function writeAuditEntry(
  transaction: Database,
  context: BusinessContext | EmployeeContext,
  entry: AuditEntry,
): Promise<void> {
  await transaction.insert(auditEntries).values({
    ...entry,
    businessId: context.business.id,
    actorEmployeeId: 'employee' in context ? context.employee.id : null,
    createdAt: context.now.toISOString(),
  });
}
