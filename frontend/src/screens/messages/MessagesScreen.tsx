import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { CreateButton } from '../../components/forms/CreateButton';
import { Banner } from '../../components/layouts/Banner';
import { EmptyState } from '../../components/layouts/EmptyState';
import { ListScreen } from '../../components/lists/ListScreen';
import { formatCount } from '../../formatting/counts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMessageThreads } from '../../hooks/useMessages';
import { useProfile } from '../../hooks/useProfile';
import { useUnsentMessages } from '../../hooks/useUnsentMessages';
import { ThreadCard } from './ThreadCard';

function UnsentMessagesBanner({
  messageCount,
  threadEmployeeId,
}: {
  messageCount: number;
  threadEmployeeId: string;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="message-alert-outline"
      message={`${formatCount(messageCount, 'message')} not sent yet`}
      trailing={
        <ActionButton
          mode="text"
          tone="warning"
          label="View"
          onPress={() => navigation.navigate('MessageThread', { threadEmployeeId })}
        />
      }
    />
  );
}

export function MessagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isManager = useProfile().role === 'manager';
  const threadsQuery = useMessageThreads();
  const failedMessages = useUnsentMessages().filter((message) => message.status !== 'sending');

  function startMessage(): void {
    if (isManager) navigation.navigate('NewMessage');
    else navigation.navigate('MessageThread', {});
  }

  return (
    <ListScreen
      query={threadsQuery}
      items={threadsQuery.data}
      getKey={(thread) => thread.employee.id}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      header={
        failedMessages[0] && (
          <UnsentMessagesBanner
            messageCount={failedMessages.length}
            threadEmployeeId={failedMessages[0].threadEmployeeId}
          />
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
