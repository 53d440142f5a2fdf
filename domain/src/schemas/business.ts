import { getCountries } from 'libphonenumber-js/min';
import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './common';

export const MAX_BREAK_MINUTES = 1440;

export const businessCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{6,10}$/, 'A business code is 6 to 10 letters and digits');

const minutesSchema = z.int().min(0).max(MAX_BREAK_MINUTES);

const businessSettingsSchema = z.object({
  name: textSchema.min(1).max(200),
  taxNumber: textSchema.max(50).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as AUD'),
  countryCode: z.enum(getCountries(), 'must be an ISO 3166 code, such as AU'),
  weekStartsOn: z.int().min(0).max(6),
  defaultBreakThresholdMinutes: minutesSchema,
  maxPaidBreakMinutes: minutesSchema,
  maxMinutesOutsideRoster: minutesSchema,
  maxUnrosteredMinutes: minutesSchema,
  canManagersFillPublishedShifts: z.boolean(),
});

/** The defaults also apply to a stored copy of a business that lacks the setting. */
export const hoursSettingsSchema = z.object({
  defaultBreakThresholdMinutes: minutesSchema.default(0),
  /** The longest clocked break that is paid. With 0, none is. */
  maxPaidBreakMinutes: minutesSchema.default(0),
  /** The most work outside the shifts that a work period overlaps, before it needs review. */
  maxMinutesOutsideRoster: minutesSchema.default(120),
  /** The longest work period that overlaps no shift and needs no review. */
  maxUnrosteredMinutes: minutesSchema.default(600),
});
export type HoursSettings = z.infer<typeof hoursSettingsSchema>;
export const DEFAULT_HOURS_SETTINGS = hoursSettingsSchema.parse({});

export const businessUpdateSchema = businessSettingsSchema.partial().strict();
export type BusinessUpdate = z.infer<typeof businessUpdateSchema>;

export const businessSchema = businessSettingsSchema.extend({
  ...hoursSettingsSchema.shape,
  /** If false, only the desktop system decides the requests for the shifts that it publishes. */
  canManagersFillPublishedShifts: z.boolean().default(true),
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
