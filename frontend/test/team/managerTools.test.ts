import { randomUUID } from 'node:crypto';

import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';
import {
  buildWorkPeriod,
  TEST_EMPLOYEE_ID,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildPage } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  getButton,
  openManagerTool,
  pressButton,
  pressElement,
  setTime,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { buildProfile, COLLEAGUE_PROFILE } from '../support/profiles';
import { buildTeamMember } from '../support/teamMembers';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartOffline,
} from '../support/testPhone';

const NIGHT_WORKER = buildTeamMember('Luca', 'Ferraro', {
  start: toTestInstant('22:00', '2027-03-07'),
  date: '2027-03-07',
  clockEvents: buildWorkPeriod({ date: '2027-03-07', start: '22:00' }),
});
const TEAM = [
  buildTeamMember('Tom', 'Okafor', {
    state: 'not_clocked_on',
    end: toTestInstant('15:00'),
    clockEvents: [],
  }),
  buildTeamMember('Jun', 'Lee'),
  NIGHT_WORKER,
];
const STAFF = [
  buildProfile({ id: randomUUID(), firstName: 'Grace', lastName: 'Chen', role: 'manager' }),
  { ...COLLEAGUE_PROFILE, activatedAt: null },
];

async function openTeamToday(members = TEAM) {
  const phone = await createSignedInPhone({ role: 'manager' });
  phone.server.setItems('/team/today', members);
  await renderApp(phone);
  await pressButton('Team today');
  return phone;
}

async function reopenTeamTodayOffline(phone) {
  await restartOffline(phone);
  await pressButton('Team today');
}

async function openStaff() {
  const phone = await renderSignedInApp({ role: 'manager' });
  phone.server.setHandler('GET /staff', ({ query }) =>
    buildPage(STAFF.filter((member) => matchesStaffSearch(member, query.search))),
  );
  for (const member of STAFF) phone.server.setHandler(`GET /staff/${member.id}`, () => member);
  phone.server.setHandler(`POST /staff/${COLLEAGUE_PROFILE.id}/activation-codes`, () => ({
    activationCode: 'K7MQ-2XWD-9HTB',
    expiresAt: toTestInstant('09:00', '2027-03-15'),
  }));
  await openManagerTool('Staff');
  return phone;
}

async function openStaffMember(name = /Tom Okafor/) {
  const phone = await openStaff();
  await pressButton(name);
  return phone;
}

function listPinNames() {
  return screen.queryAllByLabelText(/^Clocked on: /).map((pin) => pin.props.accessibilityLabel);
}

describe('the Team card', () => {
  it('is hidden from an employee', async () => {
    await renderSignedInApp();

    expect(screen.queryByText('Team today')).toBeNull();
  });

  it('shows a manager the number of review items', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    phone.server.setHandler('GET /review-items/count', () => ({
      itemCount: 3,
      canReviewOwnHours: false,
    }));

    await renderApp(phone);

    expect(getButton(/^Manage/)).toHaveTextContent(/3 to review/);
  });
});

