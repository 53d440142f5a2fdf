import { createPageSchema, employeeRangeQuerySchema } from '@shiftlark/domain/schemas/common';
import { timesheetSchema } from '@shiftlark/domain/schemas/timesheet';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { listTimesheets } from '../services/timesheets/timesheetService';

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
}
