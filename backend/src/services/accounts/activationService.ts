import { formatFullName } from '@shiftlark/domain/personName';
import type { ActivationCode, ActivationInput, TokenClaims } from '@shiftlark/domain/schemas/auth';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { credentials } from '../../models/credentials';
import { employees } from '../../models/employees';
import { buildEmployeeCaller } from '../access/caller';
import { findAccessibleEmployee, listManagerIds } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import { revokeCalendarSubscriptions } from '../calendar/subscriptionService';
import type { BusinessContext } from '../context';
import { ConflictError, InvalidCredentialsError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { insertNotifications } from '../notifications/createNotifications';
import type { AttemptContext } from './credentialThrottle';
import {
  type Account,
  findCredential,
  identifyAccount,
  type Secrets,
} from './credentialVerification';
import { savePassword } from './credentialWrites';
import { completeSignIn, hashPassword, isRepeatedRequest } from './passwordService';
import { generateActivationCode, hashActivationCode } from './secrets';
import { createSession, revokeSessions } from './sessionService';

const ACTIVATION_CODE_LIFETIME_HOURS = 7 * 24;

/** Ignores the employee's notification toggles, because the code opens their account. */
async function notifyAccountOwner(
  transaction: Database,
  { now }: BusinessContext,
  employeeId: string,
  issuer: Employee,
): Promise<void> {
  await insertNotifications(transaction, now, [
    {
      employeeId,
      type: 'message',
      refId: issuer.id,
      target: { kind: 'home' },
      title: 'A code can reset your password',
      body: `${formatFullName(issuer)} issued an activation code for you. If you didn’t ask for one, change your password to cancel it.`,
    },
  ]);
}

/**
 * Replaces any earlier code. The current password keeps working until the new code is used. `issuer`
 * is the calling manager, or undefined for the connector.
 */
export async function issueActivationCode(
  context: BusinessContext,
  employeeId: string,
  issuer?: Employee,
): Promise<ActivationCode> {
  const activationCode = generateActivationCode();
  const expiresAt = addHours(context.now, ACTIVATION_CODE_LIFETIME_HOURS).toISOString();
  const codeColumns = {
    activationCodeHash: hashActivationCode(activationCode),
    activationCodeExpiresAt: expiresAt,
    activationCodeIssuerId: issuer?.id ?? null,
  };

  await runWithEmployeeLock(context, employeeId, async (transaction) => {
    const employee = await findAccessibleEmployee(transaction, context, employeeId);
    if (employee?.isSuspended)
      throw new ConflictError('account_suspended', `Employee ${employee.externalId} is suspended`);

    await transaction
      .insert(credentials)
      .values({ ...codeColumns, employeeId })
      .onConflictDoUpdate({ target: credentials.employeeId, set: codeColumns });
    await writeAuditEntry(transaction, context, {
      action: 'activation_code.issued',
      subjectEmployeeId: employeeId,
    });
    if (issuer && employee?.activatedAt)
      await notifyAccountOwner(transaction, context, employeeId, issuer);
  });
  return { activationCode, expiresAt };
}

/** A manager's code is valid only while that manager could issue it again. */
async function isIssuerAuthorized(
  transaction: Database,
  context: AttemptContext,
  { business, employee, credential }: Account,
): Promise<boolean> {
  if (credential.activationCodeIssuerId === null) return true;
  const caller = buildEmployeeCaller(employee, business, context.now);
  const managerIds = await listManagerIds(
    transaction,
    { ...context, business, caller },
    employee.id,
  );
  return managerIds.includes(credential.activationCodeIssuerId);
}

/**
 * Redeems an activation code, for a first password or a reset, and revokes the employee's sessions.
 * A repeated request must have the password that it set, so it is no more than a sign-in.
 */
export async function activateAccount(
  context: AttemptContext,
  { activationCode, password, requestId, ...accountName }: ActivationInput,
): Promise<TokenClaims> {
  const now = context.now.toISOString();
  const codeHash = hashActivationCode(activationCode);
  const hasValidCode = ({ activationCodeHash, activationCodeExpiresAt }: Secrets = {}): boolean =>
    activationCodeHash === codeHash && now < (activationCodeExpiresAt ?? now);

  const account = await identifyAccount(
    context,
    { action: 'activation', accountName },
    (secrets) => hasValidCode(secrets) || isRepeatedRequest(secrets, requestId, password),
  );
  if (!hasValidCode(account.credential)) return completeSignIn(context, account);

  const { business, employee } = account;
  const passwordHash = await hashPassword(password);
  // Every write of a credentials row holds this lock, so only one request can redeem the code.
  return runWithEmployeeLock({ ...context, business }, employee.id, async (transaction) => {
    const isRedeemable =
      hasValidCode(await findCredential(transaction, employee.id)) &&
      (await isIssuerAuthorized(transaction, context, account));
    if (!isRedeemable) throw new InvalidCredentialsError();

    await savePassword(transaction, employee.id, { passwordHash, requestId });
    await transaction
      .update(employees)
      .set({ activatedAt: employee.activatedAt ?? now })
      .where(eq(employees.id, employee.id));
    await revokeSessions(transaction, [employee.id]);
    await revokeCalendarSubscriptions(transaction, [employee.id]);
    return createSession(transaction, employee, context.now);
  });
}
