import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  openTab,
  pickValue,
  pressButton,
  setTime,
  setValue,
  submitPicker,
} from '../support/actions';
import { addCorrectionRoutes } from '../support/correctionRoutes';
import { buildShiftOn, setRoster } from '../support/shifts';
import { createSignedInPhone, renderApp, restartApp } from '../support/testPhone';

const MONDAY = '2027-03-08';
const TUESDAY = '2027-03-09';

async function renderTuesdayAt(
  time,
  { events = [], corrections = [], shifts = [], profile = {} } = {},
) {
  jest.setSystemTime(new Date(toTestInstant(time, TUESDAY)));
  const phone = await createSignedInPhone(profile);
  phone.serverClockEvents.push(...events);
  phone.server.currentTime = toTestInstant(time, TUESDAY);
  phone.server.setItems('/timesheets/rostered-shifts', shifts);
  setRoster(phone.server, { shifts });
  addCorrectionRoutes(phone.server, corrections);
  await renderApp(phone);
  return Object.assign(phone, { corrections });
}

async function addMissingDay(date) {
  await openTab('Timesheets');
  await pressButton('Add a missing day');
  await submitPicker(date);
  await fillField('Reason', 'My phone was flat');
}

async function enterRealTimes() {
  await pressButton('Enter the real times');
  await pressButton('Send to manager');
}

describe('a clock on', () => {
  it('is sent with the date of a shift that starts at midnight', async () => {
    const shifts = [buildShiftOn('2027-03-10', '00:00', '08:00')];
    const { serverClockEvents } = await renderTuesdayAt('23:57', { shifts });

    await pressButton('Clock on');

    expect(serverClockEvents).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('is flagged when the clock was set back offline and is right again at the sync', async () => {
    const phone = await renderTuesdayAt('09:30');
    await setValue(phone.services.isOnline, false);
    await setTime('09:00', TUESDAY);
    await restartApp(phone);

    await pressButton('Clock on');
    await setTime('09:35', TUESDAY);
    await setValue(phone.services.isOnline, true);

    expect(phone.serverClockEvents).toMatchObject([{ hasClockSkew: true }]);
  });
});

it('shows the end of the last consecutive shift, and no missed press', async () => {
  await renderTuesdayAt('16:00', {
    events: buildWorkPeriod({ date: TUESDAY, start: '07:00' }),
    shifts: [buildShiftOn(TUESDAY, '07:00', '11:00'), buildShiftOn(TUESDAY, '11:00', '17:00')],
  });

  expect(screen.getByText('since 7:00 am · rostered to 5:00 pm')).toBeOnTheScreen();
  expect(screen.queryByText('Did you forget to clock off?')).not.toBeOnTheScreen();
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
  await renderTuesdayAt('09:00', { shifts: [absentShift, buildShiftOn(MONDAY, '16:00', '20:00')] });

  await openTab('Timesheets');

  expect(screen.getByText('Not clocked')).toBeOnTheScreen();
});

describe('entering the real times', () => {
  it('shows the given hours as pending', async () => {
    await renderTuesdayAt('19:00', { events: buildWorkPeriod({ start: '09:00' }) });
    await enterRealTimes();

    await openTab('Timesheets');

    expect(screen.getByRole('button', { name: /Pending/ })).toHaveTextContent(/7 h 30 min/);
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

describe('the correction form', () => {
  it('rejects a start after the first break', async () => {
    const events = buildWorkPeriod({ date: TUESDAY, start: '07:00', breaks: [['08:00', '08:15']] });
    await renderTuesdayAt('10:00', { events });
    await openTab('Timesheets');
    await pressButton(/In progress/);
    await pressButton('Request a correction');

    await pickValue('Start', '09:00');
    await fillField('Reason', 'I started later');
    await pressButton('Send to manager');

    expect(screen.getByText(/The start has to be before the first break/)).toBeOnTheScreen();
  });

  it('shows the work that its times overlap', async () => {
    await renderTuesdayAt('09:00', {
      events: buildWorkPeriod({ date: '2027-03-07', start: '23:30', end: '09:05' }),
    });
    await addMissingDay(MONDAY);

    await pressButton('Send to manager');

    expect(
      screen.getByText(/overlap work on Sunday 7 March \(11:30 pm – 9:05 am Mon\)/),
    ).toBeOnTheScreen();
  });

  it('requires confirmation of a total over 14 hours', async () => {
    const { corrections } = await renderTuesdayAt('09:00');
    await addMissingDay(MONDAY);
    await pickValue('Finish', '05:00');

    await pressButton('Send to manager');

    expect(screen.getByText('Is 19 h 30 min right?')).toBeOnTheScreen();
    expect(corrections).toEqual([]);
  });

  it('shows the year of a date in another year', async () => {
    await renderTuesdayAt('09:00');

    await addMissingDay('2026-03-09');

    expect(screen.getByText('New total for Mon 9 Mar 2026')).toBeOnTheScreen();
  });

  it('says that a date is after employment ended', async () => {
    await renderTuesdayAt('09:00', { profile: { employmentEndDate: '2027-03-07' } });

    await addMissingDay(MONDAY);

    expect(screen.getByText('This day is after your employment ended.')).toBeOnTheScreen();
  });
});
