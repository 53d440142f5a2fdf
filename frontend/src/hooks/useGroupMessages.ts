import { formatFullName } from '@shiftlark/domain/personName';
import { type EmployeeName, employeeNameSchema } from '@shiftlark/domain/schemas/employee';
import {
  type GroupMessage,
  type GroupMessageDetails,
  groupMessageDetailsSchema,
  type GroupMessageInput,
  groupMessageSchema,
  type RecipientCandidate,
  recipientCandidateSchema,
} from '@shiftlark/domain/schemas/groupMessage';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { getErrorCode } from '../formatting/errors';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

const SEND_ERROR_MESSAGES = {
  not_found: 'Not sent: someone can no longer be messaged. Check who it’s to, then send again.',
  id_conflict: 'An earlier version was already sent. Send again to send this one too.',
};

export function useGroupMessages(): UseInfiniteQueryResult<GroupMessage[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryKeys.sentGroupMessages, 'list'], (cursor) =>
      api.getPage('/group-messages', groupMessageSchema, { cursor }),
    ),
  );
}

export function useGroupMessage(id: string): UseQueryResult<GroupMessageDetails> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.sentGroupMessages, id],
    queryFn: () => api.get(`/group-messages/${id}`, groupMessageDetailsSchema),
  });
}

/** Sorted by name. */
export function useRecipientCandidates(): UseQueryResult<RecipientCandidate[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.recipientCandidates,
    queryFn: async () => {
      const candidates = await api.getAllItems('/message-recipients', recipientCandidateSchema);
      const collator = new Intl.Collator();
      return candidates.sort((left, right) =>
        collator.compare(formatFullName(left), formatFullName(right)),
      );
    },
  });
}

/** Fetches nothing while `date` is undefined. */
export function useRosteredStaff(date: string | undefined): UseQueryResult<EmployeeName[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.rosteredStaff, date],
    queryFn: () =>
      api.getAllItems('/message-recipients/rostered', employeeNameSchema, { from: date, to: date }),
    enabled: date !== undefined,
    staleTime: 0,
  });
}

type Draft = Pick<GroupMessageInput, 'id' | 'body'>;
type Addressees = Omit<GroupMessageInput, keyof Draft>;

interface GroupMessageDraft {
  text: string;
  setText: (text: string) => void;
  sendMutation: AppMutation<Addressees, GroupMessage>;
}

/** The `id` is persisted with the text, so a retry sends no second copy even after a restart. */
export function useGroupMessageDraft(): GroupMessageDraft {
  const { api, queryClient, services } = useSession();
  const createDraft = (body: string): Draft => ({ id: services.createId(), body });
  const [draft, setDraft] = useState(
    () => queryClient.getQueryData<Draft>(queryKeys.groupMessageDraft) ?? createDraft(''),
  );

  function saveDraft(newDraft: Draft): void {
    setDraft(newDraft);
    queryClient.setQueryData(queryKeys.groupMessageDraft, newDraft);
  }

  const sendMutation = useAppMutation({
    isForm: true,
    mutationFn: (addressees: Addressees) =>
      api.post('/group-messages', groupMessageSchema, { ...draft, ...addressees }),
    invalidatedKey: queryKeys.groupMessages,
    successMessage: 'Message sent.',
    errorMessages: SEND_ERROR_MESSAGES,
    onSuccess: () => saveDraft(createDraft('')),
    onError: (error) => {
      if (getErrorCode(error) === 'id_conflict') saveDraft(createDraft(draft.body));
    },
  });
  return { text: draft.body, setText: (body) => saveDraft({ ...draft, body }), sendMutation };
}
