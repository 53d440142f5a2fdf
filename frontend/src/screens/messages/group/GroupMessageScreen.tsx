import type { GroupMessage, ReadReceipt } from '@shiftlark/domain/schemas/groupMessage';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { StatusChip } from '../../../components/layouts/StatusChip';
import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { ListScreen } from '../../../components/lists/ListScreen';
import { PersonRow } from '../../../components/lists/PersonRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { NOT_ACTIVATED_STATUS } from '../../../formatting/staff';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGroupMessage } from '../../../hooks/useGroupMessages';
import type { StackScreenProps } from '../../../navigation/routes';
import { describeAudience } from './groupLabels';

function MessageSummary({ message }: { message: GroupMessage }): ReactNode {
  const { formatDateTime, today } = useBusinessTime();
  return (
    <>
      <SummaryCard
        label="Read by"
        value={`${message.readCount} of ${message.recipientCount}`}
        caption={describeAudience(message.audience, today)}
      />
      <Card>
        <Text selectable variant="bodyLarge">
          {message.body}
        </Text>
        <Caption>{formatDateTime(message.sentAt)}</Caption>
      </Card>
      <SectionTitle>Sent to</SectionTitle>
    </>
  );
}

function ReceiptChip({ receipt }: { receipt: ReadReceipt }): ReactNode {
  if (receipt.readAt) return <StatusChip tone="success" label="Read" />;
  if (receipt.isActivated) return <StatusChip tone="neutral" label="Not read" />;
  return <StatusChip {...NOT_ACTIVATED_STATUS} />;
}

function ReceiptRow({ receipt }: { receipt: ReadReceipt }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDateTime } = useBusinessTime();
  return (
    <RowGroup>
      <PersonRow
        person={receipt}
        subtitle={receipt.readAt && formatDateTime(receipt.readAt)}
        trailing={<ReceiptChip receipt={receipt} />}
        onPress={() => navigation.navigate('StaffMember', { employeeId: receipt.id })}
      />
    </RowGroup>
  );
}

export function GroupMessageScreen({ route }: StackScreenProps<'GroupMessage'>): ReactNode {
  const messageQuery = useGroupMessage(route.params.groupMessageId);
  const message = messageQuery.data;
  return (
    <ListScreen
      query={messageQuery}
      items={message && sortBy(message.receipts, [({ readAt }) => readAt !== null])}
      getKey={(receipt) => receipt.id}
      renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
      header={message && <MessageSummary message={message} />}
      emptyState={
        <EmptyState
          icon="account-off-outline"
          title="Nobody to show"
          message="You no longer manage the people who got this message."
        />
      }
    />
  );
}
