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
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQLWrapper, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { employees, NAME_COLUMNS } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import {
  buildScopeCondition,
  getAccessibleEmployee,
  type ScopeContext,
} from '../access/managerScope';
import { defineScopedQuery } from '../access/scopedQuery';
import { type EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { selectReadAt, selectUnreadCount } from './readService';

const senders = alias(employees, 'senders');
const senderColumns = { firstName: senders.firstName, lastName: senders.lastName };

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
    .select({ ...getTableColumns(messages), readAt: selectReadAt(context), sender: senderColumns })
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

const threadCursorSchema = z.object({ lastSentAt: instantSchema, employeeId: idSchema });

/** Ignores group messages except in the caller's own thread, because one would fill a manager's list. */
export async function listMessageThreads(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<MessageThread>> {
  const { database, employee } = context;
  const ownThreadCondition = eq(messageThreads.employeeId, employee.id);
  const lastSentAt = sql`case when ${ownThreadCondition}
    then ${messageThreads.lastSentAt} else ${messageThreads.lastDirectSentAt} end`;
  const lastSequenceNumber = sql`case when ${ownThreadCondition}
    then ${messageThreads.lastSequenceNumber} else ${messageThreads.lastDirectSequenceNumber} end`;
  const threadKeyset = defineKeyset({
    columns: { lastSentAt, employeeId: messageThreads.employeeId },
    schema: threadCursorSchema,
    direction: 'descending',
    pageSize: 30,
  });

  const threads = database
    .select({
      employeeId: messageThreads.employeeId,
      lastSequenceNumber: lastSequenceNumber.as('last_sequence_number'),
    })
    .from(messageThreads)
    .where(
      and(
        buildScopeCondition(context, messageThreads),
        isNotNull(lastSentAt),
        threadKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...threadKeyset.orderBy)
    .limit(threadKeyset.limit)
    .as('threads');
  const rows = await database
    .select({
      lastSentAt: messages.sentAt,
      employeeId: threads.employeeId,
      employee: { id: employees.id, ...NAME_COLUMNS },
      lastMessage: messages,
      readAt: selectReadAt(context),
      sender: senderColumns,
      unreadCount: selectUnreadCount(context, threads.employeeId),
    })
    .from(threads)
    .innerJoin(employees, eq(employees.id, threads.employeeId))
    .innerJoin(
      messages,
      and(
        eq(messages.threadEmployeeId, threads.employeeId),
        eq(messages.sequenceNumber, threads.lastSequenceNumber),
      ),
    )
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .orderBy(desc(messages.sentAt), desc(threads.employeeId));
  return threadKeyset.buildPage(
    rows.map(({ lastMessage, readAt, sender, ...thread }) => ({
      ...thread,
      lastMessage: { ...lastMessage, readAt, sender },
    })),
  );
}

/** A location manager can lose one thread and gain another, which a plain sum of revisions could hide. */
function selectThreadRevision({ caller }: ScopeContext): SQLWrapper {
  const { revision, employeeId } = messageThreads;
  return caller.locationScope ? sql`${revision}::bigint + hashtext(${employeeId}::text)` : revision;
}

// Prepared, because every open app polls the summary.
const selectSummary = defineScopedQuery('select_message_summary', (database, context) =>
  database
    .select({
      revision: sum(selectThreadRevision(context)).mapWith(Number),
      unreadCount: selectUnreadCount(context),
    })
    .from(messageThreads)
    .where(buildScopeCondition(context, messageThreads)),
);

export async function getMessageSummary(context: EmployeeContext): Promise<MessageSummary> {
  const [summary] = await selectSummary(context);
  return { unreadCount: summary?.unreadCount ?? 0, revision: summary?.revision ?? 0 };
}
