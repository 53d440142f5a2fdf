import {
  createPageSchema,
  dateRangeQuerySchema,
  pageQuerySchema,
} from '@shiftlark/domain/schemas/common';
import { employeeNameSchema } from '@shiftlark/domain/schemas/employee';
import {
  groupMessageDetailsSchema,
  groupMessageInputSchema,
  groupMessageSchema,
  recipientCandidateSchema,
} from '@shiftlark/domain/schemas/groupMessage';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { sendGroupMessage } from '../services/messages/groupMessageSendService';
import { getGroupMessage, listGroupMessages } from '../services/messages/groupMessageService';
import { listRecipientCandidates, listRosteredStaff } from '../services/messages/recipientService';

export function registerGroupMessageRoutes(api: Api): void {
  api.get('/message-recipients', {
    config: access.managers,
    schema: {
      summary: 'List the employees to whom the caller may send a group message',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(recipientCandidateSchema) },
    },
    handler: (request) => listRecipientCandidates(request.employeeContext, request.query),
  });

  api.get('/message-recipients/rostered', {
    config: access.managers,
    schema: {
      summary: "List who starts a shift at the caller's locations on the given dates",
      querystring: dateRangeQuerySchema,
      response: { 200: createPageSchema(employeeNameSchema) },
    },
    handler: (request) => listRosteredStaff(request.employeeContext, request.query),
  });

  api.post('/group-messages', {
    config: access.managers,
    schema: {
      summary: "Send one message to each recipient's own thread; safe to retry",
      body: groupMessageInputSchema,
      response: { 200: groupMessageSchema },
    },
    handler: (request) => sendGroupMessage(request.employeeContext, request.body),
  });

  api.get('/group-messages', {
    config: access.managers,
    schema: {
      summary: 'List the group messages that the caller sent, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(groupMessageSchema) },
    },
    handler: (request) => listGroupMessages(request.employeeContext, request.query),
  });

  api.get('/group-messages/:id', {
    config: access.managers,
    schema: {
      summary: 'Read a group message that the caller sent, with its read receipts',
      params: groupMessageSchema.pick({ id: true }),
      response: { 200: groupMessageDetailsSchema },
    },
    handler: (request) => getGroupMessage(request.employeeContext, request.params.id),
  });
}
