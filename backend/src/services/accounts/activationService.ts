import type { ActivationCode, ActivationInput, TokenClaims } from '@shiftlark/domain/schemas/auth';
import { addHours } from 'date-fns/addHours';
import { and, eq } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { credentials } from '../../models/credentials';
import { employees } from '../../models/employees';
import { writeAuditEntry } from '../auditLog';
import { revokeCalendarSubscription } from '../calendar/subscriptionService';
import type { BusinessContext, RequestContext } from '../context';
import { InvalidCredentialsError, NotFoundError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { identifyAccount } from './credentialVerification';
import { hashPassword } from './passwordService';
import { generateActivationCode, hashActivationCode } from './secrets';
import { createSession, revokeSessions } from './sessionService';

const ACTIVATION_CODE_LIFETIME_HOURS = 7 * 24;

/** Replaces any earlier code. The current password keeps working until the new code is used. */
export async function issueActivationCode(
  context: BusinessContext,
  employeeId: string,
): Promise<ActivationCode> {
  const activationCode = generateActivationCode();
  const expiresAt = addHours(context.now, ACTIVATION_CODE_LIFETIME_HOURS).toISOString();
  const codeColumns = {
    activationCodeHash: hashActivationCode(activationCode),
    activationCodeExpiresAt: expiresAt,
  };

  await runWithEmployeeLock(context, employeeId, async (transaction) => {
    await transaction
      .insert(credentials)
      .values({ ...codeColumns, employeeId })
      .onConflictDoUpdate({ target: credentials.employeeId, set: codeColumns });
    await writeAuditEntry(transaction, context, {
      action: 'activation_code.issued',
      subjectEmployeeId: employeeId,
    });
  });
  return { activationCode, expiresAt };
}

export async function issueActivationCodeByExternalId(
  context: BusinessContext,
  externalId: string,
): Promise<ActivationCode> {
  const [employee] = await context.database
    .select({ id: employees.id })
    .from(employees)
    .where(
      and(eq(employees.businessId, context.business.id), eq(employees.externalId, externalId)),
    );
  if (!employee) throw new NotFoundError('Employee', externalId);
  return issueActivationCode(context, employee.id);
}

export async function revokeActivationCodes(
  transaction: Database,
  employeeIds: string[],
): Promise<void> {
  await transaction
    .update(credentials)
    .set({ activationCodeHash: null, activationCodeExpiresAt: null })
    .where(buildAnyOfCondition(credentials.employeeId, employeeIds));
}

/** Redeems an activation code, for a first password or a reset. Revokes the employee's sessions. */
export async function activateAccount(
  context: RequestContext,
  input: ActivationInput,
): Promise<TokenClaims> {
  const now = context.now.toISOString();
  const codeHash = hashActivationCode(input.activationCode);
  const { business, employee } = await identifyAccount(
    context,
    input,
    ({ activationCodeHash, activationCodeExpiresAt }) =>
      activationCodeHash === codeHash &&
      activationCodeExpiresAt !== null &&
      now < activationCodeExpiresAt,
  );
  const passwordHash = await hashPassword(input.password);

  // A publish also locks the employee before the credentials row, so the two cannot deadlock.
  return runWithEmployeeLock({ ...context, business }, employee.id, async (transaction) => {
    // Matching the hash again lets only one of two concurrent requests redeem the code.
    const { rowCount } = await transaction
      .update(credentials)
      .set({ passwordHash, activationCodeHash: null, activationCodeExpiresAt: null })
      .where(
        and(eq(credentials.employeeId, employee.id), eq(credentials.activationCodeHash, codeHash)),
      );
    if (rowCount === 0) throw new InvalidCredentialsError();

    await transaction
      .update(employees)
      .set({ activatedAt: employee.activatedAt ?? now })
      .where(eq(employees.id, employee.id));
    await revokeSessions(transaction, [employee.id]);
    await revokeCalendarSubscription(transaction, employee.id);
    return createSession(transaction, employee, context.now);
  });
}
