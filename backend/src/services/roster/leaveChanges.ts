import { randomUUID } from 'node:crypto';

import { describeLeaveOutcome, formatNotificationDate } from '@shiftlark/domain/notificationText';
import {
  buildLeaveChange,
  getVisibleLeave,
  isLeaveEquivalent,
  isVisibleLeaveChange,
  type LeaveTransition,
} from '@shiftlark/domain/roster/storedLeaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import { groupBy, sortBy } from 'es-toolkit';

import type { NotificationDraft } from '../notifications/createNotifications';

function groupByEmployee(transitions: LeaveTransition[]): [string, LeaveTransition[]][] {
  return Object.entries(groupBy(transitions, ({ after }) => after.employeeId));
}

/** An approved repeating block is divided around a row that replaces some dates. The row is the change. */
function isSeriesDivision({ after }: LeaveTransition): boolean {
  return after.source === 'app' && after.weekdays !== null;
}

/** Lists the `transitions` that alter which leave an employee has from `today` on. */
export function listAnnouncedTransitions(
  transitions: LeaveTransition[],
  grantedRequests: LeaveRequest[],
  today: string,
): LeaveTransition[] {
  const requestsByEmployeeId = groupBy(grantedRequests, (request) => request.employeeId);
  return groupByEmployee(transitions.filter(isVisibleLeaveChange))
    .filter(
      ([employeeId, group]) => !isLeaveEquivalent(group, requestsByEmployeeId[employeeId] ?? []),
    )
    .flatMap(([, group]) => group)
    .filter((transition) => !isSeriesDivision(transition))
    .filter(({ before, after }) => after.end >= today || (before && before.end >= today));
}

/** Raises the `revision` of a visible change, and marks an announced one for acknowledgement. */
export function markLeaveChange(
  transition: LeaveTransition,
  isAnnounced: boolean,
): LeaveTransition {
  if (!isVisibleLeaveChange(transition)) return transition;
  const { before, after } = transition;
  const keptChange = after.isCancelled ? null : after.unacknowledgedChange;
  return {
    before,
    after: {
      ...after,
      revision: before ? before.revision + 1 : 0,
      unacknowledgedChange: isAnnounced ? buildLeaveChange(transition, randomUUID()) : keptChange,
    },
  };
}

function getChangeKind({ before, after }: LeaveTransition): string {
  if (after.isCancelled) return 'cancelled';
  return getVisibleLeave(before) ? 'changed' : 'added';
}

/** Builds one notification for each employee of `announcedTransitions`. */
export function buildLeaveChangeDrafts(
  announcedTransitions: LeaveTransition[],
): NotificationDraft[] {
  return groupByEmployee(announcedTransitions).flatMap<NotificationDraft>(([employeeId, group]) => {
    const [transition] = sortBy(group, [({ after }) => after.start]);
    if (!transition) return [];
    const { id, start } = transition.after;
    const text =
      group.length === 1
        ? describeLeaveOutcome(transition.after, getChangeKind(transition))
        : {
            title: 'Time off updated',
            body: `${group.length} changes, from ${formatNotificationDate(start)}`,
          };
    return {
      ...text,
      employeeId,
      type: 'roster_change',
      refId: id,
      target: { kind: 'roster', date: start, view: 'changes' },
    };
  });
}
