import {
  createPageSchema,
  dateRangeQuerySchema,
  dateRangeSchema,
} from '@shiftlark/domain/schemas/common';
import {
  consumerReplacementSchema,
  exportBatchSchema,
  exportConsumerSchema,
  exportedRequestsSchema,
  exportOptionsSchema,
  requestLookupSchema,
} from '@shiftlark/domain/schemas/exportBatch';
import {
  batchPreviewSchema,
  employeeRosterSchema,
  exportedTimesheetsSchema,
  timesheetLookupSchema,
} from '@shiftlark/domain/schemas/exportPreview';
import { timesheetExceptionSchema } from '@shiftlark/domain/schemas/timesheetException';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { PUBLISH_BODY_LIMIT_BYTES } from '../http/limits';
import { replaceConsumer } from '../services/exports/consumerService';
import { listTimesheetExceptions } from '../services/exports/exceptionService';
import { acknowledgeBatch, getOrCreateBatch } from '../services/exports/exportBatchService';
import { findExportedTimesheets, previewBatch } from '../services/exports/previewService';
import { findRequests } from '../services/exports/requestExport';
import { listRosteredHours } from '../services/exports/rosteredHoursService';

export function registerExportRoutes(api: Api): void {
  api.post('/connector/exports', {
    config: access.connector,
    schema: {
      summary: 'Get the unacknowledged export batch, or a new one; 204 when nothing is new',
      body: exportOptionsSchema.nullish(),
      response: { 200: exportBatchSchema, 204: z.undefined() },
    },
    handler: async (request, reply) => {
      const batch = await getOrCreateBatch(request.businessContext, request.body ?? {});
      return batch ?? reply.code(204).send();
    },
  });

  api.post('/connector/exports/:id/ack', {
    config: access.connector,
    schema: {
      summary: 'Acknowledge that an export batch is stored; safe to repeat',
      params: exportBatchSchema.pick({ id: true }),
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await acknowledgeBatch(request.businessContext, request.params.id);
      return reply.code(204).send();
    },
  });

  api.put('/connector/export-consumer', {
    config: access.connector,
    schema: {
      summary: "Replace the one consumer that receives the business's export batches",
      body: exportConsumerSchema,
      response: { 200: consumerReplacementSchema },
    },
    handler: (request) => replaceConsumer(request.businessContext, request.body),
  });

  api.get('/connector/export-preview', {
    config: access.connector,
    schema: {
      summary: 'Read the timesheets that an export of a pay period would hold',
      querystring: dateRangeSchema,
      response: { 200: batchPreviewSchema },
    },
    handler: (request) => previewBatch(request.businessContext, request.query),
  });

  api.post('/connector/exported-timesheets/lookup', {
    config: access.connector,
    schema: {
      summary: 'Read by id the timesheets that are unchanged since their export',
      body: timesheetLookupSchema,
      response: { 200: exportedTimesheetsSchema },
    },
    handler: (request) => findExportedTimesheets(request.businessContext, request.body.ids),
  });

  api.get('/connector/rostered-hours', {
    config: access.connector,
    schema: {
      summary: "List each employee's rostered minutes and leave in a pay period",
      querystring: dateRangeQuerySchema,
      response: { 200: createPageSchema(employeeRosterSchema) },
    },
    handler: (request) => listRosteredHours(request.businessContext, request.query),
  });

  api.get('/connector/timesheet-exceptions', {
    config: access.connector,
    schema: {
      summary: 'List the dates whose hours payroll would miss or should check',
      querystring: dateRangeQuerySchema,
      response: { 200: createPageSchema(timesheetExceptionSchema) },
    },
    handler: (request) => listTimesheetExceptions(request.businessContext, request.query),
  });

  api.post('/connector/requests/lookup', {
    config: access.connector,
    bodyLimit: PUBLISH_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Read requests of any kind by id, as they are now',
      body: requestLookupSchema,
      response: { 200: exportedRequestsSchema },
    },
    handler: (request) => findRequests(request.businessContext, request.body.ids),
  });
}
