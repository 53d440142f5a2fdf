import { createPageSchema, employeePageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  leaveBalanceSchema,
  leaveBalancesPublishSchema,
} from '@shiftlark/domain/schemas/leaveBalance';
import { publishCountsSchema, publishQuerySchema } from '@shiftlark/domain/schemas/publish';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { PUBLISH_BODY_LIMIT_BYTES } from '../http/limits';
import { listLeaveBalances, publishLeaveBalances } from '../services/pay/leaveBalanceService';

export function registerLeaveBalanceRoutes(api: Api): void {
  api.get('/leave-balances', {
    config: access.employees,
    schema: {
      summary: 'List leave balances',
      querystring: employeePageQuerySchema,
      response: { 200: createPageSchema(leaveBalanceSchema) },
    },
    handler: (request) => listLeaveBalances(request.employeeContext, request.query),
  });

  api.put('/connector/leave-balances', {
    config: access.connector,
    bodyLimit: PUBLISH_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Publish leave balances',
      querystring: publishQuerySchema,
      body: leaveBalancesPublishSchema,
      response: { 200: publishCountsSchema },
    },
    handler: (request) =>
      publishLeaveBalances(request.businessContext, { ...request.body, ...request.query }),
  });
}
