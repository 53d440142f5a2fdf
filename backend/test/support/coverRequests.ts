import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listUpcomingShifts, publishUpcomingShift } from './rosterRequests';

export function buildAbsence(shift, overrides = {}) {
  return {
    id: randomUUID(),
    shiftId: shift.id,
    employeeId: shift.employeeId,
    reason: 'sick',
    note: 'Migraine',
    ...overrides,
  };
}

/** Publishes the latest upcoming shift of `employee`, and returns it. */
export async function publishOwnShift(employee, overrides = {}) {
  await publishUpcomingShift(employee.business.connector, employee, overrides);
  return (await listUpcomingShifts(employee)).at(-1);
}

export async function getOwnShift(employee) {
  return (await listUpcomingShifts(employee))[0];
}

export function reportAbsence(caller, shift, overrides = {}) {
  return requireSuccess(caller.post('/absences', buildAbsence(shift, overrides)));
}

/** Publishes a shift that `employee` then cannot work, and returns it with its `absence`. */
export async function publishAbsentShift(employee, overrides = {}) {
  const shift = await publishOwnShift(employee, overrides);
  return { ...shift, absence: await reportAbsence(employee, shift) };
}

export function getCover(manager, shift) {
  return requireSuccess(manager.get(`/shifts/${shift.id}/cover`));
}

export function sendAssignment(manager, shift, employee) {
  return manager.post(`/shifts/${shift.id}/assignment`, { employeeId: employee.id });
}

export function sendDirectOffer(manager, shift, employee) {
  return manager.post(`/shifts/${shift.id}/direct-offer`, { employeeId: employee.id });
}
