import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { TeamAbsence } from '@shiftlark/domain/schemas/cover';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { joinParts } from '../../formatting/joinParts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Caption } from '../layouts/Caption';
import { Card } from '../layouts/Card';
import { IconLabel } from '../layouts/IconLabel';
import { DetailRow } from '../lists/DetailRow';

/** Omits the reason, so that it is displayed only when the manager opens the absence. */
export function AbsenceSummaryCard({ absence }: { absence: TeamAbsence }): ReactNode {
  const navigation = useAppNavigation();
  const { today, timezone, formatTimeRange } = useBusinessTime();
  const { employee, shift, coveredBy } = absence;
  const date = toBusinessDate(shift.start, timezone);
  const dateLabel = date === today ? 'Today' : formatDate(date, 'short');
  return (
    <Card isPadded={false} tone={coveredBy ? undefined : 'warning'}>
      <DetailRow
        icon="account-off-outline"
        title={`${formatFullName(employee)} can’t work`}
        subtitle={
          <>
            <Caption>{`${dateLabel}, ${formatTimeRange(shift.start, shift.end)}`}</Caption>
            <Caption>{joinParts(shift.role, shift.location)}</Caption>
            {coveredBy && (
              <IconLabel
                icon="check-circle-outline"
                tone="success"
                label={`Covered by ${formatFullName(coveredBy)}`}
              />
            )}
          </>
        }
        onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
      />
    </Card>
  );
}
