import { eq } from 'drizzle-orm';

import { type Database, type DatabasePool, runInTransaction } from '../../data/database';
import { businesses } from '../../models/businesses';
import { employees } from '../../models/employees';
import { writeAuditEntry } from '../auditLog';
import { revokeCalendarSubscriptions } from '../calendar/subscriptionService';
import type { BusinessContext } from '../context';
import { runWithBusinessLock, runWithEmployeeLock } from '../locks';
import { type ConnectorCredentials, rotateConnectorKey } from './businessService';
import { revokeActivationCodes } from './credentialWrites';
import { revokeSessions } from './sessionService';

/** Revokes the sessions, activation codes and calendar links of `employeeIds`. Passwords remain. */
export async function revokeAccess(transaction: Database, employeeIds: string[]): Promise<void> {
  await revokeSessions(transaction, employeeIds);
  await revokeActivationCodes(transaction, employeeIds);
  await revokeCalendarSubscriptions(transaction, employeeIds);
}

/** Revokes what a lost phone holds. An activation code remains, for the phone that replaces it. */
export function signOutEverywhere(context: BusinessContext, employeeId: string): Promise<void> {
  return runWithEmployeeLock(context, employeeId, async (transaction) => {
    await revokeSessions(transaction, [employeeId]);
    await revokeCalendarSubscriptions(transaction, [employeeId]);
    await writeAuditEntry(transaction, context, {
      action: 'session.revoked',
      subjectEmployeeId: employeeId,
    });
  });
}

/** Takes the business's lock, because a publish writes back the `isSuspended` that it has read. */
export function setSuspension(
  context: BusinessContext,
  employeeId: string,
  isSuspended: boolean,
): Promise<void> {
  return runWithBusinessLock(context, async (transaction) => {
    await transaction.update(employees).set({ isSuspended }).where(eq(employees.id, employeeId));
    if (isSuspended) await revokeAccess(transaction, [employeeId]);
    await writeAuditEntry(transaction, context, {
      action: isSuspended ? 'suspension.started' : 'suspension.ended',
      subjectEmployeeId: employeeId,
    });
  });
}

/** For a restored database, which holds secrets that were revoked after its backup. Returns new keys. */
export function revokeAllAccess(database: DatabasePool): Promise<ConnectorCredentials[]> {
  return runInTransaction(database, async (transaction) => {
    const employeeRows = await transaction.select({ id: employees.id }).from(employees);
    await revokeAccess(
      transaction,
      employeeRows.map((row) => row.id),
    );

    const newCredentials: ConnectorCredentials[] = [];
    for (const { code } of await transaction.select().from(businesses).orderBy(businesses.code))
      newCredentials.push(await rotateConnectorKey(transaction, code));
    return newCredentials;
  });
}
