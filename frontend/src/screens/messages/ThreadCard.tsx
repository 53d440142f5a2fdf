import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Message, MessageThread } from '@shiftlark/domain/schemas/message';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Avatar } from '../../components/layouts/Avatar';
import { Caption } from '../../components/layouts/Caption';
import { IconCircle } from '../../components/layouts/IconCircle';
import { StatusChip } from '../../components/layouts/StatusChip';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { fontFamilies, spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMessageDate, OWN_THREAD_TITLE } from './messageLabels';

function formatPreview(
  { senderId, sender, threadEmployeeId, body }: Message,
  viewerId: string,
): string {
  if (senderId === viewerId) return `You: ${body}`;
  return senderId === threadEmployeeId ? body : `${sender.firstName}: ${body}`;
}

export function ThreadCard({ thread }: { thread: MessageThread }): ReactNode {
  const { employee, lastMessage, unreadCount } = thread;
  const navigation = useAppNavigation();
  const { employeeId } = useSession();
  const { colors } = useAppTheme();
  const businessTime = useBusinessTime();
  const isLargeText = useIsLargeText();

  const lineStyle = isLargeText ? styles.stack : styles.line;
  const isOwnThread = employee.id === employeeId;
  const sentDate = toBusinessDate(lastMessage.sentAt, businessTime.timezone);
  const unreadStyle = unreadCount > 0 && {
    color: colors.onSurface,
    fontFamily: fontFamilies.semiBold,
  };

  return (
    <RowGroup>
      <ListRow
        leading={
          isOwnThread ? (
            <IconCircle icon="account-group-outline" size={40} />
          ) : (
            <Avatar person={employee} />
          )
        }
        title={
          <View style={lineStyle}>
            <Text
              variant="titleSmall"
              numberOfLines={isLargeText ? undefined : 1}
              style={styles.text}
            >
              {isOwnThread ? OWN_THREAD_TITLE : formatFullName(employee)}
            </Text>
            <Caption style={[styles.date, unreadStyle]}>
              {sentDate === businessTime.today
                ? businessTime.formatTime(lastMessage.sentAt)
                : formatMessageDate(sentDate, businessTime)}
            </Caption>
          </View>
        }
        subtitle={
          <View style={lineStyle}>
            <Caption numberOfLines={2} style={[styles.text, unreadStyle]}>
              {formatPreview(lastMessage, employeeId)}
            </Caption>
            {unreadCount > 0 && <StatusChip tone="primary" label={`${unreadCount} new`} />}
          </View>
        }
        onPress={() => navigation.navigate('MessageThread', { threadEmployeeId: employee.id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 2,
  },
  stack: { alignItems: 'flex-start' },
  date: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
