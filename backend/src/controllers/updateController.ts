import { updatesSchema } from '@shiftlark/domain/schemas/updates';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import { getUpdates } from '../services/updates/updateService';

export function registerUpdateRoutes(api: Api): void {
  api.get('/me/updates', {
    config: access.employees,
    schema: {
      summary:
        "Get waiting notifications, the unread count and the revisions of the caller's records",
      response: { 200: updatesSchema },
    },
    handler: (request) => getUpdates(request.employeeContext),
  });
}
