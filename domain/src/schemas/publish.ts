import { z } from 'zod';

const outcomeSchema = z.enum(['added', 'changed', 'cancelled']);

export const publishQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Limits a dry run's `changes` to one outcome. */
  outcome: outcomeSchema.optional(),
});
export type PublishQuery = z.infer<typeof publishQuerySchema>;

export const publishCountsSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  cancelledCount: z.int(),
});
export type PublishCounts = z.infer<typeof publishCountsSchema>;

/** A record's values, under the field names of its published row. */
const recordValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]),
);
export type RecordValues = z.infer<typeof recordValuesSchema>;

const recordChangeSchema = z.object({
  outcome: outcomeSchema,
  /** The index in the request's list. Null for a record that no row lists. */
  rowIndex: z.int().nullable(),
  employeeExternalId: z.string().nullable(),
  /** Null when `outcome` is `added`. */
  before: recordValuesSchema.nullable(),
  /** Null when `outcome` is `cancelled`. */
  after: recordValuesSchema.nullable(),
  notifiedEmployeeExternalIds: z.array(z.string()),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const MAX_WARNING_COUNT = 200;

/** A row that is valid but probably a mistake. `message` is user-facing, with no final full stop. */
const publishWarningSchema = z.object({ rowIndex: z.int(), code: z.string(), message: z.string() });
export type PublishWarning = z.infer<typeof publishWarningSchema>;

export const publishResponseSchema = publishCountsSchema.extend({
  /** Present in a dry run. */
  changes: z.array(recordChangeSchema).optional(),
  /** Omitted when there are none. */
  warnings: z.array(publishWarningSchema).optional(),
});
export type PublishResponse = z.infer<typeof publishResponseSchema>;
