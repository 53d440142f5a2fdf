import { pick } from 'es-toolkit/object/pick';
import type { CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod';

import { hasPhoneExtension, normalizePhoneNumber } from '../phoneNumber';
import { createLimitedTextSchema, instantSchema } from './common';
import { employeeSchema, MAX_DETAIL_LENGTHS } from './employee';
import { requestDecisionSchema, requestSchema } from './request';

/** The fields that an employee may ask to change. */
const detailFieldsSchema = employeeSchema.pick({
  firstName: true,
  lastName: true,
  phone: true,
  email: true,
  address: true,
  emergencyName: true,
  emergencyPhone: true,
});
export type DetailFields = z.infer<typeof detailFieldsSchema>;
export type DetailFieldName = keyof DetailFields;
export const DETAIL_FIELD_NAMES = detailFieldsSchema.keyof().options;

/** The fields as they were typed. An empty string clears a field. */
export type DetailTexts = Record<DetailFieldName, string>;

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** The rules of the form and the API. Phone numbers are read as in `countryCode`, and become E.164. */
export function createDetailTextsSchema(
  countryCode: CountryCode,
): z.ZodObject<{ [Name in DetailFieldName]: z.ZodType<DetailFields[Name], string> }> {
  const nameSchema = createLimitedTextSchema(MAX_DETAIL_LENGTHS.name);
  const phoneSchema = createLimitedTextSchema(MAX_DETAIL_LENGTHS.phone)
    .refine(
      (text) => text === '' || normalizePhoneNumber(text, countryCode) !== null,
      'Enter a valid phone number. Start an overseas one with +',
    )
    .refine(
      (text) => !hasPhoneExtension(text, countryCode),
      'An extension can’t be saved. Enter a direct number',
    )
    .transform((text) => normalizePhoneNumber(text, countryCode));

  return z.object({
    firstName: nameSchema.min(1, 'Enter your first name'),
    lastName: nameSchema,
    phone: phoneSchema,
    email: createLimitedTextSchema(MAX_DETAIL_LENGTHS.email)
      .refine((text) => text === '' || z.regexes.email.test(text), 'Enter a valid e-mail address')
      .transform(convertEmptyToNull),
    address: createLimitedTextSchema(MAX_DETAIL_LENGTHS.address).transform(convertEmptyToNull),
    emergencyName: createLimitedTextSchema(MAX_DETAIL_LENGTHS.emergencyName).transform(
      convertEmptyToNull,
    ),
    emergencyPhone: phoneSchema,
  });
}

/** The shape only: the values follow `createDetailTextsSchema`, which needs the caller's country. */
export const detailChangeInputSchema = z.object({
  fields: z.partialRecord(z.enum(DETAIL_FIELD_NAMES), z.string().nullable()),
});
export type DetailChangeInput = z.infer<typeof detailChangeInputSchema>;

/** `REQUEST_STATUSES`, with `accepted` for `approved` and `rejected` for `declined`. */
export const DETAIL_CHANGE_STATUSES = ['pending', 'accepted', 'rejected', 'withdrawn'] as const;

export const detailChangeSchema = requestSchema.extend({
  fields: detailFieldsSchema.partial(),
  /** The values that `fields` had when the change was requested. */
  previousFields: detailFieldsSchema.partial(),
  status: z.enum(DETAIL_CHANGE_STATUSES),
  reason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
});
export type DetailChange = z.infer<typeof detailChangeSchema>;

export const detailChangeDecisionSchema = requestDecisionSchema.extend({
  status: z.enum(['accepted', 'rejected']),
});
export type DetailChangeDecision = z.infer<typeof detailChangeDecisionSchema>;

/** Returns the new and old values of the fields that differ, or null when none does. Null equals empty. */
export function findDetailDifference(
  currentFields: DetailFields,
  proposedFields: Partial<DetailFields>,
): Pick<DetailChange, 'fields' | 'previousFields'> | null {
  const changedNames = DETAIL_FIELD_NAMES.filter(
    (name) =>
      proposedFields[name] !== undefined &&
      (proposedFields[name] ?? '') !== (currentFields[name] ?? ''),
  );
  if (changedNames.length === 0) return null;
  return {
    fields: pick(proposedFields, changedNames),
    previousFields: pick(currentFields, changedNames),
  };
}
