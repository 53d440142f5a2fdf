import { type DateRange, toBusinessDate, toInstantRange } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { areTimesOverlapping } from '@shiftlark/domain/roster/shiftTimes';
import type { UncoveredShift } from '@shiftlark/domain/schemas/teamRoster';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { Icon } from '../../../components/layouts/Icon';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import type { IconName } from '../../../constants/icons';
import { useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { joinParts } from '../../../formatting/joinParts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

/** More would push the roster off a small screen, so they start collapsed. */
const MAX_UNCOLLAPSED_SHIFT_COUNT = 2;

function WarningRow({
  accessoryIcon,
  ...rowProps
}: ListRowProps & { accessoryIcon: IconName }): ReactNode {
  const color = useAppTheme().tones.warning.main;
  return (
    <Card tone="warning" isPadded={false}>
      <ListRow
        {...rowProps}
        leading={<Icon name="account-switch-outline" color={color} />}
        accessory={<Icon name={accessoryIcon} color={color} />}
      />
    </Card>
  );
}

function UncoveredShiftRow({ shift }: { shift: UncoveredShift }): ReactNode {
  const navigation = useAppNavigation();
  const { timezone, formatRelativeDate, formatTimeRange } = useBusinessTime();
  const { absentEmployee, start, end } = shift;
  return (
    <WarningRow
      title={absentEmployee ? `Cover for ${formatFullName(absentEmployee)}` : 'Unfilled shift'}
      subtitle={
        <>
          <Caption>{`${formatRelativeDate(toBusinessDate(start, timezone))}, ${formatTimeRange(start, end)}`}</Caption>
          <Caption>{joinParts(shift.role, shift.location)}</Caption>
        </>
      }
      accessoryIcon="chevron-right"
      onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
    />
  );
}

/** Returns the keyed list items for those of `uncoveredShifts` that overlap `range` and have not ended. */
export function useUncoveredShiftRows(
  uncoveredShifts: UncoveredShift[],
  range: DateRange,
): ReactElement[] {
  const now = useCurrentTime().toISOString();
  const interval = toInstantRange(range, useBusinessTime().timezone);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = uncoveredShifts
    .filter((shift) => shift.end > now && areTimesOverlapping(shift, interval))
    .map((shift) => <UncoveredShiftRow key={`uncovered-${shift.id}`} shift={shift} />);
  if (rows.length <= MAX_UNCOLLAPSED_SHIFT_COUNT) return rows;

  const summaryRow = (
    <WarningRow
      key="uncovered"
      title={`${rows.length} shifts need cover`}
      accessoryIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return isExpanded ? [summaryRow, ...rows] : [summaryRow];
}
