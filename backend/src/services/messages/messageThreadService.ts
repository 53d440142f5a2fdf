import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@shiftlark/domain/schemas/common';
import type { EmployeeRole } from '@shiftlark/domain/schemas/employee';
import type { MessageSummary, MessageThread } from '@shiftlark/domain/schemas/message';
import { and, eq, type SQL, sql, sum } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { definePreparedQuery } from '../../data/database';
import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { type Caller, isUnreadByCaller, senderColumns, senders } from './messageQueries';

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

function isVisibleThread({ employee }: Caller): SQL {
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

// Prepared, because every open app polls it.
const getSummaryQuery = memoize((role: EmployeeRole) =>
  definePreparedQuery((database) => {
    const caller = {
      employee: { id: sql.placeholder('id'), businessId: sql.placeholder('businessId'), role },
    };
    return database
      .select({
        revision: sum(messageThreads.revision).mapWith(Number),
        unreadCount: database.$count(messages, isUnreadByCaller(caller)),
      })
      .from(messageThreads)
      .where(isVisibleThread(caller))
      .prepare(`select_${role}_message_summary`);
  }),
);

export async function getMessageSummary({
  database,
  employee: { id, businessId, role },
}: EmployeeContext): Promise<MessageSummary> {
  const [summary] = await getSummaryQuery(role)(database).execute({ id, businessId });
  return { unreadCount: summary?.unreadCount ?? 0, revision: summary?.revision ?? 0 };
}
