import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import { exportedRequestsSchema } from '@shiftlark/domain/schemas/exportBatch';
import type { RequestEndReason } from '@shiftlark/domain/schemas/shiftRequest';
import { z } from 'zod';

import { ApiResponseError } from '../../api/ApiClient';
import { formatCount, formatNumber } from '../../formatting';
import {
  REQUEST_COLUMNS,
  type RequestValues,
  UNKNOWN_REQUEST_MESSAGE,
} from '../../requests/requestColumns';
import { type EmployeeRequest, listRequests } from '../../requests/requestKinds';
import type { Table } from '../../table/Table';
import type { TextRow } from '../../table/TextTable';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';

const SKIP_REASONS_BY_ERROR_CODE: Record<string, string> = {
  shift_unavailable: 'the shift has been filled or cancelled, or has started',
  shift_overlap: 'the employee has another shift at that time',
  employment_ended: "it is after the employee's End date",
};

const SKIP_REASONS_BY_END_REASON: Record<RequestEndReason, string> = {
  shift_filled: 'the shift went to someone else',
  shift_cancelled: 'the shift was cancelled',
  shift_changed: 'the shift changed after the request was made',
  shift_overlap: 'the employee has another shift at that time',
  offer_ended: 'the shift no longer needs cover',
};

interface Decision {
  row: TextRow;
  request: EmployeeRequest;
  isApproved: boolean;
  reason: string | undefined;
}

/** Returns the rows that have a Decision, and adds an error for each unknown Request ID among them. */
async function readDecisions(
  table: Table<RequestValues>,
  { api, business }: FileContext,
): Promise<Decision[]> {
  const rows = table.selectRows('id', 'isApproved');
  const lists = await api.sendRequest(
    'POST',
    '/connector/requests/lookup',
    exportedRequestsSchema,
    {
      ids: rows.map(({ values }) => values.id),
    },
  );
  const requestsById = new Map(
    listRequests(lists, business).map((request) => [request.id, request]),
  );

  const decisions: Decision[] = [];
  for (const row of rows) {
    const { id, isApproved, reason } = row.values;
    if (isApproved === null) continue;
    const request = requestsById.get(id);
    if (request) decisions.push({ row, request, isApproved, reason });
    else table.addError(row, 'id', UNKNOWN_REQUEST_MESSAGE);
  }
  return decisions;
}

function checkOneApprovalPerShift(decisions: Decision[], table: Table<RequestValues>): void {
  const approvalsByShiftId = new Map<string, Decision>();
  for (const decision of decisions) {
    const { id, shiftId, status } = decision.request;
    if (!decision.isApproved || !shiftId || status !== 'pending') continue;
    const firstApproval = approvalsByShiftId.get(shiftId) ?? decision;
    approvalsByShiftId.set(shiftId, firstApproval);
    if (firstApproval.request.id !== id) {
      const message = `gives away the same shift as row ${firstApproval.row.rowNumber}. Say yes to only one`;
      table.addError(decision.row, 'isApproved', message);
    }
  }
}

/** Returns why the decision was skipped, or null when it applies. */
async function sendDecision(
  { request, isApproved, reason }: Decision,
  { api, isDryRun }: FileContext,
): Promise<string | null> {
  const { path, approvedStatus, declinedStatus } = request.kind;
  const status = isApproved ? approvedStatus : declinedStatus;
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

/** A decision that came too late is a note and not an error, because no edit of the file can fix it. */
async function publishDecisions(
  table: Table<RequestValues>,
  context: FileContext,
): Promise<PublishResult> {
  table.checkUnique('id');
  const decisions = await readDecisions(table, context);
  checkOneApprovalPerShift(decisions, table);
  const rows = table.requireValidRows();

  let sentCount = 0;
  for (const decision of decisions) {
    const skipReason = await sendDecision(decision, context);
    if (skipReason === null) {
      sentCount += 1;
    } else {
      const message = `was skipped, because ${skipReason}`;
      table.addNote(decision.row, 'isApproved', message);
    }
  }
  const summary = [
    `${formatCount(sentCount, 'decision')} ${context.isDryRun ? 'would be sent' : 'sent'}`,
    `${formatNumber(decisions.length - sentCount)} skipped`,
    `${formatNumber(rows.length - decisions.length)} left undecided.`,
  ].join(', ');
  return { summary };
}

export const requestsFile = defineFileKind({
  prefix: 'requests',
  encoding: 'utf-8',
  columns: REQUEST_COLUMNS,
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  listRecordKeys: (table) => table.listDistinctValues('id'),
  publishTable: publishDecisions,
});
