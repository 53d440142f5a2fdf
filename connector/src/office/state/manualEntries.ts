import type { ExportedLeaveEnding } from '@shiftlark/domain/schemas/exportBatch';
import type { AppDecision } from '@shiftlark/domain/schemas/overview';

import { listAppDecisions } from '../../api/overview';
import type { ExportSummary } from '../../ledger/exportRecords';
import type { PayAdjustment } from '../../payroll/payLine';
import type { Session } from '../../session';
import type { Office } from '../Office';

/** A record that someone types into the desktop system. `key` identifies it in `enteredRecords`. */
export type ManualEntry<Fields> = Fields & { key: string; isEntered: boolean };

export async function listAdjustmentEntries(
  office: Office,
  summaries: ExportSummary[],
): Promise<ManualEntry<PayAdjustment>[]> {
  const enteredKeys = await office.enteredRecords.readKeys();
  return summaries.flatMap(({ id, adjustments }) =>
    adjustments.map((adjustment, index) => {
      const key = `adjustment/${id}/${index}`;
      return { ...adjustment, key, isEntered: enteredKeys.has(key) };
    }),
  );
}

/** A shift that is filled or cancelled after it was entered has a new key, so it is listed again. */
export async function listShiftEntries(
  office: Office,
  session: Session,
): Promise<ManualEntry<AppDecision>[]> {
  const enteredKeys = await office.enteredRecords.readKeys();
  return (await listAppDecisions(session)).map((decision) => {
    const key = `shift/${decision.id}/${decision.outcome}/${decision.approvals.at(-1)?.requestId ?? ''}`;
    return { ...decision, key, isEntered: enteredKeys.has(key) };
  });
}

export async function listLeaveEndingEntries(
  office: Office,
  endings: ExportedLeaveEnding[],
): Promise<ManualEntry<ExportedLeaveEnding>[]> {
  const enteredKeys = await office.enteredRecords.readKeys();
  return endings.map((ending) => {
    const key = `leave-ending/${ending.id}`;
    return { ...ending, key, isEntered: enteredKeys.has(key) };
  });
}

export function selectUnentered<Fields>(entries: ManualEntry<Fields>[]): ManualEntry<Fields>[] {
  return entries.filter((entry) => !entry.isEntered);
}
