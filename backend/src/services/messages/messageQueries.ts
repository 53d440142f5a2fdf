import { and, eq, getTableColumns, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import { buildScopeCondition, type ScopeContext } from '../access/managerScope';

export const senders = alias(employees, 'senders');
export const senderColumns = { firstName: senders.firstName, lastName: senders.lastName };
/** Selects a Message. The query must join `senders`. */
export const messageColumns = { ...getTableColumns(messages), sender: senderColumns };

export const nextThreadRevision = sql`${messageThreads.revision} + 1`;

export function buildMessageScopeCondition(context: ScopeContext): SQL | undefined {
  const { businessId, threadEmployeeId } = messages;
  return and(
    // The index of unread messages starts with businessId.
    eq(businessId, context.business.id),
    buildScopeCondition(context, { businessId, employeeId: threadEmployeeId }),
  );
}

/** Matches the unread messages that were sent to the caller's side, as `isIncomingMessage` defines it. */
export function buildUnreadCondition(context: ScopeContext): SQL | undefined {
  const { senderId, threadEmployeeId, readAt } = messages;
  const callerId = sql`${context.caller.employeeId}`;
  return and(
    buildMessageScopeCondition(context),
    isNull(readAt),
    ne(senderId, callerId),
    or(eq(threadEmployeeId, callerId), eq(senderId, threadEmployeeId)),
  );
}
