import type { Business } from '@shiftlark/domain/schemas/business';
import { exportedRequestsSchema } from '@shiftlark/domain/schemas/exportBatch';
import type { RequestEndReason } from '@shiftlark/domain/schemas/shiftRequest';
import { z } from 'zod';

import { type ApiClient, ApiResponseError } from '../api/ApiClient';
import { type EmployeeRequest, listRequests } from './requestKinds';

const SKIP_REASONS_BY_ERROR_CODE: Record<string, string> = {
  request_not_pending: 'the request has just been decided or withdrawn',
  shift_unavailable: 'the shift has been filled or cancelled, or has started',
  shift_overlap: 'the employee has another shift at that time',
  employment_ended: "it is after the employee's End date",
  account_suspended: "the employee's access is suspended",
};

const SKIP_REASONS_BY_END_REASON: Record<RequestEndReason, string> = {
  shift_filled: 'the shift went to someone else',
  shift_cancelled: 'the shift was cancelled',
  shift_changed: 'the shift changed after the request was made',
  shift_overlap: 'the employee has another shift at that time',
  offer_ended: 'the shift no longer needs cover',
};

export interface Decision {
  request: EmployeeRequest;
  isApproved: boolean;
  reason: string | undefined;
}

/** Omits each of `ids` that is not a request of the business. */
export async function lookUpRequests(
  ids: string[],
  { api, business }: { api: ApiClient; business: Business },
): Promise<EmployeeRequest[]> {
  const path = '/connector/requests/lookup';
  const lists = await api.sendRequest('POST', path, exportedRequestsSchema, { ids });
  return listRequests(lists, business);
}

/** Returns why the decision was skipped, or null when it applies. */
export async function sendDecision(
  { request, isApproved, reason }: Decision,
  { api, isDryRun }: { api: ApiClient; isDryRun?: boolean },
): Promise<string | null> {
  const { path, approvedStatus, declinedStatus } = request.kind;
  const status = isApproved ? approvedStatus : declinedStatus;
  if (request.decidedByName) {
    const action = request.endReason ? 'given the shift to someone else' : `${request.status} it`;
    return `${request.decidedByName} had already ${action} in the app`;
  }
  if (request.status === status) return null;
  if (request.endReason) return SKIP_REASONS_BY_END_REASON[request.endReason];
  if (request.status !== 'pending') return `the request was already ${request.status}`;
  if (isDryRun) return null;

  try {
    await api.sendRequest('POST', `${path}/${request.id}/decision`, z.object({}), {
      status,
      reason,
    });
    return null;
  } catch (error) {
    if (!(error instanceof ApiResponseError)) throw error;
    const { code, message } = error.response;
    return SKIP_REASONS_BY_ERROR_CODE[code] ?? `the Shiftlark server refused it (${message})`;
  }
}
