import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { MessageManagementButton } from '../../components/forms/MessageManagementButton';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import type { ShiftClashText } from '../../formatting/roster';

interface ShiftMessageButtonProps {
  shift: Shift;
  clash?: ShiftClashText;
}

export function ShiftMessageButton({ shift, clash }: ShiftMessageButtonProps): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const date = formatDate(toBusinessDate(shift.start, timezone), 'long');
  const subject = `shift on ${date} (${formatTimeRange(shift.start, shift.end)})`;
  const draft = clash ? `My ${subject} ${clash.predicate}. ` : `About my ${subject}: `;
  return <MessageManagementButton draft={draft} />;
}
