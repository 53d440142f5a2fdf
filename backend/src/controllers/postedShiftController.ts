import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { newPostedShiftSchema } from '@shiftlark/domain/schemas/postedShift';
import { shiftParamsSchema, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { shiftWithRequestsSchema } from '@shiftlark/domain/schemas/teamRequest';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  cancelPostedShift,
  listPostedShifts,
  postShift,
} from '../services/roster/postedShiftService';

export function registerPostedShiftRoutes(api: Api): void {
  api.get('/posted-shifts', {
    config: access.managers,
    schema: {
      summary: 'List the upcoming shifts that managers posted, with their requests',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(shiftWithRequestsSchema) },
    },
    handler: (request) => listPostedShifts(request.employeeContext, request.query),
  });

  api.post('/posted-shifts', {
    config: access.managers,
    schema: {
      summary: 'Post an available shift',
      body: newPostedShiftSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) => postShift(request.employeeContext, request.body),
  });

  api.post('/posted-shifts/:id/cancellation', {
    config: access.managers,
    schema: {
      summary: 'Cancel a posted shift',
      params: shiftParamsSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) => cancelPostedShift(request.employeeContext, request.params.id),
  });
}
