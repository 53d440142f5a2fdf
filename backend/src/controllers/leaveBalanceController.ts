import { createPageSchema, employeePageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  leaveBalanceSchema,
  leaveBalancesPublishSchema,
  publishedLeaveBalanceSchema,
} from '@shiftlark/domain/schemas/leaveBalance';
import { publishQuerySchema, publishResponseSchema } from '@shiftlark/domain/schemas/publish';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { publishLeaveBalances } from '../services/pay/leaveBalancePublishService';
import { listLeaveBalances } from '../services/pay/leaveBalanceService';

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
    ...createPublishOptions('leaveBalances', publishedLeaveBalanceSchema),
    schema: {
      summary: 'Publish leave balances',
      querystring: publishQuerySchema,
      body: leaveBalancesPublishSchema,
      response: { 200: publishResponseSchema },
    },
    handler: (request) =>
      publishLeaveBalances(request.businessContext, { ...request.body, ...request.query }),
  });
}
