import { describeShift, describeShiftTime } from '@shiftlark/domain/notificationText';
import type { Absence } from '@shiftlark/domain/schemas/absence';
import type { Shift } from '@shiftlark/domain/schemas/shift';

import type { Database } from '../../data/database';
import { listShiftManagerIds } from '../access/managerScope';
import type { BusinessContext } from '../context';
import { createNotifications } from '../notifications/createNotifications';

// A notification shows on a locked screen, so no `title` may hold an absence's reason or note.

/** Notifies the managers of `shift`, except the caller and the shift's own employee. */
export async function notifyShiftManagers(
  transaction: Database,
  context: BusinessContext,
  shift: Shift,
  title: string,
): Promise<void> {
  const managerIds = await listShiftManagerIds(transaction, context, shift);
  await createNotifications(
    transaction,
    context.now,
    managerIds
      .filter((id) => id !== context.caller.employeeId && id !== shift.employeeId)
      .map((employeeId) => ({
        employeeId,
        type: 'request_update',
        refId: shift.id,
        title,
        body: describeShift(shift, context.business.timezone),
        target: { kind: 'find_cover', shiftId: shift.id },
      })),
  );
}

/** Does nothing when the caller is the employee of `absence`. */
export async function notifyAbsentEmployee(
  transaction: Database,
  { business, caller, now }: BusinessContext,
  { absence, shift }: { absence: Absence; shift: Shift },
  title: string,
): Promise<void> {
  if (absence.employeeId === caller.employeeId) return;
  await createNotifications(transaction, now, [
    {
      employeeId: absence.employeeId,
      type: 'request_update',
      refId: absence.id,
      title,
      body: describeShiftTime(shift, business.timezone),
      target: { kind: 'shift', shiftId: shift.id },
    },
  ]);
}
