import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';

import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { rosterQueryKeys } from './rosterQueryKeys';

/** Every attempt of one form sends the same id, so a retry after a lost response creates one record. */
export function useCreateRosterRecord<Result, Fields extends object>(
  path: string,
  responseSchema: z.ZodType<Result>,
): UseMutationResult<Result, Error, Fields> {
  const { api, queryClient } = useSession();
  const [id] = useState(useServices().createId);
  return useMutation({
    mutationFn: (fields: Fields) => api.post(path, responseSchema, { ...fields, id }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: rosterQueryKeys.all }),
  });
}
