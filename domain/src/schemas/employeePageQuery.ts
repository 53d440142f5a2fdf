import type { z } from 'zod';

import { idSchema, pageQuerySchema } from './common';

/** Without `employeeId`, a list holds the caller's own rows. */
export const employeePageQuerySchema = pageQuerySchema.extend({ employeeId: idSchema.optional() });
export type EmployeePageQuery = z.infer<typeof employeePageQuerySchema>;
