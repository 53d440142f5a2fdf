import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { buildAbsentShift } from '../support/absences';
import { advanceTime, pressButton, selectOption, setTime } from '../support/actions';
import { buildShift, buildShiftRequest } from '../support/shifts';
import {
  createSignedInPhone,
  POLL_INTERVAL_MS,
  renderApp,
  renderSignedInApp,
} from '../support/testPhone';

const ABSENT_EMPLOYEE = { id: randomUUID(), firstName: 'Ben', lastName: 'Taufa', phone: null };
const CANDIDATE = {
  id: randomUUID(),
  externalId: '1002',
  firstName: 'Tom',
  lastName: 'Okafor',
  phone: '+61491570158',
  hasWorkedRole: true,
  weekMinutes: 1440,
  hasPendingRequest: false,
  hasPendingLeave: false,
  hasDirectOffer: false,
  isNotifiable: true,
};
const SHIFT = buildAbsentShift(buildShift({ employeeId: ABSENT_EMPLOYEE.id, role: 'Cook' }));
const ABSENCE = { ...SHIFT.absence, employee: ABSENT_EMPLOYEE, shift: SHIFT, coveredBy: null };
const COVERED_FIELDS = {
  shift: { ...SHIFT, employeeId: CANDIDATE.id, isCoverNeeded: false },
  assignee: CANDIDATE,
  candidates: [],
};
const SHIFT_PATH = `/shifts/${SHIFT.id}`;
const ACKNOWLEDGEMENT_ROUTE = `POST /absences/${ABSENCE.id}/acknowledgement`;

function setCover(server, overrides = {}) {
  server.setHandler(`GET ${SHIFT_PATH}/cover`, () => ({
    shift: SHIFT,
    assignee: ABSENT_EMPLOYEE,
    absences: [ABSENCE],
    canDecide: true,
    candidates: [CANDIDATE],
    ...overrides,
  }));
}

async function renderManagerHome(coverOverrides?) {
  const phone = await createSignedInPhone({ role: 'manager' });
  phone.server.setItems('/absences', [ABSENCE]);
  phone.server.setHandler(ACKNOWLEDGEMENT_ROUTE, () => ABSENCE);
  setCover(phone.server, coverOverrides);
  await renderApp(phone);
  return phone;
}

async function openFindCover(coverOverrides?) {
  const phone = await renderManagerHome(coverOverrides);
  await pressButton(/Ben Taufa/);
  return phone;
}

describe("a manager's Home", () => {
  it('does not acknowledge the absence that it lists', async () => {
    const { server } = await renderManagerHome();

    expect(screen.getByText('Ben Taufa can’t work')).toBeOnTheScreen();
    expect(server.listRequests(ACKNOWLEDGEMENT_ROUTE)).toEqual([]);
  });

  it('shows a new absence after a poll that has no notification', async () => {
    const { server } = await renderSignedInApp({ role: 'manager' });

    server.setItems('/absences', [ABSENCE]);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Ben Taufa can’t work')).toBeOnTheScreen();
  });

  it('removes an absence once its shift is covered', async () => {
    const { server } = await renderManagerHome();

    server.setItems('/absences', [{ ...ABSENCE, coveredBy: CANDIDATE }]);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Needs cover')).not.toBeOnTheScreen();
  });

  it('removes an absence when its shift ends', async () => {
    await renderManagerHome();

    await setTime('17:00');

    expect(screen.queryByText('Ben Taufa can’t work')).not.toBeOnTheScreen();
  });
});

describe('Find cover', () => {
  it('acknowledges the absence', async () => {
    const { server } = await openFindCover();

    expect(server.listRequests(ACKNOWLEDGEMENT_ROUTE)).toHaveLength(1);
  });

  it("shows a candidate's role history and hours", async () => {
    await openFindCover();

    expect(screen.getByText('Has worked Cook shifts')).toBeOnTheScreen();
    expect(screen.getByText('24 h this week')).toBeOnTheScreen();
  });

  it('marks a candidate who was offered the shift', async () => {
    const { server } = await openFindCover();
    server.setHandler(`POST ${SHIFT_PATH}/direct-offer`, () =>
      setCover(server, { candidates: [{ ...CANDIDATE, hasDirectOffer: true }] }),
    );

    await pressButton('Offer to Tom Okafor');

    expect(screen.getByText('Offered, no answer yet')).toBeOnTheScreen();
  });

  it('shows who has the shift when another manager gave it first', async () => {
    const { server } = await openFindCover();
    server.setHandler(`POST ${SHIFT_PATH}/assignment`, () => {
      setCover(server, COVERED_FIELDS);
      return buildErrorResponse(409, 'shift_unavailable');
    });

    await pressButton('Give shift to Tom Okafor');
    await pressButton('Give shift');

    expect(screen.getByText('This shift no longer needs cover.')).toBeOnTheScreen();
    expect(screen.getByText('Covering this shift')).toBeOnTheScreen();
    expect(screen.getByText('Tom Okafor')).toBeOnTheScreen();
  });

  it('sends the choice to the office when the manager may not decide', async () => {
    const { server } = await openFindCover({ canDecide: false });
    server.setHandler(`POST ${SHIFT_PATH}/assignment`, () => buildShiftRequest(SHIFT));

    await pressButton('Give shift to Tom Okafor');
    await pressButton('Send to office');

    expect(screen.getByText('Sent to the office to approve.')).toBeOnTheScreen();
  });

  it("records an absence for the shift's employee", async () => {
    const { server } = await openFindCover(COVERED_FIELDS);
    server.setHandler('POST /absences', () => ABSENCE);
    await pressButton('Record an absence');
    await selectOption('Caring for someone');

    await pressButton('Record absence');

    expect(server.listRequests('POST /absences')).toMatchObject([
      { body: { shiftId: SHIFT.id, employeeId: CANDIDATE.id, reason: 'caring' } },
    ]);
  });
});
