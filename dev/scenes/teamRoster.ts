import { requireSuccess } from '../harness/apiClient';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  discardDownloads,
  disconnectPhone,
  EMPLOYEE,
  MANAGER,
  openManagerTool,
  pickValue,
  pressButton,
  restartApp,
  selectOption,
  type Step,
} from '../harness/sceneSteps';
import { toSeedInterval } from '../seed/regularShifts';
import { LOCATION_MANAGER_EXTERNAL_ID } from '../seed/staff';

const openRoster = openManagerTool('Team roster');
const openHours = openManagerTool('Team hours');
const openLocations = pressButton(/^Location: /);

function scrollToButton(name: RegExp): Step {
  return async ({ phone }) => {
    await phone.waitUntilIdle();
    await phone.getButton(name).last().scrollIntoViewIfNeeded();
  };
}

/** Gives the employee a second shift today, with the times that are widest on screen. */
const publishSplitShift: Step = ({ connector }) => {
  const shift = {
    ...toSeedInterval('2027-03-10', '22:30', '00:30'),
    externalId: 'split',
    employeeExternalId: EMPLOYEE,
    role: 'Bar',
    location: 'The Wharf',
  };
  return requireSuccess(connector.put('/connector/shifts', { shifts: [shift] }));
};

const endEmployment: Step = ({ connector }) => {
  const employee = { externalId: EMPLOYEE, firstName: 'Priya', lastName: 'Nair' };
  const employees = [{ ...employee, employmentEndDate: '2027-03-09' }];
  return requireSuccess(connector.put('/connector/employees', { employees }));
};

export const scenes: Scene[] = [
  defineScene('team-roster-day', MANAGER, openRoster),
  defineScene(
    'team-roster-day-split-shift',
    MANAGER,
    publishSplitShift,
    openRoster,
    scrollToButton(/Shift 2 of 2/),
  ),
  defineScene('team-roster-day-unfilled', MANAGER, openRoster, pickValue('Day', '2027-03-13')),
  defineScene(
    'team-roster-day-away',
    MANAGER,
    openRoster,
    pickValue('Day', '2027-03-14'),
    scrollToButton(/Annual leave/),
  ),
  defineScene('team-roster-week', MANAGER, publishSplitShift, openRoster, selectOption('Week')),
  defineScene(
    'team-roster-week-leave',
    MANAGER,
    openRoster,
    selectOption('Week'),
    scrollToButton(/^Sam Walsh/),
  ),
  defineScene(
    'team-roster-week-unfilled',
    MANAGER,
    openRoster,
    selectOption('Week'),
    pressButton('Next week'),
    pressButton(/shifts need cover/),
  ),
  defineScene(
    'team-roster-week-absence',
    MANAGER,
    openRoster,
    selectOption('Week'),
    scrollToButton(/^Ben Taufa/),
  ),
  defineScene(
    'team-roster-day-absence',
    MANAGER,
    openRoster,
    pickValue('Day', '2027-03-13'),
    scrollToButton(/Absent/),
  ),
  ...['Day', 'Week'].map((view) =>
    defineScene(
      `team-roster-${view.toLowerCase()}-former-employee`,
      MANAGER,
      endEmployment,
      discardDownloads,
      openRoster,
      selectOption(view),
      scrollToButton(/^Priya Nair/),
    ),
  ),
  defineScene('team-roster-locations', MANAGER, openRoster, openLocations),
  defineScene(
    'team-roster-one-location',
    MANAGER,
    openRoster,
    openLocations,
    selectOption('The Wharf'),
  ),
  defineScene(
    'team-roster-location-manager',
    LOCATION_MANAGER_EXTERNAL_ID,
    openRoster,
    selectOption('Week'),
  ),
  defineScene('team-roster-empty', MANAGER, openRoster, pickValue('Day', '2027-09-06')),
  defineScene('team-roster-offline', MANAGER, disconnectPhone, restartApp, openRoster),
  defineScene(
    'team-roster-not-downloaded',
    MANAGER,
    disconnectPhone,
    openRoster,
    pickValue('Day', '2027-03-24'),
  ),
  defineScene('team-hours', MANAGER, openHours),
  defineScene('team-hours-last-week', MANAGER, openHours, pressButton('Previous week')),
  defineScene('team-hours-empty', MANAGER, openHours, pickValue('Week', '2026-06-01')),
  defineScene('team-hours-not-downloaded', MANAGER, disconnectPhone, openHours),
];
