import { businessSchema, businessUpdateSchema } from '@shiftlark/domain/schemas/business';
import { createPageSchema, externalIdSchema } from '@shiftlark/domain/schemas/common';
import { fileProblemReportSchema, fileProblemSchema } from '@shiftlark/domain/schemas/fileProblem';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { updateBusiness } from '../services/accounts/businessService';
import { listFileProblems, saveFileProblemReport } from '../services/team/fileProblemService';

export function registerBusinessRoutes(api: Api): void {
  api.get('/connector/business', {
    config: access.connector,
    schema: { summary: "Read the business's settings", response: { 200: businessSchema } },
    handler: (request) => request.businessContext.business,
  });

  api.patch('/connector/business', {
    config: access.connector,
    schema: {
      summary: "Change the business's settings",
      body: businessUpdateSchema,
      response: { 200: businessSchema },
    },
    handler: (request) => updateBusiness(request.businessContext, request.body),
  });

  api.put('/connector/file-problems/:sourceId', {
    config: access.connector,
    schema: {
      summary: 'Report the files that one source could not publish',
      description: 'Replaces the previous report of `sourceId`.',
      params: z.object({ sourceId: externalIdSchema }),
      body: fileProblemReportSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await saveFileProblemReport(request.businessContext, request.params.sourceId, request.body);
      return reply.code(204).send();
    },
  });

  api.get('/file-problems', {
    config: access.managers,
    schema: {
      summary: 'List the files that the connector could not publish',
      response: { 200: createPageSchema(fileProblemSchema) },
    },
    handler: (request) => listFileProblems(request.businessContext),
  });
}
