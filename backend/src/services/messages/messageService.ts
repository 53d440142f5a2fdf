import type { Page } from '@shiftlark/domain/schemas/common';
import { type Message, type MessageQuery, messageSchema } from '@shiftlark/domain/schemas/message';
import { and, eq, lte } from 'drizzle-orm';

import { messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { defineKeyset } from '../pagination';
import {
  buildMessageScopeCondition,
  buildUnreadCondition,
  messageColumns,
  nextThreadRevision,
  senders,
} from './messageQueries';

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
