import {
  type ExportedShiftRequest,
  exportedShiftRequestSchema,
} from '@shiftlark/domain/schemas/exportBatch';
import {
  type AppDecision,
  appDecisionSchema,
  type DueHours,
  dueHoursSchema,
  type Overview,
  overviewSchema,
  type PendingRequests,
  pendingRequestsSchema,
} from '@shiftlark/domain/schemas/overview';

import type { Session } from '../session';

export function fetchOverview({ api }: Session): Promise<Overview> {
  return api.sendRequest('GET', '/connector/overview', overviewSchema);
}

export function fetchDueHours({ api }: Session, endDate: string): Promise<DueHours> {
  return api.sendRequest('GET', `/connector/due-hours?to=${endDate}`, dueHoursSchema);
}

export function fetchPendingRequests({ api }: Session): Promise<PendingRequests> {
  return api.sendRequest('GET', '/connector/pending-requests', pendingRequestsSchema);
}

export function listAppDecisions({ api }: Session): Promise<AppDecision[]> {
  return api.listItems('/connector/app-decisions', appDecisionSchema);
}

export function listAppDeclines({ api }: Session): Promise<ExportedShiftRequest[]> {
  return api.listItems('/connector/app-declines', exportedShiftRequestSchema);
}
