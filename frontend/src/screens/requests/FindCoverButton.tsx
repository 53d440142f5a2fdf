import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function FindCoverButton({ shift }: { shift: Shift }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDateTime } = useBusinessTime();
  return (
    <ActionButton
      mode="text"
      icon="account-switch-outline"
      label="Find cover"
      accessibilityLabel={`Find cover: ${formatDateTime(shift.start)}`}
      onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
    />
  );
}
