import { randomUUID } from 'node:crypto';

import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatNotificationDate } from '@shiftlark/domain/notificationText';
import { isSamePaySlipContent } from '@shiftlark/domain/paySlipComparison';
import type { PayRunPublish } from '@shiftlark/domain/schemas/paySlip';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import { and, eq } from 'drizzle-orm';

import { buildUpsertAssignments, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type PaySlipRow, paySlips } from '../../models/paySlips';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { createNotifications, type NotificationDraft } from '../notifications/createNotifications';
import { countOutcomes, type PublishOutcome, resolveEmployeeIds } from '../publishing';

/** An older pay run may have been paid into an account that the employee has since replaced. */
const MAX_CURRENT_PAY_RUN_AGE_DAYS = 7;

const AMENDABLE_COLUMNS = [
  'periodStart',
  'periodEnd',
  'payDate',
  'gross',
  'tax',
  'deductions',
  'net',
  'retirement',
  'lines',
  'yearToDate',
  'amendedAt',
  'isVoided',
] as const;

type PayRun = PayRunPublish & { externalId: string };

interface PaySlipChange {
  row: PaySlipRow;
  outcome: PublishOutcome;
}

async function loadPaySlipsByEmployeeId(
  transaction: Database,
  businessId: string,
  payRunExternalId: string,
): Promise<Map<string, PaySlipRow>> {
  const rows = await transaction
    .select()
    .from(paySlips)
    .where(
      and(eq(paySlips.businessId, businessId), eq(paySlips.payRunExternalId, payRunExternalId)),
    );
  return new Map(rows.map((row) => [row.employeeId, row]));
}

async function loadBankLast4ByEmployeeId(
  transaction: Database,
  { business, now }: BusinessContext,
  payDate: string,
): Promise<Map<string, string | null>> {
  const today = toBusinessDate(now, business.timezone);
  if (payDate < addCalendarDays(today, -MAX_CURRENT_PAY_RUN_AGE_DAYS)) return new Map();

  const rows = await transaction
    .select({ id: employees.id, bankLast4: employees.bankLast4 })
    .from(employees)
    .where(eq(employees.businessId, business.id));
  return new Map(rows.map((row) => [row.id, row.bankLast4]));
}

function determineOutcome(row: PaySlipRow, storedRow: PaySlipRow | undefined): PublishOutcome {
  if (row.isVoided) return storedRow && !storedRow.isVoided ? 'cancelled' : 'unchanged';
  if (!storedRow) return 'added';
  return !storedRow.isVoided && isSamePaySlipContent(row, storedRow) ? 'unchanged' : 'changed';
}

async function planChanges(
  transaction: Database,
  context: BusinessContext,
  { externalId, paySlips: publishedSlips, ...dates }: PayRun,
): Promise<PaySlipChange[]> {
  const { business, now } = context;
  const resolvedSlips = await resolveEmployeeIds(transaction, business.id, {
    listName: 'paySlips',
    rows: publishedSlips,
    getKey: (slip) => slip.employeeExternalId,
  });
  const storedRows = await loadPaySlipsByEmployeeId(transaction, business.id, externalId);
  const bankLast4ByEmployeeId = await loadBankLast4ByEmployeeId(
    transaction,
    context,
    dates.payDate,
  );

  return resolvedSlips.map(({ voided, yearToDate, ...slip }) => {
    const storedRow = storedRows.get(slip.employeeId);
    const row: PaySlipRow = {
      ...slip,
      ...dates,
      id: storedRow?.id ?? randomUUID(),
      businessId: business.id,
      payRunExternalId: externalId,
      yearToDate: yearToDate ?? storedRow?.yearToDate ?? {},
      bankLast4: bankLast4ByEmployeeId.get(slip.employeeId) ?? null,
      amendedAt: storedRow ? now.toISOString() : null,
      isVoided: voided ?? storedRow?.isVoided ?? false,
    };
    return { row, outcome: determineOutcome(row, storedRow) };
  });
}

function buildNotification(row: PaySlipRow): NotificationDraft {
  return {
    employeeId: row.employeeId,
    type: 'payroll_complete',
    refId: row.id,
    target: { kind: 'pay_slip', paySlipId: row.id },
    title: row.amendedAt ? 'Your pay slip was amended' : 'Your pay slip is ready',
    body: `Pay period ending ${formatNotificationDate(row.periodEnd)}`,
  };
}

/** Upserts the listed slips of one pay run. Unlisted slips are unchanged. */
export function publishPayRun(
  context: BusinessContext,
  { dryRun, ...payRun }: PayRun & PublishQuery,
): Promise<PublishCounts> {
  return runWithBusinessLock(context, async (transaction) => {
    const changes = await planChanges(transaction, context, payRun);

    if (!dryRun) {
      const rows = changes.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);
      await transaction
        .insert(paySlips)
        .select(selectJsonRows(paySlips, JSON.stringify(rows)))
        .onConflictDoUpdate({
          target: paySlips.id,
          set: buildUpsertAssignments(paySlips, AMENDABLE_COLUMNS),
        });
      const drafts = rows.filter((row) => !row.isVoided).map(buildNotification);
      await createNotifications(transaction, context.now, drafts);
    }
    return countOutcomes(changes.map(({ outcome }) => outcome));
  });
}
