import { countDays } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/lists/ListRow';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import {
  formatLeaveTimes,
  getLeaveReason,
  getLeaveTitle,
  joinParts,
} from '../../../formatting/roster';
import { useAppNavigation } from '../../../navigation/routes';
import { IconLabel } from '../IconLabel';
import { LEAVE_APPEARANCE } from '../leaveAppearance';

export function LeaveRow({ block, date }: { block: LeaveBlock; date: string }): ReactNode {
  const navigation = useAppNavigation();
  const { formatTimeOfDay } = useBusinessTime();
  const dayCount = countDays({ from: block.start, to: block.end });
  const dayNumber = countDays({ from: block.start, to: date });
  const extent = joinParts(
    formatLeaveTimes(block, formatTimeOfDay),
    dayCount > 1 && `Day ${dayNumber} of ${dayCount}`,
  );

  return (
    <ListRow
      title={
        <IconLabel
          {...LEAVE_APPEARANCE[block.kind]}
          variant="titleSmall"
          label={getLeaveTitle(block)}
        />
      }
      subtitle={joinParts(extent || 'All day', getLeaveReason(block))}
      onPress={() => navigation.navigate('LeaveDetail', { leaveBlockId: block.id, date })}
    />
  );
}
