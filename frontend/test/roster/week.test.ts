import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DayCard } from '../../src/components/lists/DayCard';
import { buildAbsentShift } from '../support/absences';
import {
  flushPendingWork,
  getButton,
  openTab,
  pickValue,
  pressButton,
  setTime,
} from '../support/actions';
import { tapNotification } from '../support/notifications';
import { renderRoster } from '../support/rosterPhone';
import {
  buildChangedShift,
  buildLeaveBlock,
  buildShiftOn,
  buildShiftRequest,
  setRoster,
} from '../support/shifts';
import { createSignedInPhone, renderApp, restartOffline } from '../support/testPhone';

function getDay(date) {
  return within(screen.UNSAFE_getAllByType(DayCard).findLast((card) => card.props.date === date));
}

function listDayHeadings() {
  return screen
    .getAllByRole('heading', { name: /day \d/ })
    .map((heading) => heading.props['aria-label']);
}

async function swipeWeek(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('rangeSwipe'), [{ state: State.END, translationX }]),
  );
  await flushPendingWork();
}

describe('the week list', () => {
  it('is empty on first use', async () => {
    await renderRoster();

    expect(screen.getByText('No shifts rostered')).toBeOnTheScreen();
  });

  it('shows the week of 28 December 2026 to 3 January 2027', async () => {
    await renderRoster({ shifts: [buildShiftOn('2026-12-31', '18:00', '02:00')] });

    await pickValue('Week', '2027-01-01');

    expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
    expect(getDay('2026-12-31').getByText('6:00 pm – 2:00 am Fri')).toBeOnTheScreen();
    expect(getDay('2027-01-01').getByText('No shift')).toBeOnTheScreen();
  });

  it('counts the extra hour of the night when daylight saving ends', async () => {
    await renderRoster({ shifts: [buildShiftOn('2027-04-03', '22:00', '06:00')] });

    await pickValue('Week', '2027-04-04');

    expect(screen.getByText('9 h rostered')).toBeOnTheScreen();
    expect(listDayHeadings()).toHaveLength(7);
  });

  it('shows Sydney dates and times on a phone in Perth', async () => {
    const phone = await createSignedInPhone();
    phone.services.device.timezone = 'Australia/Perth';
    setRoster(phone.server, { shifts: [buildShiftOn('2027-03-09', '01:00', '07:00')] });
    await renderApp(phone);

    await openTab('Roster');

    expect(getDay('2027-03-09').getByText('1:00 am – 7:00 am')).toBeOnTheScreen();
    expect(screen.getByText('Times are in Sydney time')).toBeOnTheScreen();
  });

  it('starts on Sunday when the business does', async () => {
    await renderRoster({ shifts: [buildShiftOn('2027-03-07')] }, { business: { weekStartsOn: 0 } });

    expect(screen.getByText('7 – 13 March')).toBeOnTheScreen();
    expect(listDayHeadings()[0]).toBe('Sunday 7 March');
  });

  it('shows leave from 30 March to 2 April on those dates in Los Angeles', async () => {
    const leaveBlocks = [buildLeaveBlock('2027-03-30', { end: '2027-04-02' })];
    await renderRoster({ leaveBlocks }, { business: { timezone: 'America/Los_Angeles' } });

    await pickValue('Week', '2027-03-30');

    expect(getDay('2027-03-30').getByText('Day 1 of 4')).toBeOnTheScreen();
    expect(getDay('2027-04-02').getByText('Day 4 of 4')).toBeOnTheScreen();
    expect(screen.getAllByText('Annual leave')).toHaveLength(4);
  });

  it('excludes a cancelled shift from the hours', async () => {
    const cancelledShift = { ...buildShiftOn('2027-03-10'), status: 'cancelled' };

    await renderRoster({ shifts: [buildShiftOn('2027-03-09'), cancelledShift] });

    expect(getDay('2027-03-10').getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText('8 h rostered')).toBeOnTheScreen();
  });

  it('excludes a shift with an absence from the hours', async () => {
    const absentShift = buildAbsentShift(buildShiftOn('2027-03-10'));

    await renderRoster({ shifts: [buildShiftOn('2027-03-09'), absentShift] });

    expect(screen.getByText('8 h rostered')).toBeOnTheScreen();
  });

  it('offers a message about a shift that clashes with an unavailable time', async () => {
    const block = buildLeaveBlock('2027-03-09', {
      kind: 'unavailable',
      type: 'Uni',
      startTime: '13:00',
      endTime: '18:00',
    });

    await renderRoster({ shifts: [buildShiftOn('2027-03-09')], leaveBlocks: [block] });

    expect(screen.getByText('1:00 pm – 6:00 pm · Uni')).toBeOnTheScreen();
    expect(screen.getByText('Clashes with your unavailable time')).toBeOnTheScreen();
    expect(getButton('Message management')).toBeOnTheScreen();
  });

  it('marks two shifts at once as a clash', async () => {
    await renderRoster({
      shifts: [buildShiftOn('2027-03-09'), buildShiftOn('2027-03-09', '16:00', '22:00')],
    });

    expect(getDay('2027-03-09').getAllByText('Clashes with your other shift')).toHaveLength(2);
  });

  it('marks a shift after employmentEndDate', async () => {
    await renderRoster(
      { shifts: [buildShiftOn('2027-03-10')] },
      { employmentEndDate: '2027-03-09' },
    );

    expect(getDay('2027-03-10').getByText('After your last day')).toBeOnTheScreen();
  });

  it("shows last week's overnight shift while it is in progress", async () => {
    await renderRoster({ shifts: [buildShiftOn('2027-03-14', '22:00', '06:00')] });

    await setTime('01:00', '2027-03-15');

    expect(getDay('2027-03-15').getByText('Until 6:00 am')).toBeOnTheScreen();
  });

  it('shows cancelled leave until it is acknowledged', async () => {
    const block = buildLeaveBlock('2027-03-09');
    const unacknowledgedChange = { id: block.id, previous: block };

    await renderRoster({ leaveBlocks: [{ ...block, isCancelled: true, unacknowledgedChange }] });

    expect(getDay('2027-03-09').getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('changing the week', () => {
  it.each([
    [-120, '15 – 21 March'],
    [120, '1 – 7 March'],
    [-30, '8 – 14 March'],
  ])('follows a swipe of %i points to %s', async (translationX, expectedTitle) => {
    await renderRoster();

    await swipeWeek(translationX);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('returns to the current week with Today', async () => {
    await renderRoster();
    await pressButton('Next week');

    await pressButton('Today');

    expect(screen.getByText('8 – 14 March')).toBeOnTheScreen();
  });

  it('links to a change in another week', async () => {
    await renderRoster({ shifts: [buildChangedShift('2027-03-25')] });

    await pressButton('Show roster changes');

    expect(getDay('2027-03-25').getByText('Changed')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it('opens the available shifts', async () => {
    const phone = await renderRoster();

    await tapNotification(phone, { kind: 'available_shifts' });

    expect(screen.getByText('No available shifts')).toBeOnTheScreen();
  });

  it('opens every added shift, whatever its week', async () => {
    const shifts = ['2027-03-11', '2027-03-18', '2027-06-03']
      .map((date) => buildShiftOn(date))
      .map((shift) => ({ ...shift, unacknowledgedChange: { id: shift.id, previous: null } }));
    const phone = await renderRoster({ shifts });

    await tapNotification(phone, { kind: 'roster', date: '2027-03-11', view: 'changes' });

    expect(screen.getAllByText('Added')).toHaveLength(3);
  });

  it('opens an added shift with its clash', async () => {
    const shift = buildShiftOn('2027-03-18');
    const phone = await renderRoster({
      shifts: [{ ...shift, unacknowledgedChange: { id: shift.id, previous: null } }],
      leaveBlocks: [buildLeaveBlock('2027-03-18')],
    });

    await tapNotification(phone, { kind: 'roster', date: '2027-03-18', view: 'changes' });

    expect(screen.getByText('Clashes with your leave')).toBeOnTheScreen();
  });

  it('opens every declined request', async () => {
    const requests = ['11', '12', '13', '14'].map((day) =>
      buildShiftRequest(buildShiftOn(`2027-03-${day}`), { status: 'declined' }),
    );
    const phone = await renderRoster({ requests });

    await tapNotification(phone, { kind: 'available_shifts', view: 'requests' });

    expect(screen.getAllByText('Declined')).toHaveLength(4);
  });

  it('opens its week again after the employee has moved to another', async () => {
    const phone = await renderRoster();
    await tapNotification(phone, { kind: 'roster', date: '2027-03-25' });
    await pressButton('Next week');

    await tapNotification(phone, { kind: 'roster', date: '2027-03-25' });

    expect(screen.getByText('22 – 28 March')).toBeOnTheScreen();
  });
});

describe('an offline cold start', () => {
  it.each(['2027-02-22', '2027-04-25'])('shows the prefetched week of %s', async (date) => {
    const phone = await renderRoster({ shifts: [buildShiftOn(date)] });
    await restartOffline(phone);
    await openTab('Roster');

    await pickValue('Week', date);

    expect(getDay(date).getByText('9:00 am – 5:00 pm')).toBeOnTheScreen();
    expect(screen.getByText('Last updated: Today, 9:00 am')).toBeOnTheScreen();
  });

  it('shows no empty state for a week that was never downloaded', async () => {
    await restartOffline(await renderRoster());
    // A week later, 26 April is within six weeks of today but still beyond the download.
    await setTime('09:00', '2027-03-15');
    await openTab('Roster');

    await pickValue('Week', '2027-04-26');

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
    expect(screen.queryByText('No shifts rostered')).not.toBeOnTheScreen();
  });
});
