import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { findClashingLeave } from '@shiftlark/domain/roster/shiftClashes';
import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layouts/Banner';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDate } from '../../../formatting/dates';
import { joinParts } from '../../../formatting/joinParts';
import { useRosterRange } from '../../../hooks/useRoster';

/** The employee's rostered shifts that overlap `period`. */
export function AffectedShifts({ period }: { period: LeavePeriod }): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const { data: roster, error } = useRosterRange({ from: period.start, to: period.end });
  if (!roster) {
    return error ? (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message="Couldn’t check your roster for these days."
      />
    ) : (
      <Banner tone="neutral" icon="calendar-outline" message="Checking your roster…" />
    );
  }

  const shifts = roster.shifts.filter((shift) => findClashingLeave(shift, [period], timezone));
  if (shifts.length === 0)
    return (
      <Banner
        tone="success"
        icon="calendar-check-outline"
        message="You have no shifts rostered then."
      />
    );
  return (
    <>
      <Banner
        tone="primary"
        icon="information-outline"
        title={`You have ${formatCount(shifts.length, 'shift')} then`}
        message="You stay rostered on until your employer changes the roster."
      />
      <RowGroup>
        {shifts.map((shift) => (
          <ListRow
            key={shift.id}
            title={formatDate(toBusinessDate(shift.start, timezone), 'long')}
            subtitle={joinParts(formatTimeRange(shift.start, shift.end), shift.role)}
          />
        ))}
      </RowGroup>
    </>
  );
}
