import type { RosterMember } from '@shiftlark/domain/schemas/teamRoster';

import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Returns the function that opens the staff page of `member`, or undefined if the caller has none. */
export function useStaffPageLink({ id, isInScope }: RosterMember): (() => void) | undefined {
  const navigation = useAppNavigation();
  return isInScope ? () => navigation.navigate('StaffMember', { employeeId: id }) : undefined;
}
