import { createPageSchema, dateRangeQuerySchema } from '@shiftlark/domain/schemas/common';
import { publishCountsSchema, publishQuerySchema } from '@shiftlark/domain/schemas/publish';
import { shiftSchema, shiftsPublishSchema } from '@shiftlark/domain/schemas/shift';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { PUBLISH_BODY_LIMIT_BYTES } from '../http/limits';
import { publishShifts } from '../services/roster/shiftPublishService';
import { listShifts } from '../services/roster/shiftService';

export function registerShiftRoutes(api: Api): void {
  api.get('/shifts', {
    config: access.employees,
    schema: {
      summary: "List the caller's shifts",
      querystring: dateRangeQuerySchema,
      response: { 200: createPageSchema(shiftSchema) },
    },
    handler: (request) => listShifts(request.employeeContext, request.query),
  });

  api.put('/connector/shifts', {
    config: access.connector,
    bodyLimit: PUBLISH_BODY_LIMIT_BYTES,
    schema: {
      summary: 'Publish shifts',
      querystring: publishQuerySchema,
      body: shiftsPublishSchema,
      response: { 200: publishCountsSchema },
    },
    handler: (request) =>
      publishShifts(request.businessContext, { ...request.body, ...request.query }),
  });
}
