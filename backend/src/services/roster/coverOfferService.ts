import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext, EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { runWithBusinessLock } from '../locks';
import { createNotifications } from '../notifications/createNotifications';
import { buildUncoveredShiftDraft } from './rosterNotifications';
import { loadShift, REQUEST_DEADLINE } from './shiftQueries';
import { getShift } from './shiftService';
import { saveShiftTransitions } from './shiftTransitions';

function buildOfferTransition(
  shift: ShiftRow,
  isOfferedForCover: boolean,
): ShiftTransition<ShiftRow> {
  return { before: shift, after: { ...shift, isOfferedForCover } };
}

/** Offers one of the caller's shifts to colleagues, or withdraws the offer. A repeat changes nothing. */
export async function setCoverOffer(
  context: EmployeeContext,
  shiftId: string,
  { isOffered }: { isOffered: boolean },
): Promise<Shift> {
  // Throws NotFoundError unless the shift is or was on the caller's roster.
  await getShift(context, shiftId);
  await runWithBusinessLock(context, async (transaction) => {
    const shift = await loadShift(transaction, shiftId, eq(shifts.businessId, context.business.id));
    if (shift.employeeId !== context.employee.id || shift.status !== 'rostered')
      throw new ConflictError('shift_not_rostered', `Shift ${shiftId} is cancelled or reassigned`);
    if (shift.isCoverNeeded)
      throw new ConflictError('absence_exists', `Shift ${shiftId} is offered by an absence`);
    if (isOffered && shift.start <= context.now.toISOString())
      throw new ConflictError('shift_started', `Shift ${shiftId} started at ${shift.start}`);

    if (shift.isOfferedForCover !== isOffered)
      await saveShiftTransitions(transaction, context, [buildOfferTransition(shift, isOffered)]);
  });
  return getShift(context, shiftId);
}

export function buildExpiredOfferCondition(now: Date): SQL {
  return sql`${shifts.isOfferedForCover} and ${REQUEST_DEADLINE} <= ${now.toISOString()}`;
}

/** Ends the offers of the business's shifts that are past their deadline, which declines their pending requests. */
export function expireCoverOffers(context: BusinessContext): Promise<void> {
  const { business, now } = context;
  return runWithBusinessLock(context, async (transaction) => {
    const expiredShifts = await transaction
      .select()
      .from(shifts)
      .where(and(eq(shifts.businessId, business.id), buildExpiredOfferCondition(now)));
    const transitions = expiredShifts.map((shift) => buildOfferTransition(shift, false));
    await saveShiftTransitions(transaction, context, transitions);
    const drafts = expiredShifts
      .filter((shift) => shift.end > now.toISOString())
      .flatMap((shift) =>
        shift.employeeId
          ? buildUncoveredShiftDraft(shift.employeeId, shift, business.timezone)
          : [],
      );
    await createNotifications(transaction, now, drafts);
  });
}
