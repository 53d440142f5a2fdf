import { createPageSchema, dateRangeQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  leaveBlockSchema,
  leaveBlocksPublishSchema,
  publishedLeaveBlockSchema,
} from '@shiftlark/domain/schemas/leaveBlock';
import { publishCountsSchema, publishQuerySchema } from '@shiftlark/domain/schemas/publish';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { publishLeaveBlocks } from '../services/roster/leaveBlockPublishService';
import { listLeaveBlocks } from '../services/roster/leaveBlockService';

export function registerLeaveBlockRoutes(api: Api): void {
  api.get('/leave-blocks', {
    config: access.employees,
    schema: {
      summary: "List the caller's leave and unavailable times",
      querystring: dateRangeQuerySchema,
      response: { 200: createPageSchema(leaveBlockSchema) },
    },
    handler: (request) => listLeaveBlocks(request.employeeContext, request.query),
  });

  api.put('/connector/leave-blocks', {
    config: access.connector,
    ...createPublishOptions('leaveBlocks', publishedLeaveBlockSchema),
    schema: {
      summary: 'Publish leave and unavailable times',
      querystring: publishQuerySchema,
      body: leaveBlocksPublishSchema,
      response: { 200: publishCountsSchema },
    },
    handler: (request) =>
      publishLeaveBlocks(request.businessContext, { ...request.body, ...request.query }),
  });
}
