import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import { inArray, lte } from 'drizzle-orm';

import { businesses } from '../../models/businesses';
import { notifications } from '../../models/notifications';
import { sessions } from '../../models/sessions';
import { shifts } from '../../models/shifts';
import { MAINTENANCE_CALLER } from '../access/caller';
import { endSession, TOKEN_LIFETIME_SECONDS } from '../accounts/sessionService';
import type { RequestContext } from '../context';
import { deleteExpiredUnreadMarks } from '../messages/readService';
import { buildExpiredOfferCondition, expireCoverOffers } from '../roster/coverOfferService';
import { deleteExpiredShiftChanges } from '../roster/shiftChangeRecords';
import {
  buildLateBusinessCondition,
  deleteOldLateShifts,
  notifyLateShifts,
} from '../team/lateNotificationService';

const MAINTENANCE_INTERVAL_MS = 60_000;
const NOTIFICATION_RETENTION_HOURS = 30 * 24;
// These limits keep one run short. Later runs delete the rest of a backlog.
const MAX_DELETED_NOTIFICATION_COUNT = 20_000;
const MAX_DELETED_SESSION_COUNT = 200;

type LogError = (error: Error) => void;

async function expireAllCoverOffers(context: RequestContext, logError: LogError): Promise<void> {
  const { database, now } = context;
  const businessIds = database
    .select({ id: shifts.businessId })
    .from(shifts)
    .where(buildExpiredOfferCondition(now));
  const rows = await database.select().from(businesses).where(inArray(businesses.id, businessIds));
  for (const business of rows)
    await expireCoverOffers({ ...context, business, caller: MAINTENANCE_CALLER }).catch(logError);
}

async function notifyAllLateShifts(context: RequestContext, logError: LogError): Promise<void> {
  const rows = await context.database
    .select()
    .from(businesses)
    .where(buildLateBusinessCondition(context));
  for (const business of rows)
    await notifyLateShifts({ ...context, business, caller: MAINTENANCE_CALLER }).catch(logError);
}

async function deleteOldNotifications({ database, now }: RequestContext): Promise<void> {
  const ids = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(lte(notifications.sentAt, subHours(now, NOTIFICATION_RETENTION_HOURS).toISOString()))
    .orderBy(notifications.sentAt)
    .limit(MAX_DELETED_NOTIFICATION_COUNT)
    .for('update', { skipLocked: true });
  await database.delete(notifications).where(inArray(notifications.id, ids));
}

async function deleteExpiredSessions({ database, now }: RequestContext): Promise<void> {
  const expiredSessions = await database
    .select({ sessionId: sessions.id, employee: { id: sessions.employeeId } })
    .from(sessions)
    .where(lte(sessions.renewedAt, subSeconds(now, TOKEN_LIFETIME_SECONDS).toISOString()))
    .limit(MAX_DELETED_SESSION_COUNT);
  for (const session of expiredSessions) await endSession({ ...session, database });
}

/**
 * Several processes may run this at once, so each step must be idempotent and lock the rows that it
 * changes. A failed step is logged, and the next run retries it.
 */
export async function runMaintenance(context: RequestContext, logError: LogError): Promise<void> {
  await expireAllCoverOffers(context, logError).catch(logError);
  await notifyAllLateShifts(context, logError).catch(logError);
  await deleteOldLateShifts(context).catch(logError);
  await deleteExpiredShiftChanges(context.database, context.now).catch(logError);
  await deleteOldNotifications(context).catch(logError);
  await deleteExpiredUnreadMarks(context).catch(logError);
  await deleteExpiredSessions(context).catch(logError);
}

/** Returns a function that stops the timer and waits for the run in flight. */
export function startMaintenance(
  createContext: () => RequestContext,
  logError: LogError,
): () => Promise<void> {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runMaintenance(createContext(), logError).finally(() => {
      currentRun = undefined;
    });
  }, MAINTENANCE_INTERVAL_MS).unref();
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
