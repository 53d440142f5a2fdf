import { createPageSchema } from '@shiftlark/domain/schemas/common';
import { publishQuerySchema, publishResponseSchema } from '@shiftlark/domain/schemas/publish';
import {
  publishedWorkSiteSchema,
  workSiteSchema,
  workSitesPublishSchema,
} from '@shiftlark/domain/schemas/workSite';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { createPublishOptions } from '../http/validation';
import { listOwnWorkSites, publishWorkSites } from '../services/workSites/workSiteService';

export function registerWorkSiteRoutes(api: Api): void {
  api.get('/work-sites', {
    config: access.employees,
    schema: {
      summary: "List the work sites of the caller's current and upcoming shifts",
      response: { 200: createPageSchema(workSiteSchema) },
    },
    handler: (request) => listOwnWorkSites(request.employeeContext),
  });

  api.put('/connector/work-sites', {
    config: access.connector,
    ...createPublishOptions('workSites', publishedWorkSiteSchema),
    schema: {
      summary: 'Publish work sites',
      querystring: publishQuerySchema,
      body: workSitesPublishSchema,
      response: { 200: publishResponseSchema },
    },
    handler: (request) =>
      publishWorkSites(request.businessContext, { ...request.body, ...request.query }),
  });
}
