import { listOtherManagerIds } from '../accounts/currentEmployees';
import type { EmployeeContext } from '../context';
import { ApiError } from '../errors';

/** A manager reviews their own hours only when the business has no other manager. */
export async function canReviewOwnHours(context: EmployeeContext): Promise<boolean> {
  return (await listOtherManagerIds(context.database, context)).length === 0;
}

export async function assertCanReview(context: EmployeeContext, employeeId: string): Promise<void> {
  if (employeeId === context.employee.id && !(await canReviewOwnHours(context)))
    throw new ApiError(403, 'own_timesheet', "Another manager must review the caller's own hours");
}
