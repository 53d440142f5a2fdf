import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import {
  decideRequestByTransition,
  type ShiftTransition,
} from '@shiftlark/domain/roster/rosterUpdates';
import { findRosterClash } from '@shiftlark/domain/roster/shiftClashes';
import type { PublishQuery, PublishWarning, RecordValues } from '@shiftlark/domain/schemas/publish';
import type { Shift, ShiftsPublish, ShiftsPublishResponse } from '@shiftlark/domain/schemas/shift';
import { compact, groupBy, pick, unionBy, uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import type { ShiftRow } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildPublishResponse } from '../publishing';
import type { TimedRequest } from './pendingShiftRequests';
import { listStoredLocations } from './rosterLocations';
import { listNotifiedUpdates } from './rosterNotifications';
import { listOutcomes } from './rosterRecords';
import {
  findExternalId,
  listRecipientExternalIds,
  loadRosterStaff,
  type RosterStaff,
} from './rosterStaff';
import { planShiftAnnouncements } from './shiftAnnouncements';

const MAX_WARNING_COUNT = 200;

interface ShiftPlan {
  storedShifts: ShiftRow[];
  pendingRequests: TimedRequest[];
  transitions: ShiftTransition<ShiftRow>[];
}

/** Reports the rows for unfinished shifts that their employee cannot work. An overlap is reported once. */
function listWarnings(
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

export async function buildShiftsResponse(
  transaction: Database,
  context: BusinessContext,
  input: ShiftsPublish & PublishQuery,
  plan: ShiftPlan,
): Promise<ShiftsPublishResponse> {
  const now = context.now.toISOString();
  const staff = await loadRosterStaff(transaction, context.business.id);
  const requestsByShiftId = groupBy(plan.pendingRequests, (request) => request.shiftId);
  const announcements = input.dryRun
    ? await planShiftAnnouncements(transaction, context, plan.transitions)
    : [];

  function listRecipients(transition: ShiftTransition): string[] {
    const { id } = transition.after;
    const assigneeIds = listNotifiedUpdates(transition, now).map(({ employeeId }) => employeeId);
    const requesterIds = (requestsByShiftId[id] ?? [])
      .filter(
        ({ employeeId, end }) => end > now && decideRequestByTransition(transition, employeeId),
      )
      .map(({ employeeId }) => employeeId);
    const audienceIds = announcements
      .filter(({ firstShift }) => firstShift.id === id)
      .flatMap(({ employeeIds }) => employeeIds);
    return uniq([
      ...listRecipientExternalIds(staff, assigneeIds, 'roster_change'),
      ...listRecipientExternalIds(staff, requesterIds, 'request_update'),
      ...listRecipientExternalIds(staff, audienceIds, 'available_shift'),
    ]);
  }

  function toValues(shift: ShiftRow): RecordValues {
    const fields = pick(shift, ['externalId', 'start', 'end', 'role', 'location', 'notes']);
    const employeeExternalId = findExternalId(staff, shift.employeeId);
    return { ...fields, employeeExternalId, cancelled: shift.status === 'cancelled' };
  }

  const outcomes = listOutcomes(plan.transitions, input.shifts.length);
  const warnings = listWarnings(context, staff, plan);
  return {
    ...buildPublishResponse(outcomes, input, ({ transition, rowIndex }) => ({
      rowIndex,
      employeeExternalId: findExternalId(staff, transition.after.employeeId),
      before: transition.before ? toValues(transition.before) : null,
      after: toValues(transition.after),
      notifiedEmployeeExternalIds: listRecipients(transition),
    })),
    warnings: warnings.length > 0 ? warnings : undefined,
    storedLocations: input.dryRun
      ? await listStoredLocations(transaction, context, input)
      : undefined,
  };
}
