import { EMPLOYEE_ROLES, type PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { NOTIFICATION_TYPES } from '@shiftlark/domain/schemas/notification';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';

export const employees = pgTable(
  'employees',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    externalId: text().notNull(),
    role: text({ enum: EMPLOYEE_ROLES }).notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    email: text(),
    phone: text(),
    address: text(),
    emergencyName: text(),
    emergencyPhone: text(),
    bankLast4: text(),
    defaultBreakMinutes: integer(),
    employmentEndDate: date(),
    activatedAt: instant(),
    pushToken: text(),
    disabledNotificationTypes: text({ enum: NOTIFICATION_TYPES }).array().notNull(),
    /** The desktop system's last values. A publish applies only the fields that differ from them. */
    lastPublished: jsonb().$type<PublishedEmployee>().notNull(),
  },
  (table) => [
    // The desktop system identifies an employee by externalId alone.
    uniqueIndex('employees_external_id_unique').on(table.businessId, table.externalId),
    index('employees_username_index').on(table.businessId, sql`lower(${table.externalId})`),
    index('employees_email_index').on(table.businessId, sql`lower(${table.email})`),
  ],
);

export type EmployeeRow = typeof employees.$inferSelect;
