import type { ExportBatch } from '@shiftlark/domain/schemas/exportBatch';
import { type SQL, sql } from 'drizzle-orm';
import { json, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';

export const exportBatches = pgTable(
  'export_batches',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    createdAt: instant().notNull(),
    acknowledgedAt: instant(),
    /** Cleared on acknowledgement, because it is a second copy of positions and personal details. */
    content: json().$type<ExportBatch>(),
  },
  (table) => [
    // A connector that crashed gets one batch again, so a second unacknowledged one would be lost.
    uniqueIndex('export_batches_unacknowledged_unique')
      .on(table.businessId)
      .where(sql`${table.acknowledgedAt} is null`),
  ],
);

export function buildUnacknowledgedCondition(businessId: string): SQL {
  return sql`${exportBatches.businessId} = ${businessId} and ${exportBatches.acknowledgedAt} is null`;
}
