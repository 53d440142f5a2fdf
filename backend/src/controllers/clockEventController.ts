import {
  clockEventBatchSchema,
  clockEventSchema,
  syncResponseSchema,
} from '@shiftlark/domain/schemas/clockEvent';
import { createPageSchema, employeeRangeQuerySchema } from '@shiftlark/domain/schemas/common';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  listClockEvents,
  listLatestClockEvents,
  listRejectedClockEvents,
} from '../services/clock/clockEventService';
import { syncClockEvents } from '../services/clock/clockSyncService';

export function registerClockEventRoutes(api: Api): void {
  api.post('/clock-events', {
    config: access.employees,
    schema: {
      summary: "Sync a batch of the caller's clock events; safe to retry",
      body: clockEventBatchSchema,
      response: { 200: syncResponseSchema },
    },
    handler: (request) => syncClockEvents(request.employeeContext, request.body),
  });

  api.get('/clock-events', {
    config: access.employees,
    schema: {
      summary: 'List accepted and rejected clock events',
      querystring: employeeRangeQuerySchema,
      response: { 200: createPageSchema(clockEventSchema) },
    },
    handler: (request) => listClockEvents(request.employeeContext, request.query),
  });

  api.get('/clock-events/latest', {
    config: access.employees,
    schema: {
      summary: "List the clock events on the date of the caller's latest work period",
      response: { 200: createPageSchema(clockEventSchema) },
    },
    handler: (request) => listLatestClockEvents(request.employeeContext),
  });

  api.get('/clock-events/rejected', {
    config: access.employees,
    schema: {
      summary: "List the caller's rejected events that are neither corrected nor dismissed",
      response: { 200: createPageSchema(clockEventSchema) },
    },
    handler: (request) => listRejectedClockEvents(request.employeeContext),
  });
}
