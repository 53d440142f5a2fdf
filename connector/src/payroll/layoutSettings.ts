import iconv from 'iconv-lite';
import { z } from 'zod';

import { dateOrderSchema } from '../values/dates';

export const LAYOUT_NAMES = ['myob', 'quickbooks', 'totals', 'times'] as const;
export type LayoutName = (typeof LAYOUT_NAMES)[number];

export function isLayoutName(name: string): name is LayoutName {
  return LAYOUT_NAMES.some((layoutName) => layoutName === name);
}

const layoutNameSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(LAYOUT_NAMES, `must be one of ${LAYOUT_NAMES.join(', ')}`));

const textMapSchema = z
  .record(z.string(), z.string().trim().min(1))
  .transform(
    (pairs) => new Map(Object.entries(pairs).map(([key, text]) => [key.toLowerCase(), text])),
  )
  .prefault({});

/** The `payroll` section of connector.json. The keys of its maps are in lower case. */
export const layoutSettingsSchema = z.strictObject({
  layout: layoutNameSchema.optional(),
  encoding: z
    .string()
    .refine(iconv.encodingExists, 'must be an encoding such as utf-8 or windows-1252')
    .optional(),
  dateOrder: dateOrderSchema.optional(),
  /** The payroll program's job for each location. */
  jobs: textMapSchema,
  /** QuickBooks' name for each employee number, where it is not "First Last". */
  employeeNames: textMapSchema,
  companyName: z.string().trim().min(1).optional(),
  companyCreateTime: z.coerce.string().regex(/^\d+$/, 'must be digits').optional(),
});
export type LayoutSettings = z.output<typeof layoutSettingsSchema>;
