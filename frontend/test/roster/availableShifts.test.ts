import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  getButton,
  openManagerTool,
  pickValue,
  pressButton,
  pressElement,
  setTime,
} from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildLeaveBlock, buildShiftOn, buildShiftRequest, setRoster } from '../support/shifts';
import { createSignedInPhone, renderApp } from '../support/testPhone';

const shift = { ...buildShiftOn('2027-03-11'), employeeId: null, status: 'available' };
const request = buildShiftRequest(shift);
const REQUEST_BUTTON = 'Request: Thu 11 Mar, 9:00 am';

async function renderAvailableShifts(roster = {}) {
  const phone = await renderRoster({ availableShifts: [shift], ...roster });
  await pressElement(screen.getByRole('radio', { name: /^Available shifts/ }));
  return phone;
}

async function renderPostedShifts(postedShifts = []) {
  const phone = await createSignedInPhone({ role: 'manager' });
  phone.server.setItems('/posted-shifts', postedShifts);
  phone.server.setHandler('POST /posted-shifts', () => shift);
  await renderApp(phone);
  await openManagerTool('Posted shifts');
  return phone;
}

async function fillPostForm() {
  await pressButton('Post a shift');
  await fillField('Role', 'Bar');
  await fillField('Location', 'The Wharf');
}

describe('available shifts', () => {
  it('offers Request again after a withdrawal', async () => {
    const { server } = await renderAvailableShifts({ requests: [request] });
    const withdrawnRequest = { ...request, status: 'withdrawn' };
    server.setHandler(`POST /shift-requests/${request.id}/withdrawal`, () => {
      server.setItems('/shift-requests', [withdrawnRequest]);
      return withdrawnRequest;
    });

    await pressButton('Withdraw: Thu 11 Mar, 9:00 am');
    await pressButton('Yes, withdraw');

    expect(getButton(REQUEST_BUTTON)).toBeEnabled();
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });

  it('keeps an accepted shift in position during a double tap', async () => {
    const availableShifts = [{ ...shift, hasDirectOffer: true }];
    const { server } = await renderAvailableShifts({ availableShifts });
    server.setHandler('POST /shift-requests', () => {
      setRoster(server, {});
      return { ...request, status: 'approved' };
    });

    await pressButton(/^Accept: /);
    await advanceTime(450);

    expect(getButton(/^Accept: /)).toBeDisabled();
  });

  it('requires confirmation to withdraw', async () => {
    const { server } = await renderAvailableShifts({ requests: [request] });

    await pressButton('Withdraw: Thu 11 Mar, 9:00 am');

    expect(getButton('Keep request')).toBeOnTheScreen();
    expect(server.listRequests(`POST /shift-requests/${request.id}/withdrawal`)).toEqual([]);
  });

  it('removes a shift that was filled', async () => {
    const { server } = await renderAvailableShifts();
    setRoster(server, { availableShifts: [] });
    server.setHandler('POST /shift-requests', () => buildErrorResponse(409, 'shift_unavailable'));

    await pressButton(REQUEST_BUTTON);

    expect(screen.getByText('Shift no longer available')).toBeOnTheScreen();
    expect(screen.getByText('No available shifts')).toBeOnTheScreen();
  });

  it('removes a shift when it starts', async () => {
    await renderAvailableShifts();

    await setTime('09:00', '2027-03-11');

    expect(screen.getByText('No available shifts')).toBeOnTheScreen();
  });

  it('disables Request for a shift that overlaps a rostered one', async () => {
    await renderAvailableShifts({ shifts: [buildShiftOn('2027-03-11', '16:00', '22:00')] });

    expect(screen.getByText('Clashes with your shift')).toBeOnTheScreen();
    expect(getButton(REQUEST_BUTTON)).toBeDisabled();
  });

  it('requires confirmation to request a shift during leave', async () => {
    const { server } = await renderAvailableShifts({
      leaveBlocks: [buildLeaveBlock('2027-03-11')],
    });

    await pressButton(REQUEST_BUTTON);

    expect(getButton('Request anyway')).toBeOnTheScreen();
    expect(server.listRequests('POST /shift-requests')).toEqual([]);
  });

  it.each([
    ['Approved', { status: 'approved', isShiftAssigned: true }],
    ['Cancelled', { status: 'approved', isShiftAssigned: false }],
    ['Declined', { status: 'declined' }],
    ['Request ended', { status: 'declined', endReason: 'shift_cancelled' }],
  ])('shows the outcome %s', async (expectedLabel, fields) => {
    await renderAvailableShifts({
      availableShifts: [],
      requests: [buildShiftRequest(shift, fields)],
    });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('posted shifts', () => {
  it('posts an overnight shift in the business zone', async () => {
    const { server } = await renderPostedShifts();
    await fillPostForm();
    await pickValue('Start', '18:00');
    await pickValue('Finish', '02:00');

    await pressButton('Post shift');

    expect(server.listRequests('POST /posted-shifts')).toMatchObject([
      { body: { start: '2027-03-09T07:00:00.000Z', end: '2027-03-09T15:00:00.000Z', role: 'Bar' } },
    ]);
    expect(getButton('Post a shift')).toBeOnTheScreen();
  });

  it('retries with the same id after a lost response', async () => {
    const { server } = await renderPostedShifts();
    server.interceptOnce('POST /posted-shifts', () => Promise.reject(new Error('Connection lost')));
    await fillPostForm();
    await pressButton('Post shift');

    await pressButton('Post shift');

    const [firstRequest, secondRequest] = server.listRequests('POST /posted-shifts');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('rejects a start in the past', async () => {
    const { server } = await renderPostedShifts();
    await fillPostForm();
    await pickValue('Date', '2027-03-08');

    await pressButton('Post shift');

    expect(screen.getByText('This time has already passed')).toBeOnTheScreen();
    expect(server.listRequests('POST /posted-shifts')).toEqual([]);
  });

  it('clears the error of a past start when the date is corrected', async () => {
    await renderPostedShifts();
    await fillPostForm();
    await pickValue('Date', '2027-03-08');
    await pressButton('Post shift');

    await pickValue('Date', '2027-03-10');

    expect(screen.queryByText('This time has already passed')).not.toBeOnTheScreen();
  });

  it('rejects an equal start and finish', async () => {
    await renderPostedShifts();
    await fillPostForm();
    await pickValue('Finish', '09:00');

    await pressButton('Post shift');

    expect(screen.getByText('Choose two different times')).toBeOnTheScreen();
  });

  it('requires confirmation to approve an employee who is on leave', async () => {
    const employee = { firstName: 'Tom', lastName: 'Okafor' };
    const clashingLeave = [buildLeaveBlock('2027-03-11', { isPending: false })];
    await renderPostedShifts([{ ...shift, requests: [{ ...request, employee, clashingLeave }] }]);

    await pressButton('Approve Tom Okafor');

    expect(screen.getByText('On leave · 11 March.')).toBeOnTheScreen();
  });

  it('cancels a shift after confirmation', async () => {
    const { server } = await renderPostedShifts([{ ...shift, requests: [] }]);
    server.setHandler(`POST /posted-shifts/${shift.id}/cancellation`, () => {
      server.setItems('/posted-shifts', []);
      return { ...shift, status: 'cancelled' };
    });
    await pressButton('Cancel shift: Thu 11 Mar, 9:00 am');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('No posted shifts')).toBeOnTheScreen();
  });
});
