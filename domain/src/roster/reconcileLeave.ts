import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addCalendarDays, type DateRange, isDateInRange } from '../businessDate';
import type { PublishedLeaveBlock } from '../schemas/leaveBlock';
import type { LeaveEnding } from '../schemas/leaveEnding';
import { hasLeaveDates } from './leaveDates';
import { findRemainingEnd, isStaleRow } from './leaveEndings';
import {
  areLeavePeriodsOverlapping,
  getLeaveTypeKey,
  hasSameKindAndDates,
  isSameLeave,
} from './leavePeriods';
import { listApprovedRemainders, listPublishedRemainders } from './leaveRemainders';
import { collectExternalIds, matchRecords } from './matchRecords';
import { createLeaveBlock, type LeaveTransition, type StoredLeaveBlock } from './storedLeaveBlock';

export type ListedLeave = Omit<PublishedLeaveBlock, 'employeeExternalId'> & { employeeId: string };
type Item = ListedLeave | StoredLeaveBlock;

interface LeaveReconciliation {
  rows: ListedLeave[];
  storedBlocks: StoredLeaveBlock[];
  replaceRange: DateRange | undefined;
  businessId: string;
  createId: () => string;
}

const isActive = (block: StoredLeaveBlock): boolean => !block.isCancelled;
const getTypeKey = (item: Item): unknown => [item.employeeId, getLeaveTypeKey(item)];
const getDatesKey = (item: Item): unknown => [item.employeeId, item.kind, item.start, item.end];
const getExactKey = (item: Item): unknown => [
  getTypeKey(item),
  item.start,
  item.end,
  item.startTime,
  item.endTime,
  item.weekdays,
];

function isInRange({ source, start }: StoredLeaveBlock, range: DateRange | undefined): boolean {
  return source === 'desktop' && range !== undefined && isDateInRange(start, range);
}

/** Shortens or cancels each of `rows` that still lists dates that one of `endings` removed. */
export function applyEndings(
  rows: ListedLeave[],
  endings: LeaveEnding[],
  storedBlocks: StoredLeaveBlock[],
): ListedLeave[] {
  const endingsByEmployeeId = groupBy(endings, (ending) => ending.employeeId);
  const blocksByEmployeeId = groupBy(storedBlocks.filter(isActive), (block) => block.employeeId);

  function applyEnding(row: ListedLeave, ending: LeaveEnding): ListedLeave {
    // A row for the whole series keeps the times and `weekdays` that it omits, as in `applyRow`.
    const isWholeSeries = row.start <= ending.start && row.end === ending.end;
    const defaults = isWholeSeries ? ending : { startTime: null, endTime: null, weekdays: null };
    const leave = { ...defaults, ...row };
    if (!isStaleRow(leave, ending, blocksByEmployeeId[row.employeeId] ?? [])) return row;
    const end = findRemainingEnd(leave, ending);
    return end ? { ...row, end } : { ...row, cancelled: true };
  }

  return rows.map((row) => (endingsByEmployeeId[row.employeeId] ?? []).reduce(applyEnding, row));
}

/** Returns the stored block that each row matches. The rules are numbered as in docs/reference/roster.md. */
function matchLeave({
  rows,
  storedBlocks,
  replaceRange,
}: LeaveReconciliation): Map<ListedLeave, StoredLeaveBlock> {
  function isMatch(row: ListedLeave, block: StoredLeaveBlock): boolean {
    const { startTime = null, endTime = null, weekdays = null } = row;
    // A row for some dates of a repeating block is not that block.
    if (block.weekdays && !weekdays && !hasSameKindAndDates(row, block)) return false;
    const hasSameNaturalKey =
      (row.start === block.start || Boolean(block.weekdays)) &&
      getLeaveTypeKey(row) === getLeaveTypeKey(block);
    const isInScope =
      block.source === 'app' ||
      isInRange(block, replaceRange) ||
      (!row.externalId && hasSameNaturalKey);
    return isInScope && areLeavePeriodsOverlapping({ ...row, startTime, endTime, weekdays }, block);
  }

  return matchRecords(rows, sortBy(storedBlocks, [(block) => block.source === 'app']), [
    // 1. The same id.
    {
      getKey: (item) => [item.employeeId, item.externalId],
      isCandidate: (block) => block.externalId !== null,
    },
    // 2. The same values.
    {
      getKey: getExactKey,
      isMatch: (row, block) =>
        block.isCancelled === (row.cancelled ?? false) && isMatch(row, block),
    },
    // 3. The same type at overlapping times.
    {
      getKey: getTypeKey,
      isCandidate: isActive,
      isMatch: (row, block) => !row.cancelled && isMatch(row, block),
    },
    // 4. The same dates under any type.
    { getKey: getDatesKey, isCandidate: isActive, isMatch },
    // 5. Cancelled leave that is listed again.
    { getKey: getExactKey, isCandidate: (block) => !block.isListedAsCancelled, isMatch },
  ]);
}

