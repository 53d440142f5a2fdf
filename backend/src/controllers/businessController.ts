import { businessSchema, businessUpdateSchema } from '@shiftlark/domain/schemas/business';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { updateBusiness } from '../services/accounts/businessService';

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
}
