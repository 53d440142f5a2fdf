import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { requestParamsSchema } from '@shiftlark/domain/schemas/request';
import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import {
  shiftWithRequestsSchema,
  teamLeaveRequestSchema,
} from '@shiftlark/domain/schemas/teamRequest';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  getTeamShiftRequest,
  listRequestedShifts,
  listTeamLeaveRequests,
} from '../services/requests/teamRequestService';

export function registerTeamRequestRoutes(api: Api): void {
  api.get('/team/requested-shifts', {
    config: access.managers,
    schema: {
      summary: 'List the shifts that have pending requests, with those requests',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(shiftWithRequestsSchema) },
    },
    handler: (request) => listRequestedShifts(request.employeeContext, request.query),
  });

  api.get('/team/shift-requests/:id', {
    config: access.managers,
    schema: {
      summary: 'Read a shift request and its decision',
      params: requestParamsSchema,
      response: { 200: shiftRequestSchema },
    },
    handler: (request) => getTeamShiftRequest(request.employeeContext, request.params.id),
  });

  api.get('/team/leave-requests', {
    config: access.managers,
    schema: {
      summary: 'List the leave requests that wait for the desktop system',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(teamLeaveRequestSchema) },
    },
    handler: (request) => listTeamLeaveRequests(request.employeeContext, request.query),
  });
}
