import { z } from 'zod';

import { businessCodeSchema } from './business';
import { externalIdSchema, idSchema, instantSchema, textSchema } from './common';
import type { EmployeeRole } from './employee';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

/** An idempotency key: a repeat of the request that set the password succeeds, and changes nothing. */
const requestIdSchema = idSchema.optional();

const accountNameSchema = z.object({
  businessCode: businessCodeSchema,
  username: textSchema
    .min(1, 'Enter your e-mail or employee number')
    .max(254, 'That is too long for an e-mail or employee number'),
});
export type AccountName = z.infer<typeof accountNameSchema>;

export const signInSchema = accountNameSchema.extend({ password: currentPasswordSchema });
export type SignInInput = z.infer<typeof signInSchema>;

export const activationSchema = accountNameSchema.extend({
  activationCode: textSchema
    .min(1, 'Enter the code from your employer')
    .max(50, 'That is too long for an activation code'),
  password: newPasswordSchema,
  requestId: requestIdSchema,
});
export type ActivationInput = z.infer<typeof activationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
  requestId: requestIdSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;

export const tokenResponseSchema = z.object({ token: z.string() });
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

/** `sub` is the employee id and `sid` the session id. `iat` and `exp` are Unix seconds. */
export interface TokenClaims {
  sub: string;
  sid: string;
  role: EmployeeRole;
  businessId: string;
  iat: number;
  exp: number;
}

export const activationCodeRequestSchema = z.object({ employeeExternalId: externalIdSchema });

export const activationCodeSchema = z.object({
  activationCode: z.string(),
  expiresAt: instantSchema,
});
export type ActivationCode = z.infer<typeof activationCodeSchema>;
