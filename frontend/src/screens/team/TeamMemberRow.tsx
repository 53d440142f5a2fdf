import { addCalendarDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { hasOverlap } from '@shiftlark/domain/hours/workPeriod';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { TeamMember } from '@shiftlark/domain/schemas/team';
import { isOffSite } from '@shiftlark/domain/workSite';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { memo, type ReactNode } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { StatusChip } from '../../components/layouts/StatusChip';
import { PersonRow } from '../../components/lists/PersonRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppTheme } from '../../constants/theme';
import { type BusinessTime, useBusinessTime } from '../../contexts/BusinessTimeContext';
import { joinParts } from '../../formatting/joinParts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ATTENDANCE_APPEARANCES } from './attendanceAppearance';

/** Formats as "9:00 am", "10:00 pm yesterday" or "Mon 8 Mar, 9:00 am". */
function formatStart(start: string, businessTime: BusinessTime): string {
  const { today, timezone, formatTime, formatDateTime } = businessTime;
  const date = toBusinessDate(start, timezone);
  if (date === today) return formatTime(start);
  return date === addCalendarDays(today, -1)
    ? `${formatTime(start)} yesterday`
    : formatDateTime(start);
}

/** Lists today's work periods, then the unworked shift or the other parts of a split shift. */
function describeTimes(member: TeamMember, businessTime: BusinessTime): string[] {
  const { state, start, end, finishedWorkPeriods, rosteredShifts } = member;
  const formatInterval = (interval: Interval): string =>
    `${formatStart(interval.start, businessTime)} – ${businessTime.formatTime(interval.end)}`;

  const lines = finishedWorkPeriods.map(formatInterval);
  if (end === null) lines.push(`Since ${formatStart(start, businessTime)}`);
  if (rosteredShifts.length > 1) {
    const unworkedShifts = rosteredShifts.filter(
      (shift) => !finishedWorkPeriods.some((period) => hasOverlap(period, shift)),
    );
    lines.push(...unworkedShifts.map((shift) => `Rostered ${formatInterval(shift)}`));
  } else if (end !== null && state !== 'finished') {
    lines.push(`Rostered ${formatStart(start, businessTime)}`);
  }
  return uniq(lines);
}

/** Lists each distinct role and location of today's shifts. */
function describeRoles({ rosteredShifts }: TeamMember): string[] {
  return compact(uniq(rosteredShifts.map(({ role, location }) => joinParts(role, location))));
}

export const TeamMemberRow = memo(function TeamMemberRow({
  member,
}: {
  member: TeamMember;
}): ReactNode {
  const navigation = useAppNavigation();
  const businessTime = useBusinessTime();
  const warningColor = useAppTheme().tones.warning.main;
  const { label, tone } = ATTENDANCE_APPEARANCES[member.state];

  function openDetail(): void {
    const shiftId = member.rosteredShifts.find(
      ({ start }) => start === member.start,
    )?.absentShiftId;
    if (member.state === 'absent' && shiftId) navigation.navigate('FindCover', { shiftId });
    else navigation.navigate('TimesheetDetail', { employeeId: member.id, date: member.date });
  }

  return (
    <RowGroup>
      <PersonRow
        person={member}
        subtitle={
          <>
            {[...describeRoles(member), ...describeTimes(member, businessTime)].map((line) => (
              <Caption key={line}>{line}</Caption>
            ))}
            {member.clockEvents.some(isOffSite) && (
              <Caption style={{ color: warningColor }}>Clocked away from site</Caption>
            )}
          </>
        }
        trailing={<StatusChip label={label} tone={tone} />}
        onPress={openDetail}
      />
    </RowGroup>
  );
});
