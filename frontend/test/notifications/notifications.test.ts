import { randomUUID } from 'node:crypto';

import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { runBackgroundSync } from '../../src/services/backgroundSync';
import { ObservableValue } from '../../src/services/ObservableValue';
import { getSessionManager } from '../../src/services/session/SessionManager';
import {
  advanceTime,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setValue,
  submitSignIn,
} from '../support/actions';
import { buildNotification, tapNotification } from '../support/notifications';
import {
  createSignedInPhone,
  createTestPhone,
  POLL_INTERVAL_MS,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';

function listShownTitles(phone) {
  return phone.services.notificationDisplay.notifications.get().map(({ title }) => title);
}

async function deliverNotification(phone) {
  phone.pendingNotifications.push(buildNotification());
  await advanceTime(POLL_INTERVAL_MS);
}

/** Runs the background task in a new process, which has no screens. */
function launchInBackground(phone) {
  getSessionManager(phone.services).getSession()?.close();
  return runBackgroundSync({ ...phone.services, isForeground: new ObservableValue(false) });
}

describe('delivery', () => {
  it('shows a notification at the next poll', async () => {
    const phone = await renderSignedInApp();

    await deliverNotification(phone);

    expect(listShownTitles(phone)).toEqual(['Details updated']);
  });

  it('acknowledges a shown notification', async () => {
    const phone = await renderSignedInApp();

    await deliverNotification(phone);

    expect(phone.pendingNotifications).toEqual([]);
  });

  it('shows a notification once when its acknowledgement fails before a restart', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /notifications/ack', () =>
      buildErrorResponse(503, 'unavailable'),
    );
    await deliverNotification(phone);

    await restartApp(phone);

    expect(phone.server.listRequests('POST /notifications/ack')).toHaveLength(2);
    expect(listShownTitles(phone)).toEqual(['Details updated']);
  });

  it('does not poll in the background', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isForeground, false);

    await deliverNotification(phone);

    expect(listShownTitles(phone)).toEqual([]);
  });

  it('polls on returning to the foreground', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isForeground, false);
    phone.pendingNotifications.push(buildNotification());

    await setValue(phone.services.isForeground, true);

    expect(listShownTitles(phone)).toEqual(['Details updated']);
  });

  it('refetches without a banner when the permission is denied', async () => {
    const phone = await renderSignedInApp();
    phone.services.notificationDisplay.permission.set('denied');
    phone.profile.firstName = 'Pri';

    await deliverNotification(phone);

    expect(screen.getByText('Hi, Pri')).toBeOnTheScreen();
    expect(listShownTitles(phone)).toEqual([]);
  });

  it('requests the permission after sign-in', async () => {
    const phone = await createSignedInPhone();
    phone.services.notificationDisplay.permission.set('undetermined');

    await renderApp(phone);

    expect(phone.services.notificationDisplay.permission.get()).toBe('granted');
  });

  it('skips notifications until a failed registration is retried', async () => {
    const phone = await createSignedInPhone();
    phone.server.interceptOnce('PUT /me/push-token', () => buildErrorResponse(503, 'unavailable'));
    await renderApp(phone);
    await deliverNotification(phone);
    expect(listShownTitles(phone)).toEqual([]);

    await advanceTime(30_000);

    expect(listShownTitles(phone)).toEqual(['Details updated']);
  });
});

