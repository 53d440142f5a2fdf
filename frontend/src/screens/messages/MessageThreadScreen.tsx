import { formatFullName } from '@shiftlark/domain/personName';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { type FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/layouts/Banner';
import { EmptyState } from '../../components/layouts/EmptyState';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useScreenTitle } from '../../hooks/useAppNavigation';
import { useMessageThreads, useThreadManagers, useThreadMessages } from '../../hooks/useMessages';
import { useProfile } from '../../hooks/useProfile';
import { useStaffMember } from '../../hooks/useStaff';
import { useUnsentMessages } from '../../hooks/useUnsentMessages';
import type { StackScreenProps } from '../../navigation/routes';
import { ComposeLayout } from './ComposeLayout';
import { OWN_THREAD_TITLE } from './messageLabels';
import { MessageList } from './MessageList';
import { ThreadComposeBox } from './ThreadComposeBox';
import { ThreadReadersNotice } from './ThreadReadersNotice';
import { buildThreadRows, type ThreadRow } from './threadRows';

const NO_RECIPIENT_MESSAGES = {
  manager: 'Nobody manages you on Shiftlark, so only you will see this for now.',
  employee: 'Your employer has no manager on Shiftlark yet, so nobody will see this for now.',
};

const OWN_THREAD_HINT = 'Ask about a shift, your pay or anything else.';
const STAFF_THREAD_HINT = 'Only this person and their managers can see what you write here.';

interface ThreadBannersProps {
  threadEmployeeId: string;
  query: UseInfiniteQueryResult;
}

/** Fixed above the messages, because the top of a long thread is out of sight. */
function ThreadBanners({ threadEmployeeId, query }: ThreadBannersProps): ReactNode {
  const { role } = useProfile();
  const hasNoRecipient = useThreadManagers(threadEmployeeId)?.length === 0;
  const isOutdated = query.isError && query.data !== undefined;
  if (!hasNoRecipient && !isOutdated) return null;

  return (
    <View style={styles.banners}>
      {hasNoRecipient && (
        <Banner tone="warning" icon="account-off-outline" message={NO_RECIPIENT_MESSAGES[role]} />
      )}
      {isOutdated && <QueryStatus query={query} />}
    </View>
  );
}

export function MessageThreadScreen({ route }: StackScreenProps<'MessageThread'>): ReactNode {
  const { threadEmployeeId, draft } = route.params;
  const isOwnThread = threadEmployeeId === useSession().employeeId;
  const { data: staffMember } = useStaffMember(isOwnThread ? undefined : threadEmployeeId);
  const thread = useMessageThreads().data?.find(({ employee }) => employee.id === threadEmployeeId);
  const staffName = thread?.employee ?? staffMember;
  const staffTitle = staffName ? formatFullName(staffName) : 'Messages';
  useScreenTitle(isOwnThread ? OWN_THREAD_TITLE : staffTitle);

  const { timezone } = useBusinessTime();
  const messagesQuery = useThreadMessages(threadEmployeeId);
  const unsentMessages = useUnsentMessages().filter(
    (message) => message.threadEmployeeId === threadEmployeeId,
  );
  const rows = buildThreadRows(messagesQuery.data ?? [], unsentMessages, timezone);
  const listRef = useRef<FlatList<ThreadRow>>(null);

  return (
    <ComposeLayout>
      <ThreadReadersNotice threadEmployeeId={threadEmployeeId} />
      <ThreadBanners threadEmployeeId={threadEmployeeId} query={messagesQuery} />
      {rows.length > 0 ? (
        <MessageList ref={listRef} rows={rows} query={messagesQuery} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          {messagesQuery.data ? (
            <EmptyState
              icon="message-outline"
              title="No messages yet"
              message={isOwnThread ? OWN_THREAD_HINT : STAFF_THREAD_HINT}
            />
          ) : (
            <QueryStatus query={messagesQuery} />
          )}
        </ScrollView>
      )}
      <ThreadComposeBox
        key={draft}
        threadEmployeeId={threadEmployeeId}
        prefill={draft}
        onMessageQueued={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </ComposeLayout>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  emptyContent: { padding: spacing.lg },
});
