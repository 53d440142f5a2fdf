import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { advanceTime, fillField, getButton, pressButton } from '../support/actions';
import { buildLeaveRequest, buildShiftOn, buildShiftRequest } from '../support/shifts';
import { createSignedInPhone, renderApp, restartOffline } from '../support/testPhone';

const REQUESTER = { firstName: 'Tom', lastName: 'Okafor' };
const SHIFT = { ...buildShiftOn('2027-03-11'), employeeId: null, status: 'requested' };
const REQUEST = { ...buildShiftRequest(SHIFT), employee: REQUESTER };
const DECISION_ROUTE = `POST /shift-requests/${REQUEST.id}/decision`;

async function renderHome({ request = REQUEST, leaveRequests = [] } = {}) {
  const phone = await createSignedInPhone({ role: 'manager' });
  phone.server.setItems('/team/requested-shifts', [{ ...SHIFT, requests: [request] }]);
  phone.server.setItems('/team/leave-requests', leaveRequests);
  phone.server.setHandler(DECISION_ROUTE, ({ body }) => {
    phone.server.setItems('/team/requested-shifts', []);
    return { ...REQUEST, ...body, decidedByName: 'Priya Nair' };
  });
  await renderApp(phone);
  return phone;
}

async function openRequests(records = {}) {
  const phone = await renderHome(records);
  await pressButton(/^Requests/);
  return phone;
}

async function declineRequest(reason) {
  await pressButton('Decline Tom Okafor');
  await fillField('Reason (optional)', reason);
  await pressButton('Decline request');
}

describe('the Requests row on Home', () => {
  it('takes its count from the poll', async () => {
    const { server } = await renderHome();

    expect(getButton(/^Requests/)).toHaveTextContent(/1 waiting/);
    expect(server.listRequests('GET /team/requested-shifts')).toEqual([]);
  });
});

describe('Requests', () => {
  it('removes an approved request', async () => {
    await openRequests();

    await pressButton('Approve Tom Okafor');
    await advanceTime(1000);

    expect(screen.getByText('Tom has the shift.')).toBeOnTheScreen();
    expect(screen.getByText('No requests')).toBeOnTheScreen();
  });

  it('keeps an approved request in position during a double tap', async () => {
    await openRequests();

    await pressButton('Approve Tom Okafor');
    await advanceTime(450);

    expect(getButton('Approve Tom Okafor')).toBeDisabled();
  });

  it('sends the reason for a decline', async () => {
    const { server } = await openRequests();

    await declineRequest('Too many hours');

    expect(server.listRequests(DECISION_ROUTE)).toMatchObject([
      { body: { status: 'declined', reason: 'Too many hours' } },
    ]);
  });

  it('keeps the reason after a connection error', async () => {
    const { server } = await openRequests();
    server.interceptOnce(DECISION_ROUTE, () => Promise.reject(new Error('Connection lost')));

    await declineRequest('Too many hours');

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Too many hours')).toBeOnTheScreen();
  });

  it('shows who made the same decision first', async () => {
    const { server } = await openRequests();
    server.setHandler(DECISION_ROUTE, () => ({
      ...REQUEST,
      status: 'approved',
      decidedByName: 'Hana Kim',
    }));

    await pressButton('Approve Tom Okafor');

    expect(screen.getByText('Hana Kim has already approved this request.')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'declined' }, 'The office has already declined this request.'],
    [
      { status: 'declined', endReason: 'shift_filled', decidedByName: 'Hana Kim' },
      'Hana Kim has already given this shift to someone else.',
    ],
    [{ status: 'withdrawn' }, 'Tom has withdrawn this request.'],
    [{ status: 'pending' }, 'Shift no longer available'],
  ])('explains a 409 for a request with %j', async (fields, expectedText) => {
    const { server } = await openRequests();
    server.setHandler(DECISION_ROUTE, () => buildErrorResponse(409, 'shift_unavailable'));
    server.setHandler(`GET /team/shift-requests/${REQUEST.id}`, () => ({ ...REQUEST, ...fields }));

    await pressButton('Approve Tom Okafor');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['manager', 'Waiting for another manager'],
    ['desktop', 'Waiting for the office'],
  ])('replaces the buttons when otherDecider is %s', async (otherDecider, expectedText) => {
    await openRequests({ request: { ...REQUEST, otherDecider } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).toBeNull();
  });

  it("disables Approve for a shift after the requester's last day", async () => {
    await openRequests({ request: { ...REQUEST, isAfterEmployment: true } });

    expect(getButton('Approve Tom Okafor')).toBeDisabled();
  });

  it('marks a leave request as waiting for the office', async () => {
    const leaveRequest = buildLeaveRequest('2027-03-30', {
      employee: REQUESTER,
      clashingShiftCount: 0,
    });

    await openRequests({ leaveRequests: [leaveRequest] });

    expect(screen.getByText('Waiting for the office')).toBeOnTheScreen();
  });

  it('shows "Not downloaded yet" offline when only the absences are cached', async () => {
    await restartOffline(await renderHome());

    await pressButton(/^Requests/);

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
  });

  it('shows the downloaded list offline', async () => {
    const phone = await openRequests();
    await restartOffline(phone);

    await pressButton(/^Requests/);

    expect(screen.getByText('Tom Okafor')).toBeOnTheScreen();
  });
});
