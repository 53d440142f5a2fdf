import { randomUUID } from 'node:crypto';

import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatNotificationDate } from '@shiftlark/domain/notificationText';
import { isSamePaySlipContent } from '@shiftlark/domain/paySlipComparison';
import type {
  PublishQuery,
  PublishResponse,
  RecordChange,
} from '@shiftlark/domain/schemas/publish';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { buildUpsertAssignments, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { type PaySlipRow, paySlips } from '../../models/paySlips';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  createNotifications,
  deletePendingNotifications,
  type NotificationDraft,
} from '../notifications/createNotifications';
import { buildPublishResponse, type PublishOutcome, resolveEmployeeIds } from '../publishing';
import { type PayRun, resolveFormerHolderSlips } from './formerHolderSlips';

/** An older pay run is history: it is not announced, and may have been paid into another account. */
const MAX_CURRENT_PAY_RUN_AGE_DAYS = 7;

const SUMMARY_COLUMNS = [
  'periodStart',
  'periodEnd',
  'payDate',
  'gross',
  'tax',
  'deductions',
  'net',
  'retirement',
] as const;
const AMENDABLE_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'lines',
  'yearToDate',
  'amendedAt',
  'isVoided',
] as const;

interface PaySlipChange {
  rowIndex: number;
  row: PaySlipRow;
  isAnnounced: boolean;
  storedRow: PaySlipRow | undefined;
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

function isCurrentPayDate({ business, now }: BusinessContext, payDate: string): boolean {
  const today = toBusinessDate(now, business.timezone);
  return payDate >= addCalendarDays(today, -MAX_CURRENT_PAY_RUN_AGE_DAYS);
}

async function loadBankLast4ByEmployeeId(
  transaction: Database,
  businessId: string,
): Promise<Map<string, string | null>> {
  const rows = await transaction
    .select({ id: employees.id, bankLast4: employees.bankLast4 })
    .from(employees)
    .where(eq(employees.businessId, businessId));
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
  const bankLast4ByEmployeeId = await loadBankLast4ByEmployeeId(transaction, business.id);
  const isCurrent = isCurrentPayDate(context, dates.payDate);

  return resolvedSlips.map(({ voided, yearToDate, ...slip }, rowIndex) => {
    const storedRow = storedRows.get(slip.employeeId);
    const content = { ...slip, ...dates, yearToDate: yearToDate ?? storedRow?.yearToDate ?? {} };
    // A repeat of the voided content stays voided, and different content amends the slip.
    const repeatsVoidedSlip =
      storedRow?.isVoided === true && isSamePaySlipContent(content, storedRow);
    const row: PaySlipRow = {
      ...content,
      id: storedRow?.id ?? randomUUID(),
      businessId: business.id,
      payRunExternalId: externalId,
      bankLast4: isCurrent ? (bankLast4ByEmployeeId.get(slip.employeeId) ?? null) : null,
      amendedAt: storedRow ? now.toISOString() : null,
      isVoided: voided ?? repeatsVoidedSlip,
    };
    const outcome = determineOutcome(row, storedRow);
    const isAnnounced = outcome === 'changed' || (outcome === 'added' && isCurrent);
    return { rowIndex, row, storedRow, outcome, isAnnounced };
  });
}

function describeChange(change: PaySlipChange): Omit<RecordChange, 'outcome'> {
  const { rowIndex, row, storedRow } = change;
  const { employeeExternalId } = row;
  return {
    rowIndex,
    employeeExternalId,
    before: storedRow ? pick(storedRow, SUMMARY_COLUMNS) : null,
    after: pick(row, SUMMARY_COLUMNS),
    notifiedEmployeeExternalIds: change.isAnnounced ? [employeeExternalId] : [],
  };
}

function buildNotification({ row }: PaySlipChange): NotificationDraft {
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
  payRun: PayRun,
  query: PublishQuery,
): Promise<PublishResponse> {
  return runWithBusinessLock(context, async (transaction) => {
    const slips = await resolveFormerHolderSlips(transaction, context.business.id, payRun);
    const changes = await planChanges(transaction, context, { ...payRun, paySlips: slips });

    if (!query.dryRun) {
      const rows = changes.filter(({ outcome }) => outcome !== 'unchanged').map(({ row }) => row);
      await transaction
        .insert(paySlips)
        .select(selectJsonRows(paySlips, JSON.stringify(rows)))
        .onConflictDoUpdate({
          target: paySlips.id,
          set: buildUpsertAssignments(paySlips, AMENDABLE_COLUMNS),
        });
      const drafts = changes.filter(({ isAnnounced }) => isAnnounced).map(buildNotification);
      await createNotifications(transaction, context.now, drafts);
      const voidedRows = rows.filter(({ isVoided }) => isVoided);
      await deletePendingNotifications(transaction, voidedRows);
    }
    return buildPublishResponse(changes, query, describeChange);
  });
}
