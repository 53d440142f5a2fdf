import { areLeavePeriodsOverlapping } from '@shiftlark/domain/roster/shiftClashes';
import { and, eq } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import { buildLeaveKey, hasSameTimes } from './leaveMatching';

/**
 * Pairs each of `publishedBlocks` with at most one block that an approval created and that has its
 * employee, kind and dates. Two separate parts of a day are no pair. Returns the approved blocks by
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
