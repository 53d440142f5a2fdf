import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import { joinParts } from '../../formatting/joinParts';
import { getChangeLabel, type ShiftClashText } from '../../formatting/roster';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Caption } from '../layouts/Caption';
import { IconLabel } from '../layouts/IconLabel';
import { StatusChip } from '../layouts/StatusChip';
import { ListRow } from '../lists/ListRow';

function ShiftStatus({ shift }: { shift: Shift }): ReactNode {
  const { timezone, today } = useBusinessTime();
  if (shift.unacknowledgedChange)
    return <StatusChip tone="warning" label={getChangeLabel(shift)} />;
  if (shift.status === 'cancelled') return <Caption>{getChangeLabel(shift)}</Caption>;
  if (toBusinessDate(shift.start, timezone) === today)
    return <StatusChip tone="primary" label="Today" />;
  return <Caption>{formatDuration(calculateElapsedMinutes(shift))}</Caption>;
}

function CoverLabel({ shift }: { shift: Shift }): ReactNode {
  const isOpen = isShiftOpen(shift, useCurrentTime());
  if (shift.isCoverNeeded)
    return (
      <IconLabel
        icon="account-off-outline"
        tone="warning"
        label={isOpen ? 'You can’t work' : 'Absent'}
      />
    );
  return (
    isOpen && <IconLabel icon="account-switch-outline" tone="warning" label="Offered for cover" />
  );
}

interface ShiftRowProps {
  shift: Shift;
  clash?: ShiftClashText;
}

/** One of the employee's own shifts, for a `DayCard`. It opens the shift's detail. */
export function ShiftRow({ shift, clash }: ShiftRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const { formatTimeRange } = useBusinessTime();
  const cancelledStyle = {
    color: colors.onSurfaceVariant,
    textDecorationLine: 'line-through',
  } as const;

  return (
    <ListRow
      title={
        <Text variant="titleSmall" style={shift.status === 'cancelled' && cancelledStyle}>
          {formatTimeRange(shift.start, shift.end)}
        </Text>
      }
      subtitle={
        <>
          <Caption>{joinParts(shift.role, shift.location)}</Caption>
          {(shift.isOfferedForCover || shift.isCoverNeeded) && <CoverLabel shift={shift} />}
          {clash && <IconLabel icon="alert-outline" tone="error" label={clash.label} />}
        </>
      }
      trailing={<ShiftStatus shift={shift} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
