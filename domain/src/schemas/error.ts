import { z } from 'zod';

const errorDetailSchema = z.object({
  /** The field's position in the request, such as `['employees', 3, 'phone']`. */
  path: z.array(z.union([z.string(), z.number()])),
  message: z.string(),
  value: z.union([z.string(), z.number(), z.boolean(), z.null()]).optional(),
});
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(errorDetailSchema).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
