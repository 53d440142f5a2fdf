import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  changedLeaveBlockSchema,
  leaveBlockQuerySchema,
  leaveBlockSchema,
  leaveBlocksPublishSchema,
  publishedLeaveBlockSchema,
} from '@shiftlark/domain/schemas/leaveBlock';
import { newLeaveEndingSchema } from '@shiftlark/domain/schemas/leaveEnding';
import { publishQuerySchema, publishResponseSchema } from '@shiftlark/domain/schemas/publish';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { publishLeaveBlocks } from '../services/roster/leaveBlockPublishService';
import { listChangedLeaveBlocks, listLeaveBlocks } from '../services/roster/leaveBlockService';
import { endRepeatingLeave } from '../services/roster/leaveEndingService';

export function registerLeaveBlockRoutes(api: Api): void {
  api.get('/leave-blocks', {
    config: access.employees,
    schema: {
      summary: "List the caller's leave and unavailable times",
      description:
        'A repeating block is listed once for each of its dates, unless `expand` is false.',
      querystring: leaveBlockQuerySchema,
      response: { 200: createPageSchema(leaveBlockSchema) },
    },
    handler: (request) => listLeaveBlocks(request.employeeContext, request.query),
  });

  api.get('/changed-leave-blocks', {
    config: access.employees,
    schema: {
      summary: "List the caller's leave that has a change to acknowledge",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(changedLeaveBlockSchema) },
    },
    handler: (request) => listChangedLeaveBlocks(request.employeeContext, request.query),
  });

  api.post('/leave-blocks/:id/ending', {
    config: access.employees,
    schema: {
      summary: 'End a repeating unavailable time early',
      description:
        'Needs no approval. Dates before `availableFrom` stay. Any other block returns 409 `leave_not_repeating`.',
      params: leaveBlockSchema.pick({ id: true }),
      body: newLeaveEndingSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await endRepeatingLeave(request.employeeContext, request.params.id, request.body);
      return reply.code(204).send();
    },
  });

  api.put('/connector/leave-blocks', {
    config: access.connector,
    ...createPublishOptions('leaveBlocks', publishedLeaveBlockSchema),
    schema: {
      summary: 'Publish leave and unavailable times',
      querystring: publishQuerySchema,
      body: leaveBlocksPublishSchema,
      response: { 200: publishResponseSchema },
    },
    handler: (request) =>
      publishLeaveBlocks(request.businessContext, { ...request.body, ...request.query }),
  });
}
