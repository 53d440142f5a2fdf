import { listDates } from '@shiftlark/domain/businessDate';
import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  setTime,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { buildShiftOn } from '../support/shifts';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';
import { MONDAY, renderTuesdayAt } from '../support/timesheetPhone';

describe('the Timesheets tab', () => {
  it('is empty on first use', async () => {
    await renderSignedInApp();

    await openTab('Timesheets');

    expect(screen.getByText('No timesheets this week')).toBeOnTheScreen();
  });

  it('shows the hours of a day clocked offline, marked as not synced', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');
    await setTime('17:00');
    await pressButton('Clock off');

    await openTab('Timesheets');

    expect(screen.getByText('7.50 hours')).toBeOnTheScreen();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  it('adds five days of 490 minutes before converting to hours', async () => {
    const phone = await renderSignedInApp({ defaultBreakMinutes: null });
    const dates = listDates({ from: '2027-03-01', to: '2027-03-05' });
    phone.serverClockEvents.push(
      ...dates.flatMap((date) => buildWorkPeriod({ date, start: '09:00', end: '17:10' })),
    );
    await openTab('Timesheets');

    await pressButton('Previous week');

    expect(screen.getByText('40 h 50 min')).toBeOnTheScreen();
    expect(screen.getByText('40.83 hours')).toBeOnTheScreen();
  });

  it('marks a day that has no clock off', async () => {
    const phone = await createSignedInPhone();
    phone.serverClockEvents.push(...buildWorkPeriod({ date: '2027-03-07', start: '08:00' }));
    await renderApp(phone);
    await openTab('Timesheets');

    await pressButton('Previous week');

    expect(screen.getByText('No clock off yet')).toBeOnTheScreen();
  });

  it('lists a rostered day with leave as leave', async () => {
    await renderTuesdayAt('09:00', { shifts: [{ ...buildShiftOn(MONDAY), isOnLeave: true }] });

    await openTab('Timesheets');

    expect(screen.getByText('On leave')).toBeOnTheScreen();
  });

  it('lists a rostered day with an absence as absent', async () => {
    await renderTuesdayAt('09:00', { shifts: [{ ...buildShiftOn(MONDAY), isAbsent: true }] });

    await openTab('Timesheets');

    expect(screen.getByText('Absent')).toBeOnTheScreen();
  });

  it('lists a day as not clocked if only one of its two shifts has an absence', async () => {
    const absentShift = { ...buildShiftOn(MONDAY, '07:00', '11:00'), isAbsent: true };
    await renderTuesdayAt('09:00', {
      shifts: [absentShift, buildShiftOn(MONDAY, '16:00', '20:00')],
    });

    await openTab('Timesheets');

    expect(screen.getByText('Not clocked')).toBeOnTheScreen();
  });

  it('shows no empty state for a week that was never downloaded', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await openTab('Timesheets');

    for (let weekCount = 0; weekCount < 5; weekCount += 1) await pressButton('Previous week');

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
    expect(screen.queryByText('No timesheets this week')).not.toBeOnTheScreen();
  });

  it('shows the cached week and its age when a request times out', async () => {
    const phone = await createSignedInPhone();
    phone.serverClockEvents.push(...buildWorkPeriod({ start: '05:00', end: '08:00' }));
    await renderApp(phone);
    await waitForCacheWrite();
    phone.server.setHandler('GET /me/updates', () => new Promise(() => {}));
    await restartApp(phone);
    await openTab('Timesheets');

    await advanceTime(15_000);

    expect(screen.getByText('3.00 hours')).toBeOnTheScreen();
    expect(screen.getByText('Last updated: Today, 9:00 am')).toBeOnTheScreen();
  });
});
