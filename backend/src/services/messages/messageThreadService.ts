import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@shiftlark/domain/schemas/common';
import type { MessageSummary, MessageThread } from '@shiftlark/domain/schemas/message';
import { and, eq, sql, sum } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { definePreparedQuery } from '../../data/database';
import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import type { EmployeeCaller } from '../access/caller';
import { buildScopeCondition } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { buildUnreadCondition, senderColumns, senders } from './messageQueries';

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
const getSummaryQuery = memoize((kind: EmployeeCaller['kind']) =>
  definePreparedQuery((database) => {
    const context = {
      business: { id: sql.placeholder('businessId') },
      caller: { kind, employeeId: sql.placeholder('employeeId') },
    };
    return database
      .select({
        revision: sum(messageThreads.revision).mapWith(Number),
        unreadCount: database.$count(messages, buildUnreadCondition(context)),
      })
      .from(messageThreads)
      .where(buildScopeCondition(context, messageThreads))
      .prepare(`select_${kind}_message_summary`);
  }),
);

export async function getMessageSummary({
  database,
  business,
  caller: { kind, employeeId },
}: EmployeeContext): Promise<MessageSummary> {
  const [summary] = await getSummaryQuery(kind)(database).execute({
    businessId: business.id,
    employeeId,
  });
  return { unreadCount: summary?.unreadCount ?? 0, revision: summary?.revision ?? 0 };
}