describe('Team today', () => {
  it('shows a rostered employee with no events as not clocked on', async () => {
    await openTeamToday();

    expect(getButton(/Rostered 7:00 am/)).toHaveTextContent(/Tom Okafor.*Not clocked on/);
  });

  it("shows the role and location of a person's shift", async () => {
    const rosteredShifts = [
      { ...buildInterval('07:00', '15:00'), role: 'Cook', location: 'The Wharf' },
    ];
    await openTeamToday([buildTeamMember('Jun', 'Lee', { rosteredShifts })]);

    expect(screen.getByText('Cook · The Wharf')).toBeOnTheScreen();
  });

  it('refreshes on returning from a person', async () => {
    const { server } = await openTeamToday();
    await pressButton(/Rostered 7:00 am/);
    server.setItems('/team/today', [buildTeamMember('Mia', 'Rossi')]);

    await pressButton('Back');

    expect(screen.getByText('Mia Rossi')).toBeOnTheScreen();
  });

  it('refreshes while it is open', async () => {
    const { server } = await openTeamToday([NIGHT_WORKER]);
    server.setItems('/team/today', TEAM);

    await advanceTime(30_000);

    expect(screen.getByText('Jun Lee')).toBeOnTheScreen();
  });

  it('shows the age of its list', async () => {
    const { services } = await openTeamToday();
    await setValue(services.isOnline, false);

    await setTime('09:04');

    expect(screen.getByText('Updated 4 min ago')).toBeOnTheScreen();
  });

  it('shows both parts of a split shift', async () => {
    const [morning, evening] = [buildInterval('05:00', '08:00'), buildInterval('16:00', '20:00')];

    await openTeamToday([
      buildTeamMember('Jun', 'Lee', {
        ...evening,
        state: 'rostered_later',
        rosteredShifts: [morning, evening],
        finishedWorkPeriods: [morning],
      }),
    ]);

    expect(getButton(/Later today/)).toHaveTextContent(
      /5:00 am – 8:00 amRostered 4:00 pm – 8:00 pm/,
    );
  });

  it("offers no approval of the manager's own correction", async () => {
    const { server } = await openTeamToday([
      buildTeamMember('Priya', 'Nair', { id: TEST_EMPLOYEE_ID }),
    ]);
    server.setItems('/timesheet-corrections', [buildCorrection({ status: 'pending' })]);
    await advanceTime(120_000);

    await pressButton(/Since 7:00 am/);

    expect(getButton('Withdraw correction')).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
  });

  it('filters the pins and the list by employee', async () => {
    await openTeamToday();

    await fillField('Filter by employee', 'jun');

    expect(listPinNames()).toEqual(['Clocked on: Jun Lee']);
    expect(screen.queryByText('Luca Ferraro')).toBeNull();
  });

  it('filters by the state of a pressed count', async () => {
    await openTeamToday();

    await pressElement(screen.getByRole('checkbox', { name: '2 on shift' }));

    expect(screen.getByText('Jun Lee')).toBeOnTheScreen();
    expect(screen.queryByText('Tom Okafor')).toBeNull();
  });

  it('hides the map only while the keyboard is open', async () => {
    await openTeamToday();
    const keyboardEvent = { endCoordinates: { screenY: 300, height: 260 } };

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
    expect(listPinNames()).toHaveLength(0);

    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
    expect(listPinNames()).toHaveLength(2);
  });

  it('describes the event of a pressed pin', async () => {
    await openTeamToday();

    await pressButton('Clocked on: Jun Lee');

    expect(screen.getByText('Clocked on · Today, 7:00 am')).toBeOnTheScreen();
  });

  it('draws 500 staff at one site as one cluster that zooms in', async () => {
    await openTeamToday(
      Array.from({ length: 500 }, (_, index) => buildTeamMember('Employee', String(index))),
    );

    await pressButton('500 pins. Zoom in');

    expect(getButton('Show all pins')).toBeOnTheScreen();
  });

  it("opens yesterday's timesheet for a work period that is open since last night", async () => {
    const { server } = await openTeamToday();

    await pressButton(/Since 10:00 pm yesterday/);

    expect(server.listRequests('GET /timesheet-records').at(-1).query).toMatchObject({
      employeeId: NIGHT_WORKER.id,
      from: '2027-03-01',
      to: '2027-03-07',
    });
  });

  it("shows today's cached list with its age when offline", async () => {
    await reopenTeamTodayOffline(await openTeamToday());

    expect(screen.getByText('Jun Lee')).toBeOnTheScreen();
    expect(screen.getByText('Last updated: Today, 9:00 am')).toBeOnTheScreen();
  });

  it('does not show a list that was cached yesterday', async () => {
    await reopenTeamTodayOffline(await openTeamToday());

    await setTime('07:00', '2027-03-09');

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
  });

  it('sorts the members of all pages by state, then name', async () => {
    const phone = await renderSignedInApp({ role: 'manager' });
    phone.server.setHandler('GET /team/today', ({ query }) =>
      query.cursor ? buildPage(TEAM.slice(0, 2)) : { items: [NIGHT_WORKER], nextCursor: 'page-2' },
    );

    await pressButton('Team today');

    const names = screen.getAllByText(/^(Tom Okafor|Jun Lee|Luca Ferraro)$/);
    expect(names.map((name) => name.props.children)).toEqual([
      'Tom Okafor',
      'Jun Lee',
      'Luca Ferraro',
    ]);
  });

  it('fetches the list again at midnight', async () => {
    const { server } = await openTeamToday();
    server.setItems('/team/today', []);

    await setTime('00:00', '2027-03-09');

    expect(screen.getByText('Nobody on today')).toBeOnTheScreen();
  });
});

describe('Staff', () => {
  it('marks an employee who has not set a password', async () => {
    await openStaff();

    expect(getButton(/Tom Okafor/)).toHaveTextContent(/Not set up/);
  });

  it('searches on the server once typing pauses', async () => {
    const { server } = await openStaff();

    await fillField('Search staff', 'ok');
    await fillField('Search staff', 'oka');
    await advanceTime(250);

    expect(server.listRequests('GET /staff').map(({ query }) => query.search)).toEqual(['', 'oka']);
    expect(screen.queryByText('Grace Chen')).toBeNull();
  });

  it('shares an issued code with the business code, the username and the expiry', async () => {
    const phone = await openStaffMember();
    await pressButton('Issue activation code');

    await pressButton('Share');

    expect(phone.services.device.sharedTexts[0].split('\n').slice(1)).toEqual([
      'http://127.0.0.1/activate#businessCode=HARBOUR&username=1002&activationCode=K7MQ-2XWD-9HTB',
      'Or enter these in the app, under “First time, or forgot your password?”',
      'Activation code: K7MQ-2XWD-9HTB',
      'Business code: HARBOUR',
      'Employee number: 1002',
      'Expires: Mon 15 Mar, 9:00\u00A0am',
    ]);
  });

  it('shows an issued code without storing it on the phone', async () => {
    const { services } = await openStaffMember();

    await pressButton('Issue activation code');
    await waitForCacheWrite();

    expect(screen.getByText('K7MQ-2XWD-9HTB')).toBeOnTheScreen();
    expect(await services.storage.getItem('queryCache')).not.toContain('K7MQ');
  });

  it('reports that a code cannot be issued offline', async () => {
    const { services } = await openStaffMember();
    await setValue(services.isOnline, false);

    await pressButton('Issue activation code');

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
  });

  it('offers no code for a manager', async () => {
    await openStaffMember(/Grace Chen/);

    expect(screen.getByText(/whoever runs the payroll computer/)).toBeOnTheScreen();
    expect(screen.queryByText('Issue activation code')).toBeNull();
  });

  it.each([
    ['View timesheets', 'GET /timesheet-records', 'employeeId'],
    ['Send a message', 'GET /messages', 'threadEmployeeId'],
  ])('"%s" requests %s for the employee', async (buttonName, route, parameterName) => {
    const { server } = await openStaffMember();

    await pressButton(buttonName);

    expect(server.listRequests(route).at(-1).query[parameterName]).toBe(COLLEAGUE_PROFILE.id);
  });
});
