import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@shiftlark/domain/schemas/common';
import {
  type Message,
  type MessageQuery,
  messageSchema,
  type MessageSummary,
  type MessageThread,
} from '@shiftlark/domain/schemas/message';
import { and, eq, getTableColumns, isNull, lte, ne, or, type SQL, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import {
  buildScopeCondition,
  getAccessibleEmployee,
  type ScopeContext,
} from '../access/managerScope';
import { defineScopedQuery } from '../access/scopedQuery';
import { type EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { defineKeyset } from '../pagination';

const senders = alias(employees, 'senders');
const senderColumns = { firstName: senders.firstName, lastName: senders.lastName };
/** Selects a Message. The query must join `senders`. */
const messageColumns = { ...getTableColumns(messages), sender: senderColumns };

export const nextThreadRevision = sql`${messageThreads.revision} + 1`;

function buildMessageScopeCondition(context: ScopeContext): SQL | undefined {
  const { businessId, threadEmployeeId } = messages;
  return and(
    // The index of unread messages starts with businessId.
    eq(businessId, context.business.id),
    buildScopeCondition(context, { businessId, employeeId: threadEmployeeId }),
  );
}

/** Matches the unread messages that were sent to the caller's side, as `isIncomingMessage` defines it. */
function buildUnreadCondition(context: ScopeContext): SQL | undefined {
  const { senderId, threadEmployeeId, readAt } = messages;
  const callerId = sql`${context.caller.employeeId}`;
  return and(
    buildMessageScopeCondition(context),
    isNull(readAt),
    ne(senderId, callerId),
    or(eq(threadEmployeeId, callerId), eq(senderId, threadEmployeeId)),
  );
}

const messageKeyset = defineKeyset({
  columns: { sequenceNumber: messages.sequenceNumber },
  schema: messageSchema.pick({ sequenceNumber: true }),
  direction: 'descending',
  pageSize: 50,
});

export async function listMessages(
  context: EmployeeContext,
  { threadEmployeeId, cursor }: MessageQuery,
): Promise<Page<Message>> {
  const threadEmployee = await getAccessibleEmployee(context, threadEmployeeId);
  const rows = await context.database
    .select(messageColumns)
    .from(messages)
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .where(
      and(
        eq(messages.threadEmployeeId, threadEmployee.id),
        messageKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...messageKeyset.orderBy)
    .limit(messageKeyset.limit);
  return messageKeyset.buildPage(rows);
}

/** Stops at `lastMessageId`, so a message that arrived after the caller's fetch stays unread. */
export async function markMessagesRead(
  context: EmployeeContext,
  lastMessageId: string,
): Promise<void> {
  const [lastMessage] = await context.database
    .select()
    .from(messages)
    .where(and(eq(messages.id, lastMessageId), buildMessageScopeCondition(context)));
  if (!lastMessage) throw new NotFoundError('Message', lastMessageId);
  const { threadEmployeeId, sequenceNumber } = lastMessage;

  await runWithEmployeeLock(context, threadEmployeeId, async (transaction) => {
    const { rowCount } = await transaction
      .update(messages)
      .set({ readAt: context.now.toISOString() })
      .where(
        and(
          eq(messages.threadEmployeeId, threadEmployeeId),
          lte(messages.sequenceNumber, sequenceNumber),
          buildUnreadCondition(context),
        ),
      );
    if (rowCount === 0) return;
    await transaction
      .update(messageThreads)
      .set({ revision: nextThreadRevision })
      .where(eq(messageThreads.employeeId, threadEmployeeId));
  });
}

const threadSortColumns = {
  lastSentAt: messageThreads.lastSentAt,
  employeeId: messageThreads.employeeId,
};
const threadKeyset = defineKeyset({
  columns: threadSortColumns,
  schema: z.object({ lastSentAt: instantSchema, employeeId: idSchema }),
  direction: 'descending',
  pageSize: 30,
});

export async function listMessageThreads(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<MessageThread>> {
  const { database } = context;
  const threadCondition = eq(messages.threadEmployeeId, messageThreads.employeeId);
  const rows = await database
    .select({
      ...threadSortColumns,
      employee: { id: employees.id, firstName: employees.firstName, lastName: employees.lastName },
      lastMessage: messages,
      sender: senderColumns,
      unreadCount: database.$count(messages, and(threadCondition, buildUnreadCondition(context))),
    })
    .from(messageThreads)
    .innerJoin(employees, eq(employees.id, messageThreads.employeeId))
    .innerJoin(
      messages,
      and(threadCondition, eq(messages.sequenceNumber, messageThreads.lastSequenceNumber)),
    )
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .where(
      and(buildScopeCondition(context, messageThreads), threadKeyset.buildCursorCondition(cursor)),
    )
    .orderBy(...threadKeyset.orderBy)
    .limit(threadKeyset.limit);
  return threadKeyset.buildPage(
    rows.map(({ lastMessage, sender, ...thread }) => ({
      ...thread,
      lastMessage: { ...lastMessage, sender },
    })),
  );
}

// Prepared, because every open app polls the summary.
const selectSummary = defineScopedQuery('select_message_summary', (database, context) =>
  database
    .select({
      revision: sum(messageThreads.revision).mapWith(Number),
      unreadCount: database.$count(messages, buildUnreadCondition(context)),
    })
    .from(messageThreads)
    .where(buildScopeCondition(context, messageThreads)),
);

export async function getMessageSummary(context: EmployeeContext): Promise<MessageSummary> {
  const [summary] = await selectSummary(context);
  return { unreadCount: summary?.unreadCount ?? 0, revision: summary?.revision ?? 0 };
}
