import { z } from 'zod';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, such as postgres://user:password@host:5432/shiftlark')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  JWT_SECRET: z.string('must be set').min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
});
