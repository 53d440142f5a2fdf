import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { leaveRequestSchema, newLeaveRequestSchema } from '@shiftlark/domain/schemas/leaveRequest';
import { requestDecisionSchema, requestParamsSchema } from '@shiftlark/domain/schemas/request';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  leaveRequestKind,
  listLeaveRequests,
  requestLeave,
} from '../services/requests/leaveRequest';
import { decideRequest, withdrawRequest } from '../services/requests/requestService';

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
      description:
        'Returns 409 `leave_overlap`, `employment_ended`, or `id_conflict` if `id` belongs to another request.',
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
    handler: (request) =>
      withdrawRequest(request.employeeContext, leaveRequestKind, request.params.id),
  });

  api.post('/connector/leave-requests/:id/decision', {
    config: access.connector,
    schema: {
      summary: 'Decide a leave request',
      params: requestParamsSchema,
      body: requestDecisionSchema,
      response: { 200: leaveRequestSchema },
    },
    handler: (request) =>
      decideRequest(request.businessContext, leaveRequestKind, request.params.id, request.body),
  });
}
