import { createPageSchema, employeeRangeQuerySchema } from '@shiftlark/domain/schemas/common';
import {
  correctionDecisionSchema,
  correctionInputSchema,
  correctionSchema,
} from '@shiftlark/domain/schemas/correction';
import { requestParamsSchema } from '@shiftlark/domain/schemas/request';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { correctionKind, listCorrections, submitCorrection } from '../services/requests/correction';
import { decideRequest, withdrawRequest } from '../services/requests/requestService';

export function registerCorrectionRoutes(api: Api): void {
  api.get('/timesheet-corrections', {
    config: access.employees,
    schema: {
      summary: 'List corrections, oldest first',
      querystring: employeeRangeQuerySchema,
      response: { 200: createPageSchema(correctionSchema) },
    },
    handler: (request) => listCorrections(request.employeeContext, request.query),
  });

  api.post('/timesheet-corrections', {
    config: access.employees,
    schema: {
      summary: "Request a correction, or as a manager correct an employee's date; safe to retry",
      description:
        '`workPeriods` replace those in `replacedShiftOnEventIds`, by default all of the date. `correctedStart` moves one start instead.',
      body: correctionInputSchema,
      response: { 200: correctionSchema },
    },
    handler: (request) => submitCorrection(request.employeeContext, request.body),
  });

  api.post('/timesheet-corrections/:id/decision', {
    config: access.managers,
    schema: {
      summary: 'Approve a pending correction, or decline it with a reason',
      params: requestParamsSchema,
      body: correctionDecisionSchema,
      response: { 200: correctionSchema },
    },
    handler: (request) =>
      decideRequest(request.employeeContext, correctionKind, request.params.id, request.body),
  });

  api.post('/timesheet-corrections/:id/withdrawal', {
    config: access.employees,
    schema: {
      summary: "Withdraw the caller's pending correction",
      params: requestParamsSchema,
      response: { 200: correctionSchema },
    },
    handler: (request) =>
      withdrawRequest(request.employeeContext, correctionKind, request.params.id),
  });
}
