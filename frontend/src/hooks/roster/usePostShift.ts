import { type Shift, type ShiftDetails, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { rosterQueryKeys } from './rosterQueryKeys';

/** Every attempt of one form sends the same id, so a retry after a lost response posts one shift. */
export function usePostShift(): UseMutationResult<Shift, Error, ShiftDetails> {
  const { api, queryClient } = useSession();
  const [id] = useState(useServices().createId);
  return useMutation({
    mutationFn: (details: ShiftDetails) =>
      api.post('/posted-shifts', shiftSchema, { ...details, id }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: rosterQueryKeys.all }),
  });
}
