import { isSameDecimal } from '@shiftlark/domain/decimal';
import type { EmployeePageQuery, Page } from '@shiftlark/domain/schemas/common';
import {
  type LeaveBalance,
  leaveBalanceSchema,
  type LeaveBalancesPublish,
} from '@shiftlark/domain/schemas/leaveBalance';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import { and, eq } from 'drizzle-orm';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBalanceRow, leaveBalances } from '../../models/leaveBalances';
import { getAccessibleEmployee } from '../access/managerScope';
import type { BusinessContext, EmployeeContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { defineKeyset } from '../pagination';
import { countOutcomes, type PublishOutcome, resolveEmployeeIds } from '../publishing';

const leaveBalanceKeyset = defineKeyset({
  columns: { type: leaveBalances.type },
  schema: leaveBalanceSchema.pick({ type: true }),
});

export async function listLeaveBalances(
  context: EmployeeContext,
  { employeeId, cursor }: EmployeePageQuery,
): Promise<Page<LeaveBalance>> {
  const employee = await getAccessibleEmployee(context, employeeId);
  const rows = await context.database
    .select()
    .from(leaveBalances)
    .where(
      and(
        eq(leaveBalances.employeeId, employee.id),
        leaveBalanceKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveBalanceKeyset.orderBy)
    .limit(leaveBalanceKeyset.limit);
  return leaveBalanceKeyset.buildPage(rows);
}

/** Ignores letter case, because no publish could remove a second balance of the same type. */
function getBalanceKey({ employeeId, type }: LeaveBalanceRow): string {
  return `${employeeId}/${type.toLowerCase()}`;
}

async function loadBalancesByKey(
  transaction: Database,
  employeeIds: string[],
): Promise<Map<string, LeaveBalanceRow>> {
  const rows = await transaction
    .select()
    .from(leaveBalances)
    .where(buildAnyOfCondition(leaveBalances.employeeId, employeeIds));
  return new Map(rows.map((row) => [getBalanceKey(row), row]));
}

function determineOutcome(
  row: LeaveBalanceRow,
  storedRow: LeaveBalanceRow | undefined,
): PublishOutcome {
  if (!storedRow) return 'added';
  const isUnchanged = row.asOf === storedRow.asOf && isSameDecimal(row.hours, storedRow.hours);
  return isUnchanged ? 'unchanged' : 'changed';
}

export function publishLeaveBalances(
  context: BusinessContext,
  input: LeaveBalancesPublish & PublishQuery,
): Promise<PublishCounts> {
  const { business } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const balances = await resolveEmployeeIds(transaction, business.id, {
      listName: 'leaveBalances',
      rows: input.leaveBalances,
      getKey: (balance) => JSON.stringify([balance.employeeExternalId, balance.type.toLowerCase()]),
    });
    const employeeIds = balances.map((balance) => balance.employeeId);
    const storedRows = await loadBalancesByKey(transaction, employeeIds);
    const changes = balances.map((balance) => {
      const storedRow = storedRows.get(getBalanceKey(balance));
      const row = { ...balance, type: storedRow?.type ?? balance.type };
      return { row, outcome: determineOutcome(row, storedRow) };
    });

    if (!input.dryRun) {
      const rows = changes.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);
      await transaction
        .insert(leaveBalances)
        .select(selectJsonRows(leaveBalances, JSON.stringify(rows)))
        .onConflictDoUpdate({
          target: [leaveBalances.employeeId, leaveBalances.type],
          set: buildUpsertAssignments(leaveBalances, ['hours', 'asOf']),
        });
    }
    return countOutcomes(changes.map(({ outcome }) => outcome));
  });
}
