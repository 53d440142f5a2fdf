import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { MessageManagementButton } from '../../components/forms/MessageManagementButton';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { getLeaveNoun } from '../../formatting/roster';

interface ShiftMessageButtonProps {
  shift: Shift;
  clashingLeave?: LeaveBlock;
}

export function ShiftMessageButton({ shift, clashingLeave }: ShiftMessageButtonProps): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const date = formatDate(toBusinessDate(shift.start, timezone), 'long');
  const subject = `shift on ${date} (${formatTimeRange(shift.start, shift.end)})`;
  const draft = clashingLeave
    ? `My ${subject} clashes with my ${getLeaveNoun(clashingLeave)}. `
    : `About my ${subject}: `;
  return <MessageManagementButton draft={draft} />;
}
