import { randomUUID } from 'node:crypto';

import { EMPTY_RECOUNT_PLAN, planRecount, type RecountPlan } from '@shiftlark/domain/clock/recount';
import { getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { listDueAutoBreakEvents } from '@shiftlark/domain/hours/timesheetUpdates';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { Recount } from '@shiftlark/domain/schemas/review';
import { groupBy, uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { assertCanDecideFor, getAccessibleEmployee } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { runWithEmployeeLock } from '../locks';
import { recalculateTimesheets } from '../timesheets/timesheetWrites';
import { findUnresolvedRejections, insertClockEvents } from './clockEventService';
import { loadSyncState } from './clockSyncState';

async function loadRecountPlan(
  database: Database,
  { business, now }: EmployeeContext,
  employee: Employee,
): Promise<RecountPlan & Recount & { autoBreakEvents: ClockEvent[] }> {
  const rejectedEvents = await findUnresolvedRejections(database, employee.id);
  const events = rejectedEvents.filter((event) => event.rejectionReason === 'invalid_order');
  if (events.length === 0) return { ...EMPTY_RECOUNT_PLAN, dates: [], autoBreakEvents: [] };

  const state = await loadSyncState(database, { employee, business }, { events });
  const acceptedEvents = state.storedEvents.filter((event) => event.syncState === 'synced');
  const plan = planRecount(acceptedEvents, events, {
    now,
    timezone: business.timezone,
    employmentEndDate: employee.employmentEndDate,
    createId: randomUUID,
  });
  const autoBreakEvents = listDueAutoBreakEvents({
    storedEvents: acceptedEvents,
    newEvents: plan.countedEvents,
    corrections: state.corrections,
    policy: getHoursPolicy(employee, business),
    createId: randomUUID,
  });
  return { ...plan, autoBreakEvents, dates: uniq(plan.countedEvents.map(({ date }) => date)) };
}

async function updateClockEvents(
  transaction: Database,
  events: ClockEvent[],
  changes: Partial<ClockEventRow>,
): Promise<void> {
  const ids = events.map((event) => event.id);
  await transaction
    .update(clockEvents)
    .set(changes)
    .where(buildAnyOfCondition(clockEvents.id, ids));
}

export async function previewRecount(
  context: EmployeeContext,
  employeeId: string,
): Promise<Recount> {
  const employee = await getAccessibleEmployee(context, employeeId);
  return loadRecountPlan(context.database, context, employee);
}

/** Accepts the employee's work periods that were rejected as out of order. A retry finds none. */
export async function recountClockEvents(
  context: EmployeeContext,
  employeeId: string,
): Promise<Recount> {
  const employee = await getAccessibleEmployee(context, employeeId);
  await assertCanDecideFor(context.database, context, employeeId, 'own_timesheet');

  return runWithEmployeeLock(context, employeeId, async (transaction) => {
    const plan = await loadRecountPlan(transaction, context, employee);
    const { dates, countedEvents, closingEvents } = plan;
    await updateClockEvents(transaction, plan.dismissedEvents, {
      syncState: 'rejected',
      rejectionReason: 'invalid_order',
      reviewedAt: context.now.toISOString(),
    });
    for (const [date, events] of Object.entries(groupBy(countedEvents, (event) => event.date)))
      await updateClockEvents(transaction, events, {
        date,
        syncState: 'synced',
        rejectionReason: null,
      });
    await insertClockEvents(transaction, [...closingEvents, ...plan.autoBreakEvents], context.now);
    await recalculateTimesheets(transaction, [...countedEvents, ...closingEvents]);

    for (const recordId of uniq(countedEvents.map((event) => event.shiftOnEventId))) {
      await writeAuditEntry(transaction, context, {
        action: 'work_period.recounted',
        subjectEmployeeId: employeeId,
        recordId,
      });
    }
    return { dates };
  });
}
