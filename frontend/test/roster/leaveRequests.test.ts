import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  fillField,
  getButton,
  pickValue,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/actions';
import { buildLeaveBalance } from '../support/paySlips';
import { renderRoster } from '../support/rosterPhone';
import { buildLeaveBlock, buildLeaveRequest, buildShiftOn } from '../support/shifts';

const REQUEST_ROUTE = 'POST /leave-requests';

async function selectWeekdays(...names) {
  await selectOption('Unavailable');
  await selectOption('Every week');
  for (const name of names) await toggleCheckbox(name);
}

/** The form starts on Tuesday 9 March. */
async function openForm(roster = {}) {
  const { server } = await renderRoster(roster);
  server.setItems('/leave-balances', [buildLeaveBalance('76.25')]);
  server.setHandler(REQUEST_ROUTE, ({ body }) => {
    const request = buildLeaveRequest(body.start, body);
    server.setItems('/leave-requests', [request]);
    return request;
  });
  await pressButton('Request time off');
  return server;
}

describe('the request form', () => {
  it('lists only the shifts that overlap a part-day period', async () => {
    await openForm({
      shifts: [
        buildShiftOn('2027-03-09', '07:00', '10:00'),
        buildShiftOn('2027-03-09', '17:00', '21:00'),
      ],
    });

    await selectOption('Unavailable');
    await selectOption('Part of the day');

    expect(screen.getByText('You have 1 shift then')).toBeOnTheScreen();
    expect(screen.getByText('7:00 am – 10:00 am · Barista')).toBeOnTheScreen();
  });

  it("opens the roster at the sent request's week", async () => {
    const server = await openForm();
    await selectOption(/Annual leave/);
    await pickValue('First day', '2027-06-07');

    await pressButton('Send request');

    expect(server.listRequests(REQUEST_ROUTE)).toMatchObject([
      { body: { type: 'Annual leave', start: '2027-06-07', end: '2027-06-07', startTime: null } },
    ]);
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it("opens the roster at the week of a weekly request's first date", async () => {
    await openForm();
    await selectWeekdays('Monday');

    await pressButton('Send request');

    expect(screen.getByText('15 – 21 March')).toBeOnTheScreen();
  });

  it('sends leave for part of a day', async () => {
    const server = await openForm();
    await selectOption(/Annual leave/);
    await selectOption('Part of the day');

    await pressButton('Send request');

    expect(server.listRequests(REQUEST_ROUTE)).toMatchObject([
      { body: { kind: 'leave', startTime: '09:00', endTime: '17:00' } },
    ]);
  });

  it('sends a weekly unavailable time as one request', async () => {
    const server = await openForm();
    await selectWeekdays('Thursday', 'Tuesday');

    await pressButton('Send request');

    expect(server.listRequests(REQUEST_ROUTE)).toMatchObject([
      { body: { start: '2027-03-09', end: '2027-05-31', weekdays: ['tue', 'thu'] } },
    ]);
  });

  it('counts only the days and shifts on the selected weekdays', async () => {
    await openForm({ shifts: [buildShiftOn('2027-03-10'), buildShiftOn('2027-03-11')] });

    await selectWeekdays('Thursday');

    expect(screen.getByText('Length: 12 days')).toBeOnTheScreen();
    expect(screen.getByText('You have 1 shift then')).toBeOnTheScreen();
  });

  it('requires a weekday for a weekly request', async () => {
    await openForm();
    await selectWeekdays();

    await pressButton('Send request');

    expect(screen.getByText('Choose at least one day of the week')).toBeOnTheScreen();
  });

  it('shows the number of days', async () => {
    await openForm();

    await pickValue('Last day', '2028-01-03');

    expect(screen.getByText('Length: 301 days')).toBeOnTheScreen();
  });

  it('shows the year of a date in another year', async () => {
    await openForm();

    await pickValue('Last day', '2028-01-03');

    expect(getButton('Last day: Monday 3 January 2028')).toBeOnTheScreen();
  });

  it('stays one day long when First day is corrected to an earlier year', async () => {
    await openForm();
    await pickValue('First day', '2028-06-07');

    await pickValue('First day', '2027-06-07');

    expect(getButton('Last day: Monday 7 June')).toBeOnTheScreen();
  });

  it('explains an overlap with approved leave before sending', async () => {
    await openForm({ leaveBlocks: [buildLeaveBlock('2027-03-09', { end: '2027-03-12' })] });

    await selectOption(/Annual leave/);

    expect(screen.getByText(/^You already have Annual leave for 9 – 12 March/)).toBeOnTheScreen();
    expect(getButton('Send request')).toBeDisabled();
  });

  it('clears the error of equal times when the other time is corrected', async () => {
    await openForm();
    await selectOption('Unavailable');
    await selectOption('Part of the day');
    await pickValue('From', '17:00');
    await pressButton('Send request');
    const error = screen.getByText('Choose two different times');

    await pickValue('From', '13:00');

    expect(error).not.toBeOnTheScreen();
  });

  it('requires the leave type and keeps the note', async () => {
    await openForm();
    await fillField('Note (optional)', 'Wedding');

    await pressButton('Send request');

    expect(screen.getByText('Say which type of leave this is')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
  });

  it('retries with the same id and values', async () => {
    const server = await openForm();
    server.interceptOnce(REQUEST_ROUTE, () => buildErrorResponse(503, 'database_unavailable'));
    await selectOption(/Another type/);
    await fillField('Type of leave', 'Unpaid leave');

    await pressButton('Send request');
    await pressButton('Send request');

    const [firstAttempt, retry] = server.listRequests(REQUEST_ROUTE);
    expect(retry.body).toMatchObject({ id: firstAttempt.body.id, type: 'Unpaid leave' });
  });
});

describe('a request on the roster', () => {
  it('can be withdrawn while it is pending', async () => {
    const request = buildLeaveRequest('2027-03-12');
    const withdrawnRequest = { ...request, status: 'withdrawn' };
    const { server } = await renderRoster({ leaveRequests: [request] });
    server.setHandler(`${REQUEST_ROUTE}/${request.id}/withdrawal`, () => {
      server.setItems('/leave-requests', [withdrawnRequest]);
      return withdrawnRequest;
    });
    await pressButton(/Pending/);

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(screen.getByText('You withdrew this request.')).toBeOnTheScreen();
  });

  it('shows why it was declined', async () => {
    await renderRoster({
      leaveRequests: [buildLeaveRequest('2027-03-12', { status: 'declined', reason: 'Stocktake' })],
    });

    await pressButton(/Declined/);

    expect(screen.getByText('“Stocktake”')).toBeOnTheScreen();
  });
});
