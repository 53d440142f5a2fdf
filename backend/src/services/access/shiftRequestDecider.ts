import { canManagerFillShift, type StoredShift } from '@shiftlark/domain/roster/storedShift';
import { intersection } from 'es-toolkit';

import type { Database } from '../../data/database';
import type { BusinessContext } from '../context';
import { listManagerIds, listShiftManagerIds } from './managerScope';

/**
 * Returns who must decide the request of `employeeId` for `shift`, which must be in scope, or null if
 * the caller may. A manager decides their own only if no other manager reaches both them and `shift`.
 */
export async function findOtherDecider(
  database: Database,
  context: BusinessContext,
  { employeeId, shift }: { employeeId: string; shift: Pick<StoredShift, 'source' | 'location'> },
): Promise<'manager' | 'desktop' | null> {
  const { business, caller } = context;
  if (caller.kind === 'connector') return shift.source === 'app' ? 'manager' : null;
  if (!canManagerFillShift(shift, business)) return 'desktop';
  if (employeeId !== caller.employeeId) return null;

  const otherManagerIds = intersection(
    await listManagerIds(database, context, employeeId),
    await listShiftManagerIds(database, context, shift),
  );
  return otherManagerIds.length > 0 ? 'manager' : null;
}
