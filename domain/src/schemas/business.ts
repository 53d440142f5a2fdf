import { getCountries } from 'libphonenumber-js/min';
import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './common';

export const MAX_BREAK_MINUTES = 1440;

export const businessCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{6,10}$/, 'A business code is 6 to 10 letters and digits');

const businessSettingsSchema = z.object({
  name: textSchema.min(1).max(200),
  taxNumber: textSchema.max(50).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as AUD'),
  countryCode: z.enum(getCountries(), 'must be an ISO 3166 code, such as AU'),
  weekStartsOn: z.int().min(0).max(6),
  defaultBreakThresholdMinutes: z.int().min(0).max(MAX_BREAK_MINUTES),
});

export const businessUpdateSchema = businessSettingsSchema.partial().strict();
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>;

export const businessSchema = businessSettingsSchema.extend({
  id: idSchema,
  code: z.string(),
  timezone: z.string(),
  connectorLastSeen: instantSchema.nullable(),
});
export type Business = z.infer<typeof businessSchema>;

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const newBusinessSchema = z.object({
  name: businessSettingsSchema.shape.name,
  code: businessCodeSchema,
  timezone: z.string().refine(isTimeZoneName, 'must be an IANA zone, such as Australia/Sydney'),
});
export type NewBusiness = z.infer<typeof newBusinessSchema>;
