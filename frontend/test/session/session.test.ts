import { inspect } from 'node:util';

import { screen } from '@testing-library/react-native';

import { FakeResponse } from '../../../dev/fakes/InMemoryServer';
import { DEV_PASSWORD } from '../../../dev/testLogins';
import { ApiRefusalError } from '../../src/services/api/apiErrors';
import { sanitizeError } from '../../src/services/crashReports';
import {
  fillField,
  getButton,
  openTab,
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
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';

async function renderSignedOutApp() {
  const phone = await createTestPhone();
  await renderApp(phone);
  return phone;
}

describe('sign-in', () => {
  it('opens Home', async () => {
    await renderSignedOutApp();

    await submitSignIn({ businessCode: ' harbour ' });

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
  });

  it('stops a business code of 5 characters in the form', async () => {
    const { server } = await renderSignedOutApp();

    await submitSignIn({ businessCode: 'SHORT' });

    expect(screen.getByText('A business code is 6 to 10 letters and digits')).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/sign-in')).toEqual([]);
  });

  it('reports a refusal', async () => {
    await renderSignedOutApp();

    await submitSignIn({ password: 'wrong-password' });

    expect(screen.getByText('Not linked to an employer yet')).toBeOnTheScreen();
  });

  it('reports a missing connection with its own message', async () => {
    const { services } = await renderSignedOutApp();
    await setValue(services.isOnline, false);

    await submitSignIn();

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
  });

  it('activates with the account name that was already typed', async () => {
    await renderSignedOutApp();
    await submitSignIn({ password: 'forgotten' });
    await pressButton('First time, or forgot your password?');

    await fillField('Activation code', 'ABCD-EFGH-JKMN');
    await fillField('New password', DEV_PASSWORD);
    await pressButton('Save and sign in');

    expect(screen.getByText('Hi, Priya')).toBeOnTheScreen();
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
    const firstToken = await phone.services.secureStorage.getItem('token');
    await setTime('10:00', '2027-03-09');

    await restartApp(phone);

    expect(await phone.services.secureStorage.getItem('token')).not.toBe(firstToken);
  });

  it('allows offline clocking with an expired token', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await setTime('09:00', '2027-06-01');
    await restartApp(phone);

    await pressButton('Clock on');

    expect(screen.getByText('On shift')).toBeOnTheScreen();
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

  it('prefills the business code at the next start', async () => {
    const phone = await renderSignedInApp();
    await selectAccountMenuItem('Sign out');

    await restartApp(phone);

    expect(screen.getByLabelText('Business code')).toHaveDisplayValue('HARBOUR');
  });
});

describe('sanitizeError', () => {
  it('replaces a message with the type of the error, and keeps the stack frames', () => {
    const error = new TypeError('Unexpected text "See you\n at 5"');
    error.stack = `TypeError: ${error.message}\n    at parse (address at index.bundle:1:200)`;

    expect(sanitizeError(error).stack).toBe(
      'Error: TypeError\n    at parse (address at index.bundle:1:200)',
    );
  });

  it('removes record ids from a route', () => {
    const route = 'GET /payslips/0b9f1c52-7a5e-4c0e-9d53-2f1f6f0f8a11';
    const error = new ApiRefusalError(route, 500, { code: 'internal_error', message: '' });

    expect(sanitizeError(error).message).toBe(
      'GET /payslips/{id} was refused with 500 internal_error',
    );
  });

  it('drops a thrown value that is not an error', () => {
    expect(sanitizeError('1696.00').message).toBe('A value of type string was thrown');
  });
});

describe('a failed pay request', () => {
  it('is reported with no figure and no token', async () => {
    const { server, services } = await renderSignedInApp();
    const details = [{ path: ['net'], message: 'is wrong', value: '1696.00' }];
    const body = { code: 'internal_error', message: 'net 1696.00', details };
    server.setHandler('GET /payslips', () => new FakeResponse(500, body));

    await openTab('Pay');

    const reportText = inspect(services.crashReporter.errors, { depth: null, showHidden: true });
    expect(reportText).toContain('GET /payslips was refused with 500 internal_error');
    expect(reportText).not.toContain('1696.00');
    expect(reportText).not.toContain(server.listRequests('GET /payslips')[0].token);
  });

  it('is not reported when the phone is offline', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);

    await openTab('Pay');

    expect(services.crashReporter.errors).toEqual([]);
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

  it('offers a way back to Home', async () => {
    await openFailingScreen();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back to Shiftlark');

    expect(getButton('Clock on')).toBeEnabled();
  });
});
