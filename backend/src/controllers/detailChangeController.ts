import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  detailChangeDecisionSchema,
  detailChangeInputSchema,
  detailChangeSchema,
} from '@shiftlark/domain/schemas/detailChange';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { decideDetailChange } from '../services/details/detailChangeDecisionService';
import { listDetailChanges, requestDetailChange } from '../services/details/detailChangeService';

export function registerDetailChangeRoutes(api: Api): void {
  api.post('/detail-changes', {
    config: access.employees,
    schema: {
      summary: "Request a change to the caller's details; null clears a field",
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

  api.post('/connector/detail-changes/:id/decision', {
    config: access.connector,
    schema: {
      summary: 'Accept or reject a pending detail change',
      params: detailChangeSchema.pick({ id: true }),
      body: detailChangeDecisionSchema,
      response: { 200: detailChangeSchema },
    },
    handler: (request) =>
      decideDetailChange(request.businessContext, request.params.id, request.body),
  });
}
