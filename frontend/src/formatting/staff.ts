import { formatList } from '@shiftlark/domain/listText';
import { describeManagedLocations } from '@shiftlark/domain/location';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { StaffMember } from '@shiftlark/domain/schemas/staff';
import { compact } from 'es-toolkit/array/compact';

import type { Tone } from '../constants/theme';

export const NOT_ACTIVATED_STATUS = { label: 'Not set up', tone: 'warning' } as const;

/** Formats as "No. 1001" or "No. 1000 · Manager". */
export function describeStaffMember({ externalId, role }: StaffMember): string {
  return role === 'manager' ? `No. ${externalId} · Manager` : `No. ${externalId}`;
}

/** Returns a line for each fact. A staff member that release 1 cached has neither list. */
export function describeStaffLocations({
  role,
  locations = [],
  managedLocations,
}: Partial<StaffMember>): string[] {
  return compact([
    locations.length > 0 && `Works at ${formatList(locations)}`,
    role === 'manager' &&
      managedLocations &&
      `Manages ${describeManagedLocations(managedLocations)}`,
  ]);
}

/** Returns null for a current employee who can sign in. */
export function getAccountStatus(
  member: StaffMember,
  today: string,
): { label: string; tone: Tone } | null {
  if (member.isSuspended) return { label: 'Suspended', tone: 'error' };
  if (!isEmployedOn(member, today)) return { label: 'Former staff', tone: 'neutral' };
  return member.activatedAt === null ? NOT_ACTIVATED_STATUS : null;
}
