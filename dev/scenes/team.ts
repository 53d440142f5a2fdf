import { randomUUID } from 'node:crypto';

import type { TeamMember } from '@shiftlark/domain/schemas/team';

import { requireSuccess } from '../harness/apiClient';
import type { Scene } from '../harness/scenes';
import {
  defineScene,
  disconnectPhone,
  MANAGER,
  openManagerTool,
  scrollToText,
  type Step,
} from '../harness/sceneSteps';
import { STAFF, VENUE_POSITIONS } from '../seed/staff';

const UNACTIVATED_EMPLOYEE = {
  externalId: '1013',
  firstName: 'Anastasia-Wilhelmina',
  lastName: 'Featherstonehaugh-Cholmondeley de Vries',
};

/** Pairs every seeded first name with every last name, around the two venues. */
function buildLargeTeam(): TeamMember[] {
  const names = STAFF.flatMap(({ employee: { firstName } }) =>
    STAFF.map(({ employee: { lastName } }) => ({ firstName, lastName })),
  );
  return names.map((name, index) => {
    const venue = VENUE_POSITIONS[index % 9 === 0 ? 'The Wharf' : 'Harbour St'];
    const offsetDegrees = 0.00004 * Math.sqrt(index);
    const event = {
      id: randomUUID(),
      kind: 'shift_on',
      at: '2027-03-09T21:58:00.000Z',
      date: '2027-03-10',
      lat: venue.lat + offsetDegrees * Math.sin(index),
      lng: venue.lng + offsetDegrees * Math.cos(index),
      accuracyM: 12,
    } as const;
    const isOnBreak = index % 4 === 1;
    const breakEvent = { ...event, id: randomUUID(), kind: 'break_on' } as const;
    return {
      ...name,
      id: randomUUID(),
      externalId: String(2000 + index),
      state: isOnBreak ? 'on_break' : 'on_shift',
      start: event.at,
      end: null,
      date: event.date,
      rosteredShifts: [],
      finishedWorkPeriods: [],
      clockEvents: isOnBreak ? [event, breakEvent] : [event],
    };
  });
}

const openTeamToday: Step = ({ phone }) => phone.pressButton('Team today');
const openStaff = openManagerTool('Staff');
const openStaffMember: Step = ({ phone }) => phone.pressButton(/^Priya Nair/);
const issueCode: Step = ({ phone }) => phone.pressButton('Issue activation code');

function mockTeamResponse(items: TeamMember[]): Step {
  return ({ phone }) =>
    phone.page.route('**/team/today', (route) =>
      route.fulfill({ json: { items, nextCursor: null } }),
    );
}

function fillSearch(text: string): Step {
  return ({ phone }) => phone.page.getByRole('searchbox').fill(text);
}

export const scenes: Scene[] = [
  defineScene('team-card', MANAGER, ({ phone }) =>
    phone.getButton(/^Manage\b/).scrollIntoViewIfNeeded(),
  ),
  defineScene('manage', MANAGER, ({ phone }) => phone.pressButton(/^Manage\b/)),
  defineScene('team-today', MANAGER, openTeamToday),
  defineScene('team-today-selected-pin', MANAGER, openTeamToday, ({ phone }) =>
    phone.pressButton('Clocked off: Sam Walsh'),
  ),
  defineScene('team-today-one-employee', MANAGER, openTeamToday, fillSearch('sam')),
  defineScene('team-today-not-clocked-on', MANAGER, openTeamToday, ({ phone }) =>
    phone.page.getByRole('checkbox', { name: /not on/ }).click(),
  ),
  defineScene('team-today-no-match', MANAGER, openTeamToday, fillSearch('xyz')),
  defineScene('team-today-large', MANAGER, mockTeamResponse(buildLargeTeam()), openTeamToday),
  defineScene('team-today-empty', MANAGER, mockTeamResponse([]), openTeamToday),
  defineScene('team-today-not-downloaded', MANAGER, disconnectPhone, openTeamToday),
  defineScene('staff', MANAGER, openStaff),
  defineScene('staff-no-match', MANAGER, openStaff, fillSearch('xyz'), ({ phone }) =>
    phone.getText('Nobody found').waitFor(),
  ),
  defineScene(
    'staff-member-new-starter',
    MANAGER,
    ({ connector }) =>
      requireSuccess(connector.put('/connector/employees', { employees: [UNACTIVATED_EMPLOYEE] })),
    openStaff,
    ({ phone }) => phone.pressButton(/^Anastasia/),
  ),
  defineScene('staff-member-contacts', MANAGER, openStaff, ({ phone }) =>
    phone.pressButton(/^Priya Nair/),
  ),
  defineScene('staff-member-code', MANAGER, openStaff, openStaffMember, issueCode),
  defineScene(
    'staff-member-offline',
    MANAGER,
    openStaff,
    openStaffMember,
    ({ phone }) => phone.getText('App access').waitFor(),
    disconnectPhone,
    issueCode,
    scrollToText(/Check your connection/),
  ),
  defineScene('staff-member-manager', MANAGER, openStaff, ({ phone }) =>
    phone.pressButton(/^Grace Chen/),
  ),
];
