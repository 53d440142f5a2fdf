import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { describeLeaveClash } from '../../../formatting/roster';
import { useRequestShift } from '../../../hooks/roster/useRequestShift';
import { useWithdrawRequest } from '../../../hooks/roster/useWithdrawRequest';
import type { AvailableShift } from '../../../services/roster/fetchAvailableShifts';

function WithdrawButton({
  requestId,
  shiftName,
}: {
  requestId: string;
  shiftName: string;
}): ReactNode {
  const withdrawal = useWithdrawRequest('/shift-requests', requestId);
  return (
    <ActionButton
      mode="outlined"
      label="Withdraw"
      accessibilityLabel={`Withdraw: ${shiftName}`}
      isLoading={withdrawal.isPending}
      onPress={withdrawal.run}
    />
  );
}

/** Request, or Withdraw while a request is pending. */
export function ShiftRequestButton({ shift }: { shift: AvailableShift }): ReactNode {
  const { latestRequest, clashingShift, clashingLeave } = shift;
  const shiftName = useBusinessTime().formatDateTime(shift.start);
  const requestConfirmation = useConfirmation();
  const request = useRequestShift(shift.id);

  async function submitRequest(): Promise<void> {
    const isConfirmed =
      !clashingLeave ||
      (await requestConfirmation({
        icon: 'alert-outline',
        title: describeLeaveClash(clashingLeave),
        message: 'If your request is approved, you will be rostered on for this shift.',
        confirmLabel: 'Request anyway',
        cancelLabel: 'Cancel',
      }));
    if (isConfirmed) request.run();
  }

  if (latestRequest?.status === 'pending')
    return <WithdrawButton requestId={latestRequest.id} shiftName={shiftName} />;
  return (
    <ActionButton
      label="Request"
      accessibilityLabel={`Request: ${shiftName}`}
      isDisabled={clashingShift !== undefined}
      isLoading={request.isPending}
      onPress={submitRequest}
    />
  );
}
