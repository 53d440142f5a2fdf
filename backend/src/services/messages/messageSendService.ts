import { formatFullName, type PersonName } from '@shiftlark/domain/personName';
import type { Message, MessageInput } from '@shiftlark/domain/schemas/message';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { type MessageRow, messages } from '../../models/messages';
import { messageThreads } from '../../models/messageThreads';
import { getAccessibleEmployee, listManagerIds } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { createNotifications, type NotificationDraft } from '../notifications/createNotifications';
import { nextThreadRevision } from './readService';

export function buildMessageNotification(
  { id, threadEmployeeId }: Pick<MessageRow, 'id' | 'threadEmployeeId'>,
  sender: PersonName,
  recipientId: string,
): NotificationDraft {
  return {
    employeeId: recipientId,
    type: 'message',
    refId: id,
    target: { kind: 'message_thread', threadEmployeeId },
    title: 'New message',
    body: `${formatFullName(sender)} sent you a message.`,
  };
}

/** A message in the caller's own thread goes to their managers, and any other to its thread's employee. */
async function notifyRecipients(
  transaction: Database,
  context: EmployeeContext,
  message: MessageRow,
): Promise<void> {
  const { employee: sender, now } = context;
  const recipientIds =
    message.threadEmployeeId === sender.id
      ? await listManagerIds(transaction, context, sender.id)
      : [message.threadEmployeeId];
  await createNotifications(
    transaction,
    now,
    recipientIds.map((recipientId) => buildMessageNotification(message, sender, recipientId)),
  );
}

async function getNextSequenceNumber(
  transaction: Database,
  threadEmployeeId: string,
): Promise<number> {
  const [thread] = await transaction
    .select()
    .from(messageThreads)
    .where(eq(messageThreads.employeeId, threadEmployeeId));
  return (thread?.lastSequenceNumber ?? 0) + 1;
}

async function upsertThread(transaction: Database, message: MessageRow): Promise<void> {
  const lastMessageFields = {
    lastSequenceNumber: message.sequenceNumber,
    lastSentAt: message.sentAt,
    lastDirectSequenceNumber: message.sequenceNumber,
    lastDirectSentAt: message.sentAt,
  };
  await transaction
    .insert(messageThreads)
    .values({
      employeeId: message.threadEmployeeId,
      businessId: message.businessId,
      ...lastMessageFields,
    })
    .onConflictDoUpdate({
      target: messageThreads.employeeId,
      set: { ...lastMessageFields, revision: nextThreadRevision },
    });
}

/** Returns the message that an earlier attempt of the same request stored. */
async function getRetriedMessage(
  transaction: Database,
  { id, senderId, threadEmployeeId }: MessageRow,
): Promise<MessageRow> {
  const [storedMessage] = await transaction
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.id, id),
        eq(messages.senderId, senderId),
        eq(messages.threadEmployeeId, threadEmployeeId),
      ),
    );
  if (!storedMessage) throw new ConflictError('id_conflict', `id ${id} belongs to another message`);
  return storedMessage;
}

export async function sendMessage(context: EmployeeContext, input: MessageInput): Promise<Message> {
  const { business, employee: sender, now } = context;
  const { id: threadEmployeeId } = await getAccessibleEmployee(context, input.threadEmployeeId);

  const row = await runWithEmployeeLock(context, threadEmployeeId, async (transaction) => {
    const message: MessageRow = {
      id: input.id,
      businessId: business.id,
      threadEmployeeId,
      sequenceNumber: await getNextSequenceNumber(transaction, threadEmployeeId),
      senderId: sender.id,
      body: input.body,
      sentAt: now.toISOString(),
      readAt: null,
      groupMessageId: null,
    };
    const { rowCount } = await transaction
      .insert(messages)
      .values(message)
      .onConflictDoNothing({ target: messages.id });
    if (rowCount === 0) return getRetriedMessage(transaction, message);

    await upsertThread(transaction, message);
    await notifyRecipients(transaction, context, message);
    return message;
  });
  return { ...row, sender: { firstName: sender.firstName, lastName: sender.lastName } };
}
