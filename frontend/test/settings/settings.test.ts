import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { issueFakeToken } from '../../../dev/fakes/inMemoryAccountRoutes';
import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  fillField,
  flushPendingWork,
  getButton,
  pressButton,
  pressElement,
  selectAccountMenuItem,
  setTime,
  setValue,
} from '../support/actions';
import {
  createSignedInPhone,
  dropNextResponse,
  renderApp,
  renderSignedInApp,
} from '../support/testPhone';

// Testing Library's toBeChecked does not recognize Android's native switch.
const SWITCH_VALUE_PROP = Platform.select({ android: 'on', ios: 'value' });

async function renderSettings() {
  const phone = await renderSignedInApp();
  await selectAccountMenuItem('Settings');
  return phone;
}

async function submitPasswordChange(newPassword = 'a new password') {
  await pressButton('Change password');
  await fillField('Current password', 'the old password');
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

function acceptPasswordChange({ server, profile }) {
  server.setHandler('POST /auth/change-password', () => issueFakeToken(server, profile));
}

describe('notification settings', () => {
  it('saves a toggle on the server', async () => {
    const { server } = await renderSettings();

    fireEvent(screen.getByLabelText('Pay slips'), 'valueChange', false);
    await flushPendingWork();

    expect(server.listRequests('POST /me/notification-settings')).toMatchObject([
      { body: { type: 'payroll_complete', isEnabled: false } },
    ]);
  });

  it("saves a manager's Late starts toggle", async () => {
    await renderSignedInApp({ role: 'manager' });
    await selectAccountMenuItem('Settings');

    await pressElement(screen.getByText('Late starts'));

    expect(screen.getByLabelText('Late starts')).toHaveProp(SWITCH_VALUE_PROP, true);
  });

  it('has no Late starts toggle for an employee', async () => {
    await renderSettings();

    expect(screen.queryByText('Late starts')).toBeNull();
  });

  it('inverts a toggle when its row is pressed', async () => {
    await renderSettings();

    await pressElement(screen.getByText('Pay slips'));

    expect(screen.getByLabelText('Pay slips')).toHaveProp(SWITCH_VALUE_PROP, false);
  });

  it('reverts a toggle that could not be saved', async () => {
    const { services } = await renderSettings();
    await setValue(services.isOnline, false);

    await pressElement(screen.getByText('Pay slips'));

    expect(screen.getByLabelText('Pay slips')).toHaveProp(SWITCH_VALUE_PROP, true);
    expect(screen.getByText(/^Not saved\. Can’t reach Shiftlark/)).toBeOnTheScreen();
  });

  it('shows a banner when registration fails', async () => {
    const phone = await createSignedInPhone();
    phone.server.setHandler('PUT /me/push-token', () => buildErrorResponse(503, 'unavailable'));
    await renderApp(phone);

    await selectAccountMenuItem('Settings');

    expect(screen.getByText('Notifications aren’t connected')).toBeOnTheScreen();
  });

  it("shows a banner when the permission is denied in the phone's settings", async () => {
    const { services } = await renderSettings();
    await setValue(services.isForeground, false);
    services.notificationDisplay.permission.set('denied');

    await setValue(services.isForeground, true);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('Sync now', () => {
  it('shows its success and time', async () => {
    await renderSettings();
    await setTime('11:30');

    await pressButton('Sync now');

    expect(screen.getByText('Everything is up to date.')).toBeOnTheScreen();
    expect(screen.getByText('Last synced: Today, 11:30 am')).toBeOnTheScreen();
  });

  it('fails offline even with an empty queue, and keeps the earlier time', async () => {
    const { services } = await renderSettings();
    await setValue(services.isOnline, false);
    await setTime('11:30');

    await pressButton('Sync now');

    expect(screen.getByText(/^Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(screen.getByText('Last synced: Today, 9:00 am')).toBeOnTheScreen();
  });

  it('does not report success when a download fails', async () => {
    const { server } = await renderSettings();
    server.setHandler('GET /payslips', () => buildErrorResponse(503, 'unavailable'));

    await pressButton('Sync now');

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.queryByText('Everything is up to date.')).not.toBeOnTheScreen();
  });

  it('shows a warning when a clock event could not be sent', async () => {
    const { server } = await renderSignedInApp();
    server.setHandler('POST /clock-events', () => buildErrorResponse(503, 'unavailable'));
    await pressButton('Clock on');
    await selectAccountMenuItem('Settings');

    await pressButton('Sync now');

    expect(screen.getByText('1 clock time not sent yet')).toBeOnTheScreen();
    expect(screen.getByText(/^Not everything could be sent/)).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('stores the token that a password change returns', async () => {
    const phone = await renderSettings();
    acceptPasswordChange(phone);

    await submitPasswordChange();

    const [, newToken] = phone.server.profilesByToken.keys();
    expect(await phone.services.secureStorage.getItem('token')).toBe(newToken);
  });

  it('repeats the requestId of a password change whose response was lost', async () => {
    const phone = await renderSettings();
    acceptPasswordChange(phone);
    dropNextResponse(phone.server, 'POST /auth/change-password');
    await submitPasswordChange();

    await pressButton('Save password');

    const [request, retry] = phone.server.listRequests('POST /auth/change-password');
    expect(request.body).toHaveProperty('requestId');
    expect(retry.body).toEqual(request.body);
  });

  it('shows a wrong current password beside its field', async () => {
    const { server } = await renderSettings();
    server.setHandler('POST /auth/change-password', () => buildErrorResponse(400, 'invalid_input'));

    await submitPasswordChange();

    expect(screen.getByText('That isn’t your current password')).toBeOnTheScreen();
  });

  it('rejects a new password of 7 characters', async () => {
    await renderSettings();

    await submitPasswordChange('1234567');

    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('signs out', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });
});
