import type { PaySlipLine, PayTotals } from '@shiftlark/domain/schemas/paySlip';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';

export const paySlips = pgTable(
  'pay_slips',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    /** The employee's number when the slip was first published. Another person may hold it since. */
    employeeExternalId: text().notNull(),
    payRunExternalId: text().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    payDate: date().notNull(),
    // Without a scale, numeric keeps the published digits and rounds none.
    gross: numeric().notNull(),
    tax: numeric().notNull(),
    deductions: numeric().notNull(),
    net: numeric().notNull(),
    retirement: numeric().notNull(),
    lines: jsonb().$type<PaySlipLine[]>().notNull(),
    yearToDate: jsonb().$type<Partial<PayTotals>>().notNull(),
    bankLast4: text(),
    amendedAt: instant(),
    isVoided: boolean().notNull(),
  },
  (table) => [
    // A pay run has one slip per employee, which a republish replaces.
    uniqueIndex('pay_slips_pay_run_employee_unique').on(
      table.businessId,
      table.payRunExternalId,
      table.employeeId,
    ),
    index().on(table.employeeId, table.payDate, table.periodEnd, table.id),
    check(
      'pay_slips_net_check',
      sql`${table.net} = ${table.gross} - ${table.tax} - ${table.deductions}`,
    ),
  ],
);

export type PaySlipRow = typeof paySlips.$inferSelect;
