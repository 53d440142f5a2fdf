import { z } from 'zod';

export const publishQuerySchema = z.object({ dryRun: z.stringbool().default(false) });
export type PublishQuery = z.infer<typeof publishQuerySchema>;

export const publishCountsSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  cancelledCount: z.int(),
});
export type PublishCounts = z.infer<typeof publishCountsSchema>;
