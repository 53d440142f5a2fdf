import * as argon2 from '@node-rs/argon2';
import type { PasswordChangeInput, SignInInput, TokenClaims } from '@shiftlark/domain/schemas/auth';

import type { Database } from '../../data/database';
import type { EmployeeContext } from '../context';
import { InvalidCredentialsError, InvalidInputError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { type AttemptContext, verifyWithThrottle } from './credentialThrottle';
import {
  type Account,
  type CredentialRow,
  findCredential,
  identifyAccount,
  type Secrets,
} from './credentialVerification';
import { savePassword } from './credentialWrites';
import { createSession, renewSession, revokeSessions } from './sessionService';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password);
}

/** Costs one Argon2 run even without a `passwordHash`, so that the duration reveals nothing. */
async function verifyPassword({ passwordHash }: Secrets, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Whether the request `requestId` has already set `password`, and only its response was lost. */
export async function isRepeatedRequest(
  secrets: Secrets,
  requestId: string | undefined,
  password: string,
): Promise<boolean> {
  if (requestId === undefined || requestId !== secrets.passwordRequestId) return false;
  return verifyPassword(secrets, password);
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

/** Creates a session for an account whose password has been verified. */
export function completeSignIn(
  context: AttemptContext,
  { business, employee, credential }: Account,
): Promise<TokenClaims> {
  return runWithEmployeeLock({ ...context, business }, employee.id, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, credential))) throw new InvalidCredentialsError();
    return createSession(transaction, employee, context.now);
  });
}

export async function signIn(context: AttemptContext, input: SignInInput): Promise<TokenClaims> {
  const account = await identifyAccount(
    context,
    { action: 'sign_in', accountName: input },
    (secrets) => verifyPassword(secrets, input.password),
  );
  return completeSignIn(context, account);
}

function createWrongPasswordError(): InvalidInputError {
  return new InvalidInputError([
    { path: ['currentPassword'], message: 'is not the current password' },
  ]);
}

/**
 * Revokes the caller's activation code and sessions, and returns the claims of a new token. With a
 * `requestId`, the calling session remains, so that it can repeat the request after a lost response.
 */
export async function changePassword(
  context: EmployeeContext,
  { currentPassword, newPassword, requestId }: PasswordChangeInput,
): Promise<TokenClaims> {
  const { database, employee, sessionId, now } = context;
  const credential = await findCredential(database, employee.id);
  if (!credential) throw createWrongPasswordError();

  const attempt = { action: 'password_change', accountId: employee.id } as const;
  const result = await verifyWithThrottle(context, attempt, async () => {
    if (await isRepeatedRequest(credential, requestId, newPassword)) return 'repeated';
    return (await verifyPassword(credential, currentPassword)) ? 'verified' : undefined;
  });
  if (!result) throw createWrongPasswordError();
  if (result === 'repeated') return renewSession(database, context);

  const passwordHash = await hashPassword(newPassword);
  return runWithEmployeeLock(context, employee.id, async (transaction) => {
    if (!(await isPasswordCurrent(transaction, credential))) throw createWrongPasswordError();
    await savePassword(transaction, employee.id, { passwordHash, requestId });
    await revokeSessions(transaction, [employee.id], requestId && sessionId);
    return requestId
      ? renewSession(transaction, context)
      : createSession(transaction, employee, now);
  });
}
