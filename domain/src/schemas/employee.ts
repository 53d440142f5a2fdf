import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { businessSchema, MAX_BREAK_MINUTES } from './business';
import {
  dateSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';
import { MAX_SHIFT_LABEL_LENGTH } from './shift';

export const EMPLOYEE_ROLES = ['employee', 'manager'] as const;
export type EmployeeRole = (typeof EMPLOYEE_ROLES)[number];

export const employeeSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  externalId: z.string(),
  role: z.enum(EMPLOYEE_ROLES),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  emergencyName: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
  bankLast4: z.string().nullable(),
  defaultBreakMinutes: z.int().nullable(),
  payGroup: z.string().nullish(),
  /** The roster locations at which the employee works. */
  locations: z.array(z.string()).default([]),
  /** Applies only to a manager, for whom an empty list means the whole business. */
  managedLocations: z.array(z.string()).default([]),
  employmentEndDate: dateSchema.nullable(),
  isSuspended: z.boolean().default(false),
  activatedAt: instantSchema.nullable(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const personNameSchema = employeeSchema.pick({ firstName: true, lastName: true });

export const employeeNameSchema = personNameSchema.extend({ id: idSchema });
export type EmployeeName = z.infer<typeof employeeNameSchema>;

/** `employmentEndDate` is the last business date of employment, or null for ongoing employment. */
export function isEmployedOn(employee: Pick<Employee, 'employmentEndDate'>, date: string): boolean {
  return employee.employmentEndDate === null || date <= employee.employmentEndDate;
}

type Access = Pick<Employee, 'role' | 'managedLocations'>;

export function hasSameAccess(left: Access, right: Access): boolean {
  return left.role === right.role && isEqual(left.managedLocations, right.managedLocations);
}

/** The response of `GET /me`. `authSubject` is the `sub` claim of the employee's tokens. */
export const profileSchema = employeeSchema.extend({
  authSubject: z.string(),
  business: businessSchema,
  /** The main language of the business's country, which determines the order of names. */
  language: z.string().optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const MAX_DETAIL_LENGTHS = {
  name: 100,
  email: 254,
  phone: 50,
  address: 300,
  emergencyName: 200,
} as const;

const MAX_LOCATION_COUNT = 200;

const locationListSchema = z
  .array(textSchema.min(1).max(MAX_SHIFT_LABEL_LENGTH))
  .max(MAX_LOCATION_COUNT);

export const publishedEmployeeSchema = z.object({
  externalId: externalIdSchema,
  firstName: textSchema.min(1).max(MAX_DETAIL_LENGTHS.name),
  lastName: textSchema.max(MAX_DETAIL_LENGTHS.name),
  role: z.enum(EMPLOYEE_ROLES).optional(),
  email: textSchema
    // Aborts, because the pattern overflows the stack on megabytes of text.
    .max(MAX_DETAIL_LENGTHS.email, { abort: true })
    .regex(z.regexes.email, 'must be an e-mail address')
    .nullish(),
  phone: textSchema.max(MAX_DETAIL_LENGTHS.phone).nullish(),
  address: textSchema.max(MAX_DETAIL_LENGTHS.address).nullish(),
  emergencyName: textSchema.max(MAX_DETAIL_LENGTHS.emergencyName).nullish(),
  emergencyPhone: textSchema.max(MAX_DETAIL_LENGTHS.phone).nullish(),
  bankLast4: z
    .string()
    .regex(/^\d{4}$/, 'must be 4 digits')
    .nullish(),
  defaultBreakMinutes: z.int().min(0).max(MAX_BREAK_MINUTES).nullish(),
  payGroup: textSchema.min(1).max(100).nullish(),
  locations: locationListSchema.optional(),
  managedLocations: locationListSchema.optional(),
  employmentEndDate: dateSchema.nullish(),
  isSuspended: z.boolean().optional(),
  /** Renumbers the account that has this `externalId`. */
  previousExternalId: externalIdSchema.nullish(),
  /** Required when the account that the row matches seems to be another person's. */
  identity: z.enum(['same_person', 'new_person']).optional(),
});
export type PublishedEmployee = z.infer<typeof publishedEmployeeSchema>;

export const employeesPublishSchema = z.object({
  employees: z.array(publishedEmployeeSchema).max(MAX_PUBLISH_ROW_COUNT),
});
export type EmployeesPublish = z.infer<typeof employeesPublishSchema>;

export const employeeParamsSchema = z.object({ externalId: externalIdSchema });

export const suspensionSchema = z.object({ isSuspended: z.boolean() });
