import type { GroupMessage, GroupMessageInput } from '@shiftlark/domain/schemas/groupMessage';
import { and, eq, sql } from 'drizzle-orm';
import { difference, uniq, xor } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type GroupMessageRow, groupMessages } from '../../models/groupMessages';
import { type MessageRow, messages } from '../../models/messages';
import { type MessageThreadRow, messageThreads } from '../../models/messageThreads';
import type { EmployeeContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';
import { lockEmployees, runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { getGroupMessage } from './groupMessageService';
import { buildMessageNotification } from './messageSendService';
import { nextThreadRevision } from './readService';
import { buildRecipientCondition } from './recipientService';

/** Throws unless the stored group message with `id` has the same sender, body and recipients. */
async function assertIsRetry(
  transaction: Database,
  { id, senderId, body }: GroupMessageRow,
  recipientIds: string[],
): Promise<void> {
  const copies = await transaction
    .select({ recipientId: messages.threadEmployeeId })
    .from(messages)
    .where(
      and(
        eq(messages.groupMessageId, id),
        eq(messages.senderId, senderId),
        eq(messages.body, body),
      ),
    );
  const storedRecipientIds = copies.map((copy) => copy.recipientId);
  if (xor(storedRecipientIds, recipientIds).length > 0)
    throw new ConflictError('id_conflict', `id ${id} belongs to another group message`);
}

async function assertValidRecipients(
  transaction: Database,
  context: EmployeeContext,
  recipientIds: string[],
): Promise<void> {
  const candidates = await transaction
    .select({ id: employees.id })
    .from(employees)
    .where(and(buildAnyOfCondition(employees.id, recipientIds), buildRecipientCondition(context)));
  const candidateIds = candidates.map((candidate) => candidate.id);
  const [invalidId] = difference(recipientIds, candidateIds);
  if (invalidId) throw new NotFoundError('Recipient', invalidId);
}

/** Reserves the next sequence number of each recipient's thread as its `lastSequenceNumber`. */
async function upsertThreads(
  transaction: Database,
  { business, now }: EmployeeContext,
  recipientIds: string[],
): Promise<void> {
  const lastSentAt = now.toISOString();
  const newThreads = recipientIds.map((employeeId): MessageThreadRow => ({
    employeeId,
    businessId: business.id,
    lastSequenceNumber: 1,
    lastSentAt,
    lastDirectSequenceNumber: null,
    lastDirectSentAt: null,
    revision: 1,
  }));
  await transaction
    .insert(messageThreads)
    .select(selectJsonRows(messageThreads, JSON.stringify(newThreads)))
    .onConflictDoUpdate({
      target: messageThreads.employeeId,
      set: {
        lastSequenceNumber: sql`${messageThreads.lastSequenceNumber} + 1`,
        lastSentAt,
        revision: nextThreadRevision,
      },
    });
}

/** Copies the body inside PostgreSQL, so that the API's work does not grow with its length. */
function insertCopies(
  transaction: Database,
  groupMessageId: string,
  recipientIds: string[],
): Promise<Pick<MessageRow, 'id' | 'threadEmployeeId'>[]> {
  const copies = transaction
    .select({
      id: sql<string>`gen_random_uuid()`.as('id'),
      businessId: messageThreads.businessId,
      threadEmployeeId: messageThreads.employeeId,
      sequenceNumber: messageThreads.lastSequenceNumber,
      senderId: groupMessages.senderId,
      body: groupMessages.body,
      sentAt: groupMessages.sentAt,
      readAt: sql<null>`null`.as('read_at'),
      groupMessageId: groupMessages.id,
    })
    .from(messageThreads)
    .innerJoin(groupMessages, eq(groupMessages.id, groupMessageId))
    .where(buildAnyOfCondition(messageThreads.employeeId, recipientIds));
  return transaction
    .insert(messages)
    .select(copies)
    .returning({ id: messages.id, threadEmployeeId: messages.threadEmployeeId });
}

/** Stores a copy in the thread of every recipient, or in none. */
export async function sendGroupMessage(
  context: EmployeeContext,
  input: GroupMessageInput,
): Promise<GroupMessage> {
  const { employee: sender, now } = context;
  const { id, body, audience } = input;
  const row = { id, body, audience, senderId: sender.id, sentAt: now.toISOString() };
  const recipientIds = uniq(input.recipientIds);

  // The business lock limits a business's group messages to one connection.
  await runWithBusinessLock(context, async (transaction) => {
    const { rowCount } = await transaction.insert(groupMessages).values(row).onConflictDoNothing();
    if (rowCount === 0) return assertIsRetry(transaction, row, recipientIds);

    await assertValidRecipients(transaction, context, recipientIds);
    await lockEmployees(transaction, recipientIds);
    await upsertThreads(transaction, context, recipientIds);
    const copies = await insertCopies(transaction, id, recipientIds);
    await createNotifications(
      transaction,
      now,
      copies.map((copy) => buildMessageNotification(copy, sender, copy.threadEmployeeId)),
    );
  });
  return getGroupMessage(context, id);
}
