import { isIncomingMessage, type Message } from '@shiftlark/domain/schemas/message';
import type { ShiftWithRequests } from '@shiftlark/domain/schemas/teamRequest';
import type { RecordSet } from '@shiftlark/domain/schemas/updates';
import { mapValues } from 'es-toolkit/object';

import type { InMemoryServer } from './InMemoryServer';

const ALL_DATES = { from: '1968-01-01', to: '3000-12-31' };

const PATHS_BY_RECORD_SET: Record<RecordSet, string[]> = {
  clockEvents: ['/clock-events/latest'],
  rejectedEvents: ['/clock-events/rejected'],
  timesheets: [
    '/clock-events',
    '/timesheets',
    '/timesheet-corrections',
    '/timesheets/rostered-shifts',
  ],
  roster: ['/shifts', '/changed-shifts', '/leave-blocks', '/changed-leave-blocks'],
  leaveRequests: ['/leave-requests'],
  workSites: ['/work-sites'],
  teamRoster: ['/team/roster', '/team/uncovered-shifts', '/absences'],
  paySlips: ['/payslips'],
  leaveBalances: ['/leave-balances'],
  detailChanges: ['/detail-changes'],
  messages: ['/message-threads', '/messages', '/group-messages'],
};

/** A record set's revision is the JSON of the lists that `server` holds for it. */
export function addUpdateRoutes(server: InMemoryServer): void {
  server.setHandler('GET /me/updates', (request) => {
    const { id, role, managedLocations } = server.getCaller(request);
    const listRequest = { ...request, query: { ...ALL_DATES, threadEmployeeId: id } };
    const unreadMessages = server
      .readItems<Message>('/messages', listRequest)
      .filter((message) => !message.readAt && isIncomingMessage(message, id));
    return {
      notifications: server.readItems('/notifications', listRequest),
      unreadMessageCount: unreadMessages.length,
      requestCount: server
        .readItems<ShiftWithRequests>('/team/requested-shifts', listRequest)
        .flatMap((shift) => shift.requests)
        .filter(({ status, otherDecider }) => status === 'pending' && !otherDecider).length,
      role,
      managedLocations,
      revisions: mapValues(PATHS_BY_RECORD_SET, (paths) =>
        JSON.stringify(paths.map((path) => server.readItems(path, listRequest))),
      ),
    };
  });
}
