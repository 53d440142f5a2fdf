import { randomUUID } from 'node:crypto';

import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  setValue,
  waitForCacheWrite,
} from '../support/actions';
import { buildProfile, COLLEAGUE_PROFILE } from '../support/profiles';
import { COLLEAGUE_PATH, renderStaffList, renderStaffPage } from '../support/staffPhone';

const STAFF = [
  buildProfile({ id: randomUUID(), firstName: 'Grace', lastName: 'Chen', role: 'manager' }),
  { ...COLLEAGUE_PROFILE, activatedAt: null },
];

const CONTACTS = {
  phone: '+61491570158',
  emergencyName: 'Ada Okafor',
  emergencyPhone: '+61491570157',
};

describe('the staff list', () => {
  it('marks an employee who has not set a password', async () => {
    await renderStaffList(STAFF);

    expect(getButton(/Tom Okafor/)).toHaveTextContent(/Not set up/);
  });

  it('searches on the server once typing pauses', async () => {
    const { server } = await renderStaffList(STAFF);

    await fillField('Search staff', 'ok');
    await fillField('Search staff', 'oka');
    await advanceTime(250);

    expect(server.listRequests('GET /staff').map(({ query }) => query.search)).toEqual(['', 'oka']);
    expect(screen.queryByText('Grace Chen')).toBeNull();
  });
});

describe('the staff page', () => {
  it('shows where a manager works and what they manage', async () => {
    await renderStaffPage({ role: 'manager', locations: ['Airport', 'Pier Rd'] });

    expect(screen.getByText('Works at Airport and Pier Rd')).toBeOnTheScreen();
    expect(screen.getByText('Manages the whole business')).toBeOnTheScreen();
  });

  it.each([
    ['View timesheets', 'GET /timesheet-records', 'employeeId'],
    ['Send a message', 'GET /messages', 'threadEmployeeId'],
  ])('"%s" requests %s for the employee', async (buttonName, route, parameterName) => {
    const { server } = await renderStaffPage();

    await pressButton(buttonName);

    expect(server.listRequests(route).at(-1).query[parameterName]).toBe(COLLEAGUE_PROFILE.id);
  });
});

describe('the contacts on the staff page', () => {
  it.each([
    [/Call Tom/, 'tel:+61491570158'],
    [/Call Ada Okafor/, 'tel:+61491570157'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const { services } = await renderStaffPage(CONTACTS);

    await pressButton(buttonName);

    expect(services.device.openedUrls).toEqual([expectedUrl]);
  });

  it('show the number in a toast on a device with no dialler', async () => {
    const { services } = await renderStaffPage(CONTACTS);
    services.device.canOpenUrl = false;

    await pressButton(/Call Tom/);

    expect(
      screen.getByText('The call didn’t start. The number is 0491 570 158.'),
    ).toBeOnTheScreen();
  });

  it('offer no call without a phone number', async () => {
    await renderStaffPage({ phone: null });

    expect(screen.getByText('No phone number')).toBeOnTheScreen();
    expect(screen.queryByText('Call Tom')).not.toBeOnTheScreen();
  });
});

describe('the activation card on the staff page', () => {
  async function issueActivationCode() {
    const phone = await renderStaffPage({ activatedAt: null });
    phone.server.setHandler(`POST ${COLLEAGUE_PATH}/activation-codes`, () => ({
      activationCode: 'K7MQ-2XWD-9HTB',
      expiresAt: toTestInstant('09:00', '2027-03-15'),
    }));
    await pressButton('Issue activation code');
    return phone;
  }

  it('shares an issued code with the business code, the username and the expiry', async () => {
    const phone = await issueActivationCode();

    await pressButton('Share');

    expect(phone.services.device.sharedTexts[0].split('\n').slice(1)).toEqual([
      'http://127.0.0.1/activate#businessCode=HARBOUR&username=1002&activationCode=K7MQ-2XWD-9HTB',
      'Or enter these in the app, under “First time, or forgot your password?”',
      'Activation code: K7MQ-2XWD-9HTB',
      'Business code: HARBOUR',
      'Employee number: 1002',
      'Expires: Mon 15 Mar, 9:00\u00A0am',
    ]);
  });

  it('shows an issued code without storing it on the phone', async () => {
    const { services } = await issueActivationCode();

    await waitForCacheWrite();

    expect(screen.getByText('K7MQ-2XWD-9HTB')).toBeOnTheScreen();
    expect(await services.storage.getItem('queryCache')).not.toContain('K7MQ');
  });

  it('reports that a code cannot be issued offline', async () => {
    const { services } = await renderStaffPage({ activatedAt: null });
    await setValue(services.isOnline, false);

    await pressButton('Issue activation code');

    expect(screen.getByText(/Can’t reach Shiftlark/)).toBeOnTheScreen();
  });

  it('offers no code for a manager', async () => {
    await renderStaffPage({ role: 'manager' });

    expect(screen.getByText(/whoever runs the payroll computer/)).toBeOnTheScreen();
    expect(screen.queryByText('Issue activation code')).toBeNull();
  });
});
