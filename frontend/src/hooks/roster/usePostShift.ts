import { type Shift, type ShiftDetails, shiftSchema } from '@shiftlark/domain/schemas/shift';
import type { UseMutationResult } from '@tanstack/react-query';

import { useCreateRosterRecord } from './useCreateRosterRecord';

export function usePostShift(): UseMutationResult<Shift, Error, ShiftDetails> {
  return useCreateRosterRecord('/posted-shifts', shiftSchema);
}
