import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { screen } from '@testing-library/react-native';

import { fillField, getButton, openTab, pressButton, setTime } from '../support/actions';
import { buildShiftOn } from '../support/shifts';
import { MONDAY, renderTuesdayAt, TUESDAY } from '../support/timesheetPhone';

async function enterRealTimes() {
  await pressButton('Enter the real times');
  await pressButton('Send to manager');
}

describe('the prompt for a missed clock event', () => {
  it('shows after a break of over an hour', async () => {
    const events = buildWorkPeriod({ date: TUESDAY, start: '06:00', breaks: [['08:30']] });
    await renderTuesdayAt('09:00', { events });

    await setTime('09:31', TUESDAY);

    expect(screen.getByText('Did you forget to end your break?')).toBeOnTheScreen();
  });

  it('is hidden after "I’m still working"', async () => {
    const events = buildWorkPeriod({ start: '18:00' });
    await renderTuesdayAt('09:00', { events });

    await pressButton('I’m still working');

    expect(screen.queryByText('Did you forget to clock off?')).not.toBeOnTheScreen();
  });

  it('does not show before the end of the last consecutive shift', async () => {
    await renderTuesdayAt('16:00', {
      events: buildWorkPeriod({ date: TUESDAY, start: '07:00' }),
      shifts: [buildShiftOn(TUESDAY, '07:00', '11:00'), buildShiftOn(TUESDAY, '11:00', '17:00')],
    });

    expect(screen.getByText('since 7:00 am · rostered to 5:00 pm')).toBeOnTheScreen();
    expect(screen.queryByText('Did you forget to clock off?')).not.toBeOnTheScreen();
  });
});

describe('entering the real times', () => {
  it('clocks off at the given time, with no position', async () => {
    const events = buildWorkPeriod({ start: '09:00' });
    const { corrections, serverClockEvents } = await renderTuesdayAt('09:00', { events });

    await enterRealTimes();

    expect(serverClockEvents[1]).toMatchObject({
      kind: 'shift_off',
      at: toTestInstant('17:00'),
      lat: null,
      isManualEntry: true,
    });
    expect(corrections).toMatchObject([{ reason: 'I forgot to clock off' }]);
  });

  it('shows the given hours as pending', async () => {
    await renderTuesdayAt('19:00', { events: buildWorkPeriod({ start: '09:00' }) });
    await enterRealTimes();

    await openTab('Timesheets');

    expect(getButton(/Pending/)).toHaveTextContent(/7 h 30 min/);
  });

  it("replaces that date's pending correction", async () => {
    const events = buildWorkPeriod({ start: '11:00' });
    const correctedStart = { shiftOnEventId: events[0].id, at: toTestInstant('09:00') };
    const corrections = [buildCorrection({ status: 'pending', times: [], correctedStart })];
    await renderTuesdayAt('09:00', { events, corrections, shifts: [buildShiftOn(MONDAY)] });

    await enterRealTimes();

    expect(corrections[1]).toMatchObject({
      workPeriods: [buildInterval('09:00', '17:00')],
      seenRecordIds: expect.arrayContaining([corrections[0].id]),
    });
  });

  it("offers the next day's clock events as their own correction", async () => {
    const [shiftOn] = buildWorkPeriod({ start: '09:00' });
    const tuesdayBreak = buildWorkPeriod({
      date: TUESDAY,
      start: '09:00',
      breaks: [['12:00', '12:45']],
    })
      .slice(1)
      .map((event) => ({ ...event, date: MONDAY, shiftOnEventId: shiftOn.id }));
    const { corrections } = await renderTuesdayAt('19:00', {
      events: [shiftOn, ...tuesdayBreak],
      shifts: [buildShiftOn(MONDAY), buildShiftOn(TUESDAY, '10:00', '18:00')],
    });
    await enterRealTimes();

    await pressButton('Add that day');
    await fillField('Reason', 'I was still clocked on');
    await pressButton('Send to manager');

    expect(corrections[1].workPeriods).toEqual([
      { ...buildInterval('10:00', '18:00', TUESDAY), breakMinutes: 45 },
    ]);
  });
});

describe('a timesheet', () => {
  it('shows a work period that needs times beside an open one', async () => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ date: TUESDAY, start: '07:00', end: '11:00' });
    const evening = buildWorkPeriod({ date: TUESDAY, start: '16:00' });
    await renderTuesdayAt('17:00', {
      events: [shiftOn, { ...shiftOff, isManualEntry: true }, ...evening],
    });
    await openTab('Timesheets');

    await pressButton(/No clock off yet/);

    expect(screen.getByText('Needs a finish time')).toBeOnTheScreen();
  });
});
