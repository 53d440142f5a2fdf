import { z } from 'zod';

import { absenceSchema } from './absence';
import { idSchema } from './common';
import { employeeNameSchema } from './employee';
import { shiftSchema } from './shift';

/** How far back a shift counts towards `hasWorkedRole`. */
export const ROLE_HISTORY_WEEK_COUNT = 12;

const contactSchema = employeeNameSchema.extend({ phone: z.string().nullable() });

/** An absence as the managers of its shift see it. */
export const teamAbsenceSchema = absenceSchema.extend({
  /** `phone` is null for an employee outside the manager's scope. */
  employee: contactSchema,
  shift: shiftSchema,
  /** The employee who has the shift now. Null while it needs cover. */
  coveredBy: employeeNameSchema.nullable(),
});
export type TeamAbsence = z.infer<typeof teamAbsenceSchema>;

/** An employee who is free for the whole of a shift. */
const coverCandidateSchema = contactSchema.extend({
  externalId: z.string(),
  hasWorkedRole: z.boolean(),
  /** Rostered in the business week of the shift, without the shift itself. */
  weekMinutes: z.int(),
  hasPendingRequest: z.boolean(),
  hasPendingLeave: z.boolean(),
  hasDirectOffer: z.boolean(),
  /** False if the employee has never signed in, or has disabled `available_shift` notifications. */
  isNotifiable: z.boolean(),
});
export type CoverCandidate = z.infer<typeof coverCandidateSchema>;

export const shiftCoverSchema = z.object({
  shift: shiftSchema,
  assignee: contactSchema.nullable(),
  /** Oldest first. There are several when an employee who took the shift is absent too. */
  absences: z.array(teamAbsenceSchema),
  /** If false, an assignment or an accepted offer is a pending request for the desktop system. */
  canDecide: z.boolean(),
  /** Most suitable first. Empty unless `isShiftUncovered`. */
  candidates: z.array(coverCandidateSchema),
});
export type ShiftCover = z.infer<typeof shiftCoverSchema>;

export const candidateReferenceSchema = z.object({ employeeId: idSchema });