describe('with a newer API', () => {
  it.each([{ type: 'new_type' }, { target: { kind: 'new_kind' } }])(
    'shows the whole batch when one notification has %j',
    async (overrides) => {
      const phone = await renderSignedInApp();
      phone.pendingNotifications.push(buildNotification({ ...overrides, title: 'Training due' }));

      await deliverNotification(phone);

      expect(listShownTitles(phone)).toEqual(['Details updated', 'Training due']);
    },
  );

  it('shows the toggles when the settings have an unknown type', async () => {
    const { server } = await renderSignedInApp();
    server.interceptOnce('GET /me/notification-settings', (passThrough) => ({
      ...passThrough(),
      new_type: true,
    }));

    await selectAccountMenuItem('Settings');

    expect(screen.getByText('Roster changes')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it.each([
    { target: { kind: 'shift', shiftId: randomUUID() }, expectedTitle: 'Shift' },
    { target: { kind: 'roster', date: '2027-03-18' }, expectedTitle: 'Roster' },
    { target: { kind: 'available_shifts' }, expectedTitle: 'Roster' },
    { target: { kind: 'pay_slip', paySlipId: randomUUID() }, expectedTitle: 'Pay slip' },
    {
      target: { kind: 'message_thread', threadEmployeeId: TEST_EMPLOYEE_ID },
      expectedTitle: 'Management',
    },
    { target: { kind: 'timesheet', date: '2027-03-02' }, expectedTitle: 'Tue 2 Mar' },
    { target: { kind: 'my_details' }, expectedTitle: 'My details' },
    {
      target: { kind: 'available_shift', shiftId: randomUUID() },
      expectedTitle: 'Available shift',
    },
    { target: { kind: 'posted_shifts' }, expectedTitle: 'Requests' },
    { target: { kind: 'review_list' }, expectedTitle: 'Hours to review' },
    { target: { kind: 'team_today' }, expectedTitle: 'Team today' },
  ])(
    'on the target $target.kind opens $expectedTitle, even without its record',
    async ({ target, expectedTitle }) => {
      const phone = await renderSignedInApp();
      await selectAccountMenuItem('Settings');

      await tapNotification(phone, target);

      expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    },
  );

  it('opens its screen on a cold start', async () => {
    const phone = await createSignedInPhone();
    phone.services.notificationDisplay.tapNotification(buildNotification());

    await renderApp(phone);

    expect(screen.getByRole('heading', { name: 'My details' })).toBeOnTheScreen();
  });

  it('does not open the screen that is already open again', async () => {
    const phone = await renderSignedInApp();
    await tapNotification(phone, { kind: 'my_details' });
    await tapNotification(phone, { kind: 'my_details' });

    await pressButton('Back');

    expect(getButton('Clock on')).toBeOnTheScreen();
  });
});

describe('on a shared phone', () => {
  it('removes shown notifications at sign-out', async () => {
    const phone = await renderSignedInApp();
    await deliverNotification(phone);

    await selectAccountMenuItem('Sign out');

    expect(listShownTitles(phone)).toEqual([]);
  });

  it('drops a poll response that arrives after sign-out', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce(
      'GET /me/updates',
      (passThrough) => new Promise((resolve) => setTimeout(resolve, 5000, passThrough())),
    );
    await deliverNotification(phone);

    await selectAccountMenuItem('Sign out');
    await advanceTime(5000);

    expect(listShownTitles(phone)).toEqual([]);
  });

  it("ignores a tap on the previous employee's notification", async () => {
    const phone = await renderSignedInApp();
    await selectAccountMenuItem('Sign out');
    await tapNotification(phone, { kind: 'my_details' });

    await submitSignIn({ username: '1002' });

    expect(screen.getByRole('heading', { name: 'Hi, Tom' })).toBeOnTheScreen();
  });
});

describe('the background task', () => {
  it('shows pending notifications', async () => {
    const phone = await createSignedInPhone();
    phone.pendingNotifications.push(buildNotification());

    await launchInBackground(phone);

    expect(listShownTitles(phone)).toEqual(['Details updated']);
  });

  it('sends queued clock events', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await pressButton('Clock on');
    screen.unmount();
    phone.services.isOnline.set(true);

    await launchInBackground(phone);

    expect(phone.serverClockEvents).toMatchObject([{ kind: 'shift_on' }]);
  });

  it('succeeds when nobody is signed in', async () => {
    expect(await launchInBackground(await createTestPhone())).toBe(true);
  });
});
