import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  LEAVE_DETAIL_NAMES,
  type LeaveBlock,
  type LeaveChange,
  type LeaveDetails,
} from '../schemas/leaveBlock';
import { isLeaveCovered } from './leavePeriods';

export interface StoredLeaveBlock extends LeaveBlock {
  businessId: string;
  source: 'desktop' | 'app';
  /** The request whose approval created the block. */
  requestId: string | null;
  externalId: string | null;
  isCancelled: boolean;
  /** The last `cancelled` value of its row. `replaceRange` cancels a block without setting it. */
  isListedAsCancelled: boolean;
  /** The number of changes that its employee could see. */
  revision: number;
  unacknowledgedChange: LeaveChange | null;
}

/** One block before and after a write. `before` is undefined for a new block. */
export interface LeaveTransition {
  before: StoredLeaveBlock | undefined;
  after: StoredLeaveBlock;
}

export function createLeaveBlock(
  fields: LeaveBlock & Pick<StoredLeaveBlock, 'businessId' | 'source' | 'requestId'>,
): StoredLeaveBlock {
  return {
    ...fields,
    externalId: null,
    isCancelled: false,
    isListedAsCancelled: false,
    revision: 0,
    unacknowledgedChange: null,
  };
}

/** Returns what the employee's roster shows of `block`, or null. */
export function getVisibleLeave(block: StoredLeaveBlock | undefined): LeaveDetails | null {
  return block && !block.isCancelled ? pick(block, LEAVE_DETAIL_NAMES) : null;
}

export function isVisibleLeaveChange({ before, after }: LeaveTransition): boolean {
  return !isEqual(getVisibleLeave(before), getVisibleLeave(after));
}

/**
 * Whether one employee's `transitions` only divide or join the leave that they had, or add the leave
 * of `grantedRequests`. They then have nothing to acknowledge.
 */
export function isLeaveEquivalent(
  transitions: LeaveTransition[],
  grantedRequests: LeaveDetails[],
): boolean {
  const oldLeave = [
    ...compact(transitions.map(({ before }) => getVisibleLeave(before))),
    ...grantedRequests,
  ];
  const newLeave = compact(transitions.map(({ after }) => getVisibleLeave(after)));
  return (
    oldLeave.every((leave) => isLeaveCovered(leave, newLeave)) &&
    newLeave.every((leave) => isLeaveCovered(leave, oldLeave))
  );
}

/** A further change keeps the values of the first, and a change back to them leaves no mark. */
export function buildLeaveChange(
  { before, after }: LeaveTransition,
  id: string,
): LeaveChange | null {
  const previous = before?.unacknowledgedChange?.previous ?? getVisibleLeave(before);
  return isEqual(previous, getVisibleLeave(after)) ? null : { id, previous };
}
