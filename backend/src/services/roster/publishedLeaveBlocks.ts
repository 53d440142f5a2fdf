import { randomUUID } from 'node:crypto';

import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { invariant, isEqual, omit } from 'es-toolkit';

import type { LeaveBlockRow } from '../../models/leaveBlocks';
import type { PublishOutcome } from '../publishing';

export interface LeaveBlockTransition {
  before: LeaveBlockRow | undefined;
  after: LeaveBlockRow;
}

export function applyPublishedBlock(
  businessId: string,
  before: LeaveBlockRow | undefined,
  row: PublishedLeaveBlock,
  employeeIdsByExternalId: Map<string, string>,
): LeaveBlockTransition {
  const lastPublished = { ...before?.lastPublished, ...row };
  const {
    employeeExternalId,
    cancelled = false,
    startTime = before?.startTime ?? null,
    endTime = before?.endTime ?? null,
    ...fields
  } = lastPublished;
  const employeeId = employeeIdsByExternalId.get(employeeExternalId);
  invariant(employeeId, 'employeeExternalId must be validated before the row is applied');

  const after: LeaveBlockRow = {
    ...fields,
    id: before?.id ?? randomUUID(),
    businessId,
    source: 'desktop',
    requestId: before?.requestId ?? null,
    employeeId,
    startTime,
    endTime,
    isCancelled: cancelled,
    lastPublished,
  };
  return { before, after };
}

/** Checks the merged rows, because an omitted time keeps its stored value. */
export function findUnpairedTimes(transitions: LeaveBlockTransition[]): ErrorDetail[] {
  return transitions.flatMap(({ after: { startTime, endTime } }, index) => {
    if ((startTime === null) === (endTime === null)) return [];
    return {
      path: ['leaveBlocks', index, startTime === null ? 'startTime' : 'endTime'],
      message: `startTime (${startTime}) and endTime (${endTime}) must both be set or both be null`,
    };
  });
}

export function determineBlockOutcome({ before, after }: LeaveBlockTransition): PublishOutcome {
  if (!before) return 'added';
  if (after.isCancelled && !before.isCancelled) return 'cancelled';
  const isUnchanged = isEqual(omit(before, ['lastPublished']), omit(after, ['lastPublished']));
  return isUnchanged ? 'unchanged' : 'changed';
}

export function buildBlockCancellation(block: LeaveBlockRow): LeaveBlockTransition {
  return { before: block, after: { ...block, isCancelled: true } };
}

export function listChangedBlocks(transitions: LeaveBlockTransition[]): LeaveBlockRow[] {
  return transitions
    .filter((transition) => determineBlockOutcome(transition) !== 'unchanged')
    .map(({ after }) => after);
}
