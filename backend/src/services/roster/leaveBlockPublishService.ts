import { randomUUID } from 'node:crypto';

import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { isRequestGranted } from '@shiftlark/domain/roster/leavePeriods';
import {
  applyEndings,
  type ListedLeave,
  reconcileLeave,
} from '@shiftlark/domain/roster/reconcileLeave';
import {
  isVisibleLeaveChange,
  type LeaveTransition,
} from '@shiftlark/domain/roster/storedLeaveBlock';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { LEAVE_DETAIL_NAMES, type LeaveBlocksPublish } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type {
  PublishQuery,
  PublishResponse,
  RecordChange,
  RecordValues,
} from '@shiftlark/domain/schemas/publish';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import { and, between, eq, gte, or } from 'drizzle-orm';
import { compact, groupBy, isEqual, pick, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type LeaveBlockRow, leaveBlocks } from '../../models/leaveBlocks';
import type { BusinessContext } from '../context';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { assertValidRows, buildPublishResponse, resolveRosterRows } from '../publishing';
import { leaveRequestKind } from '../requests/leaveRequest';
import { recordDecision } from '../requests/requestService';
import { buildLeaveChangeDrafts, listAnnouncedTransitions, markLeaveChange } from './leaveChanges';
import { loadLeaveEndings } from './leaveEndingService';
import { loadPendingLeaveRequests } from './leaveQueries';
import { listOutcomes, upsertRosterRecords } from './rosterRecords';
import {
  findExternalId,
  listRecipientExternalIds,
  loadRosterStaff,
  type RosterStaff,
} from './rosterStaff';

/** Loads the blocks that `rows` list or could overlap, and those that start in `replaceRange`. */
function loadAffectedBlocks(
  transaction: Database,
  businessId: string,
  rows: ListedLeave[],
  replaceRange: LeaveBlocksPublish['replaceRange'],
): Promise<LeaveBlockRow[]> {
  const [firstDate] = rows.map((row) => row.start).sort();
  const affectedCondition = or(
    buildAnyOfCondition(leaveBlocks.externalId, compact(rows.map((row) => row.externalId))),
    replaceRange && between(leaveBlocks.start, replaceRange.from, replaceRange.to),
    firstDate === undefined
      ? undefined
      : and(
          buildAnyOfCondition(leaveBlocks.employeeId, uniq(rows.map((row) => row.employeeId))),
          gte(leaveBlocks.end, addCalendarDays(firstDate, -1)),
        ),
  );
  return transaction
    .select()
    .from(leaveBlocks)
    .where(and(eq(leaveBlocks.businessId, businessId), affectedCondition))
    .orderBy(leaveBlocks.start, leaveBlocks.id);
}

/** Checks the merged rows, because an omitted time keeps its stored value. */
function findUnpairedTimes(transitions: LeaveTransition[]): ErrorDetail[] {
  return transitions.flatMap(({ after: { startTime, endTime } }, index) => {
    if ((startTime === null) === (endTime === null)) return [];
    return {
      path: ['leaveBlocks', index, startTime === null ? 'startTime' : 'endTime'],
      message: `startTime (${startTime}) and endTime (${endTime}) must both be set or both be null`,
    };
  });
}

/** Loads the pending requests that the publish newly grants, which would otherwise show twice. */
async function loadGrantedRequests(
  transaction: Database,
  transitions: LeaveTransition[],
): Promise<LeaveRequest[]> {
  const activeTransitions = transitions.filter(({ after }) => !after.isCancelled);
  const blocksByEmployeeId = groupBy(
    activeTransitions.map(({ after }) => after),
    (block) => block.employeeId,
  );
  const unchangedBlocks = new Set(
    activeTransitions.filter((item) => !isVisibleLeaveChange(item)).map(({ after }) => after),
  );
  const requests = await loadPendingLeaveRequests(transaction, Object.keys(blocksByEmployeeId));
  return requests.filter((request) => {
    const blocks = blocksByEmployeeId[request.employeeId] ?? [];
    return (
      isRequestGranted(request, blocks) &&
      !isRequestGranted(
        request,
        blocks.filter((block) => unchangedBlocks.has(block)),
      )
    );
  });
}

function toValues(block: LeaveBlockRow): RecordValues {
  const fields = pick(block, ['externalId', ...LEAVE_DETAIL_NAMES]);
  return {
    ...fields,
    weekdays: block.weekdays && formatWeekdays(block.weekdays),
    cancelled: block.isCancelled,
  };
}

function describeChange(
  staff: RosterStaff,
  { before, after }: LeaveTransition,
  isAnnounced: boolean,
): Omit<RecordChange, 'outcome' | 'rowIndex'> {
  return {
    employeeExternalId: findExternalId(staff, after.employeeId),
    before: before ? toValues(before) : null,
    after: toValues(after),
    notifiedEmployeeExternalIds: listRecipientExternalIds(
      staff,
      isAnnounced ? [after.employeeId] : [],
      'roster_change',
    ),
  };
}

export function publishLeaveBlocks(
  context: BusinessContext,
  input: LeaveBlocksPublish & PublishQuery,
): Promise<PublishResponse> {
  const { id: businessId, timezone } = context.business;
  const { replaceRange } = input;
  return runWithBusinessLock(context, async (transaction) => {
    const rows = await resolveRosterRows(transaction, businessId, 'leaveBlocks', input.leaveBlocks);
    const storedBlocks = await loadAffectedBlocks(transaction, businessId, rows, replaceRange);
    const endings = await loadLeaveEndings(transaction, uniq(rows.map((row) => row.employeeId)));
    const plan = reconcileLeave({
      rows: applyEndings(rows, endings, storedBlocks),
      storedBlocks,
      replaceRange,
      businessId,
      createId: randomUUID,
    });
    assertValidRows(findUnpairedTimes(plan));

    const grantedRequests = await loadGrantedRequests(transaction, plan);
    const announcedTransitions = listAnnouncedTransitions(
      plan,
      grantedRequests,
      toBusinessDate(context.now, timezone),
    );
    const announcedIds = new Set(announcedTransitions.map(({ after }) => after.id));
    const transitions = plan.map((item) => markLeaveChange(item, announcedIds.has(item.after.id)));
    if (!input.dryRun) {
      const transitionsToSave = transitions.filter(({ before, after }) => !isEqual(before, after));
      await upsertRosterRecords(transaction, leaveBlocks, transitionsToSave);
      await createNotifications(
        transaction,
        context.now,
        buildLeaveChangeDrafts(announcedTransitions),
      );
      for (const request of grantedRequests)
        await recordDecision(transaction, context, leaveRequestKind, request, {
          status: 'approved',
        });
    }

    const staff = await loadRosterStaff(transaction, businessId);
    return buildPublishResponse(
      listOutcomes(transitions, rows.length),
      input,
      ({ transition, rowIndex }) => ({
        ...describeChange(staff, transition, announcedIds.has(transition.after.id)),
        rowIndex,
      }),
    );
  });
}
