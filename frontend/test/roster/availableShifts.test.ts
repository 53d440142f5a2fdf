import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { advanceTime, getButton, pressButton, selectOption, setTime } from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildLeaveBlock, buildShiftOn, buildShiftRequest, setRoster } from '../support/shifts';

const shift = { ...buildShiftOn('2027-03-11'), employeeId: null, status: 'available' };
const request = buildShiftRequest(shift);
const REQUEST_BUTTON = 'Request: Thu 11 Mar, 9:00 am';

async function renderAvailableShifts(roster = {}) {
  const phone = await renderRoster({ availableShifts: [shift], ...roster });
  await selectOption(/^Available shifts/);
  return phone;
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
