import type { ShiftWithRequests } from '@shiftlark/domain/schemas/teamRequest';
import type { ReactNode } from 'react';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useCancelPostedShift } from '../../../hooks/usePostedShifts';
import { ShiftRequestsCard } from '../../requests/ShiftRequestsCard';

function describeCancellation({ status }: ShiftWithRequests): string {
  if (status === 'rostered')
    return 'It comes off the roster of the person who has it, and they are notified.';
  if (status === 'requested') return 'Its requests end, and the people who asked are notified.';
  return 'Your team will no longer be able to request it.';
}

export function PostedShiftCard({ shift }: { shift: ShiftWithRequests }): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const cancellation = useCancelPostedShift(shift.id);
  const cancelButton = (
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
  );
  return <ShiftRequestsCard shift={shift} footer={cancelButton} />;
}
