import { EMPLOYEE_ROLES, type PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import { NOTIFICATION_TYPES } from '@shiftlark/domain/schemas/notification';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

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
    /** The `externalId` that passed to another person. Non-null until the employee is renumbered. */
    releasedExternalId: text(),
    /**
     * Identifies the employee in the connector's ledger, and never changes. It derives from the first
     * `externalId`, so unlike `id` it is the same when a restored database gets the employee again.
     */
    ledgerKey: text().notNull(),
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
    payGroup: text(),
    locations: text().array().notNull().default([]),
    managedLocations: text().array().notNull().default([]),
    employmentEndDate: date(),
    isSuspended: boolean().notNull().default(false),
    activatedAt: instant(),
    pushToken: text(),
    disabledNotificationTypes: text({ enum: NOTIFICATION_TYPES }).array().notNull(),
    /** The desktop system's last values. A publish applies only the fields that differ from them. */
    lastPublished: jsonb().$type<PublishedEmployee>().notNull(),
  },
  (table) => [
    // The desktop system identifies an employee by externalId alone.
    uniqueIndex('employees_external_id_unique').on(table.businessId, table.externalId),
    uniqueIndex('employees_ledger_key_unique').on(table.businessId, table.ledgerKey),
    index('employees_username_index').on(table.businessId, sql`lower(${table.externalId})`),
    index('employees_released_username_index')
      .on(table.businessId, sql`lower(${table.releasedExternalId})`)
      .where(isNotNull(table.releasedExternalId)),
    index('employees_email_index').on(table.businessId, sql`lower(${table.email})`),
  ],
);

export type EmployeeRow = typeof employees.$inferSelect;

export const NAME_COLUMNS = { firstName: employees.firstName, lastName: employees.lastName };
