import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  messageInputSchema,
  messageQuerySchema,
  messageRecipientsSchema,
  messageSchema,
  messageSummarySchema,
  messageThreadSchema,
} from '@shiftlark/domain/schemas/message';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { sendMessage } from '../services/messages/messageSendService';
import {
  getMessageSummary,
  listMessages,
  listMessageThreads,
} from '../services/messages/messageService';
import { markMessagesRead } from '../services/messages/readService';
import { getOwnThreadRecipients } from '../services/messages/recipientService';

export function registerMessageRoutes(api: Api): void {
  api.get('/messages', {
    config: access.employees,
    schema: {
      summary: "List one thread's messages, newest first",
      querystring: messageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: (request) => listMessages(request.employeeContext, request.query),
  });

  api.post('/messages', {
    config: access.employees,
    schema: {
      summary: 'Send a message; safe to retry',
      body: messageInputSchema,
      response: { 200: messageSchema },
    },
    handler: (request) => sendMessage(request.employeeContext, request.body),
  });

  api.post('/messages/:id/read', {
    config: access.employees,
    schema: {
      summary: "Mark the other side's messages as read, up to and including this one",
      params: messageSchema.pick({ id: true }),
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await markMessagesRead(request.employeeContext, request.params.id);
      return reply.code(204).send();
    },
  });

  api.get('/messages/summary', {
    config: access.employees,
    schema: {
      summary: "Read the unread count and the revision of the caller's threads; cheap to poll",
      response: { 200: messageSummarySchema },
    },
    handler: (request) => getMessageSummary(request.employeeContext),
  });

  api.get('/messages/recipient-count', {
    config: access.employees,
    schema: {
      summary: "Count and list the managers who can read the caller's own thread",
      response: { 200: messageRecipientsSchema },
    },
    handler: (request) => getOwnThreadRecipients(request.employeeContext),
  });

  api.get('/message-threads', {
    config: access.employees,
    schema: {
      summary: "List the caller's thread, or every thread for a manager, most recent first",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(messageThreadSchema) },
    },
    handler: (request) => listMessageThreads(request.employeeContext, request.query),
  });
}
