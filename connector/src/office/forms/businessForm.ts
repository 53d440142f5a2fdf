import { getWeekRange } from '@shiftlark/domain/businessDate';
import {
  businessSchema,
  type BusinessUpdate,
  MAX_BREAK_MINUTES,
} from '@shiftlark/domain/schemas/business';
import { minutesInHour } from 'date-fns/constants';
import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import { listEmployees } from '../../api/employees';
import { updateConfiguration } from '../../configuration';
import { type PaySchedule, payScheduleSchema } from '../../payDay/payPeriod';
import { applyBusinessSettings, getToday, type Session } from '../../session';
import type { FormValues } from '../views/components/fields';

/** Offered at set-up in place of 0, which takes a default break from even the shortest shift. */
const SUGGESTED_BREAK_THRESHOLD_MINUTES = 300;

const { shape } = businessSchema;

/** Applies `rule` with a message in the user's words. */
function withMessage<Value>(rule: z.ZodType<Value>, message: string): z.ZodType<Value> {
  return z
    .unknown()
    .refine((value) => rule.safeParse(value).success, message)
    .pipe(rule);
}

/** Reads a number of `unit`s as minutes. */
function createDurationSchema(
  unit: 'hours' | 'minutes',
  rule: z.ZodType<number>,
): z.ZodType<number> {
  const minutesPerUnit = unit === 'hours' ? minutesInHour : 1;
  const message = `Enter a number of ${unit} from 0 to ${MAX_BREAK_MINUTES / minutesPerUnit}`;
  return z.preprocess(
    (text) => (text ? Math.round(Number(text) * minutesPerUnit) : null),
    withMessage(rule, message),
  );
}

function toHoursText(minutes: number): string {
  return String(round(minutes / minutesInHour, 2));
}

export const setupFormSchema = z.object({
  countryCode: withMessage(shape.countryCode, 'Choose a country'),
  currency: withMessage(shape.currency, 'Choose a currency'),
  frequency: withMessage(payScheduleSchema.shape.frequency, 'Choose how often you pay'),
  startDate: withMessage(payScheduleSchema.shape.startDate, 'Enter the first day of a pay period'),
  defaultBreakThresholdMinutes: createDurationSchema('hours', shape.defaultBreakThresholdMinutes),
  maxPaidBreakMinutes: createDurationSchema('minutes', shape.maxPaidBreakMinutes),
});

export const businessFormSchema = setupFormSchema.extend({
  name: withMessage(shape.name, 'Enter a name of up to 200 characters'),
  taxNumber: withMessage(shape.taxNumber, 'Enter up to 50 characters').transform(
    (text) => text || null,
  ),
  weekStartsOn: z.preprocess(Number, withMessage(shape.weekStartsOn, 'Choose a day')),
  maxMinutesOutsideRoster: createDurationSchema('minutes', shape.maxMinutesOutsideRoster),
  maxUnrosteredMinutes: createDurationSchema('hours', shape.maxUnrosteredMinutes),
  canManagersFillPublishedShifts: z.stringbool('Choose who decides'),
});

export function getBusinessValues(session: Session): FormValues {
  const { business, configuration } = session;
  return {
    name: business.name,
    taxNumber: business.taxNumber ?? '',
    countryCode: business.countryCode,
    currency: business.currency,
    weekStartsOn: String(business.weekStartsOn),
    defaultBreakThresholdMinutes: toHoursText(business.defaultBreakThresholdMinutes),
    maxPaidBreakMinutes: String(business.maxPaidBreakMinutes),
    maxMinutesOutsideRoster: String(business.maxMinutesOutsideRoster),
    maxUnrosteredMinutes: toHoursText(business.maxUnrosteredMinutes),
    canManagersFillPublishedShifts: String(business.canManagersFillPublishedShifts),
    frequency: 'fortnightly',
    startDate: getWeekRange(getToday(session), business.weekStartsOn).from,
    ...configuration.payPeriod,
  };
}

/** A business that already has employees keeps its threshold, because their hours depend on it. */
export async function getSetupValues(session: Session): Promise<FormValues> {
  const values = getBusinessValues(session);
  const hasEmployees = (await listEmployees(session.api)).length > 0;
  if (hasEmployees || session.business.defaultBreakThresholdMinutes > 0) return values;
  return {
    ...values,
    defaultBreakThresholdMinutes: toHoursText(SUGGESTED_BREAK_THRESHOLD_MINUTES),
  };
}

export async function saveBusinessSettings(
  { api, configuration, paths }: Session,
  { frequency, startDate, ...settings }: PaySchedule & BusinessUpdate,
): Promise<void> {
  const business = { ...configuration.business, ...settings };
  await applyBusinessSettings(api, business);
  await updateConfiguration(paths.configurationFile, {
    business,
    payPeriod: { frequency, startDate },
  });
}
