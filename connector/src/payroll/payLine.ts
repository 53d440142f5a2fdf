import { employeeReferenceSchema } from '@shiftlark/domain/schemas/exportBatch';
import { z } from 'zod';

/** Minutes or units of one category at one location. One of `minutes` and `units` is always 0. */
export const payAmountSchema = z.object({
  /** Null for minutes that no rule table has categorized. */
  category: z.string().nullable(),
  /** What a layout writes instead of `category`. */
  code: z.string().nullable(),
  location: z.string().nullable(),
  minutes: z.int(),
  units: z.int(),
});
export type PayAmount = z.infer<typeof payAmountSchema>;

/** `date` is the timesheet's, also for minutes after midnight. */
export const payLineSchema = payAmountSchema.extend({
  ...employeeReferenceSchema.shape,
  date: z.string(),
});
export type PayLine = z.infer<typeof payLineSchema>;

/** A line that the payroll officer enters by hand. `reason` is user-facing text. */
export const payAdjustmentSchema = payLineSchema.extend({ reason: z.string() });
export type PayAdjustment = z.infer<typeof payAdjustmentSchema>;

export interface PayRows {
  payLines: PayLine[];
  adjustments: PayAdjustment[];
  /** User-facing errors that block a new batch. Their lines are among `adjustments`. */
  problems: string[];
}

export function getDayKey(day: { employeeExternalId: string; date: string }): string {
  return `${day.date} ${day.employeeExternalId}`;
}

export function buildUncategorizedAmount(minutes: number): PayAmount {
  return { category: null, code: null, location: null, minutes, units: 0 };
}

/** Sums the amounts that share a category, code and location, and omits each sum of 0. */
export function mergeAmounts(amounts: PayAmount[]): PayAmount[] {
  const sumsByKey = new Map<string, PayAmount>();
  for (const { category, code, location, minutes, units } of amounts) {
    const key = JSON.stringify([category, code, location, units === 0]);
    const sum = sumsByKey.get(key) ?? { category, code, location, minutes: 0, units: 0 };
    sum.minutes += minutes;
    sum.units += units;
    sumsByKey.set(key, sum);
  }
  return [...sumsByKey.values()].filter(({ minutes, units }) => minutes !== 0 || units !== 0);
}

export function subtractAmounts(minuends: PayAmount[], subtrahends: PayAmount[]): PayAmount[] {
  return mergeAmounts([
    ...minuends,
    ...subtrahends.map((amount) => ({ ...amount, minutes: -amount.minutes, units: -amount.units })),
  ]);
}

export function sumByCategory(amounts: PayAmount[]): PayAmount[] {
  return mergeAmounts(amounts.map((amount) => ({ ...amount, code: null, location: null })));
}
