import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useMissedPress } from '../../../hooks/useClockEvents';
import type { EmployeeDay } from '../../../hooks/useTimesheets';

interface CorrectionButtonProps {
  day: EmployeeDay;
  isOwnDay: boolean;
  onPress: () => void;
}

/** Offers the correction form only for a day that can be corrected now. */
export function CorrectionButton({ day, isOwnDay, onPress }: CorrectionButtonProps): ReactNode {
  const { today } = useBusinessTime();
  const missedPress = useMissedPress();
  if (day.hasPendingCorrection || day.queuedCorrection || day.date > today) return null;
  if (isOwnDay && day.status === 'open' && !missedPress)
    return <Caption isCentered>You can correct this day after you clock off.</Caption>;

  return (
    <ActionButton
      mode="outlined"
      icon="pencil-outline"
      label={isOwnDay ? 'Request a correction' : 'Correct these times'}
      onPress={onPress}
    />
  );
}
