import { screen } from '@testing-library/react-native';

import { openManagerTool, pressButton } from '../support/actions';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { renderSignedInApp } from '../support/testPhone';

const CONTACTS = {
  phone: '+61491570158',
  emergencyName: 'Ada Okafor',
  emergencyPhone: '+61491570157',
};

async function openStaffMember(overrides = {}) {
  const member = { ...COLLEAGUE_PROFILE, ...CONTACTS, ...overrides };
  const { server, services } = await renderSignedInApp({ role: 'manager' });
  server.setItems('/staff', [member]);
  server.setHandler(`GET /staff/${member.id}`, () => member);
  await openManagerTool('Staff');
  await pressButton(/Tom Okafor/);
  return services;
}

describe('the contacts on the staff page', () => {
  it.each([
    [/Call Tom/, 'tel:+61491570158'],
    [/Call Ada Okafor/, 'tel:+61491570157'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    const { device } = await openStaffMember();

    await pressButton(buttonName);

    expect(device.openedUrls).toEqual([expectedUrl]);
  });

  it('show the number in a toast on a device with no dialler', async () => {
    const { device } = await openStaffMember();
    device.canOpenUrl = false;

    await pressButton(/Call Tom/);

    expect(
      screen.getByText('The call didn’t start. The number is 0491 570 158.'),
    ).toBeOnTheScreen();
  });

  it('offer no call without a phone number', async () => {
    await openStaffMember({ phone: null });

    expect(screen.getByText('No phone number')).toBeOnTheScreen();
  });
});
