import type { DefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { isClockOffMissing } from '@shiftlark/domain/hours/missedPress';
import { calculateLiveMinutes } from '@shiftlark/domain/hours/timesheetDays';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';

import { AmountRow } from '../../../components/lists/AmountRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { formatWorkPeriod } from '../../../formatting/timesheets';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay } from '../../../hooks/useTimesheets';
import { explainDefaultBreak } from './explainDefaultBreak';

interface HoursBreakdownProps {
  day: EmployeeDay;
  policy: DefaultBreakPolicy | undefined;
}

/** The day's sum: elapsed time, less breaks, equals worked. */
export function HoursBreakdown({ day, policy }: HoursBreakdownProps): ReactNode {
  const formatters = useBusinessTime();
  const now = useCurrentTime();
  const workedMinutes = calculateLiveMinutes(day, now);

  function calculateCountedMinutes(workPeriod: WorkPeriod): number {
    if (workPeriod.end !== null || isClockOffMissing(day, now))
      return calculateElapsedMinutes(workPeriod);
    return workedMinutes - day.workedMinutes + workPeriod.breakMinutes;
  }

  const deductedMinutes = sumBy(day.workPeriods, calculateCountedMinutes) - workedMinutes;
  const rosteredTimes = day.shifts.map((shift) => formatWorkPeriod(shift, formatters)).join(', ');
  const rosterText = rosteredTimes ? `Rostered ${rosteredTimes}` : undefined;

  return (
    <RowGroup>
      {day.workPeriods.map((workPeriod, index) => {
        const notes = compact([
          workPeriod.shiftOnEventId === null && 'Corrected times',
          workPeriod.end === null && 'Still clocked on',
          index === day.workPeriods.length - 1 && rosterText,
        ]);
        return (
          <AmountRow
            key={workPeriod.shiftOnEventId ?? workPeriod.start}
            label={formatWorkPeriod(workPeriod, formatters)}
            detail={notes.join('\n') || undefined}
            amount={formatDuration(calculateCountedMinutes(workPeriod))}
          />
        );
      })}
      {day.workPeriods.length > 0 ? (
        <AmountRow
          label={day.isDefaultBreak ? 'Default break' : 'Breaks'}
          detail={policy && explainDefaultBreak(day, policy)}
          amount={deductedMinutes > 0 ? `− ${formatDuration(deductedMinutes)}` : 'None'}
        />
      ) : (
        <AmountRow label="No times for this day" detail={rosterText} amount="" />
      )}
      <AmountRow
        isTotal
        label="Worked"
        detail={day.status === 'exported' ? 'Sent to payroll' : undefined}
        amount={formatDuration(workedMinutes)}
      />
    </RowGroup>
  );
}
