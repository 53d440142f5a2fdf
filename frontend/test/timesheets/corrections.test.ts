import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildCorrection, buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  fillField,
  openTab,
  pickValue,
  pressButton,
  setTime,
  setValue,
  submitPicker,
  waitForCacheWrite,
} from '../support/actions';
import { addCorrectionRoutes } from '../support/correctionRoutes';
import { createSignedInPhone, dropNextResponse, renderApp, restartApp } from '../support/testPhone';

const ROUTE = 'POST /timesheet-corrections';

/** Starts the app on Tuesday at 09:00, with `workPeriods` clocked on Monday. */
async function renderNextMorning(...workPeriods) {
  jest.setSystemTime(new Date(toTestInstant('09:00', '2027-03-09')));
  const phone = await createSignedInPhone();
  phone.serverClockEvents.push(...workPeriods.flatMap(buildWorkPeriod));
  phone.corrections = [];
  addCorrectionRoutes(phone.server, phone.corrections);
  await renderApp(phone);
  return phone;
}

async function openMonday() {
  await openTab('Timesheets');
  await pressButton(/9:00 am – 5:00 pm/);
}

async function openForm() {
  const phone = await renderNextMorning({ start: '09:00', end: '17:00', autoBreakMinutes: 30 });
  await openMonday();
  await pressButton('Request a correction');
  return phone;
}

async function submitWithoutBreak() {
  await pressButton(/I worked through my break/);
  await pressButton('Send to manager');
}

async function withdrawCorrection() {
  await pressButton('Withdraw correction');
  await pressButton('Withdraw');
}

