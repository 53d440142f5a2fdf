import type { LeaveBlocksPublish } from '@shiftlark/domain/schemas/leaveBlock';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import { and, between, eq, or } from 'drizzle-orm';
import { differenceBy, isEqual } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import {
  assertValidRows,
  countOutcomes,
  findRepeatedRows,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
} from '../publishing';
import { approveGrantedRequests } from '../requests/leaveRequest';
import { matchApprovedBlocks } from './leaveMatching';
import {
  applyPublishedBlock,
  buildBlockCancellation,
  determineBlockOutcome,
  findUnpairedTimes,
  type LeaveBlockTransition,
  listChangedBlocks,
} from './publishedLeaveBlocks';

const UPDATED_COLUMNS = [
  'source',
  'externalId',
  'employeeId',
  'kind',
  'type',
  'start',
  'end',
  'startTime',
  'endTime',
  'isCancelled',
  'lastPublished',
] as const;

/** Loads the blocks that the publish lists, and the active published ones in its `replaceRange`. */
function loadAffectedBlocks(
  transaction: Database,
  businessId: string,
  { leaveBlocks: rows, replaceRange }: LeaveBlocksPublish,
): Promise<LeaveBlockRow[]> {
  const externalIds = rows.map((row) => row.externalId);
  const listedCondition = buildAnyOfCondition(leaveBlocks.externalId, externalIds);
  const replacedCondition =
    replaceRange &&
    and(
      between(leaveBlocks.start, replaceRange.from, replaceRange.to),
      eq(leaveBlocks.isCancelled, false),
      eq(leaveBlocks.source, 'desktop'),
    );
  return transaction
    .select()
    .from(leaveBlocks)
    .where(and(eq(leaveBlocks.businessId, businessId), or(listedCondition, replacedCondition)));
}

async function saveTransitions(
  transaction: Database,
  transitions: LeaveBlockTransition[],
): Promise<void> {
  const rowsToSave = transitions
    .filter(({ before, after }) => !isEqual(before, after))
    .map(({ after }) => after);
  await transaction
    .insert(leaveBlocks)
    .select(selectJsonRows(leaveBlocks, JSON.stringify(rowsToSave)))
    .onConflictDoUpdate({
      target: leaveBlocks.id,
      set: buildUpsertAssignments(leaveBlocks, UPDATED_COLUMNS),
    });
}

export function publishLeaveBlocks(
  context: BusinessContext,
  input: LeaveBlocksPublish & PublishQuery,
): Promise<PublishCounts> {
  const businessId = context.business.id;
  return runWithBusinessLock(context, async (transaction) => {
    const employeeIds = await loadEmployeeIdsByExternalId(transaction, businessId);
    assertValidRows([
      ...findRepeatedRows('leaveBlocks', input.leaveBlocks, 'externalId'),
      ...findUnknownEmployees('leaveBlocks', input.leaveBlocks, employeeIds),
    ]);

    const storedBlocks = await loadAffectedBlocks(transaction, businessId, input);
    const blocksByExternalId = new Map(storedBlocks.map((block) => [block.externalId, block]));
    const rowTransitions = input.leaveBlocks.map((row) => ({
      row,
      ...applyPublishedBlock(businessId, blocksByExternalId.get(row.externalId), row, employeeIds),
    }));
    // The cancellation of a stored block does not match an approved block on the same dates.
    const matchableTransitions = rowTransitions.filter(
      ({ before, after }) => !before || !after.isCancelled,
    );
    const approvedBlocks = await matchApprovedBlocks(
      transaction,
      businessId,
      listChangedBlocks(matchableTransitions),
    );
    // A new row inherits the approved block's id, which is a calendar UID. A stored row replaces the block.
    const listedTransitions = rowTransitions.map(({ row, before, after }) =>
      before
        ? { before, after }
        : applyPublishedBlock(businessId, approvedBlocks.get(after.id), row, employeeIds),
    );
    const replacedBlocks = rowTransitions
      .filter(({ before }) => before)
      .flatMap(({ after }) => approvedBlocks.get(after.id) ?? []);
    assertValidRows(findUnpairedTimes(listedTransitions));

    const unlistedBlocks = differenceBy(storedBlocks, input.leaveBlocks, (row) => row.externalId);
    const transitions = [...listedTransitions, ...unlistedBlocks.map(buildBlockCancellation)];
    if (!input.dryRun) {
      await saveTransitions(transaction, [
        ...transitions,
        ...replacedBlocks.map(buildBlockCancellation),
      ]);
      await approveGrantedRequests(transaction, context, listChangedBlocks(listedTransitions));
    }
    return countOutcomes(transitions.map(determineBlockOutcome));
  });
}
