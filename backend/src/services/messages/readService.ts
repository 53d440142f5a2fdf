import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lte, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import { type UnreadMarkRow, unreadMarks } from '../../models/unreadMarks';
import { buildScopeCondition, listManagerIds, type ScopeContext } from '../access/managerScope';
import type { EmployeeContext, RequestContext } from '../context';
import { NotFoundError } from '../errors';
import { runWithEmployeeLock } from '../locks';

/** Bounds the rows that each poll counts for a manager who leaves threads to the other managers. */
const UNREAD_MARK_RETENTION_HOURS = 30 * 24;
const MAX_DELETED_MARK_COUNT = 20_000;

export const nextThreadRevision = sql`${messageThreads.revision} + 1`;

function buildThreadScopeCondition(
  context: ScopeContext,
  { businessId, threadEmployeeId }: typeof messages | typeof unreadMarks,
): SQL | undefined {
  return and(
    // The index of unread messages starts with businessId.
    eq(businessId, context.business.id),
    buildScopeCondition(context, { businessId, employeeId: threadEmployeeId }),
  );
}

/** Matches the messages to the caller's side, as `isIncomingMessage` defines it, that nobody has read. */
function buildUnreadCondition(context: ScopeContext): SQL | undefined {
  const { senderId, threadEmployeeId, readAt } = messages;
  const callerId = sql`${context.caller.employeeId}`;
  return and(
    buildThreadScopeCondition(context, messages),
    isNull(readAt),
    ne(senderId, callerId),
    or(eq(threadEmployeeId, callerId), eq(senderId, threadEmployeeId)),
  );
}

function buildOwnMarkCondition({ caller }: ScopeContext): SQL {
  return eq(unreadMarks.managerId, sql`${caller.employeeId}`);
}

/** Counts the messages that the caller has not read, in one thread or in all of their threads. */
export function selectUnreadCount(
  context: ScopeContext,
  threadEmployeeId?: SQLWrapper,
): SQL<number> {
  const messageCondition = and(
    buildUnreadCondition(context),
    threadEmployeeId && eq(messages.threadEmployeeId, threadEmployeeId),
  );
  const markCondition = and(
    buildOwnMarkCondition(context),
    buildThreadScopeCondition(context, unreadMarks),
    threadEmployeeId && eq(unreadMarks.threadEmployeeId, threadEmployeeId),
  );
  return sql`(select count(*) from ${messages} where ${messageCondition})
    + (select count(*) from ${unreadMarks} where ${markCondition})`.mapWith(Number);
}

/** Selects a message's `readAt`, or null if the caller has an unread mark for the message. */
export function selectReadAt(context: ScopeContext): SQL<string | null> {
  const markCondition = and(
    buildOwnMarkCondition(context),
    eq(unreadMarks.threadEmployeeId, messages.threadEmployeeId),
    eq(unreadMarks.sequenceNumber, messages.sequenceNumber),
  );
  return sql`case when not exists (select from ${unreadMarks} where ${markCondition})
    then ${messages.readAt} end`.mapWith(messages.readAt);
}

async function markUnreadForOtherManagers(
  transaction: Database,
  context: EmployeeContext,
  threadEmployeeId: string,
  readMessages: { sequenceNumber: number }[],
): Promise<void> {
  const { business, employee, now } = context;
  const managerIds = await listManagerIds(transaction, context, threadEmployeeId);
  const rows = without(managerIds, employee.id).flatMap((managerId) =>
    readMessages.map(({ sequenceNumber }): UnreadMarkRow => ({
      managerId,
      businessId: business.id,
      threadEmployeeId,
      sequenceNumber,
      createdAt: now.toISOString(),
    })),
  );
  await transaction.insert(unreadMarks).select(selectJsonRows(unreadMarks, JSON.stringify(rows)));
}

/** Stops at `lastMessageId`, so a message that arrived after the caller's fetch stays unread. */
export async function markMessagesRead(
  context: EmployeeContext,
  lastMessageId: string,
): Promise<void> {
  const [lastMessage] = await context.database
    .select()
    .from(messages)
    .where(and(eq(messages.id, lastMessageId), buildThreadScopeCondition(context, messages)));
  if (!lastMessage) throw new NotFoundError('Message', lastMessageId);
  const { threadEmployeeId, sequenceNumber } = lastMessage;
  const buildRangeCondition = (table: typeof messages | typeof unreadMarks): SQL | undefined =>
    and(eq(table.threadEmployeeId, threadEmployeeId), lte(table.sequenceNumber, sequenceNumber));

  await runWithEmployeeLock(context, threadEmployeeId, async (transaction) => {
    const readMessages = await transaction
      .update(messages)
      .set({ readAt: context.now.toISOString() })
      .where(and(buildRangeCondition(messages), buildUnreadCondition(context)))
      .returning({ sequenceNumber: messages.sequenceNumber });
    const { rowCount: deletedMarkCount } = await transaction
      .delete(unreadMarks)
      .where(and(buildRangeCondition(unreadMarks), buildOwnMarkCondition(context)));
    if (readMessages.length === 0 && deletedMarkCount === 0) return;

    if (threadEmployeeId !== context.employee.id)
      await markUnreadForOtherManagers(transaction, context, threadEmployeeId, readMessages);
    await transaction
      .update(messageThreads)
      .set({ revision: nextThreadRevision })
      .where(eq(messageThreads.employeeId, threadEmployeeId));
  });
}

export async function deleteExpiredUnreadMarks({ database, now }: RequestContext): Promise<void> {
  const { managerId, threadEmployeeId, sequenceNumber, createdAt } = unreadMarks;
  const expiredKeys = database
    .select({ managerId, threadEmployeeId, sequenceNumber })
    .from(unreadMarks)
    .where(lte(createdAt, subHours(now, UNREAD_MARK_RETENTION_HOURS).toISOString()))
    .limit(MAX_DELETED_MARK_COUNT)
    .for('update', { skipLocked: true });
  await database
    .delete(unreadMarks)
    .where(sql`${[managerId, threadEmployeeId, sequenceNumber]} in ${expiredKeys}`);
}
