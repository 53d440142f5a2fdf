import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import type { Session } from '../../services/session/Session';

export type TimesheetMutation<Input> = UseMutationResult<unknown, Error, Input>;

/** Refetches after a refusal too, which usually means that someone else changed the timesheet. */
export function useTimesheetMutation<Input>(
  sendRequest: (session: Session, input: Input) => Promise<unknown>,
): TimesheetMutation<Input> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(session, input),
    onSettled: () => void session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.all }),
  });
}
