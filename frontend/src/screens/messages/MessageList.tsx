import { formatFullName } from '@shiftlark/domain/personName';
import { isIncomingMessage, type Message } from '@shiftlark/domain/schemas/message';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, type RefObject, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { StatusChip } from '../../components/layouts/StatusChip';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useReadMarks } from '../../hooks/useMessages';
import { MessageBubble, type MessageFootnote } from './MessageBubble';
import { formatMessageDate } from './messageLabels';
import type { ThreadRow } from './threadRows';
import { UnsentMessageBubble } from './UnsentMessageBubble';

/** Beyond this scroll offset, the text of the newest message can be out of sight. */
const SCROLLED_UP_OFFSET = 40;

function SentMessageBubble({ message }: { message: Message }): ReactNode {
  const { body, sender, senderId, threadEmployeeId, readAt } = message;
  const { employeeId } = useSession();
  const time = useBusinessTime().formatTime(message.sentAt);
  const caption = message.groupMessageId ? `Group message · ${time}` : time;

  const isFromOtherManager = senderId !== threadEmployeeId && senderId !== employeeId;
  const senderName = isFromOtherManager ? formatFullName(sender) : undefined;
  if (isIncomingMessage(message, employeeId)) {
    return (
      <MessageBubble
        isIncoming
        body={body}
        senderName={senderName}
        footnote={{ text: caption, tone: 'neutral' }}
      />
    );
  }

  const footnote: MessageFootnote =
    readAt === null
      ? { text: `${caption} · Sent`, tone: 'neutral', icon: 'check' }
      : { text: `${caption} · Read`, tone: 'primary', icon: 'check-all' };
  return <MessageBubble tone="primary" body={body} senderName={senderName} footnote={footnote} />;
}

function MessageRow({ message, separatorDate }: ThreadRow): ReactNode {
  const businessTime = useBusinessTime();
  return (
    <View>
      {separatorDate !== undefined && (
        <View accessible role="heading" style={styles.separator}>
          <StatusChip tone="neutral" label={formatMessageDate(separatorDate, businessTime)} />
        </View>
      )}
      {'sentAt' in message ? (
        <SentMessageBubble message={message} />
      ) : (
        <UnsentMessageBubble message={message} />
      )}
    </View>
  );
}

interface MessageListProps {
  ref: RefObject<FlatList<ThreadRow> | null>;
  rows: ThreadRow[];
  query: UseInfiniteQueryResult<Message[]>;
}

/** Inverted, so that it opens at the newest message and older pages do not move what is on screen. */
export function MessageList({ ref, rows, query }: MessageListProps): ReactNode {
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const { hasUnreadMessages } = useReadMarks(query, isScrolledUp);

  function loadOlderPage(): void {
    // A refetch in progress may be bringing a new message.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={ref}
        inverted
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => <MessageRow {...item} />}
        ListFooterComponent={
          <>
            {query.data === undefined && <QueryStatus query={query} isCompact />}
            {query.hasNextPage && (
              <ActionButton
                mode="text"
                label="Earlier messages"
                isLoading={query.isFetchingNextPage}
                onPress={loadOlderPage}
              />
            )}
          </>
        }
        onEndReached={query.error ? undefined : loadOlderPage}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && hasUnreadMessages && (
        <ActionButton
          icon="chevron-down"
          label="New messages"
          onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
          style={styles.newMessagesButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newMessagesButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  separator: { alignItems: 'center', marginTop: spacing.sm, marginBottom: spacing.md },
});
