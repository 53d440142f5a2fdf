import { screen } from '@testing-library/react-native';

import {
  fillField,
  getButton,
  openManagerTool,
  pickValue,
  pressButton,
  selectOption,
} from '../support/actions';
import { buildLeaveBlock, buildShiftOn, buildShiftRequest } from '../support/shifts';
import { dropNextResponse, renderSignedInApp } from '../support/testPhone';

const SHIFT = { ...buildShiftOn('2027-03-11'), employeeId: null, status: 'available' };

async function renderPostedShifts(postedShifts = [], managerOverrides = {}) {
  const phone = await renderSignedInApp({ role: 'manager', ...managerOverrides });
  phone.server.setItems('/posted-shifts', postedShifts);
  phone.server.setHandler('POST /posted-shifts', () => SHIFT);
  await openManagerTool('Posted shifts');
  return phone;
}

async function fillPostForm() {
  await pressButton('Post a shift');
  await fillField('Role', 'Bar');
  await fillField('Location', 'The Wharf');
}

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
    dropNextResponse(server, 'POST /posted-shifts');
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
    const request = buildShiftRequest(SHIFT, { employee, clashingLeave });
    const { server } = await renderPostedShifts([{ ...SHIFT, requests: [request] }]);

    await pressButton('Approve Tom Okafor');

    expect(screen.getByText('On leave · 11 March.')).toBeOnTheScreen();
    expect(server.listRequests(`POST /shift-requests/${request.id}/decision`)).toEqual([]);
  });

  it('cancels a shift after confirmation', async () => {
    const { server } = await renderPostedShifts([{ ...SHIFT, requests: [] }]);
    server.setHandler(`POST /posted-shifts/${SHIFT.id}/cancellation`, () => {
      server.setItems('/posted-shifts', []);
      return { ...SHIFT, status: 'cancelled' };
    });
    await pressButton('Cancel shift: Thu 11 Mar, 9:00 am');

    await pressButton('Yes, cancel it');

    expect(screen.getByText('No posted shifts')).toBeOnTheScreen();
  });
});

describe('the location field', () => {
  async function openPostForm(managedLocations = []) {
    const { server } = await renderPostedShifts([], { managedLocations });
    server.setItems('/locations', [{ location: 'The Wharf', employeeCount: 4 }]);
    await pressButton('Post a shift');
    await fillField('Role', 'Bar');
    return server;
  }

  async function submitLocation(server) {
    await pressButton('Post shift');
    return server.listRequests('POST /posted-shifts')[0].body.location;
  }

  it('posts a shift at the chosen location', async () => {
    const server = await openPostForm();

    await selectOption(/The Wharf/);

    expect(await submitLocation(server)).toBe('The Wharf');
  });

  it('posts a shift at a typed location', async () => {
    const server = await openPostForm();

    await selectOption(/Another location/);
    await fillField('Location', 'Town Hall');

    expect(await submitLocation(server)).toBe('Town Hall');
  });

  it('selects the only location of a location manager', async () => {
    const server = await openPostForm(['Airport']);

    expect(await submitLocation(server)).toBe('Airport');
  });

  it('offers a location manager only their own locations', async () => {
    await openPostForm(['Airport', 'Pier Rd']);

    const options = screen.getAllByRole('radio');
    expect(options).toHaveLength(2);
    expect(options[0]).toHaveTextContent(/Airport/);
    expect(options[1]).toHaveTextContent(/Pier Rd/);
  });
});
