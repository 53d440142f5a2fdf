import type { GroupMessage } from '@shiftlark/domain/schemas/groupMessage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CreateButton } from '../../../components/forms/CreateButton';
import { Caption } from '../../../components/layouts/Caption';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { StatusChip } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { ListScreen } from '../../../components/lists/ListScreen';
import { RowGroup } from '../../../components/lists/RowGroup';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGroupMessages } from '../../../hooks/useGroupMessages';
import type { StackScreenProps } from '../../../navigation/routes';
import { describeAudience } from './groupLabels';

function GroupMessageCard({ message }: { message: GroupMessage }): ReactNode {
  const { id, audience, body, sentAt, readCount, recipientCount } = message;
  const navigation = useAppNavigation();
  const { formatDateTime, today } = useBusinessTime();
  return (
    <RowGroup>
      <ListRow
        title={describeAudience(audience, today)}
        subtitle={
          <View style={styles.details}>
            <Text variant="bodyMedium" numberOfLines={2}>
              {body}
            </Text>
            <SplitRow>
              <Caption>{formatDateTime(sentAt)}</Caption>
              <StatusChip
                tone={readCount === recipientCount ? 'success' : 'neutral'}
                label={`Read by ${readCount} of ${recipientCount}`}
              />
            </SplitRow>
          </View>
        }
        onPress={() => navigation.navigate('GroupMessage', { groupMessageId: id })}
      />
    </RowGroup>
  );
}

export function GroupMessagesScreen({ navigation }: StackScreenProps<'GroupMessages'>): ReactNode {
  const messagesQuery = useGroupMessages();
  return (
    <ListScreen
      query={messagesQuery}
      items={messagesQuery.data}
      getKey={(message) => message.id}
      renderItem={(message) => <GroupMessageCard message={message} />}
      emptyState={
        <EmptyState
          icon="bullhorn-outline"
          title="No group messages yet"
          message="Write once to a location, everyone rostered on a day, or people you choose. You’ll see here who has read it."
        />
      }
      createButton={
        <CreateButton
          label="Message a group"
          icon="pencil-outline"
          onPress={() => navigation.navigate('ChooseRecipients')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingVertical: spacing.xs },
});
