import * as argon2 from '@node-rs/argon2';
import type { PasswordChangeInput, SignInInput, TokenClaims } from '@shiftlark/domain/schemas/auth';
import { eq } from 'drizzle-orm';

import { runInTransaction } from '../../data/database';
import { credentials } from '../../models/credentials';
import type { EmployeeContext, RequestContext } from '../context';
import { InvalidInputError } from '../errors';
import { identifyEmployee } from './accountLookup';
import { verifyWithThrottle } from './credentialThrottle';
import { createSession, revokeSessions } from './sessionService';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password);
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  return passwordHash !== null && argon2.verify(passwordHash, password);
}

export async function signIn(context: RequestContext, input: SignInInput): Promise<TokenClaims> {
  const employee = await identifyEmployee(context, input, (credential) =>
    verifyPassword(credential.passwordHash, input.password),
  );
  return createSession(context.database, employee, context.now);
}

/** Revokes every session of the caller, and returns the claims of a new one. */
export async function changePassword(
  context: EmployeeContext,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<TokenClaims> {
  const { database, employee, now } = context;
  const isOwnCredential = eq(credentials.employeeId, employee.id);

  const verifiedCredential = await verifyWithThrottle(context, employee.id, async () => {
    const [credential] = await database.select().from(credentials).where(isOwnCredential);
    const isMatch = await verifyPassword(credential?.passwordHash ?? null, currentPassword);
    return isMatch ? credential : undefined;
  });
  if (!verifiedCredential) {
    throw new InvalidInputError([
      { path: ['currentPassword'], message: 'is not the current password' },
    ]);
  }

  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(database, async (transaction) => {
    await transaction.update(credentials).set({ passwordHash }).where(isOwnCredential);
    await revokeSessions(transaction, [employee.id]);
    return createSession(transaction, employee, now);
  });
}
