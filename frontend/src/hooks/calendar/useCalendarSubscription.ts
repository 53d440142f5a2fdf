import {
  type CalendarStatus,
  calendarStatusSchema,
  getCalendarFeedPath,
  issuedSubscriptionSchema,
} from '@shiftlark/domain/schemas/calendarSubscription';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import axios from 'axios';
import { z } from 'zod';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { describeError } from '../../formatting/errors';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';
import type { Session } from '../../services/session/Session';

const SUBSCRIPTION_URL = '/me/calendar-subscription';
const STATUS_QUERY_KEY = ['calendar', 'status'];

type CalendarMutation = UseMutationResult<CalendarStatus, Error, void>;

export function useCalendarStatus(): UseQueryResult<CalendarStatus> {
  const { api } = useSession();
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => api.get(SUBSCRIPTION_URL, calendarStatusSchema),
  });
}

/** `data` is null unless this sign-in issued the subscription: the server has only a hash. */
export function useCalendarFeedUrl(subscriptionId: string): UseQueryResult<string | null> {
  const { services, storage } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['calendar', 'feedUrl', subscriptionId],
    queryFn: async () => {
      const subscription = await storage.loadCalendarSubscription();
      if (subscription?.id !== subscriptionId) return null;
      return axios.getUri({
        baseURL: services.apiUrl,
        url: getCalendarFeedPath(subscription.token),
      });
    },
  });
}

function useCalendarMutation(
  changeSubscription: (session: Session) => Promise<CalendarStatus>,
): CalendarMutation {
  const session = useSession();
  const { queryClient } = session;
  const showToast = useToast();
  return useMutation({
    mutationFn: () => changeSubscription(session),
    onSuccess: async (status) => {
      await queryClient.cancelQueries({ queryKey: STATUS_QUERY_KEY });
      queryClient.setQueryData(STATUS_QUERY_KEY, status);
    },
    onError: (error) => {
      showToast({ tone: 'error', message: describeError(error) });
      // The server may have applied a request whose response was lost.
      void queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
    },
  });
}

export function useIssueCalendarSubscription(): CalendarMutation {
  return useCalendarMutation(async (session) => {
    const subscription = await session.api.post(SUBSCRIPTION_URL, issuedSubscriptionSchema);
    if (session.isOpen) await session.storage.saveCalendarSubscription(subscription);
    return { subscription: { id: subscription.id, createdAt: subscription.createdAt } };
  });
}

export function useRevokeCalendarSubscription(): CalendarMutation {
  return useCalendarMutation(async ({ api }) => {
    await api.post(`${SUBSCRIPTION_URL}/revoke`, z.undefined());
    return { subscription: null };
  });
}
