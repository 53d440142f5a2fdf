import Big from 'big.js';
import { z } from 'zod';

import {
  dateSchema,
  decimalSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';

const MAX_LINE_COUNT = 500;

const paySlipLineSchema = z.object({
  category: z
    .enum(['earning', 'tax', 'deduction', 'retirement', 'reimbursement'])
    .default('earning'),
  /** The label of a `retirement` line is the name of the fund. */
  label: textSchema.min(1).max(200),
  units: decimalSchema.nullable().default(null),
  rate: decimalSchema.nullable().default(null),
  /** A positive `tax` or `deduction` amount is withheld; a negative one is refunded. */
  amount: decimalSchema,
  yearToDate: decimalSchema.nullable().default(null),
});
export type PaySlipLine = z.infer<typeof paySlipLineSchema>;

const payTotalsSchema = z.object({
  gross: decimalSchema,
  tax: decimalSchema,
  deductions: decimalSchema,
  net: decimalSchema,
  /** Paid by the employer on top of `gross`. */
  retirement: decimalSchema,
});
export type PayTotals = z.infer<typeof payTotalsSchema>;

const payRunDatesSchema = z.object({
  periodStart: dateSchema,
  periodEnd: dateSchema,
  payDate: dateSchema,
});
export type PayRunDates = z.infer<typeof payRunDatesSchema>;

export const paySlipSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  payRunExternalId: z.string(),
  ...payRunDatesSchema.shape,
  ...payTotalsSchema.shape,
  lines: z.array(paySlipLineSchema),
  /** The published `reimbursement` lines, which are paid on top of `net` and are not in `lines`. */
  reimbursements: z.array(paySlipLineSchema).optional(),
  /** Holds only the totals that the desktop system published. */
  yearToDate: payTotalsSchema.partial(),
  /** The employee's account at the time of payment, or null when that is not known. */
  bankLast4: z.string().nullable(),
  amendedAt: instantSchema.nullable(),
});
export type PaySlip = z.infer<typeof paySlipSchema>;

export const publishedPaySlipSchema = z
  .object({
    employeeExternalId: externalIdSchema,
    ...payTotalsSchema.shape,
    lines: z.array(paySlipLineSchema).max(MAX_LINE_COUNT),
    yearToDate: payTotalsSchema.partial().optional(),
    voided: z.boolean().optional(),
  })
  .superRefine(({ employeeExternalId, gross, tax, deductions, net }, context) => {
    const expectedNet = Big(gross).minus(tax).minus(deductions);
    if (!expectedNet.eq(net)) {
      const formula = `gross (${gross}) - tax (${tax}) - deductions (${deductions})`;
      const message = `net (${net}) of employee ${employeeExternalId} must equal ${formula} = ${expectedNet.toFixed()}`;
      context.addIssue({ code: 'custom', path: ['net'], message });
    }
  });
export type PublishedPaySlip = z.infer<typeof publishedPaySlipSchema>;

export const payRunPublishSchema = payRunDatesSchema
  .extend({ paySlips: z.array(publishedPaySlipSchema).max(MAX_PUBLISH_ROW_COUNT) })
  .superRefine(({ periodStart, periodEnd }, context) => {
    if (periodEnd < periodStart) {
      const message = `periodEnd (${periodEnd}) must not be before periodStart (${periodStart})`;
      context.addIssue({ code: 'custom', path: ['periodEnd'], message });
    }
  });
export type PayRunPublish = z.infer<typeof payRunPublishSchema>;
