import { toBusinessDate } from '@shiftlark/domain/businessDate';
import {
  describeRequestOutcome,
  describeRosterUpdate,
  describeShiftTime,
  getRequestOutcome,
  summarizeRosterUpdates,
} from '@shiftlark/domain/notificationText';
import {
  listRosterUpdates,
  type RosterUpdate,
  type ShiftTransition,
} from '@shiftlark/domain/roster/rosterUpdates';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { differenceBy, groupBy, sortBy } from 'es-toolkit';

import type { Database } from '../../data/database';
import type { BusinessContext } from '../context';
import { mapWithoutBlocking } from '../mapWithoutBlocking';
import { createNotifications, type NotificationDraft } from '../notifications/createNotifications';
import type { TimedRequest } from './pendingShiftRequests';
import { planShiftAnnouncements, sendAnnouncement } from './shiftAnnouncements';

type NonEmptyArray<Item> = [Item, ...Item[]];

function groupByEmployee<Item extends { employeeId: string }>(
  items: Item[],
): NonEmptyArray<Item>[] {
  return Object.values(groupBy(items, (item) => item.employeeId)) as NonEmptyArray<Item>[];
}

/** `updates` are one employee's, earliest first. */
function buildRosterChangeDraft(
  updates: NonEmptyArray<RosterUpdate>,
  timezone: string,
): NotificationDraft {
  const [update] = updates;
  const { employeeId, shiftId, after } = update;
  const draft = { employeeId, type: 'roster_change', refId: shiftId } as const;
  if (updates.length === 1)
    return {
      ...draft,
      ...describeRosterUpdate(update, timezone),
      target: { kind: 'shift', shiftId },
    };
  return {
    ...draft,
    ...summarizeRosterUpdates(updates, after.start, timezone),
    target: { kind: 'roster', date: toBusinessDate(after.start, timezone), view: 'changes' },
  };
}

/** `requests` are one employee's. */
export function buildRequestUpdateDraft(
  requests: NonEmptyArray<TimedRequest>,
  timezone: string,
): NotificationDraft {
  const [request] = requests;
  const { id, employeeId, shiftId, status } = request;
  const isSingle = requests.length === 1;
  return {
    employeeId,
    type: 'request_update',
    refId: id,
    title: isSingle
      ? `Shift request ${getRequestOutcome(request)}`
      : `${requests.length} shift requests updated`,
    body: requests.map((item) => describeRequestOutcome(item, timezone)).join('. '),
    target:
      isSingle && status === 'approved'
        ? { kind: 'shift', shiftId }
        : { kind: 'available_shifts', view: 'requests' },
  };
}

export function buildUncoveredShiftDraft(
  employeeId: string,
  shift: Shift,
  timezone: string,
): NotificationDraft {
  return {
    employeeId,
    type: 'request_update',
    refId: shift.id,
    title: 'Shift not covered',
    body: `You are still working ${describeShiftTime(shift, timezone)}`,
    target: { kind: 'shift', shiftId: shift.id },
  };
}

/** Omits the updates of a shift that has ended both before and after `transition`. */
export function listNotifiedUpdates(transition: ShiftTransition, now: string): RosterUpdate[] {
  return listRosterUpdates(transition).filter(
    ({ before, after }) => after.end > now || (before !== null && before.end > now),
  );
}

/** Sends each employee at most one notification of each type, and none for a shift that has ended. */
export async function notifyShiftTransitions(
  transaction: Database,
  context: BusinessContext,
  transitions: ShiftTransition[],
  decidedRequests: TimedRequest[],
): Promise<void> {
  const { timezone } = context.business;
  const now = context.now.toISOString();
  const requests = decidedRequests.filter((request) => request.end > now);
  // An approval's request_update replaces the roster_change for the same employee and shift.
  const updates = differenceBy(
    transitions.flatMap((transition) => listNotifiedUpdates(transition, now)),
    requests.filter((request) => request.status === 'approved'),
    ({ employeeId, shiftId }) => `${employeeId}/${shiftId}`,
  );
  const sortedUpdates = sortBy(updates, [(update) => update.after.start]);

  const rosterChangeDrafts = await mapWithoutBlocking(groupByEmployee(sortedUpdates), (group) =>
    buildRosterChangeDraft(group, timezone),
  );
  const announcements = await planShiftAnnouncements(transaction, context, transitions);
  await createNotifications(transaction, context.now, [
    ...rosterChangeDrafts,
    ...groupByEmployee(requests).map((group) => buildRequestUpdateDraft(group, timezone)),
  ]);
  for (const announcement of announcements)
    await sendAnnouncement(transaction, context, announcement);
}
