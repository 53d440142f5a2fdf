import type { NotificationType } from '@shiftlark/domain/schemas/notification';
import { eq, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';

const COLUMN_NAMES = [
  'id',
  'externalId',
  'firstName',
  'lastName',
  'employmentEndDate',
  'locations',
  'disabledNotificationTypes',
] as const;

/** A business's employees by id, as a publish's response needs them. */
export type RosterStaff = Map<
  string | null,
  Pick<typeof employees.$inferSelect, (typeof COLUMN_NAMES)[number]>
>;

export async function loadRosterStaff(
  transaction: Database,
  businessId: string,
): Promise<RosterStaff> {
  const rows = await transaction
    .select(pick(getTableColumns(employees), COLUMN_NAMES))
    .from(employees)
    .where(eq(employees.businessId, businessId));
  return new Map(rows.map((row) => [row.id, row]));
}

export function findExternalId(staff: RosterStaff, employeeId: string | null): string | null {
  return staff.get(employeeId)?.externalId ?? null;
}

/** Returns the `externalId` of each of `employeeIds` who has not disabled `type`. */
export function listRecipientExternalIds(
  staff: RosterStaff,
  employeeIds: string[],
  type: NotificationType,
): string[] {
  return employeeIds.flatMap((id) => {
    const employee = staff.get(id);
    return employee && !employee.disabledNotificationTypes.includes(type)
      ? employee.externalId
      : [];
  });
}
