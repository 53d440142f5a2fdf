import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';

import { formatCount, formatNumber } from '../../formatting';
import { type Decision, lookUpRequests, sendDecision } from '../../requests/decisions';
import {
  REQUEST_COLUMNS,
  type RequestValues,
  UNKNOWN_REQUEST_MESSAGE,
} from '../../requests/requestColumns';
import type { Table } from '../../table/Table';
import type { TextRow } from '../../table/TextTable';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';

interface DecisionRow extends Decision {
  row: TextRow;
}

/** Returns the rows that have a Decision, and adds an error for each unknown Request ID among them. */
async function readDecisions(
  table: Table<RequestValues>,
  context: FileContext,
): Promise<DecisionRow[]> {
  const rows = table.selectRows('id', 'isApproved');
  const ids = rows.map(({ values }) => values.id);
  const requests = await lookUpRequests(ids, context);
  const requestsById = new Map(requests.map((request) => [request.id, request]));

  const decisions: DecisionRow[] = [];
  for (const row of rows) {
    const { id, isApproved, reason } = row.values;
    if (isApproved === null) continue;
    const request = requestsById.get(id);
    if (request) decisions.push({ row, request, isApproved, reason });
    else table.addError(row, 'id', UNKNOWN_REQUEST_MESSAGE);
  }
  return decisions;
}

function checkOneApprovalPerShift(decisions: DecisionRow[], table: Table<RequestValues>): void {
  const approvalsByShiftId = new Map<string, DecisionRow>();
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
