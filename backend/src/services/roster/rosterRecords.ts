import { getTableColumns } from 'drizzle-orm';
import { without } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import type { LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import type { ShiftRow, shifts } from '../../models/shifts';
import type { PublishOutcome } from '../publishing';

type RosterTable = typeof shifts | typeof leaveBlocks;
type RosterRecord = ShiftRow | LeaveBlockRow;

interface Transition {
  before: RosterRecord | undefined;
  after: RosterRecord;
}

export async function upsertRosterRecords(
  transaction: Database,
  table: RosterTable,
  transitions: Transition[],
): Promise<void> {
  // PostgreSQL checks a unique index row by row, so one statement cannot exchange two externalIds.
  const renumberedIds = transitions
    .filter(({ before, after }) => before?.externalId && before.externalId !== after.externalId)
    .map(({ after }) => after.id);
  await transaction
    .update(table)
    .set({ externalId: null })
    .where(buildAnyOfCondition(table.id, renumberedIds));

  const columnNames = Object.keys(getTableColumns(table)) as (keyof RosterRecord)[];
  await transaction
    .insert(table)
    .select(selectJsonRows(table, JSON.stringify(transitions.map(({ after }) => after))))
    .onConflictDoUpdate({
      target: table.id,
      set: buildUpsertAssignments(table, without(columnNames, 'id', 'businessId')),
    });
}

function isCancelled(record: RosterRecord): boolean {
  return 'status' in record ? record.status === 'cancelled' : record.isCancelled;
}

function determineOutcome({ before, after }: Transition): PublishOutcome {
  if (!before) return 'added';
  if (isCancelled(after) && !isCancelled(before)) return 'cancelled';
  const hasNewId = after.externalId !== null && after.externalId !== before.externalId;
  return hasNewId || before.source !== after.source || before.revision !== after.revision
    ? 'changed'
    : 'unchanged';
}

/** `transitions` starts with one for each of `rowCount` rows. Of the others, only cancellations count. */
export function listOutcomes<Item extends Transition>(
  transitions: Item[],
  rowCount: number,
): { transition: Item; outcome: PublishOutcome; rowIndex: number | null }[] {
  return transitions
    .map((transition, index) => ({
      transition,
      outcome: determineOutcome(transition),
      rowIndex: index < rowCount ? index : null,
    }))
    .filter(({ outcome, rowIndex }) => rowIndex !== null || outcome === 'cancelled');
}
