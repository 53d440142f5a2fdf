import { z } from 'zod';

/** A location that is in the `locations` of at least one current employee. */
export const staffLocationSchema = z.object({ location: z.string(), employeeCount: z.int() });
export type StaffLocation = z.infer<typeof staffLocationSchema>;
