import { randomBytes, randomUUID } from 'node:crypto';

import type {
  CalendarStatus,
  IssuedSubscription,
} from '@shiftlark/domain/schemas/calendarSubscription';
import { eq } from 'drizzle-orm';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { calendarSubscriptions } from '../../models/calendarSubscriptions';
import { hashSecret } from '../accounts/secrets';
import type { EmployeeContext } from '../context';

const TOKEN_BYTE_COUNT = 24;

export async function getCalendarStatus({
  database,
  employee,
}: EmployeeContext): Promise<CalendarStatus> {
  const [subscription = null] = await database
    .select({ id: calendarSubscriptions.id, createdAt: calendarSubscriptions.createdAt })
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.employeeId, employee.id));
  return { subscription };
}

/** Replaces the caller's subscription, if they have one. */
export async function issueCalendarSubscription({
  database,
  employee,
  now,
}: EmployeeContext): Promise<IssuedSubscription> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const subscription = { id: randomUUID(), createdAt: now.toISOString() };
  const row = { ...subscription, employeeId: employee.id, tokenHash: hashSecret(token) };
  await database
    .insert(calendarSubscriptions)
    .values(row)
    .onConflictDoUpdate({ target: calendarSubscriptions.employeeId, set: row });
  return { ...subscription, token };
}

export async function revokeCalendarSubscriptions(
  database: Database,
  employeeIds: string[],
): Promise<void> {
  await database
    .delete(calendarSubscriptions)
    .where(buildAnyOfCondition(calendarSubscriptions.employeeId, employeeIds));
}
