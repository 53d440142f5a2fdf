import { randomUUID } from 'node:crypto';

import type { TokenClaims } from '@shiftlark/domain/schemas/auth';
import { businessSchema } from '@shiftlark/domain/schemas/business';
import { type Employee, employeeSchema } from '@shiftlark/domain/schemas/employee';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq, ne, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { type Database, definePreparedQuery, runInTransaction } from '../../data/database';
import { toJsonObject } from '../../data/jsonSelection';
import { businesses } from '../../models/businesses';
import { employees } from '../../models/employees';
import { sessions } from '../../models/sessions';
import { buildEmployeeCaller } from '../access/caller';
import type { EmployeeContext, RequestContext } from '../context';
import { SuspendedAccountError } from '../errors';

export const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

const selectSession = definePreparedQuery((database) =>
  database
    .select({
      employee: toJsonObject(pick(employees, employeeSchema.keyof().options)),
      business: toJsonObject(pick(businesses, businessSchema.keyof().options)),
    })
    .from(sessions)
    .innerJoin(employees, eq(employees.id, sessions.employeeId))
    .innerJoin(businesses, eq(businesses.id, employees.businessId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session'),
);

export function buildTokenClaims({
  employee,
  sessionId,
  now,
}: Pick<EmployeeContext, 'employee' | 'sessionId' | 'now'>): TokenClaims {
  return {
    sub: employee.id,
    sid: sessionId,
    role: employee.role,
    businessId: employee.businessId,
    iat: getUnixTime(now),
    exp: getUnixTime(now) + TOKEN_LIFETIME_SECONDS,
  };
}

/** `transaction` must hold the employee's lock, so that no session outlives a concurrent suspension. */
export async function createSession(
  transaction: Database,
  employee: Employee,
  now: Date,
): Promise<TokenClaims> {
  const suspendedCondition = and(eq(employees.id, employee.id), employees.isSuspended);
  if ((await transaction.$count(employees, suspendedCondition)) > 0)
    throw new SuspendedAccountError();

  const sessionId = randomUUID();
  const createdAt = now.toISOString();
  await transaction
    .insert(sessions)
    .values({ id: sessionId, employeeId: employee.id, createdAt, renewedAt: createdAt });
  return buildTokenClaims({ employee, sessionId, now });
}

export async function renewSession(
  database: Database,
  context: EmployeeContext,
): Promise<TokenClaims> {
  await database
    .update(sessions)
    .set({ renewedAt: context.now.toISOString() })
    .where(eq(sessions.id, context.sessionId));
  return buildTokenClaims(context);
}

/** Returns the caller's context, or undefined when `claims` have expired or were revoked. */
export async function authenticateEmployee(
  { database, now }: RequestContext,
  claims: TokenClaims,
): Promise<EmployeeContext | undefined> {
  if (claims.exp <= getUnixTime(now)) return undefined;
  const [session] = await selectSession(database).execute({ sessionId: claims.sid });
  if (!session) return undefined;

  const { employee, business } = session;
  const caller = buildEmployeeCaller(employee, business, now);
  return {
    database,
    now,
    business,
    caller,
    employee: { ...employee, role: caller.kind },
    sessionId: claims.sid,
  };
}

export async function endSession({
  database,
  employee,
  sessionId,
}: Pick<EmployeeContext, 'database' | 'sessionId'> & { employee: { id: string } }): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const sessionCondition = eq(sessions.id, sessionId);
    const sessionPushToken = transaction
      .select({ pushToken: sessions.pushToken })
      .from(sessions)
      .where(sessionCondition);
    await transaction
      .update(employees)
      .set({ pushToken: null })
      .where(and(eq(employees.id, employee.id), eq(employees.pushToken, sessionPushToken)));
    await transaction.delete(sessions).where(sessionCondition);
  });
}

export async function revokeSessions(
  transaction: Database,
  employeeIds: string[],
  keptSessionId?: string,
): Promise<void> {
  await transaction
    .update(employees)
    .set({ pushToken: null })
    .where(buildAnyOfCondition(employees.id, employeeIds));
  await transaction
    .delete(sessions)
    .where(
      and(
        buildAnyOfCondition(sessions.employeeId, employeeIds),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
}
