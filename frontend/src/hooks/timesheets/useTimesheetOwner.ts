import {
  type DefaultBreakPolicy,
  getDefaultBreakPolicy,
} from '@shiftlark/domain/hours/defaultBreak';
import type { PersonName } from '@shiftlark/domain/personName';
import type { UseQueryResult } from '@tanstack/react-query';

import { useProfile } from '../session/useProfile';
import { useStaffMember } from '../team/useStaffMember';

export interface TimesheetOwner {
  id: string;
  isSelf: boolean;
  /** Downloads the record of another employee. */
  query: UseQueryResult;
  /** Undefined, like `policy`, until that download ends. */
  name: PersonName | undefined;
  policy: DefaultBreakPolicy | undefined;
}

/** The employee whose timesheets a screen shows: by default, the signed-in one. */
export function useTimesheetOwner(employeeId?: string): TimesheetOwner {
  const profile = useProfile();
  const id = employeeId ?? profile.id;
  const isSelf = id === profile.id;
  const query = useStaffMember(isSelf ? undefined : id);
  const employee = isSelf ? profile : query.data;
  const policy = employee && getDefaultBreakPolicy(employee, profile.business);
  return { id, isSelf, query, name: employee, policy };
}
