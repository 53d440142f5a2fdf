import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { openTab, pressButton } from './actions';
import { addCorrectionRoutes } from './correctionRoutes';
import { setRoster } from './shifts';
import { createSignedInPhone, renderApp } from './testPhone';

export const MONDAY = '2027-03-08';
export const TUESDAY = '2027-03-09';

/** Starts the app at `time` on Tuesday. The returned `corrections` are the server's. */
export async function renderTuesdayAt(
  time,
  { events = [], corrections = [], shifts = [], profile = {} } = {},
) {
  jest.setSystemTime(new Date(toTestInstant(time, TUESDAY)));
  const phone = await createSignedInPhone(profile);
  phone.serverClockEvents.push(...events);
  phone.server.currentTime = toTestInstant(time, TUESDAY);
  phone.server.setItems('/timesheets/rostered-shifts', shifts);
  setRoster(phone.server, { shifts });
  addCorrectionRoutes(phone.server, corrections);
  await renderApp(phone);
  return { ...phone, corrections };
}

export async function openMondayTimesheet() {
  await openTab('Timesheets');
  await pressButton(/9:00 am – 5:00 pm/);
}

/** Opens the form for Monday, which was clocked from 09:00 to 17:00 with a default break. */
export async function renderCorrectionForm() {
  const events = buildWorkPeriod({ start: '09:00', end: '17:00', autoBreakMinutes: 30 });
  const phone = await renderTuesdayAt('09:00', { events });
  await openMondayTimesheet();
  await pressButton('Request a correction');
  return phone;
}

export async function submitWithoutBreak() {
  await pressButton(/I worked through my break/);
  await pressButton('Send to manager');
}
