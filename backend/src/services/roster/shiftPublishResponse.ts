import {
  decideRequestByTransition,
  type ShiftTransition,
} from '@shiftlark/domain/roster/rosterUpdates';
import type { PublishQuery, RecordValues } from '@shiftlark/domain/schemas/publish';
import type { ShiftsPublish, ShiftsPublishResponse } from '@shiftlark/domain/schemas/shift';
import { groupBy, pick, uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import type { ShiftRow } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { buildPublishResponse } from '../publishing';
import type { TimedRequest } from './pendingShiftRequests';
import { listStoredLocations } from './rosterLocations';
import { listNotifiedUpdates } from './rosterNotifications';
import { listOutcomes } from './rosterRecords';
import { findExternalId, listRecipientExternalIds, loadRosterStaff } from './rosterStaff';
import { planShiftAnnouncements } from './shiftAnnouncements';
import { listShiftWarnings } from './shiftWarnings';

interface ShiftPlan {
  storedShifts: ShiftRow[];
  pendingRequests: TimedRequest[];
  transitions: ShiftTransition<ShiftRow>[];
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
  const warnings = listShiftWarnings(context, staff, plan);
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
