import { findAppliedCorrection } from '@shiftlark/domain/hours/correction';
import { findDefaultBreakExemption } from '@shiftlark/domain/hours/defaultBreak';
import type { HoursPolicy } from '@shiftlark/domain/hours/policy';
import { calculateLiveMinutes } from '@shiftlark/domain/hours/timesheetDays';
import { isClockOffOverdue } from '@shiftlark/domain/hours/timesheetReview';
import { calculateElapsedMinutes, sumPaidBreakMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { AmountRow } from '../../../components/lists/AmountRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { formatWorkPeriod } from '../../../formatting/timesheets';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay } from '../../../hooks/useTimesheets';

/** Returns the reason that the default break was or was not deducted from `day`. */
function explainDefaultBreak(day: EmployeeDay, policy: HoursPolicy): string {
  if (day.isDefaultBreak) return 'Deducted because no break was clocked.';
  if (day.hasPendingTimes || findAppliedCorrection(day.corrections, day.date))
    return 'As given in the correction.';

  const exemption = findDefaultBreakExemption(day.clockEvents, policy);
  if (exemption === 'break_taken') return 'No default break, because a break was clocked.';
  if (exemption === 'not_set') return 'No default break is set.';

  const threshold = formatDuration(policy.defaultBreakThresholdMinutes);
  if (day.status === 'open') {
    const condition =
      policy.defaultBreakThresholdMinutes > 0 ? ` in a day of ${threshold} or more` : '';
    return `With no break clocked${condition}, ${formatDuration(policy.defaultBreakMinutes ?? 0)} is deducted at clock off.`;
  }
  if (exemption === 'below_threshold') return `No default break on a day under ${threshold}.`;
  if (exemption === 'too_short') return 'No default break on a day this short.';
  return 'No default break applied on this day.';
}

function describeTotal(day: EmployeeDay): string | undefined {
  if (day.hasPendingTimes) return 'Pending approval';
  return day.status === 'exported' ? 'Sent to payroll' : undefined;
}

function findNearestWorkPeriod(day: EmployeeDay, instant: string): WorkPeriod | undefined {
  return minBy(day.workPeriods, ({ start }) => Math.abs(Date.parse(start) - Date.parse(instant)));
}

interface HoursBreakdownProps {
  day: EmployeeDay;
  policy: HoursPolicy | undefined;
}

/** The day's sum: elapsed time, less breaks, equals worked. */
export function HoursBreakdown({ day, policy }: HoursBreakdownProps): ReactNode {
  const formatters = useBusinessTime();
  const now = useCurrentTime();
  const workedMinutes = calculateLiveMinutes(day, now);
  // An earlier work period without `end` had a manual clock off.
  const openPeriod =
    day.status === 'open' ? day.workPeriods.filter(({ end }) => end === null).at(-1) : undefined;

  function calculateCountedMinutes(workPeriod: WorkPeriod): number {
    if (workPeriod !== openPeriod || isClockOffOverdue(day, now))
      return calculateElapsedMinutes(workPeriod);
    return workedMinutes - day.workedMinutes + workPeriod.breakMinutes;
  }

  function describeShifts(shifts: EmployeeDay['shifts']): string | undefined {
    if (shifts.length === 0) return undefined;
    return `Rostered ${shifts.map((shift) => formatWorkPeriod(shift, formatters)).join(', ')}`;
  }

  const deductedMinutes = sumBy(day.workPeriods, calculateCountedMinutes) - workedMinutes;
  const paidBreakMinutes = sumPaidBreakMinutes(day.workPeriods);

  return (
    <RowGroup>
      {day.workPeriods.map((workPeriod) => {
        const notes = compact([
          workPeriod.shiftOnEventId === null &&
            (day.hasPendingTimes ? 'Requested times' : 'Corrected times'),
          workPeriod.end === null &&
            (workPeriod === openPeriod ? 'Still clocked on' : 'Needs a finish time'),
          describeShifts(
            day.shifts.filter(({ start }) => findNearestWorkPeriod(day, start) === workPeriod),
          ),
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
        <AmountRow
          label={day.clockEvents.length > 0 ? 'No counted times' : 'No times for this day'}
          detail={describeShifts(day.shifts)}
          amount=""
        />
      )}
      {paidBreakMinutes > 0 && (
        <AmountRow
          label="Paid breaks"
          detail={`${formatDuration(paidBreakMinutes)}, counted as time worked.`}
          amount="Paid"
        />
      )}
      <AmountRow
        isTotal
        label="Worked"
        detail={describeTotal(day)}
        amount={formatDuration(workedMinutes)}
      />
    </RowGroup>
  );
}
