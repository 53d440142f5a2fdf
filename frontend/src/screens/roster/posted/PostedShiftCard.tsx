import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { PostedShift, PostedShiftRequest } from '@shiftlark/domain/schemas/postedShift';
import type { ClashingLeave } from '@shiftlark/domain/schemas/shiftRequest';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { FieldRow } from '../../../components/forms/FieldRow';
import { Caption } from '../../../components/layouts/Caption';
import { StatusChip, type StatusChipProps } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { PersonRow } from '../../../components/lists/PersonRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDate, formatDateRange } from '../../../formatting/dates';
import { formatLeaveTimes, joinParts } from '../../../formatting/roster';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useCancelPostedShift, useDecideShiftRequest } from '../../../hooks/usePostedShifts';
import { IconLabel } from '../IconLabel';

interface PostedRequestRowProps {
  request: PostedShiftRequest;
  isDecidable: boolean;
}

function getClashTitle({ kind, isPending }: ClashingLeave): string {
  if (kind === 'leave') return isPending ? 'Has asked for leave' : 'On leave';
  return isPending ? 'Has asked to be unavailable' : 'Unavailable';
}

function PostedRequestRow({ request, isDecidable }: PostedRequestRowProps): ReactNode {
  const { today, formatDateTime, formatTimeOfDay } = useBusinessTime();
  const approval = useDecideShiftRequest(request, 'approved');
  const decline = useDecideShiftRequest(request, 'declined');
  const name = formatFullName(request.employee);
  const { firstName } = request.employee;
  const clashLabels = (request.clashingLeave ?? []).map((leave) =>
    joinParts(
      getClashTitle(leave),
      formatLeaveTimes(leave, formatTimeOfDay) ??
        formatDateRange({ from: leave.start, to: leave.end }, today),
    ),
  );

  return (
    <>
      <PersonRow
        person={request.employee}
        subtitle={
          <>
            <Caption>
              {request.status === 'approved'
                ? 'Working this shift'
                : `Requested: ${formatDateTime(request.createdAt)}`}
            </Caption>
            {uniq(clashLabels).map((label) => (
              <IconLabel key={label} icon="alert-outline" tone="error" label={label} />
            ))}
          </>
        }
      />
      {isDecidable && request.status === 'pending' && (
        <View style={styles.actions}>
          <FieldRow>
            <ConfirmButton
              mode="outlined"
              tone="error"
              label="Decline"
              accessibilityLabel={`Decline ${name}`}
              isLoading={decline.isPending}
              isDisabled={approval.isPending}
              confirmation={{
                icon: 'close-circle-outline',
                title: `Decline ${firstName}’s request?`,
                message: `${firstName} is notified, and the shift stays available.`,
                confirmLabel: 'Decline',
                cancelLabel: 'Cancel',
              }}
              onPress={decline.mutate}
            />
            <ConfirmButton
              label="Approve"
              accessibilityLabel={`Approve ${name}`}
              isLoading={approval.isPending}
              isDisabled={decline.isPending}
              confirmation={
                clashLabels.length === 0
                  ? undefined
                  : {
                      icon: 'alert-outline',
                      title: `Give ${firstName} this shift?`,
                      message: `${clashLabels.join('. ')}.`,
                      confirmLabel: 'Approve anyway',
                      cancelLabel: 'Cancel',
                    }
              }
              onPress={approval.mutate}
            />
          </FieldRow>
        </View>
      )}
    </>
  );
}

function getStatusChip(shift: PostedShift, isOpen: boolean): StatusChipProps {
  if (shift.isOfferedForCover && isOpen) return { label: 'Cover needed', tone: 'warning' };
  if (shift.status === 'rostered') return { label: 'Filled', tone: 'success' };
  if (!isOpen) return { label: 'Not filled', tone: 'neutral' };
  if (shift.requests.length === 0) return { label: 'No requests', tone: 'primary' };
  return { label: formatCount(shift.requests.length, 'request'), tone: 'warning' };
}

function describeCancellation({ status }: PostedShift): string {
  if (status === 'rostered')
    return 'It comes off the roster of the person who has it, and they are notified.';
  if (status === 'requested') return 'Its requests end, and the people who asked are notified.';
  return 'Your team will no longer be able to request it.';
}

export function PostedShiftCard({ shift }: { shift: PostedShift }): ReactNode {
  const { timezone, formatTimeRange, formatDateTime } = useBusinessTime();
  const isOpen = isShiftOpen(shift, useCurrentTime());
  const cancellation = useCancelPostedShift(shift.id);
  const date = toBusinessDate(shift.start, timezone);
  return (
    <RowGroup>
      <ListRow
        title={formatDate(date, 'long')}
        subtitle={
          <>
            <Text variant="bodyMedium">{formatTimeRange(shift.start, shift.end)}</Text>
            <Caption numberOfLines={3}>
              {joinParts(shift.role, shift.location, shift.notes)}
            </Caption>
          </>
        }
        trailing={<StatusChip {...getStatusChip(shift, isOpen)} />}
      />
      {shift.requests.map((request) => (
        <PostedRequestRow key={request.id} request={request} isDecidable={isOpen} />
      ))}
      <ConfirmButton
        mode="text"
        tone="error"
        label="Cancel shift"
        accessibilityLabel={`Cancel shift: ${formatDateTime(shift.start)}`}
        isLoading={cancellation.isPending}
        confirmation={{
          icon: 'calendar-remove-outline',
          title: 'Cancel this shift?',
          message: `${formatDateTime(shift.start)}. ${describeCancellation(shift)}`,
          confirmLabel: 'Yes, cancel it',
          cancelLabel: 'Keep shift',
        }}
        onPress={cancellation.mutate}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
