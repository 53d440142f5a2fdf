import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null when the connector acted. */
    actorEmployeeId: uuid().references(() => employees.id),
    subjectEmployeeId: uuid()
      .notNull()
      .references(() => employees.id),
    /** `<record>.<past participle>`, such as `activation_code.issued`. */
    action: text().$type<`${string}.${string}`>().notNull(),
    recordId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId, table.createdAt)],
);
