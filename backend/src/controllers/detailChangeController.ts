import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  detailChangeDecisionSchema,
  detailChangeInputSchema,
  detailChangeSchema,
} from '@shiftlark/domain/schemas/detailChange';
import { requestParamsSchema } from '@shiftlark/domain/schemas/request';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  detailChangeKind,
  listDetailChanges,
  requestDetailChange,
} from '../services/requests/detailChange';
import { decideRequest, withdrawRequest } from '../services/requests/requestService';

export function registerDetailChangeRoutes(api: Api): void {
  api.post('/detail-changes', {
    config: access.employees,
    schema: {
      summary: "Request a change to the caller's details; null clears a field; safe to retry",
      body: detailChangeInputSchema,
      response: { 200: detailChangeSchema },
    },
    handler: (request) => requestDetailChange(request.employeeContext, request.body),
  });

  api.get('/detail-changes', {
    config: access.employees,
    schema: {
      summary: "List the caller's detail changes, newest first",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(detailChangeSchema) },
    },
    handler: (request) => listDetailChanges(request.employeeContext, request.query),
  });

  api.post('/detail-changes/:id/withdrawal', {
    config: access.employees,
    schema: {
      summary: "Withdraw the caller's pending detail change",
      params: requestParamsSchema,
      response: { 200: detailChangeSchema },
    },
    handler: (request) =>
      withdrawRequest(request.employeeContext, detailChangeKind, request.params.id),
  });

  api.post('/connector/detail-changes/:id/decision', {
    config: access.connector,
    schema: {
      summary: 'Accept or reject a pending detail change',
      params: requestParamsSchema,
      body: detailChangeDecisionSchema,
      response: { 200: detailChangeSchema },
    },
    handler: (request) =>
      decideRequest(request.businessContext, detailChangeKind, request.params.id, request.body),
  });
}
