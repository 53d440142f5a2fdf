import type { ReactNode } from 'react';

import { CreateButton } from '../../components/forms/CreateButton';
import { Banner } from '../../components/layouts/Banner';
import { EmptyState } from '../../components/layouts/EmptyState';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListScreen } from '../../components/lists/ListScreen';
import { RowGroup } from '../../components/lists/RowGroup';
import { formatCount } from '../../formatting/counts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMessageThreads } from '../../hooks/useMessages';
import { useProfile } from '../../hooks/useProfile';
import { type UnsentMessage, useUnsentMessages } from '../../hooks/useUnsentMessages';
import { ThreadCard } from './ThreadCard';

function UnsentMessagesBanner({ messages }: { messages: UnsentMessage[] }): ReactNode {
  const navigation = useAppNavigation();
  const threadEmployeeId = messages[0]?.threadEmployeeId;
  if (!threadEmployeeId) return null;

  return (
    <Banner
      tone="warning"
      icon="message-alert-outline"
      message={`${formatCount(messages.length, 'message')} not sent yet`}
      action={{
        tone: 'warning',
        label: 'View',
        onPress: () => navigation.navigate('MessageThread', { threadEmployeeId }),
      }}
    />
  );
}

export function MessagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isManager = profile.role === 'manager';
  const threadsQuery = useMessageThreads();
  const failedMessages = useUnsentMessages().filter((message) => message.status !== 'sending');

  function startMessage(): void {
    if (isManager) navigation.navigate('NewMessage');
    else navigation.navigate('MessageThread', { threadEmployeeId: profile.id });
  }

  return (
    <ListScreen
      query={threadsQuery}
      items={threadsQuery.data}
      getKey={(thread) => thread.employee.id}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      header={
        (isManager || failedMessages.length > 0) && (
          <>
            <UnsentMessagesBanner messages={failedMessages} />
            {isManager && (
              <RowGroup>
                <DetailRow
                  icon="bullhorn-outline"
                  title="Group messages"
                  onPress={() => navigation.navigate('GroupMessages')}
                />
              </RowGroup>
            )}
          </>
        )
      }
      emptyState={
        <EmptyState
          icon="message-outline"
          title="No messages yet"
          message={
            isManager
              ? 'Conversations with your staff will appear here.'
              : 'Your conversation with management will appear here.'
          }
        />
      }
      createButton={
        <CreateButton label="New message" icon="pencil-outline" onPress={startMessage} />
      }
    />
  );
}
