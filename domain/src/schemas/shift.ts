import { z } from 'zod';

import { absenceSchema } from './absence';
import {
  dateRangeQuerySchema,
  dateRangeSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';
import { publishResponseSchema } from './publish';

export const SHIFT_STATUSES = ['rostered', 'available', 'requested', 'cancelled'] as const;
export const MAX_SHIFT_LABEL_LENGTH = 200;
export const MAX_SHIFT_NOTES_LENGTH = 2000;
const MAX_ACKNOWLEDGED_CHANGE_COUNT = 2000;

export const shiftDetailsSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  role: z.string(),
  location: z.string(),
  notes: z.string(),
});
export type ShiftDetails = z.infer<typeof shiftDetailsSchema>;

/** A shift as one employee saw it at one time. */
const shiftSnapshotSchema = shiftDetailsSchema.extend({ isCancelled: z.boolean() });
export type ShiftSnapshot = z.infer<typeof shiftSnapshotSchema>;

const shiftChangeSchema = z.object({
  /** Regenerated on each change, so an acknowledgement applies only to the displayed change. */
  id: idSchema,
  /** The values to compare with. Null when the shift was not on the employee's roster. */
  previous: shiftSnapshotSchema.nullable(),
});
export type ShiftChange = z.infer<typeof shiftChangeSchema>;

export const shiftSchema = shiftDetailsSchema.extend({
  id: idSchema,
  businessId: idSchema,
  employeeId: idSchema.nullable(),
  changedAt: instantSchema.nullable(),
  status: z.enum(SHIFT_STATUSES),
  /** An offered shift keeps its `employeeId` and can be requested. See `isShiftOpen`. */
  isOfferedForCover: z.boolean().optional(),
  /**
   * Keeps the shift open until `end`. On a rostered shift it means that the employee is absent. A
   * direct offer sets it on an unfilled one.
   */
  isCoverNeeded: z.boolean().optional(),
  /** The caller's own absence from the shift. */
  absence: absenceSchema.optional(),
  /** Whether a manager has offered this available shift to the caller. */
  hasDirectOffer: z.boolean().optional(),
  /** True when `status` is `cancelled` because the caller's cover offer reassigned the shift. */
  isCovered: z.boolean().optional(),
  unacknowledgedChange: shiftChangeSchema.optional(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftParamsSchema = z.object({ id: idSchema });

export const shiftQuerySchema = dateRangeQuerySchema.safeExtend({
  available: z.stringbool().default(false),
});
export type ShiftQuery = z.infer<typeof shiftQuerySchema>;

export const shiftAcknowledgementSchema = z.object({ changeId: idSchema });

/** `changeIds` are the ids of changes to shifts or to leave blocks. */
export const rosterAcknowledgementSchema = z.object({
  changeIds: z.array(idSchema).max(MAX_ACKNOWLEDGED_CHANGE_COUNT),
});

export function checkEndIsAfterStart(
  { start, end }: Pick<ShiftDetails, 'start' | 'end'>,
  context: z.RefinementCtx,
): void {
  if (end <= start) {
    const message = `end (${end}) must be after start (${start})`;
    context.addIssue({ code: 'custom', path: ['end'], message });
  }
}

export const publishedShiftSchema = z
  .object({
    externalId: externalIdSchema.optional(),
    employeeExternalId: externalIdSchema.nullable(),
    start: instantSchema,
    end: instantSchema,
    role: textSchema.max(MAX_SHIFT_LABEL_LENGTH),
    location: textSchema.max(MAX_SHIFT_LABEL_LENGTH),
    notes: textSchema.max(MAX_SHIFT_NOTES_LENGTH).optional(),
    cancelled: z.boolean().optional(),
  })
  .superRefine(checkEndIsAfterStart)
  .refine(({ externalId, cancelled }) => externalId !== undefined || !cancelled, {
    path: ['externalId'],
    error: 'is required when cancelled is true',
  });
export type PublishedShift = z.infer<typeof publishedShiftSchema>;

export const shiftsPublishSchema = z.object({
  shifts: z.array(publishedShiftSchema).max(MAX_PUBLISH_ROW_COUNT),
  // Strict, because a misspelled `locations` would cancel the shifts of every location.
  replaceRange: dateRangeSchema
    .safeExtend({
      locations: z
        .array(textSchema.max(MAX_SHIFT_LABEL_LENGTH))
        .max(MAX_PUBLISH_ROW_COUNT)
        .optional(),
    })
    .strict()
    .optional(),
});
export type ShiftsPublish = z.infer<typeof shiftsPublishSchema>;

const rosterLocationSchema = z.object({
  location: z.string(),
  shiftCount: z.int(),
  /** Whether its last publish also replaced another of this request's `replaceRange.locations`. */
  wasPublishedTogether: z.boolean(),
});
export type RosterLocation = z.infer<typeof rosterLocationSchema>;

export const shiftsPublishResponseSchema = publishResponseSchema.extend({
  /** In a dry run, every location that has published shifts on the dates of `replaceRange`. */
  storedLocations: z.array(rosterLocationSchema).optional(),
});
export type ShiftsPublishResponse = z.infer<typeof shiftsPublishResponseSchema>;
