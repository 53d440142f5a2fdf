import { includesLocation, toLocationKey } from '@shiftlark/domain/location';
import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import type { ShiftTransition } from '@shiftlark/domain/roster/rosterUpdates';
import { findRosterClash } from '@shiftlark/domain/roster/shiftClashes';
import { MAX_WARNING_COUNT, type PublishWarning } from '@shiftlark/domain/schemas/publish';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { compact, groupBy, sortBy, unionBy, uniqBy } from 'es-toolkit';

import type { ShiftRow } from '../../models/shifts';
import type { BusinessContext } from '../context';
import type { RosterStaff } from './rosterStaff';

interface ShiftPlan {
  storedShifts: ShiftRow[];
  /** Starts with one for each published row, in order. */
  transitions: ShiftTransition<ShiftRow>[];
}

type LocatedRow = Pick<Shift, 'employeeId' | 'location'> & { rowIndex: number };

/** Reports the rows for unfinished shifts that their employee cannot work. An overlap is reported once. */
function listClashWarnings(
  { business: { timezone }, now }: BusinessContext,
  staff: RosterStaff,
  { storedShifts, transitions }: ShiftPlan,
): PublishWarning[] {
  const nowText = now.toISOString();
  const newShifts = transitions.map(({ after }) => after);
  const shiftsByEmployeeId = groupBy(
    unionBy(newShifts, storedShifts, (shift) => shift.id),
    (shift) => shift.employeeId ?? '',
  );
  const describeShift = (shift: Shift): string =>
    compact([describeShiftTime(shift, timezone), shift.location]).join(' at ');

  const warningsByShiftId = new Map<string, PublishWarning>();
  for (const [rowIndex, shift] of newShifts.entries()) {
    const employee = staff.get(shift.employeeId);
    if (!employee || shift.end <= nowText) continue;
    const clash = findRosterClash(shift, shiftsByEmployeeId[employee.id] ?? [], employee, timezone);
    const otherShift = clash?.code === 'shift_overlap' ? clash.otherShift : undefined;
    if (!clash || (otherShift && warningsByShiftId.has(otherShift.id))) continue;

    const problem = otherShift
      ? `twice at once: ${describeShift(shift)}, and ${describeShift(otherShift)}`
      : `after their End date: ${describeShift(shift)}`;
    const message = `${formatFullName(employee)} is rostered ${problem}`;
    warningsByShiftId.set(shift.id, { rowIndex, code: clash.code, message });
    if (warningsByShiftId.size === MAX_WARNING_COUNT) break;
  }
  return [...warningsByShiftId.values()];
}

/** Reports each employee who has none of their `rows` at one of their own locations. */
function listOutsideLocationWarnings(rows: LocatedRow[], staff: RosterStaff): PublishWarning[] {
  const matchedEmployeeIds = new Set(
    rows
      .filter((row) => includesLocation(staff.get(row.employeeId)?.locations ?? [], row.location))
      .map((row) => row.employeeId),
  );
  return uniqBy(rows, (row) => row.employeeId).flatMap(({ rowIndex, employeeId, location }) => {
    const employee = staff.get(employeeId);
    if (!employee || employee.locations.length === 0 || matchedEmployeeIds.has(employeeId))
      return [];
    const ownLocations = JSON.stringify(employee.locations.join('; '));
    const message = `${formatFullName(employee)} is rostered at ${JSON.stringify(location)}, but has ${ownLocations} in Locations`;
    return { rowIndex, code: 'outside_locations', message };
  });
}

/** Reports each location of an available shift that no employee has, if any employee has locations. */
function listUnstaffedLocationWarnings(rows: LocatedRow[], staff: RosterStaff): PublishWarning[] {
  const staffKeys = new Set(
    [...staff.values()].flatMap(({ locations }) => locations.map(toLocationKey)),
  );
  if (staffKeys.size === 0) return [];
  const availableRows = rows.filter((row) => row.employeeId === null);
  return uniqBy(availableRows, ({ location }) => toLocationKey(location))
    .filter(({ location }) => !staffKeys.has(toLocationKey(location)))
    .map(({ rowIndex, location }) => ({
      rowIndex,
      code: 'location_without_staff',
      message: `Nobody has ${JSON.stringify(location)} in Locations, so only staff with no Locations see its available shifts`,
    }));
}

export function listShiftWarnings(
  context: BusinessContext,
  staff: RosterStaff,
  plan: ShiftPlan,
): PublishWarning[] {
  const now = context.now.toISOString();
  const rows = plan.transitions.flatMap(
    ({ after: { employeeId, location, status, end } }, rowIndex) =>
      location !== '' && status !== 'cancelled' && end > now
        ? { rowIndex, employeeId, location }
        : [],
  );
  const warnings = [
    ...listClashWarnings(context, staff, plan),
    ...listOutsideLocationWarnings(rows, staff),
    ...listUnstaffedLocationWarnings(rows, staff),
  ];
  return sortBy(warnings.slice(0, MAX_WARNING_COUNT), ['rowIndex']);
}
