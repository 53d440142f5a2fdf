import { sortBy } from 'es-toolkit/array/sortBy';

import type { DateInterval } from '../businessDate';
import { includesLocation } from '../location';
import type { RosterMember, TeamShift, UncoveredShift } from '../schemas/teamRoster';
import { isLeaveOnDate } from './leaveDates';
import { areTimesOverlapping } from './shiftTimes';

export interface TeamRoster {
  members: RosterMember[];
  uncoveredShifts: UncoveredShift[];
}

export interface MemberDay extends Pick<RosterMember, 'shifts' | 'leaveBlocks'> {
  date: string;
}

export interface MemberShift {
  member: RosterMember;
  shift: RosterMember['shifts'][number];
}

/** Keeps the shifts at `location`, those who work them, and the staff of that location or of none. */
export function filterByLocation(roster: TeamRoster, location: string): TeamRoster {
  const isAtLocation = (shift: TeamShift): boolean => includesLocation([shift.location], location);
  return {
    members: roster.members.flatMap((member) => {
      const shifts = member.shifts.filter(isAtLocation);
      const isStaff = member.locations.length === 0 || includesLocation(member.locations, location);
      return shifts.length > 0 || isStaff ? { ...member, shifts } : [];
    }),
    uncoveredShifts: roster.uncoveredShifts.filter(isAtLocation),
  };
}

/** A shift is on its start date only, and leave on each of its dates. */
export function buildMemberDay(member: RosterMember, day: DateInterval): MemberDay {
  return {
    date: day.date,
    shifts: member.shifts.filter(({ start }) => day.start <= start && start < day.end),
    leaveBlocks: member.leaveBlocks.filter((block) => isLeaveOnDate(block, day.date)),
  };
}

/** Lists the shifts that overlap `day`, earliest first, so those of the night before lead. */
export function listMemberShifts(members: RosterMember[], day: DateInterval): MemberShift[] {
  const memberShifts = members.flatMap((member) =>
    member.shifts
      .filter((shift) => areTimesOverlapping(shift, day))
      .map((shift) => ({ member, shift })),
  );
  return sortBy(memberShifts, [({ shift }) => shift.start]);
}
