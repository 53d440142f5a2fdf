import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { screen } from '@testing-library/react-native';

import { fillField, openTab, pickValue, pressButton, submitPicker } from '../support/actions';
import { restartApp } from '../support/testPhone';
import {
  MONDAY,
  renderCorrectionForm,
  renderTuesdayAt,
  submitWithoutBreak,
  TUESDAY,
} from '../support/timesheetPhone';

async function addMissingDay(date) {
  await openTab('Timesheets');
  await pressButton('Add a missing day');
  await submitPicker(date);
  await fillField('Reason', 'My phone was flat');
}

describe('the correction form', () => {
  it('previews the new total', async () => {
    await renderCorrectionForm();

    await pickValue('Finish', '17:45');

    expect(screen.getByText('8 h 15 min')).toBeOnTheScreen();
    expect(screen.getByText('45 min more than on the timesheet')).toBeOnTheScreen();
  });

  it('sends a day worked through its break', async () => {
    const { corrections, serverClockEvents } = await renderCorrectionForm();

    await submitWithoutBreak();

    expect(corrections).toMatchObject([
      {
        workPeriods: [{ ...buildInterval('09:00', '17:00'), breakMinutes: 0 }],
        replacedShiftOnEventIds: [serverClockEvents[0].id],
      },
    ]);
  });

  it('sends no work periods for a day not worked', async () => {
    const { corrections } = await renderCorrectionForm();

    await pressButton(/I did not work/);
    await pressButton('Send to manager');

    expect(corrections).toMatchObject([{ workPeriods: [], reason: 'I did not work' }]);
  });

  it('sends overnight work on a day without events', async () => {
    const { corrections } = await renderTuesdayAt('09:00');
    await addMissingDay(MONDAY);

    await pickValue('Start', '22:00');
    await pickValue('Finish', '06:00');
    await pressButton('Send to manager');

    expect(corrections[0].workPeriods).toMatchObject([
      { start: '2027-03-08T11:00:00.000Z', end: '2027-03-08T19:00:00.000Z' },
    ]);
  });

  it.each([
    ['480', 'The break must be shorter than the shift'],
    ['1,5', 'Enter whole minutes, or 0 for no break'],
  ])('rejects a break of %s and keeps the input', async (text, expectedMessage) => {
    const { corrections } = await renderCorrectionForm();
    await fillField('Break in minutes', text);

    await pressButton('Send to manager');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Break in minutes')).toHaveDisplayValue(text);
    expect(corrections).toEqual([]);
  });

  it('corrects the start of an open work period, which stays open', async () => {
    const events = buildWorkPeriod({ date: TUESDAY, start: '08:30' });
    const { corrections, serverClockEvents } = await renderTuesdayAt('09:00', { events });
    await openTab('Timesheets');
    await pressButton(/In progress/);
    await pressButton('Request a correction');

    await pickValue('Start', '07:00');
    await fillField('Reason', 'I forgot to clock on');
    await pressButton('Send to manager');

    expect(corrections).toMatchObject([
      { workPeriods: [], correctedStart: { at: '2027-03-08T20:00:00.000Z' } },
    ]);
    expect(serverClockEvents).toMatchObject([{ kind: 'shift_on' }]);
  });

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

  it('shows a notice for a date after employmentEndDate', async () => {
    await renderTuesdayAt('09:00', { profile: { employmentEndDate: '2027-03-07' } });

    await addMissingDay(MONDAY);

    expect(screen.getByText('This day is after your employment ended.')).toBeOnTheScreen();
  });
});

describe('a rejected event', () => {
  const REJECTED_WORK_PERIOD = {
    start: '08:55',
    end: '16:00',
    syncState: 'rejected',
    rejectionReason: 'invalid_order',
  };

  async function correctRejectedEvent() {
    await pressButton('Request a correction');
    await fillField('Reason', 'I used my old phone');
    await pressButton('Send to manager');
  }

  it('prefills its correction', async () => {
    const events = buildWorkPeriod(REJECTED_WORK_PERIOD);
    const { corrections } = await renderTuesdayAt('09:00', { events });

    await correctRejectedEvent();

    expect(corrections[0].workPeriods).toEqual([
      { ...buildInterval('08:55', '16:00'), breakMinutes: 30 },
    ]);
  });

  it('stays on Home when it arrived after its work period was corrected', async () => {
    const events = buildWorkPeriod(REJECTED_WORK_PERIOD);
    const phone = await renderTuesdayAt('09:00', { events });
    phone.corrections.push(buildCorrection({ replacedEvents: phone.serverClockEvents }));

    await restartApp(phone);

    expect(screen.getByText('A clock time was not counted')).toBeOnTheScreen();
  });

  it('is removed from Home once a correction references its work period', async () => {
    const events = buildWorkPeriod(REJECTED_WORK_PERIOD);
    await renderTuesdayAt('09:00', { events });

    await correctRejectedEvent();

    expect(screen.getByText('Clock on')).toBeOnTheScreen();
    expect(screen.queryByText('A clock time was not counted')).not.toBeOnTheScreen();
  });
});
