import type { DateInterval } from '@shiftlark/domain/businessDate';
import {
  buildMemberDay,
  listMemberShifts,
  type MemberShift,
} from '@shiftlark/domain/roster/teamRoster';
import type { RosterMember } from '@shiftlark/domain/schemas/teamRoster';
import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';

import { buildSection } from '../../../components/lists/buildSection';
import { AwayRow } from './AwayRow';
import { MemberShiftRow } from './MemberShiftRow';
import { MemberWeekCard } from './MemberWeekCard';
import { WeekLegend } from './WeekLegend';

/** Returns one keyed element for each item of the virtualized list, as `buildWeekRows` does. */
export function buildDayRows(members: RosterMember[], day: DateInterval): ReactElement[] {
  const [absences, attendedShifts] = partition(
    listMemberShifts(members, day),
    ({ shift }) => shift.isAbsent,
  );
  const [overnightShifts, dayShifts] = partition(
    attendedShifts,
    ({ shift }) => shift.start < day.start,
  );
  const buildShiftRow = (memberShift: MemberShift): ReactElement => (
    <MemberShiftRow key={memberShift.shift.id} {...memberShift} day={day} />
  );
  const leaveRows = members.flatMap((member) => {
    const { leaveBlocks } = buildMemberDay(member, day);
    return leaveBlocks.length > 0 ? (
      <AwayRow key={member.id} member={member} leaveBlocks={leaveBlocks} />
    ) : (
      []
    );
  });

  return [
    ...buildSection('From the night before', overnightShifts.map(buildShiftRow)),
    ...buildSection('Rostered', dayShifts.map(buildShiftRow)),
    ...buildSection('Away', [...absences.map(buildShiftRow), ...leaveRows]),
  ];
}

export function buildWeekRows(members: RosterMember[], days: DateInterval[]): ReactElement[] {
  const cards = members.flatMap((member) => {
    const memberDays = days.map((day) => buildMemberDay(member, day));
    const hasItems = memberDays.some((day) => day.shifts.length + day.leaveBlocks.length > 0);
    return hasItems ? <MemberWeekCard key={member.id} member={member} days={memberDays} /> : [];
  });
  return cards.length > 0 ? [<WeekLegend key="legend" />, ...cards] : [];
}
