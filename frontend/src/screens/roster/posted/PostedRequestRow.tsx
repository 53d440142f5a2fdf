import { formatFullName } from '@shiftlark/domain/personName';
import type { PostedShiftRequest } from '@shiftlark/domain/schemas/postedShift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Avatar } from '../../../components/layouts/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useDecideShiftRequest } from '../../../hooks/usePostedShifts';

interface PostedRequestRowProps {
  request: PostedShiftRequest;
  isDecidable: boolean;
}

export function PostedRequestRow({ request, isDecidable }: PostedRequestRowProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const approval = useDecideShiftRequest(request, 'approved');
  const decline = useDecideShiftRequest(request, 'declined');
  const name = formatFullName(request.employee);

  return (
    <>
      <ListRow
        leading={<Avatar person={request.employee} />}
        title={name}
        subtitle={
          request.status === 'approved'
            ? 'Working this shift'
            : `Requested: ${formatDateTime(request.createdAt)}`
        }
      />
      {isDecidable && request.status === 'pending' && (
        <View style={styles.actions}>
          <FieldRow>
            <ActionButton
              mode="outlined"
              tone="error"
              label="Decline"
              accessibilityLabel={`Decline ${name}`}
              isLoading={decline.isPending}
              isDisabled={approval.isPending}
              onPress={decline.mutate}
            />
            <ActionButton
              label="Approve"
              accessibilityLabel={`Approve ${name}`}
              isLoading={approval.isPending}
              isDisabled={decline.isPending}
              onPress={approval.mutate}
            />
          </FieldRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
