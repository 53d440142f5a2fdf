import type { Page } from '@shiftlark/domain/schemas/common';

import {
  defineScene,
  editShift,
  EMPLOYEE,
  openAvailableShifts,
  openRoster,
  pickValue,
  pressButton,
  publishShifts,
  type Step,
} from '../harness/rosterSteps';
import type { Scene } from '../harness/scenes';
import { toSeedInterval } from '../seed/regularShifts';

const MANAGER = '1003';
const NEW_STARTER = '1012';

const goOffline: Step = ({ phone }) => phone.setOnline(false);
const hangRosterDownloads: Step = ({ phone }) => phone.page.route(/\/shifts\?/, () => undefined);
const restartApp: Step = ({ phone }) => phone.launchApp();
const waitForCacheWrite: Step = ({ phone }) => phone.page.waitForTimeout(1500);

/** Fills the seed's available shift for which the employee has a pending request. */
function fillRequestedShift(employeeExternalId: string): Step {
  const interval = toSeedInterval('2027-03-21', '08:00', '14:00');
  const externalId = `available-${interval.start}`;
  return publishShifts({
    ...interval,
    externalId,
    employeeExternalId,
    role: 'Floor',
    location: 'The Wharf',
  });
}

/** For a state that the seeded business cannot reach. */
function replaceResponse(urlPattern: RegExp, status: number, json: object): Step {
  const headers = { 'access-control-allow-origin': '*' };
  return ({ phone }) =>
    phone.page.route(urlPattern, (route) => route.fulfill({ status, json, headers }));
}

const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };
const cancelFridayShift = editShift('2027-03-12', { cancelled: true });
const openNextWeek = pressButton('Next week');
const openAnnualLeaveWeek = pickValue('Week', '2027-04-06');
const openPostedShifts = pressButton(/Posted shifts/);

export const scenes: Scene[] = [
  defineScene(
    'next-shift',
    EMPLOYEE,
    ({ setTime }) => setTime('2027-03-10T18:00:00+11:00'),
    restartApp,
  ),
  defineScene('week', EMPLOYEE, openRoster),
  defineScene('week-clash', EMPLOYEE, openRoster, openNextWeek),
  defineScene('week-leave', EMPLOYEE, openRoster, openAnnualLeaveWeek),
  defineScene(
    'week-cancelled',
    EMPLOYEE,
    cancelFridayShift,
    editShift('2027-03-08', {
      location: 'Overseas Passenger Terminal, Level 3 function room and terrace',
    }),
    restartApp,
    openRoster,
  ),
  defineScene(
    'week-loading',
    EMPLOYEE,
    hangRosterDownloads,
    openRoster,
    pickValue('Week', '2026-12-02'),
  ),
  defineScene('week-empty', NEW_STARTER, openRoster),
  defineScene('week-offline', EMPLOYEE, waitForCacheWrite, goOffline, restartApp, openRoster),
  defineScene(
    'week-not-downloaded',
    EMPLOYEE,
    goOffline,
    openRoster,
    pickValue('Week', '2026-12-02'),
  ),

  defineScene('shift-changed', EMPLOYEE, openRoster, pressButton(/Changed/)),
  defineScene('shift-overnight', EMPLOYEE, openRoster, pressButton(/2:00 am Sat/)),
  defineScene('shift-clash', EMPLOYEE, openRoster, openNextWeek, pressButton(/Clashes with/)),
  defineScene(
    'shift-cancelled',
    EMPLOYEE,
    cancelFridayShift,
    restartApp,
    openRoster,
    pressButton(/Cancelled/),
  ),
  defineScene(
    'shift-gone',
    EMPLOYEE,
    replaceResponse(/\/shifts\/[\w-]+$/, 404, {
      code: 'not_found',
      message: 'Shift was not found',
    }),
    openRoster,
    pressButton(/Changed/),
  ),
  defineScene('leave', EMPLOYEE, openRoster, openAnnualLeaveWeek, pressButton(/Day 2 of 5/)),
  defineScene('unavailable', EMPLOYEE, openRoster, openNextWeek, pressButton(/Exam/)),

  defineScene('available', EMPLOYEE, openRoster, openAvailableShifts),
  defineScene(
    'available-detail',
    EMPLOYEE,
    openRoster,
    openAvailableShifts,
    pressButton(/Pending/),
  ),
  defineScene(
    'available-clash',
    EMPLOYEE,
    openRoster,
    openAvailableShifts,
    pressButton(/^Request: Tue/),
  ),
  defineScene(
    'available-approved',
    EMPLOYEE,
    fillRequestedShift(EMPLOYEE),
    openRoster,
    openAvailableShifts,
  ),
  defineScene(
    'available-empty',
    NEW_STARTER,
    replaceResponse(/available=true/, 200, EMPTY_PAGE),
    openRoster,
    openAvailableShifts,
  ),

  defineScene('posted', MANAGER, openPostedShifts),
  defineScene('posted-filled', MANAGER, openPostedShifts, pressButton('Approve Mia Rossi')),
  defineScene('posted-cancel', MANAGER, openPostedShifts, pressButton(/^Cancel shift: /)),
  defineScene(
    'posted-empty',
    MANAGER,
    replaceResponse(/posted-shifts/, 200, EMPTY_PAGE),
    restartApp,
    openPostedShifts,
  ),
  defineScene('post-form', MANAGER, openPostedShifts, pressButton('Post a shift')),
  defineScene(
    'post-form-invalid',
    MANAGER,
    openPostedShifts,
    pressButton('Post a shift'),
    pickValue('Date', '2027-03-10'),
    pressButton('Post shift'),
  ),
];
