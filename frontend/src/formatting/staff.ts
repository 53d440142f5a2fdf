import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { StaffMember } from '@shiftlark/domain/schemas/staff';

import type { Tone } from '../constants/theme';

/** Formats as "No. 1001" or "No. 1000 · Manager". */
export function describeStaffMember({ externalId, role }: StaffMember): string {
  return role === 'manager' ? `No. ${externalId} · Manager` : `No. ${externalId}`;
}

/** Returns null for a current employee who can sign in. */
export function getAccountStatus(
  member: StaffMember,
  today: string,
): { label: string; tone: Tone } | null {
  if (member.isSuspended) return { label: 'Suspended', tone: 'error' };
  if (!isEmployedOn(member, today)) return { label: 'Former staff', tone: 'neutral' };
  return member.activatedAt === null ? { label: 'Not set up', tone: 'warning' } : null;
}
