import {
  type ChangedLeaveBlock,
  changedLeaveBlockSchema,
} from '@shiftlark/domain/schemas/leaveBlock';
import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

/** The shifts of any date that have an unacknowledged change, earliest first. */
export function useChangedShifts(): UseQueryResult<Shift[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.changedShifts,
    queryFn: () => api.getAllItems('/changed-shifts', shiftSchema),
  });
}

/** The leave blocks that have an unacknowledged change, cancelled ones included. */
export function useChangedLeave(): UseQueryResult<ChangedLeaveBlock[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.changedLeave,
    queryFn: () => api.getAllItems('/changed-leave-blocks', changedLeaveBlockSchema),
  });
}

export function useRosterChangeCount(): number {
  const { data: shifts = [] } = useChangedShifts();
  const { data: leaveBlocks = [] } = useChangedLeave();
  return shifts.length + leaveBlocks.length;
}

export function useAcknowledgeChanges(changeIds: string[]): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post('/roster-changes/acknowledgement', z.unknown(), { changeIds }),
    invalidatedKey: queryKeys.roster,
  });
}
