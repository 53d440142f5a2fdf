import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { isSameDecimal } from '@shiftlark/domain/decimal';
import {
  isPlausibleBalanceDate,
  type LeaveBalancesPublish,
} from '@shiftlark/domain/schemas/leaveBalance';
import type {
  PublishQuery,
  PublishResponse,
  PublishWarning,
} from '@shiftlark/domain/schemas/publish';
import { type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBalanceRow, leaveBalances } from '../../models/leaveBalances';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { buildPublishResponse, type PublishOutcome, resolveEmployeeIds } from '../publishing';

const PUBLISHED_FIELDS = ['type', 'hours', 'asOf'] as const;

type BalanceRow = LeaveBalanceRow & { employeeExternalId: string; removed?: boolean };

interface BalanceChange {
  /** Null for a balance that `replaceTypes` removes. */
  rowIndex: number | null;
  row: BalanceRow;
  storedRow: LeaveBalanceRow | undefined;
  outcome: PublishOutcome;
}

function getBalanceKey({ employeeId, type }: LeaveBalanceRow): string {
  return `${employeeId}/${type.toLowerCase()}`;
}

function determineOutcome(
  row: BalanceRow,
  storedRow: LeaveBalanceRow | undefined,
  today: string,
): PublishOutcome {
  if (!storedRow) return row.removed ? 'unchanged' : 'added';
  if (row.removed) return 'cancelled';
  // A stored date that is too far ahead is a mistake, and must not block its own correction.
  if (row.asOf < storedRow.asOf && isPlausibleBalanceDate(storedRow.asOf, today))
    return 'unchanged';
  const isUnchanged = row.asOf === storedRow.asOf && isSameDecimal(row.hours, storedRow.hours);
  return isUnchanged ? 'unchanged' : 'changed';
}

function planListedChanges(
  rows: BalanceRow[],
  storedRows: LeaveBalanceRow[],
  today: string,
): BalanceChange[] {
  const storedRowsByKey = new Map(storedRows.map((row) => [getBalanceKey(row), row]));
  return rows.map((publishedRow, rowIndex) => {
    const storedRow = storedRowsByKey.get(getBalanceKey(publishedRow));
    const row = { ...publishedRow, type: storedRow?.type ?? publishedRow.type };
    return { rowIndex, row, storedRow, outcome: determineOutcome(row, storedRow, today) };
  });
}

function planUnlistedRemovals(rows: BalanceRow[], storedRows: LeaveBalanceRow[]): BalanceChange[] {
  const listedKeys = new Set(rows.map(getBalanceKey));
  const rowsByEmployeeId = new Map(rows.map((row) => [row.employeeId, row]));
  return storedRows.flatMap((storedRow) => {
    const listedRow = rowsByEmployeeId.get(storedRow.employeeId);
    if (!listedRow || listedKeys.has(getBalanceKey(storedRow))) return [];
    return { rowIndex: null, row: { ...listedRow, ...storedRow }, storedRow, outcome: 'cancelled' };
  });
}

function findOutdatedRows(changes: BalanceChange[]): PublishWarning[] {
  return changes.flatMap(({ rowIndex, row, storedRow, outcome }) => {
    if (rowIndex === null || outcome !== 'unchanged' || !storedRow || storedRow.asOf === row.asOf)
      return [];
    const message = `${row.type} stays at ${storedRow.hours} hours, because that balance is newer, as of ${storedRow.asOf}`;
    return { rowIndex, code: 'outdated_balance', message };
  });
}

async function saveChanges(transaction: Database, changes: BalanceChange[]): Promise<void> {
  const selectRows = (...outcomes: PublishOutcome[]): SQL => {
    const rows = changes.filter(({ outcome }) => outcomes.includes(outcome)).map(({ row }) => row);
    return selectJsonRows(leaveBalances, JSON.stringify(rows));
  };
  const { employeeId, type } = leaveBalances;
  await transaction
    .delete(leaveBalances)
    .where(
      sql`(${employeeId}, ${type}) in (select employee_id, type from (${selectRows('cancelled')}) as removed)`,
    );
  await transaction
    .insert(leaveBalances)
    .select(selectRows('added', 'changed'))
    .onConflictDoUpdate({
      target: [employeeId, type],
      set: buildUpsertAssignments(leaveBalances, ['hours', 'asOf']),
    });
}

/** Upserts by employee and `type`, in any letter case. A row with an older `asOf` changes nothing. */
export function publishLeaveBalances(
  context: BusinessContext,
  input: LeaveBalancesPublish & PublishQuery,
): Promise<PublishResponse> {
  return runWithBusinessLock(context, async (transaction) => {
    const rows = await resolveEmployeeIds(transaction, context.business.id, {
      listName: 'leaveBalances',
      rows: input.leaveBalances,
      getKey: (balance) => JSON.stringify([balance.employeeExternalId, balance.type.toLowerCase()]),
    });
    const employeeIds = rows.map((row) => row.employeeId);
    const storedRows = await transaction
      .select()
      .from(leaveBalances)
      .where(buildAnyOfCondition(leaveBalances.employeeId, employeeIds));
    const changes = [
      ...planListedChanges(
        rows,
        storedRows,
        toBusinessDate(context.now, context.business.timezone),
      ),
      ...(input.replaceTypes ? planUnlistedRemovals(rows, storedRows) : []),
    ];
    if (!input.dryRun) await saveChanges(transaction, changes);

    const response = buildPublishResponse(changes, input, ({ rowIndex, row, storedRow }) => ({
      rowIndex,
      employeeExternalId: row.employeeExternalId,
      before: storedRow ? pick(storedRow, PUBLISHED_FIELDS) : null,
      after: pick(row, PUBLISHED_FIELDS),
      notifiedEmployeeExternalIds: [],
    }));
    const warnings = findOutdatedRows(changes);
    return warnings.length > 0 ? { ...response, warnings } : response;
  });
}
