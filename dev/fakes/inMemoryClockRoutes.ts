import { isDateInRange } from '@shiftlark/domain/businessDate';
import { evaluateBatch } from '@shiftlark/domain/clock/batchEvaluation';
import { getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { calculateTimesheet } from '@shiftlark/domain/hours/timesheet';
import {
  isUnresolvedRejection,
  listCurrentReviewReasons,
} from '@shiftlark/domain/hours/timesheetReview';
import { calculateTimesheetUpdates } from '@shiftlark/domain/hours/timesheetUpdates';
import { listWorkPeriods } from '@shiftlark/domain/hours/workPeriod';
import {
  type ClockEvent,
  clockEventBatchSchema,
  MISSING_EVENTS_ERROR_CODE,
  type SyncResponse,
  syncResponseSchema,
} from '@shiftlark/domain/schemas/clockEvent';
import { differenceBy, groupBy, intersectionBy } from 'es-toolkit/array';

import {
  buildErrorResponse,
  buildPage,
  type FakeRequest,
  type FakeResponse,
  type InMemoryServer,
} from './InMemoryServer';

function isAccepted(event: ClockEvent): boolean {
  return event.syncState === 'synced';
}

/** Serves `clockEvents`, and appends to it. Events are keyed on id, so a retry never duplicates. */
export function addClockRoutes(server: InMemoryServer, clockEvents: ClockEvent[]): void {
  function listEmployeeEvents(request: FakeRequest): ClockEvent[] {
    const employeeId = request.query.employeeId ?? server.getCaller(request).id;
    return clockEvents.filter((event) => event.employeeId === employeeId);
  }

  function listEventsInRange(request: FakeRequest): ClockEvent[] {
    const { from = '', to = '' } = request.query;
    return listEmployeeEvents(request).filter((event) => isDateInRange(event.date, { from, to }));
  }

  function syncEvents(request: FakeRequest): SyncResponse | FakeResponse {
    const employee = server.getCaller(request);
    const batch = clockEventBatchSchema.parse(request.body);
    if (batch.lastSyncedEventId && !clockEvents.some(({ id }) => id === batch.lastSyncedEventId))
      return buildErrorResponse(409, MISSING_EVENTS_ERROR_CODE);
    const acceptedEvents = listEmployeeEvents(request).filter(isAccepted);
    const newEvents = evaluateBatch(
      { ...batch, events: differenceBy(batch.events, clockEvents, (event) => event.id) },
      {
        employee,
        business: employee.business,
        now: new Date(),
        acceptedEvents,
        rosteredShifts: [],
      },
    );
    const updates = calculateTimesheetUpdates({
      storedEvents: acceptedEvents,
      newEvents: newEvents.filter(isAccepted),
      corrections: [],
      shifts: [],
      policy: getHoursPolicy(employee, employee.business),
      createId: () => crypto.randomUUID(),
    });
    clockEvents.push(...newEvents, ...updates.flatMap((update) => update.autoBreakEvent ?? []));
    return syncResponseSchema.parse({
      results: intersectionBy(clockEvents, batch.events, (event) => event.id),
    });
  }

  server.setHandler('POST /clock-events', syncEvents);
  server.setHandler('GET /clock-events', (request) => buildPage(listEventsInRange(request)));
  server.setHandler('GET /clock-events/latest', (request) => {
    const events = listEmployeeEvents(request);
    const latestDate = listWorkPeriods(events).at(-1)?.date;
    return buildPage(events.filter((event) => event.date === latestDate));
  });
  server.setHandler('GET /clock-events/rejected', (request) =>
    buildPage(listEmployeeEvents(request).filter(isUnresolvedRejection)),
  );
  server.setHandler('GET /timesheets', (request) => {
    const caller = server.getCaller(request);
    const policy = getHoursPolicy(caller, caller.business);
    const eventsByDate = groupBy(
      listEventsInRange(request).filter(isAccepted),
      (event) => event.date,
    );
    const timesheets = Object.entries(eventsByDate).map(([date, events]) => {
      const totals = calculateTimesheet(events, { date, corrections: [], shifts: [], policy });
      const needsReview = listCurrentReviewReasons(totals, new Date()).length > 0;
      return {
        id: events[0]?.id,
        employeeId: events[0]?.employeeId,
        date,
        needsReview,
        ...totals,
      };
    });
    return buildPage(timesheets);
  });
  server.setHandler('GET /timesheet-records', (request) => ({
    clockEvents: server.readItems('/clock-events', request),
    corrections: server.readItems('/timesheet-corrections', request),
    shifts: server.readItems('/timesheets/rostered-shifts', request),
    timesheets: server.readItems('/timesheets', request),
  }));
}
