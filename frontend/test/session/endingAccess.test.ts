import { screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setTime,
  setValue,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import { COLLEAGUE_PATH, renderStaffPage } from '../support/staffPhone';
import {
  POLL_INTERVAL_MS,
  renderSignedInApp,
  renderSignedOutApp,
  restartOffline,
  resumeApp,
} from '../support/testPhone';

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
  function addSuspensionRoute({ server, member }) {
    server.setHandler(`PUT ${COLLEAGUE_PATH}/suspension`, ({ body }) => {
      Object.assign(member, body);
      return new FakeResponse(204);
    });
  }

  it('signs an employee out everywhere', async () => {
    const { server } = await renderStaffPage();
    server.setHandler(`POST ${COLLEAGUE_PATH}/sign-out`, () => new FakeResponse(204));

    await pressButton('Sign out everywhere');
    await pressButton('Sign them out');

    expect(screen.getByText('Tom is signed out on every phone.')).toBeOnTheScreen();
  });

  it('suspends an employee', async () => {
    addSuspensionRoute(await renderStaffPage());

    await pressButton('Suspend access');
    await pressButton('Suspend');

    expect(getButton('Restore access')).toBeOnTheScreen();
  });

  it('restores a suspended employee', async () => {
    addSuspensionRoute(await renderStaffPage({ isSuspended: true }));

    await pressButton('Restore access');
    await pressButton('Restore');

    expect(getButton('Suspend access')).toBeOnTheScreen();
  });

  it('offers no suspension of a manager', async () => {
    await renderStaffPage({ role: 'manager' });

    expect(screen.queryByText('Suspend access')).toBeNull();
  });
});

describe('a suspended employee', () => {
  it('sees the suspension at sign-in', async () => {
    const { server } = await renderSignedOutApp();
    server.setHandler('POST /auth/sign-in', () => buildErrorResponse(401, 'account_suspended'));

    await submitSignIn();

    expect(screen.getByText(/Your access has been suspended/)).toBeOnTheScreen();
  });
});

describe('a manager whose employment ends', () => {
  it("deletes colleagues' cached records at the next poll, and stays signed in", async () => {
    const { profile, services } = await renderStaffPage();
    await waitForCacheWrite();
    expect(await services.storage.getItem('queryCache')).toContain('Okafor');

    profile.role = 'employee';
    await advanceTime(POLL_INTERVAL_MS);
    await waitForCacheWrite();

    expect(await services.storage.getItem('queryCache')).not.toContain('Okafor');
    expect(getButton('Clock on')).toBeOnTheScreen();
  });

  it("deletes colleagues' cached records at an offline launch", async () => {
    const phone = await renderStaffPage({}, { employmentEndDate: '2027-03-08' });
    await setTime('09:00', '2027-03-09');

    await restartOffline(phone);
    await waitForCacheWrite();

    expect(await phone.services.storage.getItem('queryCache')).not.toContain('Okafor');
  });
});

describe('a manager whose scope no longer includes an employee', () => {
  it('deletes the cached records at the poll after managedLocations changes', async () => {
    const { profile, services } = await renderStaffPage();
    await waitForCacheWrite();

    profile.managedLocations = ['Airport'];
    await advanceTime(POLL_INTERVAL_MS);
    await waitForCacheWrite();

    expect(await services.storage.getItem('queryCache')).not.toContain('Okafor');
    expect(getButton('Clock on')).toBeOnTheScreen();
  });

  it('hides a cached record whose refetch returns 404', async () => {
    const phone = await renderStaffPage();
    phone.server.setHandler(`GET ${COLLEAGUE_PATH}`, () => buildErrorResponse(404, 'not_found'));

    await resumeApp(phone);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('View timesheets')).toBeNull();
  });
});
