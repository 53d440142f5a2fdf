import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, MAX_PUBLISH_ROW_COUNT } from './common';
import {
  employeeReferenceSchema,
  exportBatchSchema,
  exportConsumerSchema,
  exportedTimesheetSchema,
} from './exportBatch';
import { leaveBlockSchema } from './leaveBlock';

export const batchPreviewSchema = z.object({
  createdAt: instantSchema,
  consumer: exportConsumerSchema.nullable(),
  unacknowledgedBatch: exportBatchSchema
    .pick({ id: true, createdAt: true, payPeriod: true })
    .extend({ hasTimesheets: z.boolean() })
    .nullable(),
  /** Those of `unacknowledgedBatch` if it has any, and otherwise those that a new batch would hold. */
  timesheets: z.array(exportedTimesheetSchema),
  timesheetsHash: z.string(),
  /** Whether `timesheets` reached its size limit. */
  hasMore: z.boolean(),
  /** The exported timesheets of the pay period, and of the employees' weeks in `timesheets`. */
  earlierTimesheets: z.array(exportedTimesheetSchema),
});
export type BatchPreview = z.infer<typeof batchPreviewSchema>;

export const timesheetLookupSchema = z.object({
  ids: z.array(idSchema).max(MAX_PUBLISH_ROW_COUNT),
});
export const exportedTimesheetsSchema = exportBatchSchema.pick({ timesheets: true });

const rosterLeaveBlockSchema = leaveBlockSchema.pick({
  type: true,
  start: true,
  end: true,
  startTime: true,
  endTime: true,
  weekdays: true,
});
export type RosterLeaveBlock = z.infer<typeof rosterLeaveBlockSchema>;

/** What one employee was expected to work in a pay period. */
export const employeeRosterSchema = employeeReferenceSchema.extend({
  payGroup: z.string().nullable(),
  rosteredDays: z.array(z.object({ date: dateSchema, minutes: z.int() })),
  /** Covers the whole of each business week that the pay period overlaps. */
  leaveBlocks: z.array(rosterLeaveBlockSchema),
});
export type EmployeeRoster = z.infer<typeof employeeRosterSchema>;
