import { candidateReferenceSchema, shiftCoverSchema } from '@shiftlark/domain/schemas/cover';
import { shiftParamsSchema } from '@shiftlark/domain/schemas/shift';
import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  assignCandidate,
  getShiftCover,
  sendDirectOffer,
  withdrawDirectOffer,
} from '../services/cover/coverService';

const candidateRouteSchema = { params: shiftParamsSchema, body: candidateReferenceSchema };

export function registerCoverRoutes(api: Api): void {
  api.get('/shifts/:id/cover', {
    config: access.managers,
    schema: {
      summary: "Read a shift's employee and absences, and who is free to take it",
      params: shiftParamsSchema,
      response: { 200: shiftCoverSchema },
    },
    handler: (request) => getShiftCover(request.employeeContext, request.params.id),
  });

  api.post('/shifts/:id/assignment', {
    config: access.managers,
    schema: {
      summary: 'Give an uncovered shift to an employee, as an approved request',
      ...candidateRouteSchema,
      response: { 200: shiftRequestSchema },
    },
    handler: (request) =>
      assignCandidate(request.employeeContext, request.params.id, request.body.employeeId),
  });

  api.post('/shifts/:id/direct-offer', {
    config: access.managers,
    schema: {
      summary: 'Offer an uncovered shift to an employee',
      ...candidateRouteSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await sendDirectOffer(request.employeeContext, request.params.id, request.body.employeeId);
      return reply.code(204).send();
    },
  });

  api.post('/shifts/:id/direct-offer/withdrawal', {
    config: access.managers,
    schema: {
      summary: 'Withdraw the offer of a shift to an employee',
      ...candidateRouteSchema,
      response: { 204: z.undefined() },
    },
    handler: async ({ employeeContext, params, body }, reply) => {
      await withdrawDirectOffer(employeeContext, params.id, body.employeeId);
      return reply.code(204).send();
    },
  });
}
