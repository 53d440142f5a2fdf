import { randomUUID } from 'node:crypto';

import { toBusinessDate } from '@shiftlark/domain/businessDate';
import {
  extendSeries,
  findRemainingEnd,
  findSeries,
  isEndedBy,
  sliceLeave,
} from '@shiftlark/domain/roster/leaveEndings';
import { LEAVE_DETAIL_NAMES, type LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveEnding, NewLeaveEnding } from '@shiftlark/domain/schemas/leaveEnding';
import { and, desc, eq, gte, not } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { leaveBlocks } from '../../models/leaveBlocks';
import { leaveEndings } from '../../models/leaveEndings';
import { leaveRequests } from '../../models/leaveRequests';
import type { EmployeeContext } from '../context';
import { ConflictError, InvalidInputError, NotFoundError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { markLeaveChange } from './leaveChanges';
import { upsertRosterRecords } from './rosterRecords';

/** Oldest first, which is the order in which they shortened a series. */
export function loadLeaveEndings(
  database: Database,
  employeeIds: string[],
): Promise<LeaveEnding[]> {
  return database
    .select()
    .from(leaveEndings)
    .where(buildAnyOfCondition(leaveEndings.employeeId, employeeIds))
    .orderBy(leaveEndings.createdAt, desc(leaveEndings.start));
}

async function loadSeries(
  transaction: Database,
  employeeId: string,
  blockId: string,
): Promise<LeaveDetails> {
  const [block] = await transaction
    .select()
    .from(leaveBlocks)
    .where(and(eq(leaveBlocks.id, blockId), eq(leaveBlocks.employeeId, employeeId)));
  if (!block) throw new NotFoundError('Leave block', blockId);

  const requests = await transaction
    .select()
    .from(leaveRequests)
    .where(and(eq(leaveRequests.employeeId, employeeId), gte(leaveRequests.end, block.start)))
    .orderBy(leaveRequests.start, leaveRequests.id);
  const series = findSeries(block, requests);
  if (!series)
    throw new ConflictError(
      'leave_not_repeating',
      `Leave block ${blockId} is not a repeating unavailable time`,
    );
  return series;
}

/**
 * Ends the caller's repeating unavailable time that `blockId` belongs to. A repeat finds no date to
 * remove, so it stores and exports no second ending.
 */
export function endRepeatingLeave(
  context: EmployeeContext,
  blockId: string,
  { availableFrom }: NewLeaveEnding,
): Promise<void> {
  const { business, employee, now } = context;
  const employeeId = employee.id;
  return runWithBusinessLock(context, async (transaction) => {
    const series = await loadSeries(transaction, employeeId, blockId);
    const blocks = await transaction
      .select()
      .from(leaveBlocks)
      .where(
        and(
          eq(leaveBlocks.employeeId, employeeId),
          gte(leaveBlocks.end, series.start),
          not(leaveBlocks.isCancelled),
        ),
      )
      .orderBy(leaveBlocks.end);
    const ending = sliceLeave(blocks.reduce(extendSeries, series), availableFrom);
    const endedBlocks = blocks.filter((block) => isEndedBy(block, ending));
    const lastBlock = endedBlocks.at(-1);
    if (!lastBlock) return;

    const today = toBusinessDate(now, business.timezone);
    if (availableFrom < today) {
      throw new InvalidInputError([
        { path: ['availableFrom'], message: `must not be before ${today}`, value: availableFrom },
      ]);
    }

    const transitions = endedBlocks.map((before) => {
      const end = findRemainingEnd(before, ending);
      const after = end ? { ...before, end } : { ...before, isCancelled: true };
      return markLeaveChange({ before, after }, false);
    });
    await upsertRosterRecords(transaction, leaveBlocks, transitions);
    await transaction.insert(leaveEndings).values({
      ...pick(ending, LEAVE_DETAIL_NAMES),
      end: lastBlock.end,
      id: randomUUID(),
      employeeId,
      createdAt: now.toISOString(),
    });
  });
}
