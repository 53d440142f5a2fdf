import { type FileProblem, fileProblemSchema } from '@shiftlark/domain/schemas/fileProblem';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { useProfile } from './useProfile';

/** Newest first. Empty for an employee, and until the first download. */
export function useFileProblems(): FileProblem[] {
  const { api } = useSession();
  const isManager = useProfile().role === 'manager';
  const { data = [] } = useQuery({
    queryKey: queryKeys.fileProblems,
    queryFn: () => api.getAllItems('/file-problems', fileProblemSchema),
    enabled: isManager,
  });
  return isManager ? data : [];
}
