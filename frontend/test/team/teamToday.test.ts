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
  pressButton,
  setTime,
  setValue,
  toggleCheckbox,
} from '../support/actions';
import { buildTeamMember } from '../support/teamMembers';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartOffline,
} from '../support/testPhone';

const OVERNIGHT_MEMBER = buildTeamMember('Luca', 'Ferraro', {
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
  OVERNIGHT_MEMBER,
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

function listPinNames() {
  return screen.queryAllByLabelText(/^Clocked on: /).map((pin) => pin.props.accessibilityLabel);
}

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
    const { server } = await openTeamToday([OVERNIGHT_MEMBER]);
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

    await toggleCheckbox('2 on shift');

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

    expect(screen.getByText('Sun 7 Mar')).toBeOnTheScreen();
    expect(server.listRequests('GET /timesheet-records').at(-1).query).toMatchObject({
      employeeId: OVERNIGHT_MEMBER.id,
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
      query.cursor
        ? buildPage(TEAM.slice(0, 2))
        : { items: [OVERNIGHT_MEMBER], nextCursor: 'page-2' },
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
