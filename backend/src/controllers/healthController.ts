import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { checkHealth } from '../services/healthService';

export function registerHealthRoutes(api: Api): void {
  api.get('/health', {
    config: access.anyone,
    schema: {
      summary: 'Check that the database responds',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: (request) => checkHealth(request.context),
  });
}
