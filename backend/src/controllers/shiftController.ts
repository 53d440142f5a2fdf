import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { publishQuerySchema } from '@shiftlark/domain/schemas/publish';
import {
  publishedShiftSchema,
  rosterAcknowledgementSchema,
  shiftAcknowledgementSchema,
  shiftParamsSchema,
  shiftQuerySchema,
  shiftSchema,
  shiftsPublishResponseSchema,
  shiftsPublishSchema,
} from '@shiftlark/domain/schemas/shift';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import {
  acknowledgeChanges,
  acknowledgeShiftChange,
} from '../services/roster/acknowledgementService';
import { setCoverOffer } from '../services/roster/coverOfferService';
import { publishShifts } from '../services/roster/shiftPublishService';
import { getShift, listChangedShifts, listShifts } from '../services/roster/shiftService';

export function registerShiftRoutes(api: Api): void {
  api.get('/shifts', {
    config: access.employees,
    schema: {
      summary: "List the caller's shifts, or the available ones",
      description:
        'A shift that a colleague offers for cover has a null `employeeId` and empty `notes`.',
      querystring: shiftQuerySchema,
      response: { 200: createPageSchema(shiftSchema) },
    },
    handler: (request) => listShifts(request.employeeContext, request.query),
  });

  api.get('/shifts/:id', {
    config: access.employees,
    schema: {
      summary: "Read one of the caller's shifts",
      params: shiftParamsSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) => getShift(request.employeeContext, request.params.id),
  });

  api.get('/changed-shifts', {
    config: access.employees,
    schema: {
      summary: "List the caller's shifts that have a change to acknowledge",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(shiftSchema) },
    },
    handler: (request) => listChangedShifts(request.employeeContext, request.query),
  });

  api.post('/shifts/:id/acknowledgement', {
    config: access.employees,
    schema: {
      summary: 'Acknowledge a change to a shift',
      params: shiftParamsSchema,
      body: shiftAcknowledgementSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) =>
      acknowledgeShiftChange(request.employeeContext, request.params.id, request.body.changeId),
  });

  api.post('/roster-changes/acknowledgement', {
    config: access.employees,
    schema: {
      summary: 'Acknowledge changes to shifts and leave',
      body: rosterAcknowledgementSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await acknowledgeChanges(request.employeeContext, request.body.changeIds);
      return reply.code(204).send();
    },
  });

  api.post('/shifts/:id/cover-offer', {
    config: access.employees,
    schema: {
      summary: "Offer one of the caller's shifts for cover",
      description:
        'Returns 409 `shift_started`, or `shift_not_rostered` for a cancelled or reassigned shift.',
      params: shiftParamsSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) =>
      setCoverOffer(request.employeeContext, request.params.id, { isOffered: true }),
  });

  api.post('/shifts/:id/cover-offer/withdrawal', {
    config: access.employees,
    schema: {
      summary: 'Withdraw an offer for cover, and end its pending requests',
      params: shiftParamsSchema,
      response: { 200: shiftSchema },
    },
    handler: (request) =>
      setCoverOffer(request.employeeContext, request.params.id, { isOffered: false }),
  });

  api.put('/connector/shifts', {
    config: access.connector,
    ...createPublishOptions('shifts', publishedShiftSchema),
    schema: {
      summary: 'Publish shifts',
      querystring: publishQuerySchema,
      body: shiftsPublishSchema,
      response: { 200: shiftsPublishResponseSchema },
    },
    handler: (request) =>
      publishShifts(request.businessContext, { ...request.body, ...request.query }),
  });
}
