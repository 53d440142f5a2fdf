import { sortBy } from 'es-toolkit/array';

import { toBusinessDate } from '../businessDate';
import type { PublishedShift } from '../schemas/shift';
import { collectExternalIds, matchRecords, type MatchRule } from './matchRecords';
import { getJobKey } from './rosterUpdates';
import { areTimesOverlapping, hasSameTimes } from './shiftTimes';
import type { StoredShift } from './storedShift';

export type ListedShift = Omit<PublishedShift, 'employeeExternalId'> & {
  employeeId: string | null;
};

export interface ShiftMatchInput {
  rows: ListedShift[];
  storedShifts: StoredShift[];
  /** The published shifts that the publish may cancel. */
  replacedShifts: Set<StoredShift>;
  pendingRequests: { shiftId: string; employeeId: string }[];
  timezone: string;
}

type Item = ListedShift | StoredShift;
type Rule = MatchRule<ListedShift, StoredShift>;

const isActive = (shift: StoredShift): boolean => shift.status !== 'cancelled';
const isApproved = (shift: StoredShift): boolean =>
  isActive(shift) && shift.formerEmployeeIds.length > 0;
const hasKnownEmployee = ({ employeeId }: ListedShift, shift: StoredShift): boolean =>
  employeeId === shift.employeeId || shift.formerEmployeeIds.includes(employeeId);

const getLocationKey = ({ location }: Item): string => location.toLowerCase();
const getDetailsKey = (item: Item): string[] => [item.start, item.end, getJobKey(item)];
const getListedEmployeeId = (item: Item): unknown =>
  'id' in item && isApproved(item) ? item.formerEmployeeIds[0] : item.employeeId;

/** Returns the stored shift that each row means. The rules are numbered as in docs/roster.md. */
export function matchShifts(input: ShiftMatchInput): Map<ListedShift, StoredShift> {
  const { rows, replacedShifts, pendingRequests, timezone } = input;
  const shifts = sortBy(input.storedShifts, [
    (shift) => shift.source === 'app',
    (shift) => !isApproved(shift),
    (shift) => shift.status !== 'requested',
  ]);
  const storedIds = collectExternalIds(shifts);
  const listedIds = collectExternalIds(rows);
  const requestKeys = new Set(pendingRequests.map((item) => `${item.shiftId}/${item.employeeId}`));
  const matches = new Map<ListedShift, StoredShift>();

  function isInScope(row: ListedShift, shift: StoredShift): boolean {
    if (row.cancelled || (!row.employeeId && getJobKey(row) !== getJobKey(shift))) return false;
    if (shift.source === 'app') return hasSameTimes(row, shift);
    if (replacedShifts.has(shift)) return true;
    return !row.externalId && getLocationKey(row) === getLocationKey(shift);
  }
  const canMatch = (row: ListedShift, shift: StoredShift): boolean =>
    !storedIds.has(row.externalId) && !listedIds.has(shift.externalId) && isInScope(row, shift);
  const isContinuation = (row: ListedShift, shift: StoredShift): boolean =>
    hasKnownEmployee(row, shift) && areTimesOverlapping(row, shift);
  const isConfirmation = (row: ListedShift, shift: StoredShift): boolean =>
    row.employeeId === shift.employeeId && areTimesOverlapping(row, shift) && isInScope(row, shift);
  const isEmployeeBusy = (shift: StoredShift): boolean =>
    rows.some((row) => row.employeeId === shift.employeeId && areTimesOverlapping(row, shift));
  const isRemovable = (shift: StoredShift): boolean => isActive(shift) && replacedShifts.has(shift);

  const idRule: Rule = {
    getKey: (item) => item.externalId,
    isCandidate: (shift) => listedIds.has(shift.externalId),
  };
  const continuationRules: Rule[] = [
    // 1. The same id and employee.
    { ...idRule, isMatch: (row, shift) => isActive(shift) && isContinuation(row, shift) },
    // 2. An unfilled shift that the row's employee requested.
    {
      getKey: getDetailsKey,
      isCandidate: (shift) => shift.status === 'requested' && shift.source === 'desktop',
      isMatch: (row, shift) =>
        requestKeys.has(`${shift.id}/${row.employeeId}`) && canMatch(row, shift),
    },
    // 3. The shift as it was last listed, or as it was approved.
    {
      getKey: (item) => [getListedEmployeeId(item), getDetailsKey(item)],
      isCandidate: isActive,
      isMatch: canMatch,
    },
    {
      getKey: (item) => [item.employeeId, item.start, item.end],
      isCandidate: isApproved,
      isMatch: isInScope,
    },
    // 4. The same employee at overlapping times.
    {
      getKey: (item) => item.employeeId,
      isCandidate: (shift) => isActive(shift) && !isApproved(shift),
      isMatch: (row, shift) => isContinuation(row, shift) && canMatch(row, shift),
    },
    // 5. An approval that the row confirms, whatever their ids.
    { getKey: (item) => item.employeeId, isCandidate: isApproved, isMatch: isConfirmation },
    // 6. An approval that the row predates.
    {
      getKey: () => null,
      isCandidate: isApproved,
      isMatch: (row, shift) => isContinuation(row, shift) && canMatch(row, shift),
    },
  ];
  const replacementRules: Rule[] = [
    // 7. The same id.
    idRule,
    // 8. The same employee, date and location.
    {
      getKey: (item) => [
        item.employeeId,
        toBusinessDate(item.start, timezone),
        getLocationKey(item),
      ],
      isCandidate: (shift) => isRemovable(shift) && shift.employeeId !== null && !isApproved(shift),
      isMatch: canMatch,
    },
    // 9. A cancelled shift that is listed again.
    {
      getKey: getDetailsKey,
      isCandidate: (shift) =>
        !isActive(shift) && !shift.isListedAsCancelled && shift.source === 'desktop',
      isMatch: (row, shift) =>
        hasKnownEmployee(row, shift) &&
        canMatch(row, shift) &&
        (row.employeeId === shift.employeeId || !isEmployeeBusy(shift)),
    },
    // 10. The same shift with another employee.
    { getKey: getDetailsKey, isCandidate: isRemovable, isMatch: canMatch },
  ];

  /** Rule 5 also takes a shift from a row that predates its approval. Returns whether it took any. */
  function rematchConfirmedShifts(): boolean {
    const unmatchedRows = rows.filter((row) => !matches.has(row));
    for (const [staleRow, shift] of [...matches]) {
      if (staleRow.employeeId === shift.employeeId || !isApproved(shift)) continue;
      const row = unmatchedRows.find((row) => isConfirmation(row, shift) && !matches.has(row));
      if (row) matches.set(row, shift).delete(staleRow);
    }
    return unmatchedRows.some((row) => matches.has(row));
  }

  do {
    matchRecords(rows, shifts, continuationRules, matches);
  } while (rematchConfirmedShifts());
  return matchRecords(rows, shifts, replacementRules, matches);
}
