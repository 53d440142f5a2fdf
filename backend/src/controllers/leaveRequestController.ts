import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  leaveRequestDecisionSchema,
  leaveRequestSchema,
  newLeaveRequestSchema,
} from '@shiftlark/domain/schemas/leaveRequest';
import { requestParamsSchema } from '@shiftlark/domain/schemas/request';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { decideLeaveRequest } from '../services/roster/leaveDecisionService';
import {
  listLeaveRequests,
  requestLeave,
  withdrawLeaveRequest,
} from '../services/roster/leaveRequestService';

export function registerLeaveRequestRoutes(api: Api): void {
  api.get('/leave-requests', {
    config: access.employees,
    schema: {
      summary: "List the caller's recent and upcoming leave requests",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(leaveRequestSchema) },
    },
    handler: (request) => listLeaveRequests(request.employeeContext, request.query),
  });

  api.post('/leave-requests', {
    config: access.employees,
    schema: {
      summary: 'Request leave or an unavailable time',
      body: newLeaveRequestSchema,
      response: { 200: leaveRequestSchema },
    },
    handler: (request) => requestLeave(request.employeeContext, request.body),
  });

  api.post('/leave-requests/:id/withdrawal', {
    config: access.employees,
    schema: {
      summary: 'Withdraw a pending leave request',
      params: requestParamsSchema,
      response: { 200: leaveRequestSchema },
    },
    handler: (request) => withdrawLeaveRequest(request.employeeContext, request.params.id),
  });

  api.post('/connector/leave-requests/:id/decision', {
    config: access.connector,
    schema: {
      summary: 'Decide a leave request',
      params: requestParamsSchema,
      body: leaveRequestDecisionSchema,
      response: { 200: leaveRequestSchema },
    },
    handler: (request) =>
      decideLeaveRequest(request.businessContext, request.params.id, request.body),
  });
}
