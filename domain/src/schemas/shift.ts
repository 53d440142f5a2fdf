import { z } from 'zod';

import {
  externalIdSchema,
  idSchema,
  instantSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';

export const SHIFT_STATUSES = ['rostered', 'available', 'requested', 'cancelled'] as const;

export const shiftSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  employeeId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  role: z.string(),
  location: z.string(),
  notes: z.string(),
  changedAt: instantSchema.nullable(),
  status: z.enum(SHIFT_STATUSES),
});
export type Shift = z.infer<typeof shiftSchema>;

export const publishedShiftSchema = z
  .object({
    externalId: externalIdSchema,
    employeeExternalId: externalIdSchema.nullable(),
    start: instantSchema,
    end: instantSchema,
    role: textSchema.max(200),
    location: textSchema.max(200),
    notes: textSchema.max(2000).optional(),
    cancelled: z.boolean().optional(),
  })
  .superRefine(({ start, end }, context) => {
    if (end <= start) {
      const message = `end (${end}) must be after start (${start})`;
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
  });
export type PublishedShift = z.infer<typeof publishedShiftSchema>;

export const shiftsPublishSchema = z.object({
  shifts: z.array(publishedShiftSchema).max(MAX_PUBLISH_ROW_COUNT),
});
export type ShiftsPublish = z.infer<typeof shiftsPublishSchema>;
