import { inspect } from 'node:util';

import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { FakeResponse } from '../../../dev/fakes/InMemoryServer';
import { DEV_PASSWORD } from '../../../dev/testLogins';
import { runBackgroundSync } from '../../src/services/backgroundSync';
import { SessionStorage } from '../../src/services/session/SessionStorage';
import {
  advanceTime,
  fillField,
  flushPendingWork,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setTime,
  setValue,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import {
  createSignedInPhone,
  createTestPhone,
  dropNextResponse,
  renderApp,
  renderSignedInApp,
  renderSignedOutApp,
  restartApp,
} from '../support/testPhone';

describe('sign-in', () => {
  it('opens Home', async () => {
    await renderSignedOutApp();

    await submitSignIn({ businessCode: ' harbour ' });

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('rejects a business code of 5 characters in the form', async () => {
    const { server } = await renderSignedOutApp();

    await submitSignIn({ businessCode: 'SHORT' });

    expect(screen.getByText('A business code is 6 to 10 letters and digits')).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/sign-in')).toEqual([]);
  });

  it('shows an error for invalid credentials', async () => {
    await renderSignedOutApp();

    await submitSignIn({ password: 'wrong-password' });

    expect(screen.getByText('Check your details')).toBeOnTheScreen();
    expect(screen.getByText(/your password\. Not linked to an employer yet\?/)).toBeOnTheScreen();
  });

  it('reports a missing connection with its own message', async () => {
    const { services } = await renderSignedOutApp();
    await setValue(services.isOnline, false);

    await submitSignIn();

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
  });

  it('opens one session when the form is submitted twice', async () => {
    const { server, services } = await renderSignedOutApp();
    server.interceptOnce('POST /auth/sign-in', (passThrough) => delay(1000).then(passThrough));
    await submitSignIn();
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await flushPendingWork();
    const firstToken = await services.secureStorage.getItem('token');

    await advanceTime(1000);

    expect(server.listRequests('POST /auth/sign-in')).toHaveLength(2);
    expect(await services.secureStorage.getItem('token')).toBe(firstToken);
  });
});

describe('activation', () => {
  async function submitActivation() {
    await submitSignIn({ password: 'forgotten' });
    await pressButton('First time, or forgot your password?');
    await fillField('Activation code', 'ABCD-EFGH-JKMN');
    await fillField('New password', DEV_PASSWORD);
    await pressButton('Save and sign in');
  }

  it('uses the business code and username from the sign-in form', async () => {
    await renderSignedOutApp();

    await submitActivation();

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('repeats its requestId after a lost response', async () => {
    const { server } = await renderSignedOutApp();
    dropNextResponse(server, 'POST /auth/activate');
    await submitActivation();

    await pressButton('Save and sign in');

    const [request, retry] = server.listRequests('POST /auth/activate');
    expect(request.body).toHaveProperty('requestId');
    expect(retry.body).toEqual(request.body);
  });
});

describe('a session', () => {
  it('keeps its token out of unencrypted storage', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');
    await waitForCacheWrite();

    const token = await services.secureStorage.getItem('token');

    expect([...services.storage.values.values()].join()).not.toContain(token);
  });

  it('renews a token that is over a day old', async () => {
    const phone = await renderSignedInApp();
    await setTime('10:00', '2027-03-09');

    await restartApp(phone);

    const [, renewedToken] = phone.server.profilesByToken.keys();
    expect(await phone.services.secureStorage.getItem('token')).toBe(renewedToken);
  });

  it('allows offline clocking with an expired token', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await setTime('09:00', '2027-06-01');
    await restartApp(phone);

    await pressButton('Clock on');

    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('gives concurrent callers the same new device id', async () => {
    const storage = new SessionStorage((await createTestPhone()).services);

    const [firstId, secondId] = await Promise.all([storage.getDeviceId(), storage.getDeviceId()]);

    expect(secondId).toBe(firstId);
  });

  it('discards a corrupt query cache and keeps the queue', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await pressButton('Clock on');
    await phone.services.storage.setItem('queryCache', '{"clientState":');
    // The persister logs the parse error outside production.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await restartApp(phone);

    expect(screen.getByText('1 unsynced')).toBeOnTheScreen();
  });

  it('survives a failed read of secure storage', async () => {
    const phone = await createSignedInPhone();
    jest
      .spyOn(phone.services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await renderApp(phone);

    await pressButton('Try again');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('ends with an explanation on a 401', async () => {
    const phone = await createSignedInPhone();
    phone.server.profilesByToken.clear();

    await renderApp(phone);

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the token and deletes it from the phone', async () => {
    const { server, services } = await renderSignedInApp();

    await selectAccountMenuItem('Sign out');

    expect(server.profilesByToken.size).toBe(0);
    expect(await services.secureStorage.getItem('token')).toBeNull();
  });

  it('leaves only the business code in storage', async () => {
    const { services } = await renderSignedInApp();

    await selectAccountMenuItem('Sign out');
    await waitForCacheWrite();

    expect([...services.storage.values.keys()]).toEqual(['businessCode']);
  });

  it('is not undone by a background sync when storage could not be cleared', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('Disk is full'));
    await selectAccountMenuItem('Sign out');
    await pressButton('Sign out anyway');

    await runBackgroundSync(services);
    await flushPendingWork();

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('prefills the business code at the next start', async () => {
    const phone = await renderSignedInApp();
    await selectAccountMenuItem('Sign out');

    await restartApp(phone);

    expect(screen.getByLabelText('Business code')).toHaveDisplayValue('HARBOUR');
  });
});

describe('a failed pay request', () => {
  it('is reported with no figure and no token', async () => {
    const phone = await createSignedInPhone();
    const { server, services } = phone;
    const details = [{ path: ['net'], message: 'is wrong', value: '1696.00' }];
    const body = { code: 'internal_error', message: 'net 1696.00', details };
    server.setHandler('GET /payslips', () => new FakeResponse(500, body));

    await renderApp(phone);

    const reportText = inspect(services.crashReporter.errors, { depth: null, showHidden: true });
    expect(reportText).toContain('GET /payslips returned 500 internal_error');
    expect(reportText).not.toContain('1696.00');
    expect(reportText).not.toContain(server.listRequests('GET /payslips')[0].token);
  });

  it('is not reported when the connection drops', async () => {
    const phone = await createSignedInPhone();
    dropNextResponse(phone.server, 'GET /payslips');

    await renderApp(phone);

    expect(phone.services.crashReporter.errors).toEqual([]);
  });
});

describe('a screen that fails to render', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function openFailingScreen() {
    const phone = await renderSignedInApp();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    Object.defineProperty(phone.services.device, 'appVersion', {
      get: () => {
        throw new RangeError('net 1696.00');
      },
    });
    await selectAccountMenuItem('Settings');
    return phone;
  }

  it('is reported without its message', async () => {
    const { services } = await openFailingScreen();

    expect(services.crashReporter.errors.map(({ message }) => message)).toEqual(['RangeError']);
  });

  it('has a button that opens Home', async () => {
    await openFailingScreen();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back to Shiftlark');

    expect(getButton('Clock on')).toBeEnabled();
  });
});
