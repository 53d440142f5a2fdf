import { z } from 'zod';

import { idSchema, instantSchema, pageQuerySchema, textSchema } from './common';
import { employeeNameSchema, employeeSchema } from './employee';

const personNameSchema = employeeSchema.pick({ firstName: true, lastName: true });

export const messageSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  threadEmployeeId: idSchema,
  /** The message's position in its thread, from 1. */
  sequenceNumber: z.int32(),
  senderId: idSchema,
  sender: personNameSchema,
  body: z.string(),
  sentAt: instantSchema,
  /** When a recipient first read the message. Null for a recipient who has not read it. */
  readAt: instantSchema.nullable(),
  /** Non-null for a recipient's copy of a group message. */
  groupMessageId: idSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/**
 * Whether `message` was sent to the side of its thread that `viewerId` is on. A thread has two sides:
 * its employee, and management. A manager is the employee in their own thread.
 */
export function isIncomingMessage(
  { senderId, threadEmployeeId }: Pick<Message, 'senderId' | 'threadEmployeeId'>,
  viewerId: string,
): boolean {
  const isFromEmployee = senderId === threadEmployeeId;
  return viewerId === threadEmployeeId ? !isFromEmployee : isFromEmployee;
}

export const MAX_MESSAGE_LENGTH = 1000;

/**
 * Counts the Unicode code points of the trimmed `body`, so that "😀" is 1 and not 2. Graphemes are
 * not an option: Hermes has no Intl.Segmenter, and the phone must count as the server does.
 */
export function countMessageCharacters(body: string): number {
  return Array.from(body.trim()).length;
}

export const messageBodySchema = textSchema
  .min(1, 'must not be empty')
  .refine(
    (body) => countMessageCharacters(body) <= MAX_MESSAGE_LENGTH,
    `must be at most ${MAX_MESSAGE_LENGTH} characters`,
  );

/** Without `threadEmployeeId`, the message goes to the caller's own thread. */
export const messageInputSchema = z.object({
  id: idSchema,
  body: messageBodySchema,
  threadEmployeeId: idSchema.optional(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageQuerySchema = pageQuerySchema.extend({ threadEmployeeId: idSchema.optional() });
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messageThreadSchema = z.object({
  employee: employeeNameSchema,
  /** In another employee's thread, the last direct message. */
  lastMessage: messageSchema,
  unreadCount: z.int(),
});
export type MessageThread = z.infer<typeof messageThreadSchema>;

export const messageSummarySchema = z.object({
  unreadCount: z.int(),
  /** Changes whenever a message is sent or read in one of the caller's threads. */
  revision: z.int(),
});
export type MessageSummary = z.infer<typeof messageSummarySchema>;

/** The managers who can read the caller's own thread. */
export const messageRecipientsSchema = z.object({
  recipientCount: z.int(),
  recipients: z.array(personNameSchema),
});
export type MessageRecipients = z.infer<typeof messageRecipientsSchema>;
