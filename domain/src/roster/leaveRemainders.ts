import { type DateRange, isDateInRange } from '../businessDate';
import { hasLeaveDates } from './leaveDates';
import { type LeaveDates, subtractDates } from './leavePeriods';
import type { LeaveTransition, StoredLeaveBlock } from './storedLeaveBlock';

function toLeaveDates({ from, to }: DateRange): LeaveDates {
  return { start: from, end: to };
}

function splitBlock(block: StoredLeaveBlock, removedPeriods: LeaveDates[]): StoredLeaveBlock[] {
  return subtractDates(block, removedPeriods)
    .map((dates) => ({ ...block, ...dates }))
    .filter(hasLeaveDates);
}

/** Returns the parts of an approved `block` that stay beside its published `replacements`. */
export function listApprovedRemainders(
  block: StoredLeaveBlock,
  replacements: StoredLeaveBlock[],
  replaceRange: DateRange | undefined,
): StoredLeaveBlock[] {
  if (block.weekdays && replacements.every(({ weekdays }) => !weekdays))
    return splitBlock(block, replacements);
  return replaceRange ? splitBlock(block, [toLeaveDates(replaceRange), ...replacements]) : [];
}

/**
 * Returns the parts of a published repeating block outside `replaceRange`, unless its row stands for
 * the whole block by having an id or dates outside `replaceRange`.
 */
export function listPublishedRemainders(
  { before, after }: LeaveTransition,
  replaceRange: DateRange | undefined,
): StoredLeaveBlock[] {
  if (!replaceRange || !before?.weekdays || before.source !== 'desktop' || before.isCancelled)
    return [];
  const isWithinRange = [after.start, after.end].every((date) => isDateInRange(date, replaceRange));
  return isWithinRange && !after.externalId ? splitBlock(before, [toLeaveDates(replaceRange)]) : [];
}
