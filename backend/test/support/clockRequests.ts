import { buildWorkPeriod, TEST_DATE, TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listItems } from './listItems';

export function postClockEvents(employee, events, deviceSentAt = TEST_NOW) {
  return employee.post('/clock-events', { deviceId: 'test-phone', deviceSentAt, events });
}

/** Returns the sync results. */
export async function syncClockEvents(employee, events, deviceSentAt = TEST_NOW) {
  const { results } = await requireSuccess(postClockEvents(employee, events, deviceSentAt));
  return results;
}

export function listClockEvents(employee, from = TEST_DATE, to = from) {
  return listItems(employee, `/clock-events?from=${from}&to=${to}`);
}

export function listTimesheets(employee, from = TEST_DATE, to = from) {
  return listItems(employee, `/timesheets?from=${from}&to=${to}`);
}

/** Syncs a work period, 09:00 to 17:00 unless `overrides` sets other times, and returns its events. */
export async function syncWorkPeriod(employee, overrides = {}, deviceSentAt?) {
  const events = buildWorkPeriod({ start: '09:00', end: '17:00', ...overrides });
  await syncClockEvents(employee, events, deviceSentAt);
  return events;
}
