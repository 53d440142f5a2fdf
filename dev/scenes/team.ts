import { randomUUID } from 'node:crypto';

import type { TeamMember } from '@shiftlark/domain/schemas/team';

import { requireSuccess } from '../harness/apiClient';
import type { Scene, SceneContext } from '../harness/scenes';
import { STAFF, VENUE_POSITIONS } from '../seed/staff';

const MANAGER_USERNAME = '1003';
const NEW_STARTER = {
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
      at: '2027-03-09T11:58:00.000Z',
      date: '2027-03-09',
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
      clockEvents: isOnBreak ? [event, breakEvent] : [event],
    };
  });
}

function defineScene(
  name: string,
  ...steps: ((context: SceneContext) => Promise<unknown>)[]
): Scene {
  return {
    name,
    username: MANAGER_USERNAME,
    prepare: async (context) => {
      for (const runStep of steps) await runStep(context);
    },
  };
}

const openTeamToday = ({ phone }: SceneContext): Promise<void> => phone.pressButton('Team today');
const openStaff = ({ phone }: SceneContext): Promise<void> => phone.pressButton('Staff');
const openStaffMember = ({ phone }: SceneContext): Promise<void> =>
  phone.pressButton(/^Priya Nair/);
const disconnectPhone = ({ phone }: SceneContext): Promise<void> => phone.setOnline(false);
const issueCode = ({ phone }: SceneContext): Promise<void> =>
  phone.pressButton('Issue activation code');

function serveTeam({ phone }: SceneContext, items: TeamMember[]): Promise<unknown> {
  return phone.page.route('**/team/today', (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
}

function fillSearch({ phone }: SceneContext, text: string): Promise<void> {
  return phone.page.getByRole('searchbox').fill(text);
}

export const scenes: Scene[] = [
  defineScene('team-card', ({ phone }) => phone.getButton('Staff').scrollIntoViewIfNeeded()),
  defineScene('team-today', openTeamToday),
  defineScene('team-today-selected-pin', openTeamToday, ({ phone }) =>
    phone.pressButton('Clocked off: Sam Walsh'),
  ),
  defineScene('team-today-one-employee', openTeamToday, (context) => fillSearch(context, 'sam')),
  defineScene('team-today-not-clocked-on', openTeamToday, ({ phone }) =>
    phone.page.getByRole('checkbox', { name: /not on/ }).click(),
  ),
  defineScene('team-today-no-match', openTeamToday, (context) => fillSearch(context, 'xyz')),
  defineScene('team-today-large', (context) => serveTeam(context, buildLargeTeam()), openTeamToday),
  defineScene('team-today-empty', (context) => serveTeam(context, []), openTeamToday),
  defineScene('team-today-not-downloaded', disconnectPhone, openTeamToday),
  defineScene('staff', openStaff),
  defineScene('staff-no-match', openStaff, (context) => fillSearch(context, 'xyz')),
  defineScene(
    'staff-member-new-starter',
    ({ connector }) =>
      requireSuccess(connector.put('/connector/employees', { employees: [NEW_STARTER] })),
    openStaff,
    ({ phone }) => phone.pressButton(/^Anastasia/),
  ),
  defineScene('staff-member-code', openStaff, openStaffMember, issueCode),
  defineScene(
    'staff-member-offline',
    openStaff,
    openStaffMember,
    ({ phone }) => phone.getText('App access').waitFor(),
    disconnectPhone,
    issueCode,
  ),
  defineScene('staff-member-manager', openStaff, ({ phone }) => phone.pressButton(/^Grace Chen/)),
];
