import type { FileProblem } from '@shiftlark/domain/schemas/fileProblem';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';

export const fileProblemReports = pgTable(
  'file_problem_reports',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    sourceId: text().notNull(),
    problems: jsonb().$type<FileProblem[]>().notNull(),
    reportedAt: instant().notNull(),
  },
  // Several connector directories can publish, and each replaces only its own report.
  (table) => [primaryKey({ columns: [table.businessId, table.sourceId] })],
);
