import type { TeamLeaveRequest } from '@shiftlark/domain/schemas/teamRequest';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { IconLabel } from '../../components/layouts/IconLabel';
import { PersonRow } from '../../components/lists/PersonRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatCount } from '../../formatting/counts';
import { joinParts } from '../../formatting/joinParts';
import {
  formatLeaveDates,
  formatLeaveTimes,
  getLeaveReason,
  getLeaveTitle,
} from '../../formatting/roster';
import { WaitingLabel } from './WaitingLabel';

export function LeaveRequestCard({ request }: { request: TeamLeaveRequest }): ReactNode {
  const { today, formatTimeOfDay } = useBusinessTime();
  const { employee, note, clashingShiftCount } = request;
  return (
    <RowGroup>
      <PersonRow
        person={employee}
        subtitle={
          <>
            <Text variant="bodyMedium">
              {joinParts(
                formatLeaveDates(request, today),
                formatLeaveTimes(request, formatTimeOfDay),
              )}
            </Text>
            <Caption>{joinParts(getLeaveTitle(request), getLeaveReason(request), note)}</Caption>
            {clashingShiftCount > 0 && (
              <IconLabel
                icon="alert-outline"
                tone="error"
                label={`Clashes with ${formatCount(clashingShiftCount, 'shift')}`}
              />
            )}
            <WaitingLabel decider="desktop" />
          </>
        }
      />
    </RowGroup>
  );
}
