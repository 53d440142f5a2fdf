import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeResponse } from '../../../dev/fakes/InMemoryServer';
import { DEV_PASSWORD } from '../../../dev/testLogins';
import {
  advanceTime,
  fillField,
  getButton,
  openManagerTool,
  pressButton,
  selectAccountMenuItem,
  setTime,
  setValue,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import {
  createTestPhone,
  dropNextResponse,
  POLL_INTERVAL_MS,
  renderApp,
  renderSignedInApp,
  restartOffline,
} from '../support/testPhone';

const COLLEAGUE_PATH = `/staff/${COLLEAGUE_PROFILE.id}`;

async function openColleague(overrides = {}, managerOverrides = {}) {
  const phone = await renderSignedInApp({ role: 'manager', ...managerOverrides });
  const member = { ...COLLEAGUE_PROFILE, activatedAt: '2027-03-01T00:00:00.000Z', ...overrides };
  phone.server.setItems('/staff', [member]);
  phone.server.setHandler(`GET ${COLLEAGUE_PATH}`, () => member);
  phone.server.setHandler(`POST ${COLLEAGUE_PATH}/sign-out`, () => new FakeResponse(204));
  phone.server.setHandler(`PUT ${COLLEAGUE_PATH}/suspension`, ({ body }) => {
    Object.assign(member, body);
    return new FakeResponse(204);
  });
  await openManagerTool('Staff');
  await pressButton(/Tom Okafor/);
  return phone;
}

async function signOutEverywhere() {
  await selectAccountMenuItem('Settings');
  await pressButton(/^Sign out everywhere/);
  await pressButton('Sign me out');
}

describe('Sign out everywhere in Settings', () => {
  it('revokes every session and signs this phone out', async () => {
    const { server } = await renderSignedInApp();

    await signOutEverywhere();

    expect(server.listRequests('POST /auth/sign-out-everywhere')).toHaveLength(1);
    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('reports a failure offline, and stays signed in', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);

    await signOutEverywhere();

    expect(screen.getByText(/Check your connection and try again/)).toBeOnTheScreen();
    expect(getButton('Change password')).toBeOnTheScreen();
  });
});

describe('the staff page', () => {
  it('shows where a manager works and what they manage', async () => {
    await openColleague({ role: 'manager', locations: ['Airport', 'Pier Rd'] });

    expect(screen.getByText('Works at Airport and Pier Rd')).toBeOnTheScreen();
    expect(screen.getByText('Manages the whole business')).toBeOnTheScreen();
  });

  it('signs an employee out everywhere', async () => {
    await openColleague();

    await pressButton('Sign out everywhere');
    await pressButton('Sign them out');

    expect(screen.getByText('Tom is signed out on every phone.')).toBeOnTheScreen();
  });

  it('suspends an employee', async () => {
    await openColleague();

    await pressButton('Suspend access');
    await pressButton('Suspend');

    expect(getButton('Restore access')).toBeOnTheScreen();
  });

  it('restores a suspended employee', async () => {
    await openColleague({ isSuspended: true });

    await pressButton('Restore access');
    await pressButton('Restore');

    expect(getButton('Suspend access')).toBeOnTheScreen();
  });

  it('offers no suspension of a manager', async () => {
    await openColleague({ role: 'manager' });

    expect(screen.queryByText('Suspend access')).toBeNull();
  });
});

describe('a suspended employee', () => {
  it('sees the suspension at sign-in', async () => {
    const phone = await createTestPhone();
    phone.server.setHandler('POST /auth/sign-in', () =>
      buildErrorResponse(401, 'account_suspended'),
    );
    await renderApp(phone);

    await submitSignIn();

    expect(screen.getByText(/Your access has been suspended/)).toBeOnTheScreen();
  });

  it('sends a queued clock event after signing in again', async () => {
    const { server, serverClockEvents, services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');
    server.profilesByToken.clear();
    await setValue(services.isOnline, true);

    await submitSignIn();

    expect(serverClockEvents).toMatchObject([{ kind: 'shift_on' }]);
  });
});

describe('a manager whose employment ends', () => {
  it("deletes colleagues' cached records at the next poll, and stays signed in", async () => {
    const { profile, services } = await openColleague();
    await waitForCacheWrite();
    expect(await services.storage.getItem('queryCache')).toContain('Okafor');

    profile.role = 'employee';
    await advanceTime(POLL_INTERVAL_MS);
    await waitForCacheWrite();

    expect(await services.storage.getItem('queryCache')).not.toContain('Okafor');
    expect(getButton('Clock on')).toBeOnTheScreen();
  });

  it("deletes colleagues' cached records at an offline launch", async () => {
    const phone = await openColleague({}, { employmentEndDate: '2027-03-08' });
    await setTime('09:00', '2027-03-09');

    await restartOffline(phone);
    await waitForCacheWrite();

    expect(await phone.services.storage.getItem('queryCache')).not.toContain('Okafor');
  });
});

describe('a manager who no longer reaches an employee', () => {
  it('deletes the cached records at the poll after managedLocations changes', async () => {
    const { profile, services } = await openColleague();
    await waitForCacheWrite();

    profile.managedLocations = ['Airport'];
    await advanceTime(POLL_INTERVAL_MS);
    await waitForCacheWrite();

    expect(await services.storage.getItem('queryCache')).not.toContain('Okafor');
    expect(getButton('Clock on')).toBeOnTheScreen();
  });

  it('hides a cached record whose refetch returns 404', async () => {
    const { server, services } = await openColleague();
    server.setHandler(`GET ${COLLEAGUE_PATH}`, () => buildErrorResponse(404, 'not_found'));

    await setValue(services.isForeground, false);
    await setValue(services.isForeground, true);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('View timesheets')).toBeNull();
  });
});

describe('an activation whose response was lost', () => {
  it('is repeated with the same requestId', async () => {
    const phone = await createTestPhone();
    dropNextResponse(phone.server, 'POST /auth/activate');
    await renderApp(phone);
    await pressButton('First time, or forgot your password?');
    await fillField('Business code', 'HARBOUR');
    await fillField('E-mail or employee number', '1001');
    await fillField('Activation code', 'K7MQ-2XWD-9HTB');
    await fillField('New password', DEV_PASSWORD);
    await pressButton('Save and sign in');

    await pressButton('Save and sign in');

    const [request, retry] = phone.server.listRequests('POST /auth/activate');
    expect(request.body).toHaveProperty('requestId');
    expect(retry.body).toEqual(request.body);
  });
});
