import {
  type CalendarStatus,
  calendarStatusSchema,
  getCalendarFeedPath,
  issuedSubscriptionSchema,
} from '@shiftlark/domain/schemas/calendarSubscription';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

const SUBSCRIPTION_URL = '/me/calendar-subscription';

export function useCalendarStatus(): UseQueryResult<CalendarStatus> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.calendarStatus,
    queryFn: () => api.get(SUBSCRIPTION_URL, calendarStatusSchema),
  });
}

/** `data` is null unless this session issued the subscription: the server stores only a hash. */
export function useCalendarFeedUrl(subscriptionId: string): UseQueryResult<string | null> {
  const { services, storage } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...queryKeys.calendarFeedUrl, subscriptionId],
    queryFn: async () => {
      const subscription = await storage.loadCalendarSubscription();
      if (subscription?.id !== subscriptionId) return null;
      const url = getCalendarFeedPath(subscription.token);
      return axios.getUri({ baseURL: services.apiUrl, url });
    },
  });
}

export function useIssueCalendarSubscription(): AppMutation {
  const session = useSession();
  return useAppMutation({
    mutationFn: async () => {
      const issuedSubscription = await session.api.post(SUBSCRIPTION_URL, issuedSubscriptionSchema);
      if (session.isOpen) await session.storage.saveCalendarSubscription(issuedSubscription);
      const { token, ...subscription } = issuedSubscription;
      session.queryClient.setQueryData(queryKeys.calendarStatus, { subscription });
    },
    invalidatedKey: queryKeys.calendarStatus,
  });
}

export function useRevokeCalendarSubscription(): AppMutation {
  const { api, queryClient } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`${SUBSCRIPTION_URL}/revoke`, z.undefined()),
    onSuccess: () => queryClient.setQueryData(queryKeys.calendarStatus, { subscription: null }),
    invalidatedKey: queryKeys.calendarStatus,
  });
}
