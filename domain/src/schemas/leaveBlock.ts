import { z } from 'zod';

import { normalizeWeekdays, WEEKDAYS } from '../weekdays';
import {
  dateRangeQuerySchema,
  dateRangeSchema,
  dateSchema,
  externalIdSchema,
  idSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
  timeOfDaySchema,
} from './common';

export const LEAVE_BLOCK_KINDS = ['leave', 'unavailable'] as const;
export const MAX_LEAVE_TYPE_LENGTH = 200;

export const weekdaysSchema = z
  .array(z.enum(WEEKDAYS))
  .min(1, 'Choose at least one day of the week')
  .max(WEEKDAYS.length)
  .overwrite(normalizeWeekdays);

export const leaveDetailsSchema = z.object({
  kind: z.enum(LEAVE_BLOCK_KINDS),
  type: z.string(),
  /** `start` and `end` are inclusive calendar dates, which belong to no time zone. */
  start: dateSchema,
  end: dateSchema,
  /** Both null for whole days. Otherwise the times apply to each date. */
  startTime: timeOfDaySchema.nullable(),
  endTime: timeOfDaySchema.nullable(),
  /** The days on which a repeating block applies. Null for every date from `start` to `end`. */
  weekdays: weekdaysSchema.nullable().default(null),
});
export type LeaveDetails = z.infer<typeof leaveDetailsSchema>;
export type LeavePeriod = Omit<LeaveDetails, 'kind' | 'type'>;
export const LEAVE_DETAIL_NAMES = leaveDetailsSchema.keyof().options;

export const leaveBlockSchema = leaveDetailsSchema.extend({ id: idSchema, employeeId: idSchema });
export type LeaveBlock = z.infer<typeof leaveBlockSchema>;

export const leaveBlockQuerySchema = dateRangeQuerySchema.safeExtend({
  /** Lists a repeating block once for each of its dates, so a client need not read `weekdays`. */
  expand: z.stringbool().default(true),
});
export type LeaveBlockQuery = z.infer<typeof leaveBlockQuerySchema>;

const leaveChangeSchema = z.object({
  /** Regenerated on each change, so an acknowledgement applies only to the displayed change. */
  id: idSchema,
  /** The values to compare with. Null when the block was not on the employee's roster. */
  previous: leaveDetailsSchema.nullable(),
});
export type LeaveChange = z.infer<typeof leaveChangeSchema>;

export const changedLeaveBlockSchema = leaveBlockSchema.extend({
  isCancelled: z.boolean(),
  unacknowledgedChange: leaveChangeSchema,
});
export type ChangedLeaveBlock = z.infer<typeof changedLeaveBlockSchema>;

export const publishedLeaveBlockSchema = z
  .object({
    externalId: externalIdSchema.optional(),
    employeeExternalId: externalIdSchema,
    kind: z.enum(LEAVE_BLOCK_KINDS),
    type: textSchema.max(MAX_LEAVE_TYPE_LENGTH),
    start: dateSchema,
    end: dateSchema,
    startTime: timeOfDaySchema.nullish(),
    endTime: timeOfDaySchema.nullish(),
    weekdays: weekdaysSchema.nullish(),
    cancelled: z.boolean().optional(),
  })
  .superRefine(({ start, end }, context) => {
    if (end < start) {
      const message = `end (${end}) must not be before start (${start})`;
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
  });
export type PublishedLeaveBlock = z.infer<typeof publishedLeaveBlockSchema>;

export const leaveBlocksPublishSchema = z.object({
  leaveBlocks: z.array(publishedLeaveBlockSchema).max(MAX_PUBLISH_ROW_COUNT),
  // Strict, because leave has no location: ignoring `locations` would cancel unintended blocks.
  replaceRange: dateRangeSchema.strict().optional(),
});
export type LeaveBlocksPublish = z.infer<typeof leaveBlocksPublishSchema>;
