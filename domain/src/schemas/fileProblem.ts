import { z } from 'zod';

import { instantSchema, textSchema } from './common';

export const MAX_FILE_PROBLEM_COUNT = 20;

/** A `waiting` file needs a confirmation. A `partial` file is published except for some rows. */
export const FILE_PROBLEM_STATUSES = ['failed', 'waiting', 'partial'] as const;

/** A file on the payroll computer that has not been published in full. */
export const fileProblemSchema = z.object({
  fileName: textSchema.max(255),
  status: z.enum(FILE_PROBLEM_STATUSES),
  /** Shown to managers, so it must not hold the file's values. */
  description: textSchema.max(1000),
  occurredAt: instantSchema,
});
export type FileProblem = z.infer<typeof fileProblemSchema>;

export const fileProblemReportSchema = z.object({
  problems: z.array(fileProblemSchema).max(MAX_FILE_PROBLEM_COUNT),
});
export type FileProblemReport = z.infer<typeof fileProblemReportSchema>;
