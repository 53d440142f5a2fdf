import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, textSchema } from './common';
import { employeeNameSchema, employeeSchema } from './employee';
import { messageBodySchema } from './message';

export const MAX_RECIPIENT_COUNT = 1000;

/** How the sender chose the recipients. It only labels the message. */
const audienceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('location'), location: textSchema.min(1).max(200) }),
  z.object({ kind: z.literal('date'), date: dateSchema }),
  z.object({ kind: z.literal('selection') }),
]);
export type Audience = z.infer<typeof audienceSchema>;

/** `recipientIds` are explicit, so that a message goes to exactly the people whom its sender saw. */
export const groupMessageInputSchema = z.object({
  id: idSchema,
  body: messageBodySchema,
  audience: audienceSchema,
  recipientIds: z.array(idSchema).min(1).max(MAX_RECIPIENT_COUNT),
});
export type GroupMessageInput = z.infer<typeof groupMessageInputSchema>;

export const groupMessageSchema = z.object({
  id: idSchema,
  body: z.string(),
  audience: audienceSchema,
  sentAt: instantSchema,
  recipientCount: z.int(),
  readCount: z.int(),
});
export type GroupMessage = z.infer<typeof groupMessageSchema>;

const recipientSchema = employeeNameSchema.extend({ isActivated: z.boolean() });

const readReceiptSchema = recipientSchema.extend({ readAt: instantSchema.nullable() });
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export const groupMessageDetailsSchema = groupMessageSchema.extend({
  receipts: z.array(readReceiptSchema),
});
export type GroupMessageDetails = z.infer<typeof groupMessageDetailsSchema>;

/** An employee to whom a manager may send a group message. */
export const recipientCandidateSchema = recipientSchema.extend({
  externalId: employeeSchema.shape.externalId,
  /** The employee's `locations` or, if those are empty, the locations of their nearby shifts. */
  locations: z.array(z.string()),
});
export type RecipientCandidate = z.infer<typeof recipientCandidateSchema>;
