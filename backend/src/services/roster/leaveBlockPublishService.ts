import { randomUUID } from 'node:crypto';

import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { LeaveBlocksPublish, PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { PublishCounts, PublishQuery } from '@shiftlark/domain/schemas/publish';
import { and, between, eq, or } from 'drizzle-orm';
import { differenceBy, invariant, isEqual, omit } from 'es-toolkit';

import { buildUpsertAssignments, isAnyOf, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import type { BusinessContext } from '../context';
import {
  findRepeatedExternalIds,
  findUnknownEmployees,
  loadEmployeeIdsByExternalId,
  refuseInvalidRows,
} from '../publishing';
import { countOutcomes, type PublishOutcome } from './publishCounts';
import { runInRosterTransaction } from './rosterTransaction';

const UPDATED_COLUMNS = [
  'employeeId',
  'kind',
  'type',
  'start',
  'end',
  'startTime',
  'endTime',
  'isCancelled',
  'lastPublished',
];

interface LeaveBlockTransition {
  before: LeaveBlockRow | undefined;
  after: LeaveBlockRow;
}

/** Loads the blocks that the publish lists, and the active ones that start in its `replaceRange`. */
function loadAffectedBlocks(
  transaction: Database,
  businessId: string,
  { leaveBlocks: rows, replaceRange }: LeaveBlocksPublish,
): Promise<LeaveBlockRow[]> {
  const externalIds = rows.map((row) => row.externalId);
  const isListed = isAnyOf(leaveBlocks.externalId, externalIds);
  const isReplaced =
    replaceRange &&
    and(
      between(leaveBlocks.start, replaceRange.from, replaceRange.to),
      eq(leaveBlocks.isCancelled, false),
    );
  return transaction
    .select()
    .from(leaveBlocks)
    .where(and(eq(leaveBlocks.businessId, businessId), or(isListed, isReplaced)));
}

function applyPublishedBlock(
  businessId: string,
  before: LeaveBlockRow | undefined,
  row: PublishedLeaveBlock,
  employeeIdsByExternalId: Map<string, string>,
): LeaveBlockTransition {
  const lastPublished = { ...before?.lastPublished, ...row };
  const { employeeExternalId, cancelled = false, ...fields } = lastPublished;
  const employeeId = employeeIdsByExternalId.get(employeeExternalId);
  invariant(employeeId, 'employeeExternalId must be validated before the row is applied');

  const after = {
    ...fields,
    id: before?.id ?? randomUUID(),
    businessId,
    employeeId,
    startTime: fields.startTime ?? null,
    endTime: fields.endTime ?? null,
    isCancelled: cancelled,
    lastPublished,
  };
  return { before, after };
}

/** Checks the merged rows, because an omitted time keeps its stored value. */
function findUnpairedTimes(transitions: LeaveBlockTransition[]): ErrorDetail[] {
  return transitions.flatMap(({ after: { startTime, endTime } }, index) => {
    if ((startTime === null) === (endTime === null)) return [];
    return {
      path: ['leaveBlocks', index, startTime === null ? 'startTime' : 'endTime'],
      message: `startTime (${startTime}) and endTime (${endTime}) must both be set or both be null`,
    };
  });
}

function getBlockOutcome({ before, after }: LeaveBlockTransition): PublishOutcome {
  if (!before) return 'added';
  if (after.isCancelled && !before.isCancelled) return 'cancelled';
  const isUnchanged = isEqual(omit(before, ['lastPublished']), omit(after, ['lastPublished']));
  return isUnchanged ? 'unchanged' : 'changed';
}

export function publishLeaveBlocks(
  context: BusinessContext,
  input: LeaveBlocksPublish & PublishQuery,
): Promise<PublishCounts> {
  const businessId = context.business.id;
  return runInRosterTransaction(context, async (transaction) => {
    const employeeIds = await loadEmployeeIdsByExternalId(transaction, businessId);
    refuseInvalidRows([
      ...findRepeatedExternalIds('leaveBlocks', input.leaveBlocks),
      ...findUnknownEmployees('leaveBlocks', input.leaveBlocks, employeeIds),
    ]);

    const storedBlocks = await loadAffectedBlocks(transaction, businessId, input);
    const blocksByExternalId = new Map(storedBlocks.map((block) => [block.externalId, block]));
    const listedTransitions = input.leaveBlocks.map((row) =>
      applyPublishedBlock(businessId, blocksByExternalId.get(row.externalId), row, employeeIds),
    );
    refuseInvalidRows(findUnpairedTimes(listedTransitions));

    const unlistedBlocks = differenceBy(storedBlocks, input.leaveBlocks, (row) => row.externalId);
    const transitions = [
      ...listedTransitions,
      ...unlistedBlocks.map((before) => ({ before, after: { ...before, isCancelled: true } })),
    ];
    if (!input.dryRun) {
      const rowsToSave = transitions
        .filter(({ before, after }) => !isEqual(before, after))
        .map(({ after }) => after);
      await transaction
        .insert(leaveBlocks)
        .select(selectJsonRows(leaveBlocks, JSON.stringify(rowsToSave)))
        .onConflictDoUpdate({
          target: leaveBlocks.id,
          set: buildUpsertAssignments(UPDATED_COLUMNS),
        });
    }
    return countOutcomes(transitions.map(getBlockOutcome));
  });
}