describe('the correction form', () => {
  it('previews the new total', async () => {
    await openForm();

    await pickValue('Finish', '17:45');

    expect(screen.getByText('8 h 15 min')).toBeOnTheScreen();
    expect(screen.getByText('45 min more than on the timesheet')).toBeOnTheScreen();
  });

  it('sends a day worked through its break', async () => {
    const { corrections, serverClockEvents } = await openForm();

    await submitWithoutBreak();

    expect(corrections).toMatchObject([
      {
        workPeriods: [{ ...buildInterval('09:00', '17:00'), breakMinutes: 0 }],
        replacedShiftOnEventIds: [serverClockEvents[0].id],
      },
    ]);
  });

  it('sends no work periods for a day not worked', async () => {
    const { corrections } = await openForm();

    await pressButton(/I did not work/);
    await pressButton('Send to manager');

    expect(corrections).toMatchObject([{ workPeriods: [], reason: 'I did not work' }]);
  });

  it('sends overnight work on a day without events', async () => {
    const { corrections } = await renderNextMorning();
    await openTab('Timesheets');
    await pressButton('Add a missing day');
    await submitPicker('2027-03-08');

    await pickValue('Start', '22:00');
    await pickValue('Finish', '06:00');
    await fillField('Reason', 'My phone was flat');
    await pressButton('Send to manager');

    expect(corrections[0].workPeriods).toMatchObject([
      { start: '2027-03-08T11:00:00.000Z', end: '2027-03-08T19:00:00.000Z' },
    ]);
  });

  it.each([
    ['480', 'The break must be shorter than the shift'],
    ['1,5', 'Enter whole minutes, or 0 for no break'],
  ])('rejects a break of %s and keeps the input', async (text, expectedMessage) => {
    const { corrections } = await openForm();
    await fillField('Break in minutes', text);

    await pressButton('Send to manager');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Break in minutes')).toHaveDisplayValue(text);
    expect(corrections).toEqual([]);
  });

  it('corrects the start of an open work period, which stays open', async () => {
    const { corrections, serverClockEvents } = await renderNextMorning({
      date: '2027-03-09',
      start: '08:30',
    });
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
});

describe('the correction queue', () => {
  it('sends an offline correction once, after a restart', async () => {
    const phone = await openForm();
    await setValue(phone.services.isOnline, false);
    await submitWithoutBreak();
    await restartApp(phone);

    await setValue(phone.services.isOnline, true);

    expect(phone.corrections).toHaveLength(1);
  });

  it('keeps a rejected correction for editing', async () => {
    const { corrections, server } = await openForm();
    server.interceptOnce(ROUTE, () => buildErrorResponse(409, 'correction_overlap'));
    await submitWithoutBreak();

    await pressButton('Edit and send again');
    await pressButton('Send to manager');

    expect(corrections).toMatchObject([{ workPeriods: [{ breakMinutes: 0 }] }]);
  });
});

describe('a withdrawal', () => {
  it('discards a correction that was queued offline, even after a restart', async () => {
    const phone = await openForm();
    await waitForCacheWrite();
    await setValue(phone.services.isOnline, false);
    await submitWithoutBreak();
    await restartApp(phone);
    await openMonday();

    await withdrawCorrection();
    await setValue(phone.services.isOnline, true);

    expect(phone.corrections).toEqual([]);
  });

  it('discards a rejected correction offline', async () => {
    const { server, services } = await openForm();
    server.interceptOnce(ROUTE, () => buildErrorResponse(409, 'correction_overlap'));
    await submitWithoutBreak();
    await setValue(services.isOnline, false);

    await withdrawCorrection();

    expect(screen.getByText('Request a correction')).toBeOnTheScreen();
  });

  it('applies to a pending correction', async () => {
    await openForm();
    await submitWithoutBreak();

    await withdrawCorrection();

    expect(screen.getByText('Request a correction')).toBeOnTheScreen();
  });

  it('applies to a correction that was sent during the confirmation', async () => {
    const { corrections, services } = await openForm();
    await setValue(services.isOnline, false);
    await submitWithoutBreak();
    await pressButton('Withdraw correction');
    await setValue(services.isOnline, true);

    await pressButton('Withdraw');

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
  });

  it.each([
    ['is in flight', 5000],
    ['arrives after its timeout', 20_000],
  ])('applies to a correction whose request %s', async (_title, latencyMs) => {
    const { corrections, server } = await openForm();
    server.interceptOnce(ROUTE, (passThrough) => delay(latencyMs).then(passThrough));
    await submitWithoutBreak();

    await withdrawCorrection();
    await advanceTime(latencyMs);

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('applies to a correction whose response was lost', async () => {
    const { corrections, server } = await openForm();
    server.setHandler('GET /timesheet-records', () => buildErrorResponse(503, 'unavailable'));
    dropNextResponse(server, ROUTE);
    await submitWithoutBreak();

    await withdrawCorrection();

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('reports a failure offline when a response was lost before a restart', async () => {
    const phone = await openForm();
    await waitForCacheWrite();
    phone.server.setHandler('GET /timesheet-records', () =>
      buildErrorResponse(503, 'unavailable'),
    );
    dropNextResponse(phone.server, ROUTE);
    await submitWithoutBreak();
    await setValue(phone.services.isOnline, false);
    await restartApp(phone);
    await openMonday();

    await withdrawCorrection();

    expect(screen.getByTestId('toast')).toHaveTextContent(/Can’t reach Shiftlark/);
  });
});

describe('a probably missing clock event', () => {
  it('shows the prompt after a break of over an hour', async () => {
    await renderNextMorning({ date: '2027-03-09', start: '06:00', breaks: [['08:30']] });

    await setTime('09:31', '2027-03-09');

    expect(screen.getByText('Did you forget to end your break?')).toBeOnTheScreen();
  });

  it('hides the prompt after "I’m still working"', async () => {
    await renderNextMorning({ start: '18:00' });

    await pressButton('I’m still working');

    expect(screen.queryByText('Did you forget to clock off?')).not.toBeOnTheScreen();
  });

  it('clocks off at the given time, with no position', async () => {
    const { corrections, serverClockEvents } = await renderNextMorning({ start: '09:00' });

    await pressButton('Enter the real times');
    await pressButton('Send to manager');

    expect(serverClockEvents[1]).toMatchObject({
      kind: 'shift_off',
      at: toTestInstant('17:00'),
      lat: null,
      isManualEntry: true,
    });
    expect(corrections).toMatchObject([{ reason: 'I forgot to clock off' }]);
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
    const { corrections } = await renderNextMorning(REJECTED_WORK_PERIOD);

    await correctRejectedEvent();

    expect(corrections[0].workPeriods).toEqual([
      { ...buildInterval('08:55', '16:00'), breakMinutes: 30 },
    ]);
  });

  it('stays on Home when it arrived after its work period was corrected', async () => {
    const phone = await renderNextMorning(REJECTED_WORK_PERIOD);
    phone.corrections.push(buildCorrection({ replacedEvents: phone.serverClockEvents }));

    await restartApp(phone);

    expect(screen.getByText('A clock time was not counted')).toBeOnTheScreen();
  });

  it('is removed from Home once a correction references its work period', async () => {
    await renderNextMorning(REJECTED_WORK_PERIOD);

    await correctRejectedEvent();

    expect(screen.getByText('Clock on')).toBeOnTheScreen();
    expect(screen.queryByText('A clock time was not counted')).not.toBeOnTheScreen();
  });
});
