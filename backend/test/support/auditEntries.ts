import { and, eq } from 'drizzle-orm';

import { auditEntries } from '../../src/models/auditEntries';

export function listAuditEntries(api, business, action) {
  return api.database
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.businessId, business.id), eq(auditEntries.action, action)));
}
