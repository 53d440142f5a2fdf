import { z } from 'zod';

import { idSchema, pageQuerySchema, textSchema } from './common';
import { employeeSchema } from './employee';

export const MAX_SEARCH_LENGTH = 100;

/** What a manager's lists show of an employee. */
export const staffMemberSchema = employeeSchema.pick({
  id: true,
  externalId: true,
  role: true,
  locations: true,
  managedLocations: true,
  firstName: true,
  lastName: true,
  defaultBreakMinutes: true,
  employmentEndDate: true,
  isSuspended: true,
  activatedAt: true,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** All that a manager sees of an employee: no address, e-mail address or bank details. */
export const staffDetailsSchema = staffMemberSchema.extend(
  employeeSchema.pick({ phone: true, emergencyName: true, emergencyPhone: true }).shape,
);
export type StaffDetails = z.infer<typeof staffDetailsSchema>;

export const staffQuerySchema = pageQuerySchema.extend({
  search: textSchema.max(MAX_SEARCH_LENGTH).optional(),
});
export type StaffQuery = z.infer<typeof staffQuerySchema>;

export const staffMemberParamsSchema = z.object({ id: idSchema });
