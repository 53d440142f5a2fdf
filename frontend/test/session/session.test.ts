import { screen } from '@testing-library/react-native';

import { DEV_PASSWORD } from '../../../dev/testLogins';
import {
  fillField,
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
