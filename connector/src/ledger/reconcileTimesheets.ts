import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Conflict, Ledger, LedgerEntry } from './Ledger';

// A database that is restored from a backup lacks its later exports and corrections. It repeats
// revision numbers, and can hold hours that a lost correction had replaced.

export interface ServerHours {
  /** The server's time. */
  createdAt: string;
  /** New revisions. */
  timesheets: ExportedTimesheet[];
  /** Revisions that the server has already exported, to this directory or elsewhere. */
  earlierTimesheets: ExportedTimesheet[];
}

export interface TimesheetChange {
  /** `revision` and `deltaMinutes` are relative to what payroll holds. */
  timesheet: ExportedTimesheet;
  entry: LedgerEntry;
  previousEntry: LedgerEntry | undefined;
}

interface Reconciliation {
  /** What payroll has to receive. */
  changes: TimesheetChange[];
  /** Counts the new revisions whose hours payroll already holds. */
  duplicateCount: number;
  /** The timesheets that had a revision delivered elsewhere, as on a computer that was then lost. */
  missedTimesheets: ExportedTimesheet[];
}

function getServerRevision(entry: LedgerEntry | undefined): number {
  return entry?.serverRevision ?? entry?.revision ?? 0;
}

function isFromRestoredServer(timesheet: ExportedTimesheet, entry: LedgerEntry): boolean {
  return entry.conflict !== undefined || timesheet.revision <= getServerRevision(entry);
}

function hasMissedRevision(timesheet: ExportedTimesheet, entry: LedgerEntry | undefined): boolean {
  return timesheet.revision > getServerRevision(entry) + 1;
}

function hasSameHours(timesheet: ExportedTimesheet, entry: LedgerEntry): boolean {
  const [serverHours, deliveredHours] = [timesheet, entry].map(
    ({ workedMinutes, workPeriods }) => ({
      workedMinutes,
      times: workPeriods.map(({ start, end }) => [start, end]),
    }),
  );
  return isEqual(serverHours, deliveredHours);
}

function isCorrectedSinceDelivery({ correctedAt }: ExportedTimesheet, entry: LedgerEntry): boolean {
  return correctedAt !== null && entry.exportedAt !== undefined && correctedAt > entry.exportedAt;
}

function buildEntry(timesheet: ExportedTimesheet, exportedAt: string): LedgerEntry {
  const { employeeExternalId, ledgerKey, revision, workedMinutes } = timesheet;
  return {
    employeeExternalId,
    ledgerKey,
    revision,
    serverRevision: revision,
    exportedAt,
    workedMinutes,
    workPeriods: timesheet.workPeriods,
  };
}

/** Records `timesheet` without delivering it: as a conflict, unless its hours equal those of `entry`. */
function recordRepeatedRevision(
  ledger: Ledger,
  timesheet: ExportedTimesheet,
  entry: LedgerEntry,
  createdAt: string,
): void {
  const conflict = hasSameHours(timesheet, entry) ? undefined : timesheet;
  if (timesheet.revision === getServerRevision(entry) && isEqual(conflict, entry.conflict)) return;
  ledger.saveEntry(
    { exportedAt: createdAt, ...entry, serverRevision: timesheet.revision, conflict },
    timesheet.date,
  );
}

function recordDelivery(
  ledger: Ledger,
  timesheet: ExportedTimesheet,
  createdAt: string,
): TimesheetChange {
  const previousEntry = ledger.findEntry(timesheet, timesheet.date);
  // After a missed revision, only the server knows what payroll holds.
  const baseEntry = hasMissedRevision(timesheet, previousEntry) ? undefined : previousEntry;
  const deltaMinutes = baseEntry
    ? timesheet.workedMinutes - baseEntry.workedMinutes
    : timesheet.deltaMinutes;
  const revision = Math.max(timesheet.revision, (previousEntry?.revision ?? 0) + 1);

  const entry = { ...buildEntry(timesheet, createdAt), revision, pay: baseEntry?.pay };
  ledger.saveEntry(entry, timesheet.date);
  return { timesheet: { ...timesheet, revision, deltaMinutes }, entry, previousEntry };
}

/** Updates `ledger` with the server's hours. */
export function reconcileTimesheets(
  ledger: Ledger,
  { createdAt, timesheets, earlierTimesheets }: ServerHours,
  isConfirmed: (conflict: Conflict) => boolean,
): Reconciliation {
  const missedTimesheets: ExportedTimesheet[] = [];
  for (const timesheet of earlierTimesheets) {
    const entry = ledger.findEntry(timesheet, timesheet.date);
    if (entry && isFromRestoredServer(timesheet, entry)) {
      recordRepeatedRevision(ledger, timesheet, entry, createdAt);
    } else {
      ledger.saveEntry(buildEntry(timesheet, createdAt), timesheet.date);
      missedTimesheets.push(timesheet);
    }
  }

  const changes: TimesheetChange[] = [];
  let duplicateCount = 0;
  for (const timesheet of timesheets) {
    const entry = ledger.findEntry(timesheet, timesheet.date);
    if (entry && isFromRestoredServer(timesheet, entry)) {
      const isDuplicate = hasSameHours(timesheet, entry);
      if (isDuplicate) duplicateCount += 1;
      if (isDuplicate || !isCorrectedSinceDelivery(timesheet, entry)) {
        recordRepeatedRevision(ledger, timesheet, entry, createdAt);
        continue;
      }
    }
    if (hasMissedRevision(timesheet, entry)) missedTimesheets.push(timesheet);
    changes.push(recordDelivery(ledger, timesheet, createdAt));
  }

  for (const { timesheet } of ledger.listConflicts().filter(isConfirmed)) {
    changes.push(recordDelivery(ledger, timesheet, createdAt));
  }
  return { changes, duplicateCount, missedTimesheets };
}
