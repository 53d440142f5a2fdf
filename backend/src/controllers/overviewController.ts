import { createPageSchema, pageQuerySchema } from '@shiftlark/domain/schemas/common';
import { exportedShiftRequestSchema } from '@shiftlark/domain/schemas/exportBatch';
import {
  appDecisionSchema,
  dueHoursQuerySchema,
  dueHoursSchema,
  overviewSchema,
  pendingRequestsSchema,
} from '@shiftlark/domain/schemas/overview';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { listAppDecisions, listAppDeclines } from '../services/overview/appDecisionService';
import { getOverview, sumDueHours } from '../services/overview/overviewService';
import { listPendingRequests } from '../services/overview/pendingRequestService';

export function registerOverviewRoutes(api: Api): void {
  api.get('/connector/overview', {
    config: access.connector,
    schema: {
      summary: 'Count pending requests, and read how far each kind of published data reaches',
      response: { 200: overviewSchema },
    },
    handler: (request) => getOverview(request.businessContext),
  });

  api.get('/connector/due-hours', {
    config: access.connector,
    schema: {
      summary: 'Total the hours that an export up to a date would hold',
      querystring: dueHoursQuerySchema,
      response: { 200: dueHoursSchema },
    },
    handler: (request) => sumDueHours(request.businessContext, request.query.to),
  });

  api.get('/connector/pending-requests', {
    config: access.connector,
    schema: {
      summary: 'List the requests that the desktop system has to decide, with their context',
      response: { 200: pendingRequestsSchema },
    },
    handler: (request) => listPendingRequests(request.businessContext),
  });

  api.get('/connector/app-decisions', {
    config: access.connector,
    schema: {
      summary: "List the managers' changes to the roster that the desktop system has not published",
      description: 'Each is listed until 45 days after its shift ends.',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(appDecisionSchema) },
    },
    handler: (request) => listAppDecisions(request.businessContext, request.query),
  });

  api.get('/connector/app-declines', {
    config: access.connector,
    schema: {
      summary: 'List the requests for published shifts that managers declined recently',
      description: 'Each is listed until 7 days after its shift ends.',
      response: { 200: createPageSchema(exportedShiftRequestSchema) },
    },
    handler: (request) => listAppDeclines(request.businessContext),
  });
}
