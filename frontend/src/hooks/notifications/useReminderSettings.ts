import type { ReminderSettings } from '@shiftlark/domain/schemas/reminder';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';

const SETTINGS_QUERY_KEY = ['reminderSettings'];

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  const { employeeId, storage } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => storage.loadReminderSettings(employeeId),
  });
}

export function useSaveReminderSettings(): UseMutationResult<void, Error, ReminderSettings> {
  const { employeeId, queryClient, storage } = useSession();
  const showToast = useToast();
  return useMutation({
    mutationFn: (settings) => storage.saveReminderSettings(employeeId, settings),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY }),
    onError: () =>
      showToast({ tone: 'error', message: 'Not saved. Check that this phone has free storage.' }),
  });
}
