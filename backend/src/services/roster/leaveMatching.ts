import { areLeavePeriodsOverlapping } from '@shiftlark/domain/roster/shiftClashes';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';

/** Equal for records that have the same employee, kind and dates. */
function buildLeaveKey({ employeeId, kind, start, end }: LeaveBlock): string {
  return [employeeId, kind, start, end].join('/');
}

function hasSameTimes(left: LeaveBlock, right: LeaveBlock): boolean {
  return left.startTime === right.startTime && left.endTime === right.endTime;
}

/** Whether `block` has the employee, kind and dates of `request`, for whole days or its times. */
export function isRequestGrantedBy(request: LeaveBlock, block: LeaveBlock): boolean {
  return (
    buildLeaveKey(block) === buildLeaveKey(request) &&
    (block.startTime === null || hasSameTimes(block, request))
  );
}

/**
 * Pairs each of `publishedBlocks` with at most one block that an approval created and that has its
 * employee, kind and dates. Blocks whose times do not overlap do not match. Returns the approved blocks by
 * the id of the published one.
 */
export async function matchApprovedBlocks(
  transaction: Database,
  businessId: string,
  publishedBlocks: LeaveBlockRow[],
): Promise<Map<string, LeaveBlockRow>> {
  const approvedBlocks = await transaction
    .select()
    .from(leaveBlocks)
    .where(
      and(
        eq(leaveBlocks.businessId, businessId),
        eq(leaveBlocks.source, 'app'),
        eq(leaveBlocks.isCancelled, false),
        buildAnyOfCondition(leaveBlocks.start, uniq(publishedBlocks.map((block) => block.start))),
      ),
    );
  const approvedBlocksByKey = groupBy(approvedBlocks, buildLeaveKey);

  const matches = new Map<string, LeaveBlockRow>();
  const unmatchedBlocks = new Set(approvedBlocks);
  for (const areTimesMatching of [hasSameTimes, areLeavePeriodsOverlapping]) {
    for (const block of publishedBlocks) {
      if (matches.has(block.id)) continue;
      const match = approvedBlocksByKey[buildLeaveKey(block)]?.find(
        (candidate) => unmatchedBlocks.has(candidate) && areTimesMatching(candidate, block),
      );
      if (!match) continue;
      matches.set(block.id, match);
      unmatchedBlocks.delete(match);
    }
  }
  return matches;
}
