import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';

/** Equal for records that have the same employee, kind and dates. */
export function buildLeaveKey({ employeeId, kind, start, end }: LeaveBlock): string {
  return [employeeId, kind, start, end].join('/');
}

export function hasSameTimes(left: LeaveBlock, right: LeaveBlock): boolean {
  return left.startTime === right.startTime && left.endTime === right.endTime;
}

/** Whether `block` already puts on the roster what `request` asks for. */
export function isRequestGrantedBy(request: LeaveBlock, block: LeaveBlock): boolean {
  return (
    buildLeaveKey(block) === buildLeaveKey(request) &&
    (block.startTime === null || hasSameTimes(block, request))
  );
}