function applyRow(
  { businessId, createId }: LeaveReconciliation,
  row: ListedLeave,
  before: StoredLeaveBlock | undefined,
): LeaveTransition {
  const { employeeId, kind, type, start, end, externalId = null } = row;
  const { startTime = before?.startTime ?? null, endTime = before?.endTime ?? null } = row;
  const { weekdays = before?.weekdays ?? null } = row;
  const fields = {
    employeeId,
    kind,
    type,
    start,
    end,
    startTime,
    endTime,
    weekdays,
    source: 'desktop',
  } as const;
  const block =
    before ?? createLeaveBlock({ ...fields, id: createId(), businessId, requestId: null });
  const isCancelled = row.cancelled ?? block.isListedAsCancelled;
  return {
    before,
    after: { ...block, ...fields, externalId, isCancelled, isListedAsCancelled: isCancelled },
  };
}

/** Lists the published blocks that replace `approvedBlock`, given its employee's row transitions. */
function listReplacements(
  approvedBlock: StoredLeaveBlock,
  transitions: LeaveTransition[],
): StoredLeaveBlock[] {
  const isReplacement = ({ before, after }: LeaveTransition): boolean =>
    isSameLeave(after, approvedBlock) ||
    (hasSameKindAndDates(after, approvedBlock) &&
      areLeavePeriodsOverlapping(after, approvedBlock) &&
      !isEqual(before, after));
  return transitions
    .filter(isReplacement)
    .map(({ after }) => after)
    .filter(isActive);
}

/** Cancels `block`, except for the dates that a published repeating block has after `replaceRange`. */
function removeBlock(
  block: StoredLeaveBlock,
  replaceRange: DateRange | undefined,
): StoredLeaveBlock {
  if (replaceRange && block.weekdays && isInRange(block, replaceRange)) {
    const laterPart = { ...block, start: addCalendarDays(replaceRange.to, 1) };
    if (hasLeaveDates(laterPart)) return laterPart;
  }
  return { ...block, isCancelled: true };
}

/**
 * Returns what a publish does to `storedBlocks`: a transition for each of `rows`, in order, then one
 * for each block that it removes, and one for each run of approved dates that stays.
 */
export function reconcileLeave(input: LeaveReconciliation): LeaveTransition[] {
  const { rows, storedBlocks, replaceRange, createId } = input;
  const matches = matchLeave(input);
  const rowTransitions = rows.map((row) => applyRow(input, row, matches.get(row)));
  const transitionsByEmployeeId = groupBy(rowTransitions, ({ after }) => after.employeeId);

  const replacedBlocks = new Set(
    storedBlocks.filter((block) => isActive(block) && isInRange(block, replaceRange)),
  );
  const remainders = rowTransitions.flatMap((item) => listPublishedRemainders(item, replaceRange));
  for (const block of storedBlocks) {
    if (block.source !== 'app' || block.isCancelled) continue;
    const replacements = listReplacements(block, transitionsByEmployeeId[block.employeeId] ?? []);
    if (replacements.length === 0) continue;
    replacedBlocks.add(block);
    remainders.push(...listApprovedRemainders(block, replacements, replaceRange));
  }

  // A block whose externalId is listed for another employee is removed, and releases that id.
  const listedIds = collectExternalIds(rows);
  const removals = difference(storedBlocks, [...matches.values()])
    .filter((block) => replacedBlocks.has(block) || listedIds.has(block.externalId))
    .map((before) => ({
      before,
      after: listedIds.has(before.externalId)
        ? { ...before, externalId: null, isCancelled: true }
        : removeBlock(before, replaceRange),
    }));
  return [
    ...rowTransitions,
    ...removals,
    ...remainders.map((block) => ({
      before: undefined,
      after: createLeaveBlock({ ...block, id: createId() }),
    })),
  ];
}
