import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { getButton, pressButton, setValue } from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildChangedShift, buildLeaveBlock, buildShiftOn, setRoster } from '../support/shifts';
import { restartOffline } from '../support/testPhone';

describe('shift detail', () => {
  it('shows before and after for the changed fields only', async () => {
    await renderRoster({ shifts: [buildChangedShift('2027-03-11')] });

    await pressButton(/Changed/);

    expect(screen.getByLabelText('Start: from 9:00 am to 7:00 am')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Finish: /)).not.toBeOnTheScreen();
  });

  it("lowers the tab's count when a change is acknowledged", async () => {
    const shifts = [buildChangedShift('2027-03-11'), buildChangedShift('2027-03-25')];
    const { unacknowledgedChange, ...acknowledgedShift } = shifts[0];
    const route = 'POST /roster-changes/acknowledgement';
    const { server } = await renderRoster({ shifts });
    server.setHandler(route, () => {
      setRoster(server, { shifts: [acknowledgedShift, shifts[1]] });
      return {};
    });
    await pressButton(/Changed/);

    await pressButton('Got it');
    await pressButton('Back');

    expect(server.listRequests(route)).toMatchObject([
      { body: { changeIds: [unacknowledgedChange.id] } },
    ]);
    expect(screen.getByLabelText('Roster, 1 new')).toBeOnTheScreen();
    expect(screen.queryByText('Changed')).not.toBeOnTheScreen();
  });

  it('keeps the change when "Got it" does not reach the server', async () => {
    const { services } = await renderRoster({ shifts: [buildChangedShift('2027-03-11')] });
    await pressButton(/Changed/);
    await setValue(services.isOnline, false);

    await pressButton('Got it');

    expect(screen.getByText(/^Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(getButton('Got it')).toBeEnabled();
  });

  it("opens from Home's next shift after an offline cold start", async () => {
    const shift = { ...buildShiftOn('2027-03-11'), notes: 'Milk delivery at 7:15' };
    await restartOffline(await renderRoster({ shifts: [shift] }));

    await pressButton(/9:00 am – 5:00 pm/);

    expect(screen.getByText('Milk delivery at 7:15')).toBeOnTheScreen();
  });

  it('shows the empty state after a 404', async () => {
    const shift = buildShiftOn('2027-03-11');
    const { server } = await renderRoster({ shifts: [shift] });
    server.setHandler(`GET /shifts/${shift.id}`, () => buildErrorResponse(404, 'not_found'));

    await pressButton(/9:00 am – 5:00 pm/);

    expect(screen.getByText('This shift is no longer on your roster')).toBeOnTheScreen();
  });

  it('prefills a message about a clash', async () => {
    await renderRoster({
      shifts: [buildShiftOn('2027-03-11')],
      leaveBlocks: [buildLeaveBlock('2027-03-11')],
    });
    await pressButton(/9:00 am – 5:00 pm/);

    await pressButton('Message management');

    expect(
      screen.getByDisplayValue(
        'My shift on Thursday 11 March (9:00 am – 5:00 pm) clashes with my leave.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('leave detail', () => {
  it('shows the dates and the shifts that clash', async () => {
    await renderRoster({
      shifts: [buildShiftOn('2027-03-11')],
      leaveBlocks: [buildLeaveBlock('2027-03-10', { end: '2027-03-14' })],
    });

    await pressButton(/Day 2 of 5/);

    expect(screen.getByText('10 – 14 March')).toBeOnTheScreen();
    expect(screen.getByText('Clashes with your roster')).toBeOnTheScreen();
  });
});

describe('an offer for cover', () => {
  it('is not possible once the shift has started', async () => {
    await renderRoster({ shifts: [buildShiftOn('2027-03-08', '07:00')] });

    await pressButton(/7:00 am – 5:00 pm/);

    expect(getButton('Message management')).toBeOnTheScreen();
    expect(screen.queryByText('Offer for cover')).not.toBeOnTheScreen();
  });

  it('can be withdrawn', async () => {
    const shift = buildShiftOn('2027-03-12');
    const { server } = await renderRoster({ shifts: [{ ...shift, isOfferedForCover: true }] });
    server.setHandler(`POST /shifts/${shift.id}/cover-offer/withdrawal`, () => {
      setRoster(server, { shifts: [shift] });
      return shift;
    });
    await pressButton(/Offered for cover/);

    await pressButton('Withdraw offer');
    await pressButton('Withdraw');

    expect(getButton('Offer for cover')).toBeOnTheScreen();
  });
});
