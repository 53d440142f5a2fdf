import { createPageSchema, employeeRangeQuerySchema } from '@shiftlark/domain/schemas/common';
import { rosteredShiftSchema, timesheetSchema } from '@shiftlark/domain/schemas/timesheet';
import {
  timesheetRecordsQuerySchema,
  timesheetRecordsSchema,
} from '@shiftlark/domain/schemas/timesheetRecords';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { getTimesheetRecords } from '../services/timesheets/timesheetRecordsService';
import { listRosteredShifts, listTimesheets } from '../services/timesheets/timesheetService';

export function registerTimesheetRoutes(api: Api): void {
  api.get('/timesheets', {
    config: access.employees,
    schema: {
      summary: 'List timesheets',
      querystring: employeeRangeQuerySchema,
      response: { 200: createPageSchema(timesheetSchema) },
    },
    handler: (request) => listTimesheets(request.employeeContext, request.query),
  });

  api.get('/timesheet-records', {
    config: access.employees,
    schema: {
      summary: 'Get timesheets with their clock events, corrections and rostered times',
      querystring: timesheetRecordsQuerySchema,
      response: { 200: timesheetRecordsSchema },
    },
    handler: (request) => getTimesheetRecords(request.employeeContext, request.query),
  });

  api.get('/timesheets/rostered-shifts', {
    config: access.employees,
    schema: {
      summary: 'List the rostered times that timesheets are compared with',
      querystring: employeeRangeQuerySchema,
      response: { 200: createPageSchema(rosteredShiftSchema) },
    },
    handler: (request) => listRosteredShifts(request.employeeContext, request.query),
  });
}
