import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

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
type Predicate = (row: ListedShift, shift: StoredShift) => boolean;

const isActive = (shift: StoredShift): boolean => shift.status !== 'cancelled';
const isApproved = (shift: StoredShift): boolean =>
  isActive(shift) && shift.formerEmployeeIds.length > 0;
const isContinuation: Predicate = (row, shift) =>
  (row.employeeId === shift.employeeId || shift.formerEmployeeIds.includes(row.employeeId)) &&
  areTimesOverlapping(row, shift);

const getDetailsKey = (item: Item): string[] => [item.start, item.end, getJobKey(item)];
const getAssignmentKey = (item: Item): unknown[] => [item.employeeId, item.start, item.end];
const getListingKey = (item: Item): unknown[] => [
  'id' in item && isApproved(item) ? item.formerEmployeeIds[0] : item.employeeId,
  getDetailsKey(item),
];

/** Returns the stored shift that each row matches. The rules are numbered as in docs/reference/roster.md. */
export function matchShifts(input: ShiftMatchInput): Map<ListedShift, StoredShift> {
  const { rows, replacedShifts, pendingRequests, timezone } = input;
  // Of equal shifts, the last is cancelled, so those with an approval or a request come first.
  const shifts = sortBy(input.storedShifts, [
    (shift) => shift.source === 'app',
    (shift) => !isApproved(shift),
    (shift) => shift.status !== 'requested',
  ]);
  const storedIds = collectExternalIds(shifts);
  const listedIds = collectExternalIds(rows);
  const requestKeys = new Set(pendingRequests.map((item) => `${item.shiftId}/${item.employeeId}`));
  const rowsByEmployeeId = groupBy(rows, (row) => row.employeeId ?? '');
  const matches = new Map<ListedShift, StoredShift>();

  const isInScope: Predicate = (row, shift) => {
    if (row.cancelled || (!row.employeeId && getJobKey(row) !== getJobKey(shift))) return false;
    if (shift.source === 'app') return hasSameTimes(row, shift);
    if (replacedShifts.has(shift)) return true;
    return !row.externalId && row.location.toLowerCase() === shift.location.toLowerCase();
  };
  const canMatch: Predicate = (row, shift) =>
    !storedIds.has(row.externalId) && !listedIds.has(shift.externalId) && isInScope(row, shift);
  const canContinue: Predicate = (row, shift) => isContinuation(row, shift) && canMatch(row, shift);
  const isRemovable = (shift: StoredShift): boolean => isActive(shift) && replacedShifts.has(shift);
  const listConfirmingRows = (shift: StoredShift): ListedShift[] =>
    (rowsByEmployeeId[shift.employeeId ?? ''] ?? []).filter(
      (row) => areTimesOverlapping(row, shift) && isInScope(row, shift),
    );

  const idRule: Rule = {
    getKey: (item) => item.externalId,
    isCandidate: (shift) => listedIds.has(shift.externalId),
  };
  const continuationRules: Rule[] = [
    // 1. The same id and a present or former employee, at overlapping times.
    { ...idRule, isMatch: (row, shift) => isActive(shift) && isContinuation(row, shift) },
    // 2. An unfilled shift that the row's employee requested.
    {
      getKey: getDetailsKey,
      isCandidate: (shift) => shift.status === 'requested' && shift.source === 'desktop',
      isMatch: (row, shift) =>
        requestKeys.has(`${shift.id}/${row.employeeId}`) && canMatch(row, shift),
    },
    // 3. The shift exactly as it was last listed.
    { getKey: getListingKey, isCandidate: isActive, isMatch: canMatch },
    // 4. Its present employee, at the same times or else overlapping ones.
    { getKey: getAssignmentKey, isCandidate: isActive, isMatch: canMatch },
    { getKey: (item) => item.employeeId, isCandidate: isActive, isMatch: canContinue },
    // 5. A former employee at overlapping times.
    { getKey: () => null, isCandidate: isApproved, isMatch: canContinue },
  ];

  /** 6. Moves an approved shift to an unmatched row that confirms it. Returns whether any moved. */
  function matchApprovedShifts(): boolean {
    const rowsByShift = new Map([...matches].map(([row, shift]) => [shift, row]));
    let hasMoved = false;
    for (const shift of shifts.filter(isApproved)) {
      const previousRow = rowsByShift.get(shift);
      const row = listConfirmingRows(shift).find((item) => !matches.has(item));
      if (!row || previousRow?.employeeId === shift.employeeId) continue;
      if (previousRow) matches.delete(previousRow);
      matches.set(row, shift);
      hasMoved = true;
    }
    return hasMoved;
  }

  const replacementRules: Rule[] = [
    // 7. The same id.
    idRule,
    // 8. The same employee, date and location.
    {
      getKey: ({ employeeId, start, location }) =>
        `${employeeId}/${toBusinessDate(start, timezone)}/${location.toLowerCase()}`,
      isCandidate: (shift) => isRemovable(shift) && shift.employeeId !== null && !isApproved(shift),
      isMatch: canMatch,
    },
    // 9. A cancelled shift that is listed again, unless another row has its approved employee.
    {
      getKey: getDetailsKey,
      isCandidate: (shift) =>
        !isActive(shift) && !shift.isListedAsCancelled && shift.source === 'desktop',
      isMatch: (row, shift) =>
        canContinue(row, shift) &&
        (row.employeeId === shift.employeeId || listConfirmingRows(shift).length === 0),
    },
    // 10. The same shift with another employee.
    { getKey: getDetailsKey, isCandidate: isRemovable, isMatch: canMatch },
  ];

  do {
    matchRecords(rows, shifts, continuationRules, matches);
  } while (matchApprovedShifts());
  return matchRecords(rows, shifts, replacementRules, matches);
}
