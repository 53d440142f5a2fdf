import type { EmployeeRole } from '@shiftlark/domain/schemas/employee';
import {
  and,
  eq,
  getTableColumns,
  isNull,
  ne,
  or,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { employees } from '../../models/employees';
import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';

/** An EmployeeContext, or the placeholders that stand for one in a prepared query. */
export interface Caller {
  employee: { id: string | Placeholder; businessId: string | Placeholder; role: EmployeeRole };
}

export const senders = alias(employees, 'senders');
export const senderColumns = { firstName: senders.firstName, lastName: senders.lastName };
/** Selects a Message. The query must join `senders`. */
export const messageColumns = { ...getTableColumns(messages), sender: senderColumns };

export const nextThreadRevision = sql`${messageThreads.revision} + 1`;

/** Matches the messages of the caller's own thread, or of the whole business for a manager. */
export function isVisibleMessage({ employee }: Caller): SQL | undefined {
  return and(
    eq(messages.businessId, employee.businessId),
    employee.role === 'manager' ? undefined : eq(messages.threadEmployeeId, employee.id),
  );
}

/** Matches the unread messages that were sent to the caller's side, as `isIncomingMessage` defines it. */
export function isUnreadByCaller(context: Caller): SQL | undefined {
  const { senderId, threadEmployeeId, readAt } = messages;
  const callerId = context.employee.id;
  return and(
    isVisibleMessage(context),
    isNull(readAt),
    ne(senderId, callerId),
    or(eq(threadEmployeeId, callerId), eq(senderId, threadEmployeeId)),
  );
}
