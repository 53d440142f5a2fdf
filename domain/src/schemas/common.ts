import { z } from 'zod';

import { countDays } from '../businessDate';

export const MAX_DATE_RANGE_DAYS = 400;
export const MAX_PUBLISH_ROW_COUNT = 30_000;

// 1969 allows for a phone whose clock was reset to the epoch in a zone west of UTC.
const MIN_YEAR = 1969;
const MAX_YEAR = 2999;

function createYearCheck(minYear: number, maxYear: number): z.core.$ZodCheck<string> {
  return z.refine<string>(
    (isoText) => {
      const year = Number.parseInt(isoText, 10);
      return minYear <= year && year <= maxYear;
    },
    { error: `year must be ${minYear} to ${maxYear}`, abort: true },
  );
}

/** Lower-cased, because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

/** Normalized to UTC with milliseconds, so that instants compare and sort as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .check(createYearCheck(MIN_YEAR, MAX_YEAR));

/** A year wider than `instantSchema` at each end, so that every instant has a valid business date. */
export const dateSchema = z.iso
  .date({ abort: true })
  .check(createYearCheck(MIN_YEAR - 1, MAX_YEAR + 1));

export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: 'must be a time as HH:mm',
  abort: true,
});

/** Money, hours and rates are strings, because a JSON number is a binary float. */
export const decimalSchema = z.string().regex(/^-?\d{1,15}(\.\d{1,15})?$/, {
  error: 'must be a decimal string, such as "1680.00"',
  abort: true,
});

/** Trimmed text that PostgreSQL can store. Callers add their own length limits. */
export const textSchema = z
  .string()
  .trim()
  .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'must not contain NUL or a lone surrogate');

export function createLimitedTextSchema(maxLength: number): typeof textSchema {
  return textSchema.max(maxLength, `Use at most ${maxLength} characters`);
}

export const externalIdSchema = textSchema.min(1).max(200);

export const pageQuerySchema = z.object({ cursor: z.string().max(2000).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Without `employeeId`, a list holds the caller's own rows. */
export const employeePageQuerySchema = pageQuerySchema.extend({ employeeId: idSchema.optional() });
export type EmployeePageQuery = z.infer<typeof employeePageQuerySchema>;

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .superRefine((range, context) => {
    const dayCount = countDays(range);
    if (dayCount < 1 || dayCount > MAX_DATE_RANGE_DAYS) {
      context.addIssue({
        code: 'custom',
        path: ['to'],
        message: `from (${range.from}) and to (${range.to}) must span 1 to ${MAX_DATE_RANGE_DAYS} days`,
      });
    }
  });

export const dateRangeQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
export type DateRangeQuery = z.infer<typeof dateRangeQuerySchema>;

export const employeeRangeQuerySchema = dateRangeSchema.safeExtend(employeePageQuerySchema.shape);
export type EmployeeRangeQuery = z.infer<typeof employeeRangeQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
