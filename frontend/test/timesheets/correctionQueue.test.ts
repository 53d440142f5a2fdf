import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { advanceTime, pressButton, setValue, waitForCacheWrite } from '../support/actions';
import { dropNextResponse, restartApp } from '../support/testPhone';
import {
  openMondayTimesheet,
  renderCorrectionForm,
  submitWithoutBreak,
} from '../support/timesheetPhone';

const CORRECTION_ROUTE = 'POST /timesheet-corrections';

async function withdrawCorrection() {
  await pressButton('Withdraw correction');
  await pressButton('Withdraw');
}

describe('the correction queue', () => {
  it('sends an offline correction once, after a restart', async () => {
    const phone = await renderCorrectionForm();
    await setValue(phone.services.isOnline, false);
    await submitWithoutBreak();
    await restartApp(phone);

    await setValue(phone.services.isOnline, true);

    expect(phone.server.listRequests(CORRECTION_ROUTE)).toHaveLength(1);
  });

  it('keeps a rejected correction for editing', async () => {
    const { corrections, server } = await renderCorrectionForm();
    server.interceptOnce(CORRECTION_ROUTE, () => buildErrorResponse(409, 'correction_overlap'));
    await submitWithoutBreak();

    await pressButton('Edit and send again');
    await pressButton('Send to manager');

    expect(corrections).toMatchObject([{ workPeriods: [{ breakMinutes: 0 }] }]);
  });
});

describe('a withdrawal', () => {
  it('discards a correction that was queued offline, even after a restart', async () => {
    const phone = await renderCorrectionForm();
    await waitForCacheWrite();
    await setValue(phone.services.isOnline, false);
    await submitWithoutBreak();
    await restartApp(phone);
    await openMondayTimesheet();

    await withdrawCorrection();
    await setValue(phone.services.isOnline, true);

    expect(phone.corrections).toEqual([]);
  });

  it('discards a rejected correction offline', async () => {
    const { server, services } = await renderCorrectionForm();
    server.interceptOnce(CORRECTION_ROUTE, () => buildErrorResponse(409, 'correction_overlap'));
    await submitWithoutBreak();
    await setValue(services.isOnline, false);

    await withdrawCorrection();

    expect(screen.getByText('Request a correction')).toBeOnTheScreen();
  });

  it('applies to a pending correction', async () => {
    const { corrections } = await renderCorrectionForm();
    await submitWithoutBreak();

    await withdrawCorrection();

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
    expect(screen.getByText('Request a correction')).toBeOnTheScreen();
  });

  it('applies to a correction that was sent during the confirmation', async () => {
    const { corrections, services } = await renderCorrectionForm();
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
    const { corrections, server } = await renderCorrectionForm();
    server.interceptOnce(CORRECTION_ROUTE, (passThrough) => delay(latencyMs).then(passThrough));
    await submitWithoutBreak();

    await withdrawCorrection();
    await advanceTime(latencyMs);

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('applies to a correction whose response was lost', async () => {
    const { corrections, server } = await renderCorrectionForm();
    server.setHandler('GET /timesheet-records', () => buildErrorResponse(503, 'unavailable'));
    dropNextResponse(server, CORRECTION_ROUTE);
    await submitWithoutBreak();

    await withdrawCorrection();

    expect(corrections).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('reports a failure offline when a response was lost before a restart', async () => {
    const phone = await renderCorrectionForm();
    await waitForCacheWrite();
    phone.server.setHandler('GET /timesheet-records', () => buildErrorResponse(503, 'unavailable'));
    dropNextResponse(phone.server, CORRECTION_ROUTE);
    await submitWithoutBreak();
    await setValue(phone.services.isOnline, false);
    await restartApp(phone);
    await openMondayTimesheet();

    await withdrawCorrection();

    expect(screen.getByTestId('toast')).toHaveTextContent(/Can’t reach Shiftlark/);
  });
});
