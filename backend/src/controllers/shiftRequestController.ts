import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { requestDecisionSchema, requestParamsSchema } from '@shiftlark/domain/schemas/request';
import {
  newShiftRequestSchema,
  ownShiftRequestSchema,
  shiftRequestSchema,
} from '@shiftlark/domain/schemas/shiftRequest';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { decideRequest, withdrawRequest } from '../services/requests/requestService';
import {
  listShiftRequests,
  requestShift,
  shiftRequestKind,
} from '../services/requests/shiftRequest';

const decisionRouteSchema = {
  params: requestParamsSchema,
  body: requestDecisionSchema,
  response: { 200: shiftRequestSchema },
};

export function registerShiftRequestRoutes(api: Api): void {
  api.get('/shift-requests', {
    config: access.employees,
    schema: {
      summary: "List the caller's requests for shifts that have not ended",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(ownShiftRequestSchema) },
    },
    handler: (request) => listShiftRequests(request.employeeContext, request.query),
  });

  api.post('/shift-requests', {
    config: access.employees,
    schema: {
      summary: 'Request an available shift',
      body: newShiftRequestSchema,
      response: { 200: shiftRequestSchema },
    },
    handler: (request) => requestShift(request.employeeContext, request.body.shiftId),
  });

  api.post('/shift-requests/:id/withdrawal', {
    config: access.employees,
    schema: {
      summary: 'Withdraw a pending shift request',
      params: requestParamsSchema,
      response: { 200: shiftRequestSchema },
    },
    handler: (request) =>
      withdrawRequest(request.employeeContext, shiftRequestKind, request.params.id),
  });

  api.post('/shift-requests/:id/decision', {
    config: access.managers,
    schema: { summary: 'Decide a request for a shift or for cover', ...decisionRouteSchema },
    handler: (request) =>
      decideRequest(request.employeeContext, shiftRequestKind, request.params.id, request.body),
  });

  api.post('/connector/shift-requests/:id/decision', {
    config: access.connector,
    schema: { summary: 'Decide a request for a published shift', ...decisionRouteSchema },
    handler: (request) =>
      decideRequest(request.businessContext, shiftRequestKind, request.params.id, request.body),
  });
}
