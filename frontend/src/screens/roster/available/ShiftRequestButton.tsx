import type { ReactNode } from 'react';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { describeLeaveClash } from '../../../formatting/roster';
import { useRequestShift } from '../../../hooks/useAvailableShifts';
import { useWithdrawRequest } from '../../../hooks/useRoster';
import type { AvailableShift } from '../../../services/rosterDownloads';

interface WithdrawButtonProps {
  requestId: string;
  shiftName: string;
}

function WithdrawButton({ requestId, shiftName }: WithdrawButtonProps): ReactNode {
  const withdrawal = useWithdrawRequest('/shift-requests', requestId);
  return (
    <ConfirmButton
      mode="outlined"
      label="Withdraw"
      accessibilityLabel={`Withdraw: ${shiftName}`}
      isLoading={withdrawal.isPending}
      confirmation={{
        icon: 'calendar-remove-outline',
        title: 'Withdraw your request?',
        message: `${shiftName}. You can request it again while it is available.`,
        confirmLabel: 'Yes, withdraw',
        cancelLabel: 'Keep request',
      }}
      onPress={withdrawal.mutate}
    />
  );
}

/** Renders Withdraw while `latestRequest` is pending, otherwise Request. */
export function ShiftRequestButton({ shift }: { shift: AvailableShift }): ReactNode {
  const { latestRequest, clashingShift, clashingLeave } = shift;
  const shiftName = useBusinessTime().formatDateTime(shift.start);
  const request = useRequestShift(shift.id);
  const label = shift.hasDirectOffer ? 'Accept' : 'Request';

  if (latestRequest?.status === 'pending')
    return <WithdrawButton requestId={latestRequest.id} shiftName={shiftName} />;
  return (
    <ConfirmButton
      label={label}
      accessibilityLabel={`${label}: ${shiftName}`}
      isDisabled={clashingShift !== undefined}
      isLoading={request.isPending}
      confirmation={
        clashingLeave && {
          icon: 'alert-outline',
          title: describeLeaveClash(clashingLeave),
          message: 'If your request is approved, you will be rostered on for this shift.',
          confirmLabel: `${label} anyway`,
          cancelLabel: 'Cancel',
        }
      }
      onPress={request.mutate}
    />
  );
}
