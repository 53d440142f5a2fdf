import {
  type LeaveRequest,
  type LeaveRequestFields,
  leaveRequestSchema,
} from '@shiftlark/domain/schemas/leaveRequest';
import type { UseMutationResult } from '@tanstack/react-query';

import { useCreateRosterRecord } from './useCreateRosterRecord';

export function useRequestLeave(): UseMutationResult<LeaveRequest, Error, LeaveRequestFields> {
  return useCreateRosterRecord('/leave-requests', leaveRequestSchema);
}
