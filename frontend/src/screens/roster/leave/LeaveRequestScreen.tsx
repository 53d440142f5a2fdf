import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { MessageManagementButton } from '../../../components/forms/MessageManagementButton';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { Screen } from '../../../components/layouts/Screen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatLeaveDates, getLeaveNoun } from '../../../formatting/roster';
import { useLeaveRequests } from '../../../hooks/useLeave';
import { useWithdrawRequest } from '../../../hooks/useRoster';
import type { StackScreenProps } from '../../../navigation/routes';
import { REQUEST_APPEARANCES } from '../requestAppearance';
import { AffectedShifts } from './AffectedShifts';
import { LeaveFields, LeaveSummary } from './LeaveOverview';

const MESSAGES_BY_STATUS: Record<LeaveRequest['status'], string> = {
  pending: 'Your employer hasn’t decided yet.',
  approved: 'Your employer approved this request.',
  declined: 'Your employer declined this request.',
  withdrawn: 'You withdrew this request.',
};

const WITHDRAWAL_CONFIRMATION = {
  icon: 'calendar-remove-outline',
  title: 'Withdraw this request?',
  message: 'It comes off your roster, and can no longer be approved.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep request',
} as const;

function StatusCard({ request: { id, status, reason } }: { request: LeaveRequest }): ReactNode {
  const withdrawal = useWithdrawRequest('/leave-requests', id);
  const { icon, tone, title } = REQUEST_APPEARANCES[status];
  return (
    <Card tone={tone}>
      <IconLabel icon={icon} tone={tone} variant="titleSmall" label={title} />
      <Text variant="bodyMedium">{MESSAGES_BY_STATUS[status]}</Text>
      {reason !== null && <Text variant="titleSmall">“{reason}”</Text>}
      {status === 'pending' && (
        <ConfirmButton
          mode="outlined"
          tone={tone}
          label="Withdraw request"
          isLoading={withdrawal.isPending}
          confirmation={WITHDRAWAL_CONFIRMATION}
          onPress={withdrawal.mutate}
        />
      )}
    </Card>
  );
}

function LeaveRequestDetail({ request }: { request: LeaveRequest }): ReactNode {
  const { today } = useBusinessTime();
  const rangeText = formatLeaveDates(request, today);
  return (
    <>
      <LeaveSummary block={request} />
      <StatusCard request={request} />
      <LeaveFields block={request} note={request.note} />
      {request.status === 'pending' && <AffectedShifts period={request} />}
      <MessageManagementButton
        draft={`About my request for ${getLeaveNoun(request)} (${rangeText}): `}
      />
    </>
  );
}

export function LeaveRequestScreen({ route }: StackScreenProps<'LeaveRequest'>): ReactNode {
  const query = useLeaveRequests();
  const request = query.data?.find(({ id }) => id === route.params.requestId);
  return (
    <Screen query={query}>
      {request && <LeaveRequestDetail request={request} />}
      {query.data && !request && (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title="This request is no longer listed"
          message="Its last day was about three months ago."
        />
      )}
    </Screen>
  );
}
