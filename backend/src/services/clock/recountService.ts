import { randomUUID } from 'node:crypto';

import { planRecount } from '@shiftlark/domain/clock/recount';
import { getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { listDueAutoBreakEvents } from '@shiftlark/domain/hours/timesheetUpdates';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { Recount } from '@shiftlark/domain/schemas/review';
import { uniq } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { clockEvents } from '../../models/clockEvents';
import { assertCanDecideFor, getAccessibleEmployee } from '../access/managerScope';
import { writeAuditEntry } from '../auditLog';
import type { EmployeeContext } from '../context';
import { runWithEmployeeLock } from '../locks';
import { recalculateTimesheets } from '../timesheets/timesheetWrites';
import { findUnresolvedRejections, insertClockEvents } from './clockEventService';
import { loadSyncState } from './clockSyncState';

interface RecountPlan extends Recount {
  countedEvents: ClockEvent[];
  /** The manual clock off and the default breaks that `countedEvents` need. */
  addedEvents: ClockEvent[];
}

async function loadRecountPlan(
  database: Database,
  { business, now }: EmployeeContext,
  employee: Employee,
): Promise<RecountPlan> {
  const rejectedEvents = await findUnresolvedRejections(database, employee.id);
  const events = rejectedEvents.filter((event) => event.rejectionReason === 'invalid_order');
  if (events.length === 0) return { dates: [], countedEvents: [], addedEvents: [] };

  const state = await loadSyncState(database, { employee, business }, { events });
  const acceptedEvents = state.storedEvents.filter((event) => event.syncState === 'synced');
  const { countedEvents, closingEvents } = planRecount(acceptedEvents, events, {
    now,
    timezone: business.timezone,
    employmentEndDate: employee.employmentEndDate,
    createId: randomUUID,
  });
  const autoBreakEvents = listDueAutoBreakEvents({
    storedEvents: acceptedEvents,
    newEvents: countedEvents,
    corrections: state.corrections,
    policy: getHoursPolicy(employee, business),
    createId: randomUUID,
  });
  const dates = uniq(countedEvents.map((event) => event.date));
  return { dates, countedEvents, addedEvents: [...closingEvents, ...autoBreakEvents] };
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
    const { dates, countedEvents, addedEvents } = await loadRecountPlan(
      transaction,
      context,
      employee,
    );
    const countedIds = countedEvents.map((event) => event.id);
    await transaction
      .update(clockEvents)
      .set({ syncState: 'synced', rejectionReason: null })
      .where(buildAnyOfCondition(clockEvents.id, countedIds));
    await insertClockEvents(transaction, addedEvents, context.now);
    await recalculateTimesheets(transaction, context.business.timezone, [
      ...countedEvents,
      ...addedEvents,
    ]);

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
