import { z } from 'zod';

import { createLimitedTextSchema, idSchema, instantSchema } from './common';
import { MAX_LEAVE_TYPE_LENGTH } from './leaveBlock';
import { newLeaveRequestSchema } from './leaveRequest';

export const ABSENCE_REASONS = ['sick', 'caring', 'other'] as const;
export type AbsenceReason = (typeof ABSENCE_REASONS)[number];

const MAX_NOTE_LENGTH = 500;

/** An employee's notice that they cannot work a shift. Only they and its managers may read it. */
export const absenceSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  employeeId: idSchema,
  reason: z.enum(ABSENCE_REASONS),
  note: z.string(),
  leaveRequestId: idSchema.nullable(),
  createdAt: instantSchema,
  /** If true, `seenByName` is the manager who recorded the absence. */
  isRecordedByManager: z.boolean(),
  /** Null, like `seenByName`, until a manager other than the employee acknowledges the absence. */
  seenAt: instantSchema.nullable(),
  seenByName: z.string().nullable(),
});
export type Absence = z.infer<typeof absenceSchema>;

export const absenceParamsSchema = absenceSchema.pick({ id: true });

/** The fields that the form and the API share. */
const absenceFieldsSchema = z.object({
  reason: z.enum(ABSENCE_REASONS, 'Choose a reason'),
  note: createLimitedTextSchema(MAX_NOTE_LENGTH),
});

/** The client generates `id`, so a retry is idempotent. Only the shift's employee may send `leave`. */
export const newAbsenceSchema = absenceFieldsSchema.extend({
  id: idSchema,
  shiftId: idSchema,
  /** Must be the shift's employee, so that a reassignment cannot make someone else absent. */
  employeeId: idSchema,
  leave: newLeaveRequestSchema.optional(),
});
export type NewAbsence = z.infer<typeof newAbsenceSchema>;

/** `type` is the type of leave, which the form keeps while `isLeaveRequested` is false. */
export const absenceFormSchema = absenceFieldsSchema
  .extend({ isLeaveRequested: z.boolean(), type: z.string().trim() })
  .refine((form) => !form.isLeaveRequested || form.type !== '', {
    path: ['type'],
    error: 'Say which type of leave this is',
  })
  .refine((form) => !form.isLeaveRequested || form.type.length <= MAX_LEAVE_TYPE_LENGTH, {
    path: ['type'],
    error: `Use at most ${MAX_LEAVE_TYPE_LENGTH} characters`,
  });
export type AbsenceForm = z.infer<typeof absenceFormSchema>;
