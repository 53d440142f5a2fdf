import type { Page } from '@shiftlark/domain/schemas/common';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { requireSuccess } from '../harness/apiClient';
import { editShift, openAvailableShifts, openRoster, publishShifts } from '../harness/rosterSteps';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  disconnectPhone,
  EMPLOYEE,
  MANAGER,
  NEW_STARTER,
  openManagerTool,
  pickValue,
  pressButton,
  restartApp,
  scrollToText,
  type Step,
} from '../harness/sceneSteps';
import { toSeedInterval } from '../seed/regularShifts';

const stallRosterRequests: Step = ({ phone }) => phone.page.route(/\/shifts\?/, () => undefined);
const waitForCacheWrite: Step = ({ phone }) => phone.page.waitForTimeout(1500);

/** Edits the seed's available shift for which the employee has a pending request. */
function editRequestedShift(changes: Partial<PublishedShift>): Step {
  const interval = toSeedInterval('2027-03-21', '08:00', '14:00');
  const externalId = `available-${interval.start}`;
  return publishShifts({
    ...interval,
    externalId,
    employeeExternalId: null,
    role: 'Floor',
    location: 'The Wharf',
    ...changes,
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
const openPostedShifts = openManagerTool('Posted shifts');

const publishRosterChanges: Step = async (context) => {
  const fields = { employeeExternalId: EMPLOYEE, role: 'Floor', location: 'Airport' };
  await publishShifts(
    { ...fields, ...toSeedInterval('2027-03-12', '16:00', '21:00') },
    { ...fields, ...toSeedInterval('2027-04-12', '09:00', '17:00') },
  )(context);
  const block = {
    externalId: 'Annual leave-2027-04-05',
    employeeExternalId: EMPLOYEE,
    kind: 'leave',
    type: 'Annual leave',
    start: '2027-04-05',
    end: '2027-04-07',
  };
  await requireSuccess(context.connector.put('/connector/leave-blocks', { leaveBlocks: [block] }));
};
const changedRosterSteps = [publishRosterChanges, restartApp, openRoster];
const openRosterChanges = pressButton('Show roster changes');

export const scenes: Scene[] = [
  defineScene(
    'roster-next-shift',
    EMPLOYEE,
    ({ setTime }) => setTime('2027-03-10T18:00:00+11:00'),
    restartApp,
  ),
  defineScene('roster-week', EMPLOYEE, openRoster),
  defineScene(
    'roster-week-clash',
    EMPLOYEE,
    openRoster,
    openNextWeek,
    scrollToText(/Clashes with/),
  ),
  defineScene('roster-week-leave', EMPLOYEE, openRoster, openAnnualLeaveWeek),
  defineScene(
    'roster-week-cancelled',
    EMPLOYEE,
    cancelFridayShift,
    editShift('2027-03-08', {
      location: 'Overseas Passenger Terminal, Level 3 function room and terrace',
    }),
    restartApp,
    openRoster,
    scrollToText('Cancelled'),
  ),
  defineScene(
    'roster-week-loading',
    EMPLOYEE,
    stallRosterRequests,
    openRoster,
    pickValue('Week', '2026-12-02'),
  ),
  defineScene('roster-week-empty', NEW_STARTER, openRoster),
  defineScene(
    'roster-week-offline',
    EMPLOYEE,
    waitForCacheWrite,
    disconnectPhone,
    restartApp,
    openRoster,
  ),
  defineScene(
    'roster-week-not-downloaded',
    EMPLOYEE,
    disconnectPhone,
    openRoster,
    pickValue('Week', '2026-12-02'),
  ),

  defineScene(
    'roster-week-double-booked',
    EMPLOYEE,
    ...changedRosterSteps,
    scrollToText(/Clashes with/),
  ),
  defineScene(
    'roster-week-overnight',
    EMPLOYEE,
    ({ setTime }) => setTime('2027-03-13T01:00:00+11:00'),
    restartApp,
    openRoster,
    scrollToText(/^From 6:00/),
  ),
  defineScene('roster-changes', EMPLOYEE, ...changedRosterSteps, openRosterChanges),
  defineScene(
    'roster-changes-leave',
    EMPLOYEE,
    ...changedRosterSteps,
    openRosterChanges,
    pressButton(/Annual leave/),
  ),
  defineScene(
    'roster-changes-empty',
    EMPLOYEE,
    openRoster,
    openRosterChanges,
    pressButton('Got it'),
  ),

  defineScene('roster-shift-changed', EMPLOYEE, openRoster, pressButton(/Changed/)),
  defineScene('roster-shift-overnight', EMPLOYEE, openRoster, pressButton(/2:00 am Sat/)),
  defineScene(
    'roster-shift-clash',
    EMPLOYEE,
    openRoster,
    openNextWeek,
    pressButton(/Clashes with/),
  ),
  defineScene(
    'roster-shift-cancelled',
    EMPLOYEE,
    cancelFridayShift,
    restartApp,
    openRoster,
    pressButton(/Cancelled/),
  ),
  defineScene(
    'roster-shift-not-found',
    EMPLOYEE,
    replaceResponse(/\/shifts\/[\w-]+$/, 404, {
      code: 'not_found',
      message: 'Shift was not found',
    }),
    openRoster,
    pressButton(/Changed/),
  ),
  defineScene('roster-leave', EMPLOYEE, openRoster, openAnnualLeaveWeek, pressButton(/Day 2 of 5/)),
  defineScene('roster-unavailable', EMPLOYEE, openRoster, openNextWeek, pressButton(/Exam/)),

  defineScene('roster-available', EMPLOYEE, openRoster, openAvailableShifts),
  defineScene(
    'roster-available-detail',
    EMPLOYEE,
    openRoster,
    openAvailableShifts,
    pressButton(/Pending/),
  ),
  defineScene(
    'roster-available-clash',
    EMPLOYEE,
    openRoster,
    openAvailableShifts,
    pressButton(/^Request: Tue/),
  ),
  defineScene(
    'roster-available-approved',
    EMPLOYEE,
    editRequestedShift({ employeeExternalId: EMPLOYEE }),
    openRoster,
    openAvailableShifts,
  ),
  defineScene(
    'roster-available-ended',
    EMPLOYEE,
    editRequestedShift({ role: 'Bar' }),
    ({ phone }) => phone.tapNotification('Shift request ended'),
  ),
  defineScene(
    'roster-available-withdraw',
    EMPLOYEE,
    openRoster,
    openAvailableShifts,
    pressButton(/^Withdraw: /),
  ),
  defineScene(
    'roster-available-empty',
    NEW_STARTER,
    replaceResponse(/available=true/, 200, EMPTY_PAGE),
    openRoster,
    openAvailableShifts,
  ),

  defineScene('roster-posted', MANAGER, openPostedShifts),
  defineScene('roster-posted-filled', MANAGER, openPostedShifts, pressButton('Approve Mia Rossi')),
  defineScene('roster-posted-cancel', MANAGER, openPostedShifts, pressButton(/^Cancel shift: /)),
  defineScene(
    'roster-posted-empty',
    MANAGER,
    replaceResponse(/posted-shifts/, 200, EMPTY_PAGE),
    restartApp,
    openPostedShifts,
  ),
  defineScene('roster-post-form', MANAGER, openPostedShifts, pressButton('Post a shift')),
  defineScene(
    'roster-post-form-invalid',
    MANAGER,
    openPostedShifts,
    pressButton('Post a shift'),
    pickValue('Date', '2027-03-10'),
    pressButton('Post shift'),
  ),
];
