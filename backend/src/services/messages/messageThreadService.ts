import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@shiftlark/domain/schemas/common';
import type { MessageSummary, MessageThread } from '@shiftlark/domain/schemas/message';
import { and, eq, type SQL, sum } from 'drizzle-orm';
import { z } from 'zod';

import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { isUnreadByCaller, senderColumns, senders } from './messageQueries';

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

function isVisibleThread({ employee }: EmployeeContext): SQL {
  return employee.role === 'manager'
    ? eq(messageThreads.businessId, employee.businessId)
    : eq(messageThreads.employeeId, employee.id);
}

export async function listMessageThreads(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<MessageThread>> {
  const { database } = context;
  const isInThread = eq(messages.threadEmployeeId, messageThreads.employeeId);
  const rows = await database
    .select({
      ...threadSortColumns,
      employee: { id: employees.id, firstName: employees.firstName, lastName: employees.lastName },
      lastMessage: messages,
      sender: senderColumns,
      unreadCount: database.$count(messages, and(isInThread, isUnreadByCaller(context))),
    })
    .from(messageThreads)
    .innerJoin(employees, eq(employees.id, messageThreads.employeeId))
    .innerJoin(
      messages,
      and(isInThread, eq(messages.sequenceNumber, messageThreads.lastSequenceNumber)),
    )
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .where(and(isVisibleThread(context), threadKeyset.isAfterCursor(cursor)))
    .orderBy(...threadKeyset.orderBy)
    .limit(threadKeyset.limit);
  return threadKeyset.buildPage(
    rows.map(({ lastMessage, sender, ...thread }) => ({
      ...thread,
      lastMessage: { ...lastMessage, sender },
    })),
  );
}

export async function getMessageSummary(context: EmployeeContext): Promise<MessageSummary> {
  const { database } = context;
  const [totals] = await database
    .select({ revision: sum(messageThreads.revision).mapWith(Number) })
    .from(messageThreads)
    .where(isVisibleThread(context));
  const unreadCount = await database.$count(messages, isUnreadByCaller(context));
  return { unreadCount, revision: totals?.revision ?? 0 };
}
