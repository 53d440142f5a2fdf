import { buildWorkPeriod, TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeResponse } from '../../../dev/fakes/InMemoryServer';
import {
  fillField,
  getButton,
  openManagerTool,
  openTab,
  pressButton,
  setTime,
  setValue,
} from '../support/actions';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { buildShift } from '../support/shifts';
import {
  createSignedInPhone,
  dropNextResponse,
  renderApp,
  renderSignedInApp,
} from '../support/testPhone';

const MORNING = { start: '04:00', end: '08:00' };

async function openDay({ workPeriod = MORNING, profile = {}, corrections = [], shifts = [] } = {}) {
  const phone = await createSignedInPhone(profile);
  phone.serverClockEvents.push(...buildWorkPeriod(workPeriod));
  phone.server.setItems('/timesheet-corrections', corrections);
  phone.server.setItems('/timesheets/rostered-shifts', shifts);
  await renderApp(phone);
  await openTab('Timesheets');
  await pressButton(/4:00 am/);
}

describe('a timesheet', () => {
  it('selects the pin of a pressed row', async () => {
    await openDay();

    await pressButton(/8:00 am Clocked off/);

    expect(getButton('2. Clocked off')).toBeSelected();
  });

  it('shows a notice when no event has a position', async () => {
    await openDay({ workPeriod: { ...MORNING, lat: null, lng: null } });

    expect(screen.getByText('No locations recorded')).toBeOnTheScreen();
    expect(screen.getAllByText('No location')).toHaveLength(2);
  });

  it('shows a paid break as paid', async () => {
    await openDay({
      workPeriod: { ...MORNING, breaks: [['06:00', '06:10']], maxPaidBreakMinutes: 10 },
    });

    expect(screen.getByText('10 min, counted as time worked.')).toBeOnTheScreen();
  });

  it('shows the rostered times', async () => {
    await openDay({ shifts: [buildShift(buildInterval('04:15', '08:00'))] });

    expect(screen.getByText('Rostered 4:15 am – 8:00 am')).toBeOnTheScreen();
  });

  it('shows each shift of a split day under its own work period', async () => {
    const phone = await createSignedInPhone();
    phone.serverClockEvents.push(
      ...buildWorkPeriod({ start: '01:00', end: '03:00' }),
      ...buildWorkPeriod({ start: '06:00', end: '08:00' }),
    );
    phone.server.setItems('/timesheets/rostered-shifts', [
      buildShift(buildInterval('01:15', '03:00')),
      buildShift(buildInterval('06:15', '08:00')),
    ]);
    await renderApp(phone);
    await openTab('Timesheets');

    await pressButton(/1:00 am –/);

    expect(screen.getByText('Rostered 1:15 am – 3:00 am')).toBeOnTheScreen();
    expect(screen.getByText('Rostered 6:15 am – 8:00 am')).toBeOnTheScreen();
  });

  it.each([
    [
      'No default break, because a break was clocked.',
      { workPeriod: { ...MORNING, breaks: [['06:00', '06:10']] } },
    ],
    ['No default break is set.', { profile: { defaultBreakMinutes: null } }],
    [
      'No default break on a day under 5 h.',
      { profile: { business: { defaultBreakThresholdMinutes: 300 } } },
    ],
    ['No default break on a day this short.', { workPeriod: { start: '04:00', end: '04:20' } }],
    ['With no break clocked, 30 min is deducted at clock off.', { workPeriod: { start: '04:00' } }],
  ])('explains "%s"', async (expectedText, options) => {
    await openDay(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('deducts the default break from queued events offline', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');
    await setTime('17:00');
    await pressButton('Clock off');
    await openTab('Timesheets');

    await pressButton(/Not synced/);

    expect(screen.getByText('− 30 min')).toBeOnTheScreen();
    expect(screen.getByText('Deducted because no break was clocked.')).toBeOnTheScreen();
  });

  it("compares a correction with the clock events, without the server's clock off", async () => {
    const phone = await createSignedInPhone();
    const [shiftOn, shiftOff] = buildWorkPeriod(MORNING);
    phone.serverClockEvents.push(shiftOn, { ...shiftOff, deviceId: null, isManualEntry: true });
    phone.server.setItems('/timesheet-corrections', [
      buildCorrection({ times: [['04:00', '08:00', 30]], replacedEvents: [shiftOn] }),
    ]);
    await renderApp(phone);
    await openTab('Timesheets');

    await pressButton(/4:00 am/);

    expect(screen.getByLabelText('Worked: from 0 min to 3 h 30 min')).toBeOnTheScreen();
  });

  it('shows who declined a correction, and why', async () => {
    await openDay({
      corrections: [buildCorrection({ status: 'declined', decisionReason: 'You took lunch' })],
    });

    expect(screen.getByText(/^Declined by Grace Chen/)).toBeOnTheScreen();
    expect(screen.getByText('You took lunch')).toBeOnTheScreen();
  });
});

describe("a manager's review", () => {
  const employeeId = COLLEAGUE_PROFILE.id;
  const REVIEW_ROUTE = 'POST /review-items/decision';

  async function openReviewItem(eventOverrides, corrections = []) {
    const phone = await createSignedInPhone({ role: 'manager' });
    const { server } = phone;
    phone.serverClockEvents.push(...buildWorkPeriod({ ...MORNING, employeeId, ...eventOverrides }));
    server.setItems('/timesheet-corrections', corrections);
    server.setItems('/review-items', [
      { ...COLLEAGUE_PROFILE, employeeId, date: TEST_DATE, reasons: [] },
    ]);
    server.setHandler(`GET /staff/${employeeId}`, () => COLLEAGUE_PROFILE);
    server.setHandler(REVIEW_ROUTE, () => new FakeResponse(204));
    server.setHandler('GET /review-items/recount', () => ({ dates: [TEST_DATE] }));
    await renderApp(phone);
    await openManagerTool('Hours to review');
    await pressButton(/Tom Okafor/);
    return phone;
  }

  async function openPendingCorrection() {
    const correction = buildCorrection({
      employeeId,
      status: 'pending',
      times: [['04:00', '08:30']],
    });
    const { server } = await openReviewItem({}, [correction]);
    return { server, route: `POST /timesheet-corrections/${correction.id}/decision` };
  }

  it('compares the original with the proposal', async () => {
    await openPendingCorrection();

    expect(screen.getByLabelText('Worked: from 4 h to 4 h 30 min')).toBeOnTheScreen();
  });

  it('declines only with a reason', async () => {
    const { server, route } = await openPendingCorrection();
    await pressButton('Decline');
    await pressButton('Decline correction');

    await fillField('Reason', 'You left at 8');
    await pressButton('Decline correction');

    expect(server.listRequests(route)).toMatchObject([
      { body: { status: 'declined', reason: 'You left at 8' } },
    ]);
  });

  it('shows an error when another manager decided first', async () => {
    const { server, route } = await openPendingCorrection();
    server.setHandler(route, () => buildErrorResponse(409, 'correction_not_pending'));

    await pressButton('Approve');

    expect(
      screen.getByText('This correction has already been decided or withdrawn.'),
    ).toBeOnTheScreen();
  });

  it('confirms the flagged events on screen', async () => {
    const { server, serverClockEvents } = await openReviewItem({ hasClockSkew: true });

    await pressButton('Confirm these hours');

    expect(server.listRequests(REVIEW_ROUTE)).toMatchObject([
      { body: { status: 'confirmed', clockEventIds: serverClockEvents.map(({ id }) => id) } },
    ]);
  });

  it('dismisses rejected events after confirmation', async () => {
    const { server } = await openReviewItem({
      syncState: 'rejected',
      rejectionReason: 'invalid_order',
    });

    await pressButton('Dismiss uncounted times');
    await pressButton('Dismiss');

    expect(server.listRequests(REVIEW_ROUTE)).toMatchObject([{ body: { status: 'dismissed' } }]);
  });

  it('returns to the list after a decision', async () => {
    await openReviewItem({ hasClockSkew: true });

    await pressButton('Confirm these hours');

    expect(screen.getByText('Hours to review')).toBeOnTheScreen();
  });

  it('suggests the reason for a missed clock off', async () => {
    await openReviewItem({ end: undefined });
    await pressButton('Correct these times');

    await pressButton(/Has finished work/);

    expect(screen.getByDisplayValue('Missed clock off')).toBeOnTheScreen();
  });

  it('offers no confirmation of an open day', async () => {
    await openReviewItem({ end: undefined, hasClockSkew: true });

    expect(getButton('Correct these times')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm these hours')).not.toBeOnTheScreen();
  });

  it('recounts rejected work periods', async () => {
    const { server } = await openReviewItem({
      syncState: 'rejected',
      rejectionReason: 'invalid_order',
    });

    await pressButton('Count 1 day as clocked');
    await pressButton('Count them');

    expect(server.listRequests('POST /review-items/recount')).toMatchObject([
      { body: { employeeId } },
    ]);
  });

  it('retries a save under the same id', async () => {
    const { server } = await openReviewItem({ hasClockSkew: true });
    await pressButton('Correct these times');
    await pressButton(/Did not work/);
    dropNextResponse(server, 'POST /timesheet-corrections');
    await pressButton('Save correction');

    await pressButton('Save correction');

    const [request, retry] = server.listRequests('POST /timesheet-corrections');
    expect(retry.body.id).toBe(request.body.id);
  });

  it('enters a correction for the employee', async () => {
    const { server } = await openReviewItem({ hasClockSkew: true });
    await pressButton('Correct these times');

    await pressButton(/Did not work/);
    await pressButton('Save correction');

    expect(server.listRequests('POST /timesheet-corrections')).toMatchObject([
      { body: { employeeId, workPeriods: [] } },
    ]);
  });
});
