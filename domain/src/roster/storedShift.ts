import { takeWhile } from 'es-toolkit/array/takeWhile';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Business } from '../schemas/business';
import type { Shift, ShiftDetails } from '../schemas/shift';
import { type ShiftTransition, toShiftSnapshot } from './rosterUpdates';
import { areTimesOverlapping } from './shiftTimes';

export interface StoredShift extends Omit<
  Shift,
  'absence' | 'hasDirectOffer' | 'isCovered' | 'unacknowledgedChange'
> {
  source: 'desktop' | 'app';
  externalId: string | null;
  isOfferedForCover: boolean;
  isCoverNeeded: boolean;
  /**
   * The values of `employeeId` that approvals have replaced, oldest first. The first is the one that
   * the desktop system lists. Empty when it lists `employeeId`.
   */
  formerEmployeeIds: (string | null)[];
  /** The last `cancelled` value of its row. `replaceRange` cancels a shift without setting it. */
  isListedAsCancelled: boolean;
  /** The number of changes that an employee could see. */
  revision: number;
  isExported: boolean;
}

/** Whether a manager may decide the requests for `shift`, or give it to someone. */
export function canManagerFillShift(
  shift: Pick<StoredShift, 'source'>,
  business: Pick<Business, 'canManagersFillPublishedShifts'>,
): boolean {
  return shift.source === 'app' || business.canManagersFillPublishedShifts;
}

export function createAvailableShift(
  fields: ShiftDetails & Pick<StoredShift, 'id' | 'businessId' | 'source'>,
): StoredShift {
  const { id, businessId, source, start, end, role, location, notes } = fields;
  return {
    id,
    businessId,
    source,
    start,
    end,
    role,
    location,
    notes,
    externalId: null,
    employeeId: null,
    status: 'available',
    changedAt: null,
    isOfferedForCover: false,
    isCoverNeeded: false,
    formerEmployeeIds: [],
    isListedAsCancelled: false,
    revision: 0,
    isExported: false,
  };
}

/**
 * A change that an employee can see raises `revision` and ends an offer for cover. A shift that
 * `isCoverNeeded` stays offered unless it is reassigned, cancelled or moved clear of its old times.
 */
export function updateShift(
  before: StoredShift,
  changes: Partial<StoredShift>,
  now: Date,
): ShiftTransition<StoredShift> {
  const after = { ...before, ...changes };
  const isUnchanged =
    before.employeeId === after.employeeId &&
    isEqual(toShiftSnapshot(before), toShiftSnapshot(after));
  if (isUnchanged) return { before, after };

  const isCoverNeeded =
    before.isCoverNeeded &&
    before.employeeId === after.employeeId &&
    after.status !== 'cancelled' &&
    areTimesOverlapping(before, after);
  return {
    before,
    after: {
      ...after,
      changedAt: now.toISOString(),
      revision: before.revision + 1,
      isOfferedForCover: before.isOfferedForCover && isCoverNeeded,
      isCoverNeeded,
      isExported: false,
    },
  };
}

/** Gives `shift` to `employeeId` by an approval. Giving it back undoes the approvals in between. */
export function assignShift(
  shift: StoredShift,
  employeeId: string,
  now: Date,
): ShiftTransition<StoredShift> {
  const formerEmployeeIds = takeWhile(
    [...shift.formerEmployeeIds, shift.employeeId],
    (id) => id !== employeeId,
  );
  return updateShift(shift, { employeeId, status: 'rostered', formerEmployeeIds }, now);
}
