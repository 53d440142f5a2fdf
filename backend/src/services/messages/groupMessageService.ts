import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  type GroupMessage,
  type GroupMessageDetails,
  groupMessageSchema,
} from '@shiftlark/domain/schemas/groupMessage';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { employees } from '../../models/employees';
import { groupMessages } from '../../models/groupMessages';
import { messages } from '../../models/messages';
import { buildScopeCondition } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';
import { recipientColumns } from './recipientService';

const groupMessageKeyset = defineKeyset({
  columns: { sentAt: groupMessages.sentAt, id: groupMessages.id },
  schema: groupMessageSchema.pick({ sentAt: true, id: true }),
  direction: 'descending',
  pageSize: 20,
});

/** Lists the caller's own. The counts exclude a recipient who has since left the caller's scope. */
export async function listGroupMessages(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<GroupMessage>> {
  const { database, employee } = context;
  const { businessId, threadEmployeeId, groupMessageId, readAt } = messages;
  // In FILTER, PostgreSQL lists the scope's employees once. In WHERE, it can recheck one for each copy.
  const scopeCondition = buildScopeCondition(context, { businessId, employeeId: threadEmployeeId });
  const counts = database
    .select({
      recipientCount: sql`count(*) filter (where ${scopeCondition})`
        .mapWith(Number)
        .as('recipient_count'),
      readCount: sql`count(${readAt}) filter (where ${scopeCondition})`
        .mapWith(Number)
        .as('read_count'),
    })
    .from(messages)
    .where(eq(groupMessageId, groupMessages.id))
    .as('counts');
  const rows = await database
    .select({
      ...getTableColumns(groupMessages),
      recipientCount: counts.recipientCount,
      readCount: counts.readCount,
    })
    .from(groupMessages)
    .innerJoinLateral(counts, sql`true`)
    .where(
      and(eq(groupMessages.senderId, employee.id), groupMessageKeyset.buildCursorCondition(cursor)),
    )
    .orderBy(...groupMessageKeyset.orderBy)
    .limit(groupMessageKeyset.limit);
  return groupMessageKeyset.buildPage(rows);
}

export async function getGroupMessage(
  context: EmployeeContext,
  id: string,
): Promise<GroupMessageDetails> {
  const { database, employee } = context;
  const [groupMessage] = await database
    .select()
    .from(groupMessages)
    .where(and(eq(groupMessages.id, id), eq(groupMessages.senderId, employee.id)));
  if (!groupMessage) throw new NotFoundError('Group message', id);

  const receipts = await database
    .select({ ...recipientColumns, readAt: messages.readAt })
    .from(messages)
    .innerJoin(employees, eq(employees.id, messages.threadEmployeeId))
    .where(and(eq(messages.groupMessageId, id), buildScopeCondition(context)))
    .orderBy(employees.firstName, employees.lastName);
  return {
    ...groupMessage,
    recipientCount: receipts.length,
    readCount: receipts.filter((receipt) => receipt.readAt !== null).length,
    receipts,
  };
}
