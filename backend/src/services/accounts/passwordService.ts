import * as argon2 from '@node-rs/argon2';
import type { PasswordChangeInput, SignInInput, TokenClaims } from '@shiftlark/domain/schemas/auth';
import { eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { credentials } from '../../models/credentials';
import type { EmployeeContext, RequestContext } from '../context';
import { InvalidCredentialsError, InvalidInputError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { type CredentialRow, identifyAccount, verifyWithThrottle } from './credentialVerification';
import { createSession, revokeSessions } from './sessionService';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password);
}

/** Costs one Argon2 run even without a `passwordHash`, so that the duration reveals nothing. */
async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

async function findCredential(
  database: Database,
  employeeId: string,
): Promise<CredentialRow | undefined> {
  const [credential] = await database
    .select()
    .from(credentials)
    .where(eq(credentials.employeeId, employeeId));
  return credential;
}

/**
 * Whether `passwordHash` is still stored after its Argon2 verification. Without this check under the
 * employee's lock, the old password could create a session that a concurrent reset does not revoke.
 */
async function isPasswordCurrent(
  transaction: Database,
  { employeeId, passwordHash }: CredentialRow,
): Promise<boolean> {
  const credential = await findCredential(transaction, employeeId);
  return credential?.passwordHash === passwordHash;
}

export async function signIn(context: RequestContext, input: SignInInput): Promise<TokenClaims> {
  const { business, employee, credential } = await identifyAccount(
    context,
    input,
    ({ passwordHash }) => verifyPassword(passwordHash, input.password),
  );
  return runWithEmployeeLock({ ...context, business }, employee.id, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, credential))) throw new InvalidCredentialsError();
    return createSession(transaction, employee, context.now);
  });
}

function createWrongPasswordError(): InvalidInputError {
  return new InvalidInputError([
    { path: ['currentPassword'], message: 'is not the current password' },
  ]);
}

/** Revokes every session of the caller, and returns the claims of a new one. */
export async function changePassword(
  context: EmployeeContext,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<TokenClaims> {
  const { database, employee, now } = context;

  const verifiedCredential = await verifyWithThrottle(context, employee.id, async () => {
    const credential = await findCredential(database, employee.id);
    const isMatch = await verifyPassword(credential?.passwordHash ?? null, currentPassword);
    return isMatch ? credential : undefined;
  });
  if (!verifiedCredential) throw createWrongPasswordError();

  const passwordHash = await hashPassword(newPassword);
  return runWithEmployeeLock(context, employee.id, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, verifiedCredential)))
      throw createWrongPasswordError();
    await transaction
      .update(credentials)
      .set({ passwordHash })
      .where(eq(credentials.employeeId, employee.id));
    await revokeSessions(transaction, [employee.id]);
    return createSession(transaction, employee, now);
  });
}
